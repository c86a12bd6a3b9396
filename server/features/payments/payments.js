import { findRow } from "../../db/rows.js";
import { wrongState } from "../../errors.js";
import { withUserLock } from "../accounts/lock.js";
import { refundKeyOf } from "./keys.js";
import { askProvider, isForsaken, providerUnavailable } from "./provider.js";
import { recordAnswer } from "./record.js";
import { waitOf } from "./statuses.js";

function fetchOrCreate(provider, payment) {
  if (payment.providerRef) return provider.get(payment.providerRef);
  const request = {
    key: payment.key,
    customerKey: payment.userId,
    amountCents: payment.amountCents,
  };
  return payment.inSheet
    ? provider.createIntent({ ...request, methods: payment.cardOnly ? ["card"] : ["card", "bank"] })
    : provider.charge({ ...request, methodRef: payment.methodRef });
}

// A refund that failed is asked for again only once `retryRefund` has reset the row.
const awaitsRefund = ({ refundDue, providerStatus }, { status }) =>
  refundDue &&
  (status === "succeeded" || (status === "refund_failed" && providerStatus === "succeeded"));

async function bringInLine(ctx, provider, payment) {
  let intent = await fetchOrCreate(provider, payment);
  // Nobody is there to answer the bank when a saved method is charged.
  const unattended = payment.abandoned || !payment.inSheet || isForsaken(ctx, payment);
  if (intent.status === "open" && unattended) intent = await provider.cancel(intent.ref);
  if (awaitsRefund(payment, intent))
    intent = await provider.refund(intent.ref, refundKeyOf(payment));
  return intent;
}

/**
 * Brings a payment and the provider into agreement: creates, cancels or refunds it there as its row
 * asks, and records the result. Requests, webhooks and the sweep all come here, at any time and in
 * any number. `intent` is null when the provider did not answer.
 */
export async function syncPayment(ctx, id) {
  const asked = await findRow(ctx.db, "payments", id);
  const intent = await askProvider(ctx, (provider) => bringInLine(ctx, provider, asked));
  const payment = await withUserLock(ctx, asked.userId, async (trx, user) => {
    const before = await findRow(trx, "payments", id);
    if (before.revision === asked.revision) return recordAnswer(ctx, trx, user, before, intent);
    // Another answer was recorded meanwhile. If the two differ, only asking again tells the newer.
    return !intent || intent.status === before.providerStatus ? before : undefined;
  });
  const askAgain = !payment || (intent && waitOf(payment) && payment.refundDue && !asked.refundDue);
  return askAgain ? syncPayment(ctx, id) : { payment, intent };
}

export const syncPayments = (ctx, payments) =>
  Promise.all(payments.map(({ id }) => syncPayment(ctx, id)));

/** The provider's sheet for the payment that `findOrOpen()` answers. */
export async function openSheet(ctx, findOrOpen) {
  // The provider may say that the open one has ended meanwhile; the second round then knows.
  for (let round = 0; round < 2; round += 1) {
    const { payment, intent } = await syncPayment(ctx, (await findOrOpen()).id);
    if (!intent) throw providerUnavailable();
    if (payment.providerStatus === "open") {
      const { clientSecret, sheetUrl } = intent;
      return { paymentId: payment.id, amountCents: payment.amountCents, clientSecret, sheetUrl };
    }
  }
  throw wrongState("This payment has just changed. Please try again.");
}
