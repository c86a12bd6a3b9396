import { sql } from "kysely";
import { connect } from "../db/connect.js";
import { columnList, listTables } from "../db/tables.js";
import { readStorageConfig } from "../config.js";

/** Every stored row of every table, in a form that compares alike on both databases. */
export async function contentsOf(env) {
  const { db, pool } = await connect(readStorageConfig(env), console);
  const contents = {};
  await db.connection().execute(async (connection) => {
    await sql`set time zone 'UTC'`.execute(connection);
    for (const table of await listTables(connection)) {
      const { rows } = await sql`select to_jsonb(row)::text as json
        from (select ${columnList(table)} from ${sql.id(table.name)}) row`.execute(connection);
      contents[table.name] = rows
        .map(({ json }) => json)
        .sort()
        .map((json) => JSON.parse(json));
    }
  });
  await pool.end();
  // Only a stamp for caches, which any write changes.
  delete contents.catalog_version;
  return contents;
}
