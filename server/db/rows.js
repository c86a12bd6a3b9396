export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();

export const insertRow = (db, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where("id", "=", id).returningAll().executeTakeFirstOrThrow();
