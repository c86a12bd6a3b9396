import { setTimeout } from "node:timers/promises";
import { isLive } from "../../../rules/driver-link.js";
import { priceFor } from "../../../rules/price.js";
import { findRow, updateRow } from "../../db/rows.js";
import { withUserLock } from "../accounts/lock.js";
import { withPromotionNow } from "../promotions/pricing.js";
import {
  findLink,
  findLiveLinkOfAccount,
  hoursFromNow,
  lapseTime,
  verifiedColumns,
} from "./records.js";
import { logPartnerFailure } from "./refusals.js";
import { changeLink, endLink } from "./status.js";
import { readProfile } from "./tokens.js";

const RETRY_HOURS = 4;
const START_WAIT_MS = 2000;

/** Runs `work` under the user's lock, unless the link ended or was made anew in the meantime. */
const ifUnchanged = (ctx, { userId, grantId }, work) =>
  withUserLock(ctx, userId, async (trx, user) => {
    const link = await findLink(trx, userId);
    if (link?.grantId === grantId && isLive(link.status)) await work(trx, user, link);
  });

const revoke = (ctx, checked, cause) =>
  ifUnchanged(ctx, checked, (trx, user, link) =>
    endLink(ctx, trx, user, link, { status: "revoked", cause }),
  );

async function recordVerified(ctx, checked, askedAt, accountEmail) {
  const verified = { ...verifiedColumns(ctx, askedAt), accountEmail };
  // Nearly every check ends here. No price changes, so it needs no lock on the user.
  const stillActive = await ctx.db
    .updateTable("driverLinks")
    .set(verified)
    .where("id", "=", checked.id)
    .where("grantId", "=", checked.grantId)
    .where("status", "=", "active")
    .returning("id")
    .executeTakeFirst();
  if (stillActive) return;
  await ifUnchanged(ctx, checked, async (trx, user, link) => {
    if (link.status !== "lapsed") return;
    await changeLink(ctx, trx, user, link, { ...verified, status: "active", cause: "verified" });
  });
}

const recordUnanswered = (ctx, checked) =>
  ifUnchanged(ctx, checked, (trx, user, link) => {
    const failing = { checkFailing: true, checkAt: hoursFromNow(ctx, RETRY_HOURS) };
    if (link.status === "lapsed") return updateRow(trx, "driverLinks", link.id, failing);
    if (lapseTime(link) <= ctx.clock.now()) {
      const lapsed = { ...failing, status: "lapsed", cause: "unverified" };
      return changeLink(ctx, trx, user, link, lapsed);
    }
    const checkAt = new Date(Math.min(failing.checkAt, lapseTime(link)));
    return updateRow(trx, "driverLinks", link.id, { ...failing, checkAt });
  });

/** Asks the partner about a live link and acts on the answer. Says whether there was one. */
export async function checkLink(ctx, link) {
  const askedAt = ctx.clock.now();
  let profile;
  try {
    profile = await readProfile(ctx, link);
  } catch (err) {
    logPartnerFailure(ctx, err.error, err);
    await recordUnanswered(ctx, link);
    return false;
  }
  if (profile?.active) await recordVerified(ctx, link, askedAt, profile.email);
  else await revoke(ctx, link, profile ? "ineligible" : "partner_revoked");
  return true;
}

export async function checkDueLink(ctx, id) {
  const link = await findRow(ctx.db, "driverLinks", id);
  if (isLive(link?.status)) await checkLink(ctx, link);
}

/** Re-checks the link before a Start that would get a driver price, if the partner is quick. */
export async function checkBeforeStart(ctx, userId, vehicleId) {
  const link = await findLink(ctx.db, userId);
  const vehicle = link?.status === "active" && (await findRow(ctx.db, "vehicles", vehicleId));
  if (!vehicle) return;
  if (priceFor(await withPromotionNow(ctx, ctx.db, vehicle), true).basis !== "driver") return;
  // A slow check is left to finish: cutting off a refresh would lose the rotated token.
  const check = checkLink(ctx, link).catch((err) => ctx.log.error({ err }, "a check failed"));
  await Promise.race([check, setTimeout(START_WAIT_MS, null, { ref: false })]);
}

/**
 * A webhook says which account to ask about, so a late or repeated one is harmless. Its own word
 * counts only when the partner cannot be asked, and only if it is newer than all that we know.
 */
export async function hearFromPartner(ctx, { accountId, active, occurredAt }) {
  const link = await findLiveLinkOfAccount(ctx.db, accountId);
  if (!link || (await checkLink(ctx, link))) return;
  if (!active && occurredAt > link.verifiedAt) await revoke(ctx, link, "partner_revoked");
}
