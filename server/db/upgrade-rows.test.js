// Rows that an earlier release allowed and this one does not.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { DEMO_SCHEMA } from "../../demo/schema.js";
import { readStorageConfig } from "../config.js";
import { hashPassword } from "../features/accounts/accounts.js";
import { lastingDatabase } from "../testing/database.js";
import { startServer } from "../testing/server.js";
import { connect } from "./connect.js";
import { SERVER_SCHEMA } from "./migrate.js";
import { restoreBackup } from "./restore.js";
import { insertRow } from "./rows.js";

// As stored, and as its owner types it. Each is its own account's password.
const EMAILS = {
  "\u202aana@example.com\u202c": "ana@example.com",
  "o’neil@example.com": "o'neil@example.com",
  "\u200bmailto:lee@example.com": "lee@example.com",
  "zoë@example.com": "zoë@example.com",
  "twice\u200b@example.com": "twice@example.com",
  "twice@example.com": "twice@example.com",
  "\u200bthrice@example.com": "thrice@example.com",
  "mailto:thrice@example.com": "thrice@example.com",
};

const { env, drop } = await lastingDatabase();
const { db, pool } = await connect(readStorageConfig(env), console);
const backup = fileURLToPath(new URL("releases/0.2.0.backup", import.meta.url));
await restoreBackup(db, backup, () => [SERVER_SCHEMA, DEMO_SCHEMA]);

const createdAt = new Date();
for (const email of Object.keys(EMAILS)) {
  await insertRow(db, "users", {
    name: email,
    email,
    passwordHash: await hashPassword(email),
    createdAt,
  });
}
const first = await db.selectFrom("roadsideRequests").selectAll().executeTakeFirstOrThrow();
for (const later of [{ note: "No spare", lat: 1, lng: 2 }, { note: "" }]) {
  await insertRow(db, "roadsideRequests", {
    ...later,
    subscriptionId: first.subscriptionId,
    createdAt,
  });
}
await pool.end();

const server = await startServer(env);
after(() => server.close().then(drop));

test("accounts stored with pasted emails sign in, also where two clean to the same", async () => {
  for (const [stored, email] of Object.entries(EMAILS)) {
    const { user } = await server.guest.post("/auth/login", { email, password: stored });
    assert.equal(user.name, stored);
    if (!/twice|thrice/.test(email)) assert.equal(user.email, email);
  }
});

test("a subscription's open roadside requests become one that says it all", async () => {
  const open = await server.staff.all("/staff/queues/roadside");
  assert.deepEqual(
    open.map(({ id, note, lat, lng }) => [id, note, lat, lng]),
    [[first.id, `${first.note}\nNo spare`, 1, 2]],
  );
});
