import { updateRow } from "../../db/rows.js";
import { giveUpPayments, livePayments } from "./marks.js";
import { methodColumns } from "./provider.js";
import { changesFor, watchFor } from "./statuses.js";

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

/**
 * Whether a payment that was written off, and now has money after all, may settle its debt. Money
 * in hand takes the place of another try that is still on its way, but not of one that succeeded.
 */
async function takesItsDebtBack(ctx, trx, payment) {
  const rival = await livePayments(trx).where("debt", "=", payment.debt).executeTakeFirst();
  if (rival && (rival.status === "succeeded" || payment.status === "pending")) return false;
  if (!(await ctx.settlement.acceptsLate(trx, payment))) return false;
  if (rival) await giveUpPayments(ctx, trx, { id: rival.id });
  return true;
}

/** Whether the news bears on the payment's debt. Money that does not is given back. */
async function isWanted(ctx, trx, before, after) {
  // After a restore, the key can belong to a payment for a bill of other days.
  if (before.refundDue || after.amountCents !== before.amountCents) return false;
  if (before.status !== "failed" || after.status === "failed") return true;
  return takesItsDebtBack(ctx, trx, after);
}

/** Records the provider's answer, or with a null `intent` its silence, under the user's lock. */
export async function recordAnswer(ctx, trx, user, before, intent) {
  const news = intent && changesFor(before, intent);
  const wanted = news && (await isWanted(ctx, trx, before, { ...before, ...news }));
  const changes = {
    ...news,
    ...(news && !wanted && { abandoned: true, refundDue: true }),
    unanswered: !intent,
  };
  let payment = await updateRow(trx, "payments", before.id, {
    ...changes,
    ...watchFor(ctx, before, { ...before, ...changes }),
  });
  if (payment.flagged && !before.flagged) await ctx.settlement.paymentLate(ctx, trx, payment, user);
  if (!news) return payment;

  payment = await ctx.settlement.paymentChanged(ctx, trx, { payment, before, user, wanted });
  const paidInSheet = payment.inSheet && payment.stage === "succeeded";
  if (paidInSheet && before.stage !== "reversed") await saveMethod(ctx, trx, user, before, intent);
  return payment;
}
