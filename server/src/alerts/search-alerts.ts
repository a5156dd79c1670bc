import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import { composeAlertMail } from './alert-mail.ts';
import type { AlertServices, AlertSource, PreparedAlert } from './alert-source.ts';
import { matchCatalogueChanges } from './match-changes.ts';
import { preparePendingAlert } from './pending-alert.ts';
import type { AlertTables } from './tables.ts';

async function recordResult(db: Database, log: Insertable<AlertTables['alert_log']>): Promise<void> {
  const searchId = log.saved_search_id;
  await db.transaction().execute(async (trx) => {
    const search = await trx
      .selectFrom('saved_search')
      .select('id')
      .where('id', '=', searchId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    // The search or its account may have been deleted during delivery.
    if (!search) return;

    await trx.insertInto('alert_log').values(log).execute();
    if (log.result === 'failed') return;

    await trx.updateTable('saved_search').set({ last_alert_at: log.sent_at }).where('id', '=', searchId).execute();
    await trx
      .updateTable('alert_match')
      .set({ is_pending: false })
      .where('saved_search_id', '=', searchId)
      .where('is_pending', '=', true)
      .execute();
  });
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
