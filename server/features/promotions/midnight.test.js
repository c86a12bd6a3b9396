import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { addDays } from "../../../rules/days.js";
import { dayIn, later, midnightIn, MINUTE } from "../../clock.js";
import { ON_POSTGRES } from "../../testing/database.js";
import { offerOn, plainCar, promote } from "../../testing/promotions.js";
import { startServer } from "../../testing/server.js";

// No sweep runs by itself, so moving the clock directly is like waking after downtime.
const server = await startServer({ DEMO_NOW: "2027-03-12T18:00:00Z", SWEEP_EVERY_MS: "86400000" });
after(() => server.close());

const { staff, ctx } = server;
const today = () => dayIn("America/Denver", ctx.clock.now());
const midnightAfter = (day) => midnightIn("America/Denver", addDays(day, 1));
const rowPrice = async ({ id }) =>
  (await ctx.db.selectFrom("vehicles").selectAll().where("id", "=", id).executeTakeFirst())
    .linkedMonthlyCents;

test("it starts and ends at each market's own midnight, across a change of clocks", async (t) => {
  const cars = [];
  for (const marketId of ["boston", "seattle"]) {
    cars.push(await plainCar(server, marketId, { model: "Coast" }));
  }
  const days = { startsOn: "2027-03-14", endsOn: "2027-03-14" };
  const { id } = await promote(t, staff, { model: "Coast", ...days });
  for (const [now, status, ...prices] of [
    ["2027-03-14T04:59:00Z", "scheduled", 450_00, 450_00],
    ["2027-03-14T05:00:00Z", "running", 420_00, 450_00],
    ["2027-03-14T08:00:00Z", "running", 420_00, 420_00],
    ["2027-03-15T03:59:00Z", "running", 420_00, 420_00],
    ["2027-03-15T04:00:00Z", "running", 450_00, 420_00],
    ["2027-03-15T07:00:00Z", "ended", 450_00, 450_00],
  ]) {
    await server.moveClock(now);
    assert.deepEqual(await Promise.all(cars.map(rowPrice)), prices, now);
    assert.equal((await staff.get(`/staff/promotions/${id}`)).status, status, now);
  }
});

test("after downtime, a driver's first call has the prices of today", async (t) => {
  const [driver, car] = [await server.linked(), await plainCar(server, "denver")];
  const [first, last] = [addDays(today(), 2), addDays(today(), 3)];
  await promote(t, staff, { make: car.make, name: "Gone", percentOff: 20, endsOn: today() });
  await promote(t, staff, { make: car.make, name: "Missed", startsOn: first, endsOn: first });
  await promote(t, staff, { make: car.make, name: "Now", amountOffCents: 10_00, startsOn: last });
  const listed = async () =>
    (await driver.all("/vehicles?marketId=denver")).find(({ id }) => id === car.id).offerName;
  assert.equal(await listed(), "Gone");
  await ctx.clock.moveTo(midnightAfter(first));
  assert.equal(await listed(), "Now");
  assert.deepEqual(await offerOn(driver, car), [440_00, "Now"]);
});

test("a Start never gets an ended price, even from a row that a crash left behind", async (t) => {
  const [driver, car] = [await server.linked(), await plainCar(server, "denver")];
  const { id } = await promote(t, staff, { make: car.make });
  const now = ctx.clock.now();
  const halfEnded = { endedAt: now, runningIn: [], dueAt: later(now, MINUTE) };
  await ctx.db.updateTable("promotions").set(halfEnded).where("id", "=", id).execute();
  assert.equal(await rowPrice(car), 420_00);

  const seen = { vehicleId: car.id, monthlyCents: 420_00 };
  const error = await driver.refused("409 price_changed", "POST", "/subscriptions", seen);
  assert.equal(error.monthlyCents, 450_00);
  await server.advance({ minutes: 1 });
  assert.equal(await rowPrice(car), 450_00);
});

describe("two servers on one PostgreSQL", ON_POSTGRES, () => {
  const ROUNDS = 12;
  // The head start moves from the first to the second as the rounds go by.
  const race = (round, first, second) =>
    Promise.all([setTimeout(round * 4).then(first), setTimeout((ROUNDS - round) * 4).then(second)]);

  async function secondServer(t) {
    const second = await startServer(server.env);
    t.after(() => second.close());
    return second;
  }

  const ENDINGS = {
    "by staff": async (second, { id }) =>
      new Date((await second.staff.post(`/staff/promotions/${id}/end`)).endedAt),
    async "at midnight"(second, { endsOn }) {
      await second.moveClock(midnightAfter(endsOn).toISOString());
      return midnightAfter(endsOn);
    },
  };

  for (const [how, end] of Object.entries(ENDINGS)) {
    test(`a Start racing an end ${how} gets the price that it agreed to, or nothing`, async (t) => {
      const second = await secondServer(t);
      const car = await plainCar(server, "denver");
      for (let round = 0; round < ROUNDS; round += 1) {
        await server.moveClock(later(midnightAfter(today()), -5 * MINUTE).toISOString());
        const driver = await server.linked();
        const terms = { name: "Race", make: car.make, amountOffCents: 30_00, endsOn: today() };
        const promotion = await staff.post("/staff/promotions", { ...terms, marketId: "denver" });
        const seen = { vehicleId: car.id, monthlyCents: 420_00 };
        const [{ status, body }, endedAt] = await race(
          round,
          () => driver.send("POST", "/subscriptions", seen),
          () => end(second, promotion),
        );

        const drafts = await driver.all("/subscriptions");
        if (status === 200) {
          assert.deepEqual([drafts[0].monthlyCents, drafts[0].offerName], [420_00, "Race"]);
          assert.ok(new Date(drafts[0].createdAt) <= endedAt);
          await driver.post(`/subscriptions/${body.id}/cancel`);
        } else {
          assert.deepEqual([body.error.code, body.error.monthlyCents], ["price_changed", 450_00]);
          assert.deepEqual(drafts, []);
        }
        assert.deepEqual(await offerOn(driver, car), [450_00, null]);
        await server.advance({ minutes: 10 });
      }
    });
  }

  test("a car that changes as a promotion starts is not missed by it", async (t) => {
    const second = await secondServer(t);
    const car = await plainCar(server, "denver");
    let starting;
    await second.ctx.db.transaction().execute(async (trx) => {
      await trx.updateTable("vehicles").set({ model: "Late" }).where("id", "=", car.id).execute();
      starting = promote(t, staff, { model: "Late" });
      await Promise.race([starting, setTimeout(300)]);
    });
    await starting;
    assert.equal(await rowPrice(car), 420_00);
  });
});
