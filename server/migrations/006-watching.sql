-- The lot as the user last knew it: when it became a favourite, or in the latest favourites mail.
alter table favourite add column known_state jsonb;

-- Separate from favourite, so that it outlives a removal for long enough to undo it.
create table favourite_details (
  user_id uuid not null references account on delete cascade,
  property_id uuid not null references property on delete cascade,
  note text,
  target_price_eur numeric(14, 2) check (target_price_eur > 0),
  offer_limit_eur numeric(14, 2) check (offer_limit_eur > 0),
  plan_ticks jsonb not null default '{}',
  removed_at timestamptz(3),
  primary key (user_id, property_id)
);
create index on favourite_details (property_id);

-- A user without a row has the defaults.
create table watch_settings (
  user_id uuid primary key references account on delete cascade,
  mail_on boolean not null default true,
  -- The feed's URL also needs a signature, so this value alone gives no access.
  calendar_feed_id uuid unique
);
