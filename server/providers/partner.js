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

/**
 * The ride-hailing partner, as an OAuth 2.0 client. A function answers null when the partner
 * refuses the credentials or token that it was given, and throws when there is no clear answer.
 */
export function createPartnerAdapter(config) {
  const webhooks = new Webhook(config.partnerWebhookSecret, { format: "raw" });
  const issuer = new URL(config.partnerUrl);
  const scope = config.partnerScope;
  let discovered;

  async function partner() {
    discovered ??= await oauth.discovery(
      issuer,
      config.partnerClientId,
      config.partnerClientSecret,
      undefined,
      {
        timeout: config.partnerTimeoutMs / 1000,
        execute: issuer.protocol === "http:" ? [oauth.allowInsecureRequests] : [],
      },
    );
    return discovered;
  }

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
    if (!response.ok) throw new Error(`The partner answered ${response.status}`);
    const { sub, name, [config.partnerStatusClaim]: status } = JSON.parse(text);
    // A changed format must look like an outage, or it would revoke every link.
    if (!sub || status == null) throw new Error("The partner's profile lacks its id or status");
    return { accountId: String(sub), name: String(name ?? ""), active: status === "active" };
  }

  function readWebhook(body, headers) {
    const { timestamp, data } = webhooks.verify(body, headers);
    return {
      accountId: String(data.sub),
      active: data[config.partnerStatusClaim] === "active",
      occurredAt: new Date(timestamp),
    };
  }

  return {
    consentUrl,
    grantByPassword: ({ email, password }) =>
      grant("password", { username: email, password, scope }),
    grantByCode: ({ code, redirectUri, verifier }) =>
      grant("authorization_code", { code, redirect_uri: redirectUri, code_verifier: verifier }),
    refresh,
    profile,
    revoke: async ({ accessToken, refreshToken }) =>
      oauth.tokenRevocation(await partner(), refreshToken ?? accessToken),
    readWebhook,
  };
}
