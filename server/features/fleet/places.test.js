import assert from "node:assert/strict";
import { after, test } from "node:test";
import { namesMarket } from "../../../rules/markets.js";
import { fleetFile, fleetRow, sendFleet } from "../../testing/fleet.js";
import { startServer } from "../../testing/server.js";

// A Monday.
const server = await startServer({ DEMO_NOW: "2027-03-01T16:00:00Z" });
after(server.close);
const { staff, guest } = server;

const HOURS = { address: "1 Main St", opensHour: 9, closesHour: 17 };
const IN_CHICAGO = { ...HOURS, marketId: "chicago", lat: 41.9, lng: -87.6 };
const fieldAtFault = async (...call) =>
  Object.keys((await staff.refused("400 invalid", ...call)).fields).join();

test("a typed place names a market however it is spelled", () => {
  for (const [typed, name, expected] of [
    [" denver ", "Denver", true],
    ["Dallas Texas", "Dallas", true],
    ["San Francisco, CA", "San Francisco Bay Area", true],
    ["Saint Louis MO", "St. Louis", true],
    ["san jose", "San José", true],
    ["Portland, Oregon", "Portland, OR", true],
    ["Portland, ME", "Portland, OR", false],
    ["San", "San Diego", false],
    ["Austintown", "Austin", false],
    ["", "Austin", false],
  ]) {
    assert.equal(namesMarket(typed, { name }), expected, typed);
  }
});

test("an added market tells whoever typed its name, and can go back to coming soon", async () => {
  const [first, second, elsewhere] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  await first.post("/waitlist", { marketId: null, area: "St. Louis" });
  await second.post("/waitlist", { marketId: null, area: "st. louis" });
  await second.post("/waitlist", { marketId: null, area: "Saint Louis, MO" });
  await elsewhere.post("/waitlist", { marketId: null, area: "Boise" });
  const counts = async () =>
    (await staff.all("/staff/waitlist-areas")).map(({ waitlistCount }) => waitlistCount);
  assert.deepEqual(await counts(), [2, 1, 1]);

  const place = { centerLat: 38.63, centerLng: -90.2, timeZone: "America/Chicago" };
  const market = { ...place, name: "St. Louis" };
  for (const wrong of [{ centerLng: 90.2 }, { timeZone: "Central" }, { name: "…" }]) {
    const field = await fieldAtFault("POST", "/staff/markets", { ...market, ...wrong });
    assert.deepEqual([field], Object.keys(wrong));
  }
  const { id, status } = await staff.post("/staff/markets", market);
  assert.deepEqual([id, status], ["st-louis", "coming_soon"]);
  await staff.refused("409 market_name_taken", "PATCH", "/staff/markets/austin", {
    name: "st louis",
  });

  await staff.post("/staff/lots", { ...HOURS, marketId: id, name: "Arch", lat: 38.6, lng: -90.2 });
  await sendFleet(staff, fleetFile([fleetRow({ market: "St. Louis", lot: "Arch" })]));
  assert.equal((await staff.post(`/staff/markets/${id}/launch`)).notified, 2);
  assert.equal((await second.all("/notifications")).length, 1);
  assert.deepEqual(await counts(), [1]);

  const [car] = await guest.all(`/vehicles?marketId=${id}`);
  await staff.post(`/staff/markets/${id}/pause`);
  assert.deepEqual(await guest.all(`/vehicles?marketId=${id}`), []);
  const shopper = await server.approved();
  await shopper.refused("409 vehicle_unavailable", "POST", "/subscriptions", { vehicleId: car.id });
});

test("a lot must be near its market", async () => {
  const lot = { ...IN_CHICAGO, name: "Misplaced" };
  const { message } = await staff.refused("400 invalid", "POST", "/staff/lots", {
    ...lot,
    lng: 87.6,
  });
  assert.match(message, /-87\.6/);
  const { id } = await staff.post("/staff/lots", lot);
  assert.equal(await fieldAtFault("PATCH", `/staff/lots/${id}`, { lat: 14.9 }), "lat");
});

test("a lot that closes on Sundays has no slots then, and takes a Sunday's return the day before", async () => {
  const lot = await staff.post("/staff/lots", { ...IN_CHICAGO, name: "Weekly", closedDays: [0] });
  assert.equal(lot.hours, "9 AM – 5 PM, closed Sun");
  const { customer, subscription } = await server.reach("active");
  async function daysOf(kind, lotId) {
    const choice = new URLSearchParams({ subscriptionId: subscription.id, kind, lotId });
    return [...new Set((await customer.all(`/slots?${choice}`)).map(({ day }) => day))];
  }
  assert.deepEqual((await daysOf("maintenance", lot.id)).slice(5, 7), ["2027-03-06", "2027-03-08"]);

  await customer.post(`/subscriptions/${subscription.id}/return`, { returnDate: "2027-03-14" });
  assert.deepEqual(await daysOf("return", lot.id), ["2027-03-13"]);
  assert.deepEqual(await daysOf("return", subscription.vehicle.lotId), ["2027-03-14"]);
  const never = { closedDays: [0, 1, 2, 3, 4, 5, 6] };
  assert.equal(await fieldAtFault("PATCH", `/staff/lots/${lot.id}`, never), "closedDays");
});

test("a car and then its lot are retired, and neither is offered again", async () => {
  const lot = await staff.post("/staff/lots", { ...IN_CHICAGO, name: "Mistake" });
  const file = () => fleetFile([fleetRow({ lot: "Mistake" })]);
  const [car] = (await sendFleet(staff, file())).body.vehicles;
  const [lotPath, carPath] = [`/staff/lots/${lot.id}`, `/staff/vehicles/${car.id}`];
  await staff.refused("409 wrong_state", "PATCH", lotPath, { retired: true });
  await staff.patch(carPath, { status: "retired" });
  await staff.patch(lotPath, { retired: true });

  const lists = async (caller, path, { id }) => (await caller.all(path)).some((it) => it.id === id);
  assert.equal(await lists(guest, "/lots?marketId=chicago", lot), false);
  assert.equal(await lists(guest, "/vehicles?marketId=chicago", car), false);
  assert.equal(await lists(staff, "/staff/vehicles?marketId=chicago", car), false);
  assert.equal(await lists(staff, `/staff/vehicles?q=${car.vin}`, car), true);
  const { customer, subscription } = await server.reach("paid");
  const slots = `/slots?subscriptionId=${subscription.id}&kind=pickup&lotId=${lot.id}`;
  assert.deepEqual(await customer.all(slots), []);
  assert.equal((await sendFleet(staff, file())).status, 422);
  assert.equal(await fieldAtFault("PATCH", carPath, { status: "available" }), "lotId");
  await staff.refused("409 wrong_state", "PATCH", `/staff/vehicles/${subscription.vehicleId}`, {
    status: "retired",
  });
});
