// Cards write the holder's name in one of three ways:
//   DCS (or DAB), DAC, DAD   family, first and middle name apart: version 04 on, and some older cards
//   DCS, DCT                 family name, then all given names together: versions 02 and 03
//   DAA                      the whole name in one element: version 01
const PART_SEPARATOR = /[,$@]/;
const PLACEHOLDER = /^(NONE|UNAVL|UNAVAIL(ABLE)?|N\/A|NMN|NMI|[-*.]*)$/i;
// I and V are left out: they are far more often initials.
const SUFFIX = /^(JR|SR|II|III|IV|VII|VIII|IX|\d(ST|ND|RD|TH))\.?$/i;
const INITIAL = /^\p{L}\.?$/u;
const LAST_INITIAL = / (\p{L}\.?)$/u;
const SURNAME_PARTICLE = /^(DA|DE|DEL|DELA|DI|DOS|DU|LA|MAC|MC|SAN|ST\.?|VAN|VON)$/i;
const NAME = /^[\p{L}\p{M} .'’`-]+$/u;
const FIRST_NAME_FIRST_ISSUERS = ["CO", "TN"];

const wordsOf = (text) => text.split(" ").filter(Boolean);
const tidy = (text = "") => (PLACEHOLDER.test(text.trim()) ? "" : wordsOf(text).join(" "));
const partsOf = (text = "") => text.split(PART_SEPARATOR).map(tidy);
const joinNames = (names) => names.filter((name) => tidy(name) && !SUFFIX.test(name)).join(" ");

/** ["MARY ANN", "LEE"] keeps its first name whole; in ["MARY ANN"] the space is the divider. */
function splitGivenNames(parts) {
  const [first, ...rest] = parts.length > 1 ? parts : wordsOf(parts[0] ?? "");
  return { first, middle: joinNames(rest) };
}

/** "ILSA K VAN DYKE JR": the surname follows the last initial or starts at a particle. */
function splitSpacedName(text) {
  const words = wordsOf(text).filter((word) => !SUFFIX.test(word));
  const inner = words.slice(1, -1);
  const afterInitials = inner.map((word) => INITIAL.test(word)).lastIndexOf(true) + 1;
  const particle = inner.findIndex((word) => SURNAME_PARTICLE.test(word));
  const middleCount = afterInitials || (particle < 0 ? inner.length : particle);
  return {
    first: words[0],
    middle: joinNames(inner.slice(0, middleCount)),
    last: words.slice(middleCount + 1).join(" "),
  };
}

function splitWholeName(text, issuingState) {
  const parts = partsOf(text);
  const named = parts.filter((part) => part && !SUFFIX.test(part));
  if (parts.slice(1).every((part) => SUFFIX.test(part))) return splitSpacedName(parts[0]);
  if (named.length < 2) return {};
  const final = named[Math.min(2, named.length - 1)];
  if (FIRST_NAME_FIRST_ISSUERS.includes(issuingState) && !INITIAL.test(final)) {
    return { first: named[0], middle: named.length > 2 ? named[1] : "", last: final };
  }
  // A fourth part is the suffix, whatever it says.
  return { last: parts[0], ...splitGivenNames(parts.slice(1, 3)) };
}

/**
 * The holder's names from a card's elements, or null when they are missing or damaged.
 * `mayBeCut` says that more elements could have followed, a middle name among them.
 */
export function readLicenseName(elements, { issuingState, mayBeCut }) {
  const { DAA, DAB, DAC, DAD, DCS, DCT } = elements;
  const whole = splitWholeName(DAA, issuingState);
  const given = tidy(DCT) ? splitGivenNames(partsOf(DCT)) : whole;
  // Some states leave DAD empty and put the middle name or its initial in DAC.
  const [ownFirst, ...afterFirst] = partsOf(DAD ? DAC : tidy(DAC).replace(LAST_INITIAL, ",$1"));
  if (mayBeCut && DAD === undefined && !given.first) return null;

  const firstName = ownFirst || given.first;
  const givenNames = joinNames([given.first, given.middle]);
  const givenMiddle = `${givenNames} `.startsWith(`${firstName} `)
    ? givenNames.slice(firstName.length + 1)
    : "";
  const middleName = joinNames(partsOf(DAD)) || joinNames(afterFirst) || givenMiddle;
  const [family, ...afterFamily] = partsOf(DCS || DAB);
  const lastName = `${family} ${joinNames(afterFamily)}`.trim() || whole.last;
  const fullName = [firstName, middleName, lastName].filter(Boolean).join(" ");
  return firstName && lastName && NAME.test(fullName) ? { firstName, lastName, fullName } : null;
}
