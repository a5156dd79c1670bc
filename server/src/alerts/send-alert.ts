import type { Insertable } from 'kysely';
import type { Database } from '../db/database.ts';
import { MailDeliveryError, sendMail } from '../mail/send-mail.ts';
import type { Services } from '../services.ts';
import { composeAlertMail } from './alert-mail.ts';
import { preparePendingAlert } from './pending-alert.ts';
import type { AlertTables } from './tables.ts';

export type AlertServices = Pick<Services, 'db' | 'logger' | 'now' | 'site' | 'mailer' | 'appSecret'>;

export interface AlertAttempt {
  searchId: string;
  /** The id of the alert_log row and of the message. A retry reuses it. */
  alertId: string;
  isRetry: boolean;
}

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

/** Makes one attempt to mail the pending matches of a search. The caller holds the alert lock. */
export async function sendAlert(
  services: AlertServices,
  { searchId, alertId, isRetry }: AlertAttempt,
): Promise<'sent' | 'failed' | 'skipped'> {
  const { db, logger, now } = services;
  const alert = await preparePendingAlert(db, searchId, now());
  if (!alert) return 'skipped';

  const log = { id: alertId, saved_search_id: searchId, property_ids: alert.propertyIds };
  try {
    await sendMail(services, { id: alertId, recipient: alert.recipient, content: composeAlertMail(services, alert) });
  } catch (error) {
    if (!(error instanceof MailDeliveryError)) throw error;
    logger.warn({ alertId, isRetry }, error.message);
    if (isRetry) await recordResult(db, { ...log, sent_at: now(), result: 'failed' });
    return 'failed';
  }
  await recordResult(db, { ...log, sent_at: now(), result: 'sent' });
  return 'sent';
}
