import { later, MINUTE } from "../../clock.js";
import { insertRow } from "../../db/rows.js";
import { invalid } from "../../errors.js";
import { publicUrl } from "../../http/origin.js";
import { randomToken, sha256 } from "../../secrets.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { askPartner, consentExpired, logPartnerFailure, requireMethod } from "./refusals.js";
import { seal, unseal } from "./sealing.js";

const CONSENT_LIFE_MS = 15 * MINUTE;
const RETURN_PATH = "/driver-link/return";
const EXPO_GO_RETURN = /^exp:\/\/([\w.-]+):\d+\/--\/driver-link\/return$/;

/** The one redirect address that the partner knows. It hands on to the website or the app. */
export const CALLBACK_PATH = "/driver-link/callback";

// Anything wider would be an open redirect that carries an authorization code.
function mayReturnTo(config, request, returnTo) {
  const expoGoHere = !config.production && EXPO_GO_RETURN.exec(returnTo)?.[1] === request.hostname;
  return expoGoHere || [RETURN_PATH, `${config.appScheme}:/${RETURN_PATH}`].includes(returnTo);
}

/** The address of the partner's consent page, with a `state` that only this user can redeem. */
export async function startConsent(ctx, request) {
  const { config } = ctx;
  const { user, body } = request;
  const { returnTo = RETURN_PATH } = body;
  requireMethod(config, "consent", "returnTo");
  if (!mayReturnTo(config, request, returnTo)) {
    throw invalid("returnTo", "This is not an address of the app.");
  }
  await countAttempt(ctx, `consent by ${user.id}`, { max: 20, minutes: 15 });

  const [state, verifier] = [randomToken(), randomToken()];
  const redirectUri = publicUrl(config, request, `/api${CALLBACK_PATH}`);
  const url = await askPartner(ctx, (p) => p.consentUrl({ redirectUri, state, verifier }));
  await withAccount(ctx, user.id, (trx) =>
    insertRow(trx, "driverConsents", {
      stateHash: sha256(state),
      userId: user.id,
      sealedVerifier: seal(ctx, verifier),
      redirectUri,
      returnTo,
      expiresAt: later(ctx.clock.now(), CONSENT_LIFE_MS),
    }),
  );
  // We reach the demo's stand-in on loopback, where a phone cannot.
  const address = url.origin === config.standInOrigin ? url.pathname + url.search : url.href;
  return { url: publicUrl(config, request, address) };
}

/** Where a browser that comes back from the partner goes next, with the partner's answer. */
export async function returnAddress(ctx, { state = "", code, error = "invalid_request" }) {
  const consent = await ctx.db
    .selectFrom("driverConsents")
    .select("returnTo")
    .where("stateHash", "=", sha256(state))
    .executeTakeFirst();
  if (!consent) return `${RETURN_PATH}?error=consent_expired`;
  const ours = !code && error !== "access_denied" && logPartnerFailure(ctx, error);
  const answer = code ? { code, state } : { error: ours ? "partner_set_up" : error };
  return `${consent.returnTo}?${new URLSearchParams(answer)}`;
}

/** Uses up a `state`, and answers what its code must be redeemed with. */
export async function takeConsent(ctx, userId, state) {
  const consent = await ctx.db
    .deleteFrom("driverConsents")
    .where("stateHash", "=", sha256(state))
    .where("userId", "=", userId)
    .where("expiresAt", ">", ctx.clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!consent) throw consentExpired(ctx.config);
  return { redirectUri: consent.redirectUri, verifier: unseal(ctx, consent.sealedVerifier) };
}
