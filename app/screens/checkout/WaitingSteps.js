import Button from "../../components/Button";
import CheckoutFrame from "../../components/checkout/CheckoutFrame";
import OrderCard from "../../components/checkout/OrderCard";
import Verdict from "../../components/checkout/Verdict";
import LoadingState from "../../components/LoadingState";
import { goTo } from "../../routing/navigate";
import { useOnline } from "../../stores/connection";
import SignedContractRow from "./SignedContractRow";

export function DebitStep({ subscription }) {
  return (
    <CheckoutFrame
      title="Payment Setup"
      step="pay"
      footer={<Button variant="dark" label="Go to My Car" onPress={() => goTo("MyCar")} />}
    >
      <Verdict
        tone="waiting"
        icon="business-outline"
        title="Your bank payment is on its way"
        message="Banks take a few days, and it can't be cancelled meanwhile. We hold the car until it arrives, then notify you to choose pickup or delivery."
      />
      <OrderCard subscription={subscription} />
      <SignedContractRow subscription={subscription} />
    </CheckoutFrame>
  );
}

export function ClosingStep() {
  const when = useOnline() ? "now" : "as soon as you're back online";
  return (
    <CheckoutFrame title="Payment Setup" step="pay">
      <Verdict
        tone="waiting"
        icon="hourglass-outline"
        title="Time is up"
        message={`If you paid in time, the car is yours. If not, you pay nothing. We're checking ${when}.`}
      />
      <LoadingState label="Checking" />
    </CheckoutFrame>
  );
}
