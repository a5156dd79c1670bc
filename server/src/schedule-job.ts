import { ROME_TIME_ZONE } from '@aste/domain/rome-time';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

/** Such a job may run for hours. The heartbeat, not the expiry, detects a process that died. */
export const LONG_JOB_OPTIONS = {
  heartbeatSeconds: 120,
  expireInSeconds: 12 * 3600,
  retryLimit: 5,
  retryDelay: 10,
  retryBackoff: true,
};

interface ScheduledJob {
  name: string;
  /** Cron expression in Rome time. */
  cron: string;
  run: () => Promise<unknown>;
}

/** Logs a failure, and rethrows it so that pg-boss retries the job. */
export async function runJob(logger: Logger, name: string, run: () => Promise<unknown>): Promise<void> {
  try {
    await run();
  } catch (error) {
    logger.error({ err: error, job: name }, 'Job failed');
    throw error;
  }
}

/** Runs a job on one server copy at each occurrence. Occurrences missed while no copy ran are made up once. */
export async function scheduleJob(queue: PgBoss, logger: Logger, { name, cron, run }: ScheduledJob): Promise<void> {
  await queue.createQueue(name, LONG_JOB_OPTIONS);
  await queue.schedule(name, cron, null, { tz: ROME_TIME_ZONE, missed: 'once' });
  await queue.work(name, () => runJob(logger, name, run));
}
