import assert from "node:assert/strict";
import { test } from "node:test";
import { isValidDriverPrice } from "../rules/price.js";
import { BODY_TYPES } from "../rules/vehicle.js";
import { drawCar } from "./cars/draw-car.js";
import { demoFleet } from "./fleet.js";

const LIMIT = 500_00;
const { lots, vehicles } = demoFleet();
const marketIds = [...new Set(lots.map((lot) => lot.marketId))];

test("the fleet is the same each time, and its ids and VINs are unique", () => {
  assert.deepEqual(demoFleet(), { lots, vehicles });
  assert.equal(marketIds.length, 14);
  assert.equal(new Set(lots.map((lot) => lot.id)).size, lots.length);
  assert.equal(new Set(vehicles.map((car) => car.vin)).size, vehicles.length);
  for (const { vin } of vehicles) assert.match(vin, /^[A-HJ-NPR-Z\d]{17}$/);
});

test("every market has the prices that show the limit and the driver offers", () => {
  for (const marketId of marketIds) {
    const cars = vehicles.filter((car) => car.marketId === marketId);
    const affordable = cars.filter((car) => car.monthlyCents <= LIMIT);
    const offers = cars.filter((car) => car.driverMonthlyCents !== null);
    assert.ok(cars.length >= 24 && affordable.length >= 12, marketId);
    assert.ok(offers.filter((car) => car.monthlyCents <= LIMIT).length >= 6, marketId);
    assert.ok(
      cars.some((car) => car.monthlyCents === 600_00 && !offers.includes(car)),
      marketId,
    );
    assert.ok(
      offers.some((car) => car.monthlyCents > LIMIT && car.driverMonthlyCents <= LIMIT),
      marketId,
    );
    assert.ok(offers.every((car) => isValidDriverPrice(car.driverMonthlyCents, car.monthlyCents)));
    assert.ok(cars.every((car) => (car.driverMonthlyCents ?? car.monthlyCents) >= 150_00));
    assert.deepEqual(new Set(cars.map((car) => car.bodyType)), new Set(BODY_TYPES));
  }
});

test("every car stands at a lot of its market, and every lot has cars", () => {
  const place = (marketId, lotId) => `${marketId} ${lotId}`;
  assert.deepEqual(
    new Set(vehicles.map((car) => place(car.marketId, car.lotId))),
    new Set(lots.map((lot) => place(lot.marketId, lot.id))),
  );
});

test("every photo can be drawn", () => {
  for (const photo of new Set(vehicles.flatMap((car) => car.photos))) {
    const [, ...names] = /^\/demo\/cars\/(\w+)-(\w+)-(\w+)\.svg$/.exec(photo);
    assert.ok(drawCar(...names), photo);
  }
});
