import { HOLD_STATES } from "../../../rules/subscription-states";
import { vehicleName } from "../../../rules/vehicle";
import useSecondsLeft from "../../hooks/device/useSecondsLeft";
import { goTo } from "../../routing/navigate";
import PromoBanner from "../PromoBanner";

const wholeMinutes = (seconds) => Math.ceil(seconds / 60);

const PAYMENT_NEWS = {
  checking: { icon: "hourglass-outline", message: "We're checking your payment" },
  processing: { icon: "business-outline", message: "Your bank payment is on its way" },
};

function countdown(state, minutes) {
  const next = state === "draft" ? "Review and sign" : "Pay to finish";
  return minutes > 0 ? `${next} · ${minutes} min left` : "Time is up. We're checking";
}

function LiveHold({ subscription }) {
  const { id, state, vehicle, holdExpiresAt, upfrontStatus } = subscription;
  const minutes = useSecondsLeft(holdExpiresAt, wholeMinutes);
  return (
    <PromoBanner
      look="accent"
      icon="time-outline"
      title={`Your ${vehicleName(vehicle)} is on hold`}
      message={countdown(state, minutes)}
      {...PAYMENT_NEWS[upfrontStatus]}
      onPress={() => goTo("Checkout", { subscriptionId: id })}
    />
  );
}

/** The way back into checkout. It shows nothing unless `subscription` is an unpaid hold. */
export default function HoldCard({ subscription }) {
  return HOLD_STATES.includes(subscription?.state) ? (
    <LiveHold subscription={subscription} />
  ) : null;
}
