import { formatMoney } from "../../../rules/money.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { later } from "../../clock.js";
import { findRow, updateRow } from "../../db/rows.js";
import { wrongState } from "../../errors.js";
import { countAttempt } from "../accounts/attempts.js";
import { notify } from "../notifications/notify.js";
import { findPendingPayment, openPayment, syncPayment } from "../payments/payments.js";
import { providerUnavailable } from "../payments/provider.js";
import {
  amend,
  findOwnSubscription,
  moveTo,
  requireState,
  withoutFlag,
  withOwnSubscription,
} from "../subscriptions/subscriptions.js";
import {
  cancelAndRefund,
  debitOnItsWay,
  isOverdue,
  requireLiveHold,
  SLOW_DEBIT_MS,
} from "./holds.js";
import { applyNewTerms, hasOldTerms, reopenIfOutdated } from "./new-terms.js";
import { termsChanged } from "./sign.js";

const findOrOpenPayment = (ctx, userId, id) =>
  withOwnSubscription(ctx, userId, id, async (trx, subscription, user) => {
    requireLiveHold(ctx, subscription);
    if (subscription.debitSince) throw debitOnItsWay();
    requireState(subscription, ["signed"], "pay");
    if (await hasOldTerms(trx, subscription)) throw termsChanged();
    const open = await findPendingPayment(trx, id);
    return (
      open ??
      openPayment(ctx, trx, {
        subscriptionId: id,
        userId,
        kind: "upfront",
        amountCents: subscription.upfrontCents,
        cardOnly: user.cardOnly,
      })
    );
  });

/** The open intent for the upfront amount, or a new one after a failure. */
export async function upfrontIntent(ctx, userId, id) {
  const subscription = await findOwnSubscription(ctx.db, userId, id);
  await countAttempt(ctx, `intent ${userId}`, { max: 60, minutes: 60 });
  if (!subscription.debitSince && (await hasOldTerms(ctx.db, subscription))) {
    await applyNewTerms(ctx, id);
    // Asking the provider may have shown that it is paid, and then it keeps its terms.
    if ((await findRow(ctx.db, "subscriptions", id)).state === "draft") throw termsChanged();
  }
  // The provider may say that the open one has ended meanwhile; the second round then knows.
  for (let round = 0; round < 2; round += 1) {
    const opened = await findOrOpenPayment(ctx, userId, id);
    const { payment, intent } = await syncPayment(ctx, opened.id);
    if (!intent) throw providerUnavailable();
    if (payment.providerStatus === "open") {
      return {
        paymentId: payment.id,
        clientSecret: intent.clientSecret,
        sheetUrl: intent.sheetUrl,
      };
    }
  }
  throw wrongState("This payment has just changed. Please try again.");
}

export function upfrontProcessing(ctx, trx, subscription) {
  const debitSince = ctx.clock.now();
  return amend(trx, subscription, { debitSince, holdDueAt: later(debitSince, SLOW_DEBIT_MS) });
}

const DEBIT_OVER = { debitSince: null, flags: withoutFlag("slow_debit") };

export async function upfrontSucceeded(ctx, trx, payment, subscription, user) {
  await moveTo(ctx, trx, subscription, "paid", { ...DEBIT_OVER, holdDueAt: null });
  await notify(ctx, trx, user, {
    kind: "payment_succeeded",
    title: `The ${vehicleName(subscription.vehicle)} is yours`,
    body: `We received your ${formatMoney(payment.amountCents)}. Choose a pickup or delivery time.`,
  });
}

async function debitFailed(ctx, trx, payment, subscription, user) {
  await updateRow(trx, "users", user.id, { cardOnly: true });
  const unprotected = await amend(trx, subscription, {
    ...DEBIT_OVER,
    holdDueAt: subscription.holdExpiresAt,
  });
  const ended = isOverdue(ctx, unprotected);
  if (ended) await cancelAndRefund(ctx, trx, unprotected, "debit_failed");
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: "Your bank payment failed",
    body: `${payment.failureMessage} ${ended ? "Your hold has ended. Start again and pay" : "Pay"} by card.`,
  });
  return ended;
}

export async function upfrontFailed(ctx, trx, payment, subscription, user, wasDebit) {
  const ended = wasDebit && (await debitFailed(ctx, trx, payment, subscription, user));
  if (!ended) await reopenIfOutdated(ctx, trx, subscription, user);
}
