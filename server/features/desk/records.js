// What the console's lists and pages have in common.
import { sql } from "kysely";
import * as s from "../../http/schema.js";
import { LicenseScan } from "../approval/schemas.js";
import { vehicleDescription } from "../catalog/schemas.js";
import { Subscription } from "../subscriptions/schemas.js";

const CustomerSummary = s.record({
  id: s.id,
  name: s.string,
  email: s.nullable(s.string),
  phone: s.string,
});

/** A subquery, not a join, so that it runs only for the rows of the page. */
export const CUSTOMER = sql`(select json_build_object('id', id, 'name', name, 'email', email,
  'phone', phone) from users where users.id = user_id)`.as("customer");

export const withCustomer = (record, extra) =>
  s.record({ ...record.properties, customer: CustomerSummary, ...extra });

export const aboutSubscription = {
  vehicle: s.record(vehicleDescription),
  timeZone: s.string,
};

export const searchQuery = (filters) => s.listQuery({}, { q: s.text(200), ...filters });

const lastMessage = (column) =>
  sql`(select ${column} from chat_messages
    where chat_messages.user_id = queue.user_id and seq = last_seq)`;

/** For a query on threads under the name `queue`. */
export const THREAD_DETAILS = [
  lastMessage(sql`left(body, 200)`).as("excerpt"),
  lastMessage(sql`created_at`).as("lastMessageAt"),
];

export const Thread = withCustomer(
  s.record({ excerpt: s.string, lastMessageAt: s.instant, waitingSince: s.nullable(s.instant) }),
);

const only = ({ properties }, names) =>
  s.record(Object.fromEntries(names.map((name) => [name, properties[name]])));

export const scanReview = { reviewCause: s.nullable(s.string), superseded: s.boolean };

// Lists leave out license numbers and birth dates.
export const ScanSummary = withCustomer(
  only(LicenseScan, ["id", "issuingState", "decision", "createdAt"]),
  scanReview,
);

export const flags = s.arrayOf(
  s.oneOf([
    "unpaid",
    "reversed",
    "slow_debit",
    "unsettled",
    "refund_failed",
    "unrecorded",
    "overdue",
  ]),
);

export const SubscriptionSummary = withCustomer(
  only(Subscription, [
    "id",
    "state",
    "monthlyCents",
    "priceBasis",
    "startDate",
    "returnDate",
    "returnedOn",
    "endReason",
    "createdAt",
  ]),
  { ...aboutSubscription, flags },
);
