-- Set when staff end a subscription without notice.
alter table subscriptions add end_reason text;

-- Letters that have no accent to drop, such as ø, are spelled as a caller's agent would type them,
-- and typographic dashes and quotes part words as plain ones do. Plain ASCII skips all that.
create or replace function search_words(words text) returns text[] language sql immutable
  return array_remove(
    regexp_split_to_array(
      case when octet_length(words) = length(words) then lower(words) else
        regexp_replace(regexp_replace(regexp_replace(regexp_replace(
          lower(translate(
            regexp_replace(normalize(translate(words, '´', ''''), nfkd), '[\u0300-\u036f]', '', 'g'),
            'ØøŁłĐđÐðĦħı', 'oollddddhhi')),
          '[Ææ]', 'ae', 'g'), '[Œœ]', 'oe', 'g'), '[ẞß]', 'ss', 'g'), '[Þþ]', 'th', 'g') end,
      '[\s!-/:-@[-`{-~\u02bb\u02bc\u2010-\u201f\u202a-\u202e]+'),
    '');

create function without_apostrophes(words text) returns text language sql immutable
  return translate(words, '''‘’ʻʼ´`', '');

create function digits_of(phone text) returns text language sql immutable
  return regexp_replace(phone, '[^0-9]', '', 'g');

-- What was typed, read three ways: as it is, with "O'Brien" as one word, and as one phone number.
create or replace function search_for(typed text) returns tsquery language sql immutable
  return (select string_agg(distinct '(' || starts || ')', ' | ')::tsquery
    from unnest(array[typed, without_apostrophes(typed),
        case when typed !~ '[A-Za-z]' and length(digits_of(typed)) >= 7
          then right(digits_of(typed), 10) end]) as reading,
      lateral (select string_agg(quote_literal(word) || ':*', ' & ') as starts
        from unnest(search_words(reading)) as word) as words);

create or replace function customer_words(name text, email text) returns tsvector
  language sql immutable
  return array_to_tsvector(search_words(
    name || ' ' || without_apostrophes(name) || ' ' || coalesce(email, '')));

-- A number is found from its start, its area code, its exchange or its last four digits.
create function phone_words(digits text) returns tsvector language sql immutable
  return array_to_tsvector(array_remove(
    array[digits, right(digits, 10), right(digits, 7), right(digits, 4)], ''));

alter table users drop words;
alter table users add words tsvector generated always as (
  customer_words(name || ' ' || coalesce(license_name, ''), email) || phone_words(digits_of(phone))
) stored;
create index users_search on users using gin (words) with (gin_pending_list_limit = 256);
-- Writing a name works its words out again.
update driver_links set account_name = account_name where account_name ~ '[^A-Za-z .-]';

-- A retired car or lot is kept, as contracts and bookings point at it.
alter table vehicles drop constraint vehicles_status_check,
  add constraint vehicles_status_check
    check (status in ('available', 'held', 'subscribed', 'in_service', 'retired'));
alter table lots
  add retired boolean not null default false,
  add closed_days integer[] not null default '{}';

create index on payments (created_at);
