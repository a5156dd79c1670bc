alter table source
  -- The directory or HTTPS address that the daily job reads. Null for a source that is only loaded by hand.
  add column location text,
  add column encoding text not null default 'utf-8',
  -- Header to field, or to null for a column to ignore.
  add column column_mapping jsonb not null default '{}',
  -- Whether each delivery lists every upcoming auction of the source.
  add column is_complete boolean not null default false;

create table import_run (
  id integer generated always as identity primary key,
  source_id integer not null references source,
  status text not null check (status in ('succeeded', 'failed', 'no_file')),
  file_names text[] not null,
  started_at timestamptz(3) not null,
  finished_at timestamptz(3) not null,
  -- json, not jsonb, whose size limit a report with a million rejected rows would exceed.
  report json,
  failure jsonb
);
create index on import_run (source_id, id);

-- Every file that was loaded, so that loading it again overwrites nothing newer.
create table imported_file (
  source_id integer not null references source,
  content_hash text not null,
  -- Hash of the encoding and column mapping. With other options the same bytes are read as a new file.
  options_hash text not null,
  modified_at timestamptz(3) not null,
  run_id integer not null references import_run,
  primary key (source_id, content_hash)
);

-- Every file that the daily job has taken from a source's location.
create table delivered_file (
  source_id integer not null references source,
  fingerprint text not null,
  primary key (source_id, fingerprint)
);

-- Rows that wait for staff. They are not part of the catalogue.
create table held_listing (
  id uuid primary key default gen_random_uuid(),
  source_id integer not null references source,
  source_key text not null,
  sale_day text not null,
  listing jsonb not null,
  issue jsonb not null,
  held_at timestamptz(3) not null,
  -- Set when staff publish or discard the row. The row is held again only if the source changes it.
  resolved_at timestamptz(3),
  unique (source_id, source_key, sale_day)
);

alter table property
  -- The source's photo URLs. Never public: `photos` is derived from them.
  add column source_photos text[] not null default '{}',
  -- Columns derived from other columns, such as an area read from the description. A stated value replaces them.
  add column inferred_fields text[] not null default '{}',
  -- Columns that staff set. Imports leave them alone.
  add column corrected_fields text[] not null default '{}';
create index on property (town_code, case_number) where case_number is not null;

alter table auction
  add column corrected_fields text[] not null default '{}',
  -- Hash of the rows last merged under source_key. Setting it to null makes the next new file merge them again.
  add column listing_hash bigint,
  -- Rome days (YYYY-MM-DD) from which this sale was moved.
  add column previous_days text[] not null default '{}',
  add column first_run_id integer,
  -- Hash of the complete load that first lacked this auction. Null while it is present.
  add column missing_from_load text,
  -- Such a withdrawal ends when the auction reappears; one that the source stated does not.
  add column is_withdrawn_for_absence boolean not null default false;
create index on auction (source_id) where missing_from_load is not null;

create table photo (
  source_url text primary key,
  -- Names the directory of the stored files. Null until a download succeeds.
  content_hash text,
  attempt_count integer not null,
  attempted_at timestamptz(3) not null
);

create function get_url_host(url text) returns text
  language sql immutable parallel safe
  return split_part(url, '/', 3);

-- A photo on one of fetched_hosts is public only as our stored copy. Others pass through if a client can load them.
create function list_public_photos(source_photos text[], fetched_hosts text[]) returns text[]
  language sql stable parallel safe
  return array(
    select coalesce('/photos/' || photo.content_hash || '/full.webp', source.url)
    from unnest(source_photos) with ordinality source (url, ordinal)
    left join lateral (select content_hash from photo where source_url = source.url limit 1) photo on true
    where photo.content_hash is not null
      or source.url like '/%'
      or (source.url like 'https://%' and get_url_host(source.url) <> all (fetched_hosts))
    order by source.ordinal
  );
