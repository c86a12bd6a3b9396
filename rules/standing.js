import { DAY_MS } from "./days.js";
import { OPEN_STATES } from "./subscription-states.js";

const NEWS_MS = 7 * DAY_MS;
const OWN_DOING = ["user", "replaced"];

/**
 * Which of a customer's subscriptions matter now: the open one, or else the car last `returned`
 * and the one that has lately `ended` without their asking.
 */
export function subscriptionsInView({ newest = null, lastReturned = null }, now) {
  if (OPEN_STATES.includes(newest?.state)) {
    return { subscription: newest, ended: null, returned: null };
  }
  const isNews =
    newest?.state === "cancelled" &&
    !OWN_DOING.includes(newest.cancelReason) &&
    now - new Date(newest.cancelledAt) < NEWS_MS;
  return { subscription: null, ended: isNews ? newest : null, returned: lastReturned };
}

/** A car at the price of the viewer's own subscription to it, which is then its `own`. */
export function asOwnCar(vehicle, subscription) {
  if (!vehicle || subscription?.vehicleId !== vehicle.id) return vehicle;
  const { upfrontCents, monthlyCents, standardMonthlyCents, priceBasis, offerName } = subscription;
  const driverOffer = priceBasis === "driver";
  return {
    ...vehicle,
    own: subscription,
    upfrontCents,
    monthlyCents: standardMonthlyCents,
    shownMonthlyCents: monthlyCents,
    driverOffer,
    driverMonthlyCents: driverOffer ? monthlyCents : null,
    offerName,
    offerEndsOn: null,
  };
}
