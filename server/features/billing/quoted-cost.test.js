import assert from "node:assert/strict";
import { after, test } from "node:test";
import { COMPARED_MONTHS, costOver } from "../../../rules/cost.js";
import { addMonths } from "../../../rules/days.js";
import { startServer } from "../../testing/server.js";

const server = await startServer({ DEMO_NOW: "2027-01-31T18:00:00Z" });
after(server.close);

test("a car's quoted whole cost is what keeping it that long is charged", async () => {
  const stays = [];
  for (const months of COMPARED_MONTHS) {
    for (const isDriver of [false, true]) {
      const customer = await server.approved();
      if (isDriver) await server.linked(customer);
      const [vehicle] = await customer.all(`/vehicles?marketId=chicago&driverOffer=${isDriver}`);
      const { subscription } = await server.reach("active", { customer, vehicle });
      const returnDate = addMonths(subscription.startDate, months);
      const price = { upfrontCents: vehicle.upfrontCents, monthlyCents: vehicle.shownMonthlyCents };
      stays.push({ customer, id: subscription.id, returnDate, quote: costOver(months, price) });
    }
  }

  for (const { customer, id, returnDate } of stays) {
    await customer.post(`/subscriptions/${id}/return`, { returnDate });
  }
  for (const [minute, { id, returnDate }] of stays.entries()) {
    await server.staff.post("/demo/clock", { now: `${returnDate}T18:0${minute}:00Z` });
    await server.staff.post(`/staff/subscriptions/${id}/return`);
  }
  await server.advance({ days: 40 });

  for (const { customer, quote } of stays) {
    const paid = (await customer.all("/payments")).filter(({ status }) => status === "succeeded");
    assert.equal(
      paid.reduce((sum, { amountCents }) => sum + amountCents, 0),
      quote.totalCents,
    );
  }
});

test("its averages spread the upfront fee over the stay", () => {
  assert.deepEqual(costOver(3, { upfrontCents: 899_00, monthlyCents: 600_00 }), {
    totalCents: 2699_00,
    perMonthCents: 899_67,
    perWeekCents: 207_62,
  });
});
