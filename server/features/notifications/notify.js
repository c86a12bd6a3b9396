/** Stores a notification with the change that caused it. The sweep emails it afterwards. */
export async function notify(ctx, trx, user, { kind, title, body }) {
  if (user.deletedAt) return;
  const now = ctx.clock.now();
  const emailAt = ctx.config.smtpUrl && user.notifyByEmail ? now : null;
  await trx
    .insertInto("notifications")
    .values({ userId: user.id, kind, title, body, emailAt, createdAt: now })
    .execute();
}
