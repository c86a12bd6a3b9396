import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ON_POSTGRES } from "../../../testing/database.js";
import { FLEET_HEADER, fleetFile, fleetRow, newVin, sendFleet } from "../../../testing/fleet.js";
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
  assert.deepEqual(await stored(vin), car);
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
