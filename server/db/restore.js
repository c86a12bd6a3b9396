import fs from "node:fs";
import { pipeline } from "node:stream";
import zlib from "node:zlib";
import { sql } from "kysely";
import split from "split2";
import { SetupError } from "../errors.js";
import { BACKUP_FORMAT, END } from "./backup.js";
import { applyMigrations } from "./migrate.js";
import { columnList, listTables } from "./tables.js";

const BATCH_CHARACTERS = 4e6;

const notABackup = (file, why) =>
  new SetupError(`${file} is not a whole backup (${why}). Nothing was restored.`);

export async function* backupLines(file) {
  try {
    yield* pipeline(fs.createReadStream(file), zlib.createGunzip(), split(), () => {});
  } catch (error) {
    throw notABackup(file, error.message);
  }
}

async function loadRows(trx, tables, lines) {
  let table;
  let rows = [];
  let characters = 0;
  let ended = false;

  async function flush() {
    if (rows.length === 0) return;
    const name = sql.id(table.name);
    await sql`insert into ${name} (${columnList(table)}) select ${columnList(table)}
      from jsonb_populate_recordset(null::${name}, ${`[${rows}]`}::jsonb)`.execute(trx);
    rows = [];
    characters = 0;
  }

  for await (const line of lines) {
    if (line.startsWith("#")) {
      await flush();
      table = tables.find(({ name }) => line === `#${name}`);
      ended = line === END;
    } else {
      rows.push(line);
      characters += line.length;
      if (characters > BATCH_CHARACTERS) await flush();
    }
  }
  return ended;
}

async function resumeCounters(trx, { name, counters }) {
  for (const counter of counters) {
    await sql`select setval(pg_get_serial_sequence(${name}, ${counter}), max(${sql.id(counter)}))
      from ${sql.id(name)}`.execute(trx);
  }
}

/**
 * Loads a backup into an empty database, all or nothing, at the schema that it was made with.
 * `schemasFor(migrations)` answers the sets of migrations that those names belong to.
 */
export const restoreBackup = (db, file, schemasFor) =>
  db.transaction().execute(async (trx) => {
    if ((await listTables(trx)).length > 0) {
      throw new SetupError("This database is not empty. Restore into a new DATA_DIR or database.");
    }
    const lines = backupLines(file);
    const { value: header = "" } = await lines.next();
    if (!header.startsWith(`{"format":"${BACKUP_FORMAT}"`)) throw notABackup(file, "no header");
    const { migrations } = JSON.parse(header);
    for (const schema of await schemasFor(migrations))
      await applyMigrations(trx, schema, migrations);

    const tables = await listTables(trx);
    await sql`truncate ${sql.join(tables.map(({ name }) => sql.id(name)))}`.execute(trx);
    if (!(await loadRows(trx, tables, lines))) throw notABackup(file, "it is cut short");
    for (const table of tables) await resumeCounters(trx, table);
    await sql`analyze`.execute(trx);
  });
