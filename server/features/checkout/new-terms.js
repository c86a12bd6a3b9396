import pMap from "p-map";
import { transaction } from "../../db/transaction.js";
import { recordAudit } from "../audit/audit.js";
import { addTerms, currentTerms } from "../contracts/terms.js";
import { notify } from "../notifications/notify.js";
import { findPendingPayment } from "../payments/marks.js";
import { moveTo, withSubscription } from "../subscriptions/subscriptions.js";
import { closeOpenPayment } from "./holds.js";

export const hasOldTerms = async (db, subscription) =>
  subscription.state === "signed" && subscription.termsVersion < (await currentTerms(db)).version;

/** Sends a subscription signed under old terms back to draft, unless money may be on its way. */
export async function reopenIfOutdated(ctx, trx, subscription, user) {
  if (!(await hasOldTerms(trx, subscription))) return;
  if (await findPendingPayment(trx, subscription.id)) return;
  await moveTo(ctx, trx, subscription, "draft", {
    termsVersion: null,
    signedAt: null,
    resignReason: "terms_changed",
  });
  await notify(ctx, trx, user, {
    kind: "terms_changed",
    title: "Please sign again",
    body: "Our terms changed before you paid. Your price and your hold are unchanged.",
  });
}

export async function applyNewTerms(ctx, id) {
  await closeOpenPayment(ctx, id);
  await withSubscription(ctx, id, (trx, subscription, user) =>
    reopenIfOutdated(ctx, trx, subscription, user),
  );
}

export async function publishTerms(ctx, staff, draft) {
  const terms = await transaction(ctx.db, async (trx) => {
    const added = await addTerms(ctx, trx, draft);
    if (!added) return currentTerms(trx);
    await recordAudit(ctx, trx, staff, "terms_published", ["terms", added.version]);
    return added;
  });
  // One that this misses, in a race or a crash, is caught when its owner asks to pay.
  const signed = await ctx.db
    .selectFrom("subscriptions")
    .select("id")
    .where("state", "=", "signed")
    .where("termsVersion", "<", terms.version)
    .execute();
  await pMap(signed, ({ id }) => applyNewTerms(ctx, id), { concurrency: 8 });
  return terms;
}
