import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../../testing/server.js";
import { startSubscription } from "./start.js";

// With no sweep, holds must end on time by themselves.
const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { guest, staff } = server;
const statusOf = async ({ id }) => (await guest.get(`/vehicles/${id}`)).status;
const refusedStart = (customer, expected, body) =>
  customer.refused(expected, "POST", "/subscriptions", body);
const carsIn = (marketId, filter = "") => guest.all(`/vehicles?marketId=${marketId}${filter}`);

test("Start without approval makes no hold", async () => {
  const [car] = await carsIn("boston");
  await refusedStart(await server.signUp(), "409 not_approved", { vehicleId: car.id });
  assert.equal(await statusOf(car), "available");
});

test("the limit is inclusive, and the refusal says by how much", async () => {
  const customer = await server.approved();
  const [car] = await carsIn("boston", "&minCents=60000&maxCents=60000");
  const { overLimitCents } = await refusedStart(customer, "409 over_limit", { vehicleId: car.id });
  assert.equal(overLimitCents, 100_00);
  await staff.patch(`/staff/vehicles/${car.id}`, { monthlyCents: 500_00 });
  assert.equal((await server.draft(customer, car)).monthlyCents, 500_00);
});

test("a price that differs from the one seen makes no hold, and comes before the limit", async () => {
  const customer = await server.approved();
  const [car] = await carsIn("dallas");
  await staff.patch(`/staff/vehicles/${car.id}`, { monthlyCents: 520_00 });
  const error = await refusedStart(customer, "409 price_changed", {
    vehicleId: car.id,
    monthlyCents: car.monthlyCents,
  });
  assert.deepEqual([error.monthlyCents, error.overLimitCents], [520_00, 20_00]);
  await refusedStart(customer, "409 price_changed", { vehicleId: car.id, upfrontCents: 1 });
  assert.equal(await statusOf(car), "available");
});

test("double taps make one draft, which freezes its amounts and its car", async () => {
  const customer = await server.approved();
  const [car] = await carsIn("denver");
  const [one, two] = await Promise.all([server.draft(customer, car), server.draft(customer, car)]);
  assert.equal(one.id, two.id);
  assert.equal(Date.parse(one.holdExpiresAt) - Date.parse(one.createdAt), 30 * 60_000);
  await staff.patch(`/staff/vehicles/${car.id}`, { monthlyCents: 499_00, upfrontCents: 1_00 });
  assert.deepEqual(await server.draft(customer, car), one);
  await refusedStart(await server.approved(), "409 vehicle_unavailable", { vehicleId: car.id });
  await staff.refused("409 wrong_state", "PATCH", `/staff/vehicles/${car.id}`, {
    status: "available",
  });
});

test("another car asks first, then swaps in one step; if it cannot be had the old hold stays", async () => {
  const [first, second, taken] = await carsIn("houston");
  await server.reach("draft", { vehicle: taken });
  const { customer, subscription } = await server.reach("signed", { vehicle: first });
  const { clientSecret } = await customer.post(`/subscriptions/${subscription.id}/payment-intent`);

  const { replaceable } = await refusedStart(customer, "409 subscription_open", {
    vehicleId: second.id,
  });
  assert.equal(replaceable, true);
  await refusedStart(customer, "409 vehicle_unavailable", { vehicleId: taken.id, replace: true });
  const kept = await customer.get(`/subscriptions/${subscription.id}`);
  assert.deepEqual([kept.state, kept.upfrontPayment.status], ["signed", "pending"]);

  await customer.post("/subscriptions", { vehicleId: second.id, replace: true });
  assert.deepEqual([await statusOf(first), await statusOf(second)], ["available", "held"]);
  assert.equal((await server.confirm(clientSecret)).status, 409);
});

test("replace on the same car restarts at today's price", async () => {
  const [car] = await carsIn("nashville");
  const { customer, subscription } = await server.reach("signed", { vehicle: car });
  await staff.patch(`/staff/vehicles/${car.id}`, {
    monthlyCents: 160_00,
    driverMonthlyCents: null,
  });
  assert.equal(
    (await customer.get(`/subscriptions/${subscription.id}`)).restartMonthlyCents,
    160_00,
  );
  const restarted = await customer.post("/subscriptions", { vehicleId: car.id, replace: true });
  assert.deepEqual(
    [restarted.state, restarted.monthlyCents, await statusOf(car)],
    ["draft", 160_00, "held"],
  );
});

test("a paid subscription is never replaced", async () => {
  const { customer } = await server.reach("paid");
  const [car] = await carsIn("seattle");
  await refusedStart(customer, "409 subscription_open", { vehicleId: car.id, replace: true });
});

test("ten holds a day", async () => {
  const customer = await server.approved();
  const body = { vehicleId: (await carsIn("pittsburgh"))[0].id, replace: true };
  for (let hold = 0; hold < 10; hold += 1) await customer.post("/subscriptions", body);
  await refusedStart(customer, "429 too_many_requests", body);
  await server.advance({ days: 1 });
  await customer.post("/subscriptions", body);
});

test("a hold ends after 30 minutes with no sweep, and signing does not extend it", async () => {
  const [car] = await carsIn("sacramento");
  const { customer, subscription } = await server.reach("draft", { vehicle: car });
  await server.advance({ minutes: 29 });
  await server.sign(customer, subscription);
  assert.equal(await statusOf(car), "held");
  await server.ctx.clock.moveTo(new Date(subscription.holdExpiresAt));
  assert.equal((await carsIn("sacramento"))[0].id, car.id);
  const { state, cancelReason } = await customer.get(`/subscriptions/${subscription.id}`);
  assert.deepEqual([state, cancelReason], ["cancelled", "expired"]);
  await customer.refused(
    "409 hold_expired",
    "POST",
    `/subscriptions/${subscription.id}/payment-intent`,
  );
  await assert.rejects(server.sign(customer, subscription), /hold_expired/);
});

test("a hold that ends while a Start is on its way is not answered as the draft", async () => {
  const { customer, subscription } = await server.reach("signed");
  const { id, vehicleId, holdExpiresAt } = subscription;
  await customer.post(`/subscriptions/${id}/payment-intent`);
  await server.ctx.clock.moveTo(new Date(holdExpiresAt));
  await startSubscription(server.ctx, customer.id, { vehicleId });
  const held = (await customer.all("/subscriptions")).map((one) => [one.state, one.cancelReason]);
  assert.deepEqual(held, [
    ["draft", null],
    ["cancelled", "expired"],
  ]);
  assert.equal(await statusOf({ id: vehicleId }), "held");
});
