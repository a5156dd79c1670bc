import { getOverview, type Overview } from '@aste/domain/api/staff/overview';
import { getRomeDay } from '@aste/domain/rome-time';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { selectRuns } from './imports/select-runs.ts';
import { selectInbox } from './inbox/select-inbox.ts';

async function countFailedMail(db: Database, now: Date): Promise<Overview['failed_mail']> {
  const { rows } = await sql<Overview['failed_mail'][number]>`
    select kind, sum(failed_count) as count, max(failed_at) as last_failed_at
    from (
      select kind, failed_at, 1 as failed_count from mail_failure
      union all
      select 'alert', finished_at, failed_count from alert_run where failed_count > 0
    ) failure
    where failed_at > ${now}::timestamptz - interval '7 days'
    group by kind order by last_failed_at desc`.execute(db);
  return rows;
}

async function countByDay(db: Database, now: Date): Promise<Overview['days']> {
  const isOnDay = sql`created_at >= day::timestamp at time zone 'Europe/Rome'
    and created_at < (day + 1)::timestamp at time zone 'Europe/Rome'`;
  const { rows } = await sql<Overview['days'][number]>`
    select to_char(day, 'YYYY-MM-DD') as day,
      (select count(*) from property where deleted_at is null and ${isOnDay}) as lot_count,
      (select count(*) from contact_request where ${isOnDay}) as request_count
    from (select ${getRomeDay(now)}::date - age as day from generate_series(0, 29) age) days
    order by day`.execute(db);
  return rows;
}

export function registerOverviewRoute(api: Api, { db, now }: Pick<Services, 'db' | 'now'>): void {
  api.route({
    ...getOverview,
    async handler() {
      const openRequests = await selectInbox(db)
        .clearSelect()
        .select(({ fn }) => [
          fn.countAll<number>().as('count'),
          fn.min<string | null>('last_message_at').as('oldest_at'),
        ])
        .where('status', 'in', ['sent', 'in_progress'])
        .executeTakeFirstOrThrow();
      const heldRows = await db
        .selectFrom('held_listing')
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .where('resolved_at', 'is', null)
        .executeTakeFirstOrThrow();
      const lastImport = await selectRuns(db).limit(1).executeTakeFirst();
      const lastAlertRun = await db
        .selectFrom('alert_run')
        .selectAll()
        .orderBy('id', 'desc')
        .limit(1)
        .executeTakeFirst();
      return {
        open_requests: openRequests,
        held_row_count: heldRows.count,
        last_import: lastImport ?? null,
        last_alert_run: lastAlertRun ?? null,
        failed_mail: await countFailedMail(db, now()),
        days: await countByDay(db, now()),
      };
    },
  });
}
