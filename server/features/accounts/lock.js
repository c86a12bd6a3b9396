import { lockRow } from "../../db/rows.js";
import { transaction } from "../../db/transaction.js";
import { found, signedOut } from "../../errors.js";

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row. Everything that changes a
 * user's subscriptions, payments, approval or link goes through here, so such changes never overlap.
 */
export const withUserLock = (ctx, userId, work) =>
  transaction(ctx.db, async (trx) =>
    work(trx, found(await lockRow(trx, "users", userId), "customer")),
  );

/** The same for a user's own call, which must not write to an account deleted meanwhile. */
export const withAccount = (ctx, userId, work) =>
  withUserLock(ctx, userId, (trx, user) => {
    if (user.deletedAt) throw signedOut();
    return work(trx, user);
  });
