import { remainingBills } from "../../../rules/billing.js";
import { findRow } from "../../db/rows.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { pendingPayments, syncPayments } from "../payments/payments.js";
import { chargeDebts, collectableBills, raiseBills } from "./bills.js";

/** Days of a returned car that no bill covers yet. */
export const unbilledCents = (subscription) =>
  subscription.state === "returned"
    ? remainingBills(subscription).reduce((sum, bill) => sum + bill.amountCents, 0)
    : 0;

const returnedUnbilled = (db, userId) =>
  db
    .selectFrom("subscriptions")
    .selectAll()
    .where("userId", "=", userId)
    .where("state", "=", "returned")
    .where("nextChargeDate", "is not", null)
    .execute();

export async function balanceOf(db, user) {
  const bills = await collectableBills(db, user.id).execute();
  const unbilled = (await returnedUnbilled(db, user.id)).map(unbilledCents);
  const pending = await pendingPayments(db)
    .where("userId", "=", user.id)
    .where((payment) =>
      payment.or([payment("billId", "is not", null), payment("providerStatus", "=", "processing")]),
    )
    .executeTakeFirst();
  const amounts = [...bills.map((bill) => bill.amountCents), ...unbilled];
  return {
    method: user.methodRef && { kind: user.methodKind, label: user.methodLabel },
    balanceDueCents: amounts.reduce((sum, cents) => sum + cents, 0),
    paymentPending: Boolean(pending),
  };
}

export const readBalance = async ({ db }, userId) =>
  balanceOf(db, await findRow(db, "users", userId));

/** Charges all that is owed, a returned car's last days included. */
export async function payNow(ctx, userId) {
  await countAttempt(ctx, `pay ${userId}`, { max: 10, minutes: 60 });
  const payments = await withAccount(ctx, userId, async (trx, user) => {
    const opened = await chargeDebts(ctx, trx, user);
    for (const subscription of await returnedUnbilled(trx, userId)) {
      opened.push(...(await raiseBills(ctx, trx, subscription, user, { early: true })));
    }
    return opened;
  });
  await syncPayments(ctx, payments);
  return readBalance(ctx, userId);
}
