import { sql } from "kysely";
import { STATES } from "../../../rules/subscription-states.js";
import { pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { matching, searchByCustomer } from "../../db/search.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { contractOf, sendPdf, signedPdf } from "../contracts/contracts.js";
import { Contract } from "../contracts/routes.js";
import { presentSubscription, subscriptionRecords } from "../overview/present.js";
import { RoadsideRequest } from "../roadside/routes.js";
import { Subscription } from "../subscriptions/schemas.js";
import { CUSTOMER, flags, searchQuery, SubscriptionSummary, withCustomer } from "./records.js";

const { state, createdAt } = Subscription.properties;

const REFUNDABLE = sql`(select coalesce(sum(amount_cents), 0) from payments
  where subscription_id = subscriptions.id and stage = 'succeeded')`.as("refundableCents");

export async function deskSubscriptionRoutes(app, { ctx }) {
  const { db } = ctx;
  const named = async ({ params }) =>
    found(await findRow(db, "subscriptions", params.id), "subscription");

  app.get(
    "/staff/subscriptions",
    s.route("Subscriptions, newest first. `q` searches the customer", {
      querystring: searchQuery({
        state: s.oneOf(STATES),
        userId: s.id,
        vehicleId: s.id,
        cancelled: s.boolean,
      }),
      reply: s.listOf(SubscriptionSummary),
    }),
    async ({ query }) => {
      const subscriptions = db
        .selectFrom("subscriptions")
        .selectAll()
        .select(CUSTOMER)
        .$call(matching({ state: query.state, userId: query.userId, vehicleId: query.vehicleId }))
        .$if(query.cancelled !== undefined, (all) =>
          all.where("state", query.cancelled ? "=" : "<>", "cancelled"),
        )
        .$call(searchByCustomer(query.q));
      return pageOf(subscriptions, query);
    },
  );

  app.get(
    "/staff/subscriptions/:id",
    s.route("One subscription, with its flags and every state that it has been in", {
      params: s.idParams,
      reply: withCustomer(Subscription, {
        flags,
        refundableCents: s.integer,
        driverAccountName: s.nullable(s.string),
        timeline: s.arrayOf(s.record({ state, createdAt })),
      }),
    }),
    async ({ params }) => {
      const record = subscriptionRecords(db)
        .select([CUSTOMER, REFUNDABLE])
        .where("id", "=", params.id);
      const subscription = found(await record.executeTakeFirst(), "subscription");
      const timeline = await db
        .selectFrom("subscriptionEvents")
        .selectAll()
        .where("subscriptionId", "=", params.id)
        .orderBy("seq")
        .execute();
      return { ...presentSubscription(ctx, subscription), timeline };
    },
  );

  app.get(
    "/staff/subscriptions/:id/roadside",
    s.route("A subscription's roadside requests, open or closed, newest first", {
      params: s.idParams,
      querystring: s.listQuery(),
      reply: s.listOf(RoadsideRequest),
    }),
    ({ params, query }) =>
      pageOf(
        db.selectFrom("roadsideRequests").selectAll().where("subscriptionId", "=", params.id),
        query,
      ),
  );

  app.get(
    "/staff/subscriptions/:id/contract",
    s.route("A customer's contract", { params: s.idParams, reply: Contract }),
    async (request) => {
      const subscription = await named(request);
      return contractOf(ctx, subscription, await findRow(db, "users", subscription.userId));
    },
  );

  app.get(
    "/staff/subscriptions/:id/contract.pdf",
    s.route("A customer's signed copy", { params: s.idParams, file: "application/pdf" }),
    async (request, reply) => sendPdf(reply, await signedPdf(ctx, await named(request))),
  );
}
