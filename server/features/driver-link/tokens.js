import { setTimeout } from "node:timers/promises";
import { DAY, later } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { findLiveLinkOfAccount, hoursFromNow } from "./records.js";
import { seal, unseal } from "./sealing.js";

const WAIT_FOR_REFRESH_MS = 50;
const RETRY_REVOKE_HOURS = 4;
const GIVE_UP_REVOKING_MS = 7 * DAY;
const LEASE_RAN_OUT = new Date(0);

/** Has the sweep revoke tokens at the partner, so that an outage holds nobody up. */
export const giveBackTokens = ({ clock }, db, { accountId, sealedTokens }) =>
  insertRow(db, "unwantedTokens", {
    accountId,
    sealedTokens,
    revokeAt: clock.now(),
    createdAt: clock.now(),
  });

export async function revokeUnwantedTokens(ctx, id) {
  const { db, clock } = ctx;
  const unwanted = await findRow(db, "unwantedTokens", id);
  if (!unwanted) return;
  try {
    // Some partners end all of an account's tokens together, which would break its present link.
    if (!(await findLiveLinkOfAccount(db, unwanted.accountId))) {
      await ctx.providers.partner.revoke(unseal(ctx, unwanted.sealedTokens));
    }
  } catch (err) {
    ctx.log.warn({ err }, "the partner did not take a token back");
    if (clock.now() - unwanted.createdAt < GIVE_UP_REVOKING_MS) {
      const revokeAt = hoursFromNow(ctx, RETRY_REVOKE_HOURS);
      return updateRow(db, "unwantedTokens", id, { revokeAt });
    }
  }
  await db.deleteFrom("unwantedTokens").where("id", "=", id).execute();
}

const whileTokensAre = (db, { id, sealedTokens }) =>
  db
    .updateTable("driverLinks")
    .where("id", "=", id)
    .where("sealedTokens", "=", sealedTokens)
    .returning("id");

const takeLease = ({ db, clock, config }, link) =>
  whileTokensAre(db, link)
    .where("refreshingUntil", "is not distinct from", link.refreshingUntil)
    .set({ refreshingUntil: later(clock.wall(), 3 * config.partnerTimeoutMs) })
    .executeTakeFirst();

async function refresh(ctx, link) {
  const change = (columns) => whileTokensAre(ctx.db, link).set(columns).executeTakeFirst();
  let tokens;
  try {
    tokens = await ctx.providers.partner.refresh(unseal(ctx, link.sealedTokens));
    // The earlier refresh may have spent this token, so its refusal says nothing of the driver.
    if (!tokens && link.refreshingUntil) throw new Error("A refresh's answer was lost");
  } catch (error) {
    const mayBeSpent = link.refreshingUntil || !error.tokenUnspent;
    await change({ refreshingUntil: mayBeSpent ? LEASE_RAN_OUT : null });
    throw error;
  }
  const sealedTokens = tokens ? seal(ctx, tokens) : link.sealedTokens;
  const stored = await change({ sealedTokens, refreshingUntil: null });
  if (tokens && !stored) await giveBackTokens(ctx, ctx.db, { ...link, sealedTokens });
  return tokens;
}

/**
 * Newer tokens than those in `link`, or null if the partner has withdrawn the grant. A refresh
 * token works once, so one server takes a lease on the row and the others wait for its result.
 */
async function renewTokens(ctx, link) {
  for (;;) {
    const current = await findRow(ctx.db, "driverLinks", link.id);
    if (!current?.sealedTokens) return null;
    if (current.sealedTokens !== link.sealedTokens) return unseal(ctx, current.sealedTokens);
    const leased = current.refreshingUntil > ctx.clock.wall();
    if (!leased && (await takeLease(ctx, current))) return refresh(ctx, current);
    await setTimeout(WAIT_FOR_REFRESH_MS);
  }
}

/** The driver's profile, or null if the grant is gone. Throws when the partner cannot say. */
export async function readProfile(ctx, link) {
  const { partner } = ctx.providers;
  const profile = await partner.profile(unseal(ctx, link.sealedTokens));
  if (profile) return profile;
  const tokens = await renewTokens(ctx, link);
  if (!tokens) return null;
  const retried = await partner.profile(tokens);
  if (!retried) throw new Error("The partner refused a token that it had just given");
  return retried;
}
