import { listAuditEntries } from '@aste/domain/api/staff/audit';
import { sql } from 'kysely';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { readPage } from '../read-page.ts';

// A source is identified by its name, and every other target by a UUID.
const TARGET_NAME = sql<string | null>`
  case when action in ('import_confirmed', 'source_updated') then target_id else coalesce(
    (select title from property where id = target_id::uuid),
    (select email from staff_member where id = target_id::uuid)
  ) end`;

export function registerAuditRoute(api: Api, { db }: Pick<Services, 'db'>): void {
  api.route({
    ...listAuditEntries,
    async handler({ query: { page, per_page, ...filter } }) {
      const entries = db.selectFrom('audit_entry').orderBy('audit_entry.id', 'desc');
      // The page is found as ids, because PostgreSQL would compute TARGET_NAME for every row that OFFSET skips.
      const matches = entries.select('id').where((query) => query.and(filter));
      const { items: keys, total } = await readPage(matches, { page, per_page });
      const items = await entries
        .leftJoin('staff_member', 'staff_member.id', 'staff_id')
        .selectAll('audit_entry')
        .select(['email as staff_email', TARGET_NAME.as('target_name')])
        .where('audit_entry.id', '=', sql<number>`any(${keys.map((key) => key.id)})`)
        .execute();
      return { items, total };
    },
  });
}
