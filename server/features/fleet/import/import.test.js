import assert from "node:assert/strict";
import { after, test } from "node:test";
import writeWorkbook from "write-excel-file/node";
import { ON_POSTGRES } from "../../../testing/database.js";
import { FLEET_HEADER, fleetFile, fleetRow, newVin, sendFleet } from "../../../testing/fleet.js";
import { outsideFile, WITH_OUTSIDE_CASES } from "../../../testing/outside-cases.js";
import { startServer } from "../../../testing/server.js";

const server = await startServer();
after(server.close);
const { staff } = server;

const WITH_OFFERS = `${FLEET_HEADER},driver_monthly`;
const stored = async (vin) => (await staff.all(`/staff/vehicles?q=${vin}`))[0];
const imported = async (...file) => (await sendFleet(staff, fleetFile(...file))).body;

test("the sample file previews without saving, imports, and then changes nothing", async () => {
  const sample = await staff.get("/staff/fleet-imports/sample.csv");
  const { body: preview } = await sendFleet(staff, sample, { dryRun: true });
  assert.deepEqual([preview.created, preview.updated], [6, 0]);
  const { vin } = preview.vehicles[1];
  assert.equal(await stored(vin), undefined);

  const { body: first } = await sendFleet(staff, sample);
  const { outcome, ...car } = first.vehicles[1];
  const { promotionId, promotionName, promotionMonthlyCents, ...saved } = await stored(vin);
  assert.deepEqual(saved, car);
  assert.deepEqual({ ...car, id: null, outcome }, preview.vehicles[1]);
  assert.deepEqual(
    [car.lotName, car.monthlyCents, car.driverMonthlyCents],
    ["Logan Square", 529_00, 479_50],
  );
  assert.ok((await server.guest.all("/vehicles?marketId=chicago")).some(({ id }) => id === car.id));

  const { body: again } = await sendFleet(staff, sample);
  assert.deepEqual([again.created, again.updated, again.unchanged], [0, 6, 6]);
  assert.equal((await staff.all(`/staff/audit-events?subjectId=${car.id}`)).length, 1);
});

test("one bad row, however late, keeps the whole file out", async () => {
  const vin = newVin();
  const good = [fleetRow({ vin, offer: "" }), ...Array.from({ length: 600 }, () => fleetRow())];
  const { status, body } = await sendFleet(
    staff,
    fleetFile([...good, fleetRow({ offer: 469 })], WITH_OFFERS),
  );
  assert.equal(`${status} ${body.error.code}`, "422 import_failed");
  assert.deepEqual(
    body.error.rows.map(({ row }) => row),
    [603],
  );
  assert.match(body.error.rows[0].message, /driver_monthly is \$469.*below the standard \$469/);
  assert.equal(await stored(vin), undefined);
});

test("held and subscribed cars keep their status, and their contracts every word", async () => {
  for (const [state, status] of [
    ["draft", "held"],
    ["active", "subscribed"],
  ]) {
    const { customer, subscription } = await server.reach(state);
    const contract = () => customer.get(`/subscriptions/${subscription.id}/contract`);
    const before = await contract();
    const { vin } = subscription.vehicle;
    const row = fleetRow({
      vin,
      market: "Dallas",
      lot: "Love Field",
      monthly: 999,
      status: "available",
    });
    assert.equal((await imported([row], `${FLEET_HEADER},status`)).updated, 1);
    const car = await stored(vin);
    assert.deepEqual(
      [car.status, car.monthlyCents, car.photos],
      [status, 999_00, subscription.vehicle.photos],
    );
    assert.deepEqual(await contract(), before);
  }
});

test("an offer stays without its column, and goes with an empty cell", async () => {
  const vin = newVin();
  await imported([fleetRow({ vin, offer: 400 })], WITH_OFFERS);
  await imported([fleetRow({ vin, monthly: 450 })]);
  assert.equal((await stored(vin)).driverMonthlyCents, 400_00);
  const { error } = await imported([fleetRow({ vin, monthly: 390 })]);
  assert.match(error.rows[0].message, /This car's driver offer is \$400/);
  await imported([fleetRow({ vin, monthly: 390, offer: "" })], WITH_OFFERS);
  const { id, driverMonthlyCents } = await stored(vin);
  assert.equal(driverMonthlyCents, null);
  const [latest] = await staff.all(`/staff/audit-events?subjectType=vehicle&subjectId=${id}`);
  assert.deepEqual(latest.detail, { monthlyCents: 390_00, driverMonthlyCents: null });
});

test("past 50,000 rows is too large, and an unclear dryRun saves nothing", async () => {
  for (const row of [fleetRow({ make: "Citroën" }), "x"]) {
    const { status, body } = await sendFleet(staff, fleetFile(Array(50_001).fill(row)));
    assert.equal(status, 413);
    assert.match(body.error.message, /at most 50,000 cars/);
  }
  assert.equal((await sendFleet(staff, fleetFile([fleetRow()]), { dryRun: "yes" })).status, 400);
  await staff.refused("422 import_failed", "POST", "/staff/fleet-imports");
});

test("the same file sent twice at once makes each car once", ON_POSTGRES, async () => {
  const rows = Array.from({ length: 700 }, () => fleetRow());
  const answers = await Promise.all([imported(rows), imported(rows.toReversed())]);
  assert.deepEqual(answers.map(({ created }) => created).sort(), [0, 700]);
});

const sendWith = (query, file) =>
  staff.send("POST", `/staff/fleet-imports?${new URLSearchParams(query)}`, file, {
    "content-type": "text/csv",
  });

test("an agent explains a column and a word, and gives every car one lot", async () => {
  const file = `VIN,Make,Model,Year,Clock,Body,Upfront,Monthly\n${newVin()},Kia,Soul,2022,900,Box,0,300`;
  const preview = async (choices) =>
    (await sendWith({ dryRun: true, choices: JSON.stringify(choices) }, file)).body;
  const { error } = await preview({});
  assert.deepEqual(
    [error.missingColumns, error.ignoredColumns],
    [["market", "lot", "mileage"], ["Clock"]],
  );

  const [lot] = await server.guest.all("/lots?marketId=denver");
  const choices = { lotId: lot.id, columns: [{ header: "Clock", name: "mileage" }] };
  const [word] = (await preview(choices)).error.unknownValues;
  assert.deepEqual([word.column, word.text], ["body_type", "Box"]);
  const [car] = (await preview({ ...choices, values: [{ ...word, meaning: "wagon" }] })).vehicles;
  assert.deepEqual(
    [car.marketId, car.lotId, car.mileage, car.bodyType],
    ["denver", lot.id, 900, "wagon"],
  );
  assert.equal((await sendWith({ choices: "{" }, file)).status, 400);
});

test("an older sheet neither rolls mileage back nor moves a booked car, and says so", async () => {
  const { vehicle } = (await server.reach("scheduled")).subscription;
  const row = fleetRow({
    vin: vehicle.vin,
    market: "Dallas",
    lot: "Love Field",
    mileage: 1,
    monthly: 998,
  });
  const { monthlyCents } = await stored(vehicle.vin);
  const { vehicles, warnings } = await imported([row]);
  const car = await stored(vehicle.vin);
  assert.deepEqual(
    [car.mileage, car.lotId, car.monthlyCents],
    [vehicle.mileage, vehicle.lotId, 998_00],
  );
  assert.equal(vehicles[0].before.monthlyCents, monthlyCents);
  assert.match(warnings[0].message, /the file's 1 mi is lower.*Kept its market and lot/);
});

test("an import does only what its preview showed, and only once", async () => {
  const vin = newVin();
  const [{ id }] = (await imported([fleetRow({ vin })])).vehicles;
  const file = fleetFile([fleetRow({ vin, monthly: 400 })]);
  const previewed = async () => ({
    version: (await sendWith({ dryRun: true }, file)).body.version,
  });
  const outdated = await previewed();
  await staff.patch(`/staff/vehicles/${id}`, { monthlyCents: 450_00 });
  assert.equal((await sendWith(outdated, file)).body.error.code, "stale");
  const current = await previewed();
  assert.equal((await sendWith(current, file)).status, 200);
  assert.equal((await sendWith(current, file)).body.error.code, "stale");
});

test("a workbook gives the same cars as its CSV, and a broken one is named", async () => {
  const sample = String(await staff.get("/staff/fleet-imports/sample.csv"));
  const asCell = (text) => (text === "" ? null : /^[\d.]+$/.test(text) ? Number(text) : text);
  const data = sample
    .trim()
    .split("\n")
    .map((line) => line.split(",").map(asCell));
  const workbook = await writeWorkbook([
    { sheet: "Notes", data: [["Read me"]] },
    { sheet: "Cars", data: [["Our fleet"], [], ...data] },
  ]).toBuffer();
  const preview = async (file) => (await sendFleet(staff, file, { dryRun: true })).body;
  const { vehicles } = await preview(workbook);
  assert.equal(vehicles.length, 6);
  assert.deepEqual(vehicles, (await preview(sample)).vehicles);
  const { error } = await preview(workbook.subarray(0, 500));
  assert.match(error.rows[0].message, /workbook cannot be read/);
});

test("public dealer feeds give their expected cars", WITH_OUTSIDE_CASES, async () => {
  const carsIn = async (name) =>
    (await sendFleet(staff, outsideFile(`inventory/${name}`), { dryRun: true })).body.vehicles;
  const expected = JSON.parse(outsideFile("inventory/expected.json"));
  for (const [name, cars] of Object.entries(expected)) {
    const read = await carsIn(name);
    assert.equal(read.length, cars.length, name);
    cars.forEach(({ photoCount, note = "", ...car }, index) => {
      assert.deepEqual({ ...read[index], ...car }, read[index], name);
      assert.equal(read[index].photos.length, note.includes("http://") ? 0 : photoCount, name);
    });
  }
  assert.deepEqual(
    (await carsIn("meta-km.csv")).map(({ mileage }) => mileage),
    expected["meta.csv"].map(({ mileage }) => Math.round(mileage / 1.609344)),
  );
});
