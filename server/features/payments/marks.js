// What a transaction can ask of a payment. Each only writes the row; `syncPayment` carries it out.
import { sql } from "kysely";
import { insertRow, updateRow } from "../../db/rows.js";
import { debtOf, keyOf } from "./keys.js";

/** Records the next try at a debt, before the provider hears of it. */
export function openPayment(ctx, trx, { fromDate, ...values }) {
  const now = ctx.clock.now();
  const debt = debtOf({ ...values, fromDate });
  const attempt = sql`(select coalesce(max(attempt), 0) + 1 from payments where debt = ${debt})`;
  const key = sql`${keyOf(debt, "")} || ${attempt}`;
  const row = { ...values, debt, attempt, key, createdAt: now, waitingSince: now, checkAt: now };
  return insertRow(trx, "payments", row);
}

export const pendingPayments = (db) =>
  db.selectFrom("payments").selectAll().where("status", "=", sql.lit("pending"));

/** Payments that have settled their debt or still may. A debt has at most one. */
export const livePayments = (db) =>
  db
    .selectFrom("payments")
    .selectAll()
    .where(sql`status in ('pending', 'succeeded') and not refund_due`);

export const findPendingPayment = (db, subscriptionId) =>
  livePayments(db)
    .where("status", "=", "pending")
    .where("subscriptionId", "=", subscriptionId)
    .executeTakeFirst();

const mark = (ctx, trx, matching, statuses, marks) =>
  trx
    .updateTable("payments")
    .set({ ...marks, checkAt: ctx.clock.now() })
    .where((payment) => payment.and(matching))
    .where("status", "in", statuses)
    .returning("id")
    .execute();

/** Marks the open payments that match, such as `{ subscriptionId }`, to be cancelled. */
export const abandonPayments = (ctx, trx, matching) =>
  mark(ctx, trx, matching, ["pending"], { abandoned: true });

/** Marks all money that the matching payments hold, or still may, to be given back. */
export const giveUpPayments = (ctx, trx, matching) =>
  mark(ctx, trx, matching, ["pending", "succeeded"], { abandoned: true, refundDue: true });

/** Asks for a refund that failed once more, under a new key. */
export const retryRefund = (ctx, trx, { id, refundAttempt, revision }) =>
  updateRow(trx, "payments", id, {
    providerStatus: "succeeded",
    refundAttempt: refundAttempt + 1,
    revision: revision + 1,
    checkAt: ctx.clock.now(),
  });
