import { sql } from "kysely";
import * as s from "../../http/schema.js";

export const paymentStage = s.oneOf([
  "open",
  "checking",
  "processing",
  "succeeded",
  "failed",
  "cancelled",
  "reversed",
  "refund_pending",
  "refund_failed",
  "refunded",
]);

export const Payment = s.record({
  id: s.id,
  subscriptionId: s.id,
  kind: s.oneOf(["upfront", "monthly"]),
  amountCents: s.integer,
  status: s.oneOf(["pending", "succeeded", "failed", "refunded"]),
  stage: paymentStage,
  flagged: s.boolean,
  processing: s.boolean,
  providerRef: s.nullable(s.string),
  failureMessage: s.nullable(s.string),
  methodLabel: s.nullable(s.string),
  fromDate: s.nullable(s.day),
  untilDate: s.nullable(s.day),
  createdAt: s.instant,
});

/** Payments with all the fields of `Payment`. */
export const paymentRecords = (db) =>
  db
    .selectFrom("payments")
    .leftJoin("bills", "bills.id", "payments.billId")
    .selectAll("payments")
    .select(["fromDate", "untilDate", sql`provider_status = 'processing'`.as("processing")]);
