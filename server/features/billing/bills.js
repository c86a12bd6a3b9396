import { sql } from "kysely";
import { MAX_ATTEMPTS, nextBill, RETRY_AFTER_DAYS } from "../../../rules/billing.js";
import { addDays, formatDay } from "../../../rules/days.js";
import { formatMoney } from "../../../rules/money.js";
import { dayIn, HOUR, later, midnightIn } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { notify } from "../notifications/notify.js";
import { openPayment } from "../payments/payments.js";
import { amend, raiseFlag, todayFor, withoutFlag } from "../subscriptions/subscriptions.js";

const NO_RETRY = { retryOn: null, retryAt: null };

/** The columns that say when a subscription is next billed. Set them whenever its dates change. */
export function billingSchedule(subscription) {
  const nextChargeDate = nextBill(subscription)?.dueDate ?? null;
  const billDueAt = nextChargeDate && midnightIn(subscription.timeZone, nextChargeDate);
  return { nextChargeDate, billDueAt };
}

/** Bills that are owed and have no payment on its way. */
export const collectableBills = (db, userId) =>
  db
    .selectFrom("bills")
    .selectAll()
    .where("userId", "=", userId)
    .where("status", "=", "owed")
    .where(sql`not exists (select from payments where bill_id = bills.id and status = 'pending')`)
    .orderBy("createdAt");

// Only `scheduled` tries count towards the three; the user's own come on top.
const openCharge = (ctx, trx, bill, user, scheduled) =>
  openPayment(ctx, trx, {
    billId: bill.id,
    subscriptionId: bill.subscriptionId,
    userId: user.id,
    kind: bill.kind,
    amountCents: bill.amountCents,
    methodRef: user.methodRef,
    methodLabel: user.methodLabel,
    scheduled,
  });

/** Bills the days that have fallen due, or with `early` all that are left, and opens their charges. */
export async function raiseBills(ctx, trx, subscription, user, { early = false } = {}) {
  const today = todayFor(ctx, subscription);
  const payments = [];
  let billed = subscription;
  for (let due = nextBill(billed); due && (early || due.dueDate <= today); due = nextBill(billed)) {
    const { fromDate, untilDate, amountCents } = due;
    const bill = await insertRow(trx, "bills", {
      subscriptionId: subscription.id,
      userId: user.id,
      kind: "monthly",
      fromDate,
      untilDate,
      amountCents,
      status: amountCents > 0 ? "owed" : "paid",
      createdAt: ctx.clock.now(),
    });
    if (amountCents > 0) payments.push(await openCharge(ctx, trx, bill, user, true));
    billed = { ...billed, billedUntil: untilDate };
  }
  await amend(trx, subscription, { billedUntil: billed.billedUntil, ...billingSchedule(billed) });
  return payments;
}

export async function chargeDebts(ctx, trx, user) {
  const payments = [];
  for (const bill of await collectableBills(trx, user.id).execute()) {
    payments.push(await openCharge(ctx, trx, bill, user, false));
  }
  return payments;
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
  return [await openCharge(ctx, trx, bill, user, true)];
}

export async function chargeSucceeded(trx, payment, subscription) {
  await updateRow(trx, "bills", payment.billId, { status: "paid", ...NO_RETRY });
  if (!subscription.flags.includes("unpaid")) return;
  const stillUnpaid = await trx
    .selectFrom("bills")
    .select("id")
    .where("subscriptionId", "=", subscription.id)
    .where("status", "=", "owed")
    .where("failures", ">=", MAX_ATTEMPTS)
    .executeTakeFirst();
  if (!stillUnpaid) await amend(trx, subscription, { flags: withoutFlag("unpaid") });
}

export async function chargeFailed(ctx, trx, payment, subscription, user) {
  let bill = await findRow(trx, "bills", payment.billId);
  if (payment.scheduled) {
    const { timeZone } = subscription;
    const failures = bill.failures + 1;
    const retryOn = addDays(dayIn(timeZone, payment.createdAt), RETRY_AFTER_DAYS);
    const retry = failures < MAX_ATTEMPTS && { retryOn, retryAt: midnightIn(timeZone, retryOn) };
    bill = await updateRow(trx, "bills", bill.id, { failures, ...retry });
    if (!retry) await raiseFlag(trx, subscription, "unpaid");
  }
  const next = bill.retryOn
    ? `We will try again on ${formatDay(bill.retryOn)}. You can change your payment method before then.`
    : "Change your payment method or choose Pay now in Payments.";
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: `Your payment of ${formatMoney(payment.amountCents)} failed`,
    body: `${payment.failureMessage ?? "It was given back."} ${next}`,
  });
}

/** A disputed payment is owed again, but is not charged again unless the user asks. */
export async function paymentReversed(ctx, trx, payment, subscription, user) {
  const { billId, kind, amountCents } = payment;
  if (billId) {
    await updateRow(trx, "bills", billId, { status: "owed" });
  } else if (amountCents > 0) {
    const owner = { subscriptionId: subscription.id, userId: user.id };
    await insertRow(trx, "bills", {
      ...owner,
      kind,
      amountCents,
      status: "owed",
      createdAt: ctx.clock.now(),
    });
  }
  await raiseFlag(trx, subscription, "reversed");
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: `Your payment of ${formatMoney(amountCents)} was reversed`,
    body: "Your bank took it back, so it is owed again. Choose Pay now in Payments.",
  });
}

export const voidBills = (trx, subscription) =>
  trx
    .updateTable("bills")
    .set({ status: "void", ...NO_RETRY })
    .where("subscriptionId", "=", subscription.id)
    .execute();
