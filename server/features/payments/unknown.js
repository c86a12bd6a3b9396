// Payments that the provider has and we do not, as after a restore. One whose key names a debt of
// ours joins our books. The rest wait for staff.
import { sql } from "kysely";
import { DAY } from "../../clock.js";
import { findRow, insertRow } from "../../db/rows.js";
import { ID_PATTERN } from "../../http/schema.js";
import { withUserLock } from "../accounts/lock.js";
import { debtOf, readKey } from "./keys.js";
import { syncPayment, syncPayments } from "./payments.js";
import { askProvider, nextCheck } from "./provider.js";
import { recordAnswer } from "./record.js";

// A bill that was paid early is raised again within a month.
const KEEP_TRYING_MS = 40 * DAY;

/** The unknown payments that may hold someone's money. */
export const NEEDS_STAFF = sql`closed_at is null and coalesce(provider_status, 'processing')
  in ('processing', 'succeeded', 'refund_pending', 'refund_failed')
  and not exists (select from payments where payments.key = unknown_payments.key)`;

export const findByKey = (db, key) =>
  db.selectFrom("payments").selectAll().where("key", "=", key).executeTakeFirst();

/** Notes what the provider reported, for `placeUnknown`, and answers the rows' ids. */
export function noteUnknown({ db, clock }, reports) {
  const now = clock.now();
  const rows = reports.map(({ key, ref, status, amountCents }) => ({
    key,
    providerRef: ref,
    providerStatus: status,
    amountCents,
    createdAt: now,
    checkAt: now,
  }));
  return db
    .insertInto("unknownPayments")
    .values(rows)
    .onConflict((conflict) => conflict.column("key").doUpdateSet({ checkAt: now }))
    .returning("id")
    .execute();
}

// Our other tries at the debt may be as out of date, and would make this one look like a double.
async function syncOtherTries(ctx, debt) {
  const tries = await ctx.db
    .selectFrom("payments")
    .select("id")
    .where("debt", "=", debt)
    .where("providerStatus", "not in", ["failed", "cancelled"])
    .execute();
  return (await syncPayments(ctx, tries)).every(({ intent }) => intent);
}

/** Enters it as a try that was written off, so that its money is kept or given back as late money is. */
async function adopt(ctx, key, intent) {
  const named = readKey(key);
  const owner = named && (await ctx.settlement.findDebt(ctx.db, named));
  if (!owner || !(await syncOtherTries(ctx, debtOf(named)))) return undefined;
  return withUserLock(ctx, owner.userId, async (trx, user) => {
    const known = await findByKey(trx, key);
    if (known) return known;
    const debt = await ctx.settlement.findDebt(trx, named);
    const entered = await insertRow(trx, "payments", {
      ...debt,
      debt: debtOf(named),
      attempt: named.attempt,
      key,
      amountCents: intent.amountCents,
      status: "failed",
      inSheet: !debt.billId || ["open", "cancelled"].includes(intent.status),
      abandoned: true,
      createdAt: ctx.clock.now(),
    });
    return recordAnswer(ctx, trx, user, entered, intent);
  });
}

function keepUnknown(ctx, { id, key, providerRef, createdAt, closedAt }, intent) {
  const mayBePlaced = readKey(key) && ctx.clock.now() - createdAt < KEEP_TRYING_MS;
  const tryAgain = providerRef && (mayBePlaced || (!intent && !closedAt));
  const customer = ID_PATTERN.test(intent?.customerKey) && intent.customerKey;
  return ctx.db
    .updateTable("unknownPayments")
    .set({
      checkAt: tryAgain ? nextCheck(ctx, createdAt) : null,
      ...(intent && { providerStatus: intent.status, amountCents: intent.amountCents }),
      ...(customer && { userId: sql`(select id from users where id = ${customer})` }),
    })
    .where("id", "=", id)
    .execute();
}

export async function placeUnknown(ctx, id) {
  const unknown = await findRow(ctx.db, "unknownPayments", id);
  if (!unknown) return;
  const { key, providerRef } = unknown;
  let payment = await findByKey(ctx.db, key);
  if (!payment) {
    const intent = providerRef && (await askProvider(ctx, (provider) => provider.get(providerRef)));
    payment = intent && (await adopt(ctx, key, intent));
    // An intent for no money only saved a method.
    if (!payment && intent?.amountCents !== 0) return keepUnknown(ctx, unknown, intent);
  }
  if (payment) await syncPayment(ctx, payment.id);
  await ctx.db.deleteFrom("unknownPayments").where("id", "=", id).execute();
}
