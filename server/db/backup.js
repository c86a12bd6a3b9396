// A backup is gzipped lines of text: a JSON header, then for each table a "#name" line and its rows
// as JSON, then "#end". It names its migrations, so any later release can rebuild its schema.
import fs from "node:fs";
import { pipeline } from "node:stream/promises";
import zlib from "node:zlib";
import { sql } from "kysely";
import { appliedMigrations } from "./migrate.js";
import { columnList, listTables } from "./tables.js";

export const BACKUP_FORMAT = "car-subscription backup 1";
export const END = "#end";

async function* rowsOf(trx, table) {
  await sql`declare dump no scroll cursor for select to_jsonb(row)::text as json
    from (select ${columnList(table)} from ${sql.id(table.name)}) row`.execute(trx);
  const fetch = sql`fetch ${sql.lit(table.bulky ? 10 : 1000)} from dump`;
  for (
    let { rows } = await fetch.execute(trx);
    rows.length > 0;
    { rows } = await fetch.execute(trx)
  ) {
    yield rows.map(({ json }) => `${json}\n`).join("");
  }
  await sql`close dump`.execute(trx);
}

async function* linesOf(trx) {
  await sql`set local time zone 'UTC'`.execute(trx);
  yield `${JSON.stringify({ format: BACKUP_FORMAT, migrations: await appliedMigrations(trx) })}\n`;
  for (const table of await listTables(trx)) {
    yield `#${table.name}\n`;
    yield* rowsOf(trx, table);
  }
  yield `${END}\n`;
}

/** Writes one consistent moment of the whole database. The file appears only once it is whole. */
export async function writeBackup(db, file) {
  const partial = `${file}.partial`;
  const write = (trx) =>
    pipeline(
      linesOf(trx),
      zlib.createGzip({ level: 1 }),
      fs.createWriteStream(partial, { mode: 0o600, flush: true }),
    );
  try {
    await db.transaction().setIsolationLevel("repeatable read").execute(write);
    fs.renameSync(partial, file);
  } finally {
    fs.rmSync(partial, { force: true });
  }
}
