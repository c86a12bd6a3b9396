import { isLive, LINK_STATUSES } from "../../../rules/driver-link.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { matching, searchByDriver } from "../../db/search.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { findBackedSubscription, recheckLink, revokeLink } from "./agent-actions.js";
import { findLink, historyOf, links, presentLink } from "./records.js";
import { DriverLink, LinkEvent } from "./schemas.js";

const StaffLink = s.record({
  ...DriverLink.properties,
  userId: s.id,
  userName: s.string,
  userEmail: s.nullable(s.string),
  licenseName: s.nullable(s.string),
  accountId: s.nullable(s.string),
  accountEmail: s.nullable(s.string),
});

const StaffLinkDetail = s.record({
  ...StaffLink.properties,
  backedSubscriptionId: s.nullable(s.id),
  canRevoke: s.boolean,
  history: s.arrayOf(LinkEvent),
});

const detailRoute = (summary, schema) =>
  s.route(summary, { params: s.input({ userId: s.id }), reply: StaffLinkDetail, ...schema });

const searchLinks = (db, { status, q }) =>
  links(db)
    .select(["users.name as userName", "users.email as userEmail", "users.licenseName"])
    .$call(matching({ status }))
    .$call(searchByDriver(q));

async function describeLink(db, userId) {
  const user = found(await findRow(db, "users", userId), "customer");
  const link = await findLink(db, userId);
  const backed = await findBackedSubscription(db, userId);
  return {
    ...presentLink(link),
    userId,
    userName: user.name,
    userEmail: user.email,
    licenseName: user.licenseName,
    accountId: link?.accountId ?? null,
    accountEmail: link?.accountEmail ?? null,
    backedSubscriptionId: backed?.id ?? null,
    canRevoke: isLive(link?.status) || Boolean(backed),
    history: (await pageOf(historyOf(db, userId), { limit: s.MAX_PAGE_SIZE })).items,
  };
}

export async function driverLinkStaffRoutes(app, { ctx }) {
  const { db } = ctx;
  const thenDescribe =
    (act) =>
    async ({ user, params: { userId }, body }) => {
      await act(ctx, user, userId, body);
      return describeLink(db, userId);
    };

  app.get(
    "/staff/driver-links",
    s.route("Driver links. `q` searches customers and their partner accounts", {
      querystring: s.listQuery({}, { status: s.oneOf(LINK_STATUSES), q: s.text(200) }),
      reply: s.listOf(StaffLink),
    }),
    async ({ query }) =>
      mapPage(await pageOf(searchLinks(db, query), query, { by: ["driverLinks.seq"] }), (link) =>
        presentLink(link),
      ),
  );

  app.get(
    "/staff/driver-links/:userId",
    detailRoute("A customer's link, with its history"),
    ({ params }) => describeLink(db, params.userId),
  );

  app.post(
    "/staff/driver-links/:userId/check",
    detailRoute("Ask the partner about a link now"),
    thenDescribe(recheckLink),
  );

  app.post(
    "/staff/driver-links/:userId/revoke",
    detailRoute("Revoke a link and free its partner account. Prices already agreed stay", {
      body: s.input({}, { seen: s.seen(["accountId"]) }),
    }),
    thenDescribe(revokeLink),
  );
}
