// Plays every cell of the table in docs/driver-link.md, so that the manual cannot be wrong.
import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { addDays } from "../../../rules/days.js";
import { dayIn, later, midnightIn, MINUTE } from "../../clock.js";
import { plainCar } from "../../testing/promotions.js";
import { startServer } from "../../testing/server.js";

const manual = fs.readFileSync(new URL("../../../docs/driver-link.md", import.meta.url), "utf8");
const [[, ...headings], , ...rows] = manual
  .match(/^\| Event .*(\n\|.*)+/m)[0]
  .split("\n")
  .map((line) => line.split(/\s*\|\s*/).slice(1, -1));
const COLUMNS = headings.map((heading) => heading.toLowerCase().split(", "));
const MOMENTS = COLUMNS.flat();
const JOURNEY = ["browsing", "draft", "signed", "paid", "scheduled", "active", "returning"];

const server = await startServer();
after(() => server.close());

const setStatus = ({ customer }, status, notify) =>
  server.setPartnerAccount(customer.partner.email, { status, notify });
const setOffer = ({ vehicle }, driverMonthlyCents) =>
  server.staff.patch(`/staff/vehicles/${vehicle.id}`, { driverMonthlyCents });

const promote = ({ vehicle }, terms) =>
  server.staff.post("/staff/promotions", {
    name: "Spring",
    make: vehicle.make,
    amountOffCents: 70_00,
    ...terms,
  });

// What happens to one driver.
const OWN_EVENTS = {
  Link: ({ customer }) => server.linked(customer),
  Unlink: ({ customer }) => customer.delete("/driver-link"),
  "Revoked, by webhook": (cell) => setStatus(cell, "revoked"),
  "Revoked, silently": (cell) => setStatus(cell, "revoked", false),
  async "Revoked, then linked again"(cell) {
    await setStatus(cell, "revoked");
    await setStatus(cell, "active");
    await cell.customer.post("/driver-link", cell.customer.partner);
  },
  "Offer changed to $380": (cell) => setOffer(cell, 380_00),
  "Offer withdrawn": (cell) => setOffer(cell, null),
  "Promotion edited to $90 off": ({ promotion }) =>
    server.staff.patch(`/staff/promotions/${promotion.id}`, { amountOffCents: 90_00 }),
  "Promotion overlapped by 30% off": (cell) =>
    promote(cell, { amountOffCents: null, percentOff: 30 }),
  "Promotion's car goes to $460": ({ vehicle }) =>
    server.staff.patch(`/staff/vehicles/${vehicle.id}`, { monthlyCents: 460_00 }),
};

// What happens at midnight. Each answers the promotion's days, given the day that then ends.
const MIDNIGHT_EVENTS = {
  "Promotion starts": (day) => ({ startsOn: addDays(day, 1) }),
  "Promotion ends": (day) => ({ endsOn: day }),
};

// What happens to everyone. Each begins days ahead, since a hold lasts only 30 minutes.
const OUTAGE_DAYS = { "Partner outage": 2, "Link lapses": 7 };

const STEPS = {
  draft: ({ customer, vehicle }) => server.draft(customer, vehicle),
  signed: ({ customer, subscription }) => server.sign(customer, subscription),
  paid: ({ customer, subscription }) => server.pay(customer, subscription),
  scheduled: ({ customer, subscription }) => server.schedule(customer, subscription),
  active: ({ subscription }) =>
    server.staff.post(`/staff/subscriptions/${subscription.id}/handover`),
  returning: ({ customer, subscription: { id, today } }) =>
    customer.post(`/subscriptions/${id}/return`, { returnDate: addDays(today, 45) }),
};

async function carryOn(cell, state) {
  const from = JOURNEY.indexOf(cell.subscription?.state ?? "browsing");
  for (const next of JOURNEY.slice(from + 1, JOURNEY.indexOf(state) + 1)) {
    cell.subscription = await STEPS[next](cell);
  }
}

async function prepareRow(event, market) {
  // A few minutes ahead, so that ten minutes before its end have not yet passed.
  const day = dayIn(market.timeZone, later(server.ctx.clock.now(), 20 * MINUTE));
  const cells = [];
  for (const moment of MOMENTS) {
    const vehicle = await plainCar(server, market.id, { driverMonthlyCents: 400_00 });
    const customer = await (event === "Link" ? server.approved() : server.linked());
    const promotion =
      event.startsWith("Promotion") && (await promote({ vehicle }, MIDNIGHT_EVENTS[event]?.(day)));
    cells.push({ moment, vehicle, customer, promotion });
  }
  if (event in MIDNIGHT_EVENTS) {
    await server.moveClock(later(midnightIn(market.timeZone, addDays(day, 1)), -10 * MINUTE));
  }
  return cells;
}

async function playRow(event, market) {
  const cells = await prepareRow(event, market);
  const days = OUTAGE_DAYS[event];
  if (days) {
    await server.setPartnerOutage(true);
    await server.advance({ days, minutes: -10 });
  }
  for (const cell of cells) await carryOn(cell, cell.moment);
  const happen = OWN_EVENTS[event];
  await (happen ? Promise.all(cells.map(happen)) : server.advance({ minutes: 10 }));
  for (const cell of cells) {
    cell.shown = (await cell.customer.get(`/vehicles/${cell.vehicle.id}`)).shownMonthlyCents;
    await carryOn(cell, "active");
  }
  await server.setPartnerOutage(false);
  return cells;
}

async function pricesOf({ customer, subscription, shown }) {
  const { monthlyCents } = await customer.get(`/subscriptions/${subscription.id}`);
  const charges = (await customer.all("/payments")).filter(({ kind }) => kind === "monthly");
  assert.equal(charges.at(-1).status, "succeeded");
  return [shown, monthlyCents, charges.at(-1).amountCents].map((cents) => cents / 100).join(" / ");
}

test("the price shown, drafted and charged, for every event at every moment", async (t) => {
  const events = [OUTAGE_DAYS, MIDNIGHT_EVENTS, OWN_EVENTS].flatMap(Object.keys);
  assert.deepEqual(rows.map(([event]) => event).sort(), events.toSorted());
  const markets = (await server.guest.all("/markets")).filter(({ status }) => status === "live");
  const played = {};
  for (const [at, event] of events.entries()) {
    played[event] = await playRow(event, markets[at % markets.length]);
  }
  await server.advance({ days: 32 });

  for (const [event, ...cells] of rows) {
    const expected = COLUMNS.flatMap((moments, at) => moments.map(() => cells[at]));
    await t.test(event, async () =>
      assert.deepEqual(await Promise.all(played[event].map(pricesOf)), expected),
    );
  }
});
