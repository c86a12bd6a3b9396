import assert from "node:assert";
import { sql } from "kysely";
import { NOTIFICATION_SCREENS } from "../../../rules/notifications.js";

const requireKnown = (kind) =>
  assert(kind in NOTIFICATION_SCREENS, `Unknown notification: ${kind}`);

/** Stores a notification with the change that caused it. The sweep emails it afterwards. */
export async function notify(ctx, trx, user, { kind, title, body }) {
  requireKnown(kind);
  if (user.deletedAt) return;
  const now = ctx.clock.now();
  const emailAt = ctx.config.smtpUrl && user.notifyByEmail ? now : null;
  await trx
    .insertInto("notifications")
    .values({ userId: user.id, kind, title, body, emailAt, createdAt: now })
    .execute();
}

/** The same for everyone whose id the query `userIds` answers, in one statement. Answers how many. */
export async function notifyEach(ctx, trx, userIds, { kind, title, body }) {
  requireKnown(kind);
  const now = ctx.clock.now();
  const emailAt = ctx.config.smtpUrl ? now : null;
  const { numAffectedRows } = await sql`
    insert into notifications (user_id, kind, title, body, email_at, created_at)
    select id, ${kind}, ${title}, ${body},
      case when notify_by_email then ${emailAt}::timestamptz end, ${now}
    from users where id in ${userIds} and deleted_at is null`.execute(trx);
  return Number(numAffectedRows);
}
