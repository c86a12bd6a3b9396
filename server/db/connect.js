import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { SetupError } from "../errors.js";

const { DATE, INT8 } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

async function openServerPool(connectionString, log) {
  const pool = new pg.Pool({ connectionString, types, max: 16, connectionTimeoutMillis: 15_000 });
  // A dropped connection fails its own query and is replaced; unheard, it would end the process.
  pool.on("error", (err) => log.warn({ err }, "a database connection dropped"));
  pool.on("connect", (client) => client.on("error", () => {}));
  const client = await pool.connect().catch((error) => {
    throw new SetupError(
      `Cannot reach the database at DATABASE_URL: ${error.message || error.code}`,
    );
  });
  client.release();
  return pool;
}

/** Opens PostgreSQL when there is a URL, and otherwise the embedded database. */
export async function connect({ databaseUrl, ...embedded }, log) {
  const pool = databaseUrl
    ? await openServerPool(databaseUrl, log)
    : await (await import("./embedded.js")).openEmbeddedPool(embedded, { types, log });
  const db = new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
