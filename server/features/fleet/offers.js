import { sql } from "kysely";
import { transaction } from "../../db/transaction.js";
import { conflict, invalid } from "../../errors.js";
import { recordAudit, recordAuditForEach } from "../audit/audit.js";
import { fleetVehicles } from "./vehicles.js";

const SAMPLE_SIZE = 8;

/** The new driver price, and whether a car can take it, as SQL. */
function termsOf({ amountOffCents, percentOff, withdraw }) {
  if ([amountOffCents, percentOff, withdraw].filter(Boolean).length !== 1) {
    throw invalid("amountOffCents", "Give an amount off or a percentage off, or withdraw.");
  }
  if (withdraw) return { price: sql`null::integer`, fits: sql`true` };
  const price = amountOffCents
    ? sql`(monthly_cents - ${amountOffCents}::integer)`
    : sql`round(monthly_cents * (100 - ${percentOff}::numeric) / 100)::integer`;
  return { price, fits: sql`${price} between 1 and monthly_cents - 1` };
}

const changing = ({ price, fits }) =>
  sql`(${fits} and driver_monthly_cents is distinct from ${price})`;

async function preview(cars, terms) {
  const counts = await cars
    .select([
      sql`count(*)`.as("matched"),
      sql`count(*) filter (where ${changing(terms)})`.as("changed"),
      sql`count(*) filter (where not ${terms.fits})`.as("skipped"),
    ])
    .executeTakeFirstOrThrow();
  const sample = await cars
    .selectAll()
    .select(terms.price.as("newDriverMonthlyCents"))
    .where(changing(terms))
    .orderBy("seq", "desc")
    .limit(SAMPLE_SIZE)
    .execute();
  return { ...counts, sample };
}

/** Sets or withdraws the offer of every car that the filter matches. Drafts keep their prices. */
export async function changeOffers(ctx, staff, { filter, expectedCount, ...offer }, dryRun) {
  const terms = termsOf(offer);
  if (dryRun) return preview(fleetVehicles(ctx.db, filter), terms);
  return transaction(ctx.db, async (trx) => {
    const cars = fleetVehicles(trx, filter);
    const outcome = await preview(cars, terms);
    const changed = await trx
      .updateTable("vehicles")
      .set({ driverMonthlyCents: terms.price })
      .where("id", "in", cars.select("id"))
      .where(changing(terms))
      .returning("id")
      .execute();
    if (expectedCount !== undefined && changed.length !== expectedCount) {
      throw conflict("fleet_changed", "The fleet has changed since the preview. Look again.");
    }
    const action = offer.withdraw ? "offer_withdrawn" : "offer_set";
    const entries = sql`
      select id, jsonb_build_object('driverMonthlyCents', driver_monthly_cents) as detail
      from vehicles where id = any(${changed.map(({ id }) => id)}::uuid[])`;
    await recordAuditForEach(ctx, trx, staff, action, "vehicle", entries);
    const { withdraw, ...discount } = offer;
    const summary = { ...discount, cars: changed.length };
    await recordAudit(ctx, trx, staff, action, ["fleet", "offers"], summary);
    return { ...outcome, changed: changed.length };
  });
}
