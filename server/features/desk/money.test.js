import assert from "node:assert/strict";
import { after, test } from "node:test";
import Papa from "papaparse";
import { breakProvider, providerStatus } from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

// 23:00 on 31 January in Chicago.
const server = await startServer({ DEMO_NOW: "2027-02-01T05:00:00Z" });
after(server.close);
const { staff } = server;

const refundOf = ({ id }) => `/staff/payments/${id}/refund`;
const newsFor = async (customer, kind) =>
  (await customer.all("/notifications")).filter((news) => news.kind === kind);

async function driver(name, method) {
  return server.reach("active", { customer: await server.approved({ name }), method });
}

const good = await driver('=HYPERLINK("http://example.com",\n"Pay")');
const bad = await driver("Søren, Jr.", METHODS.failsMonthly);
const unpaid = await server.reach("signed");
await unpaid.customer.post(`/subscriptions/${unpaid.subscription.id}/payment-intent`);
await server.moveClock("2027-03-10T18:00:00Z");

test("payments are listed, totalled and exported by the market's day and by stage", async () => {
  const upfrontCents = good.subscription.upfrontCents + bad.subscription.upfrontCents;
  const totals = (query) => staff.all(`/staff/payment-totals?tried=true&${query}`);
  assert.deepEqual(await totals("to=2027-01-31"), [
    { stage: "succeeded", count: 2, amountCents: upfrontCents },
  ]);
  assert.deepEqual(await totals("from=2027-02-01"), [
    { stage: "failed", count: 3, amountCents: 3 * bad.subscription.monthlyCents },
    { stage: "succeeded", count: 1, amountCents: good.subscription.monthlyCents },
  ]);
  const failed = await staff.all("/staff/payments?stage=failed&q=soren&from=2027-03-03");
  assert.deepEqual(
    failed.map(({ day, customer, vehicle }) => [day, customer.id, vehicle.vin]),
    ["2027-03-06", "2027-03-03"].map((day) => [day, bad.customer.id, bad.subscription.vehicle.vin]),
  );

  const file = await staff.get("/staff/payments.csv?stage=succeeded");
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  const { data } = Papa.parse(file.toString(), { header: true, skipEmptyLines: true });
  assert.deepEqual(
    data.map((row) => [row.date, row.customer, row.amount * 100, row.last_day]),
    [
      ["2027-01-31", `'${good.customer.user.name}`, good.subscription.upfrontCents, ""],
      ["2027-01-31", "Søren, Jr.", bad.subscription.upfrontCents, ""],
      ["2027-02-28", `'${good.customer.user.name}`, good.subscription.monthlyCents, "2027-02-27"],
    ],
  );
  assert.equal((await staff.all("/staff/audit-events"))[0].action, "payments_downloaded");
});

test("a waived bill is not owed again, and its flag goes", async () => {
  const { items, dueCents } = await staff.get("/staff/bills");
  const { monthlyCents } = bad.subscription;
  assert.deepEqual(
    [
      dueCents,
      ...items.map(({ customer, dueOn, amountCents }) => [customer.id, dueOn, amountCents]),
    ],
    [monthlyCents, [bad.customer.id, "2027-02-28", monthlyCents]],
  );
  const waive = `/staff/bills/${items[0].id}/waive`;
  await staff.refused("400 invalid", "POST", waive, {});
  await staff.post(waive, { reason: "A month in the shop" });
  await staff.refused("409 wrong_state", "POST", waive, { reason: "Again" });

  const { balanceDueCents, flagged } = await bad.customer.get(
    `/subscriptions/${bad.subscription.id}`,
  );
  assert.deepEqual([balanceDueCents, flagged], [0, false]);
  assert.deepEqual(await staff.all("/staff/bills"), []);
  const [told, ...more] = await newsFor(bad.customer, "bill_waived");
  assert.match(told.body, /A month in the shop/);
  assert.deepEqual(more, []);
});

test("a refund is made once, is claimed only when made, and is not owed again", async (t) => {
  const { customer, subscription } = good;
  const [monthly] = await customer.all("/payments");
  const mend = breakProvider(t, server.ctx.providers.payments);
  const answers = await Promise.all(
    [1, 2].map(() => staff.send("POST", refundOf(monthly), { reason: "Goodwill" })),
  );
  assert.deepEqual(answers.map(({ body }) => body.stage ?? body.error.code).sort(), [
    "refund_pending",
    "wrong_state",
  ]);
  assert.deepEqual(await newsFor(customer, "payment_refunded"), []);

  mend();
  await server.advance({ days: 7 });
  assert.equal(await providerStatus(server, monthly), "refunded");
  assert.equal((await newsFor(customer, "payment_refunded")).length, 1);
  assert.match((await newsFor(customer, "refund_requested"))[0].body, /Goodwill/);
  assert.equal((await customer.get("/billing")).balanceDueCents, 0);
  assert.equal((await customer.all("/payments")).length, 2);
  const [audited] = await staff.all(`/staff/audit-events?subjectId=${subscription.id}`);
  assert.deepEqual(audited.detail, { amountCents: monthly.amountCents, reason: "Goodwill" });

  const [declined] = await bad.customer.all("/payments");
  await staff.refused("409 wrong_state", "POST", refundOf(declined), { reason: "None taken" });
});
