// What agents type about cars and lots, declared once for the console's forms, the server's schemas
// and the fleet import. Each rule is JSON Schema with the message for a value that breaks it.
import { tooLongMessage } from "./fields.js";
import { formatMoney, MAX_PRICE_CENTS } from "./money.js";
import { BODY_TYPES, FUEL_LABELS } from "./vehicle.js";

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_CAR_PHOTOS = 20;

/** The statuses that staff set. The other two follow from a subscription. */
export const STAFF_STATUSES = ["available", "in_service", "retired"];

const text = (maxLength, message) => ({ type: "string", maxLength, pattern: "\\S", message });
const between = (type, minimum, maximum, message) => ({ type, minimum, maximum, message });
const whole = (...limits) => between("integer", ...limits);
const price = (least) =>
  whole(
    least,
    MAX_PRICE_CENTS,
    `Enter an amount from ${formatMoney(least)} to ${formatMoney(MAX_PRICE_CENTS)}.`,
  );

const required = (label, rule, more) => ({ label, rule, required: true, ...more });
const optional = (label, rule, more) => ({ label, rule, required: false, ...more });
const IN_CONTRACT = { inContract: true };

/**
 * A car's fields. The API's schemas, the import's columns, the console's form and the specs on a
 * car's page all derive from this, so a new field needs only a line here and a migration.
 * - `inContract`: a hold keeps a copy of it.
 * - `unit`: how its number is typed: "money", or "plain" for no separators.
 * - `suggestions`: the usual values of a field that takes any text.
 * - `secret`: left out of what shoppers are sent.
 */
export const CAR_FIELDS = {
  vin: required(
    "VIN",
    {
      type: "string",
      pattern: "^[A-HJ-NPR-Za-hj-npr-z0-9]{17}$",
      message: "A VIN has 17 letters and digits, and no I, O or Q.",
    },
    IN_CONTRACT,
  ),
  make: required("Make", text(80, "Enter the make."), IN_CONTRACT),
  model: required("Model", text(120, "Enter the model."), IN_CONTRACT),
  trim: optional("Trim", text(80, "Enter the trim.")),
  year: required("Year", whole(1981, 2100, "Enter a year of four digits, from 1981."), {
    ...IN_CONTRACT,
    unit: "plain",
  }),
  mileage: required(
    "Mileage",
    whole(0, 2_000_000, "Enter whole miles, from 0 to 2,000,000."),
    IN_CONTRACT,
  ),
  bodyType: required(
    "Body type",
    { type: "string", enum: BODY_TYPES, message: `Use one of ${BODY_TYPES.join(", ")}.` },
    IN_CONTRACT,
  ),
  upfrontCents: required("Upfront", price(0), { unit: "money" }),
  monthlyCents: required("Monthly", price(1), { unit: "money" }),
  driverMonthlyCents: optional("Driver price", price(1), { unit: "money" }),
  color: optional("Color", text(60, "Enter the color."), IN_CONTRACT),
  transmission: optional("Transmission", text(60, "Enter the transmission.")),
  drivetrain: optional("Drivetrain", text(60, "Enter the drivetrain."), {
    suggestions: ["FWD", "RWD", "AWD", "4WD"],
  }),
  fuel: optional("Fuel", text(60, "Enter the fuel."), { suggestions: Object.values(FUEL_LABELS) }),
  mpg: optional("MPG", whole(1, 200, "Enter the combined miles a gallon, from 1 to 200.")),
  rangeMiles: optional("Electric range", whole(1, 1000, "Enter whole miles, from 1 to 1,000.")),
  seats: optional("Seats", whole(1, 15, "Enter from 1 to 15 seats.")),
  plate: optional(
    "Plate",
    { ...text(16, "A plate has letters or digits."), pattern: "[A-Za-z0-9]" },
    { secret: true },
  ),
};

/** The names of the car's fields that pass `test(field)`. */
export const carFieldNames = (test = () => true) =>
  Object.keys(CAR_FIELDS).filter((name) => test(CAR_FIELDS[name]));

/** An object with `derive(field, name)` for each of these fields of a car. */
export const mapCarFields = (names, derive) =>
  Object.fromEntries(names.map((name) => [name, derive(CAR_FIELDS[name], name)]));

/** A field's column in a fleet file: "driverMonthlyCents" is "driver_monthly". */
export const columnOf = (name) =>
  name
    .replace(/Cents$/, "")
    .replace(/[A-Z]/g, "_$&")
    .toLowerCase();

export const FLEET_FIELDS = {
  ...mapCarFields(carFieldNames(), ({ rule }) => rule),
  photo: {
    ...text(2000, "A photo's address starts with https://."),
    pattern: "^(https:/|)/\\w\\S*$",
  },
  name: text(80, "Enter the lot's name."),
  address: text(300, "Enter the lot's address."),
  lat: between("number", -90, 90, "Enter a latitude from -90 to 90."),
  lng: between("number", -180, 180, "Enter a longitude from -180 to 180."),
  opensHour: whole(0, 23, "Choose the opening hour."),
  closesHour: whole(1, 24, "Choose the closing hour."),
};

/** The message for a value that breaks its field's rule, or undefined for a good one. */
export function fleetFieldError(name, value) {
  const { type, enum: choices, pattern, maxLength, minimum, maximum, message } = FLEET_FIELDS[name];
  if (type !== "string") {
    const isNumber = type === "integer" ? Number.isInteger(value) : Number.isFinite(value);
    return isNumber && value >= minimum && value <= maximum ? undefined : message;
  }
  if (value?.length > maxLength) return tooLongMessage(maxLength);
  return (choices ? choices.includes(value) : new RegExp(pattern).test(value ?? ""))
    ? undefined
    : message;
}

export const driverPriceMessage = (monthlyCents) =>
  `The driver price must be above zero and below the standard ${formatMoney(monthlyCents)}.`;

/** "9 AM". Both 0 and 24 are midnight. */
export const formatHour = (hour) => `${hour % 12 || 12} ${hour % 24 < 12 ? "AM" : "PM"}`;
