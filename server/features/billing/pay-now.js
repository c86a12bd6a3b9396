// The two ways in which a customer pays what they owe, a returned car's last days included.
import { wrongState } from "../../errors.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { livePayments, openPayment, pendingPayments } from "../payments/marks.js";
import { openSheet, syncPayments } from "../payments/payments.js";
import { readBalance, returnedUnbilled } from "./balance.js";
import { chargeBills, collectableBills, paymentFor, raiseBills } from "./bills.js";

async function raiseLastBills(ctx, trx, user) {
  const payments = [];
  for (const subscription of await returnedUnbilled(trx, user.id)) {
    payments.push(...(await raiseBills(ctx, trx, subscription, user, { early: true })));
  }
  return payments;
}

/** Charges the saved method for all of it. */
export async function payNow(ctx, userId) {
  await countAttempt(ctx, `pay ${userId}`, { max: 10, minutes: 60 });
  // A sheet may have been paid without our hearing of it yet.
  const sheets = pendingPayments(ctx.db).where("userId", "=", userId).where("stage", "=", "open");
  await syncPayments(ctx, await sheets.where("billId", "is not", null).execute());
  const payments = await withAccount(ctx, userId, async (trx, user) => [
    ...(await raiseLastBills(ctx, trx, user)),
    ...(await chargeBills(ctx, trx, await collectableBills(trx, userId).execute(), user)),
  ]);
  await syncPayments(ctx, payments);
  return readBalance(ctx, userId);
}

const findOrOpenPayment = (ctx, userId) =>
  withAccount(ctx, userId, async (trx, user) => {
    await raiseLastBills(ctx, trx, user);
    const bill = await collectableBills(trx, userId).executeTakeFirst();
    if (!bill) throw wrongState("Nothing is left to pay, or its payment is already on its way.");
    const open = await livePayments(trx).where("billId", "=", bill.id).executeTakeFirst();
    return open ?? openPayment(ctx, trx, { ...paymentFor(bill), inSheet: true });
  });

/** The provider's sheet for the oldest bill, for when the saved method cannot be charged. */
export async function billIntent(ctx, userId) {
  await countAttempt(ctx, `intent ${userId}`, { max: 60, minutes: 60 });
  return openSheet(ctx, () => findOrOpenPayment(ctx, userId));
}
