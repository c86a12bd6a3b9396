// Limits are counted in the database, so that all servers share them. A limit is `{ max, minutes }`.
import { normalizeIP } from "@fastify/rate-limit";
import { sql } from "kysely";
import { DAY, HOUR, later, MINUTE } from "../../clock.js";
import { Refusal, tooOften } from "../../errors.js";
import { signText } from "../../secrets.js";

// Keys hold emails and addresses, so only a keyed hash is stored.
const hashKey = (ctx, key) => signText(ctx.config.appSecret, key);

/** One IPv6 subscriber has a whole network of addresses, so the network is what is counted. */
export const addressOf = (request) => normalizeIP(request.ip);

function waitUntil(ctx, end) {
  const wait = end - ctx.clock.now();
  const [unit, size] =
    wait > 2 * DAY ? ["day", DAY] : wait > 2 * HOUR ? ["hour", HOUR] : ["minute", MINUTE];
  const count = Math.ceil(wait / size);
  return `Try again in ${count} ${unit}${count === 1 ? "" : "s"}.`;
}

export const tooManyAttempts = (ctx, { expiresAt }) =>
  tooOften(`Too many attempts. ${waitUntil(ctx, expiresAt)}`);

/** Adds to a count that starts afresh `minutes` after its first use, and answers it. */
export function addToCount(ctx, key, minutes, amount, db = ctx.db) {
  const now = ctx.clock.now();
  const stale = sql`attempts.expires_at <= ${now}`;
  return db
    .insertInto("attempts")
    .values({ keyHash: hashKey(ctx, key), count: amount, expiresAt: later(now, minutes * MINUTE) })
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({
        count: sql`excluded.count + case when ${stale} then 0 else attempts.count end`,
        expiresAt: sql`case when ${stale} or attempts.count = 0 then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
}

/** The running count of each key, or undefined where there is none. */
export async function readCounts(ctx, keys) {
  const hashes = keys.map((key) => hashKey(ctx, key));
  const rows = await ctx.db
    .selectFrom("attempts")
    .selectAll()
    .where("keyHash", "in", hashes)
    .where("expiresAt", ">", ctx.clock.now())
    .execute();
  return hashes.map((hash) => rows.find(({ keyHash }) => keyHash === hash));
}

/** Counts one attempt, and refuses past `max`. */
export async function countAttempt(ctx, key, { max, minutes }) {
  if (ctx.config.rateLimits === "off") return;
  const counted = await addToCount(ctx, key, minutes, 1);
  if (counted.count > max) throw tooManyAttempts(ctx, counted);
}

/** Counts what `trx` stores against a quota. A refusal undoes both. */
export async function useQuota(ctx, trx, key, { max, minutes, message }, amount = 1) {
  if (ctx.config.rateLimits === "off") return;
  const { count, expiresAt } = await addToCount(ctx, key, minutes, amount, trx);
  if (count > max) throw new Refusal(413, "over_quota", `${message} ${waitUntil(ctx, expiresAt)}`);
}

export const forgetAttempts = (ctx, key) =>
  ctx.db.deleteFrom("attempts").where("keyHash", "=", hashKey(ctx, key)).execute();
