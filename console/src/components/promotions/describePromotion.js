import { BODY_LOOKS } from "../../../../app/constants/bodyTypes.js";
import { formatDay } from "../../../../rules/days.js";
import { FUEL_LABELS } from "../../../../rules/vehicle.js";
import { formatMoment } from "../../utils/format.js";

export const PROMOTION_PILLS = {
  scheduled: { tone: "planned", label: "Scheduled" },
  running: { tone: "live", label: "Running" },
  ended: { tone: "finished", label: "Ended" },
};

/** "Hybrid · Toyota", or "All cars". */
export const carsOf = ({ bodyType, fuel, make, model }) =>
  [BODY_LOOKS[bodyType]?.label, FUEL_LABELS[fuel], make, model].filter(Boolean).join(" · ") ||
  "All cars";

export const cityOf = ({ marketId }, markets) =>
  marketId ? markets.nameOf(marketId) : "Every city";

export function daysOf({ startsOn, endsOn, endedAt }) {
  if (endedAt) return `Ended by staff on ${formatMoment(endedAt)}`;
  const [first, last] = [startsOn, endsOn].map((day) => day && formatDay(day));
  if (first) return last ? `${first} to ${last}` : `From ${first}`;
  return last ? `Through ${last}` : "No last day";
}
