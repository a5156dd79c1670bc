import { sql } from 'kysely';
import type { Services } from '../services.ts';

/** Deletes the matches whose sale date has passed or whose lot is gone, and alert logs older than 90 days. */
export async function pruneAlertRecords({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await sql`
    delete from alert_match
    where not exists (
      select from search_entry entry where entry.property_id = alert_match.property_id and entry.ends_at > ${now()}
    )`.execute(db);
  await sql`delete from alert_log where sent_at < ${now()}::timestamptz - interval '90 days'`.execute(db);
}
