export const findRow = (db, table, id) =>
  db.selectFrom(table).selectAll().where("id", "=", id).executeTakeFirst();

/** The same, holding the row until the transaction ends. Rows that refer to it can still be added. */
export const lockRow = (trx, table, id) =>
  trx.selectFrom(table).selectAll().where("id", "=", id).forNoKeyUpdate().executeTakeFirst();

export const insertRow = (db, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

export const updateRow = (db, table, id, changes) =>
  db.updateTable(table).set(changes).where("id", "=", id).returningAll().executeTakeFirstOrThrow();
