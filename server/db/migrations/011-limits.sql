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

-- A reset code is made from this and the app's secret, so that it can be mailed again.
alter table password_resets add seed text;

-- Stored emails are cleaned as `cleanEmail` cleans typed ones. Where that email is taken, most
-- likely by the same person trying again, the account keeps its own and also signs in by the alias.
alter table users add email_alias text;
update users set email_alias = lower(regexp_replace(btrim(regexp_replace(regexp_replace(
    normalize(regexp_replace(email, '[‘’ʻʼ´]', '''', 'g'), nfkc),
    '[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe0f\ufeff]', '', 'g'),
    '[\u2010-\u2015\u2212]', '-', 'g')),
    '^mailto: ?([^?]*).*$', '\1'))
  where email ~ '[^!-~]|^mailto:';
update users set email_alias = null where email_alias = email;
create index on users (email_alias) where email_alias is not null;
update users set email = email_alias, email_alias = null
where email_alias is not null and not exists (
  select from users other
  where other.email = users.email_alias
    or (other.email_alias = users.email_alias and other.seq > users.seq));

-- The barcode's license, where the customer confirmed another.
alter table license_scans add barcode_key text;
create index on license_scans (barcode_key) where barcode_key is not null;

-- All that is kept of a deleted account's licenses.
create table former_licenses (
  license_hash text not null,
  user_id uuid not null references users,
  approved boolean not null,
  primary key (license_hash, user_id, approved)
);
