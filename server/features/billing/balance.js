import { sql } from "kysely";
import { remainingBills } from "../../../rules/billing.js";
import { formatMoney, totalOf } from "../../../rules/money.js";
import { findRow } from "../../db/rows.js";
import { conflict } from "../../errors.js";
import * as s from "../../http/schema.js";
import { todayFor } from "../subscriptions/subscriptions.js";
import { NO_PAYMENT_ON_ITS_WAY, owedBills } from "./bills.js";

export const Balance = s.record({
  method: s.nullable(s.record({ kind: s.oneOf(["card", "bank"]), label: s.string })),
  balanceDueCents: s.integer,
  pendingCents: s.integer,
  paymentPending: s.boolean,
  pendingStage: s.nullable(s.oneOf(["checking", "processing"])),
  refundPending: s.boolean,
});

/** Days of a returned car that no bill covers yet. */
export const unbilledCents = (subscription) =>
  subscription.state === "returned" ? totalOf(remainingBills(subscription)) : 0;

export const returnedUnbilled = (db, userId) =>
  db
    .selectFrom("subscriptions")
    .selectAll()
    .where("userId", "=", userId)
    .where("state", "=", "returned")
    .where("nextChargeDate", "is not", null)
    .execute();

/** What has fallen due and is not paid yet, whether or not a payment is on its way. */
export async function debtCents(ctx, db, userId) {
  const raised = await owedBills(db, userId).where("dueAt", "<=", ctx.clock.now()).execute();
  const awaitingSweep = (await returnedUnbilled(db, userId)).flatMap((subscription) =>
    remainingBills(subscription).filter(({ dueDate }) => dueDate <= todayFor(ctx, subscription)),
  );
  return totalOf([...raised, ...awaitingSweep]);
}

/** Refuses someone in debt. `explain(amount)` words it for whoever is asking. */
export async function requireNoDebt(ctx, db, userId, explain) {
  const cents = await debtCents(ctx, db, userId);
  if (cents > 0) throw conflict("balance_due", explain(formatMoney(cents)), { debtCents: cents });
}

export async function balanceOf(db, user) {
  const bills = await owedBills(db, user.id).select(NO_PAYMENT_ON_ITS_WAY.as("payable")).execute();
  const unbilled = (await returnedUnbilled(db, user.id)).flatMap(remainingBills);
  const unsettled = await db
    .selectFrom("payments")
    .select("stage")
    .where("userId", "=", user.id)
    .where(sql`stage in ('checking', 'processing', 'refund_pending')`)
    .execute();
  const has = (wanted) => unsettled.some(({ stage }) => stage === wanted);
  const pendingStage = ["checking", "processing"].find(has) ?? null;
  return {
    method: user.methodRef && { kind: user.methodKind, label: user.methodLabel },
    balanceDueCents: totalOf([...bills.filter(({ payable }) => payable), ...unbilled]),
    pendingCents: totalOf(bills.filter(({ payable }) => !payable)),
    paymentPending: Boolean(pendingStage),
    pendingStage,
    refundPending: has("refund_pending"),
  };
}

export const readBalance = async ({ db }, userId) =>
  balanceOf(db, await findRow(db, "users", userId));
