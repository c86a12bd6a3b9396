import { findRow } from "../../db/rows.js";
import { billOf, chargeDebts, findBill, openCharge } from "../billing/bills.js";
import { dropSettledFlags } from "../billing/flags.js";
import { billPaid, chargeFailed, paymentReversed } from "../billing/outcomes.js";
import { stopDeclinedCheckout, upfrontChanged } from "../checkout/upfront.js";
import { debtOf } from "../payments/keys.js";
import { raiseFlag } from "../subscriptions/subscriptions.js";
import { paymentLate, tellOfRefund } from "./notices.js";

const UNPAID_STATES = ["draft", "cancelled"];

async function settleDebt(ctx, trx, change) {
  const { payment, before, bill, subscription } = change;
  if (payment.status === "failed" && before.status === "failed") return;
  if (subscription.state === "signed") return upfrontChanged(ctx, trx, change);
  if (payment.stage === "reversed") return paymentReversed(ctx, trx, change);
  if (!bill || payment.status === "pending") return;
  if (payment.status === "failed") return chargeFailed(ctx, trx, change);
  // A refund made at the provider is as final as one made here, so it leaves the bill paid.
  if (bill.status === "owed") return billPaid(ctx, trx, change);
}

/** Flags what was done without our books knowing, as before a restore, and charges the right amount. */
async function handleUnrecorded(ctx, trx, { payment, before, bill, subscription, user }) {
  const otherAmount = payment.amountCents !== before.amountCents;
  const adopted = before.status === "failed" && before.providerStatus === "new";
  const refundedUnasked = !before.refundDue && payment.providerStatus.startsWith("refund");
  if ((otherAmount || adopted || refundedUnasked) && payment.status !== "failed") {
    await raiseFlag(trx, subscription, "unrecorded");
  }
  if (otherAmount && bill && !before.refundDue && !before.inSheet && before.status === "pending") {
    await openCharge(ctx, trx, bill, user, before.scheduled);
  }
}

/** Answers the payment as settling it has left it. */
async function paymentChanged(ctx, trx, { payment, before, user, wanted }) {
  if (payment.providerStatus === "open" && wanted) return payment;
  const subscription = await findRow(trx, "subscriptions", payment.subscriptionId);
  const change = { payment, before, user, subscription, bill: await billOf(trx, payment) };
  if (wanted) await settleDebt(ctx, trx, change);
  await handleUnrecorded(ctx, trx, change);
  await tellOfRefund(ctx, trx, change);
  await dropSettledFlags(trx, subscription);
  return change.bill ? payment : findRow(trx, "payments", payment.id);
}

/** Whether money that comes after its try was written off is for something that is still to pay. */
async function acceptsLate(trx, payment) {
  const bill = await billOf(trx, payment);
  if (bill) {
    const sameDebt = debtOf(bill) === payment.debt && bill.amountCents === payment.amountCents;
    return sameDebt && ["owed", "paid"].includes(bill.status);
  }
  const { state } = await findRow(trx, "subscriptions", payment.subscriptionId);
  return !payment.refundDue && !UNPAID_STATES.includes(state);
}

/** Whose debt a key names, as a payment's columns. Undefined while we have no such debt. */
async function findDebt(db, { subscriptionId, fromDate }) {
  const subscription = await findRow(db, "subscriptions", subscriptionId);
  const bill = await findBill(db, { subscriptionId, fromDate });
  if (!subscription || (fromDate && !bill)) return undefined;
  const { userId } = subscription;
  return { subscriptionId, userId, billId: bill?.id, kind: fromDate ? "monthly" : "upfront" };
}

/** What the lower layers call to hand a result to its owner, or to ask about a debt. */
export const settlement = {
  paymentChanged,
  paymentLate,
  acceptsLate,
  findDebt,
  methodChanged: chargeDebts,
  userDeclined: stopDeclinedCheckout,
};
