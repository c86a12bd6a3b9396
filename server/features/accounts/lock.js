import PQueue from "p-queue";
import { lockRow } from "../../db/rows.js";
import { transaction } from "../../db/transaction.js";
import { found, signedOut } from "../../errors.js";

const linesByServer = new WeakMap();

// Waiting in the database takes a connection, so one stuck user's retries could take them all.
function lineFor({ db }, userId) {
  if (!linesByServer.has(db)) linesByServer.set(db, new Map());
  const lines = linesByServer.get(db);
  if (!lines.has(userId)) {
    lines.set(
      userId,
      new PQueue({ concurrency: 1 }).once("idle", () => lines.delete(userId)),
    );
  }
  return lines.get(userId);
}

/**
 * Runs `work(trx, user)` in a transaction that holds the user's row. Everything that changes a
 * user's subscriptions, payments, approval or link goes through here, so such changes never overlap.
 */
export const withUserLock = (ctx, userId, work) =>
  lineFor(ctx, userId).add(() =>
    transaction(ctx.db, async (trx) =>
      work(trx, found(await lockRow(trx, "users", userId), "customer")),
    ),
  );

/** The same for a user's own call, which must not write to an account deleted meanwhile. */
export const withAccount = (ctx, userId, work) =>
  withUserLock(ctx, userId, (trx, user) => {
    if (user.deletedAt) throw signedOut();
    return work(trx, user);
  });
