-- What the list of sessions shows. `client` and `system` are names from a fixed list, never the User-Agent header.
alter table session add column client text, add column system text, add column last_used_at timestamptz(3);

update session set last_used_at = coalesce(
  (select max(rotated_at) from session_token where session_id = session.id),
  created_at
);

alter table session alter column last_used_at set not null;
