import { formatMoney } from "../../../rules/money";
import { goTo } from "../../routing/navigate";
import Notice from "../Notice";
import TotalAction from "../TotalAction";

/** The page's main button, under the reason if it is disabled. `status` is from startStatus(). */
export default function StartAction({ vehicle, subscription, status, starting, onStart }) {
  const buttons = {
    start: { label: "Start", busy: starting, onPress: onStart },
    blocked: { label: "Start", disabled: true },
    resume: {
      label: "Continue",
      onPress: () => goTo("Checkout", { subscriptionId: subscription.id }),
    },
    mine: { label: "Go to My Car", onPress: () => goTo("MyCar") },
  };
  // The user's own hold or contract keeps the price that it was made at.
  const own = status.kind === "resume" || status.kind === "mine";
  const monthlyCents = own ? subscription.monthlyCents : vehicle.shownMonthlyCents;
  const captions = {
    resume: "Held for you at",
    mine: "Your car, locked at",
  };
  return (
    <>
      {status.reason && <Notice message={status.reason} />}
      <TotalAction
        caption={captions[status.kind] ?? `${formatMoney(vehicle.upfrontCents)} today, then`}
        total={`${formatMoney(monthlyCents)}/mo`}
        {...buttons[status.kind]}
      />
    </>
  );
}
