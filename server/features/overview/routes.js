import { mapPage, pageOf } from "../../db/paging.js";
import { ownedBy } from "../../errors.js";
import * as s from "../../http/schema.js";
import { presentSubscription, subscriptionRecords } from "./present.js";
import { Subscription, subscriptionRoute } from "../subscriptions/schemas.js";
import { readStanding, Standing } from "./standing.js";

export async function subscriptionRoutes(app, { ctx }) {
  app.get(
    "/standing",
    s.route("Where I stand: my car, my money and my news", { reply: Standing }),
    ({ user }) => readStanding(ctx, user.id),
  );

  app.get(
    "/subscriptions",
    s.route("My subscriptions, newest first", {
      querystring: s.listQuery(),
      reply: s.listOf(Subscription),
    }),
    async ({ user, query }) => {
      const page = await pageOf(subscriptionRecords(ctx.db).where("userId", "=", user.id), query);
      return mapPage(page, (record) => presentSubscription(ctx, record));
    },
  );

  app.get("/subscriptions/:id", subscriptionRoute("One subscription"), async ({ user, params }) => {
    const record = await subscriptionRecords(ctx.db).where("id", "=", params.id).executeTakeFirst();
    return presentSubscription(ctx, ownedBy(user.id, record, "subscription"));
  });
}
