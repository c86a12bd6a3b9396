import BigNumber from "bignumber.js";
import { addMonths, daysBetween } from "./days.js";

const Cents = BigNumber.clone({ DECIMAL_PLACES: 0, ROUNDING_MODE: BigNumber.ROUND_HALF_UP });

export const RETRY_AFTER_DAYS = 3;
export const MAX_ATTEMPTS = 3;

export const prorate = (monthlyCents, daysUsed, daysInPeriod) =>
  new Cents(monthlyCents).times(daysUsed).div(daysInPeriod).toNumber();

/** Always counted from the start, so that a short month never shifts later charges. */
export const chargeDate = (startDate, months) => addMonths(startDate, months);

function periodAround(startDate, day) {
  let months = Math.max(0, Math.floor(daysBetween(startDate, day) / 31));
  while (chargeDate(startDate, months + 1) <= day) months += 1;
  return { opens: chargeDate(startDate, months), closes: chargeDate(startDate, months + 1) };
}

/**
 * The next bill, in arrears: the days from `billedUntil` up to, not including, `untilDate`.
 * Null when no day is left to bill.
 */
export function nextBill({ startDate, billedUntil, returnDate, monthlyCents }) {
  const fromDate = billedUntil ?? startDate;
  if (returnDate && returnDate <= fromDate) return null;
  const { opens, closes } = periodAround(startDate, fromDate);
  const untilDate = returnDate && returnDate < closes ? returnDate : closes;
  const daysInPeriod = daysBetween(opens, closes);
  // A month billed in two parts, after a late return, adds up to the same cents as in one.
  const owedBy = (day) => prorate(monthlyCents, daysBetween(opens, day), daysInPeriod);
  return {
    fromDate,
    untilDate,
    dueDate: closes,
    daysUsed: daysBetween(fromDate, untilDate),
    daysInPeriod,
    amountCents: owedBy(untilDate) - owedBy(fromDate),
  };
}

/** Every bill still to come for a subscription that has a return date. */
export function remainingBills(subscription) {
  const bills = [];
  let bill = nextBill(subscription);
  while (bill) {
    bills.push(bill);
    bill = nextBill({ ...subscription, billedUntil: bill.untilDate });
  }
  return bills;
}
