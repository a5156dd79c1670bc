import { sql } from 'kysely';
import type { Services } from '../services.ts';

/** Deletes the records that have outlived their use. Uploads, held rows and rejected rows hold unreviewed text. */
export async function pruneStaffRecords({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const subtractFromNow = (interval: string) => sql<string>`${now()}::timestamptz - ${interval}::interval`;
  const oldRunIds = db.selectFrom('import_run').select('id').where('finished_at', '<', subtractFromNow('90 days'));

  await db.deleteFrom('staff_session').where('created_at', '<', subtractFromNow('1 day')).execute();
  await db.deleteFrom('import_upload').where('created_at', '<', subtractFromNow('1 day')).execute();
  await db.deleteFrom('mail_failure').where('failed_at', '<', subtractFromNow('90 days')).execute();
  await db.deleteFrom('alert_run').where('finished_at', '<', subtractFromNow('90 days')).execute();
  await db.deleteFrom('rejected_row').where('run_id', 'in', oldRunIds).execute();
  await db
    .deleteFrom('held_listing')
    .where('resolved_at', 'is not', null)
    .where(sql`sale_day::date`, '<', subtractFromNow('90 days'))
    .execute();
  await db.deleteFrom('audit_entry').where('created_at', '<', subtractFromNow('2 years')).execute();
}
