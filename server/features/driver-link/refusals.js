import { conflict, invalid, Refusal, unprocessable } from "../../errors.js";

export const wrongCredentials = ({ partnerName }) =>
  unprocessable("partner_rejected", `${partnerName} did not accept that email and password.`);

export const consentExpired = ({ partnerName }) =>
  unprocessable(
    "partner_rejected",
    `That ${partnerName} sign-in has expired or was already used.`,
    {
      reason: "consent_expired",
    },
  );

export const notADriver = ({ partnerName }) =>
  unprocessable(
    "driver_ineligible",
    `${partnerName} does not list this account as an active driver.`,
  );

export const accountInUse = ({ partnerName }) =>
  conflict("partner_account_in_use", `This ${partnerName} account is already in use here.`);

export const partnerUnavailable = ({ partnerName }) =>
  new Refusal(503, "partner_unavailable", `${partnerName} is not answering. Nothing has changed.`);

// The codes of OAuth 2.0, and the adapter's own, which say that our settings are wrong.
const SET_UP_ERRORS = [
  "insufficient_scope",
  "invalid_client",
  "invalid_redirect_uri",
  "invalid_request",
  "invalid_scope",
  "unauthorized_client",
  "unreadable_profile",
  "unsupported_grant_type",
  "unsupported_response_type",
];

/** Logs a failure with the partner's code, and answers whether it is ours to put right. */
export function logPartnerFailure({ log }, partnerError, err) {
  const ours = SET_UP_ERRORS.includes(partnerError);
  if (ours) log.error({ err, partnerError }, "the partner refused our settings");
  else log.warn({ err, partnerError }, "the partner did not answer");
  return ours;
}

const notSetUp = ({ partnerName }) =>
  new Refusal(503, "partner_unavailable", `Our connection to ${partnerName} needs fixing.`, {
    reason: "partner_set_up",
  });

/** Calls the partner for a user who is waiting, and refuses if it gives no clear answer. */
export async function askPartner(ctx, ask) {
  try {
    return await ask(ctx.providers.partner);
  } catch (err) {
    throw (logPartnerFailure(ctx, err.error, err) ? notSetUp : partnerUnavailable)(ctx.config);
  }
}

export function requireMethod({ partnerLinkMethods }, method, field) {
  if (!partnerLinkMethods.includes(method)) {
    throw invalid(field, `Linking by ${method} is not offered here.`);
  }
}
