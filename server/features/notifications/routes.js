import { pageOf } from "../../db/paging.js";
import * as s from "../../http/schema.js";

const Notification = s.record({
  id: s.id,
  kind: s.string,
  title: s.string,
  body: s.string,
  readAt: s.nullable(s.instant),
  createdAt: s.instant,
});

export async function notificationRoutes(app, { ctx }) {
  app.get(
    "/notifications",
    s.route("My notifications, newest first", {
      querystring: s.listQuery(),
      reply: s.listOf(Notification),
    }),
    ({ user, query }) =>
      pageOf(ctx.db.selectFrom("notifications").selectAll().where("userId", "=", user.id), query),
  );

  app.post("/notifications/read", s.route("Mark all my notifications read"), async ({ user }) => {
    await ctx.db
      .updateTable("notifications")
      .set({ readAt: ctx.clock.now() })
      .where("userId", "=", user.id)
      .where("readAt", "is", null)
      .execute();
  });
}
