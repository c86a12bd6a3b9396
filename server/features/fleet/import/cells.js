import { CAR_FIELDS, carFieldNames, columnOf, fleetFieldError } from "../../../../rules/fleet.js";
import { BadValue, readCents, readMiles, readWhole } from "../../../../rules/typed-values.js";
import { readPhotos } from "./photos.js";
import { KILOMETERS, NO_VALUE, VALUES } from "./spellings.js";

const SHOWN_LENGTH = 60;
const KILOMETERS_A_MILE = 1.609344;
const KILOMETER_SUFFIX = / ?(kms?|kilomet(er|re)s?)\.?$/i;
const GARBLED = new BadValue("It holds a character that cannot be read. Save as CSV UTF-8.");
const UNKNOWN_UNIT = new BadValue("Use mi or km.");

function usualSpelling(name, text) {
  if (!VALUES[name]) return text;
  const words = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/[\W_]+/g, " ")
    .trim();
  return Object.keys(VALUES[name]).find((usual) => VALUES[name][usual].test(words)) ?? text;
}

function carColumn(field) {
  const { rule, unit, required } = CAR_FIELDS[field];
  const readNumber = unit === "money" ? readCents : /mile/i.test(field) ? readMiles : readWhole;
  const parse = rule.type === "integer" ? readNumber : String;
  function read(text) {
    const value = parse(field === "vin" ? text.toUpperCase() : text);
    const message = value instanceof BadValue ? undefined : fleetFieldError(field, value);
    return message ? new BadValue(message) : value;
  }
  // A bad detail costs a warning. A bad price keeps the file out.
  return { field, read, required, choices: rule.enum, isDetail: !required && unit !== "money" };
}

const { vin, ...car } = Object.fromEntries(
  carFieldNames().map((field) => [columnOf(field), carColumn(field)]),
);

// An empty cell leaves the car's value as it is, except that it withdraws an offer.
export const COLUMNS = {
  vin,
  market: { field: "market", read: String, required: true },
  lot: { field: "lot", read: String, required: true },
  ...car,
  driver_monthly: { ...car.driver_monthly, empty: null },
  mileage_unit: {
    field: "mileageUnit",
    read: (text) => (Object.hasOwn(VALUES.mileage_unit, text) ? text : UNKNOWN_UNIT),
    choices: Object.keys(VALUES.mileage_unit),
  },
  photos: {},
};
export const REQUIRED_COLUMNS = Object.keys(COLUMNS).filter((name) => COLUMNS[name].required);

export const cellProblem = (name, text, message) =>
  `${name} is “${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}”. ${message}`;

export const tidy = (cell = "") =>
  cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();

// The main photo comes first and numbered ones in their order, wherever their columns stand.
const photoPlace = ({ header }) =>
  Number(/\d+/.exec(header)?.[0] ?? -1) + (/additional|other/i.test(header) ? 1000 : 0);

/**
 * Makes `readCells(cells)` for a header's `columns`. It answers the `values` that could be read, a
 * sentence for each of the `problems` and `warnings`, and the `unknown` words that an agent could
 * explain. `meanings` are such explanations: `{ column, text, meaning }`.
 */
export function cellReader(columns, meanings = []) {
  const photoCells = columns
    .filter(({ name }) => name === "photos")
    .sort((a, b) => photoPlace(a) - photoPlace(b));
  const others = columns.filter(({ name }) => name && name !== "photos");
  const explained = new Map(meanings.map((it) => [`${it.column} ${it.text}`, it.meaning]));
  const mileage = columns.find(({ name }) => name === "mileage");
  // "OdometerKM" names its unit too.
  const headedKilometers = KILOMETERS.test(mileage.header.replace(/[a-z](?=K)/g, "$& "));

  return function readCells(cells) {
    const { photos, warnings } = readPhotos(photoCells.map(({ index }) => tidy(cells[index])));
    const found = photos.length > 0 ? { photos } : {};
    const problems = [];
    const unknown = [];
    for (const { name, index } of others) {
      const { field, read, required, isDetail, empty, choices } = COLUMNS[name];
      const text = tidy(cells[index]);
      if (!text || (isDetail && NO_VALUE.test(text))) {
        if (required) problems.push(`${name} is empty.`);
        else if (empty !== undefined) found[field] = empty;
        continue;
      }
      const meant =
        explained.get(`${name} ${text}`) ??
        usualSpelling(name, name === "mileage" ? text.replace(KILOMETER_SUFFIX, "") : text);
      const value = /[\p{Cc}\p{Cs}\ufffd]/u.test(text) ? GARBLED : read(meant);
      if (!(value instanceof BadValue)) found[field] = value;
      else if (isDetail) warnings.push(`Left out: ${cellProblem(name, text, value.message)}`);
      else {
        problems.push(cellProblem(name, text, value.message));
        if (choices && value !== GARBLED) unknown.push({ column: name, text, choices });
      }
    }

    const { mileageUnit, ...values } = found;
    const saysKilometers = KILOMETER_SUFFIX.test(tidy(cells[mileage.index]));
    if (values.mileage && (saysKilometers || mileageUnit === "km" || headedKilometers)) {
      const miles = Math.round(values.mileage / KILOMETERS_A_MILE);
      warnings.push(`Converted ${values.mileage} km to ${miles} miles.`);
      values.mileage = miles;
    }
    return { values, problems, warnings, unknown };
  };
}
