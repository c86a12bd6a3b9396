import fs from "node:fs";
import { sql } from "kysely";
import { SetupError } from "../errors.js";
import { lockName, transaction } from "./transaction.js";

/** A set of migrations: a folder of SQL files that run in the order of their names. */
export const SERVER_SCHEMA = { name: "server", folder: new URL("migrations/", import.meta.url) };

export const appliedMigrations = async (db) =>
  (await db.selectFrom("migrations").select("name").orderBy("name").execute()).map(
    ({ name }) => name,
  );

/**
 * Runs a schema's missing migrations, or only those in `upTo`. It works inside the caller's
 * transaction, which Kysely's migrator cannot, so that a restore is all or nothing.
 */
export async function applyMigrations(trx, { name: schema, folder }, upTo) {
  await lockName(trx, "migrations");
  await sql`create table if not exists migrations (name text primary key)`.execute(trx);
  const applied = await appliedMigrations(trx);
  const known = fs
    .readdirSync(folder)
    .sort()
    .map((file) => `${schema}/${file}`);
  if ((upTo ?? applied).some((name) => name.startsWith(`${schema}/`) && !known.includes(name))) {
    throw new SetupError("This data was written by a later release. Upgrade to open it.");
  }
  for (const name of known) {
    if (applied.includes(name) || (upTo && !upTo.includes(name))) continue;
    await sql.raw(fs.readFileSync(new URL(name.split("/")[1], folder), "utf8")).execute(trx);
    await trx.insertInto("migrations").values({ name }).execute();
  }
}

export const migrate = (db, schema = SERVER_SCHEMA) =>
  transaction(db, (trx) => applyMigrations(trx, schema));

/** A database belongs for life to the mode that made it, so demo money never meets real money. */
export async function claimForMode(db, mode) {
  await db
    .insertInto("installation")
    .values({ mode })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom("installation").select("mode").executeTakeFirstOrThrow();
  if (stored.mode !== mode) {
    throw new SetupError(
      `This is a ${stored.mode} database and the server is in ${mode} mode. ` +
        "Check NODE_ENV, or point DATA_DIR or DATABASE_URL at another database.",
    );
  }
}
