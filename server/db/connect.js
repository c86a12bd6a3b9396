import net from "node:net";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { SetupError } from "../errors.js";

const { DATE, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

/** How long a server waits, in milliseconds, so that one that hangs cannot hold up the others. */
const TIMEOUTS = { lock: 5000, idleInTransaction: 10_000, statement: 30_000, silence: 35_000 };
const NO_TIMEOUTS = { lock: 0, idleInTransaction: 0, statement: 0, silence: 0 };

// Unlike pg's query_timeout, this also takes the dead connection out of the pool.
function socketThatEndsAfter(silence) {
  const socket = new net.Socket();
  return socket.setTimeout(silence, () => socket.destroy(new Error("The database went silent")));
}

async function openServerPool(connectionString, timeouts, log) {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 16,
    connectionTimeoutMillis: 15_000,
    stream: () => socketThatEndsAfter(timeouts.silence),
    // Not as startup parameters, which PgBouncer refuses.
    onConnect: (client) =>
      client.on("error", () => {}).query(`
        set lock_timeout = ${timeouts.lock};
        set idle_in_transaction_session_timeout = ${timeouts.idleInTransaction};
        set statement_timeout = ${timeouts.statement}`),
  });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  pool.on("error", (err) => log.warn({ err }, "a database connection dropped"));
  const client = await pool.connect().catch((error) => {
    throw new SetupError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  client.release();
  return pool;
}

/** Opens PostgreSQL when there is a URL, and otherwise the embedded database. */
export async function connect({ databaseUrl, timeouts = TIMEOUTS, ...embedded }, log) {
  const pool = databaseUrl
    ? await openServerPool(databaseUrl, timeouts, log)
    : await (await import("./embedded.js")).openEmbeddedPool(embedded, { types, log });
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}

/** Runs `work(db)` on connections of its own that have no timeouts, which long work needs. */
export async function withoutTimeouts(config, log, work) {
  const { db, pool } = await connect({ ...config, timeouts: NO_TIMEOUTS }, log);
  return work(db).finally(() => pool.end());
}
