import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "../../../rules/days.js";
import { breakProvider, reversePayment } from "../../testing/faults.js";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-05-01T16:00:00Z" });
after(server.close);
const { staff } = server;

async function driving(state, method) {
  const { customer, subscription } = await server.reach(state, { method });
  const path = `/subscriptions/${subscription.id}`;
  const charges = async () =>
    (await customer.all("/payments")).filter(({ kind }) => kind === "monthly").reverse();
  const statuses = async () => (await charges()).map(({ status }) => status);
  const billedDays = async () =>
    (await charges()).map(({ fromDate, untilDate }) => [fromDate, untilDate]);
  return { customer, subscription, path, charges, statuses, billedDays };
}

async function changeMethod(customer, method) {
  const { clientSecret, setupId } = await customer.post("/payment-method-setups");
  await server.confirm(clientSecret, method);
  return customer.get(`/payment-method-setups/${setupId}`);
}

test("until handover the first charge is an estimate and nothing is billed", async () => {
  const { customer, subscription, path, charges } = await driving("scheduled");
  assert.deepEqual(
    [subscription.firstChargeDate, subscription.firstChargeIsEstimate],
    ["2027-06-01", true],
  );
  await server.advance({ days: 40 });
  assert.deepEqual(await charges(), []);
  const ready = await staff.post(`/staff${path}/ready`);
  assert.deepEqual([ready.state, Boolean(ready.readyAt)], ["scheduled", true]);
  await staff.post(`/staff${path}/handover`);
  const active = await customer.get(path);
  assert.deepEqual([active.firstChargeDate, active.firstChargeIsEstimate], ["2027-07-10", false]);
  await staff.refused("409 wrong_state", "POST", `/staff${path}/return`);
  await staff.refused("409 wrong_state", "POST", `/staff${path}/cancel`);
});

test("a car back early is billed to the return date, and Pay now settles it at once", async () => {
  const { customer, subscription, billedDays } = await driving("returned");
  assert.ok(subscription.balanceDueCents > 0);
  await Promise.all([customer.post("/billing/pay"), customer.post("/billing/pay")]);
  await server.advance({ days: 40 });
  assert.deepEqual(await billedDays(), [[subscription.startDate, subscription.returnDate]]);
  await customer.delete("/me");
});

test("an overdue car is flagged, and its extra days are billed when it comes back", async () => {
  const { customer, subscription, path, billedDays } = await driving("returning");
  const { startDate, returnDate, nextChargeDate } = subscription;
  await server.advance({ days: 5 });
  assert.equal((await customer.get(path)).flagged, false);
  await server.advance({ days: 30 });
  assert.equal((await customer.get(path)).flagged, true);
  await staff.refused("400 invalid", "POST", `/staff${path}/return`, {
    returnedOn: addDays(startDate, 36),
  });
  const returned = await staff.post(`/staff${path}/return`);
  assert.deepEqual([returned.returnDate, returned.flagged], [addDays(startDate, 35), false]);
  await server.advance({ days: 31 });
  assert.deepEqual(await billedDays(), [
    [startDate, returnDate],
    [returnDate, nextChargeDate],
    [nextChargeDate, returned.returnDate],
  ]);
});

test("an extended return date bills the extra days", async () => {
  const { subscription, path, billedDays } = await driving("returning");
  const returnDate = addDays(subscription.returnDate, 3);
  await staff.post(`/staff${path}/extend`, { returnDate });
  await staff.post(`/staff${path}/return`);
  await server.advance({ days: 32 });
  assert.deepEqual(await billedDays(), [[subscription.startDate, returnDate]]);
});

test("a failed Pay now does not use up the three tries, and a declined method is not saved", async () => {
  const { customer, subscription, path, statuses } = await driving("active", METHODS.failsMonthly);
  await server.moveClock(`${subscription.nextChargeDate}T18:00:00Z`);
  assert.equal((await customer.post("/billing/pay")).balanceDueCents, subscription.monthlyCents);
  assert.equal((await changeMethod(customer, METHODS.declined)).status, "failed");
  assert.equal((await customer.get("/billing")).method.label, "Visa ending in 0341");
  await server.advance({ days: 3 });
  assert.deepEqual(
    [await statuses(), (await customer.get(path)).flagged],
    [["failed", "failed", "failed"], false],
  );
  await customer.post(`${path}/return`, {
    returnDate: (await customer.get(path)).earliestReturnDate,
  });
});

test("a debit on its way is not charged again", async () => {
  const { customer, subscription, statuses } = await driving("active", METHODS.failsMonthly);
  await server.moveClock(`${addDays(subscription.nextChargeDate, 2)}T18:00:00Z`);
  await changeMethod(customer, METHODS.goodBank);
  assert.equal((await customer.post("/billing/pay")).paymentPending, true);
  await server.advance({ days: 10 });
  assert.deepEqual(await statuses(), ["failed", "succeeded"]);
});

test("a provider outage delays a charge without failing it", async (t) => {
  const { subscription, statuses } = await driving("active");
  await server.moveClock(`${addDays(subscription.nextChargeDate, -1)}T18:00:00Z`);
  const mend = breakProvider(t, server.ctx.providers.payments);
  await server.advance({ days: 4 });
  assert.deepEqual(await statuses(), ["pending"]);
  mend();
  await server.advance({ days: 1 });
  assert.deepEqual(await statuses(), ["succeeded"]);
});

test("a reversed month is owed again", async () => {
  const { customer, subscription, path, charges } = await driving("active");
  await server.advance({ days: 32 });
  await reversePayment(server, (await charges())[0]);
  const { flagged, balanceDueCents } = await customer.get(path);
  assert.deepEqual([flagged, balanceDueCents], [true, subscription.monthlyCents]);
});

test("a new method that pays the next car's upfront fee retries the debt", async () => {
  const { customer, charges, statuses } = await driving("returned", METHODS.failsMonthly);
  await server.advance({ days: 31 });
  await changeMethod(customer, METHODS.good);
  const { subscription } = await server.reach("signed", { customer });
  await reversePayment(server, (await charges()).at(-1));
  await server.pay(customer, subscription, METHODS.goodBank);
  await server.advance({ days: 5 });
  assert.deepEqual((await statuses()).slice(-2), ["failed", "succeeded"]);
  assert.equal((await charges()).at(-1).methodLabel, "Bank account ending in 6789");
  assert.equal((await customer.get("/billing")).balanceDueCents, 0);
});

test("an upfront fee's debit that settles late leaves a method saved meanwhile", async () => {
  const { customer, subscription, path } = await driving("signed");
  await server.pay(customer, subscription, METHODS.goodBank);
  await changeMethod(customer, METHODS.good);
  await server.advance({ days: 3 });
  assert.equal((await customer.get(path)).state, "paid");
  assert.equal((await customer.get("/billing")).method.label, "Visa ending in 4242");
});
