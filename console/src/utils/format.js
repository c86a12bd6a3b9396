import { formatInstant } from "../../../app/utils/format.js";
import { addDays, formatDay } from "../../../rules/days.js";
import { serverNow } from "../api/client.js";

export { countOf, formatInstant, initials } from "../../../app/utils/format.js";

const RELATIVE = new Intl.RelativeTimeFormat("en-US");
const UNIT_MINUTES = { day: 1440, hour: 60, minute: 1 };

/** "5 minutes ago" or "in 2 days", by the server's clock. */
export function fromNow(instant) {
  const minutes = (Date.parse(instant) - serverNow()) / 60_000;
  const [unit, size] = Object.entries(UNIT_MINUTES).find(([, n]) => Math.abs(minutes) >= n) ?? [];
  return unit ? RELATIVE.format(Math.round(minutes / size), unit) : "Just now";
}

/** "Mar 4, 2027, 9:30 AM", where the agent is. */
export const formatMoment = (instant) =>
  new Date(instant).toLocaleString("en-US", { dateStyle: "medium", timeStyle: "short" });

/** "Mar 4, 9:30 AM CST", where the car is. */
export function formatSlot(instant, timeZone) {
  const parts = new Intl.DateTimeFormat("en-US", { timeZone, timeZoneName: "short" });
  const zone = parts.formatToParts(new Date(instant)).find(({ type }) => type === "timeZoneName");
  return `${formatInstant(instant, timeZone)} ${zone.value}`;
}

export const formatPosition = ({ lat, lng }) =>
  lat !== null && `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const todayIn = (timeZone) =>
  new Date(serverNow()).toLocaleDateString("en-CA", { timeZone });

/** The server stops counting at `cap`. */
export const cappedCount = (count, cap) =>
  count >= cap ? `${(cap - 1).toLocaleString("en-US")}+` : count.toLocaleString("en-US");

/** What a payment or a bill is for. */
export const describePurpose = ({ kind, fromDate, untilDate }) =>
  kind === "upfront"
    ? "Upfront fee"
    : `${formatDay(fromDate)} to ${formatDay(addDays(untilDate, -1))}`;

export const nameOf = (customer) => customer.name || "Deleted account";

/** "in_service" as "In service". */
export const sentence = (word) => word[0].toUpperCase() + word.slice(1).replaceAll("_", " ");
