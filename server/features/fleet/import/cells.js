import {
  CAR_FIELDS,
  carFieldNames,
  fleetFieldError,
  MAX_CAR_PHOTOS,
} from "../../../../rules/fleet.js";
import {
  BadValue,
  readCents,
  readMiles,
  readWhole,
  simplify,
} from "../../../../rules/typed-values.js";

const SHOWN_LENGTH = 60;
const BETWEEN_PHOTOS = /[,;]?[\s|]+|[,;](?=https?:|\/)/;

const checked = (field, value) => {
  const message = value instanceof BadValue ? undefined : fleetFieldError(field, value);
  return message ? new BadValue(message) : value;
};

function readerFor({ rule, unit }) {
  if (rule.type === "integer") return unit === "money" ? readCents : readWhole;
  return rule.enum ? simplify : String;
}

/** "driverMonthlyCents" is the column "driver_monthly". */
const headerOf = (field) =>
  field
    .replace(/Cents$/, "")
    .replace(/[A-Z]/g, "_$&")
    .toLowerCase();

const column = (field, read = readerFor(CAR_FIELDS[field])) => ({
  field,
  read: (text) => checked(field, read(text)),
});

const columnsFor = (test) =>
  Object.fromEntries(carFieldNames(test).map((field) => [headerOf(field), column(field)]));

function readPhotos(text) {
  const photos = text.split(BETWEEN_PHOTOS).filter(Boolean);
  if (photos.length > MAX_CAR_PHOTOS) return new BadValue(`Give at most ${MAX_CAR_PHOTOS} photos.`);
  const read = photos.map((photo) => checked("photo", photo));
  return read.find((photo) => photo instanceof BadValue) ?? photos;
}

const { vin, ...essentials } = columnsFor(({ required }) => required);

const REQUIRED = {
  vin: { ...vin, read: (text) => vin.read(text.toUpperCase()) },
  market: { field: "market", read: String },
  lot: { field: "lot", read: String },
  ...essentials,
  mileage: column("mileage", readMiles),
};

// An empty cell leaves the car's value as it is, except that it withdraws an offer.
const OPTIONAL = {
  ...columnsFor(({ required }) => !required),
  driver_monthly: { ...column("driverMonthlyCents"), empty: null },
  photos: { field: "photos", read: readPhotos },
};

export const COLUMNS = { ...REQUIRED, ...OPTIONAL };
export const REQUIRED_COLUMNS = Object.keys(REQUIRED);

export const cellProblem = (name, text, message) =>
  `${name} is “${text.length > SHOWN_LENGTH ? `${text.slice(0, SHOWN_LENGTH)}…` : text}”. ${message}`;

const tidy = (cell = "") =>
  cell
    .normalize()
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim();

const GARBLED = new BadValue("It holds a character that cannot be read. Save as CSV UTF-8.");

/** The values of one row that could be read, and a sentence about each that could not. */
export function readCells(columns, cells) {
  const values = {};
  const problems = [];
  columns.forEach((name, index) => {
    if (!name) return;
    const { field, read, empty } = COLUMNS[name];
    const text = tidy(cells[index]);
    if (!text) {
      if (name in REQUIRED) problems.push(`${name} is empty.`);
      else if (empty !== undefined) values[field] = empty;
      return;
    }
    const value = /[\p{Cc}\p{Cs}\ufffd]/u.test(text) ? GARBLED : read(text);
    if (value instanceof BadValue) problems.push(cellProblem(name, text, value.message));
    else values[field] = value;
  });
  return { values, problems };
}
