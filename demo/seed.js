import { transaction } from "../server/db/transaction.js";

/** Fills a new database with the sample fleet, once, however many servers start together. */
export const seedFleet = (db) =>
  transaction(db, async (trx) => {
    const first = await trx
      .updateTable("demoState")
      .set({ seeded: true })
      .where("seeded", "=", false)
      .returning("seeded")
      .executeTakeFirst();
    if (!first) return;
    const { lots, vehicles } = (await import("./fleet.js")).demoFleet();
    await trx.insertInto("lots").values(lots).execute();
    await trx.insertInto("vehicles").values(vehicles).execute();
  });
