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
import OverdueBanner from "../../components/subscriptions/OverdueBanner";
import { space } from "../../constants/theme";
import { useCurrentMarket } from "../../hooks/catalog/markets";
import { refreshBilling, usePaymentHistory, useSettling } from "../../hooks/payments/billing";
import { useStanding, useSubscriptionHistory } from "../../hooks/subscriptions/subscriptions";
import EndedBanner from "../checkout/EndedBanner";
import SignedContractRow from "../checkout/SignedContractRow";

// A sheet that was only opened is no payment to the user.
const NEVER_SENT = ["open", "cancelled"];

const Unloaded = ({ query }) =>
  query.isError ? <ErrorState error={query.error} onRetry={refreshBilling} /> : <LoadingState />;

function History({ query, subscriptions }) {
  const marketZone = useCurrentMarket().market?.timeZone;
  const zoneOf = ({ subscriptionId }) =>
    subscriptions.find(({ id }) => id === subscriptionId)?.timeZone ?? marketZone;
  if (!query.data) return <Unloaded query={query} />;
  const payments = query.data.items.filter(({ stage }) => !NEVER_SENT.includes(stage));
  if (payments.length === 0 && !query.hasNextPage) {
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
        {payments.map((payment) => (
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
  const standing = useStanding();
  const history = usePaymentHistory();
  const contracts = useSubscriptionHistory();
  const { payment, inSheet, method, lastTried } = useSettling();

  return (
    <Screen header={<PageHeader title="Payments" />} onRefresh={refreshBilling}>
      <QueryState query={standing}>
        {({ subscription, ended, money }) => (
          <>
            <BillingOutcome lastTried={lastTried} money={money} method={method} />
            <OverdueBanner subscription={subscription} />
            {ended?.cancelReason === "debit_failed" && <EndedBanner ended={ended} />}
            <BalanceCard money={money} payment={payment} inSheet={inSheet} changing={method} />
            <History query={history} subscriptions={contracts.data?.items ?? []} />
            <Contracts query={contracts} />
          </>
        )}
      </QueryState>
      <PaymentSheet title="Payment" {...inSheet.sheetProps} />
      <PaymentSheet title="Payment method" {...method.sheetProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
});
