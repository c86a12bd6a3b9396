import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { fleetFile, fleetRow, newVin, sendFleet } from "../../testing/fleet.js";
import { offerOn, promote } from "../../testing/promotions.js";
import { startServer } from "../../testing/server.js";
import { findVehicle } from "../catalog/vehicles.js";
import { withPromotionNow } from "./pricing.js";

const server = await startServer({ DEMO_NOW: "2027-03-01T18:00:00Z" });
after(() => server.close());

const { staff, guest, ctx } = server;
const driver = await server.linked();
const lotIn = async (marketId) => (await guest.all(`/lots?marketId=${marketId}`))[0].id;
const change = ({ id }, changes) => staff.patch(`/staff/vehicles/${id}`, changes);

const addCar = async (details) =>
  staff.post("/staff/vehicles", {
    ...{ vin: newVin(), lotId: await lotIn("denver"), make: "Škoda", model: "Octavia" },
    ...{ year: 2024, mileage: 1, bodyType: "wagon", upfrontCents: 500_00, monthlyCents: 450_00 },
    ...details,
  });

test("a new demo has one running in Chicago", async () => {
  const [{ name, status, marketId, endsOn }] = await staff.all("/staff/promotions");
  assert.deepEqual([status, marketId], ["running", "chicago"]);
  const cars = await driver.all("/vehicles?marketId=chicago&driverOffer=true");
  assert.ok(cars.some((car) => car.offerName === name && car.offerEndsOn === endsOn));
});

test("it covers what its rule names, sorts into Browse, and gives back the offers under it", async (t) => {
  const browse = (viewer) => viewer.all("/vehicles?marketId=denver");
  const [before, asGuest] = [await browse(driver), await browse(guest)];
  const terms = { marketId: "denver", fuel: "HYBRID", amountOffCents: 120_00 };
  const preview = await staff.get(`/staff/promotion-preview?${new URLSearchParams(terms)}`);
  assert.deepEqual(await browse(driver), before);

  const promotion = await promote(t, staff, { ...terms, endsOn: "2027-03-31" });
  const cars = await browse(driver);
  const promoted = cars.filter(({ offerName }) => offerName);
  const pricesOf = (list, field) => new Map(list.map((car) => [car.id, car[field]]));
  assert.deepEqual(
    promoted,
    cars.filter(({ fuelKind }) => fuelKind === "hybrid"),
  );
  assert.deepEqual(
    pricesOf(promoted, "shownMonthlyCents"),
    pricesOf(preview.items, "promotedCents"),
  );
  assert.ok(preview.lowered >= 3 && promoted.every((car) => car.offerEndsOn === "2027-03-31"));
  const shown = cars.map((car) => car.shownMonthlyCents);
  assert.deepEqual(
    shown,
    shown.toSorted((a, b) => a - b),
  );

  assert.deepEqual(await browse(guest), asGuest);
  const denver = (await guest.all("/markets")).find(({ id }) => id === "denver");
  assert.equal(denver.maxDriverSavingCents, 120_00);

  await staff.post(`/staff/promotions/${promotion.id}/end`);
  assert.deepEqual(await browse(driver), before);
});

test("every way that a car is added, repriced, changed or moved gives it the right one", async (t) => {
  await promote(t, staff, { marketId: "denver", make: " skoda ", percentOff: 10, name: "Ten" });
  const car = await addCar();
  assert.deepEqual(await offerOn(driver, car), [405_00, "Ten"]);
  for (const [changes, expected] of [
    [{ monthlyCents: 333_35 }, [300_02, "Ten"]],
    [{ driverMonthlyCents: 300_02 }, [300_02, null]],
    [{ driverMonthlyCents: 310_00 }, [300_02, "Ten"]],
    [{ make: "Seat" }, [310_00, null]],
    [{ make: "SKODA", driverMonthlyCents: null }, [300_02, "Ten"]],
    [{ lotId: await lotIn("boston") }, [333_35, null]],
  ]) {
    await change(car, changes);
    assert.deepEqual(await offerOn(driver, car), expected, JSON.stringify(changes));
  }

  const [{ name: lot }] = await guest.all("/lots?marketId=denver");
  const rows = [car.vin, newVin()].map((vin) =>
    fleetRow({ vin, market: "Denver", lot, make: "Skoda", monthly: 500 }),
  );
  const { body } = await sendFleet(staff, fleetFile(rows));
  assert.equal(body.vehicles.length, 2);
  for (const imported of body.vehicles) {
    assert.deepEqual(await offerOn(driver, imported), [450_00, "Ten"]);
  }
});

test("the price in a car's row is the price rule's answer", async (t) => {
  const car = await addCar({ make: "Lada" });
  const promotions = [];
  while (promotions.length < 3) promotions.push(await promote(t, staff, { make: "Lada" }));
  // Small prices make ties, and discounts that take the whole price.
  const cents = fc.oneof(fc.integer({ min: 2, max: 9 }), fc.integer({ min: 2, max: 100_000_00 }));
  const terms = fc
    .tuple(
      fc.oneof(
        fc.record({ amountOffCents: cents }),
        fc.record({ percentOff: fc.integer({ min: 1, max: 9999 }).map((n) => n / 100) }),
      ),
      fc.constantFrom(null, "2027-04-01", "2027-05-01"),
    )
    .map(([discount, endsOn]) => ({ ...discount, endsOn }));
  const prices = cents.chain((monthlyCents) =>
    fc.record({
      monthlyCents: fc.constant(monthlyCents),
      driverMonthlyCents: fc.option(fc.integer({ min: 1, max: monthlyCents - 1 }), { freq: 2 }),
    }),
  );
  const agrees = fc.asyncProperty(fc.tuple(terms, terms), prices, async ([one, other], price) => {
    for (const [at, edit] of [one, other, one].entries()) {
      await staff.patch(`/staff/promotions/${promotions[at].id}`, edit);
    }
    await change(car, { ...price });
    const row = await findVehicle(ctx.db, car.id);
    const { pricedAt, ...ruled } = await withPromotionNow(ctx, ctx.db, row);
    assert.deepEqual(row, ruled);
  });
  await fc.assert(agrees, { seed: 18, numRuns: 60 });
  await change(car, { status: "in_service" });
});

test("holds and contracts keep its price and name, and count in its results", async (t) => {
  const promotion = await promote(t, staff, {
    make: "Tatra",
    amountOffCents: 40_00,
    name: "Spring",
  });
  const path = `/staff/promotions/${promotion.id}`;
  const reach = async (state, customer) =>
    server.reach(state, {
      customer: customer ?? (await server.linked()),
      vehicle: await addCar({ make: "Tatra" }),
    });
  const { customer, subscription } = await reach("draft");
  await reach("paid");
  await reach("paid", await server.approved());
  await staff.post(`/staff/subscriptions/${(await reach("paid")).subscription.id}/cancel`);
  await staff.patch(path, { name: "Summer", percentOff: 50 });
  await staff.post(`${path}/end`);

  const { offerName, monthlyCents } = await server.sign(customer, subscription);
  assert.deepEqual([offerName, monthlyCents], ["Spring", 410_00]);
  const { text } = await customer.get(`/subscriptions/${subscription.id}/contract`);
  assert.match(text, /^Promotion: Spring$/m);
  const { results, status } = await staff.get(path);
  assert.deepEqual([status, results], ["ended", { held: 3, paid: 2, monthlyDiscountCents: 40_00 }]);
});

test("bad terms are refused by their field, in words", async () => {
  const { length } = await staff.all("/staff/promotions");
  for (const [field, terms] of [
    ["name", { name: " " }],
    ["name", { name: "Spring\nMonthly amount: $1" }],
    ["name", { name: "Spring 🌸" }],
    ["amountOffCents", { amountOffCents: null }],
    ["amountOffCents", { amountOffCents: 0 }],
    ["amountOffCents", { percentOff: 5 }],
    ["percentOff", { amountOffCents: null, percentOff: 100 }],
    ["percentOff", { amountOffCents: null, percentOff: 1.234 }],
    ["marketId", { marketId: "atlantis" }],
    ["bodyType", { bodyType: "boat" }],
    ["fuel", { fuel: "coal" }],
    ["startsOn", { startsOn: "2027-02-30" }],
    ["endsOn", { startsOn: "2027-05-02", endsOn: "2027-05-01" }],
    ["endsOn", { endsOn: "2027-02-28" }],
  ]) {
    const body = { name: "Bad", amountOffCents: 10_00, ...terms };
    const { fields } = await staff.refused("400 invalid", "POST", "/staff/promotions", body);
    assert.doesNotMatch(fields[field], /[a-z][A-Z]/);
  }
  assert.equal((await staff.all("/staff/promotions")).length, length);
});

test("an edit from a stale view is refused, and so is any change once it has ended", async (t) => {
  const { id } = await promote(t, staff, { make: "Trabant", startsOn: "2027-06-01" });
  const path = `/staff/promotions/${id}`;
  await staff.patch(path, { endsOn: "2027-06-30", seen: { endsOn: null } });
  const stale = { endsOn: "2027-07-31", seen: { endsOn: null } };
  const { current } = await staff.refused("409 stale", "PATCH", path, stale);
  assert.deepEqual(current, { endsOn: "2027-06-30" });

  assert.equal((await staff.post(`${path}/end`)).status, "ended");
  await staff.refused("409 wrong_state", "POST", `${path}/end`);
  await staff.refused("409 wrong_state", "PATCH", path, { name: "Again" });
  const events = await staff.all(`/staff/audit-events?subjectType=promotion&subjectId=${id}`);
  assert.deepEqual(
    events.map(({ action }) => action),
    ["promotion_ended", "promotion_changed", "promotion_added"],
  );
});

test("a market that opens later joins a promotion of every city", async (t) => {
  await promote(t, staff, { make: "Yugo", amountOffCents: 50_00, name: "Everywhere" });
  await sql`insert into markets (id, name, status, center_lat, center_lng, time_zone)
    values ('reno', 'Reno', 'live', 39.5, -119.8, 'America/Los_Angeles')`.execute(ctx.db);
  const place = { name: "Midtown", address: "1 Main St", lat: 39.5, lng: -119.8 };
  const lot = await staff.post("/staff/lots", {
    ...place,
    marketId: "reno",
    opensHour: 9,
    closesHour: 17,
  });
  const car = await addCar({ make: "Yugo", lotId: lot.id });
  assert.deepEqual(await offerOn(driver, car), [400_00, "Everywhere"]);
});
