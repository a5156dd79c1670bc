create extension if not exists postgis;
create extension if not exists unaccent;

create table source (
  id integer generated always as identity primary key,
  name text not null unique,
  last_imported_at timestamptz(3)
);

-- A lot. Null means unknown.
create table property (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  description text,
  category text check (category in ('residential', 'commercial', 'land', 'industrial')),
  subtype text,
  town_code text not null,
  city text not null,
  province text not null,
  region text not null,
  region_code text not null,
  town_lat double precision not null,
  town_lng double precision not null,
  exact_lat double precision,
  exact_lng double precision,
  -- Used only to link the rounds of a lot. Never public.
  address text,
  area_m2 numeric(14, 2) check (area_m2 > 0),
  rooms numeric(5, 1) check (rooms > 0),
  occupancy text check (occupancy in ('vacant', 'being_vacated', 'occupied', 'occupied_without_title')),
  right_sold text check (right_sold in ('whole', 'share', 'bare_ownership', 'usufruct', 'surface_right')),
  appraised_value_eur numeric(14, 2) check (appraised_value_eur > 0),
  court text,
  -- The reference as displayed, such as "RGE 412/2023".
  case_code text,
  case_number text,
  case_year integer,
  lot_number text,
  photos text[] not null default '{}',
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  -- A deleted lot keeps its row, so that a later import does not create it again.
  deleted_at timestamptz(3),
  check ((exact_lat is null) = (exact_lng is null))
);

-- One attempt to sell a lot.
create table auction (
  id uuid primary key default gen_random_uuid(),
  property_id uuid not null references property on delete cascade,
  source_id integer not null references source,
  -- The source's id. It may name one round or the whole lot, so round_index counts the rounds seen under it.
  source_key text not null,
  round_index integer not null default 0,
  round_number integer check (round_number > 0),
  status text not null check (status in ('scheduled', 'deserted', 'sold', 'withdrawn', 'suspended')),
  status_changed_at timestamptz(3) not null,
  auction_at timestamptz(3) not null,
  auction_has_time boolean not null,
  offer_deadline_at timestamptz(3),
  offer_deadline_has_time boolean not null default false,
  starting_price_eur numeric(14, 2) not null check (starting_price_eur > 0),
  minimum_offer_eur numeric(14, 2) check (minimum_offer_eur > 0),
  minimum_raise_eur numeric(14, 2) check (minimum_raise_eur > 0),
  sale_price_eur numeric(14, 2) check (sale_price_eur > 0),
  sale_type text check (sale_type in ('sealed_offers', 'open_bidding', 'competitive')),
  sale_mode text check (sale_mode in ('live_online', 'mixed', 'timed_online', 'in_person')),
  documents jsonb not null default '[]',
  official_url text,
  unique (source_id, source_key, round_index)
);
create index on auction (property_id);

-- Lots that changed since the alert job last ran. A row becomes visible when the change commits, so the job can
-- claim rows by deleting them and never misses an import that is still open.
create table catalogue_change (
  property_id uuid not null,
  should_alert boolean not null,
  changed_at timestamptz(3) not null
);

-- Splits at punctuation that the text parser would read as part of a path, host name or address.
create function normalize_search_text(content text) returns text
  language sql immutable parallel safe
  return regexp_replace(unaccent('unaccent', content), '[./_:@<>&-]', ' ', 'g');

-- One row for each public lot, derived from the lot and its latest auction. Every search reads only this table.
create table search_entry (
  auction_at timestamptz(3) not null,
  -- When the sale stops being upcoming: auction_at, or the end of its day if it has no time.
  ends_at timestamptz(3) not null,
  created_at timestamptz(3) not null,
  lng double precision not null,
  lat double precision not null,
  starting_price_eur double precision not null,
  lowest_offer_eur double precision not null,
  -- Sort keys: the starting price over the appraised value, and over the area. Infinity, which sorts last, if unknown.
  appraisal_ratio double precision not null,
  price_per_m2 double precision not null,
  property_id uuid not null,
  auction_id uuid not null,
  -- True for every upcoming sale, and for a day after it.
  is_live boolean not null,
  is_redacted boolean not null,
  has_exact_position boolean not null,
  is_whole_ownership boolean not null,
  area_m2 double precision,
  -- When the passing of time next changes this row.
  stale_at timestamptz(3),
  region_code text collate "C" not null,
  province text collate "C" not null,
  town_code text collate "C" not null,
  category text,
  subtype text,
  occupancy text,
  court text collate "C",
  location geography(point) not null,
  mercator geometry(point, 3857) not null,
  words tsvector not null
) partition by list (is_live);

-- Default searches touch only the small live partition.
create table search_entry_live partition of search_entry for values in (true);
create table search_entry_archive partition of search_entry for values in (false);

create unique index on search_entry (property_id, is_live);
create index on search_entry (stale_at) where stale_at is not null;

-- Reading a row from the table costs about ten times as much as reading it from an index, so the busiest indexes
-- include the columns of the most common filters.
-- Sorts. With ends_at as a key, a scan skips the sales that have just ended without reading their rows.
create index on search_entry (auction_at, property_id, ends_at)
  include (starting_price_eur, area_m2, is_live, region_code, province, town_code, category);
create index on search_entry (starting_price_eur, property_id) include (ends_at, is_live, category);
create index on search_entry (created_at, property_id) include (ends_at, is_live, region_code, category);
create index on search_entry (appraisal_ratio, property_id);
create index on search_entry (price_per_m2, property_id);

-- Filters.
create index on search_entry (region_code, starting_price_eur) include (ends_at, area_m2, is_live, category);
create index on search_entry (province, category)
  include (ends_at, auction_at, starting_price_eur, area_m2, property_id, is_live, region_code);
create index on search_entry (town_code) include (ends_at, is_live, region_code, province);
create index on search_entry (lat, lng)
  include (ends_at, auction_at, starting_price_eur, property_id, is_live, has_exact_position, category, mercator);
create index on search_entry (court);
create index on search_entry (subtype);
create index on search_entry using gin (words);

-- The narrowest indexes for what scans most of the country: map cells, deep pages and nationwide counts.
create index on search_entry_live (lat, lng) include (ends_at, starting_price_eur, category) where is_live;
create index on search_entry_live (auction_at, property_id) include (ends_at) where is_live;
create index on search_entry_live (starting_price_eur) include (ends_at) where is_live;
create index on search_entry_live (ends_at, category) where is_live;
create index on search_entry (starting_price_eur);
create index on search_entry (category);

-- One row, which changes in the same transaction as any table that a search reads. Cached results are stored under it.
create table search_version (version bigint not null);
insert into search_version values (0);

create function increment_search_version() returns trigger language plpgsql as $$
begin
  update search_version set version = version + 1;
  return null;
end $$;
create trigger increment_search_version before insert or update or delete or truncate on property
  for each statement execute function increment_search_version();
create trigger increment_search_version before insert or update or delete or truncate on auction
  for each statement execute function increment_search_version();
create trigger increment_search_version before insert or update or delete or truncate on search_entry
  for each statement execute function increment_search_version();
