import { sql } from "kysely";
import { pageOf } from "../../db/paging.js";
import { withDetails } from "../catalog/vehicles.js";

export const PROMOTION_STATUSES = ["scheduled", "running", "ended"];

export function statusOf({ runningIn, changesAt }) {
  if (runningIn.length > 0) return "running";
  return changesAt ? "scheduled" : "ended";
}

export const presentPromotion = (promotion) => ({ ...promotion, status: statusOf(promotion) });

/** The holds made at a promotion's price, those paid, and what the open paid ones save a month. */
export const resultsOf = (db, id) =>
  db
    .selectFrom("subscriptions")
    .where("promotionId", "=", id)
    .select([
      sql`count(*)`.as("held"),
      sql`count(*) filter (where exists (select from subscription_events
        where subscription_id = subscriptions.id and state = 'paid'))`.as("paid"),
      sql`coalesce(sum(standard_monthly_cents - monthly_cents) filter (
        where state in ('paid', 'scheduled', 'active', 'returning')), 0)`.as(
        "monthlyDiscountCents",
      ),
    ])
    .executeTakeFirstOrThrow();

/**
 * The cars that these terms cover, each with its price under them and what drivers pay without
 * them today. `promotionId` is the promotion that they would replace.
 */
export async function previewCars(db, terms, { promotionId = null, ...paging }) {
  const { amountOffCents, percentOff, marketId, bodyType, fuel, make, model } = terms;
  const rule = JSON.stringify({ market_id: marketId, body_type: bodyType, fuel, make, model });
  const cars = withDetails(db.selectFrom("vehicles"))
    .select([
      sql`discounted(monthly_cents, ${amountOffCents ?? null}, ${percentOff ?? null})`.as(
        "promotedCents",
      ),
      sql`least(monthly_cents, driver_monthly_cents,
        (select cents from best_promotion(vehicles, ${promotionId})))`.as("otherwiseCents"),
    ])
    .where("status", "<>", "retired")
    .where(
      sql`exists (select from jsonb_populate_record(null::promotions, ${rule}::text::jsonb) as p
        where promotion_covers(p, vehicles))`,
    )
    .as("cars");
  const counts = await db
    .selectFrom(cars)
    .select([
      sql`count(*)`.as("total"),
      sql`count(*) filter (where promoted_cents between 1 and otherwise_cents - 1)`.as("lowered"),
      sql`count(*) filter (where promoted_cents < 1)`.as("leftOut"),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, ...(await pageOf(db.selectFrom(cars).selectAll(), paging)) };
}
