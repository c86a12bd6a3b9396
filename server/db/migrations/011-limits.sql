-- A subscription has one open roadside request. Where it had several, the first takes in the rest.
with merged as (
  select subscription_id, min(seq) as first_seq,
    coalesce(string_agg(nullif(note, ''), E'\n' order by seq), '') as note,
    (array_agg(lat order by seq desc) filter (where lat is not null))[1] as lat,
    (array_agg(lng order by seq desc) filter (where lat is not null))[1] as lng
  from roadside_requests where closed_at is null
  group by subscription_id having count(*) > 1
), first as (
  update roadside_requests set note = merged.note, lat = merged.lat, lng = merged.lng
  from merged where seq = first_seq
)
update roadside_requests later set closed_at = created_at
from merged
where later.subscription_id = merged.subscription_id and closed_at is null and seq > first_seq;
create unique index one_open_roadside_request on roadside_requests (subscription_id)
  where closed_at is null;

-- The fields that the server read from a photo's barcode, or why it read none.
alter table uploads add license_reading jsonb;
