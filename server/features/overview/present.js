import { sql } from "kysely";
import { chargeDate, nextBill } from "../../../rules/billing.js";
import {
  earliestReturnDate,
  latestReturnDate,
  NOTICE_CANCEL_HOURS,
} from "../../../rules/notice.js";
import { totalOf } from "../../../rules/money.js";
import { priceFor } from "../../../rules/price.js";
import { overdueOf, upfrontStatusOf } from "../../../rules/standing.js";
import { COMMITTED_STATES, HOLD_STATES } from "../../../rules/subscription-states.js";
import { dayIn, HOUR, later, midnightIn } from "../../clock.js";
import { SLOT_MS } from "../appointments/slots.js";
import { unbilledCents } from "../billing/balance.js";
import { NO_PAYMENT_ON_ITS_WAY } from "../billing/bills.js";
import { todayFor } from "../subscriptions/subscriptions.js";

export const noticeCancelDeadline = ({ timeZone, returnDate }) =>
  later(midnightIn(timeZone, returnDate), -NOTICE_CANCEL_HOURS * HOUR);

/** Subscriptions with all that `presentSubscription` needs, in one query. */
export const subscriptionRecords = (db) =>
  db
    .selectFrom("subscriptions")
    .selectAll("subscriptions")
    .select([
      sql`(select json_build_object('id', id, 'status', status, 'failureMessage', failure_message,
          'processing', provider_status = 'processing', 'cancelled', provider_status = 'cancelled')
        from payments where subscription_id = subscriptions.id and kind = 'upfront'
        order by seq desc limit 1)`.as("upfrontPayment"),
      sql`(select coalesce(json_agg(stage), '[]') from payments
        where subscription_id = subscriptions.id and kind = 'upfront')`.as("upfrontStages"),
      sql`(select status from bills where subscription_id = subscriptions.id and kind = 'upfront'
        order by created_at desc limit 1)`.as("upfrontBillStatus"),
      sql`exists (select from vehicles where id = subscriptions.vehicle_id
        and status = 'available')`.as("vehicleAvailable"),
      sql`(select plate from vehicles where id = subscriptions.vehicle_id)`.as("plate"),
      sql`(select max(created_at) from subscription_events
        where subscription_id = subscriptions.id and state = 'cancelled')`.as("cancelledAt"),
      sql`(select card_only from users where id = subscriptions.user_id)`.as("cardOnly"),
      sql`(select coalesce(json_agg(json_build_object('amountCents', amount_cents, 'dueAt', due_at)
          order by due_at), '[]') from bills
        where subscription_id = subscriptions.id and status = 'owed'
          and ${NO_PAYMENT_ON_ITS_WAY}
        )`.as("owedBills"),
      sql`(select coalesce(json_agg(json_build_object('id', a.id, 'subscriptionId', a.subscription_id,
          'kind', a.kind, 'slotStart', a.slot_start, 'lotId', a.lot_id, 'lotName', lots.name,
          'address', coalesce(a.address, lots.address), 'status', a.status) order by a.slot_start), '[]')
        from appointments a left join lots on lots.id = a.lot_id
        where a.subscription_id = subscriptions.id and a.status = 'booked')`.as("appointments"),
      sql`(select json_build_object('note', note, 'located', lat is not null,
          'accuracyMeters', accuracy_meters)
        from roadside_requests where subscription_id = subscriptions.id and closed_at is null
        limit 1)`.as("roadsideRequest"),
      sql`(select json_build_object('monthlyCents', v.monthly_cents,
          'driverMonthlyCents', v.driver_monthly_cents,
          'promotionMonthlyCents', v.promotion_monthly_cents, 'driverLinked', u.driver_linked)
        from vehicles v, users u where v.id = subscriptions.vehicle_id and u.id = subscriptions.user_id
          and subscriptions.state in ('draft', 'signed'))`.as("pricedToday"),
    ]);

function restartMonthlyCents({ state, pricedToday, debitSince, monthlyCents }) {
  if (!HOLD_STATES.includes(state) || debitSince) return null;
  const today = priceFor(pricedToday, pricedToday.driverLinked).monthlyCents;
  return today < monthlyCents ? today : null;
}

function nextCharge(ctx, record) {
  // Pay now raises a last bill before its day. If that try fails, the charge is still to come.
  const early = record.owedBills.find(({ dueAt }) => new Date(dueAt) > ctx.clock.now());
  if (!early)
    return { nextChargeCents: (record.startDate && nextBill(record)?.amountCents) ?? null };
  const nextChargeDate = dayIn(record.timeZone, new Date(early.dueAt));
  return { nextChargeDate, nextChargeCents: early.amountCents };
}

export function presentSubscription(ctx, record) {
  const { state, startDate } = record;
  const today = todayFor(ctx, record);
  return {
    ...record,
    vehicle: { ...record.vehicle, plate: COMMITTED_STATES.includes(state) ? record.plate : null },
    today,
    flagged: record.flags.length > 0,
    firstChargeDate: chargeDate(startDate ?? today, 1),
    firstChargeIsEstimate: !startDate,
    restartMonthlyCents: restartMonthlyCents(record),
    upfrontStatus: upfrontStatusOf(state, record.upfrontStages, record.upfrontBillStatus),
    ...nextCharge(ctx, record),
    overdue: overdueOf(record, today),
    balanceDueCents: totalOf(record.owedBills) + unbilledCents(record),
    earliestReturnDate: state === "active" ? earliestReturnDate(today) : null,
    latestReturnDate: state === "active" ? latestReturnDate(today) : null,
    noticeCancelDeadline: state === "returning" ? noticeCancelDeadline(record) : null,
    appointments: record.appointments.map((booked) => ({
      ...booked,
      slotStart: new Date(booked.slotStart),
      missed: ctx.clock.now() - new Date(booked.slotStart) >= SLOT_MS,
    })),
  };
}

/** The reply to any call that answers a subscription. Call it after the transaction. */
export async function describeSubscription(ctx, { id }) {
  const record = await subscriptionRecords(ctx.db).where("id", "=", id).executeTakeFirstOrThrow();
  return presentSubscription(ctx, record);
}
