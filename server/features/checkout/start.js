import { sql } from "kysely";
import { formatMoney } from "../../../rules/money.js";
import { centsOverLimit, priceFor } from "../../../rules/price.js";
import { HOLD_MINUTES, HOLDS_PER_DAY } from "../../../rules/subscription-states.js";
import { DAY, later, MINUTE } from "../../clock.js";
import { findRow, lockRow } from "../../db/rows.js";
import { conflict, found, tooOften } from "../../errors.js";
import { withAccount } from "../accounts/lock.js";
import { otherAccountsOf } from "../approval/same-license.js";
import { requireApproval } from "../approval/standing.js";
import { requireNoDebt } from "../billing/balance.js";
import { vehicleDescription } from "../catalog/schemas.js";
import { requireOwnTerms } from "../contracts/terms.js";
import { checkBeforeStart } from "../driver-link/checks.js";
import { findPendingPayment } from "../payments/marks.js";
import { withPromotionNow } from "../promotions/pricing.js";
import { createDraft, findOpenSubscription } from "../subscriptions/subscriptions.js";
import { cancelAndRefund, closeOpenPayment, endOverdueHold, isHold, isOverdue } from "./holds.js";

function refuseAsOpen(open) {
  const replaceable = isHold(open) && !open.debitSince;
  const message = replaceable
    ? "You already have a car on hold. Give it up to start this one."
    : "You already have a subscription. You can have one car at a time.";
  return conflict("subscription_open", message, { subscriptionId: open.id, replaceable });
}

async function claimVehicle(trx, vehicleId, open) {
  const vehicle = found(await lockRow(trx, "vehicles", vehicleId), "car");
  const market = await findRow(trx, "markets", vehicle.marketId);
  const free = vehicle.status === "available" || open?.vehicleId === vehicleId;
  if (!free || market.status !== "live") {
    throw conflict("vehicle_unavailable", "Sorry, this car is no longer available.");
  }
  return { vehicle, market };
}

function agreePrice(vehicle, user, seen) {
  const price = priceFor(vehicle, user.driverLinked);
  const { monthlyCents } = price;
  const { upfrontCents } = vehicle;
  const limitCents = user.approvedMonthlyLimitCents;
  const overLimitCents = centsOverLimit(monthlyCents, limitCents);
  if (
    (seen.monthlyCents ?? monthlyCents) !== monthlyCents ||
    (seen.upfrontCents ?? upfrontCents) !== upfrontCents
  ) {
    throw conflict(
      "price_changed",
      `The price is now ${formatMoney(monthlyCents)} a month and ${formatMoney(upfrontCents)} upfront.`,
      { upfrontCents, monthlyCents, priceBasis: price.basis, overLimitCents },
    );
  }
  if (overLimitCents > 0) {
    throw conflict(
      "over_limit",
      `This car is ${formatMoney(overLimitCents)} a month over your limit of ${formatMoney(limitCents)}.`,
      { overLimitCents },
    );
  }
  return price;
}

async function requireHoldAllowance(ctx, trx, userId, now) {
  const others = await otherAccountsOf(ctx, trx, userId);
  const { holds } = await trx
    .selectFrom("subscriptions")
    .select(sql`count(*)`.as("holds"))
    .where("userId", "in", [userId, ...others.map(({ id }) => id)])
    .where("createdAt", ">", later(now, -DAY))
    .executeTakeFirstOrThrow();
  if (holds >= HOLDS_PER_DAY) {
    throw tooOften(`You have held ${HOLDS_PER_DAY} cars in 24 hours. Please try again tomorrow.`);
  }
}

const describe = (vehicle) =>
  Object.fromEntries(Object.keys(vehicleDescription).map((field) => [field, vehicle[field]]));

async function tryStart(ctx, trx, user, { vehicleId, replace, ...seen }, providerAsked) {
  await requireApproval(ctx, trx, user);
  let open = await findOpenSubscription(trx, user.id);
  // The deadline can pass while the partner is asked, or the provider be too slow for the gate.
  if (open && isOverdue(ctx, open)) {
    if (!providerAsked) return { closeFirst: open };
    await endOverdueHold(ctx, trx, open, user);
    open = undefined;
  }
  if (open && isHold(open) && open.vehicleId === vehicleId && !replace) return { draft: open };
  if (open && (!replace || !isHold(open) || open.debitSince)) throw refuseAsOpen(open);
  await requireNoDebt(
    ctx,
    trx,
    user.id,
    (owed) => `You owe ${owed}. You can start a car once that is paid: see Payments.`,
  );

  const { vehicle, market } = await claimVehicle(trx, vehicleId, open);
  const { pricedAt: now, ...offered } = await withPromotionNow(ctx, trx, vehicle);
  const price = agreePrice(offered, user, seen);
  await requireHoldAllowance(ctx, trx, user.id, now);
  await requireOwnTerms(ctx, trx);

  if (open) {
    const paying = await findPendingPayment(trx, open.id);
    if (paying && !providerAsked) return { closeFirst: open };
    await cancelAndRefund(ctx, trx, open, "replaced");
  }
  const holdExpiresAt = later(now, HOLD_MINUTES * MINUTE);
  const draft = await createDraft(ctx, trx, {
    userId: user.id,
    vehicleId,
    vehicle: describe(vehicle),
    odometer: vehicle.mileage,
    timeZone: market.timeZone,
    upfrontCents: vehicle.upfrontCents,
    monthlyCents: price.monthlyCents,
    standardMonthlyCents: price.standardMonthlyCents,
    priceBasis: price.basis,
    promotionId: price.promotionId,
    offerName: price.offerName,
    driverAccountId: price.basis === "driver" ? user.driverAccountId : null,
    driverAccountName: price.basis === "driver" ? user.driverAccountName : null,
    mileageAllowance: ctx.config.mileageAllowance,
    holdExpiresAt,
    holdDueAt: holdExpiresAt,
    createdAt: now,
  });
  return { draft };
}

/** Holds a car at today's price. An old hold goes only in the step that makes the new one. */
export async function startSubscription(ctx, userId, request) {
  await checkBeforeStart(ctx, userId, request.vehicleId);
  const attempt = (providerAsked) =>
    withAccount(ctx, userId, (trx, user) => tryStart(ctx, trx, user, request, providerAsked));
  const { draft, closeFirst } = await attempt(false);
  if (draft) return draft;
  await closeOpenPayment(ctx, closeFirst.id);
  return (await attempt(true)).draft;
}
