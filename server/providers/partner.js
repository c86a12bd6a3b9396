import * as oauth from "openid-client";
import { Webhook } from "standardwebhooks";

// Only `invalid_grant` speaks about the driver. Any other error is ours or the partner's.
function nullIfRefused(error) {
  if (error.error === "invalid_grant") return null;
  throw error;
}

// A 4xx, such as a rate limit, was not acted on. After any other failure the token may be spent.
function markIfUnspent(error) {
  const status = error.status ?? error.cause?.status;
  error.tokenUnspent = status >= 400 && status < 500;
  throw error;
}

const tokensOf = (answer, earlier) => ({
  accessToken: answer.access_token,
  refreshToken: answer.refresh_token ?? earlier?.refreshToken,
});

/** From the partner's fixed addresses, or else from its discovery document. */
async function connect(config) {
  if (!config.partnerClientId) throw new Error("No partner is set");
  const address = new URL(config.partnerTokenUrl ?? config.partnerUrl);
  const client = [config.partnerClientId, config.partnerClientSecret];
  const timeout = config.partnerTimeoutMs / 1000;
  // The settings take plain HTTP only on this machine.
  const execute = address.protocol === "http:" ? [oauth.allowInsecureRequests] : [];
  if (!config.partnerTokenUrl) {
    return oauth.discovery(address, ...client, undefined, { timeout, execute });
  }
  const metadata = {
    issuer: config.partnerUrl ?? address.origin,
    authorization_endpoint: config.partnerAuthorizeUrl,
    token_endpoint: config.partnerTokenUrl,
    revocation_endpoint: config.partnerRevokeUrl,
  };
  const partner = Object.assign(new oauth.Configuration(metadata, ...client), { timeout });
  for (const allow of execute) allow(partner);
  return partner;
}

function readDriver(config, fields) {
  const { [config.partnerIdClaim]: id, [config.partnerStatusClaim]: status, email } = fields;
  // A changed format must look like an outage, or it would revoke every link.
  if (!id || status == null) {
    const lacking = id ? config.partnerStatusClaim : config.partnerIdClaim;
    const error = new Error(`The partner's profile has no ${lacking}`);
    throw Object.assign(error, { error: "unreadable_profile" });
  }
  const names = config.partnerNameClaims.map((claim) => fields[claim]);
  return {
    accountId: String(id),
    name: names.filter(Boolean).join(" "),
    email: email ? String(email) : undefined,
    active: status === "active",
  };
}

/**
 * The ride-hailing partner, as an OAuth 2.0 client. A function answers null when the partner
 * refuses the credentials or token that it was given, and throws when there is no clear answer.
 * What it throws has the partner's own code, if there is one, as `error`.
 */
export function createPartnerAdapter(config) {
  const scope = config.partnerScope;
  let connected;
  const partner = async () => (connected ??= await connect(config));

  async function consentUrl({ redirectUri, state, verifier }) {
    return oauth.buildAuthorizationUrl(await partner(), {
      scope,
      state,
      redirect_uri: redirectUri,
      code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
      code_challenge_method: "S256",
    });
  }

  const grant = async (type, parameters) =>
    oauth.genericGrantRequest(await partner(), type, parameters).then(tokensOf, nullIfRefused);

  async function refresh(tokens) {
    if (!tokens.refreshToken) throw new Error("The partner gave no refresh token");
    return oauth
      .refreshTokenGrant(await partner(), tokens.refreshToken)
      .then((answer) => tokensOf(answer, tokens), nullIfRefused)
      .catch(markIfUnspent);
  }

  async function profile({ accessToken }) {
    const client = await partner();
    const url = new URL(config.partnerProfileUrl ?? client.serverMetadata().userinfo_endpoint);
    const response = await oauth
      .fetchProtectedResource(client, accessToken, url, "GET")
      .catch((error) => error.response ?? Promise.reject(error));
    const text = await response.text();
    if (response.status === 401) return null;
    if (response.ok) return readDriver(config, JSON.parse(text));
    const error = new Error(`The partner answered ${response.status}`);
    throw Object.assign(error, response.status === 403 && { error: "insufficient_scope" });
  }

  // With no secret this throws, so a partner whose webhooks we cannot read is never believed.
  function readWebhook(body, headers) {
    const webhooks = new Webhook(config.partnerWebhookSecret, { format: "raw" });
    const { timestamp, data } = webhooks.verify(body, headers);
    return {
      accountId: String(data[config.partnerIdClaim]),
      active: data[config.partnerStatusClaim] === "active",
      occurredAt: new Date(timestamp),
    };
  }

  async function revoke({ accessToken, refreshToken }) {
    const client = await partner();
    if (!client.serverMetadata().revocation_endpoint) return;
    await oauth.tokenRevocation(client, refreshToken ?? accessToken);
  }

  return {
    consentUrl,
    grantByPassword: ({ email, password }) =>
      grant("password", { username: email, password, scope }),
    grantByCode: ({ code, redirectUri, verifier }) =>
      grant("authorization_code", { code, redirect_uri: redirectUri, code_verifier: verifier }),
    refresh,
    profile,
    revoke,
    readWebhook,
  };
}
