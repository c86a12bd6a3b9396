import { sql } from "kysely";

// Each query lists what breaks its rule. They work the dates and cents out in SQL, apart from rules/.
const RULES = {
  "our books equal the provider's, payment by payment": sql`
    select p.id, i.id as ref, p.status, i.status as provider from payments p
    full join (select * from provider_intents where amount_cents > 0) i on i.id = p.provider_ref
    where p.amount_cents is distinct from i.amount_cents or p.status is distinct from
      case when i.status in ('succeeded', 'refunded') then i.status
        when i.status = 'processing' then 'pending'
        when i.status in ('failed', 'cancelled', 'reversed') then 'failed' end`,

  "every day of use is billed exactly once": sql`
    select s.id, day::date, count(b.id) from subscriptions s
    cross join generate_series(s.start_date, coalesce(s.billed_until, s.start_date) - 1, '1 day') day
    left join bills b on b.subscription_id = s.id and b.from_date <= day and day < b.until_date
    group by s.id, day having count(b.id) <> 1`,

  "billing has reached the return date, or the last whole month": sql`
    select id, start_date, billed_until, return_date from subscriptions, demo_state
    where start_date is not null and case when state = 'returned'
      then billed_until is distinct from return_date or return_date < returned_on
      else least(return_date, (now() + clock_offset_ms * interval '1 ms')::date - 32)
        > coalesce(billed_until, start_date) end`,

  "the bills add up to the months and days used": sql`
    select s.id, billed, owed from subscriptions s,
      lateral (select sum(amount_cents) as billed from bills
        where subscription_id = s.id and kind = 'monthly') b,
      lateral (select max(n) as months from generate_series(0, 36) n
        where s.start_date + n * interval '1 month' <= s.billed_until) m,
      lateral (select (s.start_date + months * interval '1 month')::date as opens,
        (s.start_date + (months + 1) * interval '1 month')::date as closes) p,
      lateral (select months * monthly_cents
        + round(monthly_cents::numeric * (billed_until - opens) / (closes - opens)) as owed) o
    where billed is distinct from owed`,

  "the provider kept exactly the upfront fee and the bills, less what is still owed": sql`
    select s.id, s.state, kept, due from subscriptions s,
      lateral (select coalesce(sum(i.amount_cents), 0) as kept from payments p
        join provider_intents i on i.id = p.provider_ref
        where p.subscription_id = s.id and i.status = 'succeeded') k,
      lateral (select s.upfront_cents
        + coalesce(sum(amount_cents) filter (where kind = 'monthly'), 0)
        - coalesce(sum(amount_cents) filter (where status = 'owed'), 0) as due
        from bills where subscription_id = s.id) d
    where s.state <> 'cancelled' and kept <> due`,

  "every cancelled subscription nets to zero": sql`
    select s.id from subscriptions s
    join payments p on p.subscription_id = s.id
    join provider_intents i on i.idempotency_key like p.id || '%' and i.customer_key = s.user_id::text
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
    (select count(*) from subscriptions where state = 'cancelled') as cancelled,
    (select count(*) from payments) as payments,
    (select count(*) from payments where status = 'refunded') as refunds,
    (select sum(amount_cents) from payments where status = 'succeeded') as "cents in our books",
    (select sum(amount_cents) from provider_intents where status = 'succeeded') as "cents at the provider"`;

export async function audit(db) {
  const results = [];
  for (const [rule, query] of Object.entries(RULES)) {
    results.push({ rule, breaches: (await query.execute(db)).rows });
  }
  return { results, figures: (await FIGURES.execute(db)).rows[0] };
}
