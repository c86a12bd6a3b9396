import { formatDay } from "../../../rules/days.js";
import { formatHour } from "../../../rules/fleet.js";
import { WEEKDAYS } from "../../../rules/lot-hours.js";
import { formatMoney } from "../../../rules/money.js";
import { formatMiles } from "../../../rules/vehicle.js";
import { countOf, formatMoment } from "./format.js";

const money = (label) => (cents) => cents !== null && `${label} ${formatMoney(cents)}`;
const words = (name) => name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
const spaced = (word) => word.replaceAll("_", " ");
const hidden = () => false;

const DETAILS = {
  id: hidden,
  ref: hidden,
  scanId: hidden,
  marketId: (id) => (id ? `market ${id}` : "every market"),
  lotId: () => "at another lot",
  photos: (photos) => countOf(photos.length, "photo"),
  limitCents: money("limit"),
  amountCents: formatMoney,
  upfrontCents: money("upfront"),
  monthlyCents: money("monthly"),
  amountOffCents: (cents) => (cents ? `${formatMoney(cents)} off` : "no amount off"),
  percentOff: (percent) => (percent ? `${percent}% off` : "no percentage off"),
  startsOn: (day) => (day ? `from ${formatDay(day)}` : "no first day"),
  endsOn: (day) => (day ? `through ${formatDay(day)}` : "no last day"),
  driverMonthlyCents: (cents) => money("driver price")(cents) || "no driver price",
  odometer: (miles) => `odometer ${formatMiles(miles)}`,
  mileage: formatMiles,
  returnDate: (day) => (day ? `due back on ${formatDay(day)}` : "no return date"),
  endedOn: (day) => `on ${formatDay(day)}`,
  reason: (reason) => reason !== null && `reason: “${reason}”`,
  decision: (decision) => decision,
  flags: (flags) => (flags.length > 0 ? `flagged ${flags.map(spaced).join(" and ")}` : "no flag"),
  returnedOn: (day) => `on ${formatDay(day)}`,
  now: (instant) => `to ${formatMoment(instant)}`,
  status: spaced,
  cars: (count) => countOf(count, "car"),
  answered: (answered) => !answered && "the partner did not answer",
  retired: (retired) => (retired ? "retired" : "back in use"),
  opensHour: (hour) => `opens at ${formatHour(hour)}`,
  closesHour: (hour) => `closes at ${formatHour(hour)}`,
  closedDays: (days) => `closed ${days.map((day) => WEEKDAYS[day]).join(", ") || "on no day"}`,
  accountId: (id) => `linked to partner account ${id}`,
  outage: (outage) => (outage ? "on" : "off"),
};

/** Fields in words, such as "monthly $459, no driver price". */
export const describeFields = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => DETAILS[name]?.(value) ?? `${words(name)} ${value ?? "cleared"}`)
    .filter(Boolean)
    .join(", ");

/** What an audit event holds besides its action. */
export function describeDetail({ detail }) {
  const text = describeFields(detail);
  return text && text[0].toUpperCase() + text.slice(1);
}

const SUBJECTS = {
  user: ["Customer", (id) => `/customers/${id}`],
  subscription: ["Subscription", (id) => `/subscriptions/${id}`],
  vehicle: ["Car", (id) => `/cars/${id}`],
  lot: ["Lots", () => "/lots"],
  market: ["Markets", () => "/markets"],
  payments: ["Payments", () => "/payments"],
  terms: ["Terms", () => "/terms"],
  fleet: ["Fleet", (id) => (id === "offers" ? "/cars?driverOffer=true" : "/import")],
  promotion: ["Promotion", (id) => `/promotions/${id}`],
  demo: ["Demo", () => "/demo"],
};

export function subjectOf({ subjectType, subjectId, subjectName }) {
  const [label, pathTo] = SUBJECTS[subjectType] ?? [];
  return label && { label, name: subjectName, to: pathTo(subjectId) };
}
