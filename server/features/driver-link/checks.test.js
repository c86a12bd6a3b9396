import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { ACCESS_LIFE_MS } from "../../../demo/partner/grants.js";
import { DAY } from "../../clock.js";
import { linkNotices, linkStatus, offeredCar, revocationWebhook } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(() => server.close());
afterEach(() => server.setPartnerOutage(false));

const { partner } = server.ctx.providers;
const TOKEN_DAYS = ACCESS_LIFE_MS / DAY;

const setStatus = (driver, status, notify) =>
  server.setPartnerAccount(driver.partner.email, { status, notify });
const noticeKinds = async (driver) => (await linkNotices(driver)).map(({ kind }) => kind);
const accountIdOf = async (driver) => (await driver.get("/me")).driverAccountId;

/** Holds back the partner's answer to the next profile call, until `release` is called. */
function delayNextProfile(t) {
  const original = partner.profile;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answered = new Promise((resolve) => {
    async function delayed(tokens) {
      const profile = await original(tokens);
      resolve();
      await released;
      return profile;
    }
    t.mock.method(partner, "profile", delayed, { times: 1 });
  });
  return { answered, release };
}

for (const [status, cause] of [
  ["revoked", "partner_revoked"],
  ["ineligible", "ineligible"],
]) {
  test(`an account that becomes ${status} loses its link, with one notification`, async () => {
    const [told, untold] = await Promise.all([server.linked(), server.linked()]);
    await setStatus(told, status);
    await setStatus(told, status);
    await setStatus(untold, status, false);
    assert.deepEqual([await linkStatus(told), await linkStatus(untold)], ["revoked", "active"]);

    await server.advance({ days: 1 });
    for (const driver of [told, untold]) {
      await setStatus(driver, "active");
      const link = await driver.get("/driver-link");
      assert.deepEqual([link.status, link.cause, link.driverAccountId], ["revoked", cause, null]);
      assert.deepEqual(await noticeKinds(driver), ["driver_link_revoked"]);
    }
  });
}

test("the notification says which price stays", async () => {
  const customer = await server.linked();
  await server.reach("paid", { customer, vehicle: await offeredCar(customer) });
  await setStatus(customer, "revoked");
  const [{ body }] = await linkNotices(customer);
  assert.match(body, /standard price.*Your contract for the .* keeps its driver price of \$\d+/);
});

test("a forged, altered, replayed or late webhook changes nothing", async () => {
  const driver = await server.linked();
  const accountId = await accountIdOf(driver);
  await setStatus(driver, "revoked", false);
  const genuine = revocationWebhook(server, accountId);
  assert.equal((await revocationWebhook(server, accountId, "another secret")()).status, 401);
  assert.equal((await genuine(JSON.stringify({ data: { sub: accountId } }))).status, 401);
  assert.equal((await server.guest.send("POST", "/webhooks/partner", {})).status, 401);
  assert.equal(await linkStatus(driver), "active");

  await genuine();
  assert.equal(await linkStatus(driver), "revoked");
  await setStatus(driver, "active");
  await driver.post("/driver-link", driver.partner);
  for (const outage of [true, false]) {
    await server.setPartnerOutage(outage);
    assert.equal((await genuine()).status, 204);
    assert.equal(await linkStatus(driver), "active");
  }
  assert.deepEqual(await noticeKinds(driver), ["driver_link_revoked"]);
  assert.equal((await revocationWebhook(server, "an unknown account")()).status, 204);
});

test("a new webhook is believed when the partner cannot be asked", async () => {
  const driver = await server.linked();
  await server.setPartnerOutage(true);
  await setStatus(driver, "active");
  assert.equal(await linkStatus(driver), "active");
  await setStatus(driver, "revoked");
  assert.equal(await linkStatus(driver), "revoked");
});

test("Start finds a silent revocation, and holds nothing at a price that was not seen", async () => {
  const driver = await server.linked();
  const { id: vehicleId, monthlyCents, driverMonthlyCents } = await offeredCar(driver);
  await setStatus(driver, "revoked", false);
  const seen = { vehicleId, monthlyCents: driverMonthlyCents };
  const error = await driver.refused("409 price_changed", "POST", "/subscriptions", seen);
  assert.deepEqual([error.monthlyCents, error.priceBasis], [monthlyCents, "standard"]);
  assert.deepEqual(await driver.all("/subscriptions"), []);
  assert.equal(await linkStatus(driver), "revoked");
});

test("Start does not wait out a silent partner, or ask it about a car with no offer", async (t) => {
  const driver = await server.linked();
  const cars = await driver.all("/vehicles?marketId=chicago&maxCents=50000");
  const { release } = delayNextProfile(t);
  t.after(release);
  await server.draft(
    driver,
    cars.find(({ driverOffer }) => !driverOffer),
  );
  assert.equal(partner.profile.mock.callCount(), 0);

  const vehicleId = cars.find(({ driverOffer }) => driverOffer).id;
  const draft = await driver.post("/subscriptions", { vehicleId, replace: true });
  assert.equal(draft.priceBasis, "driver");
  assert.equal(await linkStatus(driver), "active");
});

test("an outage lapses a link after seven days, and it comes back by itself", async () => {
  const [driver, other] = await Promise.all([server.linked(), server.signUp()]);
  await server.setPartnerOutage(true);
  await server.advance({ days: 7, minutes: -5 });
  const { status, verifiedAt, lapsesAt } = await driver.get("/driver-link");
  assert.deepEqual([status, Date.parse(lapsesAt) - Date.parse(verifiedAt)], ["active", 7 * DAY]);
  await driver.refused("503 partner_unavailable", "POST", "/driver-link/check");

  await server.advance({ minutes: 5 });
  assert.equal(await linkStatus(driver), "lapsed");
  assert.equal(await offeredCar(driver), undefined);

  await server.advance({ days: 1 });
  await server.setPartnerOutage(false);
  await other.refused("409 partner_account_in_use", "POST", "/driver-link", driver.partner);
  await server.advance({ minutes: 4 * 60 });
  const back = await driver.get("/driver-link");
  assert.deepEqual([back.status, back.lapsesAt, back.linkRevision], ["active", null, 3]);
  assert.deepEqual(await noticeKinds(driver), ["driver_link_restored", "driver_link_lapsed"]);
});

test("an answer that was on its way neither undoes an unlink nor ends a new link", async (t) => {
  const driver = await server.linked();
  async function whileChecking(act) {
    const { answered, release } = delayNextProfile(t);
    const check = driver.post("/driver-link/check");
    await answered;
    await act();
    release();
    return (await check).status;
  }
  assert.equal(await whileChecking(() => driver.delete("/driver-link")), "unlinked");

  await driver.post("/driver-link", driver.partner);
  await setStatus(driver, "ineligible", false);
  const second = await server.partnerAccount();
  assert.equal(await whileChecking(() => driver.post("/driver-link", second)), "active");
});

test("a rate limit on one refresh does not hide the revocation from the next", async (t) => {
  const driver = await server.linked();
  await setStatus(driver, "revoked", false);
  const limited = Object.assign(new Error("Too many requests"), { tokenUnspent: true });
  t.mock.method(partner, "refresh", () => Promise.reject(limited), { times: 1 });
  await driver.refused("503 partner_unavailable", "POST", "/driver-link/check");
  assert.equal((await driver.post("/driver-link/check")).status, "revoked");
});

test("a link outlives its tokens, and a refresh whose answer is lost revokes nothing", async (t) => {
  const driver = await server.linked();
  const { refresh } = partner;
  const refreshes = t.mock.method(partner, "refresh");
  await server.advance({ days: TOKEN_DAYS + 1 });
  assert.equal((await driver.post("/driver-link/check")).status, "active");
  assert.ok(refreshes.mock.callCount() > 0);

  refreshes.mock.mockImplementation(async (tokens) => {
    if (await refresh(tokens)) throw new Error("The connection dropped");
    return null;
  });
  await server.advance({ days: TOKEN_DAYS + 8 });
  assert.equal(await linkStatus(driver), "lapsed");
  assert.equal((await driver.post("/driver-link", driver.partner)).status, "active");
});
