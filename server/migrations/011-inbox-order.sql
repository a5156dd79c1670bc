-- Stored so that the inbox can be read from an index, in the order of each request's latest message.
alter table contact_request add column last_reply_at timestamptz(3);
update contact_request set last_reply_at = (select max(created_at) from contact_reply where request_id = contact_request.id);

create function update_last_reply_at() returns trigger language plpgsql as $$
begin
  update contact_request
  set last_reply_at = (select max(created_at) from contact_reply where request_id = contact_request.id)
  where id = coalesce(new.request_id, old.request_id);
  return null;
end $$;
create trigger update_last_reply_at after insert or delete on contact_reply
  for each row execute function update_last_reply_at();

alter table contact_request
  add column inbox_status text not null
    generated always as (case when is_closed or user_id is null then 'closed' else status end) stored,
  add column last_message_at timestamptz(3) not null generated always as (coalesce(last_reply_at, created_at)) stored;
create index on contact_request (inbox_status, last_message_at, id);
create index on contact_request (created_at);
