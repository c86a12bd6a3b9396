import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { sql } from "kysely";
import { scratchFolder, startCommand } from "../testing/command.js";
import { POSTGRES_URL } from "../testing/database.js";
import { journeysAt, TEST_ENV } from "../testing/server.js";
import { connect } from "./connect.js";

const EMBEDDED_ONLY = { skip: POSTGRES_URL && "the embedded run covers it" };
const DATA_DIR = scratchFolder();

test("a commit reaches fsync", EMBEDDED_ONLY, async (t) => {
  const { db, pool } = await connect({ dataDir: DATA_DIR }, console);
  t.after(() => pool.end());
  await sql`create table notes (note text)`.execute(db);
  const fsync = t.mock.method(fs, "fsyncSync");
  await sql`insert into notes values ('kept')`.execute(db);
  assert.ok(fsync.mock.callCount() > 0);
});

test(
  "all that was answered survives a kill, and the lock does not stop the next start",
  EMBEDDED_ONLY,
  async () => {
    const env = { ...TEST_ENV, DATA_DIR };
    let server = await startCommand(env);
    const { customer, subscription } = await (await journeysAt(server.origin)).reach("paid");
    await assert.rejects(startCommand(env), /Another process is using the database/);

    const answered = [];
    for (const writes of [15, 40]) {
      const writer = (await journeysAt(server.origin)).callerFor(customer.token);
      const killed = server;
      const keepWriting = async (lane) => {
        for (let n = 0; n < 1000; n += 1) {
          answered.push(
            (await writer.post("/chat", { clientId: `${writes} ${lane} ${n}`, body: "Hello" })).id,
          );
          if (answered.length >= writes) killed.stop("SIGKILL");
        }
      };
      await Promise.allSettled([1, 2, 3, 4].map(keepWriting));
      await killed.ended;
      server = await startCommand(env);
    }

    const reader = (await journeysAt(server.origin)).callerFor(customer.token);
    const stored = new Set((await reader.all("/chat")).map(({ id }) => id));
    assert.ok(answered.length >= 40);
    assert.deepEqual(
      answered.filter((id) => !stored.has(id)),
      [],
    );
    assert.equal((await reader.get(`/subscriptions/${subscription.id}`)).state, "paid");
    assert.equal((await server.stop()).code, 0);
  },
);
