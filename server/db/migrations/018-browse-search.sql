-- Holds all that Browse filters by, so that a search reads one market's entries and never the table.
create index browse_search on vehicles (market_id)
  include (seq, monthly_cents, linked_monthly_cents, lot_id, body_type, fuel_kind, seats, name_words)
  where status = 'available';
