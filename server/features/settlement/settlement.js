import { formatMoney } from "../../../rules/money.js";
import { findRow } from "../../db/rows.js";
import { chargeDebts, chargeFailed, chargeSucceeded, paymentReversed } from "../billing/bills.js";
import { upfrontFailed, upfrontProcessing, upfrontSucceeded } from "../checkout/upfront.js";
import { notify } from "../notifications/notify.js";

async function paymentChanged(ctx, trx, { payment, before, user }) {
  const { status, providerStatus } = payment;
  if (providerStatus === "open") return;
  if (status === "refunded") {
    await notify(ctx, trx, user, {
      kind: "payment_refunded",
      title: `We refunded ${formatMoney(payment.amountCents)}`,
      body: "It goes back to the card or account that paid it.",
    });
  }
  // Money that is to be given back settles nothing, and neither does an attempt that had ended.
  if (payment.refundDue || before.status === "failed") return;

  const subscription = await findRow(trx, "subscriptions", payment.subscriptionId);
  if (before.status === "succeeded") {
    if (providerStatus === "reversed") await paymentReversed(ctx, trx, payment, subscription, user);
  } else if (payment.billId) {
    if (status === "succeeded") await chargeSucceeded(trx, payment, subscription);
    else if (status !== "pending") await chargeFailed(ctx, trx, payment, subscription, user);
  } else if (status === "succeeded") {
    await upfrontSucceeded(ctx, trx, payment, subscription, user);
  } else if (status === "pending") {
    await upfrontProcessing(ctx, trx, subscription);
  } else {
    const wasDebit = before.providerStatus === "processing";
    await upfrontFailed(ctx, trx, payment, subscription, user, wasDebit);
  }
}

/** What the payments feature calls, inside its transaction, to hand a result to its owner. */
export const settlement = { paymentChanged, methodChanged: chargeDebts };
