import { sql } from "kysely";

// The provider's books are copied into `books`, with the subscription and debt that each key names.
async function copyBooks(db, providerDb) {
  const copy = sql`select coalesce(json_agg(i), '[]')::text as intents from provider_intents i
    where amount_cents > 0`;
  const [{ intents }] = (await copy.execute(providerDb)).rows;
  await sql`drop table if exists books; create table books as
    select id, status, amount_cents, idempotency_key as key, null::uuid as subscription_id, '' as debt
    from provider_intents with no data`.execute(db);
  await sql`insert into books select id, status, amount_cents, idempotency_key,
      split_part(idempotency_key, ':', 1)::uuid, split_part(idempotency_key, ':', 2)
    from json_populate_recordset(null::provider_intents, ${intents}::json)`.execute(db);
  await sql`create index on books (subscription_id); analyze`.execute(db);
}

const NOW = sql`(select now() + clock_offset_ms * interval '1 ms' from demo_state)`;

// Every bill, and every upfront fee that has none, of the subscriptions that got as far as paying.
const DEBTS = sql`(
  select s.id, s.flags, coalesce(b.from_date::text, 'upfront') as debt, b.amount_cents, b.status
    from subscriptions s join bills b on b.subscription_id = s.id where s.state <> 'cancelled'
  union all
  select id, flags, 'upfront', upfront_cents, 'paid' from subscriptions s
    where state not in ('draft', 'signed', 'cancelled')
      and not exists (select from bills where subscription_id = s.id and kind = 'upfront'))`;

const signedCents = (label) => sql`(select round(100 * replace(
    substring(line ->> 'value' from '[0-9,.]+'), ',', '')::numeric)
  from signatures g, jsonb_array_elements(g.summary) line
  where g.subscription_id = s.id and g.terms_version = s.terms_version
    and line ->> 'label' = ${label})`;

const refundRequested = (id) => sql`exists (select from audit_events
  where subject_type = 'subscription' and subject_id = ${sql.raw(id)}::text
    and action = 'refund_requested')`;

// Staff gave the fee up before we heard that the bank had taken it back, so it is not owed again.
const FEES_REVERSED_BEFORE_REFUND = sql`(select subscription_id from payments p
  where kind = 'upfront' and bill_id is null and refund_due and provider_status = 'reversed'
    and ${refundRequested("p.subscription_id")})`;

export const UNSETTLED = "nothing is unsettled without a flag";

// Each query lists what breaks its rule. They work the dates and cents out in SQL, apart from rules/.
const RULES = {
  "our books equal the provider's, and staff see each payment that a restore lost": sql`
    select p.id, i.key, p.status, i.status as provider from payments p
    full join books i on i.id = p.provider_ref
    left join unknown_payments u on u.provider_ref = i.id
    where case
      when p.id is null then i.status in ('succeeded', 'processing', 'refund_pending', 'refund_failed')
        and u.provider_status is distinct from i.status
      when i.id is null then p.status <> 'failed' and p.amount_cents > 0
      else p.amount_cents <> i.amount_cents or p.provider_status <> i.status end`,

  "no debt is collected twice": sql`
    select i.key, twin.key as twin from books i join books twin using (subscription_id)
    join subscriptions s on s.id = i.subscription_id
    left join bills b on b.subscription_id = i.subscription_id and b.from_date::text = i.debt
    where i.status = 'succeeded' and twin.status = 'succeeded' and i.id <> twin.id
      and (twin.debt = i.debt or twin.debt between b.from_date::text and (b.until_date - 1)::text)`,

  "every day of use is billed exactly once": sql`
    select s.id, day::date, count(b.id) from subscriptions s
    cross join generate_series(s.start_date, coalesce(s.billed_until, s.start_date) - 1, '1 day') day
    left join bills b on b.subscription_id = s.id and b.from_date <= day and day < b.until_date
    group by s.id, day having count(b.id) <> 1`,

  "billing has reached the return date, or the last whole month": sql`
    select id, start_date, billed_until, return_date from subscriptions
    where start_date is not null and case when state = 'returned'
      then coalesce(billed_until, start_date) <> return_date or return_date < returned_on
        or (end_reason is not null and return_date <> returned_on)
      else least(return_date, ${NOW}::date - 32) > coalesce(billed_until, start_date) end`,

  "each bill and upfront fee matches the signed contract's price": sql`
    select b.id, b.amount_cents, signed from bills b
      join subscriptions s on s.id = b.subscription_id,
      lateral (select max(n) as months from generate_series(0, 36) n
        where s.start_date + n * interval '1 month' <= b.from_date) m,
      lateral (select (s.start_date + months * interval '1 month')::date as opens,
        (s.start_date + (months + 1) * interval '1 month')::date as closes) p,
      lateral (select ${signedCents("Monthly amount")} as signed) c
    where b.kind = 'monthly' and (b.until_date > closes or b.amount_cents is distinct from
      round(signed * (b.until_date - opens) / (closes - opens))
        - round(signed * (b.from_date - opens) / (closes - opens)))
    union all
    select s.id, i.amount_cents, signed from books i join subscriptions s on s.id = i.subscription_id,
      lateral (select ${signedCents("Due today")} as signed) c
    where i.debt = 'upfront' and i.amount_cents <> signed`,

  "every due bill was tried, and one still owed is being collected or is flagged": sql`
    select b.id, b.status, b.failures, s.flags from bills b
      join subscriptions s on s.id = b.subscription_id,
      lateral (select count(*) as tries, count(*) filter (where status = 'pending') as pending
        from payments where subscription_id = s.id and bill_id = b.id) p
    where b.amount_cents > 0 and b.due_at < ${NOW} - interval '1 hour'
      and (b.kind = 'monthly' and b.status in ('owed', 'paid') and tries = 0
        or b.status = 'owed' and pending = 0 and b.retry_at is null
          and not s.flags && '{unpaid, reversed}')`,

  "the provider kept each debt that is paid, unless staff refunded it, and no other": sql`
    select d.id, d.debt, d.status, d.amount_cents, d.flags, kept, statuses from ${DEBTS} d,
      lateral (select coalesce(sum(amount_cents) filter (where status = 'succeeded'), 0) as kept,
          bool_or(status like 'refund%') as refunded, string_agg(status, ' ') as statuses
        from books where subscription_id = d.id and debt = d.debt) k,
      lateral (select d.debt = 'upfront' and ${refundRequested("d.id")} as by_staff) r
    where kept <> case when d.status = 'paid' then d.amount_cents else 0 end
      and not (kept = 0 and coalesce(refunded, false) and (by_staff or 'unrecorded' = any(d.flags)))
      and not (kept = 0 and d.debt = 'upfront' and d.id in ${FEES_REVERSED_BEFORE_REFUND})`,

  [UNSETTLED]: sql`
    select p.id, p.stage, s.flags from payments p join subscriptions s on s.id = p.subscription_id
    where case
      when p.provider_status = 'refund_failed' then not 'refund_failed' = any(s.flags)
      when p.provider_status in ('processing', 'refund_pending') then
        p.waiting_since < ${NOW} - interval '8 days' and not s.flags && '{slow_debit, unsettled}'
      when p.status = 'pending' or p.stage = 'refund_pending' then not 'unsettled' = any(s.flags)
        and ${NOW} - interval '25 hours'
          > case when p.status = 'pending' then p.created_at else p.waiting_since end end`,

  "every cancelled subscription nets to zero, failed refunds aside": sql`
    select s.id, i.key, i.status from subscriptions s join books i on i.subscription_id = s.id
    where s.state = 'cancelled' and i.status in ('succeeded', 'processing', 'open')`,

  "no car or user ever had two open subscriptions": sql`
    with spans as materialized (
      select s.id, s.user_id, s.vehicle_id, int8range(min(e.seq),
        min(e.seq) filter (where e.state in ('cancelled', 'returned'))) as span
      from subscriptions s join subscription_events e on e.subscription_id = s.id group by s.id)
    select a.id, b.id as other from spans a join spans b on a.id < b.id and a.span && b.span
      and (a.user_id = b.user_id or a.vehicle_id = b.vehicle_id)`,

  "a car is taken exactly when it has an open subscription": sql`
    select v.id, v.status, s.state from vehicles v
    left join subscriptions s on s.vehicle_id = v.id and s.state not in ('cancelled', 'returned')
    where (v.status in ('held', 'subscribed')) <> (s.id is not null)`,
};

const FIGURES = sql`
  select (select count(*) from subscriptions) as "subscriptions started",
    (select count(*) from subscriptions where start_date is not null) as "handed over",
    (select count(*) from subscriptions where price_basis = 'driver' and start_date is not null)
      as "handed over at a driver price",
    (select count(*) from subscriptions where state = 'returned') as returned,
    (select count(*) from subscriptions where end_reason is not null) as "ended by staff",
    (select count(*) from subscriptions where state = 'cancelled') as cancelled,
    (select count(*) from subscriptions where 'unrecorded' = any(flags)) as "flagged after a restore",
    (select count(*) from bills where status = 'waived') as "bills waived",
    (select count(*) from payments) as payments,
    (select count(*) from payments where flagged) as "late payments",
    (select count(*) from payments where status = 'refunded') as refunds,
    (select count(*) from payments where stage = 'refund_failed') as "failed refunds",
    (select count(*) from ${FEES_REVERSED_BEFORE_REFUND} fees) as "fees reversed before their refund",
    (select sum(amount_cents) from payments where stage = 'succeeded') as "cents in our books",
    (select coalesce(sum(amount_cents), 0) from unknown_payments where provider_status = 'succeeded')
      as "cents in unknown payments",
    (select sum(amount_cents) from books where status = 'succeeded') as "cents at the provider"`;

export async function audit({ db, providerDb }, rules = Object.keys(RULES)) {
  await copyBooks(db, providerDb);
  const results = [];
  for (const rule of rules) results.push({ rule, breaches: (await RULES[rule].execute(db)).rows });
  return { results, figures: (await FIGURES.execute(db)).rows[0] };
}
