import { formatMoney } from "../../../rules/money";
import Button from "../../components/Button";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import OrderCard from "../../components/checkout/OrderCard";
import Verdict from "../../components/checkout/Verdict";
import { goTo, replaceWith } from "../../routing/navigate";
import SignedContractRow from "./SignedContractRow";

function verdictOf({ state, vehicle: { model }, endReason, upfrontCents, upfrontStatus }) {
  const fee = formatMoney(upfrontCents);
  if (upfrontStatus === "owed") {
    const message = `Your bank took the ${fee} back, so it is owed again.`;
    return { tone: "failed", icon: "alert", title: "Your payment was reversed", message };
  }
  if (state === "returned") {
    const title = endReason ? "Our team ended this subscription" : `You've returned the ${model}`;
    return { tone: "finished", icon: "checkmark", title, message: "Its bills are in Payments." };
  }
  const received = upfrontStatus === "paid" && upfrontCents > 0;
  const message = `We ${received ? `received your ${fee} and ` : ""}saved your payment method for the monthly charges.`;
  return { tone: "live", icon: "checkmark", title: `The ${model} is yours`, message };
}

function nextStep({ id, state, upfrontStatus }) {
  if (upfrontStatus === "owed") return { label: "Go to Payments", onPress: () => goTo("Payments") };
  if (state !== "paid") return { label: "Go to My Car", onPress: () => goTo("MyCar") };
  return {
    label: "Choose pickup or delivery",
    onPress: () => replaceWith("Delivery", { subscriptionId: id }),
  };
}

export default function PaidStep({ subscription }) {
  return (
    <CheckoutFrame
      title={subscription.upfrontStatus === "paid" ? "Signed and paid" : "Signed"}
      step={subscription.upfrontStatus === "owed" ? "pay" : "delivery"}
      footer={<Button {...nextStep(subscription)} />}
    >
      <Verdict {...verdictOf(subscription)} />
      <OrderCard subscription={subscription} />
      <SignedContractRow subscription={subscription} />
    </CheckoutFrame>
  );
}
