import { sql } from "kysely";
import { subscriptionsInView } from "../../../rules/standing.js";
import { findRow } from "../../db/rows.js";
import * as s from "../../http/schema.js";
import { User } from "../accounts/schemas.js";
import { threadOf } from "../chat/chat.js";
import { Subscription } from "../subscriptions/schemas.js";
import { presentSubscription, subscriptionRecords } from "./present.js";

export const Standing = s.record({
  subscription: s.nullable(Subscription),
  ended: s.nullable(Subscription),
  returned: s.nullable(Subscription),
  approvalStatus: User.properties.approvalStatus,
  driverLinkStatus: User.properties.driverLinkStatus,
  unreadReplies: s.integer,
});

async function newestOf(ctx, subscriptions) {
  const record = await subscriptions.orderBy("seq", "desc").limit(1).executeTakeFirst();
  return record && presentSubscription(ctx, record);
}

const countUnreadReplies = (db, userId) =>
  threadOf(db, userId)
    .clearSelect()
    .select(sql`count(*)`.as("unreadReplies"))
    .where("fromAgent", "=", true)
    .where("status", "=", "sent")
    .executeTakeFirstOrThrow();

/** Where a customer stands. The app's screens put this into words, and work nothing out. */
export async function readStanding(ctx, userId) {
  const { db } = ctx;
  const { approvalStatus, driverLinkStatus } = await findRow(db, "users", userId);
  const own = subscriptionRecords(db).where("userId", "=", userId);
  const newest = await newestOf(ctx, own);
  const lastReturned =
    newest?.state === "cancelled"
      ? await newestOf(ctx, own.where("state", "=", "returned"))
      : newest;
  return {
    ...subscriptionsInView({ newest, lastReturned }, ctx.clock.now()),
    ...(await countUnreadReplies(db, userId)),
    approvalStatus,
    driverLinkStatus,
  };
}
