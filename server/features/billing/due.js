import { findRow } from "../../db/rows.js";
import { syncPayments } from "../payments/payments.js";
import { withSubscription } from "../subscriptions/subscriptions.js";
import { raiseBills, retryBill } from "./bills.js";

async function billSubscription(ctx, id) {
  const raise = (trx, subscription, user) => raiseBills(ctx, trx, subscription, user);
  await syncPayments(ctx, await withSubscription(ctx, id, raise));
}

async function retry(ctx, billId) {
  const { subscriptionId } = await findRow(ctx.db, "bills", billId);
  const open = (trx, subscription, user) => retryBill(ctx, trx, billId, subscription, user);
  await syncPayments(ctx, await withSubscription(ctx, subscriptionId, open));
}

export const billingJobs = [
  { table: "subscriptions", column: "billDueAt", run: billSubscription },
  { table: "bills", column: "retryAt", run: retry },
];
