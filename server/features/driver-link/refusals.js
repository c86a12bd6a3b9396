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

/** Calls the partner for a user who is waiting, and refuses if it gives no clear answer. */
export async function askPartner(ctx, ask) {
  try {
    return await ask(ctx.providers.partner);
  } catch (err) {
    ctx.log.warn({ err }, "the partner did not answer");
    throw partnerUnavailable(ctx.config);
  }
}

export function requireMethod({ partnerLinkMethods }, method, field) {
  if (!partnerLinkMethods.includes(method)) {
    throw invalid(field, `Linking by ${method} is not offered here.`);
  }
}
