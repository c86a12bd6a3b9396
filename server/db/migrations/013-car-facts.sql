alter table vehicles
  add trim text,
  add drivetrain text,
  add mpg integer,
  add range_miles integer,
  add plate text;

-- `fuel` stays as it was typed. This is the one reading of it: a name from rules/vehicle.js, or null.
create function fuel_kind(fuel text) returns text language sql immutable
  return case
    when fuel ~* '\mphev\M' or fuel ~* 'plug' and fuel ~* 'hybrid|gas' then 'plug-in hybrid'
    when fuel ~* 'hybrid|\m[fm]?hev\M' or fuel ~* 'electric' and fuel ~* 'gas|petrol' then 'hybrid'
    when fuel ~* 'hydrogen|fuel cell|natural gas' then null
    when fuel ~* 'electric|battery|\mb?ev\M' then 'electric'
    when fuel ~* 'diesel' then 'diesel'
    when fuel ~* '\mgas|petrol|unleaded|flex|e-?85|regular|premium' then 'gasoline'
  end;
alter table vehicles add fuel_kind text generated always as (fuel_kind(fuel)) stored;

-- What shoppers search: no VIN and no plate. "CR-V" is also kept as "crv". The cut keeps the
-- words within what an index entry can hold.
create function name_words(year integer, make text, model text, level text) returns tsvector
  language sql immutable
  return array_to_tsvector(search_words(left(normalize(
    year::text || ' ' || make || ' ' || model || ' ' || coalesce(level, '')
    || ' ' || translate(make || ' ' || model, '-.', ''), nfkd), 400)));
alter table vehicles add name_words tsvector
  generated always as (name_words(year, make, model, "trim")) stored;

-- A plate is one word however it is spaced, marked so that no other search can match its start.
create function plate_word(plate text) returns text language sql immutable
  return '#' || translate(regexp_replace(lower(plate), '[^a-z0-9]', '', 'g'), 'o', '0');

alter table vehicles drop words;
drop function vehicle_words;
-- Staff search these beside the name's.
alter table vehicles add private_words tsvector generated always as (
  array_to_tsvector(array_remove(array[lower(vin), lower(right(vin, 6)), plate_word(plate)], null))
) stored;
create index vehicles_search on vehicles using gin ((name_words || private_words))
  with (gin_pending_list_limit = 256);
