import assert from "node:assert/strict";
import { after, test } from "node:test";
import { vehicleName } from "../../../rules/vehicle.js";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-03-01T18:00:00Z" });
after(() => server.close());

test("a hold that ends is announced once, by name, and says whether its car is free", async () => {
  const { customer, subscription } = await server.reach("draft");
  await server.advance({ minutes: 31 });
  const { ended } = await customer.get("/standing");
  assert.deepEqual([ended.id, ended.vehicleAvailable], [subscription.id, true]);
  const news = (await customer.all("/notifications")).filter(({ kind }) => kind === "hold_expired");
  assert.deepEqual(
    news.map(({ title }) => title),
    [`Your hold on the ${vehicleName(subscription.vehicle)} has ended`],
  );

  await server.reach("draft", { vehicle: { id: subscription.vehicleId } });
  assert.equal((await customer.get("/standing")).ended.vehicleAvailable, false);
});

test("a last bill is unpaid only from its day, also when paying it early has failed", async () => {
  const { customer } = await server.reach("returned", { method: METHODS.failsMonthly });
  const { money: before } = await customer.get("/standing");
  const cents = before.balanceDueCents;
  assert.deepEqual(before.nextCharge, { date: "2027-04-01", cents, payableNow: true });

  await customer.post("/billing/pay");
  await server.draft(customer);
  const { money } = await customer.get("/standing");
  assert.deepEqual([money.unpaidCents, money.nextCharge], [0, before.nextCharge]);
  assert.match(money.failureMessage, /declined/);

  await server.advance({ days: 31 });
  const { money: late, returned } = await customer.get("/standing");
  assert.deepEqual([late.unpaidCents, late.nextCharge, returned.state], [cents, null, "returned"]);
});
