// What the provider tells us unasked. A report only says which intent to look at. Its state is
// fetched afresh, so late, repeated and reordered reports are harmless.
import { sql } from "kysely";
import { DAY, HOUR, later } from "../../clock.js";
import { findRow, updateRow } from "../../db/rows.js";
import { ID_PATTERN } from "../../http/schema.js";
import { syncSetup } from "./method-setups.js";
import { syncPayment } from "./payments.js";
import { askProvider } from "./provider.js";
import { findByKey, noteUnknown, placeUnknown } from "./unknown.js";

const WEEK = 7 * DAY;

export async function hearWebhook(ctx, { ref, key: ownKey }) {
  // One that was made at the provider itself has no key.
  const key = ownKey ?? ref;
  if (!key) return;
  const payment = await findByKey(ctx.db, key);
  if (payment) return syncPayment(ctx, payment.id);
  if (ID_PATTERN.test(key) && (await findRow(ctx.db, "methodSetups", key))) {
    return syncSetup(ctx, key);
  }
  const [{ id }] = await noteUnknown(ctx, [{ key, ref }]);
  return placeUnknown(ctx, id);
}

async function noteChanges(ctx, changes) {
  const latest = new Map(changes.map((change) => [change.key, change]));
  const known = await ctx.db
    .selectFrom("payments")
    .select(["id", "key", "providerStatus"])
    .where("key", "in", [...latest.keys()])
    .execute();
  const behind = known.filter(
    ({ key, providerStatus }) => latest.get(key).status !== providerStatus,
  );
  // The new revision keeps an older answer that is still on its way from putting the check off.
  const due = { checkAt: ctx.clock.now(), revision: sql`revision + 1` };
  for (const { id } of behind) await updateRow(ctx.db, "payments", id, due);
  for (const { key } of known) latest.delete(key);
  const unknown = [...latest.values()].filter(({ amountCents }) => amountCents > 0);
  if (unknown.length > 0) await noteUnknown(ctx, unknown);
}

/**
 * Reads one page of the provider's changes. This finds what a lost webhook said, and all that
 * happened since the backup that a database was restored from.
 */
export async function readFeed(ctx, id) {
  const { cursor, changedAt } = await findRow(ctx.db, "providerFeed", id);
  const page = await askProvider(ctx, (provider) => provider.changes(cursor));
  const now = ctx.clock.now();
  if (page?.items.length) {
    await noteChanges(ctx, page.items);
    return updateRow(ctx.db, "providerFeed", id, {
      cursor: page.cursor,
      changedAt: now,
      checkAt: now,
    });
  }
  const pause = now - changedAt < WEEK ? DAY : WEEK;
  return updateRow(ctx.db, "providerFeed", id, { checkAt: later(now, page ? pause : HOUR) });
}

/** A server that starts cannot know whether its database was just restored. */
export const readFeedSoon = ({ db, clock }) =>
  db.updateTable("providerFeed").set({ checkAt: clock.now() }).execute();
