import { HOLD_STATES } from "../../../rules/subscription-states";
import { vehicleName } from "../../../rules/vehicle";
import useSecondsLeft from "../../hooks/device/useSecondsLeft";
import { goTo } from "../../routing/navigate";
import PromoBanner from "../PromoBanner";

const wholeMinutes = (seconds) => Math.ceil(seconds / 60);

function LiveHold({ subscription }) {
  const { id, state, vehicle, holdExpiresAt, upfrontPayment } = subscription;
  const minutes = useSecondsLeft(holdExpiresAt, wholeMinutes);
  const debit = upfrontPayment?.processing;
  if (!debit && minutes === 0) return null;
  const next = state === "draft" ? "Review and sign" : "Pay to finish";
  return (
    <PromoBanner
      look="accent"
      icon={debit ? "business-outline" : "time-outline"}
      title={`Your ${vehicleName(vehicle)} is on hold`}
      message={debit ? "Your bank payment is on its way" : `${next} · ${minutes} min left`}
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
