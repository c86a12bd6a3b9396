// A partner as a real ride-hailing company's public driver API describes itself: no discovery
// document, no PKCE, a profile of its own shape, 401 for a bad grant, and no webhook of ours.
import formbody from "@fastify/formbody";
import Fastify from "fastify";
import { randomToken } from "../secrets.js";

const CLIENT = { client_id: "operator", client_secret: "the operator's secret" };
const SCOPES = ["partner.accounts", "offline_access"];

/** Answers the `settings` that connect to it, and the one `driver`, who always consents. */
export async function startFixedPartner() {
  const driver = {
    driver_id: "8Lv-WuRAq_25==",
    first_name: "Ada",
    last_name: "Park",
    email: "ada.drives@partner.example",
    rating: 5,
    activation_status: "active",
  };
  const [codes, accessTokens, refreshTokens] = [new Set(), new Set(), new Set()];
  function issue(kept) {
    const token = randomToken();
    kept.add(token);
    return token;
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);

  app.get("/oauth/v2/authorize", ({ query: { scope, state, redirect_uri } }, reply) => {
    const known = scope.split(" ").every((name) => SCOPES.includes(name));
    const answer = known ? { code: issue(codes) } : { error: "invalid_scope" };
    return reply.redirect(`${redirect_uri}?${new URLSearchParams({ ...answer, state })}`);
  });

  app.post("/oauth/v2/token", async ({ body }, reply) => {
    if (body.client_id !== CLIENT.client_id || body.client_secret !== CLIENT.client_secret) {
      return reply.status(401).send({ error: "invalid_client" });
    }
    if (!codes.delete(body.code) && !refreshTokens.delete(body.refresh_token)) {
      return reply.status(401).send({ error: "invalid_grant" });
    }
    return {
      access_token: issue(accessTokens),
      refresh_token: issue(refreshTokens),
      token_type: "Bearer",
      expires_in: 2_592_000,
      scope: SCOPES.join(" "),
    };
  });

  app.post("/oauth/v2/revoke", async ({ body }) => {
    refreshTokens.delete(body.token);
    return {};
  });

  app.get("/v1/partners/me", async ({ headers }, reply) =>
    accessTokens.has(headers.authorization.replace("Bearer ", ""))
      ? driver
      : reply.status(401).send({ code: "unauthorized", message: "Invalid credentials." }),
  );

  const origin = await app.listen({ port: 0, host: "127.0.0.1" });
  const settings = {
    PARTNER_AUTHORIZE_URL: `${origin}/oauth/v2/authorize`,
    PARTNER_TOKEN_URL: `${origin}/oauth/v2/token`,
    PARTNER_PROFILE_URL: `${origin}/v1/partners/me`,
    PARTNER_REVOKE_URL: `${origin}/oauth/v2/revoke`,
    PARTNER_CLIENT_ID: CLIENT.client_id,
    PARTNER_CLIENT_SECRET: CLIENT.client_secret,
    PARTNER_SCOPE: SCOPES.join(" "),
    PARTNER_ID_CLAIM: "driver_id",
    PARTNER_NAME_CLAIMS: "first_name, last_name",
    PARTNER_STATUS_CLAIM: "activation_status",
  };
  return { settings, driver, accessTokens, refreshTokens, close: () => app.close() };
}
