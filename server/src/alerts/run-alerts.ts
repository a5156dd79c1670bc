import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { addCircuitBreaker } from '../mail/circuit-breaker.ts';
import type { AlertServices } from './alert-source.ts';
import { collectFavouriteAlerts } from './favourite-alerts.ts';
import { collectSearchAlerts } from './search-alerts.ts';
import { sendAlert, type AlertAttempt } from './send-alert.ts';

const SEND_CONCURRENCY = 4;
const DEFAULT_RETRY_DELAY_MS = 5000;

/** Each member counts mails, one per search and one per user's favourites. */
interface AlertRunSummary {
  sent: number;
  failed: number;
  awaitingConfirmation: number;
}

/** Serialises alert runs across server copies and commands. PostgreSQL releases the lock if its process dies. */
function runWithAlertLock<Result>(
  db: Database,
  action: (lockConnection: Database) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext('alerts'))`.execute(connection);
    try {
      return await action(connection);
    } finally {
      await sql`select pg_advisory_unlock(hashtext('alerts'))`.execute(connection);
    }
  });
}

/** Takes the attempts one by one, because queueing them all at once costs a kilobyte of memory each. */
async function sendAlerts(
  services: AlertServices,
  lockConnection: Database,
  attempts: IteratorObject<AlertAttempt>,
): Promise<{ sentCount: number; failures: AlertAttempt[] }> {
  const mailer = addCircuitBreaker(services.mailer);
  const failures: AlertAttempt[] = [];
  let sentCount = 0;
  let firstError: Error | undefined;

  async function deliverAlert(attempt: AlertAttempt): Promise<void> {
    services.shutdownSignal?.throwIfAborted();
    // Fails if the lock was lost with its connection, since another run could then send the same mail.
    await sql`select`.execute(lockConnection);
    const result = await sendAlert({ ...services, mailer }, attempt);
    if (result === 'sent') sentCount++;
    if (result === 'failed') failures.push(attempt);
  }

  // An error neither withholds the other mails nor releases the alert lock while they are in flight.
  async function runWorker(): Promise<void> {
    for (const attempt of attempts) await deliverAlert(attempt).catch((error: Error) => (firstError ??= error));
  }

  await Promise.all(Array.from({ length: SEND_CONCURRENCY }, runWorker));
  if (firstError) throw firstError;
  return { sentCount, failures };
}

/** Mails the news of every saved search and of every user's favourites, and waits for that. */
export function runAlerts(services: AlertServices, retryDelayMs = DEFAULT_RETRY_DELAY_MS): Promise<AlertRunSummary> {
  const { db, now } = services;

  return runWithAlertLock(db, async (lockConnection) => {
    const sources = [...(await collectFavouriteAlerts(services)), ...(await collectSearchAlerts(services))];
    const confirmedSources = sources.filter((source) => source.isAddressConfirmed);
    const attempts = confirmedSources.values().map((source) => ({ source, alertId: randomUUID(), isRetry: false }));
    const firstPass = await sendAlerts(services, lockConnection, attempts);

    const retries = firstPass.failures.map((attempt) => ({ ...attempt, isRetry: true }));
    if (retries.length > 0) await sleep(retryDelayMs);
    const retryPass = await sendAlerts(services, lockConnection, retries.values());

    const sent = firstPass.sentCount + retryPass.sentCount;
    const failed = retryPass.failures.length;
    await db.insertInto('alert_run').values({ finished_at: now(), sent_count: sent, failed_count: failed }).execute();
    return { sent, failed, awaitingConfirmation: sources.length - confirmedSources.length };
  });
}
