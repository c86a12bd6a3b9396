import { formatMoney } from "../../rules/money";
import { vehicleName } from "../../rules/vehicle";
import { countOf } from "./format";

const ONE_TIME = "A one-time upfront fee, not your first month.";

// The words for each `upfrontStatus` of a subscription.
const UPFRONT_LINES = {
  due: { label: "Due today", note: ONE_TIME },
  checking: { label: "Being checked", note: "Your upfront fee. Please don't pay it again." },
  processing: { label: "On its way", note: ONE_TIME },
  paid: { label: "Paid upfront", note: ONE_TIME },
  owed: { label: "Owed again", note: "Your bank took the upfront fee back. Pay it in Payments." },
  waived: { label: "Waived", note: "You don't owe this upfront fee." },
  refund_pending: { label: "Being refunded", note: "The upfront fee is on its way back to you." },
  refund_failed: { label: "Refund delayed", note: "Our team has been told, and will follow up." },
  refunded: { label: "Refunded", note: "The upfront fee went back to you." },
};

/** A receipt's row for the upfront fee of a subscription that was not cancelled. */
export function upfrontLine({ upfrontCents, upfrontStatus }) {
  if (upfrontCents === 0) return { label: "Upfront fee", value: "None" };
  return { ...UPFRONT_LINES[upfrontStatus], value: formatMoney(upfrontCents) };
}

const stillChecking = (fee) =>
  `We're still checking your payment. If it went through, you get the ${fee} back.`;

const MONEY_BACK = {
  checking: stillChecking,
  processing: stillChecking,
  refund_pending: (fee) => `Your ${fee} is on its way back to you.`,
  refund_failed: (fee) => `We couldn't send your ${fee} back yet. Our team will follow up.`,
  refunded: (fee) => `We refunded your ${fee}.`,
};

/** What became of the money paid for a subscription that ended unused. Null if none was taken. */
export function moneyBackText({ upfrontCents, upfrontStatus }) {
  return (upfrontCents > 0 && MONEY_BACK[upfrontStatus]?.(formatMoney(upfrontCents))) || null;
}

export const overdueWords = ({ vehicle, overdue }) => ({
  title: `Your ${vehicleName(vehicle)} is overdue`,
  message: `${countOf(overdue.days, "extra day")}, ${formatMoney(overdue.cents)} so far. Each day is billed until it's back.`,
});
