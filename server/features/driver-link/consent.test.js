import assert from "node:assert/strict";
import { after, test } from "node:test";
import { request } from "undici";
import { linkStatus, paramsOf, redirectOf, visitConsent } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(() => server.close());

const { config } = server.ctx;
const withoutQuery = (url) => url.href.split("?")[0];
const newDriver = () => Promise.all([server.signUp(), server.partnerAccount()]);

async function assertExpired(customer, grant) {
  const error = await customer.refused("422 partner_rejected", "POST", "/driver-link", grant);
  assert.equal(error.reason, "consent_expired");
}

function configure(t, settings) {
  const before = { ...config };
  Object.assign(config, settings);
  t.after(() => Object.assign(config, before));
}

test("a consent links once, and only the user who asked for it", async () => {
  const [customer, credentials] = await newDriver();
  const landing = await visitConsent(customer, credentials);
  assert.equal(withoutQuery(landing), `${server.origin}/driver-link/return`);

  const grant = paramsOf(landing);
  await assertExpired(await server.signUp(), grant);
  const link = await customer.post("/driver-link", grant);
  assert.deepEqual([link.status, link.cause], ["active", "consent"]);

  await customer.delete("/driver-link");
  await assertExpired(customer, grant);
  assert.equal(await linkStatus(customer), "unlinked");
});

test("a code is no good under another consent's state", async () => {
  const [[victim, credentials], other] = await Promise.all([newDriver(), server.signUp()]);
  const { code } = paramsOf(await visitConsent(victim, credentials));
  const { state } = paramsOf(new URL((await other.post("/driver-link/consent")).url));
  await assertExpired(other, { code, state });
});

test("a state runs out after 15 minutes", async (t) => {
  const [customer, credentials] = await newDriver();
  const grant = paramsOf(await visitConsent(customer, credentials));
  await server.advance({ minutes: 15 });
  const redeem = t.mock.method(server.ctx.providers.partner, "grantByCode");
  await assertExpired(customer, grant);
  assert.equal(redeem.mock.callCount(), 0);
});

test("a denial and an outage come back as errors", async (t) => {
  const [customer, credentials] = await newDriver();
  const denied = await visitConsent(customer, credentials, { decision: "deny" });
  assert.deepEqual(paramsOf(denied), { error: "access_denied" });

  await server.setPartnerOutage(true);
  t.after(() => server.setPartnerOutage(false));
  const down = await visitConsent(customer, credentials);
  assert.deepEqual(paramsOf(down), { error: "temporarily_unavailable" });
});

test("the answer goes back to the app or the website, and nowhere else", async (t) => {
  const [customer, credentials] = await newDriver();
  const expoGo = "exp://127.0.0.1:8081/--/driver-link/return";
  const refuse = (returnTo) =>
    customer.refused("400 invalid", "POST", "/driver-link/consent", { returnTo });

  for (const returnTo of ["carsubscription://driver-link/return", expoGo]) {
    assert.equal(withoutQuery(await visitConsent(customer, credentials, { returnTo })), returnTo);
  }
  await refuse("https://elsewhere.example/driver-link/return");
  await refuse("//elsewhere.example/driver-link/return");
  await refuse("otherapp://driver-link/return");
  await refuse("exp://elsewhere.example:8081/--/driver-link/return");

  const stray = await redirectOf(`${server.origin}/api/driver-link/callback?code=a&state=b`);
  assert.equal(stray.href, `${server.origin}/driver-link/return?error=consent_expired`);

  configure(t, { production: true });
  await refuse(expoGo);
});

test("the stand-in's page is given at the address that the caller used", async () => {
  const { token } = await server.signUp();
  const host = "laptop.example:3000";
  const { body } = await request(`${server.origin}/api/driver-link/consent`, {
    method: "POST",
    headers: { host, authorization: `Bearer ${token}` },
  });
  const url = new URL((await body.json()).url);
  assert.equal(url.host, host);
  assert.equal(new URL(paramsOf(url).redirect_uri).host, host);

  const page = (headers) => request(server.origin + url.pathname + url.search, { headers });
  assert.match(await (await page({ host })).body.text(), /Share your driver status/);
  assert.match(await (await page()).body.text(), /not registered/);
});

test("the consent page shows what was typed as text", async () => {
  const { url } = await (await server.signUp()).post("/driver-link/consent");
  const body = new URLSearchParams({ decision: "allow", email: '"><b>bold', password: "x" });
  assert.match(
    await (await fetch(url, { method: "POST", body })).text(),
    /&quot;&gt;&lt;b&gt;bold/,
  );
});

test("a way that the operator has not turned on is refused", async (t) => {
  const [customer, credentials] = await newDriver();
  configure(t, { partnerLinkMethods: ["consent"] });
  await customer.refused("400 invalid", "POST", "/driver-link", credentials);

  const grant = paramsOf(await visitConsent(customer, credentials));
  config.partnerLinkMethods = ["password"];
  await customer.refused("400 invalid", "POST", "/driver-link/consent");
  await customer.refused("400 invalid", "POST", "/driver-link", grant);
});
