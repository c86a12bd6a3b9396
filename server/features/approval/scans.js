import { parseLicenseBarcode } from "../../../rules/license-barcode.js";
import { formatMoney } from "../../../rules/money.js";
import { dayIn } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { lockName } from "../../db/transaction.js";
import { conflict, found, invalid, unprocessable, wrongState } from "../../errors.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount, withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { notify } from "../notifications/notify.js";
import { findOwnUpload, keepUpload } from "../uploads/uploads.js";
import { ADULT_AGE, decide, isAdult, squash } from "./policy.js";

const DEFAULT_TIME_ZONE = "America/Chicago";
const EXPIRED = "This is an expired license. Scan a current one to continue.";
const READ_REFUSALS = {
  unreadable: "We could not find the barcode. Retake the photo of the back in good light.",
  not_a_license: "That barcode is not a driver's license. Scan the large one on the back.",
  id_card: "This is a state ID card. We need a driver's license.",
  incomplete: "Part of the barcode was missing. Retake the photo with all of it in view.",
};

const readRefusal = (code) => unprocessable(code, READ_REFUSALS[code]);

async function licenseToday(ctx, db, user) {
  const market = user.marketId && (await findRow(db, "markets", user.marketId));
  return dayIn(market?.timeZone ?? DEFAULT_TIME_ZONE, ctx.clock.now());
}

/** Checked at Start, at signing and at handover. */
export async function requireValidLicense(ctx, db, user) {
  if (user.licenseExpiry < (await licenseToday(ctx, db, user))) {
    throw conflict("license_expired", "The license on file has expired. Scan a current one.");
  }
}

export async function requireApproval(ctx, db, user) {
  if (user.approvalStatus !== "approved") {
    throw conflict("not_approved", "Scan your driver's license to get approved first.");
  }
  await requireValidLicense(ctx, db, user);
}

async function readPhoto(ctx, userId, imageRef) {
  const { bytes } = await findOwnUpload(ctx.db, userId, imageRef);
  await countAttempt(ctx, `barcode ${userId}`, { max: 60, minutes: 60 });
  const text = await ctx.barcodeReader.read(bytes);
  return text === null ? { refuse: "unreadable" } : parseLicenseBarcode(text);
}

export async function readLicense(ctx, userId, imageRef) {
  const fields = await readPhoto(ctx, userId, imageRef);
  if (fields.refuse) throw readRefusal(fields.refuse);
  return fields;
}

async function isHeldByAnother(trx, userId, licenseKey) {
  await lockName(trx, `license ${licenseKey}`);
  const other = await trx
    .selectFrom("licenseScans")
    .select("id")
    .where("licenseKey", "=", licenseKey)
    .where("userId", "<>", userId)
    .executeTakeFirst();
  return Boolean(other);
}

const applyToUser = (trx, scan, changes) =>
  updateRow(trx, "users", scan.userId, {
    approvalStatus: scan.decision,
    approvedMonthlyLimitCents: scan.limitCents,
    ...(scan.decision === "approved" && { licenseName: scan.fullName, licenseExpiry: scan.expiry }),
    ...changes,
  });

export async function submitScan(ctx, userId, { frontImageRef, backImageRef, barcode, ...typed }) {
  await countAttempt(ctx, `license ${userId}`, { max: 20, minutes: 60 });
  const read = barcode ? parseLicenseBarcode(barcode) : await readPhoto(ctx, userId, backImageRef);
  if (read.refuse === "id_card") throw readRefusal("id_card");
  const confirmed = {
    ...typed,
    fullName: typed.fullName.trim().replace(/\s+/g, " "),
    licenseNumber: typed.licenseNumber.trim(),
    issuingState: typed.issuingState.trim().toUpperCase(),
  };
  const licenseKey = `${confirmed.issuingState} ${squash(confirmed.licenseNumber)}`;

  return withAccount(ctx, userId, async (trx, user) => {
    for (const ref of [frontImageRef, backImageRef]) {
      await keepUpload(trx, userId, ref, { purpose: "license" });
    }
    const today = await licenseToday(ctx, trx, user);
    if (confirmed.dob > today) throw invalid("dob", "The date of birth is in the future.");
    const { expired, cause, ...outcome } = decide({
      confirmed,
      barcode: read.refuse ? null : read,
      today,
      heldByAnother: await isHeldByAnother(trx, userId, licenseKey),
      agentReviewed: user.agentReviewed,
      limitCents: ctx.config.approvalLimitCents,
    });
    if (expired) throw unprocessable("license_expired", EXPIRED);

    await trx
      .updateTable("licenseScans")
      .set({ superseded: true })
      .where("userId", "=", userId)
      .execute();
    const scan = await insertRow(trx, "licenseScans", {
      ...confirmed,
      ...outcome,
      userId,
      frontImageRef,
      backImageRef,
      licenseKey,
      reviewCause: cause,
      createdAt: ctx.clock.now(),
    });
    await applyToUser(trx, scan);
    return scan;
  });
}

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

export async function decideAsAgent(ctx, staff, scanId, { decision, limitCents, reason }) {
  const { userId } = found(await findRow(ctx.db, "licenseScans", scanId), "license scan");
  return withUserLock(ctx, userId, async (trx, user) => {
    const { superseded, dob } = found(await findRow(trx, "licenseScans", scanId), "license scan");
    if (superseded) throw wrongState("This customer has sent a newer scan. Decide on that one.");
    const approved = decision === "approved";
    if (approved && !isAdult(dob, await licenseToday(ctx, trx, user))) {
      throw wrongState(
        `By this birth date the customer is under ${ADULT_AGE}. If it is wrong, ask for a new scan.`,
      );
    }
    const scan = await updateRow(trx, "licenseScans", scanId, {
      decision,
      limitCents: approved
        ? (limitCents ?? (await earlierLimit(trx, userId)) ?? ctx.config.approvalLimitCents)
        : null,
      reason: approved ? null : reason?.trim() || "We could not approve this license.",
    });
    await applyToUser(trx, scan, {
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
}
