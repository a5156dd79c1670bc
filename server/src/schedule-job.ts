import { ROME_TIME_ZONE } from '@aste/domain/rome-time';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

interface ScheduledJob {
  name: string;
  /** Cron expression in Rome time. */
  cron: string;
  run: () => Promise<unknown>;
}

/** Runs a job on one server copy at each occurrence. Occurrences missed while no copy ran are made up once. */
export async function scheduleJob(queue: PgBoss, logger: Logger, { name, cron, run }: ScheduledJob): Promise<void> {
  await queue.createQueue(name, { retryDelay: 60 });
  await queue.schedule(name, cron, null, { tz: ROME_TIME_ZONE, missed: 'once' });
  await queue.work(name, async () => {
    try {
      await run();
    } catch (error) {
      logger.error({ err: error, job: name }, 'Job failed');
      throw error;
    }
  });
}
