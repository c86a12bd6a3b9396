import { sql } from "kysely";
import { bestPromotion } from "../../../rules/price.js";
import { runsOn } from "../../../rules/promotions.js";
import { dayIn } from "../../clock.js";
import { findRow } from "../../db/rows.js";

/**
 * A car with the promotion that the clock gives it, whether or not its row has caught up. In a
 * transaction, those promotions cannot be edited or ended until it commits.
 */
export async function withPromotionNow({ clock }, db, vehicle) {
  const covering = await db
    .selectFrom("promotions")
    .selectAll()
    .where(sql`(running_in <> '{}' or changes_at is not null)`)
    .where(
      sql`exists (select from vehicles car
        where car.id = ${vehicle.id} and promotion_covers(promotions, car))`,
    )
    .orderBy("seq")
    .$if(db.isTransaction, (promotions) => promotions.forShare())
    .execute();
  const { timeZone } = await findRow(db, "markets", vehicle.marketId);
  const pricedAt = clock.now();
  const running = covering.filter((promotion) => runsOn(promotion, dayIn(timeZone, pricedAt)));
  return { ...vehicle, ...bestPromotion(vehicle, running), pricedAt };
}
