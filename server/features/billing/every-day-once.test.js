import assert from "node:assert/strict";
import { after, test } from "node:test";
import fc from "fast-check";
import { DateTime } from "luxon";
import { DAY, HOUR, later } from "../../clock.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-01-01T00:00:00Z", SWEEP_EVERY_MS: "86400000" });
after(server.close);
const { ctx, staff } = server;

const ZONES = [
  "America/New_York",
  "America/Los_Angeles",
  "Pacific/Honolulu",
  "Pacific/Guam",
  "America/Havana",
];

// Moving the clock directly runs nothing on the way, as when every server is down.
const pass = (milliseconds, down) =>
  down
    ? ctx.clock.moveTo(later(ctx.clock.now(), milliseconds))
    : server.advance({ minutes: milliseconds / 60_000 });

/** Worked out with luxon and whole numbers, apart from rules/billing.js. */
function expectedCents({ startDate, returnDate, monthlyCents }) {
  const [start, end] = [startDate, returnDate].map((day) => DateTime.fromISO(day, { zone: "utc" }));
  let months = 0;
  while (start.plus({ months: months + 1 }) <= end) months += 1;
  const opens = start.plus({ months });
  const used = end.diff(opens, "days").days;
  const whole = start.plus({ months: months + 1 }).diff(opens, "days").days;
  return months * monthlyCents + Math.floor((2 * monthlyCents * used + whole) / (2 * whole));
}

const stretch = (days) => fc.record({ hours: fc.nat(days * 24), down: fc.boolean() });
const story = fc.record({
  timeZone: fc.constantFrom(...ZONES),
  waitHours: fc.nat(31 * 24),
  driving: fc.array(stretch(45), { maxLength: 3 }),
  noticeDays: fc.integer({ min: 5, max: 40 }),
  untilReturn: stretch(70),
  downAfter: fc.boolean(),
});

test("every day of use is billed exactly once, whatever the dates, time zone and downtime", async () => {
  const customer = await server.approved();
  const vehicle = await server.cheapestCar(customer);

  const property = fc.asyncProperty(
    story,
    async ({ timeZone, waitHours, driving, noticeDays, untilReturn, downAfter }) => {
      await ctx.db.updateTable("markets").set({ timeZone }).where("id", "=", "chicago").execute();
      await staff.patch(`/staff/vehicles/${vehicle.id}`, { status: "available" });
      await pass(waitHours * HOUR, true);
      const { id } = (await server.reach("active", { customer, vehicle })).subscription;
      for (const { hours, down } of driving) await pass(hours * HOUR, down);
      const { today } = await customer.get(`/subscriptions/${id}`);
      const returnDate = DateTime.fromISO(today).plus({ days: noticeDays }).toISODate();
      await customer.post(`/subscriptions/${id}/return`, { returnDate });
      await pass(untilReturn.hours * HOUR, untilReturn.down);
      const returned = await staff.post(`/staff/subscriptions/${id}/return`);
      await pass(75 * DAY, downAfter);
      await pass(0, false);

      const charges = (await customer.all("/payments"))
        .filter((payment) => payment.subscriptionId === id && payment.kind === "monthly")
        .sort((a, b) => a.fromDate.localeCompare(b.fromDate));
      assert.ok(charges.every(({ status }) => status === "succeeded"));
      assert.deepEqual(
        [...charges.map(({ fromDate }) => fromDate), returned.returnDate],
        [returned.startDate, ...charges.map(({ untilDate }) => untilDate)],
      );
      assert.equal(
        charges.reduce((sum, { amountCents }) => sum + amountCents, 0),
        expectedCents(returned),
      );
    },
  );
  await fc.assert(property, { seed: 31, numRuns: 25, endOnFailure: true });
});
