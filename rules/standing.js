import { remainingBills } from "./billing.js";
import { DAY_MS, daysBetween } from "./days.js";
import { totalOf } from "./money.js";
import { HOLD_STATES, OPEN_STATES } from "./subscription-states.js";

const NEWS_MS = 7 * DAY_MS;
const OWN_DOING = ["user", "replaced"];

/**
 * Which of a customer's subscriptions, newest first, matter now: the open one, or else the car last `returned`
 * and the one that has lately `ended` without their asking.
 */
export function subscriptionsInView(subscriptions, now) {
  const [newest] = subscriptions;
  if (OPEN_STATES.includes(newest?.state)) {
    return { subscription: newest, ended: null, returned: null };
  }
  const isNews =
    newest?.state === "cancelled" &&
    !OWN_DOING.includes(newest.cancelReason) &&
    now - new Date(newest.cancelledAt) < NEWS_MS;
  const returned = subscriptions.find(({ state }) => state === "returned") ?? null;
  return { subscription: null, ended: isNews ? newest : null, returned };
}

/** The soonest charge of any of these subscriptions. A returned car's can be paid ahead. */
export function nextChargeOf(subscriptions) {
  const [next] = subscriptions
    .filter(({ nextChargeDate }) => nextChargeDate)
    .sort((a, b) => a.nextChargeDate.localeCompare(b.nextChargeDate));
  if (!next) return null;
  const { nextChargeDate: date, nextChargeCents: cents, state } = next;
  return { date, cents, payableNow: state === "returned" };
}

const IN_FLIGHT = ["checking", "processing"];
const UNPAID_BILL = ["owed", "waived"];
const GOING_BACK = ["refund_failed", "refund_pending", "refunded"];

export const UPFRONT_STATUSES = [
  "due",
  "paid",
  "none",
  ...IN_FLIGHT,
  ...UNPAID_BILL,
  ...GOING_BACK,
];

/**
 * What has become of the upfront fee, from the `stages` of all its payments and the status of the
 * bill that a reversal made of it. One payment that stays counts, whatever befell the others.
 */
export function upfrontStatusOf(state, stages, billStatus) {
  const among = (wanted) => wanted.find((stage) => stages.includes(stage));
  if (HOLD_STATES.includes(state)) return among(IN_FLIGHT) ?? "due";
  if (stages.includes("succeeded")) return "paid";
  const unpaid = UNPAID_BILL.find((status) => status === billStatus);
  return (
    among(IN_FLIGHT) ?? unpaid ?? among(GOING_BACK) ?? (state === "cancelled" ? "none" : "paid")
  );
}

/** The days that a car is past its return date, and what they add if it comes back today. */
export function overdueOf(subscription, today) {
  const { state, returnDate } = subscription;
  if (state !== "returning" || returnDate >= today) return null;
  const costUntil = (day) => totalOf(remainingBills({ ...subscription, returnDate: day }));
  return { days: daysBetween(returnDate, today), cents: costUntil(today) - costUntil(returnDate) };
}
