import { sql, type Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import { composeAlertMail } from './alert-mail.ts';
import type { AlertServices, AlertSource, PreparedAlert } from './alert-source.ts';
import { matchCatalogueChanges } from './match-changes.ts';
import { preparePendingAlert } from './pending-alert.ts';
import type { AlertTables } from './tables.ts';

/** Stores nothing if the search or its account was deleted during delivery. */
async function recordResult(db: Database, log: Insertable<AlertTables['alert_log']>): Promise<void> {
  const isSent = log.result === 'sent';
  await sql`
    with search as (
      update saved_search set last_alert_at = case when ${isSent} then ${log.sent_at} else last_alert_at end
      where id = ${log.saved_search_id} returning id
    ),
    announced_match as (
      update alert_match set is_pending = false
      where ${isSent} and saved_search_id = (select id from search) and is_pending
    )
    insert into alert_log (id, saved_search_id, property_ids, sent_at, result)
    select ${log.id}, id, ${log.property_ids}, ${log.sent_at}, ${log.result} from search`.execute(db);
}

async function prepareSearchAlert(services: AlertServices, searchId: string): Promise<PreparedAlert | undefined> {
  const { db, now } = services;
  const alert = await preparePendingAlert(db, searchId, now());
  if (!alert) return undefined;
  return {
    recipient: alert.recipient,
    content: composeAlertMail(services, alert),
    recordResult: (id, result) =>
      recordResult(db, { id, saved_search_id: searchId, property_ids: alert.propertyIds, sent_at: now(), result }),
  };
}

/** Matches the catalogue changes since the last run, and returns a source for each search with pending matches. */
export async function collectSearchAlerts(services: AlertServices): Promise<AlertSource[]> {
  const { db, now } = services;
  await matchCatalogueChanges(db, now());

  const pendingSearchIds = db.selectFrom('alert_match').select('saved_search_id').where('is_pending', '=', true);
  const searches = await db
    .selectFrom('saved_search')
    .innerJoin('account', 'account.id', 'user_id')
    .select(['saved_search.id', 'email_verified_at'])
    .where('alerts_on', '=', true)
    .where('saved_search.id', 'in', pendingSearchIds)
    .execute();
  return searches.map((search) => ({
    isAddressConfirmed: search.email_verified_at !== null,
    prepareAlert: () => prepareSearchAlert(services, search.id),
  }));
}
