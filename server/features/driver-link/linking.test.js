import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { SAMPLE_PASSWORD } from "../../../demo/partner/accounts.js";
import { linkStatus, offeredCar } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ TRUST_PROXY: "loopback" });
after(() => server.close());

const refusedLink = (customer, expected, credentials) =>
  customer.refused(expected, "POST", "/driver-link", credentials);
const sample = (name) => ({ email: `${name}@partner.example`, password: SAMPLE_PASSWORD });

/** Links a new customer, and answers them with the tokens that the partner gave. */
async function linkedWithTokens(t) {
  const grant = t.mock.method(server.ctx.providers.partner, "grantByPassword");
  const driver = await server.linked();
  return { driver, tokens: await grant.mock.calls[0].result };
}

async function wholeDatabase() {
  const { rows } = await sql`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text as content
    from pg_tables where schemaname = 'public'`.execute(server.ctx.db);
  return rows.map(({ content }) => content).join();
}

test("linking and unlinking move the link and the user together", async () => {
  const customer = await server.signUp();
  async function expectStatus(link, status, linkRevision) {
    const me = await customer.get("/me");
    const driverLinked = status === "active";
    assert.deepEqual(await customer.get("/driver-link"), link);
    assert.deepEqual([link.status, link.driverLinked], [status, driverLinked]);
    assert.deepEqual([me.driverLinkStatus, me.driverLinked], [status, driverLinked]);
    assert.deepEqual([me.linkRevision, link.linkRevision], [linkRevision, linkRevision]);
    assert.equal(me.driverAccountId, link.driverAccountId);
    assert.equal(link.driverAccountId !== null, driverLinked);
  }

  await expectStatus(await customer.delete("/driver-link"), "none", 0);
  const typed = { ...sample("driver"), email: " Driver@Partner.Example " };
  await expectStatus(await customer.post("/driver-link", typed), "active", 1);
  await expectStatus(await customer.post("/driver-link", sample("driver2")), "active", 1);
  await expectStatus(await customer.delete("/driver-link"), "unlinked", 2);
  await expectStatus(await customer.delete("/driver-link"), "unlinked", 2);

  const history = await customer.all("/driver-link/history");
  assert.deepEqual(
    history.map(({ cause, accountName }) => `${cause} ${accountName}`),
    ["user Alex Rivera", "password Alex Rivera", "password Jordan Sample"],
  );
});

test("each failure has its own code, and leaves an existing link as it was", async () => {
  const [driver, other] = await Promise.all([server.linked(), server.linked()]);
  const before = await driver.get("/driver-link");
  for (const [expected, credentials] of [
    ["422 partner_rejected", { ...driver.partner, password: "wrong" }],
    ["422 partner_rejected", sample("locked")],
    ["422 partner_rejected", sample("nobody")],
    ["422 partner_rejected", { code: "made up", state: "made up" }],
    ["422 driver_ineligible", sample("ineligible")],
    ["422 driver_ineligible", sample("revoked")],
    ["409 partner_account_in_use", other.partner],
    ["503 partner_unavailable", sample("outage")],
    ["400 invalid", {}],
    ["400 invalid", { email: driver.partner.email }],
    ["400 invalid", { email: "not an email", password: "x" }],
    ["400 invalid", { code: "without its state" }],
    ["400 invalid", { ...driver.partner, code: "both", state: "ways" }],
  ]) {
    await refusedLink(driver, expected, credentials);
  }
  assert.deepEqual(await driver.get("/driver-link"), before);

  await server.advance({ minutes: 1 });
  for (const still of [driver, other]) {
    assert.equal((await still.post("/driver-link/check")).status, "active");
  }
  await refusedLink(server.guest, "401 unauthorized", driver.partner);
});

test("an account backs one user while linked, and while its driver price is open", async () => {
  const [holder, other] = await Promise.all([server.linked(), server.signUp()]);
  const error = await refusedLink(other, "409 partner_account_in_use", holder.partner);
  for (const clue of [holder.id, holder.email, holder.user.name]) {
    assert.ok(!JSON.stringify(error).includes(clue));
  }

  const draft = await server.draft(holder, await offeredCar(holder));
  await holder.delete("/driver-link");
  await refusedLink(other, "409 partner_account_in_use", holder.partner);
  await holder.post("/driver-link", holder.partner);
  await holder.delete("/driver-link");

  await holder.post(`/subscriptions/${draft.id}/cancel`);
  assert.equal((await other.post("/driver-link", holder.partner)).driverLinked, true);
});

test("a subscription at the standard price keeps no account from others", async () => {
  const { customer } = await server.reach("draft");
  const { partner } = await server.linked(customer);
  await customer.delete("/driver-link");
  assert.equal((await (await server.signUp()).post("/driver-link", partner)).status, "active");
});

test("neither the password nor a readable token is stored", async (t) => {
  const { driver, tokens } = await linkedWithTokens(t);
  const stored = await wholeDatabase();
  assert.ok(stored.includes(driver.email));
  for (const secret of [driver.partner.password, tokens.accessToken, tokens.refreshToken]) {
    assert.ok(!stored.includes(secret));
  }
});

test("unlinking works in an outage, and the tokens are revoked after it", async (t) => {
  const { driver, tokens } = await linkedWithTokens(t);
  await server.setPartnerOutage(true);
  await driver.delete("/driver-link");
  await server.advance({ days: 1 });
  await server.setPartnerOutage(false);
  assert.equal(await linkStatus(driver), "unlinked");
  assert.ok(await server.ctx.providers.partner.profile(tokens));

  await server.advance({ minutes: 4 * 60 });
  assert.equal(await server.ctx.providers.partner.profile(tokens), null);
});

test("deleting the account revokes the tokens, erases the link and frees the account", async (t) => {
  const { driver, tokens } = await linkedWithTokens(t);
  await server.draft(driver, await offeredCar(driver));
  await driver.post("/driver-link/consent");
  await driver.delete("/me");
  await server.advance({ minutes: 1 });

  assert.equal(await server.ctx.providers.partner.profile(tokens), null);
  for (const table of ["driverLinks", "driverLinkEvents", "driverConsents"]) {
    const rows = server.ctx.db.selectFrom(table).selectAll().where("userId", "=", driver.id);
    assert.deepEqual(await rows.execute(), []);
  }
  const heir = await server.signUp();
  assert.equal((await heir.post("/driver-link", driver.partner)).status, "active");
});

test("guesses are limited for a user and for a partner account, whose owner still links", async (t) => {
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
  const [target, own] = await Promise.all([server.partnerAccount(), server.partnerAccount()]);
  server.ctx.config.rateLimits = "on";
  t.after(() => (server.ctx.config.rateLimits = "off"));
  const grant = t.mock.method(server.ctx.providers.partner, "grantByPassword");

  for (let guess = 0; guess < 10; guess += 1) {
    await refusedLink(first, "422 partner_rejected", { ...target, password: `guess ${guess}` });
  }
  await refusedLink(first, "429 too_many_requests", own);
  await refusedLink(second, "429 too_many_requests", {
    ...target,
    email: target.email.toUpperCase(),
  });
  assert.equal(grant.mock.callCount(), 10);

  const elsewhere = { "x-forwarded-for": "192.0.2.1" };
  assert.equal((await second.post("/driver-link", target, elsewhere)).status, "active");

  await server.advance({ minutes: 15 });
  assert.equal((await first.post("/driver-link", own)).status, "active");
});
