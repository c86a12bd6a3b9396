import formbody from "@fastify/formbody";
import * as s from "../../server/http/schema.js";
import { sameSecret } from "../../server/secrets.js";
import { sendWebhook } from "../webhooks.js";
import { findByPassword, isOutage, normalEmail, OUTAGE_EMAIL, putAccount } from "./accounts.js";
import { consentRoutes } from "./consent-routes.js";
import { createGrants } from "./grants.js";

const HIDDEN = { schema: { hide: true } };
const FORM = { schema: { hide: true, body: { type: "object", additionalProperties: s.string } } };

const refuse = (reply, status, error) => reply.status(status).send({ error });
const profileOf = ({ id, name, email, status }) => ({
  sub: id,
  name,
  email,
  driver_status: status,
});

/**
 * A ride-hailing partner for the demo and tests: an OAuth 2.0 server at `config.partnerUrl` with a
 * consent page, expiring and rotating tokens and signed webhooks to the server at `origin`.
 * `deliver` replaces how a webhook's payload is sent.
 */
export function createPartnerStandIn({ db, clock, log, config, origin, deliver }) {
  const grants = createGrants({ db, clock });
  const issuer = config.partnerUrl;
  const target = {
    url: `${origin}/api/webhooks/partner`,
    secret: config.partnerWebhookSecret,
    log,
  };
  const send = deliver ?? ((payload) => sendWebhook(target, payload));

  // Each answers the id of the account that the request proves, if any.
  const GRANT_TYPES = new Map(
    Object.entries({
      password: async ({ username = "", password = "" }) =>
        (await findByPassword(db, username, password))?.id,
      authorization_code: async ({ code = "", code_verifier: verifier = "", redirect_uri }) =>
        (await grants.takeCode({ code, verifier, redirectUri: redirect_uri }))?.accountId,
      refresh_token: async ({ refresh_token = "" }) =>
        (await grants.takeRefreshToken(refresh_token))?.accountId,
    }),
  );

  async function requireClient({ body: { client_id, client_secret = "" } }, reply) {
    const known =
      client_id === config.partnerClientId && sameSecret(client_secret, config.partnerClientSecret);
    if (!known) return refuse(reply, 401, "invalid_client");
  }

  async function clientApi(app) {
    app.addHook("preHandler", async ({ body }, reply) => {
      if (normalEmail(String(body.username)) === OUTAGE_EMAIL || (await isOutage(db))) {
        return refuse(reply, 503, "temporarily_unavailable");
      }
    });

    app.get("/.well-known/openid-configuration", HIDDEN, async () => ({
      issuer,
      authorization_endpoint: `${issuer}/authorize`,
      token_endpoint: `${issuer}/token`,
      userinfo_endpoint: `${issuer}/profile`,
      revocation_endpoint: `${issuer}/revoke`,
      response_types_supported: ["code"],
      grant_types_supported: [...GRANT_TYPES.keys()],
      code_challenge_methods_supported: ["S256"],
    }));

    app.post("/token", { ...FORM, preHandler: requireClient }, async ({ body }, reply) => {
      const prove = GRANT_TYPES.get(body.grant_type);
      if (!prove) return refuse(reply, 400, "unsupported_grant_type");
      const accountId = await prove(body);
      return accountId ? grants.issueTokens(accountId) : refuse(reply, 400, "invalid_grant");
    });

    app.post("/revoke", { ...FORM, preHandler: requireClient }, async ({ body }) => {
      await grants.takeRefreshToken(body.token ?? "");
      return {};
    });

    app.get("/profile", HIDDEN, async ({ headers: { authorization = "" } }, reply) => {
      const account = await grants.accountOf(authorization.replace(/^Bearer /i, ""));
      if (account) return profileOf(account);
      reply.header("www-authenticate", 'Bearer error="invalid_token"');
      return refuse(reply, 401, "invalid_token");
    });
  }

  async function routes(app) {
    await app.register(formbody);
    await app.register(clientApi);
    await app.register(consentRoutes, { db, config, origin, grants });
  }

  /** Makes or changes an account, and sends its webhook unless `notify` is false. */
  async function changeAccount(email, { notify = true, ...changes }) {
    const account = await putAccount(db, email, changes);
    const timestamp = clock.now().toISOString();
    if (notify) await send({ type: "driver.updated", timestamp, data: profileOf(account) });
    return account;
  }

  return { routes, changeAccount };
}
