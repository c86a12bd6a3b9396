// Payments and owed bills as staff and the bookkeeper read them.
import { sql } from "kysely";
import { addDays } from "../../../rules/days.js";
import { pageOf } from "../../db/paging.js";
import { matching, searchByCustomer } from "../../db/search.js";
import { NO_PAYMENT_ON_ITS_WAY } from "../billing/bills.js";
import { paymentRecords } from "../billing/payment-records.js";
import { CUSTOMER } from "./records.js";

const dayInMarket = (column) => sql`(${sql.ref(column)} at time zone time_zone)::date`;
const utcMidnight = (day, days) => new Date(addDays(day, days));

function paymentsMatching(db, { q, from, to, tried, stage, userId, subscriptionId }) {
  // A left join, which PostgreSQL drops when nothing of the subscription is asked for.
  const payments = paymentRecords(db)
    .leftJoin("subscriptions", "subscriptions.id", "payments.subscriptionId")
    .select(["vehicle", "timeZone", dayInMarket("payments.createdAt").as("day")]);
  // The bounds on `createdAt` hold every time zone's day, and are there for its index.
  return db
    .selectFrom(payments.as("ledger"))
    .$call(matching({ stage, userId, subscriptionId }))
    .$call(searchByCustomer(q))
    .$if(Boolean(tried), (all) => all.where("stage", "not in", ["open", "cancelled"]))
    .$if(Boolean(from), (all) =>
      all.where("day", ">=", from).where("createdAt", ">=", utcMidnight(from, -1)),
    )
    .$if(Boolean(to), (all) =>
      all.where("day", "<=", to).where("createdAt", "<", utcMidnight(to, 2)),
    );
}

export const listPayments = (db, query, order) =>
  pageOf(paymentsMatching(db, query).selectAll().select(CUSTOMER), query, order);

export const totalPayments = (db, filters) =>
  paymentsMatching(db, filters)
    .select(["stage", sql`count(*)`.as("count"), sql`sum(amount_cents)`.as("amountCents")])
    .groupBy("stage")
    .orderBy("amountCents", "desc")
    .execute();

/** Owed bills, the longest owed first, and the sum of those that have fallen due. */
export async function listOwedBills({ db, clock }, query) {
  const bills = db
    .selectFrom("bills")
    .innerJoin("subscriptions", "subscriptions.id", "subscriptionId")
    .where("status", "=", sql.lit("owed"))
    .selectAll("bills")
    .select([
      "vehicle",
      "seq",
      dayInMarket("dueAt").as("dueOn"),
      sql`due_at <= ${clock.now()}`.as("due"),
      sql`not (${NO_PAYMENT_ON_ITS_WAY})`.as("paymentPending"),
      sql`epoch_seconds(due_at)`.as("rank"),
      sql`coalesce(from_date - start_date, -1)`.as("place"),
    ]);
  const owed = db
    .selectFrom(bills.as("owed"))
    .$call(matching({ userId: query.userId, subscriptionId: query.subscriptionId }))
    .$call(searchByCustomer(query.q));
  const order = { by: ["rank", "seq", "place"], direction: "asc" };
  const page = await pageOf(owed.selectAll().select(CUSTOMER), query, order);
  const total = owed
    .where("due", "=", true)
    .select(sql`coalesce(sum(amount_cents), 0)`.as("dueCents"));
  return { ...page, ...(await total.executeTakeFirstOrThrow()) };
}
