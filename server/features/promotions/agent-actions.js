import { PROMOTION_FIELDS } from "../../../rules/promotions.js";
import { fuelNamed, FUELS } from "../../../rules/vehicle.js";
import { findRow, insertRow, lockRow, updateRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { found, invalid, wrongState } from "../../errors.js";
import { recordAudit } from "../audit/audit.js";
import { statusOf } from "./records.js";
import { changePromotions, scheduleOf } from "./schedule.js";

const tidy = (value) => (typeof value === "string" ? value.trim() || null : value);

/** A promotion's terms as they are stored, once `given` has been laid over those that it has. */
export async function checkedTerms(db, given, stored = {}) {
  const typed = Object.fromEntries(Object.entries(given).map(([name, v]) => [name, tidy(v)]));
  // An edit that gives one kind of discount drops the other.
  const otherKind = (typed.amountOffCents || typed.percentOff) && {
    amountOffCents: null,
    percentOff: null,
  };
  const terms = { ...otherKind, ...typed };
  const { amountOffCents, percentOff, marketId, startsOn, endsOn } = { ...stored, ...terms };
  if (!amountOffCents === !percentOff) {
    throw invalid("amountOffCents", "Give either an amount off or a percentage off.");
  }
  if (percentOff && Number(percentOff.toFixed(2)) !== percentOff) {
    throw invalid("percentOff", `${PROMOTION_FIELDS.percentOff.message} Two decimals at most.`);
  }
  if (marketId && !(await findRow(db, "markets", marketId))) {
    throw invalid("marketId", "Choose one of the cities.");
  }
  if (startsOn && endsOn && endsOn < startsOn) {
    throw invalid("endsOn", "The last day cannot be before the first.");
  }
  if (terms.fuel) {
    terms.fuel = fuelNamed(terms.fuel);
    if (!terms.fuel) throw invalid("fuel", `Use one of ${FUELS.join(", ")}.`);
  }
  return terms;
}

const isOver = async ({ clock }, trx, promotion) =>
  statusOf(await scheduleOf(trx, promotion, clock.now())) === "ended";

async function requireDaysLeft(ctx, trx, promotion) {
  if (await isOver(ctx, trx, promotion)) throw invalid("endsOn", "That day has already passed.");
}

async function lockOpenPromotion(ctx, trx, id) {
  const promotion = found(await lockRow(trx, "promotions", id), "promotion");
  if (await isOver(ctx, trx, promotion)) throw wrongState("This promotion has ended.");
  return promotion;
}

/** `write(trx)` answers the promotion, and what the audit trail says of it. */
async function act(ctx, staff, action, write) {
  const [changed] = await changePromotions(ctx, async (trx) => {
    const [promotion, detail] = await write(trx);
    await recordAudit(ctx, trx, staff, action, ["promotion", promotion.id], detail);
    return [promotion];
  });
  return changed;
}

export const addPromotion = (ctx, staff, given) =>
  act(ctx, staff, "promotion_added", async (trx) => {
    const terms = await checkedTerms(trx, given);
    await requireDaysLeft(ctx, trx, terms);
    const promotion = await insertRow(trx, "promotions", { ...terms, createdAt: ctx.clock.now() });
    return [promotion, Object.fromEntries(Object.entries(terms).filter(([, value]) => value))];
  });

/** Holds and contracts keep the price and the name that they have. */
export const editPromotion = (ctx, staff, id, { seen, ...given }) =>
  act(ctx, staff, "promotion_changed", async (trx) => {
    const stored = await lockOpenPromotion(ctx, trx, id);
    requireUnchanged(stored, seen);
    const terms = await checkedTerms(trx, given, stored);
    await requireDaysLeft(ctx, trx, { ...stored, ...terms });
    const changes = Object.entries(terms).filter(([name, value]) => value !== stored[name]);
    return [await updateRow(trx, "promotions", id, { id, ...terms }), Object.fromEntries(changes)];
  });

export const endPromotion = (ctx, staff, id) =>
  act(ctx, staff, "promotion_ended", async (trx) => {
    await lockOpenPromotion(ctx, trx, id);
    return [await updateRow(trx, "promotions", id, { endedAt: ctx.clock.now() })];
  });
