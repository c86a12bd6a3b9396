import { isLive } from "../../../rules/driver-link.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { withAccount } from "../accounts/lock.js";
import { tellDriver } from "./notices.js";
import { findLink } from "./records.js";
import { giveBackTokens } from "./tokens.js";

/**
 * The only place where a link's status changes, and with it the user's prices. Call it under the
 * user's lock. `link` is the row as it stands, if there is one; `changes` has `status` and `cause`.
 */
export async function changeLink(ctx, trx, user, link, changes) {
  const now = ctx.clock.now();
  const columns = { ...changes, changedAt: now };
  const changed = link
    ? await updateRow(trx, "driverLinks", link.id, columns)
    : await insertRow(trx, "driverLinks", { ...columns, userId: user.id });
  if (link?.sealedTokens && "sealedTokens" in changes) await giveBackTokens(ctx, trx, link);

  const { status, cause, accountId, accountName } = changed;
  const driverLinked = status === "active";
  const { linkRevision } = await updateRow(trx, "users", user.id, {
    driverLinked,
    driverLinkStatus: status,
    driverAccountId: isLive(status) ? accountId : null,
    driverAccountName: isLive(status) ? accountName : null,
    linkRevision: user.linkRevision + (driverLinked === user.driverLinked ? 0 : 1),
  });
  const event = { userId: user.id, status, cause, accountName, createdAt: now };
  await insertRow(trx, "driverLinkEvents", event);
  await tellDriver(ctx, trx, user, changed);
  return { ...changed, linkRevision };
}

/** Ends a live link for good. Any other stays as it is. */
export async function endLink(ctx, trx, user, link, { status, cause }) {
  if (!isLive(link?.status)) return link;
  const ended = { status, cause, sealedTokens: null, refreshingUntil: null, checkAt: null };
  return changeLink(ctx, trx, user, link, ended);
}

export const unlink = (ctx, userId) =>
  withAccount(ctx, userId, async (trx, user) =>
    endLink(ctx, trx, user, await findLink(trx, userId), { status: "unlinked", cause: "user" }),
  );

/** Erases the link and its history, and has its tokens revoked. Call it under the user's lock. */
export async function eraseLink(ctx, trx, userId) {
  const link = await findLink(trx, userId);
  if (link?.sealedTokens) await giveBackTokens(ctx, trx, link);
  for (const table of ["driverLinks", "driverLinkEvents", "driverConsents"]) {
    await trx.deleteFrom(table).where("userId", "=", userId).execute();
  }
}
