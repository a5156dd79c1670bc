import type { InboxItem } from '@aste/domain/api/staff/requests';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';

const INBOX = sql<InboxItem>`(
  select request.id, account.email, request.phone, message, request.created_at,
    assignee.email as assignee_email,
    case when is_closed or user_id is null then 'closed' else status end as status,
    coalesce((select max(created_at) from contact_reply where request_id = request.id), request.created_at)
      as last_message_at,
    (
      select to_json(lot) from (
        select id, title, subtype, city, province from property where id = property_id and deleted_at is null
      ) lot
    ) as property
  from contact_request request
  left join account on account.id = user_id
  left join staff_member assignee on assignee.id = assignee_id
)`;

export function selectInbox(db: Database): SelectQueryBuilder<Tables & { inbox: InboxItem }, 'inbox', InboxItem> {
  return db.selectFrom(INBOX.as('inbox')).selectAll();
}
