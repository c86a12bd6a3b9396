import { sql } from "kysely";

/** Our tables, each after those that it refers to, with the columns that hold stored values. */
export async function listTables(db) {
  const { rows } = await sql`
    select c.relname as name,
      array(select attname::text from pg_attribute
        where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
        order by attnum) as columns,
      array(select attname::text from pg_attribute
        where attrelid = c.oid and attidentity <> '') as counters,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = c.oid and contype = 'f' and confrelid <> c.oid) as parents,
      exists (select from pg_attribute where attrelid = c.oid and atttypid = 'bytea'::regtype) as bulky
    from pg_class c
    where c.relkind = 'r' and c.relnamespace = current_schema()::regnamespace
      and c.relname <> 'migrations'
    order by c.relname`.execute(db);

  const ordered = new Set();
  function add(table) {
    for (const parent of table.parents) add(rows.find(({ name }) => name === parent));
    ordered.add(table);
  }
  rows.forEach(add);
  return [...ordered];
}

export const columnList = ({ columns }) => sql.join(columns.map((column) => sql.id(column)));
