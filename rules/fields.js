// What people type, declared once: the server's schemas and the forms both read this table.
// `message` is shown when the value is missing or misshapen. `clean` runs before the checks.
import { ISSUERS } from "./license-issuers.js";
import { cleanEmail, cleanLine, cleanPhone, cleanPlain } from "./typed-text.js";

const NOT_BLANK = "\\S";
const LATIN_LETTERS = "A-Za-zÀ-ÖØ-öø-ɏḀ-ỹ";

export const FIELDS = {
  name: { clean: cleanLine, maxLength: 120, pattern: NOT_BLANK, message: "Enter your name." },
  email: {
    clean: cleanEmail,
    maxLength: 254,
    pattern: "^[^\\s@,;:<>]+@[^\\s@,;:<>.]+(\\.[^\\s@,;:<>.]+)+$",
    message: "Enter an email address such as name@example.com.",
  },
  password: { minLength: 8, maxLength: 256, message: "Use a password of at least 8 characters." },
  partnerPassword: {
    minLength: 1,
    maxLength: 256,
    message: "Enter your driver account's password.",
  },
  phone: {
    clean: cleanPhone,
    maxLength: 32,
    pattern: "^([+( ]*\\d([ ().-]*\\d){6,14})?$",
    message: "Enter a phone number such as (312) 555-0142.",
  },
  area: {
    clean: cleanLine,
    maxLength: 120,
    pattern: NOT_BLANK,
    message: "Enter the name of your city.",
  },
  fullName: {
    clean: cleanPlain,
    maxLength: 200,
    pattern: `^(?=.*[${LATIN_LETTERS}])[ -~${LATIN_LETTERS}]+$`,
    message: "Enter the name as your license prints it, in Latin letters.",
  },
  licenseNumber: {
    clean: cleanPlain,
    maxLength: 40,
    pattern: "[A-Za-z0-9]",
    message: "Enter the number on your license.",
  },
  issuingState: {
    clean: (text) => cleanPlain(text).toUpperCase(),
    pattern: `^(${[...new Set(Object.values(ISSUERS))].join("|")})$`,
    message: "Enter the two letters of a US state or Canadian province, such as IL.",
  },
  address: {
    clean: cleanLine,
    maxLength: 300,
    pattern: "^(?=.*\\p{L})[\\s,]*([^\\s,]+[\\s,]+){3,}\\d{5}\\b",
    message: "Enter the street, city and ZIP code.",
  },
  street: {
    clean: cleanLine,
    maxLength: 200,
    pattern: "\\S\\s+\\S",
    message: "Enter the number and street.",
  },
  city: { clean: cleanLine, maxLength: 80, pattern: "\\p{L}", message: "Enter the city." },
  zip: {
    clean: cleanPlain,
    pattern: "^\\d{5}([ -]?\\d{4})?$",
    message: "Enter the 5-digit ZIP code.",
  },
  note: { maxLength: 1000, message: "Enter a note." },
  chatBody: { maxLength: 4000, message: "Enter a message." },
  resetCode: {
    clean: cleanPlain,
    pattern: "^(\\d ?){8}$",
    message: "Enter the 8-digit code from the email.",
  },
};

export const tooLongMessage = (maxLength) =>
  `Use at most ${maxLength.toLocaleString("en-US")} characters.`;

export const cleanField = (name, typed) => FIELDS[name].clean?.(typed) ?? typed;

/** The message for a value that breaks its field's rules, or undefined for a good one. */
export function fieldError(name, typed = "") {
  const value = cleanField(name, typed);
  const { minLength = 0, maxLength = Infinity, pattern, message } = FIELDS[name];
  const length = [...value].length;
  if (length > maxLength) return tooLongMessage(maxLength);
  const fits = length >= minLength && (!pattern || new RegExp(pattern, "u").test(value));
  return fits ? undefined : message;
}
