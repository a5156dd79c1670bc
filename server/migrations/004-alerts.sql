alter table catalogue_change
  -- Catalogue writers hold one lock, so ids increase in commit order.
  add column id bigint generated always as identity primary key,
  -- The lot as searches saw it before the change. Null if it was not on sale.
  add column previous_entry search_entry;

create table saved_search (
  id uuid primary key,
  user_id uuid not null references account on delete cascade,
  name text not null,
  filters jsonb not null,
  polygon jsonb,
  -- filters and polygon, resolved by buildCriteria.
  criteria jsonb not null,
  alerts_on boolean not null,
  -- The latest committed catalogue_change when the search was saved, edited or switched on. Only later ones count.
  baseline_change_id bigint not null,
  last_alert_at timestamptz(3),
  created_at timestamptz(3) not null
);
create index on saved_search (user_id);

-- The round and price at which a lot was announced to a search, or is waiting to be.
-- It has no foreign keys, because their per-row checks would double the time of the alert job's bulk insert. The job
-- locks the searches that it matches, the trigger below cascades their deletion, and pruning removes missing lots.
create table alert_match (
  saved_search_id uuid not null,
  property_id uuid not null,
  auction_id uuid not null,
  starting_price_eur double precision not null,
  is_pending boolean not null default true,
  primary key (saved_search_id, property_id)
);
create index on alert_match (saved_search_id) where is_pending;

create function delete_alert_matches() returns trigger language plpgsql as $$
begin
  delete from alert_match where saved_search_id = old.id;
  return null;
end $$;
create trigger delete_alert_matches after delete on saved_search
  for each row execute function delete_alert_matches();

create table alert_log (
  id uuid primary key,
  saved_search_id uuid not null references saved_search on delete cascade,
  property_ids uuid[] not null,
  sent_at timestamptz(3) not null,
  result text not null check (result in ('sent', 'failed'))
);
create index on alert_log (saved_search_id);
