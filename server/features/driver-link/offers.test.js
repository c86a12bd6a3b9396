import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { priceFor } from "../../../rules/price.js";
import { offeredCar } from "../../testing/partner.js";
import { startServer } from "../../testing/server.js";
import { shownPriceColumn } from "../catalog/vehicles.js";

const server = await startServer();
after(() => server.close());

const driver = await server.linked();
const idsOf = (cars) => cars.map(({ id }) => id);
const ascending = (numbers) => numbers.toSorted((a, b) => a - b);

test("the column that SQL sorts by is the price rule's answer", async () => {
  const { id } = await server.cheapestCar(driver, "seattle");
  const prices = fc.integer({ min: 2, max: 100_000_00 }).chain((monthlyCents) =>
    fc.record({
      monthlyCents: fc.constant(monthlyCents),
      driverMonthlyCents: fc.option(fc.integer({ min: 1, max: monthlyCents - 1 })),
    }),
  );
  const agrees = fc.asyncProperty(prices, fc.boolean(), async (price, linked) => {
    const update = server.ctx.db.updateTable("vehicles").set(price).where("id", "=", id);
    const row = await update.returningAll().executeTakeFirst();
    assert.equal(row[shownPriceColumn(linked)], priceFor(price, linked).monthlyCents);
  });
  await fc.assert(agrees, { seed: 4, numRuns: 100 });
});

test("a driver price is above zero and below the standard price", async () => {
  const { id, monthlyCents, driverMonthlyCents } = await offeredCar(driver);
  for (const change of [
    { driverMonthlyCents: 0 },
    { driverMonthlyCents: monthlyCents },
    { monthlyCents: driverMonthlyCents },
  ]) {
    await server.staff.refused("400 invalid", "PATCH", `/staff/vehicles/${id}`, change);
  }
});

test("sort, price filter, offer filter and lot counts follow the driver's price", async () => {
  const cars = await driver.all("/vehicles?marketId=chicago");
  const shown = cars.map((car) => car.shownMonthlyCents);
  assert.deepEqual(shown, ascending(shown));
  assert.deepEqual(
    shown,
    cars.map((car) => priceFor(car, true).monthlyCents),
  );

  const filters = "marketId=chicago&maxCents=50000&driverOffer=true";
  const matching = cars.filter((car) => car.driverOffer && car.shownMonthlyCents <= 500_00);
  assert.ok(matching.some((car) => car.monthlyCents > 500_00));
  assert.deepEqual(await driver.all(`/vehicles?${filters}`), matching);
  for (const lot of await driver.all(`/lots?${filters}`)) {
    const here = matching.filter(({ lotId }) => lotId === lot.id);
    assert.equal(lot.vehicleCount, here.length);
    assert.equal(lot.fromCents, here[0]?.shownMonthlyCents ?? null);
  }
});

test("offers within the limit come first, then by saving, page by page", async () => {
  const offers = [];
  let page = { nextCursor: "" };
  while (page.nextCursor !== null) {
    page = await driver.get(`/driver-offers?marketId=chicago&limit=3&cursor=${page.nextCursor}`);
    offers.push(...page.items);
  }
  const badged = await driver.all("/vehicles?marketId=chicago&driverOffer=true");
  assert.deepEqual(idsOf(offers).sort(), idsOf(badged).sort());
  assert.equal(page.total, offers.length);

  const savingsOf = (cars) =>
    ascending(cars.map((car) => car.monthlyCents - car.driverMonthlyCents));
  const within = offers.filter((offer) => offer.driverMonthlyCents <= 500_00);
  const over = offers.filter((offer) => !within.includes(offer));
  assert.ok(savingsOf(over).at(-1) > savingsOf(within).at(-1));
  assert.deepEqual(
    offers.map((offer) => offer.savingCents),
    [...savingsOf(within).reverse(), ...savingsOf(over).reverse()],
  );
  const affordable = await driver.get("/driver-offers?marketId=chicago&maxCents=50000");
  assert.deepEqual([affordable.items, affordable.total], [within, within.length]);
});

test("an offer that brings a car within the limit is marked, and only a driver can start it", async () => {
  const { id } = await server.cheapestCar(driver, "denver");
  const price = { monthlyCents: 500_01, driverMonthlyCents: 500_00 };
  await server.staff.patch(`/staff/vehicles/${id}`, price);
  const offerTo = async (viewer) =>
    (await viewer.all("/driver-offers?marketId=denver")).find((offer) => offer.id === id);

  const { unlockedByOffer, savingCents, weeklyCents } = await offerTo(driver);
  assert.deepEqual([unlockedByOffer, savingCents, weeklyCents], [true, 1, 115_38]);
  const unapproved = await server.linked(await server.signUp());
  assert.equal((await offerTo(unapproved)).unlockedByOffer, false);

  const shopper = await server.approved();
  await shopper.refused("409 over_limit", "POST", "/subscriptions", { vehicleId: id });
  assert.equal((await server.draft(await server.linked(shopper), { id })).monthlyCents, 500_00);
  assert.equal(await offerTo(driver), undefined);
});

test("whoever is not linked gets no offer, also right after a driver asked the same", async () => {
  const shopper = await server.approved();
  for (const path of [
    "/driver-offers?marketId=dallas",
    "/vehicles?marketId=dallas&driverOffer=true",
  ]) {
    assert.ok((await driver.get(path)).total > 0);
    assert.deepEqual(await shopper.get(path), { items: [], nextCursor: null, total: 0 });
  }
});

test("anyone may see a market's largest saving, on a car that can be started", async () => {
  const largest = async () =>
    (await server.guest.all("/markets")).find(({ id }) => id === "nashville").maxDriverSavingCents;
  const offers = await driver.all("/driver-offers?marketId=nashville");
  for (const { id, savingCents } of offers.toSorted((a, b) => b.savingCents - a.savingCents)) {
    assert.equal(await largest(), savingCents);
    await server.staff.patch(`/staff/vehicles/${id}`, { status: "in_service" });
  }
  assert.equal(await largest(), null);
});

test("the preview of unlinking names the saved cars that go up, and the hold that stays", async () => {
  const customer = await server.linked(await server.approved({ marketId: "boston" }));
  const cars = await customer.all("/vehicles?marketId=boston");
  const [held, saved, ...others] = cars.filter(({ driverOffer }) => driverOffer);
  for (const { id } of [held, saved, cars.find(({ driverOffer }) => !driverOffer)]) {
    await customer.put(`/saved-vehicles/${id}`);
  }
  await server.draft(customer, held);

  const preview = await customer.get("/driver-link/unlink-preview");
  assert.equal(preview.offerCount, others.length + 1);
  assert.deepEqual(idsOf(preview.savedOffers), [saved.id]);
  assert.equal(preview.subscription.monthlyCents, held.driverMonthlyCents);

  await customer.delete("/driver-link");
  const unlinked = await customer.get("/driver-link/unlink-preview");
  assert.deepEqual(unlinked, { ...preview, offerCount: 0, savedOffers: [] });
});

test("linking reprices no hold, and offers a restart that needs a new signature", async () => {
  const vehicle = await offeredCar(driver, "houston");
  const { customer, subscription } = await server.reach("signed", { vehicle });
  assert.equal(subscription.restartMonthlyCents, null);
  await server.linked(customer);

  const same = await server.draft(customer, vehicle);
  assert.deepEqual(
    [same.id, same.monthlyCents, same.restartMonthlyCents],
    [subscription.id, vehicle.monthlyCents, vehicle.driverMonthlyCents],
  );
  const restarted = await customer.post("/subscriptions", { vehicleId: vehicle.id, replace: true });
  assert.deepEqual(
    [restarted.state, restarted.monthlyCents],
    ["draft", vehicle.driverMonthlyCents],
  );
  const { text } = await customer.get(`/subscriptions/${restarted.id}/contract`);
  assert.match(text, /Driver price: Locked for the life of this subscription. It saves \$\d+/);
});
