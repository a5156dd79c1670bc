create table staff_member (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  role text not null check (role in ('staff', 'admin')),
  language text not null check (language in ('it', 'en')),
  -- Null until the member accepts an invitation.
  password_hash text,
  -- Encrypted with a key derived from APP_SECRET.
  totp_secret bytea,
  -- The time step of the last accepted code. Only a later one is accepted.
  last_totp_step bigint not null default 0,
  recovery_code_hashes bytea[] not null default '{}',
  invitation_hash bytea unique,
  invitation_expires_at timestamptz(3),
  is_disabled boolean not null default false,
  created_at timestamptz(3) not null,
  last_signed_in_at timestamptz(3)
);

create table staff_session (
  token_hash bytea primary key,
  staff_id uuid not null references staff_member,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null
);

create table audit_entry (
  id bigint generated always as identity primary key,
  -- Null for the command line.
  staff_id uuid references staff_member,
  action text not null,
  target_id text not null,
  changes jsonb not null,
  created_at timestamptz(3) not null
);
create index on audit_entry (target_id);

alter table contact_request
  add column assignee_id uuid references staff_member,
  add column is_closed boolean not null default false;

create table contact_reply (
  id uuid not null,
  request_id uuid not null references contact_request on delete cascade,
  ordinal bigint generated always as identity,
  -- Null for a reply by the user.
  staff_id uuid references staff_member,
  message text not null,
  created_at timestamptz(3) not null,
  primary key (request_id, id)
);

-- Queued mail whose last attempt failed. A later success deletes the row.
create table mail_failure (
  job_id uuid primary key,
  kind text not null,
  failed_at timestamptz(3) not null
);

create table alert_run (
  id integer generated always as identity primary key,
  finished_at timestamptz(3) not null,
  sent_count integer not null,
  failed_count integer not null
);

-- A merged lot is also deleted, and its links lead to this one.
alter table property add column merged_into_id uuid;
create index on property (merged_into_id) where merged_into_id is not null;

-- Another source's record of a round that the lot already has. It is hidden, and kept so that imports recognise it.
alter table auction add column is_duplicate boolean not null default false;

-- ISO weekdays on which the daily job reads the source.
alter table source add column weekdays integer[] not null default '{1,2,3,4,5,6,7}';

-- The counts and first issues of the report, which can be too large to read for a list.
alter table import_run add column summary json;

-- json, not jsonb, which refuses the NUL characters that a damaged file can hold.
create table rejected_row (
  run_id integer not null references import_run on delete cascade,
  ordinal integer not null,
  issue json not null,
  cells json not null,
  primary key (run_id, ordinal)
);

-- A file that staff uploaded. It is stored here because any server copy may run its job.
create table import_upload (
  id uuid primary key default gen_random_uuid(),
  file_name text not null,
  source_name text not null,
  -- Null once imported.
  content bytea,
  status text not null check (status in ('previewing', 'ready', 'refused', 'importing', 'imported')),
  settings jsonb not null,
  should_alert boolean not null default true,
  progress jsonb,
  result json,
  run_id integer references import_run on delete cascade,
  created_at timestamptz(3) not null
);

-- Two lots that looked alike, and that staff found to be different.
create table distinct_lot_pair (
  first_id uuid not null references property on delete cascade,
  second_id uuid not null references property on delete cascade,
  primary key (first_id, second_id)
);

create function get_rome_day(instant timestamptz) returns date
  language sql immutable parallel safe
  return (instant at time zone 'Europe/Rome')::date;
