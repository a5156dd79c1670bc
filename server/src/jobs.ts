import { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import { refreshStaleSearchEntries } from './catalogue/publish.ts';
import { scheduleJob } from './schedule-job.ts';
import type { Services } from './services.ts';

export async function openJobQueue(databaseUrl: string, logger: Logger): Promise<PgBoss> {
  const queue = new PgBoss({ connectionString: databaseUrl, max: 3 });
  queue.on('error', (error) => logger.error({ err: error }, 'Job queue error'));
  return queue.start();
}

/** Registers every schedule, and makes this process a worker for every job. */
export async function startJobs(queue: PgBoss, services: Services): Promise<void> {
  await scheduleJob(queue, services.logger, {
    name: 'refresh-search-entries',
    cron: '10 * * * *',
    run: () => refreshStaleSearchEntries(services),
  });
}
