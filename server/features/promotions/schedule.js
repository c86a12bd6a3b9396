// Keeps each car's row at its best running promotion, so that Browse sorts on an index. The database
// does the same by itself whenever a car is added or changed.
import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { nextTurn, runsOn } from "../../../rules/promotions.js";
import { dayIn, later, midnightIn, MINUTE } from "../../clock.js";
import { updateRow } from "../../db/rows.js";
import { lockName, transaction } from "../../db/transaction.js";

const BATCH = 500;

/** The markets in which a promotion runs at `now`, and when that next changes in any of them. */
export async function scheduleOf(db, promotion, now) {
  const markets = await db.selectFrom("markets").select(["id", "timeZone"]).execute();
  const runningIn = [];
  const turns = [];
  for (const { id, timeZone } of markets) {
    if ((promotion.marketId ?? id) !== id) continue;
    const today = dayIn(timeZone, now);
    if (runsOn(promotion, today)) runningIn.push(id);
    const turn = nextTurn(promotion, today);
    if (turn) turns.push(midnightIn(timeZone, turn));
  }
  return { runningIn, changesAt: turns.length > 0 ? new Date(Math.min(...turns)) : null };
}

// A batch at a time, so that no car stays locked for long and other calls get their turn.
async function repriceCars(db, promotionIds) {
  const { rows } = await sql`
    select id from vehicles car
    where promotion_id = any(${promotionIds}::uuid[]) or exists (
      select from promotions p where p.id = any(${promotionIds}::uuid[])
        and car.market_id = any(p.running_in) and promotion_covers(p, car))`.execute(db);
  for (let start = 0; start < rows.length; start += BATCH) {
    const ids = rows.slice(start, start + BATCH).map(({ id }) => id);
    await transaction(db, (trx) => sql`select reprice_cars(${ids}::uuid[])`.execute(trx));
    await setImmediate();
  }
}

/**
 * The one way to change promotions. `write(trx)` answers the rows that it wrote or found due, and
 * their cars are then repriced. After a crash between the two, the sweep finishes the work.
 */
export async function changePromotions(ctx, write) {
  const changed = await transaction(ctx.db, async (trx) => {
    await lockName(trx, "promotions");
    const scheduled = [];
    for (const promotion of await write(trx)) {
      const now = ctx.clock.now();
      const columns = { ...(await scheduleOf(trx, promotion, now)), dueAt: later(now, MINUTE) };
      scheduled.push(await updateRow(trx, "promotions", promotion.id, columns));
    }
    return scheduled;
  });
  if (changed.length === 0) return changed;
  await repriceCars(
    ctx.db,
    changed.map(({ id }) => id),
  );
  for (const { id, dueAt, changesAt } of changed) {
    await ctx.db
      .updateTable("promotions")
      .set({ dueAt: changesAt })
      .where("id", "=", id)
      .where("dueAt", "=", dueAt)
      .execute();
  }
  return changed;
}

/**
 * Starts and ends all whose midnight has passed, together, so that no car is without an offer
 * between one promotion and the next. `alsoId` is one whose repricing may have been cut short.
 */
export const turnPromotions = (ctx, alsoId = null) =>
  changePromotions(ctx, (trx) =>
    trx
      .selectFrom("promotions")
      .selectAll()
      .where(sql`changes_at <= ${ctx.clock.now()} or id = ${alsoId}`)
      .execute(),
  );

/** Makes what a call awaits when it arrives before the sweep. Such calls share one turn. */
export function createPriceTurner(ctx) {
  let turning;
  return () =>
    (turning ??= turnPromotions(ctx)
      .catch((err) => ctx.log.error({ err }, "turning promotions failed"))
      .finally(() => (turning = undefined)));
}
