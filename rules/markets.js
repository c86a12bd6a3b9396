import { simplify } from "./typed-values.js";

const EARTH_RADIUS_KM = 6371;
const MARKET_RADIUS_KM = 90;

const radians = (degrees) => (degrees * Math.PI) / 180;

export function kilometresTo({ centerLat, centerLng }, { lat, lng }) {
  const east = radians(lng - centerLng) * Math.cos(radians((lat + centerLat) / 2));
  return Math.hypot(east, radians(lat - centerLat)) * EARTH_RADIUS_KM;
}

/** The market to suggest for a position, or null outside all of them. */
export function marketAt(markets, position) {
  const [nearest] = [...markets].sort(
    (a, b) => kilometresTo(a, position) - kilometresTo(b, position),
  );
  return nearest && kilometresTo(nearest, position) <= MARKET_RADIUS_KM ? nearest : null;
}

const SHORT_FORMS = new Map([
  ["saint", "st"],
  ["fort", "ft"],
]);

export const placeWords = (name) =>
  name
    .split(/[\s,.-]+/)
    .map(simplify)
    .filter(Boolean);

const shortWords = (name) => placeWords(name).map((word) => SHORT_FORMS.get(word) ?? word);
const cityOf = (name) => shortWords(name.split(",")[0].replace(/ (bay area|area|metro)$/i, ""));
const stateInitial = (name) => simplify(name.split(",")[1] ?? "")[0];

/** Whether a typed place is this market's city, as "st louis" and "Saint Louis, MO" are St. Louis. */
export function namesMarket(typed, { name }) {
  const states = [typed, name].map(stateInitial);
  if (states.every(Boolean) && states[0] !== states[1]) return false;
  const words = shortWords(typed);
  return cityOf(name).every((word, at) => words[at] === word);
}
