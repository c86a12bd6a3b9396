import { formatMoney } from "../../../rules/money";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import HoldTimer from "../../components/checkout/HoldTimer";
import OrderCard from "../../components/checkout/OrderCard";
import ListRow from "../../components/ListRow";
import Notice from "../../components/Notice";
import PaymentSheet from "../../components/payments/PaymentSheet";
import TotalAction from "../../components/TotalAction";
import { useUpfrontPayment } from "../../hooks/checkout/checkout";
import useScrollToNews from "../../hooks/device/useScrollToNews";
import { useOnline } from "../../stores/connection";
import { upfrontLine } from "../../utils/standingWords";
import CancelHold from "./CancelHold";
import RestartOffer from "./RestartOffer";
import SignedContractRow from "./SignedContractRow";

const METHODS = {
  any: {
    title: "Pay by card or bank account",
    subtitle: "A card is instant. A bank takes a few days, and we hold the car meanwhile.",
  },
  card: {
    title: "Pay by card",
    subtitle: "A bank payment didn't go through, so this one needs a card.",
  },
};

export default function PayStep({ subscription }) {
  const { holdExpiresAt, upfrontStatus, monthlyCents, cardOnly } = subscription;
  const { present, opening, checking, failure, sheetProps } = useUpfrontPayment(subscription);
  const online = useOnline();
  const page = useScrollToNews(checking || failure);
  // This device can know that a payment was sent before the server does.
  const shown = checking ? { ...subscription, upfrontStatus: "checking" } : subscription;
  const fee = upfrontLine(shown);
  const payLabel = failure ? "Try again" : "Pay now";

  return (
    <CheckoutFrame
      title="Payment Setup"
      step="pay"
      heldUntil={holdExpiresAt}
      scrollProps={{ ref: page }}
      footer={
        <>
          <AppText variant="caption" role="status" aria-live="polite">
            {online
              ? `Then ${formatMoney(monthlyCents)} a month, on the same method.`
              : "You're offline. Paying needs a connection."}
          </AppText>
          <TotalAction
            caption={fee.label}
            total={fee.value}
            label={checking ? "Checking…" : payLabel}
            busy={opening || checking}
            onPress={present}
          />
        </>
      }
    >
      {checking && (
        <Notice
          icon="hourglass-outline"
          title="Checking your payment"
          message="The answer appears here by itself. If nothing went through, you can pay again: you're never charged twice."
        >
          {online && upfrontStatus !== "checking" && (
            <Button variant="link" label="Open the payment sheet again" onPress={present} />
          )}
        </Notice>
      )}
      {failure ? (
        <Notice
          tone="failed"
          title={failure}
          message="You haven't been charged. Your signature and your hold still stand."
        />
      ) : null}
      {!checking && <RestartOffer subscription={subscription} />}
      <OrderCard subscription={shown} />
      <ListRow icon="card-outline" {...METHODS[cardOnly ? "card" : "any"]} />
      <SignedContractRow subscription={subscription} />
      {!checking && <CancelHold subscription={subscription} />}
      <PaymentSheet title="Payment" note={<HoldTimer until={holdExpiresAt} />} {...sheetProps} />
    </CheckoutFrame>
  );
}
