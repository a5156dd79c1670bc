import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { composeResetMail, composeVerificationMail } from './accounts/account-mail.ts';
import { pruneExpiredTokens } from './accounts/prune-tokens.ts';
import { pruneAlertRecords } from './alerts/prune-alerts.ts';
import { runAlerts } from './alerts/run-alerts.ts';
import { refreshStaleSearchEntries } from './catalogue/publish.ts';
import { addDefaultRole } from './db/database-url.ts';
import { pruneRemovedDetails } from './favourites/favourite-details.ts';
import { importSources } from './import/daily/import-sources.ts';
import { createMailQueue, workMailQueue } from './mail/mail-queue.ts';
import { fetchPhotos } from './photos/fetch-photos.ts';
import { composeReplyMail, composeRequestMail } from './requests/request-mail.ts';
import { scheduleJob } from './schedule-job.ts';
import type { Services } from './services.ts';
import { composeInvitationMail } from './staff/access/invitations.ts';
import { createUploadQueue, startUploadWorker } from './staff/imports/upload-queue.ts';
import { pruneStaffRecords } from './staff/prune-staff-records.ts';

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const queue = new PgBoss({ connectionString: addDefaultRole(databaseUrl), max: 3, useListenNotify: true });
  queue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  queue.on('warning', ({ message }) => logger.warn(`Job queue warning: ${message}`));
  await queue.start();
  await createMailQueue(queue);
  await createUploadQueue(queue);
  return queue;
}

export function startMailWorker(services: Services): Promise<void> {
  return workMailQueue(services, {
    verify_email: composeVerificationMail,
    reset_password: composeResetMail,
    request_reply: composeReplyMail,
    request_waiting: composeRequestMail,
    staff_invitation: composeInvitationMail,
  });
}

/** Registers every schedule, and makes this process a worker for every job. */
export async function startJobs(queue: PgBoss, services: Services, shutdownSignal?: AbortSignal): Promise<void> {
  await startMailWorker(services);
  await startUploadWorker(services);
  await scheduleJob(queue, services.logger, {
    name: 'refresh-search-entries',
    cron: '10 * * * *',
    run: () => refreshStaleSearchEntries(services),
  });
  await scheduleJob(queue, services.logger, {
    name: 'import-sources',
    cron: '0 7 * * *',
    run: () => importSources(services),
  });
  await scheduleJob(queue, services.logger, {
    name: 'fetch-photos',
    cron: '*/10 * * * *',
    run: () => fetchPhotos(services),
  });
  await scheduleJob(queue, services.logger, {
    name: 'send-alerts',
    cron: '0 8 * * *',
    run: async () => services.logger.info(await runAlerts({ ...services, shutdownSignal }), 'Alert run finished'),
  });
  await scheduleJob(queue, services.logger, {
    name: 'prune-records',
    cron: '30 4 * * *',
    run: () =>
      Promise.all([
        pruneExpiredTokens(services),
        pruneAlertRecords(services),
        pruneRemovedDetails(services),
        pruneStaffRecords(services),
      ]),
  });
}
