-- The words that 006-console.sql indexes, kept on each row. Testing them there is about twenty
-- times faster than working them out. Generated columns follow their row and stay out of backups.
alter table users add words tsvector
  generated always as (customer_words(name, email)) stored;
alter table driver_links add words tsvector
  generated always as (customer_words(account_name, account_id)) stored;
alter table vehicles add words tsvector
  generated always as (vehicle_words(vin, year, make, model)) stored;
