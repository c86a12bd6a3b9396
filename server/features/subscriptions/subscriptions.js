import { sql } from "kysely";
import { canMove } from "../../../rules/subscription-states.js";
import { dayIn } from "../../clock.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { requireUnchanged } from "../../db/stale.js";
import { found, ownedBy, wrongState } from "../../errors.js";
import { withAccount, withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";

// What entering a state does to the car.
const VEHICLE_STATUS = {
  draft: "held",
  paid: "subscribed",
  cancelled: "available",
  returned: "in_service",
};

/** Written out, so that PostgreSQL uses the indexes that allow one open subscription. */
export const IS_OPEN = sql`state not in ('returned', 'cancelled')`;

export const todayFor = (ctx, subscription) => dayIn(subscription.timeZone, ctx.clock.now());

export const findOwnSubscription = async (db, userId, id) =>
  ownedBy(userId, await findRow(db, "subscriptions", id), "subscription");

export const findOpenSubscription = (db, userId) =>
  db
    .selectFrom("subscriptions")
    .selectAll()
    .where("userId", "=", userId)
    .where(IS_OPEN)
    .executeTakeFirst();

/** Runs `work(trx, subscription, user)` under the owner's lock, for staff and timed work. */
export async function withSubscription(ctx, id, work) {
  const { userId } = found(await findRow(ctx.db, "subscriptions", id), "subscription");
  return withUserLock(ctx, userId, async (trx, user) =>
    work(trx, await findRow(trx, "subscriptions", id), user),
  );
}

/** The same for the owner's own call. */
export const withOwnSubscription = (ctx, userId, id, work) =>
  withAccount(ctx, userId, async (trx, user) =>
    work(trx, await findOwnSubscription(trx, userId, id), user),
  );

/** The same for an agent's action, which is recorded with it. */
export const withStaffAction = (ctx, staff, id, action, { seen, ...detail }, work) =>
  withSubscription(ctx, id, async (trx, subscription, user) => {
    requireUnchanged(subscription, seen);
    await recordAudit(ctx, trx, staff, action, ["subscription", id], detail);
    return work(trx, subscription, user);
  });

export function requireState(subscription, states, action) {
  if (!states.includes(subscription.state)) {
    throw wrongState(`You cannot ${action} while this subscription is ${subscription.state}.`);
  }
}

async function recordEntry(ctx, trx, { id, state, vehicleId }) {
  await insertRow(trx, "subscriptionEvents", {
    subscriptionId: id,
    state,
    createdAt: ctx.clock.now(),
  });
  const status = VEHICLE_STATUS[state];
  if (status) await updateRow(trx, "vehicles", vehicleId, { status });
}

export async function createDraft(ctx, trx, values) {
  const draft = await insertRow(trx, "subscriptions", { ...values, state: "draft" });
  await recordEntry(ctx, trx, draft);
  return draft;
}

/** The only place where a subscription's state changes, and with it the car's status. */
export async function moveTo(ctx, trx, subscription, state, changes) {
  if (!canMove(subscription.state, state)) {
    throw wrongState(`A subscription that is ${subscription.state} cannot become ${state}.`);
  }
  const moved = await updateRow(trx, "subscriptions", subscription.id, { ...changes, state });
  await recordEntry(ctx, trx, moved);
  return moved;
}

/** Changes anything but the state. */
export const amend = (trx, subscription, changes) =>
  updateRow(trx, "subscriptions", subscription.id, changes);

/** Flags it for support. docs/billing.md lists the flags. */
export const raiseFlag = (trx, subscription, flag) =>
  amend(trx, subscription, { flags: sql`array_append(array_remove(flags, ${flag}), ${flag})` });

export const withoutFlag = (flag) => sql`array_remove(flags, ${flag})`;
