// What any partner must do, as the adapter sees it. It runs against our stand-in, and against an
// OAuth server written by others so that the two are not wrong together.
import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { after, describe, test } from "node:test";
import { OAuth2Server } from "oauth2-mock-server";
import { signWebhook } from "../../demo/webhooks.js";
import { readConfig } from "../config.js";
import { randomToken } from "../secrets.js";
import { answerConsentPage, paramsOf, redirectOf } from "../testing/partner.js";
import { startServer } from "../testing/server.js";
import { createPartnerAdapter } from "./partner.js";

const server = await startServer();
const mock = new OAuth2Server();
await mock.issuer.keys.generate("RS256");
await mock.start(0, "127.0.0.1");
mock.issuer.url = `http://127.0.0.1:${mock.address().port}`;
after(() => Promise.all([server.close(), mock.stop()]));

const adapterAt = (partnerUrl, settings) =>
  createPartnerAdapter({ ...server.ctx.config, partnerUrl, ...settings });

const mockAnswers = (event, statusCode, body) =>
  mock.service.prependOnceListener(event, (response) =>
    Object.assign(response, { statusCode, body }),
  );
const mockRefuses = () => mockAnswers("beforeResponse", 400, { error: "invalid_grant" });
const mockProfile = (status) =>
  mockAnswers("beforeUserinfo", 200, { sub: "johndoe", name: "Ada Park", driver_status: status });

// Each `before…` makes the mock, which keeps no records, answer as a partner with records would.
const PARTNERS = {
  "the stand-in": {
    adapter: adapterAt(server.ctx.config.partnerUrl),
    account: (status) => server.partnerAccount({ status, name: "Ada Park" }),
    consent: answerConsentPage,
  },
  "oauth2-mock-server": {
    adapter: adapterAt(mock.issuer.url),
    account: async () => ({ email: "ada@partner.example", password: "any" }),
    consent: redirectOf,
    beforeProfile: mockProfile,
    beforeRefusal: mockRefuses,
    beforeDeadToken: () => mockAnswers("beforeUserinfo", 401, { error: "invalid_token" }),
  },
};

for (const [name, { adapter, account, consent, ...partner }] of Object.entries(PARTNERS)) {
  describe(name, () => {
    const signIn = async (status = "active") => adapter.grantByPassword(await account(status));
    async function profileOf(tokens, status = "active") {
      partner.beforeProfile?.(status);
      return adapter.profile(tokens);
    }
    async function authorize() {
      const redirectUri = `${server.origin}/api/driver-link/callback`;
      const request = { redirectUri, state: randomToken(), verifier: randomToken() };
      const url = await adapter.consentUrl(request);
      assert.ok(!url.href.includes(request.verifier));
      const { code, state } = paramsOf(await consent(url, await account("active")));
      assert.equal(state, request.state);
      return { ...request, code };
    }

    test("a password gives tokens that read the driver's profile", async () => {
      const { accountId, name, active } = await profileOf(await signIn());
      assert.match(accountId, /\w/);
      assert.deepEqual([name, active], ["Ada Park", true]);
      assert.equal((await profileOf(await signIn("ineligible"), "ineligible")).active, false);
    });

    test("a wrong password is a refusal, not a failure", async () => {
      const credentials = { ...(await account("active")), password: "wrong" };
      partner.beforeRefusal?.();
      assert.equal(await adapter.grantByPassword(credentials), null);
    });

    test("a code gives tokens once, and only with its PKCE verifier", async () => {
      const tryCode = (grant) => adapter.grantByCode(grant).catch(() => null);
      assert.equal(await tryCode({ ...(await authorize()), verifier: randomToken() }), null);
      const grant = await authorize();
      assert.equal((await profileOf(await adapter.grantByCode(grant))).active, true);
      assert.equal(await tryCode(grant), null);
    });

    test("a refresh rotates the tokens, and the spent one is refused", async () => {
      const first = await signIn();
      const second = await adapter.refresh(first);
      assert.notEqual(second.refreshToken, first.refreshToken);
      assert.equal((await profileOf(second)).active, true);
      partner.beforeRefusal?.();
      assert.equal(await adapter.refresh(first), null);
    });

    test("revoked tokens read nothing", async () => {
      const tokens = await signIn();
      await adapter.revoke(tokens);
      partner.beforeDeadToken?.();
      assert.equal(await adapter.profile(tokens), null);
    });
  });
}

describe("answers that say nothing about the driver throw", () => {
  const adapter = adapterAt(mock.issuer.url);
  const tokens = { accessToken: "access", refreshToken: "refresh" };

  for (const [status, body] of [
    [503, { error: "temporarily_unavailable" }],
    [429, { error: "slow_down" }],
    [403, { error: "invalid_client" }],
    [200, { sub: "a profile without a status" }],
  ]) {
    test(`${status} ${JSON.stringify(body)}`, async () => {
      mockAnswers("beforeResponse", status, body);
      await assert.rejects(adapter.refresh(tokens), { tokenUnspent: [429, 403].includes(status) });
      mockAnswers("beforeUserinfo", status, body);
      await assert.rejects(adapter.profile(tokens));
    });
  }

  test("our own client secret being wrong", async () => {
    const misconfigured = adapterAt(server.ctx.config.partnerUrl, { partnerClientSecret: "old" });
    await assert.rejects(misconfigured.refresh(tokens), { error: "invalid_client" });
  });

  test("silence", async (t) => {
    const silent = http.createServer(() => {}).listen(0, "127.0.0.1");
    t.after(() => silent.close().closeAllConnections());
    await once(silent, "listening");
    const partnerProfileUrl = `http://127.0.0.1:${silent.address().port}`;
    const waiting = adapterAt(partnerProfileUrl, { partnerTimeoutMs: 100 });
    await assert.rejects(waiting.profile(tokens), { code: "OAUTH_TIMEOUT" });
  });
});

test("a refresh that rotates nothing keeps the refresh token", async () => {
  mockAnswers("beforeResponse", 200, { access_token: "new", token_type: "Bearer" });
  const tokens = await adapterAt(mock.issuer.url).refresh({ refreshToken: "kept" });
  assert.deepEqual(tokens, { accessToken: "new", refreshToken: "kept" });
});

test("passwords never cross a network in the clear", () => {
  for (const url of ["http://partner.example", "http://localhost.partner.example"]) {
    assert.throws(() => readConfig({ PARTNER_URL: url }), /PARTNER_URL must be an https URL/);
  }
  const local = "http://127.0.0.1:8080/partner";
  assert.equal(readConfig({ PARTNER_URL: local }).partnerUrl, local);
  // An https address is well formed, but only production may leave the machine.
  assert.throws(() => readConfig({ PARTNER_URL: "https://partner.example/oauth" }), /demo refuses/);
});

test("a webhook is read only with its signature", () => {
  const { readWebhook } = adapterAt(mock.issuer.url, { partnerStatusClaim: "standing" });
  const event = { timestamp: "2027-03-01T18:00:00Z", data: { sub: 42, standing: "active" } };
  const { body, headers } = signWebhook(server.ctx.config.partnerWebhookSecret, event);
  const occurredAt = new Date(event.timestamp);
  assert.deepEqual(readWebhook(body, headers), { accountId: "42", active: true, occurredAt });
  assert.throws(() => readWebhook(body.replace("42", "43"), headers));
});
