import { sql } from "kysely";
import { nextBill } from "../../../rules/billing.js";
import { HOUR, later, midnightIn } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { giveUpPayments, openPayment } from "../payments/marks.js";
import { amend, todayFor } from "../subscriptions/subscriptions.js";

export const NO_RETRY = { retryOn: null, retryAt: null };

/** For a query on bills. A sheet that is only open is not a payment on its way. */
export const NO_PAYMENT_ON_ITS_WAY = sql`not exists (select from payments
  where bill_id = bills.id and status = 'pending' and stage <> 'open' and not refund_due)`;

/** The columns that say when a subscription is next billed. Set them whenever its dates change. */
export function billingSchedule(subscription) {
  const nextChargeDate = nextBill(subscription)?.dueDate ?? null;
  const billDueAt = nextChargeDate && midnightIn(subscription.timeZone, nextChargeDate);
  return { nextChargeDate, billDueAt };
}

export const owedBills = (db, userId) =>
  db
    .selectFrom("bills")
    .selectAll()
    .where("userId", "=", userId)
    .where("status", "=", "owed")
    .orderBy("dueAt")
    .orderBy("fromDate");

export const collectableBills = (db, userId) => owedBills(db, userId).where(NO_PAYMENT_ON_ITS_WAY);

/** The bill that covers `fromDate`, or without one the upfront fee's, which only a reversal raises. */
export const findBill = (db, { subscriptionId, fromDate }) =>
  db
    .selectFrom("bills")
    .selectAll()
    .where("subscriptionId", "=", subscriptionId)
    .where(
      fromDate ? sql`from_date <= ${fromDate} and ${fromDate} < until_date` : sql`kind = 'upfront'`,
    )
    .executeTakeFirst();

export const billOf = (db, { billId, subscriptionId }) =>
  billId ? findRow(db, "bills", billId) : findBill(db, { subscriptionId });

export const closeBill = (trx, bill, status) =>
  updateRow(trx, "bills", bill.id, { status, ...NO_RETRY });

export const paymentFor = ({ id, subscriptionId, userId, kind, fromDate, amountCents }) => ({
  billId: id,
  subscriptionId,
  userId,
  kind,
  fromDate,
  amountCents,
});

// Only `scheduled` tries count towards the three; the user's own come on top.
export const openCharge = (ctx, trx, bill, { methodRef, methodLabel }, scheduled) =>
  openPayment(ctx, trx, { ...paymentFor(bill), methodRef, methodLabel, scheduled });

/**
 * Bills the days that have fallen due and opens their charges. With `early` it also bills all that
 * are left, whose scheduled tries still begin on their due day.
 */
export async function raiseBills(ctx, trx, subscription, user, { early = false } = {}) {
  const today = todayFor(ctx, subscription);
  const payments = [];
  let billed = subscription;
  for (let due = nextBill(billed); due && (early || due.dueDate <= today); due = nextBill(billed)) {
    const { fromDate, untilDate, amountCents, dueDate } = due;
    const dueAt = midnightIn(subscription.timeZone, dueDate);
    const owed = amountCents > 0;
    const bill = await insertRow(trx, "bills", {
      subscriptionId: subscription.id,
      userId: user.id,
      kind: "monthly",
      fromDate,
      untilDate,
      amountCents,
      status: owed ? "owed" : "paid",
      dueAt,
      ...(owed && dueDate > today && { retryOn: dueDate, retryAt: dueAt }),
      createdAt: ctx.clock.now(),
    });
    if (owed && dueDate <= today) payments.push(await openCharge(ctx, trx, bill, user, true));
    billed = { ...billed, billedUntil: untilDate };
  }
  await amend(trx, subscription, { billedUntil: billed.billedUntil, ...billingSchedule(billed) });
  return payments;
}

/** Opens a charge for each of these collectable bills, in place of any sheet left open for it. */
export async function chargeBills(ctx, trx, bills, user, { scheduled = false } = {}) {
  const payments = [];
  for (const bill of bills) {
    payments.push(...(await giveUpPayments(ctx, trx, { billId: bill.id, stage: "open" })));
    payments.push(await openCharge(ctx, trx, bill, user, scheduled));
  }
  return payments;
}

export async function chargeDebts(ctx, trx, user) {
  const due = collectableBills(trx, user.id).where("dueAt", "<=", ctx.clock.now());
  return chargeBills(ctx, trx, await due.execute(), user);
}

/** Makes a bill's next scheduled try, if its day has come and no other is on its way. */
export async function retryBill(ctx, trx, billId, subscription, user) {
  const { retryOn } = await findRow(trx, "bills", billId);
  const wait = async (retryAt) => {
    await updateRow(trx, "bills", billId, { retryAt });
    return [];
  };
  if (!retryOn) return wait(null);
  if (retryOn > todayFor(ctx, subscription))
    return wait(midnightIn(subscription.timeZone, retryOn));
  const bill = await collectableBills(trx, user.id).where("id", "=", billId).executeTakeFirst();
  if (!bill) return wait(later(ctx.clock.now(), HOUR));
  await updateRow(trx, "bills", billId, NO_RETRY);
  return chargeBills(ctx, trx, [bill], user, { scheduled: true });
}

export const voidBills = (trx, subscription) =>
  trx
    .updateTable("bills")
    .set({ status: "void", ...NO_RETRY })
    .where("subscriptionId", "=", subscription.id)
    .execute();
