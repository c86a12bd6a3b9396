import { decide } from "../../../rules/approval.js";
import { pageOf } from "../../db/paging.js";
import { findRow, insertRow } from "../../db/rows.js";
import { lockName } from "../../db/transaction.js";
import { invalid, unprocessable } from "../../errors.js";
import { countAttempt } from "../accounts/attempts.js";
import { withAccount } from "../accounts/lock.js";
import { keepUpload } from "../uploads/uploads.js";
import { readingOf } from "./readings.js";
import { keysOf, licenseKeyOf, othersWith } from "./same-license.js";
import { applyToUser, licenseToday } from "./standing.js";

const EXPIRED = "This is an expired license. Scan a current one to continue.";
const READ_REFUSALS = {
  unreadable: "We could not find the barcode. Retake the photo of the back in good light.",
  not_a_license: "That barcode is not a driver's license. Scan the large one on the back.",
  id_card: "This is a state ID card. We need a driver's license.",
  incomplete: "Part of the barcode was missing. Retake the photo with all of it in view.",
};

const readRefusal = (code) => unprocessable(code, READ_REFUSALS[code]);

export async function readLicense(ctx, userId, imageRef) {
  const fields = await readingOf(ctx, userId, imageRef);
  if (fields.refuse) throw readRefusal(fields.refuse);
  return fields;
}

const scansOf = (db, userId) =>
  db.selectFrom("licenseScans").selectAll().where("userId", "=", userId);

const asOf = (today, scan) => ({ ...scan, expired: scan.expiry < today });

export async function listScans(ctx, userId, query) {
  const today = await licenseToday(ctx, ctx.db, await findRow(ctx.db, "users", userId));
  const page = await pageOf(scansOf(ctx.db, userId), query);
  return { ...page, items: page.items.map((scan) => asOf(today, scan)) };
}

export async function submitScan(
  ctx,
  userId,
  { frontImageRef, backImageRef, keepApproval, ...confirmed },
) {
  const read = await readingOf(ctx, userId, backImageRef);
  await countAttempt(ctx, `license ${userId}`, { max: 20, minutes: 60 });
  if (read.refuse === "id_card") throw readRefusal("id_card");
  const barcode = read.refuse ? null : read;
  const licenseKey = licenseKeyOf(confirmed);
  const barcodeKey = barcode && licenseKeyOf(barcode) !== licenseKey ? licenseKeyOf(barcode) : null;

  return withAccount(ctx, userId, async (trx, user) => {
    const today = await licenseToday(ctx, trx, user);
    if (keepApproval && user.approvalStatus === "approved" && user.licenseExpiry >= today) {
      return asOf(
        today,
        await scansOf(trx, userId).orderBy("seq", "desc").executeTakeFirstOrThrow(),
      );
    }
    for (const ref of [frontImageRef, backImageRef]) {
      await keepUpload(trx, userId, ref, { purpose: "license" });
    }
    if (confirmed.dob > today) throw invalid("dob", "The date of birth is in the future.");
    await lockName(trx, `license ${licenseKey}`);
    const others = await othersWith(ctx, trx, userId, keysOf({ licenseKey, barcodeKey }));
    const { expired, cause, ...outcome } = decide({
      confirmed,
      barcode,
      today,
      heldByAnother: others.some(({ deletedAt }) => !deletedAt),
      agentReviewed: [user, ...others].some(({ agentReviewed }) => agentReviewed),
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
      barcodeKey,
      reviewCause: cause,
      createdAt: ctx.clock.now(),
    });
    await applyToUser(ctx, trx, scan);
    return asOf(today, scan);
  });
}
