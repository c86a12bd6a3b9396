import { isLive } from "../../../rules/driver-link.js";
import { findRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { found, wrongState } from "../../errors.js";
import { withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { amend, findOpenSubscription } from "../subscriptions/subscriptions.js";
import { checkLink } from "./checks.js";
import { findLink } from "./records.js";
import { partnerUnavailable } from "./refusals.js";
import { endLink } from "./status.js";

/** The user's open subscription, if it keeps a partner account from others. */
export async function findBackedSubscription(db, userId) {
  const open = await findOpenSubscription(db, userId);
  return open?.driverAccountId ? open : undefined;
}

/** Ends the link and frees its partner account. A subscription that it backed keeps its price. */
export async function revokeLink(ctx, staff, userId, { seen }) {
  await withUserLock(ctx, userId, async (trx, user) => {
    const link = await findLink(trx, userId);
    const backed = await findBackedSubscription(trx, userId);
    if (!isLive(link?.status) && !backed) throw wrongState("This customer has no link to revoke.");
    requireUnchanged(link, seen);
    await endLink(ctx, trx, user, link, { status: "revoked", cause: "staff" });
    if (backed) await amend(trx, backed, { driverAccountId: null });
    await recordAudit(ctx, trx, staff, "driver_link_revoked", ["user", userId]);
  });
}

export async function recheckLink(ctx, staff, userId) {
  found(await findRow(ctx.db, "users", userId), "customer");
  const link = await findLink(ctx.db, userId);
  if (!isLive(link?.status)) throw wrongState("This customer has no link to check.");
  const answered = await checkLink(ctx, link);
  await recordAudit(ctx, ctx.db, staff, "driver_link_checked", ["user", userId], { answered });
  if (!answered) throw partnerUnavailable(ctx.config);
}
