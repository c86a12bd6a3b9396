import { formatHour } from "./fleet.js";

/** A lot's `closedDays` are places in this list. */
export const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

export const isOpenOn = ({ closedDays = [] }, day) =>
  !closedDays.includes(new Date(day).getUTCDay());

/** "Daily 9 AM – 5 PM" or "9 AM – 5 PM, closed Sun". */
export function describeHours({ opensHour, closesHour, closedDays }) {
  const hours = `${formatHour(opensHour)} – ${formatHour(closesHour)}`;
  const closed = closedDays.map((day) => WEEKDAYS[day]).join(", ");
  return closed ? `${hours}, closed ${closed}` : `Daily ${hours}`;
}
