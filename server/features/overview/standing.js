import { sql } from "kysely";
import { subscriptionsInView } from "../../../rules/standing.js";
import { findRow } from "../../db/rows.js";
import * as s from "../../http/schema.js";
import { User } from "../accounts/schemas.js";
import { isLicenseExpired } from "../approval/standing.js";
import { threadOf } from "../chat/chat.js";
import { Subscription } from "../subscriptions/schemas.js";
import { Money, readMoney } from "./money.js";
import { presentSubscription, subscriptionRecords } from "./present.js";

export const Standing = s.record({
  subscription: s.nullable(Subscription),
  ended: s.nullable(Subscription),
  returned: s.nullable(Subscription),
  money: Money,
  approvalStatus: User.properties.approvalStatus,
  licenseExpired: s.boolean,
  driverLinkStatus: User.properties.driverLinkStatus,
  unreadReplies: s.integer,
});

/** The newest subscription, the last returned, and any other that still has a bill to come. */
const recentRecords = (db, userId) =>
  subscriptionRecords(db)
    .where("userId", "=", userId)
    .where(
      sql`(seq in (select max(seq) from subscriptions where user_id = ${userId} group by state = 'returned')
        or next_charge_date is not null
        or id in (select subscription_id from bills where user_id = ${userId} and status = 'owed'))`,
    )
    .orderBy("seq", "desc")
    .execute();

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
  const [user, records, unread] = await Promise.all([
    findRow(db, "users", userId),
    recentRecords(db, userId),
    countUnreadReplies(db, userId),
  ]);
  const subscriptions = records.map((record) => presentSubscription(ctx, record));
  return {
    ...subscriptionsInView(subscriptions, ctx.clock.now()),
    money: await readMoney(ctx, user, subscriptions),
    approvalStatus: user.approvalStatus,
    licenseExpired: await isLicenseExpired(ctx, db, user),
    driverLinkStatus: user.driverLinkStatus,
    ...unread,
  };
}
