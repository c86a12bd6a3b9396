import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "../../../rules/days.js";
import { dayIn } from "../../clock.js";
import { plainCar, promote } from "../../testing/promotions.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-03-01T16:00:00Z" });
after(() => server.close());

const { staff } = server;
const inDays = (days) => addDays(dayIn("America/Denver", server.ctx.clock.now()), days);
const setOffer = ({ id }, driverMonthlyCents) =>
  staff.patch(`/staff/vehicles/${id}`, { driverMonthlyCents });

async function saving(car, customer) {
  customer ??= await server.linked();
  await customer.put(`/saved-vehicles/${car.id}`);
  return customer;
}

/** What a customer has been told of offers after `days` more, oldest first. */
async function newsAfter(days, customer) {
  await server.advance({ days });
  const all = await customer.all("/notifications");
  return all.filter(({ kind }) => kind.startsWith("offer_")).reverse();
}
const kindsAfter = async (...given) => (await newsAfter(...given)).map(({ kind }) => kind);

test("a driver hears once of a saved car's promotion, and once before it ends", async (t) => {
  const car = await plainCar(server, "denver", { driverMonthlyCents: 440_00 });
  const [driver, shopper] = [await saving(car), await saving(car, await server.signUp())];
  const { id } = await promote(t, staff, {
    make: car.make,
    startsOn: inDays(1),
    endsOn: inDays(5),
  });
  assert.deepEqual(await kindsAfter(0, driver), []);
  assert.deepEqual(await kindsAfter(1, driver), ["offer_started"]);

  await staff.patch(`/staff/promotions/${id}`, { amountOffCents: 50_00, name: "Renamed" });
  await staff.patch(`/staff/vehicles/${car.id}`, { monthlyCents: 460_00 });
  assert.deepEqual(await kindsAfter(2, driver), ["offer_started"]);
  const [started, ending, ...more] = await newsAfter(9, driver);
  assert.match(started.body, /if you start it by Mar 6, 2027\.$/);
  assert.match(ending.body, /is Mar 6, 2027\./);
  assert.match(ending.createdAt, /^2027-03-05T19:00/);
  assert.deepEqual([more, await kindsAfter(0, shopper)], [[], []]);
});

test("an offer that a car had when it was saved is no news, but its end is", async (t) => {
  const car = await plainCar(server, "denver");
  await promote(t, staff, { make: car.make, endsOn: inDays(3) });
  assert.deepEqual(await kindsAfter(5, await saving(car)), ["offer_ending"]);
});

test("a car's own offer is news once, and an offer ended early gets no warning", async (t) => {
  const car = await plainCar(server, "denver");
  const driver = await saving(car);
  for (const cents of [440_00, 430_00]) {
    await setOffer(car, cents);
    assert.deepEqual(await kindsAfter(0, driver), ["offer_started"]);
  }
  const { id } = await promote(t, staff, { make: car.make, endsOn: inDays(3) });
  await server.advance({ minutes: 1 });
  await staff.post(`/staff/promotions/${id}/end`);
  assert.deepEqual(await kindsAfter(5, driver), ["offer_started", "offer_started"]);
});

test("news of a car that someone holds waits until it can be started", async () => {
  const car = await plainCar(server, "denver");
  const driver = await saving(car);
  await server.draft(await server.approved(), car);
  await setOffer(car, 400_00);
  assert.deepEqual(await kindsAfter(0, driver), []);
  assert.deepEqual(await kindsAfter(1, driver), ["offer_started"]);
});
