import { formatMoney } from "../../../rules/money.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { findRow, updateRow } from "../../db/rows.js";
import { conflict } from "../../errors.js";
import { countAttempt } from "../accounts/attempts.js";
import { isDeclined } from "../approval/standing.js";
import { notify } from "../notifications/notify.js";
import { findPendingPayment, openPayment } from "../payments/marks.js";
import { openSheet } from "../payments/payments.js";
import {
  amend,
  findOpenSubscription,
  findOwnSubscription,
  moveTo,
  requireState,
  withOwnSubscription,
} from "../subscriptions/subscriptions.js";
import {
  cancelAndRefund,
  closeOpenPayment,
  debitOnItsWay,
  isOverdue,
  requireLiveHold,
} from "./holds.js";
import { applyNewTerms, hasOldTerms, reopenIfOutdated } from "./new-terms.js";
import { termsChanged } from "./sign.js";

const findOrOpenPayment = (ctx, userId, id) =>
  withOwnSubscription(ctx, userId, id, async (trx, subscription, user) => {
    requireLiveHold(ctx, subscription);
    if (subscription.debitSince) throw debitOnItsWay();
    requireState(subscription, ["signed"], "pay");
    if (await isDeclined(trx, user)) {
      throw conflict(
        "not_approved",
        "Your license is no longer approved, so you cannot pay for this car.",
      );
    }
    if (await hasOldTerms(trx, subscription)) throw termsChanged();
    const open = await findPendingPayment(trx, id);
    return (
      open ??
      openPayment(ctx, trx, {
        subscriptionId: id,
        userId,
        kind: "upfront",
        amountCents: subscription.upfrontCents,
        inSheet: true,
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
  return openSheet(ctx, () => findOrOpenPayment(ctx, userId, id));
}

/** Closes the sheet of someone who has just been declined. */
export async function stopDeclinedCheckout(ctx, userId) {
  const open = await findOpenSubscription(ctx.db, userId);
  if (open) await closeOpenPayment(ctx, open.id);
}

async function turnDown(ctx, trx, subscription, user) {
  await cancelAndRefund(ctx, trx, subscription, "declined");
  await notify(ctx, trx, user, {
    kind: "subscription_cancelled",
    title: `We cannot give you the ${vehicleName(subscription.vehicle)}`,
    body: "Your license is no longer approved. What you paid will be refunded.",
  });
}

async function upfrontSucceeded(ctx, trx, { payment, subscription, user }) {
  if (await isDeclined(trx, user)) return turnDown(ctx, trx, subscription, user);
  await moveTo(ctx, trx, subscription, "paid", { debitSince: null, holdDueAt: null });
  const receipt =
    payment.amountCents > 0 ? `We received your ${formatMoney(payment.amountCents)}. ` : "";
  await notify(ctx, trx, user, {
    kind: "payment_succeeded",
    title: `The ${vehicleName(subscription.vehicle)} is yours`,
    body: `${receipt}Choose a pickup or delivery time.`,
  });
}

async function debitFailed(ctx, trx, { payment, subscription, user }) {
  await updateRow(trx, "users", user.id, { cardOnly: true });
  const unprotected = await amend(trx, subscription, {
    debitSince: null,
    holdDueAt: subscription.holdExpiresAt,
  });
  const ended = isOverdue(ctx, unprotected);
  if (ended) await cancelAndRefund(ctx, trx, unprotected, "debit_failed");
  await notify(ctx, trx, user, {
    kind: "payment_failed",
    title: `Your bank payment for the ${vehicleName(subscription.vehicle)} failed`,
    body: `${payment.failureMessage ?? "It was given back."} ${ended ? "Your hold has ended. Hold the car again and pay" : "Pay"} by card.`,
  });
  return ended;
}

/** What news of its upfront payment does to a signed subscription. */
export async function upfrontChanged(ctx, trx, change) {
  const { payment, before, subscription, user } = change;
  if (payment.stage === "succeeded") return upfrontSucceeded(ctx, trx, change);
  if (payment.stage === "processing") {
    return amend(trx, subscription, { debitSince: ctx.clock.now(), holdDueAt: null });
  }
  const ended = before.stage === "processing" && (await debitFailed(ctx, trx, change));
  if (!ended) await reopenIfOutdated(ctx, trx, subscription, user);
}
