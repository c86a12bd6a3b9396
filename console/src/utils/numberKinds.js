import { formatMoney } from "../../../rules/money.js";
import { BadValue, readCents, readMiles, readWhole } from "../../../rules/typed-values.js";

const grouped = (number) => number.toLocaleString("en-US");

// With no thousands to mark, a comma can only be the decimal point.
const readDecimal = (example) => (text) =>
  /^[-+−–]?(\d+[.,]?\d*|[.,]\d+) ?[%°]?$/.test(text)
    ? parseFloat(text.replace(/[−–]/, "-").replace(",", "."))
    : new BadValue(`Write a number, like ${example}.`);

// An odometer shows tenths, and a mile counts once it is whole.
function readOdometer(text) {
  const miles = readMiles(text);
  return miles instanceof BadValue ? miles : Math.floor(miles);
}

/** How each kind of number is read from typed text, and shown again. */
export const NUMBER_KINDS = {
  whole: { read: readWhole, show: grouped },
  plain: { read: readWhole, show: String },
  odometer: { read: readOdometer, show: grouped },
  money: { read: readCents, show: (cents) => formatMoney(cents).slice(1), leftSection: "$" },
  percent: { read: readDecimal("12.5"), show: String, rightSection: "%" },
  // A phone's decimal keypad has no minus.
  degrees: { read: readDecimal("-87.6298"), show: String, inputMode: "text" },
};
