import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Database } from '../db/database.ts';
import { matchCatalogueChanges } from './match-changes.ts';
import { sendAlert, type AlertAttempt, type AlertServices } from './send-alert.ts';

const SEND_CONCURRENCY = 4;
const DEFAULT_RETRY_DELAY_MS = 5000;

/** Each member counts mails, one per search. */
interface AlertRunSummary {
  sent: number;
  failed: number;
  awaitingConfirmation: number;
}

/** Serialises alert runs across server copies and commands. PostgreSQL releases the lock if its process dies. */
function runWithAlertLock<Result>(db: Database, action: () => Promise<Result>): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext('alerts'))`.execute(connection);
    try {
      return await action();
    } finally {
      await sql`select pg_advisory_unlock(hashtext('alerts'))`.execute(connection);
    }
  });
}

function findPendingSearches(db: Database): Promise<{ id: string; email_verified_at: string | null }[]> {
  const pendingSearchIds = db.selectFrom('alert_match').select('saved_search_id').where('is_pending', '=', true);
  return db
    .selectFrom('saved_search')
    .innerJoin('account', 'account.id', 'user_id')
    .select(['saved_search.id', 'email_verified_at'])
    .where('alerts_on', '=', true)
    .where('saved_search.id', 'in', pendingSearchIds)
    .execute();
}

async function sendAlerts(
  services: AlertServices,
  attempts: AlertAttempt[],
): Promise<{ sentCount: number; failures: AlertAttempt[] }> {
  const limit = pLimit(SEND_CONCURRENCY);
  const deliveries = attempts.map((attempt) => limit(sendAlert, services, attempt));
  // An error must not release the alert lock while other deliveries are still running.
  await Promise.allSettled(deliveries);
  const results = await Promise.all(deliveries);
  return {
    sentCount: results.filter((result) => result === 'sent').length,
    failures: attempts.filter((_attempt, index) => results[index] === 'failed'),
  };
}

/** Matches the catalogue changes since the last run, mails every search that has pending matches, and waits for that. */
export function runAlerts(services: AlertServices, retryDelayMs = DEFAULT_RETRY_DELAY_MS): Promise<AlertRunSummary> {
  const { db, now } = services;

  return runWithAlertLock(db, async () => {
    await matchCatalogueChanges(db, now());

    const pendingSearches = await findPendingSearches(db);
    const attempts = pendingSearches
      .filter((search) => search.email_verified_at !== null)
      .map((search) => ({ searchId: search.id, alertId: randomUUID(), isRetry: false }));
    const firstPass = await sendAlerts(services, attempts);

    const retries = firstPass.failures.map((attempt) => ({ ...attempt, isRetry: true }));
    if (retries.length > 0) await sleep(retryDelayMs);
    const retryPass = await sendAlerts(services, retries);

    const sent = firstPass.sentCount + retryPass.sentCount;
    const failed = retryPass.failures.length;
    await db.insertInto('alert_run').values({ finished_at: now(), sent_count: sent, failed_count: failed }).execute();
    return { sent, failed, awaitingConfirmation: pendingSearches.length - attempts.length };
  });
}
