import { sql } from "kysely";
import { mapPage, pageOf } from "../../db/paging.js";
import { matching } from "../../db/search.js";
import * as s from "../../http/schema.js";
import { deskChatRoutes } from "./chat-routes.js";
import { customerRoutes } from "./customer-routes.js";
import { moneyRoutes } from "./money-routes.js";
import { queueRoutes } from "./queue-routes.js";
import { deskSubscriptionRoutes } from "./subscription-routes.js";

const AuditEvent = s.record({
  id: s.id,
  action: s.string,
  subjectType: s.string,
  subjectId: s.string,
  subjectName: s.nullable(s.string),
  detail: { type: "object", additionalProperties: true },
  staffEmail: s.string,
  createdAt: s.instant,
});

// Looked up when read, as names must not outlive an account.
const SUBJECT_NAME = sql`case subject_type
  when 'user' then (select name from users where id = subject_id::uuid)
  when 'subscription' then (select concat_ws(' · ', nullif(name, ''),
      concat_ws(' ', vehicle ->> 'year', vehicle ->> 'make', vehicle ->> 'model'))
    from subscriptions join users on users.id = user_id where subscriptions.id = subject_id::uuid)
  when 'vehicle' then (select concat_ws(' ', year, make, model, '·', right(vin, 6))
    from vehicles where id = subject_id::uuid)
  when 'lot' then (select name from lots where id = subject_id::uuid)
  when 'promotion' then (select name from promotions where id = subject_id::uuid)
  when 'market' then (select name from markets where id = subject_id)
  end`.as("subjectName");

const Terms = s.record({ termsVersion: s.string, text: s.string, publishedAt: s.instant });

/** What the console reads. Most of what it does lives with the feature that it acts on. */
export async function deskRoutes(app, { ctx }) {
  const { db } = ctx;
  for (const routes of [
    queueRoutes,
    deskChatRoutes,
    customerRoutes,
    deskSubscriptionRoutes,
    moneyRoutes,
  ]) {
    await app.register(routes, { ctx });
  }

  app.get(
    "/staff/audit-events",
    s.route("What staff did, newest first: to one record, or to any", {
      querystring: s.listQuery({}, { subjectType: s.text(40), subjectId: s.text(300) }),
      reply: s.listOf(AuditEvent),
    }),
    ({ query }) => {
      const events = db
        .selectFrom("auditEvents")
        .selectAll()
        .select(sql`(select email from users where users.id = staff_id)`.as("staffEmail"))
        .select(SUBJECT_NAME)
        .$call(matching({ subjectType: query.subjectType, subjectId: query.subjectId }));
      return pageOf(events, query);
    },
  );

  app.get(
    "/staff/terms",
    s.route("Every version of the terms, the current one first", {
      querystring: s.listQuery(),
      reply: s.listOf(Terms),
    }),
    async ({ query }) => {
      const page = await pageOf(db.selectFrom("terms").selectAll(), query, { by: ["version"] });
      return mapPage(page, (terms) => ({ ...terms, termsVersion: String(terms.version) }));
    },
  );
}
