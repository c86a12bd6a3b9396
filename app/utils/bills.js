import { addDays, formatDay } from "../../rules/days.js";

/** "Feb 28 to Mar 3, 2027": the days billed. `untilDate` is the first that is not. */
export function formatBilledDays({ fromDate, untilDate }) {
  const last = addDays(untilDate, -1);
  if (last === fromDate) return formatDay(last);
  return `${formatDay(fromDate).replace(`, ${last.slice(0, 4)}`, "")} to ${formatDay(last)}`;
}
