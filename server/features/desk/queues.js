// The work that waits for an agent. Each queue's condition and order are those of an index.
import { sql } from "kysely";
import { QUEUE_COUNT_CAP } from "../../../rules/count-caps.js";
import { pageOf } from "../../db/paging.js";
import { countUpTo, searchByCustomer } from "../../db/search.js";
import * as s from "../../http/schema.js";
import { NEEDS_STAFF } from "../payments/unknown.js";
import { RoadsideRequest } from "../roadside/routes.js";
import { Appointment } from "../subscriptions/schemas.js";
import {
  aboutSubscription,
  CUSTOMER,
  ScanSummary,
  SubscriptionSummary,
  Thread,
  THREAD_DETAILS,
  withCustomer,
} from "./records.js";

const ofSubscription = (rows) =>
  rows
    .innerJoin("subscriptions", "subscriptions.id", "subscriptionId")
    .select(["userId", "vehicle", "timeZone", "readyAt"]);

const booked = (kinds) => ({
  table: "appointments",
  waiting: sql`status = 'booked' and ${kinds}`,
  rank: sql`epoch_seconds(slot_start)`,
  join: ofSubscription,
  details: [sql`(select name from lots where lots.id = lot_id)`.as("lotName")],
  item: withCustomer(Appointment, { ...aboutSubscription, readyAt: s.nullable(s.instant) }),
});

const bookedReturn = (column) =>
  sql`(select ${column} from appointments join lots on lots.id = lot_id
    where subscription_id = queue.id and kind = 'return' and status = 'booked')`;

export const QUEUES = {
  chats: {
    table: "chatThreads",
    waiting: sql`waiting_since is not null`,
    rank: sql`epoch_seconds(waiting_since)`,
    seq: "lastSeq",
    details: THREAD_DETAILS,
    item: Thread,
  },
  licenses: {
    table: "licenseScans",
    waiting: sql`decision = 'pending' and not superseded`,
    item: ScanSummary,
  },
  handovers: booked(sql`kind in ('pickup', 'delivery')`),
  returns: {
    table: "subscriptions",
    waiting: sql`state = 'returning'`,
    rank: sql`(return_date - date '1970-01-01')`,
    details: [
      bookedReturn(sql`slot_start`).as("slotStart"),
      bookedReturn(sql`lots.name`).as("lotName"),
    ],
    item: withCustomer(SubscriptionSummary, {
      slotStart: s.nullable(s.instant),
      lotName: s.nullable(s.string),
    }),
  },
  maintenance: booked(sql`kind = 'maintenance'`),
  roadside: {
    table: "roadsideRequests",
    waiting: sql`closed_at is null`,
    join: ofSubscription,
    item: withCustomer(RoadsideRequest, aboutSubscription),
  },
  flagged: { table: "subscriptions", waiting: sql`flags <> '{}'`, item: SubscriptionSummary },
  unknown: {
    table: "unknownPayments",
    waiting: NEEDS_STAFF,
    item: s.record({
      id: s.id,
      key: s.string,
      providerRef: s.nullable(s.string),
      providerStatus: s.nullable(s.string),
      amountCents: s.nullable(s.integer),
      customer: s.nullable(Thread.properties.customer),
      createdAt: s.instant,
    }),
  },
};

const waitingIn = (db, { table, waiting }) => db.selectFrom(table).where(waiting);

export const countQueues = (db) =>
  db
    .selectNoFrom(
      Object.entries(QUEUES).map(([name, queue]) =>
        countUpTo(QUEUE_COUNT_CAP, waitingIn(db, queue)).as(name),
      ),
    )
    .executeTakeFirstOrThrow();

/** One page of a queue, with what has waited longest or is due soonest first. */
export function listQueue(db, queue, query) {
  const { table, rank, seq = "seq", details = [], join = (rows) => rows } = queue;
  const rows = join(waitingIn(db, queue).selectAll(table))
    .$if(Boolean(rank), (unranked) => unranked.select(rank.as("rank")))
    .$call(searchByCustomer(query.q));
  const page = db
    .selectFrom(rows.as("queue"))
    .selectAll()
    .select([CUSTOMER, ...details]);
  return pageOf(page, query, { by: rank ? ["rank", seq] : [seq], direction: "asc" });
}
