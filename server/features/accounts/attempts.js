import { sql } from "kysely";
import { later, MINUTE } from "../../clock.js";
import { tooOften } from "../../errors.js";
import { signText } from "../../secrets.js";

// Keys hold emails and addresses, so only a keyed hash is stored.
const hashKey = (ctx, key) => signText(ctx.config.appSecret, key);

/** Counts one attempt, in the database so that all servers share it, and refuses past `max`. */
export async function countAttempt(ctx, key, { max, minutes }) {
  if (ctx.config.rateLimits === "off") return;
  const now = ctx.clock.now();
  const expiresAt = later(now, minutes * MINUTE);
  const stale = sql`attempts.expires_at <= ${now}`;
  const counted = await ctx.db
    .insertInto("attempts")
    .values({ keyHash: hashKey(ctx, key), count: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column("keyHash").doUpdateSet({
        count: sql`case when ${stale} then 1 else attempts.count + 1 end`,
        expiresAt: sql`case when ${stale} then excluded.expires_at else attempts.expires_at end`,
      }),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (counted.count > max) {
    const wait = Math.ceil((counted.expiresAt - now) / MINUTE);
    throw tooOften(`Too many attempts. Try again in ${wait} ${wait === 1 ? "minute" : "minutes"}.`);
  }
}

export const forgetAttempts = (ctx, key) =>
  ctx.db.deleteFrom("attempts").where("keyHash", "=", hashKey(ctx, key)).execute();
