import { formatMoney } from "../../../rules/money";
import Button from "../../components/Button";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import OrderCard from "../../components/checkout/OrderCard";
import Verdict from "../../components/checkout/Verdict";
import { goTo, replaceWith } from "../../routing/navigate";
import SignedContractRow from "./SignedContractRow";

export default function PaidStep({ subscription }) {
  const { id, state, vehicle, upfrontCents } = subscription;
  const next =
    state === "paid"
      ? {
          label: "Choose pickup or delivery",
          onPress: () => replaceWith("Delivery", { subscriptionId: id }),
        }
      : { label: "Go to My Car", onPress: () => goTo("MyCar") };
  const returned = state === "returned";
  return (
    <CheckoutFrame title="Signed and paid" step="delivery" footer={<Button {...next} />}>
      <Verdict
        tone="live"
        icon="checkmark"
        title={returned ? `You've returned the ${vehicle.model}` : `The ${vehicle.model} is yours`}
        message={`We received your ${formatMoney(upfrontCents)} and saved your payment method for the monthly charges.`}
      />
      <OrderCard subscription={subscription} due="Paid" />
      <SignedContractRow subscription={subscription} />
    </CheckoutFrame>
  );
}
