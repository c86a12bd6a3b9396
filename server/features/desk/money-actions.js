import { formatMoney } from "../../../rules/money.js";
import { findRow } from "../../db/rows.js";
import { found } from "../../errors.js";
import { forgivePayment, waiveBill } from "../billing/forgive.js";
import { notify } from "../notifications/notify.js";
import { syncPayments } from "../payments/payments.js";
import { withStaffAction } from "../subscriptions/subscriptions.js";

const giveUpWith =
  ({ table, noun, action, forgive, news }) =>
  async (ctx, staff, id, reason) => {
    const { subscriptionId, amountCents } = found(await findRow(ctx.db, table, id), noun);
    const detail = { amountCents, reason: reason.trim() };
    const payments = await withStaffAction(
      ctx,
      staff,
      subscriptionId,
      action,
      detail,
      async (trx, _, user) => {
        const affected = await forgive(ctx, trx, await findRow(trx, table, id));
        await notify(ctx, trx, user, {
          kind: action,
          title: news(formatMoney(amountCents)),
          body: `You do not owe it any more. Reason: ${detail.reason}`,
        });
        return affected;
      },
    );
    await syncPayments(ctx, payments);
  };

/** Says only that a refund was asked for. Settlement tells the customer what becomes of it. */
export const refundAsAgent = giveUpWith({
  table: "payments",
  noun: "payment",
  action: "refund_requested",
  forgive: forgivePayment,
  news: (amount) => `Support asked for your ${amount} to be refunded`,
});

export const waiveAsAgent = giveUpWith({
  table: "bills",
  noun: "bill",
  action: "bill_waived",
  forgive: waiveBill,
  news: (amount) => `Support waived your bill of ${amount}`,
});
