// Browse keeps its filters in the URL, as text that anyone can edit. This reads them back.
import { formatMoney, MAX_PRICE_CENTS } from "../../rules/money";
import { BODY_TYPES, FUEL_LABELS, fuelNamed, MAX_SEARCH_LENGTH } from "../../rules/vehicle";

const DOLLARS = /^\$?\s*(\d+|\d{1,3}(,\d{3})+)(\.\d{1,2})?$/;

export const SORTS = [
  { value: "price_asc", label: "Lowest price first" },
  { value: "price_desc", label: "Highest price first" },
];

/** Route params that remove every filter, leaving the market, the sort and the view. */
export const NO_FILTERS = {
  q: undefined,
  body: undefined,
  fuel: undefined,
  seats: undefined,
  min: undefined,
  max: undefined,
  offers: undefined,
  within: undefined,
  lot: undefined,
};

/** A switch as the URL holds it. */
export const flag = (on) => (on ? "1" : undefined);

/** The cents in "450" or "$1,200.50", or undefined for anything else. */
export function parseDollars(text) {
  if (typeof text !== "string" || !DOLLARS.test(text.trim())) return undefined;
  const cents = Math.round(Number(text.replace(/[$,\s]/g, "")) * 100);
  return cents <= MAX_PRICE_CENTS ? cents : undefined;
}

const readSearch = (text) =>
  (typeof text === "string" && text.replaceAll("\0", "").slice(0, MAX_SEARCH_LENGTH).trim()) ||
  undefined;

/** Filters that make no sense, or are not this viewer's to use, are left out. */
export function readFilters(params, user) {
  const limitCents =
    user?.approvalStatus === "approved" ? user.approvedMonthlyLimitCents : undefined;
  return {
    bodyType: BODY_TYPES.find((type) => type === params.body),
    q: readSearch(params.q),
    fuel: fuelNamed(params.fuel),
    minSeats: /^[1-9]\d?$/.test(params.seats) ? Number(params.seats) : undefined,
    minCents: parseDollars(params.min),
    maxCents: parseDollars(params.max),
    driverOffer: Boolean(params.offers && user?.driverLinked),
    limitCents,
    withinLimit: Boolean(params.within && limitCents != null),
    lotId: params.lot || undefined,
    sort: params.sort === "price_desc" ? "price_desc" : "price_asc",
  };
}

export const hasSheetFilters = ({ minCents, maxCents, withinLimit, fuel, minSeats }) =>
  withinLimit || (minCents ?? maxCents ?? fuel ?? minSeats) !== undefined;

export const hasFilters = ({ q, bodyType, driverOffer, lotId, ...others }) =>
  Boolean(q || bodyType || driverOffer || lotId) || hasSheetFilters(others);

/** The query that GET /vehicles and GET /lots share. */
export function toQuery(marketId, { lotId, sort, withinLimit, limitCents, ...filters }) {
  const { maxCents, driverOffer } = filters;
  return {
    marketId,
    ...filters,
    maxCents: withinLimit ? Math.min(maxCents ?? limitCents, limitCents) : maxCents,
    driverOffer: driverOffer || undefined,
  };
}

export const toCarQuery = (marketId, filters) => ({
  ...toQuery(marketId, filters),
  lotId: filters.lotId,
  sort: filters.sort,
});

function describePriceRange({ minCents, maxCents }) {
  if (maxCents === undefined)
    return minCents === undefined ? undefined : `From ${formatMoney(minCents)}`;
  if (minCents === undefined) return `Up to ${formatMoney(maxCents)}`;
  return `${formatMoney(minCents)} to ${formatMoney(maxCents)}`;
}

export const describeSeats = (count) => `${count}+ seats`;

/** The filters in force that have no control in sight, each with the params that remove it. */
export const describeFilters = (
  { lotId, withinLimit, fuel, minSeats, ...range },
  lotName = "One lot",
) =>
  [
    { label: lotId && lotName, removal: { lot: undefined } },
    { label: describePriceRange(range), removal: { min: undefined, max: undefined } },
    { label: withinLimit && "Within my limit", removal: { within: undefined } },
    { label: FUEL_LABELS[fuel], removal: { fuel: undefined } },
    { label: minSeats && describeSeats(minSeats), removal: { seats: undefined } },
  ].filter(({ label }) => label);

/** What is wrong with a typed range, by field. Either end may be blank. */
export function priceRangeErrors({ min, max }) {
  const errorIn = (text) =>
    text.trim() && parseDollars(text) === undefined ? "Enter dollars, such as 450." : undefined;
  const backwards = parseDollars(min) > parseDollars(max);
  return { min: errorIn(min), max: backwards ? "Must not be below the minimum." : errorIn(max) };
}
