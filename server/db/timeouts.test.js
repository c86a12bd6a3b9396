import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { describe, test } from "node:test";
import { sql } from "kysely";
import { withUserLock } from "../features/accounts/lock.js";
import { ON_POSTGRES, POSTGRES_URL } from "../testing/database.js";
import { startServer } from "../testing/server.js";
import { until } from "../testing/until.js";
import { connect, withoutTimeouts } from "./connect.js";
import { findRow } from "./rows.js";

const quiet = { warn() {} };

/** A way to PostgreSQL whose present connections can be left open but unanswered. */
async function openRelay(t) {
  const target = new URL(POSTGRES_URL);
  const sockets = [];
  const relay = net.createServer((near) => {
    const far = net.connect(target.port, target.hostname);
    sockets.push(...[near, far].map((socket) => socket.on("error", () => {})));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => [relay.close(), ...sockets.map((socket) => socket.destroy())]);
  return {
    databaseUrl: Object.assign(new URL(target), { host: `127.0.0.1:${relay.address().port}` }).href,
    fallSilent: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

describe("waiting for PostgreSQL", ON_POSTGRES, () => {
  test("a server paused in a customer's transaction delays only that customer, and not for good", async (t) => {
    const one = await startServer({ LOG_LEVEL: "silent", SWEEP_EVERY_MS: "86400000" });
    const two = await startServer({ ...one.env, SWEEP_EVERY_MS: "50" });
    let resume;
    t.after(async () => {
      resume?.();
      await two.close();
      await one.close();
    });
    const stuck = await two.signUp();
    const { customer: other, subscription } = await two.reach("active");
    const { billDueAt } = await findRow(two.ctx.db, "subscriptions", subscription.id);

    const paused = withUserLock(one.ctx, stuck.id, () => new Promise((end) => (resume = end)));
    await until(() => resume);
    const retries = Array.from({ length: 40 }, () => stuck.send("PATCH", "/me", { name: "Ana B" }));
    const waiting = async () => {
      const { rows } = await sql`select count(*) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like '%"users"%'`.execute(
        one.ctx.db,
      );
      return rows[0].count;
    };
    await until(waiting);
    await two.ctx.clock.moveTo(billDueAt);
    await until(async () => (await other.all("/payments"))[0].kind === "monthly");
    assert.ok((await waiting()) <= 1);

    const answers = (await Promise.all(retries)).map(({ body }) => body.error?.code ?? "done");
    assert.deepEqual(new Set(answers), new Set(["busy", "done"]));
    resume();
    await assert.rejects(paused);
    await one.guest.get("/health");
  });

  test("a connection that goes silent fails its query, and the next gets a new one", async (t) => {
    const { databaseUrl, fallSilent } = await openRelay(t);
    const timeouts = { lock: 0, idleInTransaction: 0, statement: 0, silence: 3000 };
    const { db, pool } = await connect({ databaseUrl, timeouts }, quiet);
    fallSilent();
    await assert.rejects(sql`select 1`.execute(db), /went silent/);
    assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
    await pool.end();
  });

  test("a server's statements have a time limit, and a migration's or a backup's have none", async () => {
    const limitOf = async (db) => (await sql`show statement_timeout`.execute(db)).rows[0];
    const config = { databaseUrl: POSTGRES_URL };
    const { db, pool } = await connect(config, quiet);
    assert.deepEqual(await limitOf(db).finally(() => pool.end()), { statementTimeout: "30s" });
    assert.deepEqual(await withoutTimeouts(config, quiet, limitOf), { statementTimeout: "0" });
  });
});
