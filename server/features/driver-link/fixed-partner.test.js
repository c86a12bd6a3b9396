import assert from "node:assert/strict";
import { after, test } from "node:test";
import { readConfig } from "../../config.js";
import { createPartnerAdapter } from "../../providers/partner.js";
import { startFixedPartner } from "../../testing/fixed-partner.js";
import { linkStatus, paramsOf, redirectOf, revocationWebhook } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const partner = await startFixedPartner();
const server = await startServer({ ...partner.settings, LOG_LEVEL: "silent" });
after(() => server.close().then(partner.close));

async function consent(customer) {
  const { url } = await customer.post("/driver-link/consent");
  return paramsOf(await redirectOf(await redirectOf(url)));
}

async function linked() {
  const customer = await server.signUp();
  await customer.post("/driver-link", await consent(customer));
  return customer;
}

/** Runs the test with some settings changed, and answers what reads the codes that were logged. */
function misconfigure(t, settings) {
  const { providers, config, log } = server.ctx;
  const before = providers.partner;
  providers.partner = createPartnerAdapter({ ...config, ...settings });
  t.after(() => (providers.partner = before));
  const logged = t.mock.method(log, "error");
  return () => logged.mock.calls.map((call) => call.arguments[0].partnerError);
}

test("settings alone link, refresh and unlink a partner with no discovery document", async () => {
  const customer = await linked();
  const link = await customer.get("/driver-link");
  assert.deepEqual(
    [link.status, link.driverAccountId, link.accountName],
    ["active", partner.driver.driver_id, "Ada Park"],
  );

  partner.accessTokens.clear();
  await server.advance({ days: 9 });
  assert.equal(await linkStatus(customer), "active");
  assert.equal(partner.accessTokens.size, 1);

  await customer.delete("/driver-link");
  await server.advance({ minutes: 1 });
  assert.equal(partner.refreshTokens.size, 0);
});

test("with no webhook, the daily check finds a withdrawn grant and a changed status", async (t) => {
  const withdrawn = await linked();
  partner.accessTokens.clear();
  partner.refreshTokens.clear();
  await server.advance({ days: 1 });
  assert.equal((await withdrawn.get("/driver-link")).cause, "partner_revoked");

  const deactivated = await linked();
  partner.driver.activation_status = "waitlisted";
  t.after(() => (partner.driver.activation_status = "active"));
  await server.advance({ days: 1 });
  assert.equal((await deactivated.get("/driver-link")).cause, "ineligible");
});

test("with no webhook secret, no webhook is believed", async (t) => {
  misconfigure(t, { partnerWebhookSecret: undefined });
  const { status } = await revocationWebhook(server, partner.driver.driver_id, "undefined")();
  assert.equal(status, 401);
});

test("a scope that the partner refuses is logged with its code, and called ours", async (t) => {
  const logged = misconfigure(t, { partnerScope: "profile driver_status" });
  assert.deepEqual(await consent(await server.signUp()), { error: "partner_set_up" });
  assert.deepEqual(logged(), ["invalid_scope"]);
});

for (const [code, settings] of Object.entries({
  invalid_client: { partnerClientSecret: "an old secret" },
  unreadable_profile: { partnerIdClaim: "sub" },
})) {
  test(`so is ${code}, which revokes nobody`, async (t) => {
    const [driver, other] = [await linked(), await server.signUp()];
    const logged = misconfigure(t, settings);
    const grant = await consent(other);
    const error = await other.refused("503 partner_unavailable", "POST", "/driver-link", grant);
    assert.equal(error.reason, "partner_set_up");

    partner.accessTokens.clear();
    await driver.refused("503 partner_unavailable", "POST", "/driver-link/check");
    assert.equal(await linkStatus(driver), "active");
    assert.deepEqual(logged(), [code, code]);
    await driver.delete("/driver-link");
  });
}

test("half a partner stops the server, naming what is missing", () => {
  const missingFrom = (settings) => {
    try {
      readConfig({ NODE_ENV: "production", ...settings });
    } catch ({ message }) {
      return message.match(/PARTNER_\w+/g) ?? [];
    }
  };
  assert.deepEqual(missingFrom({}), []);
  assert.deepEqual(missingFrom(partner.settings), []);
  assert.deepEqual(missingFrom({ ...partner.settings, PARTNER_PROFILE_URL: "" }), [
    "PARTNER_PROFILE_URL",
  ]);
  assert.deepEqual(missingFrom({ PARTNER_CLIENT_ID: "operator" }), [
    "PARTNER_URL",
    "PARTNER_CLIENT_SECRET",
  ]);
});
