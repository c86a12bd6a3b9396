import { sql } from "kysely";
import { chargeDate, nextBill } from "../../../rules/billing.js";
import {
  earliestReturnDate,
  latestReturnDate,
  NOTICE_CANCEL_HOURS,
} from "../../../rules/notice.js";
import { priceFor } from "../../../rules/price.js";
import { HOLD_STATES } from "../../../rules/subscription-states.js";
import { HOUR, later, midnightIn } from "../../clock.js";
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
      sql`(select max(created_at) from subscription_events
        where subscription_id = subscriptions.id and state = 'cancelled')`.as("cancelledAt"),
      sql`(select card_only from users where id = subscriptions.user_id)`.as("cardOnly"),
      sql`(select coalesce(sum(amount_cents), 0) from bills
        where subscription_id = subscriptions.id and status = 'owed'
          and ${NO_PAYMENT_ON_ITS_WAY}
        )`.as("owedCents"),
      sql`(select coalesce(json_agg(json_build_object('id', a.id, 'subscriptionId', a.subscription_id,
          'kind', a.kind, 'slotStart', a.slot_start, 'lotId', a.lot_id, 'lotName', lots.name,
          'address', coalesce(a.address, lots.address), 'status', a.status) order by a.slot_start), '[]')
        from appointments a left join lots on lots.id = a.lot_id
        where a.subscription_id = subscriptions.id and a.status = 'booked')`.as("appointments"),
      sql`(select json_build_object('monthlyCents', v.monthly_cents,
          'driverMonthlyCents', v.driver_monthly_cents, 'driverLinked', u.driver_linked)
        from vehicles v, users u where v.id = subscriptions.vehicle_id and u.id = subscriptions.user_id
          and subscriptions.state in ('draft', 'signed'))`.as("pricedToday"),
    ]);

function restartMonthlyCents({ state, pricedToday, debitSince, monthlyCents }) {
  if (!HOLD_STATES.includes(state) || debitSince) return null;
  const today = priceFor(pricedToday, pricedToday.driverLinked).monthlyCents;
  return today < monthlyCents ? today : null;
}

export function presentSubscription(ctx, record) {
  const { state, startDate } = record;
  const today = todayFor(ctx, record);
  return {
    ...record,
    today,
    flagged: record.flags.length > 0,
    firstChargeDate: chargeDate(startDate ?? today, 1),
    firstChargeIsEstimate: !startDate,
    restartMonthlyCents: restartMonthlyCents(record),
    nextChargeCents: (startDate && nextBill(record)?.amountCents) ?? null,
    balanceDueCents: record.owedCents + unbilledCents(record),
    earliestReturnDate: state === "active" ? earliestReturnDate(today) : null,
    latestReturnDate: state === "active" ? latestReturnDate(today) : null,
    noticeCancelDeadline: state === "returning" ? noticeCancelDeadline(record) : null,
    appointments: record.appointments.map((booked) => ({
      ...booked,
      slotStart: new Date(booked.slotStart),
    })),
  };
}

/** The reply to any call that answers a subscription. Call it after the transaction. */
export async function describeSubscription(ctx, { id }) {
  const record = await subscriptionRecords(ctx.db).where("id", "=", id).executeTakeFirstOrThrow();
  return presentSubscription(ctx, record);
}
