import { formatMoney } from "../../rules/money";
import { centsOverLimit } from "../../rules/price";
import { HOLD_STATES } from "../../rules/subscription-states";

const TAKEN = {
  held: "Someone else is signing for this car. It comes back if they don't finish.",
  subscribed: "Someone else has taken this car.",
  in_service: "This car is being serviced.",
  retired: "This car is no longer in our fleet.",
};

/**
 * What the main button of a car's page does: "start", "resume" a hold, open "mine", or "blocked",
 * with a `reason` and whether other cars would help. The server checks all this again.
 */
export function startStatus({ vehicle, user, subscription }) {
  const holding = HOLD_STATES.includes(subscription?.state);
  if (subscription?.vehicleId === vehicle.id) return { kind: holding ? "resume" : "mine" };
  if (subscription && !holding) {
    return {
      kind: "blocked",
      reason: "You already have a car. Return it before starting another.",
    };
  }
  if (vehicle.status !== "available") {
    return { kind: "blocked", reason: TAKEN[vehicle.status], suggestOthers: true };
  }
  if (user?.approvalStatus !== "approved") return { kind: "start", needsApproval: true };
  const limitCents = user.approvedMonthlyLimitCents;
  const overCents = centsOverLimit(vehicle.shownMonthlyCents, limitCents);
  if (overCents === 0) return { kind: "start" };
  return {
    kind: "blocked",
    reason: `This car is ${formatMoney(overCents)} a month over your ${formatMoney(limitCents)} limit.`,
    overLimit: true,
    suggestOthers: true,
  };
}
