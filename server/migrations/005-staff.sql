create table staff_member (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  role text not null check (role in ('staff', 'admin')),
  language text not null check (language in ('it', 'en')),
  -- Null until the member accepts an invitation.
  password_hash text,
  -- Encrypted with a key derived from APP_SECRET.
  totp_secret bytea not null,
  -- The time step of the last accepted code. Only a later one is accepted.
  last_totp_step bigint not null default 0,
  recovery_code_hashes bytea[] not null default '{}',
  invitation_hash bytea unique,
  invitation_expires_at timestamptz(3),
  is_disabled boolean not null default false,
  created_at timestamptz(3) not null,
  last_signed_in_at timestamptz(3)
);

alter table contact_request add column assignee_id uuid references staff_member;
create index on contact_request (status, created_at);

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
