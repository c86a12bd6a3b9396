import { Readable } from "node:stream";
import * as s from "../../http/schema.js";
import { recordAudit } from "../audit/audit.js";
import { Payment, paymentRecords, paymentStage } from "../billing/payment-records.js";
import { listOwedBills, listPayments, totalPayments } from "./ledger.js";
import { paymentsCsv } from "./ledger-csv.js";
import { refundAsAgent, waiveAsAgent } from "./money-actions.js";
import { aboutSubscription, searchQuery, withCustomer } from "./records.js";

const owners = { userId: s.id, subscriptionId: s.id };
const filters = {
  ...owners,
  from: s.day,
  to: s.day,
  stage: paymentStage,
  tried: { ...s.boolean, description: "True leaves out sheets that were opened and not paid." },
};
const wholeLedger = s.query({}, { ...filters, q: s.text(200) });

const { id, subscriptionId, kind, amountCents, fromDate, untilDate } = Payment.properties;
const OwedBill = withCustomer(
  s.record({ id, subscriptionId, kind, amountCents, fromDate, untilDate }),
  { vehicle: aboutSubscription.vehicle, dueOn: s.day, due: s.boolean, paymentPending: s.boolean },
);

const withReason = { params: s.idParams, body: s.input({ reason: s.reason }) };

export async function moneyRoutes(app, { ctx }) {
  const { db } = ctx;

  app.get(
    "/staff/payments",
    s.route("Payments, newest first. `from` and `to` are days in the car's market, inclusive", {
      querystring: searchQuery(filters),
      reply: s.listOf(withCustomer(Payment, { ...aboutSubscription, day: s.day })),
    }),
    ({ query }) => listPayments(db, query),
  );

  app.get(
    "/staff/payment-totals",
    s.route("The count and sum of the matching payments at each stage", {
      querystring: wholeLedger,
      reply: s.listOf(s.record({ stage: paymentStage, count: s.integer, amountCents })),
    }),
    async ({ query }) => ({ items: await totalPayments(db, query), nextCursor: null }),
  );

  app.get(
    "/staff/payments.csv",
    s.route("The matching payments as a file, oldest first", {
      querystring: wholeLedger,
      file: "text/csv",
    }),
    async ({ user, query }, reply) => {
      await recordAudit(ctx, db, user, "payments_downloaded", ["payments", "csv"]);
      return reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="payments.csv"')
        .send(Readable.from(paymentsCsv(db, query), { objectMode: false }));
    },
  );

  app.post(
    "/staff/payments/:id/refund",
    s.route("Refund a whole payment, or try a failed refund again. It is not owed again", {
      ...withReason,
      reply: Payment,
    }),
    async ({ user, params, body }) => {
      await refundAsAgent(ctx, user, params.id, body.reason);
      return paymentRecords(db).where("payments.id", "=", params.id).executeTakeFirstOrThrow();
    },
  );

  app.get(
    "/staff/bills",
    s.route("Owed bills, the longest owed first. `dueCents` sums those that have fallen due", {
      querystring: searchQuery(owners),
      reply: s.listOf(OwedBill, { dueCents: s.integer }),
    }),
    ({ query }) => listOwedBills(ctx, query),
  );

  app.post(
    "/staff/bills/:id/waive",
    s.route("Waive an owed bill. Money that is on its way for it goes back", withReason),
    ({ user, params, body }) => waiveAsAgent(ctx, user, params.id, body.reason),
  );
}
