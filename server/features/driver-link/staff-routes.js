import { isLive, LINK_STATUSES } from "../../../rules/driver-link.js";
import { mapPage, pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { matching, searchByDriver } from "../../db/search.js";
import { found, wrongState } from "../../errors.js";
import * as s from "../../http/schema.js";
import { withUserLock } from "../accounts/lock.js";
import { recordAudit } from "../audit/audit.js";
import { findOpenSubscription, amend } from "../subscriptions/subscriptions.js";
import { checkLink } from "./checks.js";
import { findLink, historyOf, links, presentLink } from "./records.js";
import { partnerUnavailable } from "./refusals.js";
import { DriverLink, LinkEvent } from "./schemas.js";
import { endLink } from "./status.js";

const StaffLink = s.record({
  ...DriverLink.properties,
  userId: s.id,
  userName: s.string,
  userEmail: s.nullable(s.string),
  licenseName: s.nullable(s.string),
  accountId: s.nullable(s.string),
});

const StaffLinkDetail = s.record({
  ...StaffLink.properties,
  backedSubscriptionId: s.nullable(s.id),
  canRevoke: s.boolean,
  history: s.arrayOf(LinkEvent),
});

const detailRoute = (summary) =>
  s.route(summary, { params: s.input({ userId: s.id }), reply: StaffLinkDetail });

const searchLinks = async (db, { status, q }) =>
  links(db)
    .select(["users.name as userName", "users.email as userEmail", "users.licenseName"])
    .$call(matching({ status }))
    .$call(await searchByDriver(db, q));

/** The user's open subscription, if it keeps a partner account from others. */
async function findBackedSubscription(db, userId) {
  const open = await findOpenSubscription(db, userId);
  return open?.driverAccountId ? open : undefined;
}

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
    backedSubscriptionId: backed?.id ?? null,
    canRevoke: isLive(link?.status) || Boolean(backed),
    history: (await pageOf(historyOf(db, userId), { limit: s.MAX_PAGE_SIZE })).items,
  };
}

/** Ends the link and frees its partner account. A subscription that it backed keeps its price. */
async function revokeLink(ctx, staff, userId) {
  found(await findRow(ctx.db, "users", userId), "customer");
  await withUserLock(ctx, userId, async (trx, user) => {
    const link = await findLink(trx, userId);
    const backed = await findBackedSubscription(trx, userId);
    if (!isLive(link?.status) && !backed) throw wrongState("This customer has no link to revoke.");
    await endLink(ctx, trx, user, link, { status: "revoked", cause: "staff" });
    if (backed) await amend(trx, backed, { driverAccountId: null });
    await recordAudit(ctx, trx, staff, "driver_link_revoked", ["user", userId]);
  });
}

async function recheckLink(ctx, staff, userId) {
  found(await findRow(ctx.db, "users", userId), "customer");
  const link = await findLink(ctx.db, userId);
  if (!isLive(link?.status)) throw wrongState("This customer has no link to check.");
  const answered = await checkLink(ctx, link);
  await recordAudit(ctx, ctx.db, staff, "driver_link_checked", ["user", userId], { answered });
  if (!answered) throw partnerUnavailable(ctx.config);
}

export async function driverLinkStaffRoutes(app, { ctx }) {
  const { db } = ctx;
  const thenDescribe =
    (act) =>
    async ({ user, params: { userId } }) => {
      await act(ctx, user, userId);
      return describeLink(db, userId);
    };

  app.get(
    "/staff/driver-links",
    s.route("Driver links. `q` searches customers and their partner accounts", {
      querystring: s.listQuery({}, { status: s.oneOf(LINK_STATUSES), q: s.text(200) }),
      reply: s.listOf(StaffLink),
    }),
    async ({ query }) =>
      mapPage(
        await pageOf(await searchLinks(db, query), query, { by: ["driverLinks.seq"] }),
        (link) => presentLink(link),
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
    detailRoute("Revoke a link and free its partner account. Prices already agreed stay"),
    thenDescribe(revokeLink),
  );
}
