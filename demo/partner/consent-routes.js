import { readFile } from "node:fs/promises";
import { invalid } from "../../server/errors.js";
import { CALLBACK_PATH } from "../../server/features/driver-link/consent.js";
import { publicUrl } from "../../server/http/origin.js";
import * as s from "../../server/http/schema.js";
import { findByPassword, isOutage, normalEmail, OUTAGE_EMAIL } from "./accounts.js";
import { consentPage, PAGE_POLICY } from "./consent-page.js";

const STYLES = new URL("consent.css", import.meta.url);
const UNAVAILABLE = { error: "temporarily_unavailable" };

/** The authorization endpoint of OAuth 2.0, which insists on PKCE. */
export async function consentRoutes(app, { db, config, origin, grants }) {
  const querystring = s.query({
    client_id: s.oneOf([config.partnerClientId]),
    response_type: s.oneOf(["code"]),
    redirect_uri: s.text(500),
    state: s.text(200),
    code_challenge: s.text(128),
    code_challenge_method: s.oneOf(["S256"]),
  });
  const body = s.query({ decision: s.text(10) }, { email: s.text(254), password: s.text(256) });

  async function preHandler(request) {
    const callback = `/api${CALLBACK_PATH}`;
    const registered = [origin + callback, publicUrl(config, request, callback)];
    if (!registered.includes(request.query.redirect_uri)) {
      throw invalid("redirect_uri", "This redirect address is not registered.");
    }
  }

  const show = (reply, form) =>
    reply
      .type("text/html; charset=utf-8")
      .headers({ "content-security-policy": PAGE_POLICY, "cache-control": "no-store" })
      .send(consentPage(config, form));

  const sendBack = (reply, { redirect_uri, state }, answer) =>
    reply.redirect(`${redirect_uri}?${new URLSearchParams({ ...answer, state })}`, 303);

  app.get("/consent.css", { schema: { hide: true } }, async (request, reply) =>
    reply.type("text/css").send(await readFile(STYLES)),
  );

  app.get(
    "/authorize",
    { schema: { hide: true, querystring }, preHandler },
    async ({ query }, reply) =>
      (await isOutage(db)) ? sendBack(reply, query, UNAVAILABLE) : show(reply),
  );

  app.post(
    "/authorize",
    { schema: { hide: true, querystring, body }, preHandler },
    async ({ query, body: { decision, email = "", password = "" } }, reply) => {
      if (decision !== "allow") return sendBack(reply, query, { error: "access_denied" });
      if (normalEmail(email) === OUTAGE_EMAIL || (await isOutage(db))) {
        return sendBack(reply, query, UNAVAILABLE);
      }
      const account = await findByPassword(db, email, password);
      if (!account) return show(reply, { email, problem: "That email and password do not match." });
      const request = { challenge: query.code_challenge, redirectUri: query.redirect_uri };
      return sendBack(reply, query, { code: await grants.issueCode(account.id, request) });
    },
  );
}
