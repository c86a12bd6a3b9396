import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { DEMO_SCHEMA } from "../../demo/schema.js";
import { readStorageConfig } from "../config.js";
import { lastingDatabase } from "../testing/database.js";
import { contentsOf } from "../testing/contents.js";
import { PASSWORD } from "../testing/journeys.js";
import { startServer } from "../testing/server.js";
import { connect } from "./connect.js";
import { migrate, SERVER_SCHEMA } from "./migrate.js";
import { backupLines, restoreBackup } from "./restore.js";

const RELEASES = fileURLToPath(new URL("releases/", import.meta.url));
const SCHEMAS = [SERVER_SCHEMA, DEMO_SCHEMA];

async function rowsIn(file) {
  const tables = {};
  let rows = [];
  for await (const line of backupLines(file)) {
    if (line.startsWith("#")) rows = tables[line.slice(1)] = [];
    else rows.push(JSON.parse(line));
  }
  const { end, catalog_version, ...stored } = tables;
  return stored;
}

async function restoreAndMigrate(env, file) {
  const { db, pool } = await connect(readStorageConfig(env), console);
  await restoreBackup(db, file, () => SCHEMAS);
  for (const schema of SCHEMAS) await migrate(db, schema);
  await pool.end();
}

for (const release of fs.readdirSync(RELEASES)) {
  test(`all the data of ${release} is still there, and carries on`, async (t) => {
    const file = path.join(RELEASES, release);
    const { env, drop } = await lastingDatabase();
    await restoreAndMigrate(env, file);

    const now = await contentsOf(env);
    for (const [table, rows] of Object.entries(await rowsIn(file))) {
      const columns = Object.keys(rows[0] ?? {});
      const asThen = (row) => JSON.stringify(columns.map((column) => row[column]));
      const kept = new Set(now[table].map(asThen));
      assert.deepEqual(
        rows.map(asThen).filter((row) => !kept.has(row)),
        [],
        table,
      );
    }

    const server = await startServer(env);
    t.after(() => server.close().then(drop));
    const account = { email: "driver@example.com", password: PASSWORD };
    const driver = server.callerFor((await server.guest.post("/auth/login", account)).token);
    const [{ id, priceBasis, monthlyCents, vehicle }] = await driver.all("/subscriptions");
    assert.equal(priceBasis, "driver");
    for (const list of ["customers", "subscriptions", "driver-links"]) {
      assert.equal((await server.staff.all(`/staff/${list}?q=${account.email}`)).length, 1, list);
    }
    const cars = await server.staff.all(`/staff/vehicles?q=${vehicle.make} ${vehicle.vin}`);
    assert.deepEqual(
      cars.map(({ vin }) => vin),
      [vehicle.vin],
    );
    assert.equal(
      (await driver.get(`/subscriptions/${id}/contract.pdf`)).toString("latin1", 0, 5),
      "%PDF-",
    );
    const paid = (await driver.all("/payments")).length;
    await server.advance({ days: 31 });
    const [latest, ...earlier] = await driver.all("/payments");
    assert.deepEqual([latest.status, latest.amountCents], ["succeeded", monthlyCents]);
    assert.ok(earlier.length >= paid);
    // The provider knows the release's payments by the keys that they had then.
    assert.deepEqual(await server.staff.all("/staff/queues/unknown"), []);
  });
}
