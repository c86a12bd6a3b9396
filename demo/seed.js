import { addDays } from "../rules/days.js";
import { dayIn } from "../server/clock.js";
import { insertRow } from "../server/db/rows.js";
import { transaction } from "../server/db/transaction.js";
import { scheduleOf } from "../server/features/promotions/schedule.js";

const PROMOTION = {
  name: "Hybrid savings",
  marketId: "chicago",
  fuel: "hybrid",
  amountOffCents: 40_00,
};
const PROMOTION_DAYS = 45;

/** Fills a new database with the sample fleet and a promotion, once, however many servers start. */
export const seedFleet = (db) =>
  transaction(db, async (trx) => {
    const first = await trx
      .updateTable("demoState")
      .set({ seeded: true })
      .where("seeded", "=", false)
      .returning("clockOffsetMs")
      .executeTakeFirst();
    if (!first) return;
    const now = new Date(Date.now() + first.clockOffsetMs);
    const promotion = {
      ...PROMOTION,
      endsOn: addDays(dayIn("America/Chicago", now), PROMOTION_DAYS),
    };
    const schedule = await scheduleOf(trx, promotion, now);
    await insertRow(trx, "promotions", {
      ...promotion,
      ...schedule,
      dueAt: schedule.changesAt,
      createdAt: now,
    });
    const { lots, vehicles } = (await import("./fleet.js")).demoFleet();
    await trx.insertInto("lots").values(lots).execute();
    await trx.insertInto("vehicles").values(vehicles).execute();
  });
