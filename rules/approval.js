// The whole approval policy. An operator with other criteria replaces `decide`.
import { fieldError } from "./fields.js";
import { isUsIssuer } from "./license-issuers.js";

const ADULT_AGE = 18;

const words = (text) =>
  text
    .normalize("NFKD")
    .toUpperCase()
    .split(/[\s,]+/)
    .map((word) => word.replace(/[^\p{L}\p{N}]/gu, ""))
    .filter(Boolean);

export const squash = (text) => words(text).join("");

function sameName(typed, { firstName, lastName, fullName }) {
  const parts = words(typed);
  if (parts.join("") === squash(fullName)) return true;
  const cuts = [...parts.keys(), parts.length];
  const firstEnds = cuts.find((cut) => parts.slice(0, cut).join("") === squash(firstName));
  const lastStarts = cuts.findLast((cut) => parts.slice(cut).join("") === squash(lastName));
  return firstEnds <= lastStarts;
}

const matches = (confirmed, barcode) =>
  sameName(confirmed.fullName, barcode) &&
  ["licenseNumber", "dob", "expiry", "issuingState"].every(
    (field) => squash(confirmed[field]) === squash(barcode[field]),
  );

// Compared as text, so someone born on 29 February comes of age on 1 March.
const isAdult = (dob, today) => `${Number(dob.slice(0, 4)) + ADULT_AGE}${dob.slice(4)}` <= today;

// `reason` is for the user; `cause` is for the agent, and may say more.
const pending = (cause, reason = "An agent is checking your license.") => ({
  decision: "pending",
  reason,
  cause,
});

/**
 * @param confirmed the fields that the user confirmed
 * @param barcode the fields read from the card, or null
 * @returns `{ expired: true }`, or `{ decision, limitCents?, reason?, cause? }`
 */
export function decide({ confirmed, barcode, today, heldByAnother, agentReviewed, limitCents }) {
  const sources = barcode ? [confirmed, barcode] : [confirmed];
  if (sources.some(({ expiry }) => expiry < today)) return { expired: true };
  if (sources.some(({ dob }) => !isAdult(dob, today))) {
    return { decision: "declined", reason: `You must be at least ${ADULT_AGE} to subscribe.` };
  }
  if (!barcode) {
    return pending(
      "No barcode was read.",
      "We could not read the barcode, so an agent is checking your photos.",
    );
  }
  if (!matches(confirmed, barcode)) {
    return pending(
      "The confirmed fields differ from the barcode.",
      "Your details differ from the barcode, so an agent is checking your photos.",
    );
  }
  if (!isUsIssuer(barcode.issuingState)) {
    return pending(
      "The issuer is outside the US.",
      "An agent checks licenses from outside the US.",
    );
  }
  if (heldByAnother) return pending("Another account holds this license.");
  if (agentReviewed) return pending("An agent has declined this license or set its limit before.");
  return { decision: "approved", limitCents };
}

/** Why not even an agent may approve a scan today, as `{ code, message }`, or undefined. */
export function obstacleTo(scan, today) {
  const because = (code, why) => ({ code, message: `${why} Ask the customer for a new scan.` });
  if (scan.expiry < today) return because("license_expired", "This license has expired.");
  if (!isAdult(scan.dob, today)) {
    return because("wrong_state", `By this birth date the customer is under ${ADULT_AGE}.`);
  }
  if (fieldError("issuingState", scan.issuingState)) {
    return because("wrong_state", "No such state issues licenses.");
  }
  if (fieldError("fullName", scan.fullName)) {
    return because("wrong_state", "The name is not in Latin letters, as a contract needs it.");
  }
  return undefined;
}
