// What people type, declared once: the server's schemas and the forms both read this table.
// `message` is shown when the value is missing or misshapen.
const NOT_BLANK = "\\S";

export const FIELDS = {
  name: { maxLength: 120, pattern: NOT_BLANK, message: "Enter your name." },
  email: {
    maxLength: 254,
    pattern: "^\\s*[^\\s@,;<>]+@[^\\s@,;<>.]+(\\.[^\\s@,;<>.]+)+\\s*$",
    message: "Enter an email address such as name@example.com.",
  },
  password: { minLength: 8, maxLength: 256, message: "Use a password of at least 8 characters." },
  partnerPassword: {
    minLength: 1,
    maxLength: 256,
    message: "Enter your driver account's password.",
  },
  phone: {
    maxLength: 32,
    pattern: "^(\\s*|[+(\\s]*\\d([\\s().‑–-]*\\d){6,14}\\s*)$",
    message: "Enter a phone number such as (312) 555-0142.",
  },
  area: { maxLength: 120, pattern: NOT_BLANK, message: "Enter the name of your city." },
  fullName: { maxLength: 200, pattern: NOT_BLANK, message: "Enter the name on your license." },
  licenseNumber: {
    maxLength: 40,
    pattern: "[A-Za-z0-9]",
    message: "Enter the number on your license.",
  },
  issuingState: {
    pattern: "^\\s*[A-Za-z]{2}\\s*$",
    message: "Enter the state's two letters, such as IL.",
  },
  address: { maxLength: 300, pattern: NOT_BLANK, message: "Enter the delivery address." },
  note: { maxLength: 1000, message: "Enter a note." },
  chatBody: { maxLength: 4000, message: "Enter a message." },
  resetCode: { pattern: "^\\s*(\\d\\s*){8}$", message: "Enter the 8-digit code from the email." },
};

export const tooLongMessage = (maxLength) =>
  `Use at most ${maxLength.toLocaleString("en-US")} characters.`;

/** The message for a value that breaks its field's rules, or undefined for a good one. */
export function fieldError(name, value = "") {
  const { minLength = 0, maxLength = Infinity, pattern, message } = FIELDS[name];
  const length = [...value].length;
  if (length > maxLength) return tooLongMessage(maxLength);
  const fits = length >= minLength && (!pattern || new RegExp(pattern, "u").test(value));
  return fits ? undefined : message;
}
