import { sql } from "kysely";

/** Adds `count` cars, as copies of the demo's with other VINs, mileage and prices. */
export const addCars = (db, count, { marketId = null, maxCents = 1000_00 } = {}) =>
  sql`
    with models as (
      select *, row_number() over (order by seq) - 1 as place, count(*) over () as total
      from vehicles where monthly_cents <= ${maxCents} and market_id = coalesce(${marketId}, market_id)),
    last as (select max(seq) as seq from vehicles)
    insert into vehicles (vin, market_id, lot_id, make, model, year, mileage, body_type, color,
      transmission, fuel, seats, "trim", drivetrain, mpg, range_miles, photos, upfront_cents,
      monthly_cents, driver_monthly_cents)
    select 'ZZ' || lpad((last.seq + n)::text, 15, '0'), market_id, lot_id, make, model, year,
      mileage + n % 5000, body_type, color, transmission, fuel, seats, "trim", drivetrain, mpg,
      range_miles, photos, upfront_cents, monthly_cents - n % 37 * 100, driver_monthly_cents - n % 37 * 100
    from generate_series(1, ${count}::integer) n
    join models on place = n % (select max(total) from models) cross join last`.execute(db);
