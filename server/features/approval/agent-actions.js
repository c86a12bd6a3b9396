import { obstacleTo } from "../../../rules/approval.js";
import { formatMoney } from "../../../rules/money.js";
import { findRow, updateRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { conflict, found, wrongState } from "../../errors.js";
import { withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { notify } from "../notifications/notify.js";
import { applyToUser, licenseToday } from "./standing.js";

// An agent who approves without naming a limit keeps the one that this user had before.
async function earlierLimit(trx, userId) {
  const scan = await trx
    .selectFrom("licenseScans")
    .select("limitCents")
    .where("userId", "=", userId)
    .where("limitCents", "is not", null)
    .orderBy("seq", "desc")
    .executeTakeFirst();
  return scan?.limitCents;
}

export async function decideAsAgent(ctx, staff, scanId, { decision, limitCents, reason, seen }) {
  const { userId } = found(await findRow(ctx.db, "licenseScans", scanId), "license scan");
  const decided = await withUserLock(ctx, userId, async (trx, user) => {
    const before = found(await findRow(trx, "licenseScans", scanId), "license scan");
    if (before.superseded)
      throw wrongState("This customer has sent a newer scan. Decide on that one.");
    requireUnchanged(before, seen);
    const approved = decision === "approved";
    const obstacle = approved && obstacleTo(before, await licenseToday(ctx, trx, user));
    if (obstacle) throw conflict(obstacle.code, obstacle.message);
    const scan = await updateRow(trx, "licenseScans", scanId, {
      decision,
      limitCents: approved
        ? (limitCents ?? (await earlierLimit(trx, userId)) ?? ctx.config.approvalLimitCents)
        : null,
      reason: approved ? null : reason?.trim() || "We could not approve this license.",
    });
    await applyToUser(ctx, trx, scan, {
      agentReviewed: user.agentReviewed || !approved || limitCents != null,
    });
    await recordAudit(ctx, trx, staff, `license_${decision}`, ["user", userId], {
      scanId,
      limitCents: scan.limitCents,
    });
    await notify(ctx, trx, user, {
      kind: `license_${decision}`,
      title: approved ? "You're approved" : "Your license was not approved",
      body: approved
        ? `You can start a car of up to ${formatMoney(scan.limitCents)} a month.`
        : scan.reason,
    });
    return scan;
  });
  if (decision === "declined") await ctx.settlement.userDeclined(ctx, userId);
  return decided;
}
