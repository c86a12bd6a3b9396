import { StyleSheet, View } from "react-native";
import { vehicleName } from "../../../rules/vehicle";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import LoadingState from "../../components/LoadingState";
import PageHeader from "../../components/PageHeader";
import BalanceCard from "../../components/payments/BalanceCard";
import BillingOutcome from "../../components/payments/BillingOutcome";
import PaymentRow from "../../components/payments/PaymentRow";
import PaymentSheet from "../../components/payments/PaymentSheet";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import ShowMore from "../../components/ShowMore";
import { space } from "../../constants/theme";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import { refreshBilling, usePayments } from "../../hooks/payments/billing";
import { useSubscriptionHistory } from "../../hooks/subscriptions/subscriptions";
import SignedContractRow from "../checkout/SignedContractRow";

const Unloaded = ({ query }) =>
  query.isError ? <ErrorState error={query.error} onRetry={refreshBilling} /> : <LoadingState />;

function History({ query, subscriptions }) {
  const marketZone = useCurrentMarket().market?.timeZone;
  const zoneOf = ({ subscriptionId }) =>
    subscriptions.find(({ id }) => id === subscriptionId)?.timeZone ?? marketZone;
  if (!query.data) return <Unloaded query={query} />;
  if (query.data.items.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title="No payments yet"
        message="Every charge shows here, from the day you start a car."
      />
    );
  }
  return (
    <Section small title="History">
      <View role="list" aria-label="Payments" style={styles.list}>
        {query.data.items.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} timeZone={zoneOf(payment)} />
        ))}
      </View>
      <ShowMore query={query} label="Show earlier payments" />
    </Section>
  );
}

function Contracts({ query }) {
  if (!query.data) return query.isError && <Unloaded query={query} />;
  const signed = query.data.items.filter(({ signedAt }) => signedAt);
  if (signed.length === 0 && !query.hasNextPage) return null;
  return (
    <Section small title="Signed contracts">
      {signed.map((subscription) => (
        <SignedContractRow
          key={subscription.id}
          title={vehicleName(subscription.vehicle)}
          subscription={subscription}
        />
      ))}
      <ShowMore query={query} label="Show earlier contracts" />
    </Section>
  );
}

export default function PaymentsScreen() {
  const { billing, history, payment, method, lastTried } = usePayments();
  const contracts = useSubscriptionHistory();
  const subscriptions = contracts.data?.items ?? [];
  const [next] = subscriptions
    .filter(({ nextChargeDate }) => nextChargeDate)
    .sort((a, b) => a.nextChargeDate.localeCompare(b.nextChargeDate));

  return (
    <Screen header={<PageHeader title="Payments" />} onRefresh={refreshBilling}>
      <QueryState query={billing}>
        {(balance) => (
          <>
            <BillingOutcome
              lastTried={lastTried}
              billing={balance}
              setup={method.result}
              newestPayment={history.data?.items[0]}
            />
            <BalanceCard
              billing={balance}
              next={next}
              paying={payment.busy}
              opening={method.opening}
              onPay={payment.run}
              onChangeMethod={method.present}
            />
            <History query={history} subscriptions={subscriptions} />
            <Contracts query={contracts} />
          </>
        )}
      </QueryState>
      <PaymentSheet title="Payment method" {...method.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
