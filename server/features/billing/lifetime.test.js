import assert from "node:assert/strict";
import { after, test } from "node:test";
import { METHODS } from "../../testing/journeys.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-01-31T16:00:00Z" });
after(server.close);
const { staff } = server;

test("a whole subscription, from 31 January to deletion", async () => {
  const customer = await server.approved();
  const vehicle = await server.cheapestCar(customer);
  await staff.patch(`/staff/vehicles/${vehicle.id}`, { monthlyCents: 500_00 });
  const { subscription } = await server.reach("active", {
    customer,
    vehicle,
    method: METHODS.failsMonthly,
  });
  const path = `/subscriptions/${subscription.id}`;
  const monthly = async () =>
    (await customer.all("/payments"))
      .filter(({ kind }) => kind === "monthly")
      .map(
        ({ createdAt, amountCents, status }) =>
          `${createdAt.slice(0, 16)} ${amountCents} ${status}`,
      )
      .reverse();
  assert.deepEqual(
    [subscription.startDate, subscription.nextChargeDate],
    ["2027-01-31", "2027-02-28"],
  );
  await customer.refused("409 subscription_active", "DELETE", "/me");

  await server.moveClock("2027-02-28T05:59:00Z");
  assert.deepEqual(await monthly(), []);
  await server.moveClock("2027-03-05T12:00:00Z");
  assert.equal((await customer.get(path)).flagged, false);
  await server.moveClock("2027-03-09T12:00:00Z");
  const failures = ["02-28", "03-03", "03-06"].map((day) => `2027-${day}T06:00 50000 failed`);
  assert.deepEqual(await monthly(), failures);
  const notifications = await customer.all("/notifications");
  assert.equal(notifications.filter(({ kind }) => kind === "payment_failed").length, 3);
  const { flagged, balanceDueCents } = await customer.get(path);
  assert.deepEqual([flagged, balanceDueCents], [true, 500_00]);
  await customer.post("/roadside", { subscriptionId: subscription.id, note: "Flat tire" });

  const setup = await customer.post("/payment-method-setups");
  await server.confirm(setup.clientSecret);
  assert.equal((await customer.get(`/payment-method-setups/${setup.setupId}`)).status, "succeeded");
  assert.equal((await customer.get(path)).flagged, false);

  // 23:30 on 9 March in Chicago.
  await server.moveClock("2027-03-10T05:30:00Z");
  await customer.refused("422 notice_too_short", "POST", `${path}/return`, {
    returnDate: "2027-03-13",
  });
  await customer.post(`${path}/return`, { returnDate: "2027-03-14" });
  assert.equal((await customer.delete(`${path}/return`)).state, "active");
  const { bills } = await customer.get(`${path}/return-quote?returnDate=2027-04-04`);
  assert.deepEqual(
    bills.map(({ amountCents }) => amountCents),
    [500_00, 66_67],
  );
  await customer.post(`${path}/return`, { returnDate: "2027-04-04" });
  await server.moveClock("2027-04-03T05:00:00Z");
  await customer.refused("409 too_late", "DELETE", `${path}/return`);

  await server.moveClock("2027-04-04T16:00:00Z");
  await staff.post(`/staff${path}/return`, { odometer: subscription.odometer + 2000 });
  assert.equal((await customer.get(`/vehicles/${vehicle.id}`)).status, "in_service");
  await customer.refused("409 balance_due", "DELETE", "/me");
  await server.moveClock("2027-07-01T00:00:00Z");
  assert.deepEqual(await monthly(), [
    ...failures,
    "2027-03-09T12:00 50000 succeeded",
    "2027-03-31T05:00 50000 succeeded",
    "2027-04-30T05:00 6667 succeeded",
  ]);

  await customer.delete("/me");
  await customer.refused("401 unauthorized", "GET", "/me");
  const kept = await server.ctx.db
    .selectFrom("payments")
    .select("id")
    .where("userId", "=", customer.id)
    .execute();
  assert.equal(kept.length, 7);
});
