// Where a user stands after their scans, and what that lets them do.
import { dayIn } from "../../clock.js";
import { findRow, updateRow } from "../../db/rows.js";
import { conflict } from "../../errors.js";
import { otherAccountsOf } from "./same-license.js";

const DEFAULT_TIME_ZONE = "America/Chicago";

export async function applyToUser(ctx, trx, scan, changes) {
  const others = await otherAccountsOf(ctx, trx, scan.userId);
  await updateRow(trx, "users", scan.userId, {
    approvalStatus: scan.decision,
    approvedMonthlyLimitCents: scan.limitCents,
    ...(scan.decision === "approved" && { licenseName: scan.fullName, licenseExpiry: scan.expiry }),
    ...(others.some(({ cardOnly }) => cardOnly) && { cardOnly: true }),
    ...changes,
  });
}

export async function licenseToday(ctx, db, user) {
  const market = user.marketId && (await findRow(db, "markets", user.marketId));
  return dayIn(market?.timeZone ?? DEFAULT_TIME_ZONE, ctx.clock.now());
}

/** Whether the last license that was approved has run out. */
export const isLicenseExpired = async (ctx, db, user) =>
  Boolean(user.licenseExpiry) && user.licenseExpiry < (await licenseToday(ctx, db, user));

async function requireValidLicense(ctx, db, user) {
  if (await isLicenseExpired(ctx, db, user)) {
    throw conflict("license_expired", "The license on file has expired. Scan a current one.");
  }
}

/** Checked at Start and at signing. */
export async function requireApproval(ctx, db, user) {
  if (user.approvalStatus !== "approved") {
    throw conflict("not_approved", "Scan your driver's license to get approved first.");
  }
  await requireValidLicense(ctx, db, user);
}

/** A scan that still waits, such as a renewal, is no decline and lifts none. */
export async function isDeclined(db, user) {
  const lastDecided = await db
    .selectFrom("licenseScans")
    .select("decision")
    .where("userId", "=", user.id)
    .where("decision", "<>", "pending")
    .orderBy("seq", "desc")
    .executeTakeFirst();
  return lastDecided?.decision === "declined";
}

export async function requireFitForHandover(ctx, db, user) {
  if (await isDeclined(db, user)) {
    throw conflict("not_approved", "This customer has since been declined. Cancel and refund.");
  }
  await requireValidLicense(ctx, db, user);
}
