import { sql } from "kysely";
import { DAY, later } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { withUserLock } from "../accounts/lock.js";
import { askProvider, methodColumns, nextCheck } from "./provider.js";

// The provider's statuses. A payment only moves up the ranks, so a stale answer changes nothing.
const PROVIDER_STATUSES = {
  new: { rank: 0, status: "pending" },
  open: { rank: 1, status: "pending" },
  processing: { rank: 2, status: "pending" },
  failed: { rank: 3, status: "failed", message: "The payment did not go through." },
  cancelled: { rank: 3, status: "failed", message: "Cancelled before it was paid." },
  succeeded: { rank: 4, status: "succeeded" },
  refunded: { rank: 5, status: "refunded" },
  reversed: { rank: 5, status: "failed", message: "The bank reversed this payment." },
};

// A bank can take a payment back for about this long. One last look catches a missed webhook.
const REVERSAL_WINDOW_MS = 60 * DAY;

/** Records a payment before the provider hears of it. Its id is the idempotency key. */
export function openPayment(ctx, trx, values) {
  const now = ctx.clock.now();
  return insertRow(trx, "payments", { ...values, createdAt: now, checkAt: now });
}

export const pendingPayments = (db) =>
  db.selectFrom("payments").selectAll().where("status", "=", sql.lit("pending"));

export const findPendingPayment = (db, subscriptionId) =>
  pendingPayments(db).where("subscriptionId", "=", subscriptionId).executeTakeFirst();

/** Marks a subscription's open payments to be cancelled at the provider. */
export const abandonPayments = (ctx, trx, subscriptionId) =>
  trx
    .updateTable("payments")
    .set({ abandoned: true, checkAt: ctx.clock.now() })
    .where("subscriptionId", "=", subscriptionId)
    .where("status", "=", "pending")
    .returning("id")
    .execute();

/** Marks all money that a subscription has paid, or still may, to be given back. */
export const refundPayments = (ctx, trx, subscriptionId) =>
  trx
    .updateTable("payments")
    .set({ abandoned: true, refundDue: true, checkAt: ctx.clock.now() })
    .where("subscriptionId", "=", subscriptionId)
    .where("status", "in", ["pending", "succeeded"])
    .returning("id")
    .execute();

function fetchOrCreate(provider, payment) {
  if (payment.providerRef) return provider.get(payment.providerRef);
  const request = {
    key: payment.id,
    customerKey: payment.userId,
    amountCents: payment.amountCents,
  };
  return payment.billId
    ? provider.charge({ ...request, methodRef: payment.methodRef })
    : provider.createIntent({
        ...request,
        methods: payment.cardOnly ? ["card"] : ["card", "bank"],
      });
}

async function bringInLine(provider, payment) {
  let intent = await fetchOrCreate(provider, payment);
  if (intent.status === "open" && payment.abandoned) intent = await provider.cancel(intent.ref);
  if (intent.status === "succeeded" && payment.refundDue)
    intent = await provider.refund(intent.ref);
  return intent;
}

function checkTime(ctx, { status, refundDue, createdAt }) {
  if (status === "pending" || (status === "succeeded" && refundDue)) {
    return nextCheck(ctx, { createdAt });
  }
  const windowEnd = later(createdAt, REVERSAL_WINDOW_MS);
  return status === "succeeded" && windowEnd > ctx.clock.now() ? windowEnd : null;
}

function changesFor(payment, intent) {
  const next = PROVIDER_STATUSES[intent.status];
  if (next.rank <= PROVIDER_STATUSES[payment.providerStatus].rank) return {};
  return {
    providerRef: intent.ref,
    providerStatus: intent.status,
    status: next.status,
    failureMessage: next.message ? (intent.failureMessage ?? next.message) : null,
    methodLabel: intent.method?.label ?? payment.methodLabel,
    // Money that arrives for an attempt that was written off is not wanted any more.
    refundDue: payment.refundDue || (payment.status === "failed" && next.status === "succeeded"),
  };
}

const methodChosenSince = (trx, { userId, createdAt }) =>
  trx
    .selectFrom("methodSetups")
    .select("id")
    .where("userId", "=", userId)
    .where("status", "=", "succeeded")
    .where("createdAt", ">", createdAt)
    .executeTakeFirst();

/** Keeps the method that paid in the sheet. A new one retries any debt, which the sweep sends. */
async function saveMethod(ctx, trx, user, before, intent) {
  // A debit settles days after it was entered, so a method chosen meanwhile is the newer one.
  if (before.providerStatus === "processing" && (await methodChosenSince(trx, before))) return;
  const payer = await updateRow(trx, "users", user.id, methodColumns(intent));
  if (payer.methodRef !== user.methodRef) await ctx.settlement.methodChanged(ctx, trx, payer);
}

const record = (ctx, { id, userId }, intent) =>
  withUserLock(ctx, userId, async (trx, user) => {
    const before = await findRow(trx, "payments", id);
    const changes = intent ? changesFor(before, intent) : {};
    const checkAt = intent ? checkTime(ctx, { ...before, ...changes }) : nextCheck(ctx, before);
    const payment = await updateRow(trx, "payments", id, { ...changes, checkAt });
    if (!changes.status) return payment;

    const savesMethod = payment.status === "succeeded" && !payment.billId && !payment.refundDue;
    if (savesMethod) await saveMethod(ctx, trx, user, before, intent);
    await ctx.settlement.paymentChanged(ctx, trx, { payment, before, user });
    return payment;
  });

/**
 * Brings a payment and the provider into agreement: creates, cancels or refunds it there as its row
 * asks, and records the result. Requests, webhooks and the sweep all come here, at any time and in
 * any number. `intent` is null when the provider did not answer.
 */
export async function syncPayment(ctx, id) {
  const asked = await findRow(ctx.db, "payments", id);
  const intent = await askProvider(ctx, (provider) => bringInLine(provider, asked));
  const payment = await record(ctx, asked, intent);
  const refundNewlyDue = payment.refundDue && !asked.refundDue && payment.status === "succeeded";
  return refundNewlyDue ? syncPayment(ctx, id) : { payment, intent };
}

export const syncPayments = (ctx, payments) =>
  Promise.all(payments.map(({ id }) => syncPayment(ctx, id)));
