// Reads the PDF417 text on the back of a North American license (AAMVA versions 01 to 11).
//
//   @ LF RS CR "ANSI " issuer version count    header
//   DL 0041 0278  ZC 0319 0024                 directory: type, offset and length of each subfile
//   DL DAQ… LF DCS… LF … CR                    the license: elements, each a code and a value
//   ZC ZCA… CR                                 the state's own subfile
//
// Real cards get versions, offsets and lengths wrong, so the text is read by its separators.
import { isDay } from "./days.js";
import { ISSUERS } from "./license-issuers.js";
import { readLicenseName } from "./license-name.js";

// A PDF417 symbol holds under 3,000 characters, so whatever lies beyond this is not from the card.
const MAX_LENGTH = 8192;
const HEADER = /^[^]{0,32}?(?:ANSI|AAMVA) ?(\d+)/;
const START_OF_HEADER = /^\s*@[\n\r]/;
const FIRST_ELEMENT = /(DL|EN|ID)?D[A-D][A-Z]/;
const LATER_LICENSE_SUBFILE = /[\n\r](DL|EN)D[A-D][A-Z]/;
// EN is an enhanced license.
const LICENSE_TYPE = /DL|EN/;
const LICENSE_NUMBER = /^(?=.*\d)[A-Z\d][A-Z\d *.-]{0,24}$/i;
const SPELLED_CONTROLS = { "<LF>": "\n", "<CR>": "\r", "<RS>": "", "\u0090": "" };

const undoScannerNoise = (text) =>
  text.replace(/<(LF|CR|RS)>|\u0090/g, (noise) => SPELLED_CONTROLS[noise]);

/** Cards from before 2000 drop the issuer number's leading 6. */
const issuerOf = (digits) => ISSUERS[(digits.startsWith("36") ? `6${digits}` : digits).slice(0, 6)];

/** Cards use MMDDCCYY or CCYYMMDD whatever their version says. No month is 19 or 20. */
function readDay(value = "") {
  const yearFirst = /^((?:19|2\d)\d\d)[-/]?(\d\d)[-/]?(\d\d)$/.exec(value);
  const monthFirst = /^(\d\d)[-/]?(\d\d)[-/]?(\d{4})$/.exec(value);
  return [
    yearFirst && `${yearFirst[1]}-${yearFirst[2]}-${yearFirst[3]}`,
    monthFirst && `${monthFirst[3]}-${monthFirst[1]}-${monthFirst[2]}`,
  ].find(isDay);
}

/** Splits what follows the header into the directory and the text from the license subfile on. */
function findLicense(text) {
  const first = FIRST_ELEMENT.exec(text);
  const directory = text.slice(0, first?.index);
  const listsLicense = LICENSE_TYPE.test(directory);
  if (!listsLicense && directory.includes("ID")) return { refuse: "id_card" };
  if (!listsLicense && /^[A-Z]{2}\d/.test(directory)) return { refuse: "not_a_license" };
  if (!first) return { refuse: "incomplete" };
  if (first[1] !== "ID" && !/^(ID|Z[A-Z])/.test(directory)) {
    return { directory, subfile: text.slice(first.index) };
  }
  const later = LATER_LICENSE_SUBFILE.exec(text);
  if (later) return { directory, subfile: text.slice(later.index + 1) };
  return { refuse: first[1] === "ID" ? "id_card" : "incomplete" };
}

/** The subfile's whole lines, and whether the scan may have stopped before the subfile did. */
function splitLines({ directory, subfile }) {
  // Where lines end in CR, a CR no longer marks the end of the subfile.
  const text = /^[^\n]*\r/.test(subfile) ? subfile.replace(/\r\n?/g, "\n") : subfile;
  const stateSubfileAt = text.search(/[\n\r]Z[A-Z]/);
  const own = stateSubfileAt < 0 ? text : text.slice(0, stateSubfileAt + 1);
  const lines = own.split(/[\n\r]/);

  // An unterminated value is whole only if the directory says that just the terminator is missing.
  const missing = Number(/(?:DL|EN)\d{4}(\d{4})/.exec(directory)?.[1]) - own.length;
  const unterminated = missing === 1 && lines.at(-1) ? "" : lines.pop();

  // A scanner that loses the terminator glues the state's subfile onto the last value.
  const stateMark = /Z[A-Z]/.exec(directory)?.[0].repeat(2);
  const isGlued = !text.startsWith(stateMark, own.length) && lines.at(-1)?.includes(stateMark);
  if (isGlued) lines.pop();

  const hasEnded = stateSubfileAt >= 0 || own.includes("\r") || missing <= 1;
  return { lines, mayBeCut: isGlued || !hasEnded || unterminated.startsWith("DAD") };
}

function readElements(lines) {
  const elements = {};
  for (const line of lines) {
    const [, code, value] = /^\s*(?:DL|EN)?(D[A-D][A-Z])([^]*)$/.exec(line) ?? [];
    if (code) elements[code] ||= value.trim();
  }
  return elements;
}

/**
 * Returns `{ firstName, lastName, fullName, licenseNumber, dob, expiry, issuingState }`, or
 * `{ refuse }` with `not_a_license`, `id_card` or `incomplete`. Never throws, and refuses rather
 * than return a field that may be damaged.
 */
export function parseLicenseBarcode(scanned) {
  const text = typeof scanned === "string" ? undoScannerNoise(scanned.slice(0, MAX_LENGTH)) : "";
  const header = HEADER.exec(text);
  if (!header || header[1].length < 6) {
    return { refuse: START_OF_HEADER.test(text) ? "incomplete" : "not_a_license" };
  }
  const license = findLicense(text.slice(header[0].length));
  if (license.refuse) return license;

  const { lines, mayBeCut } = splitLines(license);
  const elements = readElements(lines);
  const issuingState = issuerOf(header[1]);
  const name = readLicenseName(elements, { issuingState, mayBeCut });
  const licenseNumber = elements.DAQ ?? "";
  const dob = readDay(elements.DBB);
  const expiry = readDay(elements.DBA);
  return name && issuingState && LICENSE_NUMBER.test(licenseNumber) && dob && expiry
    ? { ...name, licenseNumber, dob, expiry, issuingState }
    : { refuse: "incomplete" };
}
