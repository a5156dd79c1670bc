import type { PageQuery } from '@aste/domain/api/staff/common';
import type { InboxItem } from '@aste/domain/api/staff/requests';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { readPage } from '../read-page.ts';

const INBOX = sql<InboxItem>`(
  select request.id, account.email, request.phone, message, request.created_at,
    assignee.email as assignee_email, inbox_status as status, last_message_at,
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

/** Open requests start with the one that has waited longest, and the others with the most recent. */
export async function readInboxPage(
  db: Database,
  query: PageQuery & Pick<InboxItem, 'status'>,
): Promise<{ items: InboxItem[]; total: number }> {
  const direction = query.status === 'sent' || query.status === 'in_progress' ? 'asc' : 'desc';
  const requests = selectInbox(db)
    .where('status', '=', query.status)
    .orderBy('last_message_at', direction)
    .orderBy('id', direction);
  // Reading only ids spares the earlier pages their joins.
  const page = await readPage(requests.clearSelect().select('id'), query);
  const ids = page.items.map(({ id }) => id);
  return { items: await requests.where('id', '=', sql<string>`any(${ids})`).execute(), total: page.total };
}
