// Reads numbers and names as people and spreadsheets write them, and never guesses.

/** A cell that cannot be read. Its message follows the column's name and the value. */
export class BadValue {
  constructor(message) {
    this.message = message;
  }
}

/** What is left of a name without case, accents, spaces and punctuation. */
export const simplify = (name) =>
  name
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

// Each holds the whole part, with its thousands marks, and then the fraction.
const NUMBER_FORMS = [
  /^(\d+|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:\.(\d*))?$/,
  /^(\d+|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?:[ '’]\d{3})+)(?:,(\d{1,2}))?$/,
];
const SCIENTIFIC = /^\d\.(\d+)E\+?(\d+)$/i;
const POINT_OR_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

function readNumber(text, example) {
  if (POINT_OR_THOUSANDS.test(text)) {
    const large = text.replace(".", "");
    return new BadValue(
      `It could mean ${large} or about ${Math.round(text)}. Write it like ${example}, with no thousands point.`,
    );
  }
  const [, decimals, exponent] = SCIENTIFIC.exec(text) ?? [];
  if (exponent) {
    const isRounded = decimals.length < Number(exponent);
    return isRounded
      ? new BadValue("The spreadsheet rounded it. Format the column as numbers.")
      : Number(text);
  }
  if (/^[-−(].*\d/.test(text)) return new BadValue("It must not be negative.");
  const [, whole, fraction] = NUMBER_FORMS.map((form) => form.exec(text)).find(Boolean) ?? [];
  if (!whole) return new BadValue(`Write a number, like ${example}.`);
  return Number(`${whole.replace(/\D/g, "")}.${fraction || 0}`);
}

export function readCents(text) {
  const dollars = readNumber(text.replace(/(US)?\$|USD/gi, "").trim(), "1299.00");
  if (dollars instanceof BadValue) return dollars;
  const cents = Math.round(dollars * 100);
  // A formula may leave 499.98999999999995 behind, but 499.995 is no amount of money.
  return Math.abs(dollars * 100 - cents) < 1e-6 ? cents : new BadValue("Round it to whole cents.");
}

export const readWhole = (text) => readNumber(text, "2024");

export const readMiles = (text) => readNumber(text.replace(/ ?(mi\.?|miles)$/i, ""), "12500");
