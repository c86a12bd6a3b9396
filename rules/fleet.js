// What agents type about cars and lots, declared once for the console's forms, the server's schemas
// and the fleet import. Each rule is JSON Schema with the message for a value that breaks it.
import { tooLongMessage } from "./fields.js";
import { formatMoney, MAX_PRICE_CENTS } from "./money.js";
import { BODY_TYPES } from "./vehicle.js";

export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_CAR_PHOTOS = 20;

/** The statuses that staff set. The other two follow from a subscription. */
export const STAFF_STATUSES = ["available", "in_service"];

const text = (maxLength, message) => ({ type: "string", maxLength, pattern: "\\S", message });
const between = (type, minimum, maximum, message) => ({ type, minimum, maximum, message });
const whole = (...limits) => between("integer", ...limits);
const price = (least) =>
  whole(
    least,
    MAX_PRICE_CENTS,
    `Enter an amount from ${formatMoney(least)} to ${formatMoney(MAX_PRICE_CENTS)}.`,
  );

export const FLEET_FIELDS = {
  vin: {
    type: "string",
    pattern: "^[A-HJ-NPR-Za-hj-npr-z0-9]{17}$",
    message: "A VIN has 17 letters and digits, and no I, O or Q.",
  },
  make: text(80, "Enter the make."),
  model: text(120, "Enter the model."),
  year: whole(1981, 2100, "Enter a year of four digits, from 1981."),
  mileage: whole(0, 2_000_000, "Enter whole miles, from 0 to 2,000,000."),
  bodyType: { type: "string", enum: BODY_TYPES, message: `Use one of ${BODY_TYPES.join(", ")}.` },
  color: text(60, "Enter the color."),
  transmission: text(60, "Enter the transmission."),
  fuel: text(60, "Enter the fuel."),
  seats: whole(1, 15, "Enter from 1 to 15 seats."),
  upfrontCents: price(0),
  monthlyCents: price(1),
  driverMonthlyCents: price(1),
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
