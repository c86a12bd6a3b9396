import fs from "node:fs";
import { Migrator, sql } from "kysely";
import { SetupError } from "../errors.js";

const SERVER_MIGRATIONS = new URL("migrations/", import.meta.url);

function readMigrations(folder) {
  const entries = fs
    .readdirSync(folder)
    .map((file) => [
      file.replace(/\.sql$/, ""),
      { up: (db) => sql.raw(fs.readFileSync(new URL(file, folder), "utf8")).execute(db) },
    ]);
  return Object.fromEntries(entries);
}

/** Runs a folder's SQL files that have not run yet, in one transaction, one server at a time. */
export async function migrate(db, folder = SERVER_MIGRATIONS, table = "migrations") {
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations: async () => readMigrations(folder) },
    migrationTableName: table,
    migrationLockTableName: `${table}_lock`,
  }).migrateToLatest();
  if (error) throw error;
}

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
