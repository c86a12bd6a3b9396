import assert from "node:assert/strict";
import { after, test } from "node:test";
import sharp from "sharp";
import { newVin } from "../../testing/fleet.js";
import { blankPhoto } from "../../testing/journeys.js";
import { addCars } from "../../testing/large-fleet.js";
import { startServer } from "../../testing/server.js";

const server = await startServer();
after(server.close);
const { staff, guest } = server;

const [lot] = await staff.all("/staff/lots?marketId=seattle");
const LOT = {
  name: "Riverside",
  address: "1 Main St",
  lat: 30.2,
  lng: -97.7,
  opensHour: 10,
  closesHour: 12,
};

const carBody = (changes) => ({
  vin: newVin(),
  lotId: lot.id,
  make: "Škoda",
  model: "Octavia",
  year: 2024,
  mileage: 10,
  bodyType: "wagon",
  upfrontCents: 0,
  monthlyCents: 400_00,
  ...changes,
});
const addCar = (changes) => staff.post("/staff/vehicles", carBody(changes));
const actionsOn = async (id) =>
  (await staff.all(`/staff/audit-events?subjectId=${id}`)).map(({ action }) => action);

test("a car is added, found by any word or the end of its VIN, and moved", async () => {
  const car = await addCar({ vin: "tmbjj7ne5r0987654" });
  assert.deepEqual(
    [car.vin, car.marketId, car.status],
    ["TMBJJ7NE5R0987654", "seattle", "available"],
  );
  for (const q of ["skoda oct", "OCTAVIA 2024", "tmbjj7", "987654"]) {
    assert.deepEqual(await staff.all(`/staff/vehicles?q=${q}`), [car], q);
  }
  const [elsewhere] = await staff.all("/staff/lots?q=love field");
  const moved = await staff.patch(`/staff/vehicles/${car.id}`, { lotId: elsewhere.id });
  assert.equal(moved.marketId, "dallas");
  await staff.patch(`/staff/vehicles/${car.id}`, { mileage: car.mileage });
  assert.deepEqual(await actionsOn(car.id), ["vehicle_changed", "vehicle_added"]);
});

test("staff find a plate in any spelling, and shoppers never see it", async () => {
  const car = await addCar({ plate: "7KQO-418", trim: "Sportline" });
  assert.equal(car.plate, "7KQO-418");
  for (const q of ["7KQO-418", "7kqo418", "7 kqo 418", "7.KQ0·418", "octavia sportl"]) {
    assert.deepEqual(await staff.all(`/staff/vehicles?q=${q}`), [car], q);
  }
  for (const q of ["7kq", "'\\!", "%23"]) {
    assert.deepEqual(await staff.all(`/staff/vehicles?q=${q}`), [], q);
  }
  const shown = [
    await guest.get(`/vehicles/${car.id}`),
    await guest.all("/vehicles?marketId=seattle"),
  ];
  assert.doesNotMatch(JSON.stringify(shown), /plate|7KQO/);
});

test("a customer is told the plate once they have paid, and follows a new one", async () => {
  const plateAt = async (state) => {
    const vehicle = await addCar({ plate: "OLD 111" });
    const { customer, subscription } = await server.reach(state, { vehicle });
    await staff.patch(`/staff/vehicles/${vehicle.id}`, { plate: "NEW 222" });
    const told = [
      await customer.get(`/subscriptions/${subscription.id}`),
      await customer.get("/standing"),
    ];
    return JSON.stringify(told).match(/OLD 111|NEW 222/g);
  };
  assert.equal(await plateAt("signed"), null);
  assert.deepEqual(await plateAt("paid"), ["NEW 222", "NEW 222"]);
});

test("a fuel is kept as typed, and read as one of five kinds", async () => {
  const spellings = {
    gasoline: ["Gas", "GASOLINE FUEL", "Premium Unleaded", "Flex Fuel", "petrol"],
    hybrid: ["hybrid", "Gas/Electric Hybrid", "Gasoline / Electric", "HEV"],
    "plug-in hybrid": ["Plug-in hybrid", "PHEV", "Plug-In Electric/Gas", "PLUGIN_HYBRID"],
    electric: ["Electric", "EV", "Battery electric", "Electric Fuel System"],
    diesel: ["Diesel Fuel", "Biodiesel"],
    null: ["Hydrogen", "Compressed natural gas", null],
  };
  const { id } = await addCar();
  for (const [kind, fuels] of Object.entries(spellings)) {
    for (const fuel of fuels) {
      await staff.patch(`/staff/vehicles/${id}`, { fuel });
      const car = await guest.get(`/vehicles/${id}`);
      assert.deepEqual([car.fuel, String(car.fuelKind)], [fuel, kind]);
    }
  }
});

test("a bad car is refused, naming its field", async () => {
  const { vin } = await addCar();
  const refusals = [
    ["409 vin_taken", { vin: vin.toLowerCase() }],
    ["400 invalid", { vin: "short" }],
    ["400 invalid", { driverMonthlyCents: 400_00 }],
    ["400 invalid", { lotId: "00000000-0000-4000-8000-000000000000" }],
    ["400 invalid", { status: "held" }],
  ];
  for (const [expected, change] of refusals) {
    const { fields } = await staff.refused(expected, "POST", "/staff/vehicles", carBody(change));
    assert.deepEqual(Object.keys(fields), Object.keys(change));
  }
  const { subscription } = await server.reach("draft");
  await staff.refused("409 wrong_state", "PATCH", `/staff/vehicles/${subscription.vehicleId}`, {
    status: "available",
  });
});

test("a photo is public, unchanging, and served at the width asked for", async () => {
  const form = new FormData();
  form.set("file", new Blob([await blankPhoto(2000, 1250)]), "car.jpg");
  const path = (await staff.post("/staff/photos", form)).url.replace("/api", "");
  for (const [query, width] of [
    ["?w=160", 160],
    ["?w=500", 960],
    ["?w=9000", 1600],
    ["", 1600],
  ]) {
    const { body, headers } = await guest.send("GET", path + query);
    assert.equal((await sharp(body).metadata()).width, width);
    assert.match(headers.get("cache-control"), /immutable/);
  }
  const customer = await server.signUp();
  const { ref } = (await customer.upload(await blankPhoto())).body;
  await guest.refused("404 not_found", "GET", `/photos/${ref}`);
});

test("a price below the car's own offer is refused, saying what to do", async () => {
  const { id } = await addCar({ monthlyCents: 450_00, driverMonthlyCents: 400_00 });
  const path = `/staff/vehicles/${id}`;
  const { fields } = await staff.refused("400 invalid", "PATCH", path, { monthlyCents: 390_00 });
  assert.match(fields.monthlyCents, /driver price is \$400\. Lower or clear that too/);
  const lowered = await staff.patch(path, { monthlyCents: 390_00, driverMonthlyCents: null });
  assert.deepEqual([lowered.monthlyCents, lowered.driverOffer], [390_00, false]);
});

test("a search with many matches finds the same cars as one with few", async () => {
  await addCars(server.ctx.db, 1200, { marketId: "boston" });
  const cars = await staff.all("/staff/vehicles?marketId=boston");
  for (const start of ["ZZ", "ZZ0000000000010"]) {
    const expected = cars.filter(({ vin }) => vin.startsWith(start));
    assert.ok(expected.length > 0);
    assert.deepEqual(await staff.all(`/staff/vehicles?q=${start}`), expected);
  }
});

test("slots follow a lot's hours", async () => {
  const inChicago = { ...LOT, marketId: "chicago", lat: 41.9, lng: -87.6 };
  const added = await staff.post("/staff/lots", inChicago);
  await staff.refused("409 lot_name_taken", "POST", "/staff/lots", {
    ...inChicago,
    name: "riverside ",
  });
  await staff.refused("400 invalid", "PATCH", `/staff/lots/${added.id}`, { opensHour: 12 });
  const changed = await staff.patch(`/staff/lots/${added.id}`, { closesHour: 13 });
  assert.equal(changed.hours, "Daily 10 AM – 1 PM");
  const { customer, subscription } = await server.reach("paid");
  const slots = await customer.all(
    `/slots?subscriptionId=${subscription.id}&kind=pickup&lotId=${added.id}`,
  );
  assert.deepEqual([...new Set(slots.map(({ time }) => time))].sort(), [
    "10:00 AM",
    "11:00 AM",
    "12:00 PM",
  ]);
});

test("a market goes live once it has a lot, and tells only its own waitlist, once", async () => {
  const [waiting, other] = [await server.signUp(), await server.signUp()];
  await waiting.post("/waitlist", { marketId: "austin" });
  await other.post("/waitlist", { marketId: null, area: "Boise" });
  const launch = ["POST", "/staff/markets/austin/launch"];
  await staff.refused("409 wrong_state", ...launch);
  await addCar({ lotId: (await staff.post("/staff/lots", { ...LOT, marketId: "austin" })).id });
  assert.equal((await guest.all("/vehicles?marketId=austin")).length, 0);
  assert.equal((await staff.all("/staff/markets"))[0].waitlistCount, 1);

  assert.equal((await staff.send(...launch)).body.notified, 1);
  await staff.refused("409 wrong_state", ...launch);
  assert.equal((await guest.all("/vehicles?marketId=austin")).length, 1);
  assert.deepEqual(
    (await waiting.all("/notifications")).map(({ kind }) => kind),
    ["market_live"],
  );
  assert.deepEqual(await other.all("/notifications"), []);
  assert.deepEqual(await actionsOn("austin"), ["market_launched"]);
});
