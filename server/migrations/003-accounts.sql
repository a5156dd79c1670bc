create table account (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  email_verified_at timestamptz(3),
  password_hash text not null,
  phone text,
  language text not null check (language in ('it', 'en')),
  created_at timestamptz(3) not null
);

-- One sign-in on one device.
create table session (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references account on delete cascade,
  created_at timestamptz(3) not null
);
create index on session (user_id);

create table session_token (
  token_hash bytea primary key,
  session_id uuid not null references session on delete cascade,
  kind text not null check (kind in ('access', 'refresh')),
  expires_at timestamptz(3) not null,
  -- When a refresh token was first exchanged. The row stays until it expires, so that reuse is detected.
  rotated_at timestamptz(3)
);
create index on session_token (session_id);

-- The token of a mailed link.
create table link_token (
  token_hash bytea primary key,
  user_id uuid not null references account on delete cascade,
  purpose text not null check (purpose in ('verify_email', 'reset_password')),
  expires_at timestamptz(3) not null
);
create index on link_token (user_id);

-- The table layout of rate-limiter-flexible. Keys are keyed hashes.
create table rate_limit (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table favourite (
  user_id uuid not null references account on delete cascade,
  property_id uuid not null references property on delete cascade,
  created_at timestamptz(3) not null,
  primary key (user_id, property_id)
);
create index on favourite (property_id);

create table contact_request (
  id uuid primary key,
  -- Deleting the account clears user_id, message and phone.
  user_id uuid references account,
  property_id uuid references property on delete set null,
  message text,
  phone text,
  status text not null default 'sent' check (status in ('sent', 'in_progress', 'answered')),
  created_at timestamptz(3) not null,
  check ((user_id is null) = (message is null)),
  check (user_id is not null or phone is null)
);
create index on contact_request (user_id, created_at);
create index on contact_request (property_id);
