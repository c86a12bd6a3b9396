import { HOLD_MINUTES, HOLD_STATES } from "../../../rules/subscription-states.js";
import { vehicleName } from "../../../rules/vehicle.js";
import { conflict, wrongState } from "../../errors.js";
import { dropSettledFlags } from "../billing/flags.js";
import { notify } from "../notifications/notify.js";
import { abandonPayments, giveUpPayments } from "../payments/marks.js";
import { syncPayments } from "../payments/payments.js";
import {
  amend,
  findOwnSubscription,
  moveTo,
  requireState,
  withSubscription,
} from "../subscriptions/subscriptions.js";

export const isHold = (subscription) => HOLD_STATES.includes(subscription.state);

/** A bank debit on its way keeps the hold past its deadline. */
export const isOverdue = (ctx, subscription) =>
  isHold(subscription) && !subscription.debitSince && subscription.holdExpiresAt <= ctx.clock.now();

export const debitOnItsWay = () =>
  wrongState("Your bank payment is on its way. The car stays held for you until it settles.");

export function requireLiveHold(ctx, subscription) {
  if (subscription.cancelReason === "expired" || isOverdue(ctx, subscription)) {
    throw conflict(
      "hold_expired",
      "Your 30-minute hold has ended. Start the car again to continue.",
    );
  }
}

/** Asks the provider to cancel a hold's open payment, which may show that it was paid after all. */
export async function closeOpenPayment(ctx, id, wanted = isHold) {
  const payments = await withSubscription(ctx, id, (trx, subscription) =>
    wanted(subscription) ? abandonPayments(ctx, trx, { subscriptionId: id }) : [],
  );
  await syncPayments(ctx, payments);
}

/** Cancels and frees the car. Whatever money has come or still comes is given back. */
export async function cancelAndRefund(ctx, trx, subscription, cancelReason) {
  const payments = await giveUpPayments(ctx, trx, { subscriptionId: subscription.id });
  await moveTo(ctx, trx, subscription, "cancelled", {
    cancelReason,
    holdDueAt: null,
    debitSince: null,
  });
  await dropSettledFlags(trx, subscription);
  return payments;
}

export async function cancelHold(ctx, userId, id) {
  await findOwnSubscription(ctx.db, userId, id);
  await closeOpenPayment(ctx, id);
  await withSubscription(ctx, id, async (trx, subscription) => {
    if (subscription.state === "cancelled") return;
    requireState(subscription, HOLD_STATES, "cancel");
    if (subscription.debitSince) throw debitOnItsWay();
    await cancelAndRefund(ctx, trx, subscription, "user");
  });
}

export async function endOverdueHold(ctx, trx, subscription, user) {
  await cancelAndRefund(ctx, trx, subscription, "expired");
  await notify(ctx, trx, user, {
    kind: "hold_expired",
    title: `Your hold on the ${vehicleName(subscription.vehicle)} has ended`,
    body: `The ${HOLD_MINUTES} minutes are up. While the car is free, you can hold it again in My Car.`,
  });
}

export async function expireHold(ctx, id) {
  await closeOpenPayment(ctx, id, (subscription) => isOverdue(ctx, subscription));
  await withSubscription(ctx, id, async (trx, subscription, user) => {
    if (isOverdue(ctx, subscription)) return endOverdueHold(ctx, trx, subscription, user);
    const timed = isHold(subscription) && !subscription.debitSince;
    return amend(trx, subscription, { holdDueAt: timed ? subscription.holdExpiresAt : null });
  });
}
