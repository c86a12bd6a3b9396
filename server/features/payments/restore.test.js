// A database goes back to its backup while the provider, another server, keeps its books.
import assert from "node:assert/strict";
import path from "node:path";
import { after, test } from "node:test";
import { DEMO_SCHEMA } from "../../../demo/schema.js";
import { readStorageConfig } from "../../config.js";
import { writeBackup } from "../../db/backup.js";
import { connect } from "../../db/connect.js";
import { SERVER_SCHEMA } from "../../db/migrate.js";
import { restoreBackup } from "../../db/restore.js";
import { scratchFolder } from "../../testing/command.js";
import { lastingDatabase } from "../../testing/database.js";
import { detachMethod, reversePayment, winDispute } from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const NO_SWEEP = { SWEEP_EVERY_MS: "86400000" };
const provider = await startServer(NO_SWEEP);
after(provider.close);
const { paymentsUrl, paymentsApiKey } = provider.ctx.config;
const SETTINGS = {
  ...NO_SWEEP,
  DEMO_NOW: "2027-03-01T16:00:00Z",
  PAYMENTS_URL: paymentsUrl,
  PAYMENTS_API_KEY: paymentsApiKey,
};
let shop = await startServer(SETTINGS);

async function payInSheet(customer, opening, method) {
  const { clientSecret, paymentId, setupId } = await customer.post(opening);
  await provider.confirm(clientSecret, method);
  return customer.get(setupId ? `/payment-method-setups/${setupId}` : `/payments/${paymentId}`);
}

async function paying(method) {
  const { customer, subscription } = await shop.reach("signed");
  const path = `/subscriptions/${subscription.id}`;
  const fee = await payInSheet(customer, `${path}/payment-intent`, method);
  return { ...customer, ...subscription, path, fee };
}

async function driving(method) {
  const driver = await paying(method);
  await shop.schedule(driver, driver);
  await shop.staff.post(`/staff${driver.path}/handover`);
  return driver;
}

const latest = async (driver) => (await driver.all("/payments"))[0];

const steady = await driving();
const mended = await driving(METHODS.failsMonthly);
const detached = await driving();
const disputed = await driving();
const leaver = await driving();
const backup = path.join(scratchFolder(), "backup");
await writeBackup(shop.ctx.db, backup);

// All of this is lost.
await detachMethod(provider, detached.fee);
await leaver.post(`${leaver.path}/return`, { returnDate: "2027-03-10" });
await shop.moveClock("2027-04-08T16:00:00Z");
await payInSheet(mended, "/payment-method-setups");
await payInSheet(detached, "/billing/payment-intent");
const month = await latest(disputed);
await reversePayment(provider, month);
await shop.advance({ days: 7 });
await disputed.post("/billing/pay");
await winDispute(provider, month);
await shop.advance({ days: 7 });
const newcomer = await paying();
await shop.close();

const database = await lastingDatabase();
const { db, pool } = await connect(readStorageConfig(database.env), console);
await restoreBackup(db, backup, () => [SERVER_SCHEMA, DEMO_SCHEMA]);
await pool.end();
shop = await startServer({ ...SETTINGS, ...database.env });
after(() => shop.close().then(database.drop));
await shop.ctx.clock.moveTo(new Date("2027-04-23T16:00:00Z"));
await shop.advance({ days: 7 });

async function monthsKept({ userId, fee }) {
  const kept = await provider.ctx.db
    .selectFrom("providerIntents")
    .select("amountCents")
    .where("customerKey", "=", userId)
    .where("status", "=", "succeeded")
    .where("amountCents", ">", 0)
    .where("id", "<>", fee.providerRef)
    .execute();
  return kept.map(({ amountCents }) => amountCents);
}

for (const [story, driver, flags] of [
  ["a month that was already charged", steady, []],
  ["a month paid on its fourth try, with a card that the backup lacks", mended, ["unrecorded"]],
  ["a month paid in the sheet, after tries that left no trace", detached, ["unrecorded"]],
  ["a month that was paid twice and refunded once", disputed, ["unrecorded"]],
  ["a month that was charged in part, under the same key", leaver, ["unrecorded"]],
]) {
  test(`after a restore, ${story} is collected once`, async () => {
    assert.deepEqual(await monthsKept(driver), [driver.monthlyCents]);
    const seen = await shop.staff.get(`/staff${driver.path}`);
    assert.deepEqual([seen.balanceDueCents, seen.flags], [0, flags]);
    const ours = await shop.callerFor(driver.token).all("/payments");
    assert.equal(ours.filter(({ stage }) => stage === "succeeded").length, 2);
  });
}

test("after a restore, staff see the fee of a subscription that the backup lacks", async () => {
  const unknown = await shop.staff.all("/staff/queues/unknown");
  assert.deepEqual(
    unknown.map(({ providerRef, amountCents, customer }) => [providerRef, amountCents, customer]),
    [[newcomer.fee.providerRef, newcomer.upfrontCents, null]],
  );
});
