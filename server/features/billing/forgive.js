// Money that staff give up. Each answers the payments to sync once the transaction has committed.
import { findRow } from "../../db/rows.js";
import { wrongState } from "../../errors.js";
import { debtOf } from "../payments/keys.js";
import { giveUpPayments, retryRefund } from "../payments/marks.js";
import { billOf, closeBill } from "./bills.js";
import { dropSettledFlags } from "./flags.js";

const NOTHING_TO_REFUND = {
  refund_pending: "This payment's refund is already on its way.",
  refunded: "This payment is already refunded.",
  reversed: "The bank has already taken this payment back. Waive its bill instead.",
  failed: "This payment took no money.",
  cancelled: "This payment took no money.",
};

const dropFlags = async (trx, { subscriptionId }) =>
  dropSettledFlags(trx, await findRow(trx, "subscriptions", subscriptionId));

/** Gives a whole payment back, or tries a failed refund again. What it paid for is not owed again. */
export async function forgivePayment(ctx, trx, payment) {
  if (payment.stage === "refund_failed") {
    const retried = await retryRefund(ctx, trx, payment);
    await dropFlags(trx, payment);
    return [retried];
  }
  if (payment.stage !== "succeeded") {
    throw wrongState(NOTHING_TO_REFUND[payment.stage] ?? "This payment has not settled yet.");
  }
  if (payment.amountCents === 0) throw wrongState(NOTHING_TO_REFUND.failed);
  const bill = await billOf(trx, payment);
  if (bill) await closeBill(trx, bill, "refunded");
  return giveUpPayments(ctx, trx, { id: payment.id });
}

/** Ends a debt unpaid. Money that is on its way for it goes back. */
export async function waiveBill(ctx, trx, bill) {
  if (bill.status !== "owed") throw wrongState(`This bill is ${bill.status}, so nothing is owed.`);
  await closeBill(trx, bill, "waived");
  await dropFlags(trx, bill);
  return giveUpPayments(ctx, trx, { debt: debtOf(bill) });
}
