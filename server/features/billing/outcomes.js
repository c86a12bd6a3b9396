// What a payment's end does to its bill.
import { MAX_ATTEMPTS, RETRY_AFTER_DAYS } from "../../../rules/billing.js";
import { addDays, formatDay } from "../../../rules/days.js";
import { formatMoney } from "../../../rules/money.js";
import { dayIn, midnightIn } from "../../clock.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { notify } from "../notifications/notify.js";
import { neededCustomer } from "../payments/statuses.js";
import { raiseFlag } from "../subscriptions/subscriptions.js";
import { closeBill, NO_RETRY } from "./bills.js";

export async function billPaid(ctx, trx, { payment, before, bill, user }) {
  await closeBill(trx, bill, "paid");
  if (before.stage !== "reversed" || payment.refundDue) return;
  await notify(ctx, trx, user, {
    kind: "dispute_closed",
    title: `Your payment of ${formatMoney(payment.amountCents)} stands`,
    body: "Your bank has undone its reversal, so this is no longer owed.",
  });
}

async function countFailure(trx, payment, bill, subscription) {
  const { timeZone } = subscription;
  const failures = bill.failures + 1;
  const retryOn = addDays(dayIn(timeZone, payment.createdAt), RETRY_AFTER_DAYS);
  const retry = failures < MAX_ATTEMPTS && { retryOn, retryAt: midnightIn(timeZone, retryOn) };
  if (!retry) await raiseFlag(trx, subscription, "unpaid");
  return updateRow(trx, "bills", bill.id, { failures, ...retry });
}

function whatNext(payment, { retryOn }) {
  const retry = retryOn && `We will try again on ${formatDay(retryOn)}.`;
  // Its failure message already says what to do.
  if (neededCustomer(payment)) return retry ?? "You will find it in Payments.";
  return retry
    ? `${retry} You can change your payment method before then.`
    : "Change your payment method or choose Pay now in Payments.";
}

export async function chargeFailed(ctx, trx, { payment, bill, subscription, user }) {
  if (payment.stage === "cancelled") return;
  const owed = payment.scheduled ? await countFailure(trx, payment, bill, subscription) : bill;
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: `Your payment of ${formatMoney(payment.amountCents)} failed`,
    body: `${payment.failureMessage} ${whatNext(payment, owed)}`,
  });
}

/** A disputed payment is owed again, but is not charged again unless the user asks. */
export async function paymentReversed(ctx, trx, { payment, bill, subscription, user }) {
  const { kind, amountCents } = payment;
  if (amountCents === 0) return;
  if (bill) {
    await updateRow(trx, "bills", bill.id, { status: "owed", ...NO_RETRY });
  } else {
    const now = ctx.clock.now();
    const owed = { kind, amountCents, status: "owed", dueAt: now, createdAt: now };
    await insertRow(trx, "bills", { subscriptionId: subscription.id, userId: user.id, ...owed });
  }
  await raiseFlag(trx, subscription, "reversed");
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: `Your payment of ${formatMoney(amountCents)} was reversed`,
    body: "Your bank took it back, so it is owed again. Choose Pay now in Payments.",
  });
}
