import assert from "node:assert/strict";
import { syncBuiltinESMExports } from "node:module";
import { after, test } from "node:test";
import timers from "node:timers/promises";
import { hangProvider } from "../../testing/faults.js";
import { startServer } from "../../testing/server.js";
import { until } from "../../testing/until.js";

const server = await startServer({ SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { ctx, guest, staff } = server;

/** A hold in Boston that has just run out, with a payment open at a provider that hangs. */
async function overdueHold(t) {
  const vehicle = await server.cheapestCar(guest, "boston");
  const { customer, subscription } = await server.reach("signed", { vehicle });
  await customer.post(`/subscriptions/${subscription.id}/payment-intent`);
  const provider = hangProvider(t, ctx.providers.payments, ["get"]);
  await ctx.clock.moveTo(new Date(subscription.holdExpiresAt));
  return { customer, subscription, vehicle, provider };
}

const isListed = async ({ id }) => (await server.cheapestCar(guest, "boston")).id === id;

test("calls that are not about an overdue hold leave the provider alone", async (t) => {
  const stranger = await server.approved();
  const { vehicle, provider } = await overdueHold(t);
  await guest.get("/health");
  await stranger.get("/me");
  const { id } = await server.cheapestCar(stranger, "denver");
  await stranger.post("/subscriptions", { vehicleId: id });
  assert.equal(provider.isAsked(), false);

  assert.equal(await isListed(vehicle), false);
  await until(provider.isAsked);
  provider.release();
  await until(() => isListed(vehicle));
});

test("Browse in the car's city does not wait again for a provider that was slow", async (t) => {
  const { customer, vehicle, provider } = await overdueHold(t);
  await isListed(vehicle);
  const waits = t.mock.method(timers, "setTimeout");
  syncBuiltinESMExports();
  t.after(() => (waits.mock.restore(), syncBuiltinESMExports()));
  for (let call = 0; call < 3; call += 1) assert.equal(await isListed(vehicle), false);
  assert.equal(waits.mock.callCount(), 0);
  await customer.get("/me");
  assert.notEqual(waits.mock.callCount(), 0);
  provider.release();
  await until(() => isListed(vehicle));
});

for (const [call, isEnded] of [
  [
    "the holder's",
    async ({ customer }) => (await customer.all("/subscriptions"))[0].state === "cancelled",
  ],
  [
    "the car's",
    async ({ vehicle }) => (await guest.get(`/vehicles/${vehicle.id}`)).status === "available",
  ],
  [
    "an agent's",
    async ({ subscription }) =>
      (await staff.get(`/staff/subscriptions/${subscription.id}`)).state === "cancelled",
  ],
  [
    "another shopper's",
    async ({ rival, vehicle }) => (await server.draft(rival, vehicle)).state === "draft",
  ],
]) {
  test(`${call} call asks the provider and sees the hold ended`, async (t) => {
    const rival = await server.approved();
    const hold = await overdueHold(t);
    const ended = isEnded({ ...hold, rival });
    await until(hold.provider.isAsked);
    hold.provider.release();
    assert.equal(await ended, true);
  });
}
