import * as s from "../../http/schema.js";
import { describeSubscription } from "../overview/present.js";
import { subscriptionRoute } from "../subscriptions/schemas.js";
import { findOwnSubscription } from "../subscriptions/subscriptions.js";
import { cancelNotice, giveNotice, quoteReturn } from "./notice.js";

const Bill = s.record({
  fromDate: s.day,
  untilDate: s.day,
  dueDate: s.day,
  daysUsed: s.integer,
  daysInPeriod: s.integer,
  amountCents: s.integer,
});

export async function returnRoutes(app, { ctx }) {
  app.get(
    "/subscriptions/:id/return-quote",
    s.route("The bills still to come if the car is returned on a day", {
      params: s.idParams,
      querystring: s.query({ returnDate: s.day }),
      reply: s.record({ returnDate: s.day, bills: s.arrayOf(Bill) }),
    }),
    async ({ user, params, query }) =>
      quoteReturn(ctx, await findOwnSubscription(ctx.db, user.id, params.id), query.returnDate),
  );

  app.post(
    "/subscriptions/:id/return",
    subscriptionRoute("Give return notice", { body: s.input({ returnDate: s.day }) }),
    async ({ user, params, body }) =>
      describeSubscription(ctx, await giveNotice(ctx, user.id, params.id, body.returnDate)),
  );

  app.delete(
    "/subscriptions/:id/return",
    subscriptionRoute("Cancel return notice"),
    async ({ user, params }) =>
      describeSubscription(ctx, await cancelNotice(ctx, user.id, params.id)),
  );
}
