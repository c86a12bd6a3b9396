import { obstacleTo } from "../../../rules/approval.js";
import { pageOf } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { searchUsers } from "../../db/search.js";
import { found } from "../../errors.js";
import * as s from "../../http/schema.js";
import { User } from "../accounts/schemas.js";
import { LicenseScan } from "../approval/schemas.js";
import { licenseToday } from "../approval/standing.js";
import { balanceOf } from "../billing/balance.js";
import { CUSTOMER, scanReview, searchQuery, withCustomer } from "./records.js";

const { id, frontImageRef, fullName, expiry, issuingState } = LicenseScan.properties;

const Customer = s.record({
  ...User.properties,
  deletedAt: s.nullable(s.instant),
  driverAccountName: s.nullable(s.string),
  methodLabel: s.nullable(s.string),
  balanceDueCents: s.integer,
  chatWaitingSince: s.nullable(s.instant),
  latestScanId: s.nullable(s.id),
  license: s.nullable(s.record({ id, frontImageRef, fullName, expiry, issuingState })),
});

export async function customerRoutes(app, { ctx }) {
  const { db } = ctx;
  const lastScan = (userId) =>
    db
      .selectFrom("licenseScans")
      .selectAll()
      .where("userId", "=", userId)
      .orderBy("seq", "desc")
      .limit(1);

  app.get(
    "/staff/customers",
    s.route("Customers, newest first. `q` searches names, license names, emails and phones", {
      querystring: searchQuery(),
      reply: s.listOf(User),
    }),
    async ({ query }) => {
      const customers = db
        .selectFrom("users")
        .selectAll()
        .where("role", "=", "customer")
        .where("deletedAt", "is", null)
        .$call(searchUsers(query.q));
      return pageOf(customers, query);
    },
  );

  app.get(
    "/staff/customers/:id",
    s.route("One customer. `license` is the last one approved", {
      params: s.idParams,
      reply: Customer,
    }),
    async ({ params }) => {
      const user = found(await findRow(db, "users", params.id), "customer");
      const [balance, latest, license, thread] = await Promise.all([
        balanceOf(db, user),
        lastScan(user.id).executeTakeFirst(),
        lastScan(user.id).where("decision", "=", "approved").executeTakeFirst(),
        db.selectFrom("chatThreads").selectAll().where("userId", "=", user.id).executeTakeFirst(),
      ]);
      return {
        ...user,
        ...balance,
        chatWaitingSince: thread?.waitingSince ?? null,
        latestScanId: latest?.id ?? null,
        license: license ?? null,
      };
    },
  );

  app.get(
    "/staff/license-scans/:id",
    s.route("A scan with the cause of its review. Its photos are at /uploads/:ref", {
      params: s.idParams,
      reply: withCustomer(LicenseScan, {
        ...scanReview,
        defaultLimitCents: s.integer,
        obstacle: s.nullable(s.string),
      }),
    }),
    async ({ params }) => {
      const scans = db.selectFrom("licenseScans").selectAll().select(CUSTOMER);
      const scan = found(await scans.where("id", "=", params.id).executeTakeFirst(), "scan");
      const limited = lastScan(scan.userId).where("limitCents", "is not", null);
      const earlier = await limited.executeTakeFirst();
      const today = await licenseToday(ctx, db, await findRow(db, "users", scan.userId));
      return {
        ...scan,
        obstacle: obstacleTo(scan, today)?.message ?? null,
        defaultLimitCents: earlier?.limitCents ?? ctx.config.approvalLimitCents,
      };
    },
  );
}
