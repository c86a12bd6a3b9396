import { weeklyCents } from "./price.js";

export const COMPARED_MONTHS = [3, 6, 12];

/** All that a car costs when kept for whole months, upfront fee included, and its averages. */
export function costOver(months, { upfrontCents, monthlyCents }) {
  const totalCents = upfrontCents + months * monthlyCents;
  return {
    totalCents,
    perMonthCents: Math.round(totalCents / months),
    perWeekCents: weeklyCents(totalCents / months),
  };
}
