// What the customer and staff are told about refunds, and about payments that take too long.
import { formatMoney } from "../../../rules/money.js";
import { notify } from "../notifications/notify.js";
import { raiseFlag } from "../subscriptions/subscriptions.js";

// By the provider's status, so that nothing is claimed before the provider has said it.
const REFUND_NOTICES = {
  refund_pending: (amount) => ({
    kind: "refund_pending",
    title: `Your refund of ${amount} is on its way`,
    body: "Your bank has not confirmed it yet. We will tell you when it has.",
  }),
  refund_failed: (amount) => ({
    kind: "refund_failed",
    title: `Your refund of ${amount} did not go through`,
    body: "We still owe it to you. Support has been told, and you can reach them in Chat.",
  }),
  refunded: (amount) => ({
    kind: "payment_refunded",
    title: `We refunded ${amount}`,
    body: "It goes back to the card or account that paid it.",
  }),
};

export async function tellOfRefund(ctx, trx, { payment, subscription, user }) {
  const notice = REFUND_NOTICES[payment.providerStatus];
  if (!notice || payment.amountCents === 0) return;
  if (payment.stage === "refund_failed") await raiseFlag(trx, subscription, "refund_failed");
  await notify(ctx, trx, user, notice(formatMoney(payment.amountCents)));
}

export async function paymentLate(ctx, trx, { stage, subscriptionId, amountCents }, user) {
  await raiseFlag(trx, { id: subscriptionId }, stage === "processing" ? "slow_debit" : "unsettled");
  // Its sheet was never handed out, so the customer has paid nothing.
  if (stage === "open") return;
  const what = stage === "refund_pending" ? "refund" : "payment";
  await notify(ctx, trx, user, {
    kind: "payment_delayed",
    title: `Your ${what} of ${formatMoney(amountCents)} is delayed`,
    body: "It has not been confirmed yet. We keep checking, and support has been told.",
  });
}
