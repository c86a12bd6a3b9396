import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-01-31T16:00:00Z" });
after(server.close);
const { staff } = server;

const stepOf = ({ id }, step) => `/staff/subscriptions/${id}/${step}`;
const carOf = ({ vehicleId }) => staff.get(`/staff/vehicles/${vehicleId}`);
const lastNews = async (customer) => (await customer.all("/notifications"))[0];

async function monthlyCharges(customer) {
  const payments = await customer.all("/payments");
  return payments.filter(({ kind }) => kind === "monthly").map(({ amountCents }) => amountCents);
}

async function drivingAt500() {
  const customer = await server.approved();
  const vehicle = await server.cheapestCar(customer);
  await staff.patch(`/staff/vehicles/${vehicle.id}`, { monthlyCents: 500_00 });
  return server.reach("active", { customer, vehicle });
}

test("an ended subscription is billed up to its day and no further", async () => {
  const [stolen, wrecked, noticed] = [
    await drivingAt500(),
    await drivingAt500(),
    await drivingAt500(),
  ];
  await server.moveClock("2027-03-04T18:00:00Z");
  await noticed.customer.post(`/subscriptions/${noticed.subscription.id}/return`, {
    returnDate: "2027-06-15",
  });
  const end = stepOf(stolen.subscription, "end");
  for (const [body, field] of [
    [{ reason: " " }, "reason"],
    [{ reason: "Stolen", endedOn: "2027-03-05" }, "endedOn"],
    [{ reason: "Stolen", endedOn: "2027-02-27" }, "endedOn"],
  ]) {
    assert.ok((await staff.refused("400 invalid", "POST", end, body)).fields[field]);
  }

  const ended = await staff.post(end, { reason: "Stolen" });
  assert.deepEqual(
    [ended.state, ended.returnedOn, ended.endReason, (await carOf(ended)).status],
    ["returned", "2027-03-04", "Stolen", "in_service"],
  );
  assert.match((await lastNews(stolen.customer)).body, /Mar 4, 2027.*Reason: Stolen/);
  const [audited] = await staff.all(`/staff/audit-events?subjectId=${ended.id}`);
  assert.deepEqual([audited.action, audited.detail], ["ended", { reason: "Stolen" }]);
  await staff.refused("409 wrong_state", "POST", end, { reason: "Again" });

  await staff.post(stepOf(wrecked.subscription, "end"), { reason: "Hit", endedOn: "2027-02-28" });
  await staff.post(stepOf(noticed.subscription, "end"), { reason: "Recovered" });
  await server.moveClock("2027-08-01T18:00:00Z");
  assert.deepEqual(await monthlyCharges(stolen.customer), [64_52, 500_00]);
  assert.deepEqual(await monthlyCharges(wrecked.customer), [500_00]);
  assert.deepEqual(await monthlyCharges(noticed.customer), [64_52, 500_00]);
  assert.deepEqual(await staff.all("/staff/queues/flagged"), []);
});

test("a car that was never handed over cannot be ended", async () => {
  const { subscription } = await server.reach("scheduled");
  await staff.refused("409 wrong_state", "POST", stepOf(subscription, "end"), { reason: "No" });
});

test("a mistyped odometer is corrected, so that the true reading is taken at return", async () => {
  const { customer, subscription } = await server.reach("scheduled");
  const path = (step) => stepOf(subscription, step);
  const { earliestReturnDate } = await staff.post(path("handover"), { odometer: 304_644 });
  await customer.post(`/subscriptions/${subscription.id}/return`, {
    returnDate: earliestReturnDate,
  });
  await staff.refused("400 invalid", "POST", path("return"), { odometer: 31_000 });

  await staff.post(path("odometer"), { odometer: 30_464, reason: "A typing slip" });
  assert.equal((await carOf(subscription)).mileage, 30_464);
  assert.match((await lastNews(customer)).body, /30,464 mi, not 304,644 mi.*A typing slip/);
  await staff.post(path("return"), { odometer: 31_000 });

  await staff.patch(`/staff/vehicles/${subscription.vehicleId}`, { mileage: 31_200 });
  const corrected = await staff.post(path("odometer"), { odometer: 31_100, reason: "Misread" });
  assert.deepEqual([corrected.odometer, (await carOf(subscription)).mileage], [31_100, 31_200]);
});

test("a returned car stays at the lot that was booked, or the one that the agent names", async () => {
  const lots = await staff.all("/staff/lots?marketId=chicago");
  for (const named of [false, true]) {
    const { customer, subscription } = await server.reach("returning");
    const home = subscription.vehicle.lotId;
    const booked = lots.find(({ id }) => id !== home);
    const choice = { subscriptionId: subscription.id, kind: "return", lotId: booked.id };
    const [{ slotStart }] = await customer.all(`/slots?${new URLSearchParams(choice)}`);
    await customer.post("/appointments", { ...choice, slotStart });
    const [waiting] = await staff.all("/staff/queues/returns");
    assert.deepEqual([waiting.lotName, waiting.slotStart], [booked.name, slotStart]);

    await staff.post(stepOf(subscription, "return"), named ? { lotId: home } : {});
    assert.equal((await carOf(subscription)).lotId, named ? home : booked.id);
  }
});
