import { fromKysely, type PgBoss } from 'pg-boss';
import type { Database } from '../../db/database.ts';
import { LONG_JOB_OPTIONS, runJob } from '../../schedule-job.ts';
import type { Services } from '../../services.ts';
import { processUpload } from './process-upload.ts';

const QUEUE_NAME = 'process-upload';

export async function createUploadQueue(queue: PgBoss): Promise<void> {
  await queue.createQueue(QUEUE_NAME, { ...LONG_JOB_OPTIONS, notify: true });
}

export async function enqueueUpload(queue: PgBoss, trx: Database, uploadId: string): Promise<void> {
  await queue.send(QUEUE_NAME, { upload_id: uploadId }, { db: fromKysely(trx) });
}

export async function startUploadWorker(services: Services): Promise<void> {
  await services.queue.work<{ upload_id: string }>(QUEUE_NAME, { burstWhenBatchFull: true }, async (jobs) => {
    for (const job of jobs)
      await runJob(services.logger, QUEUE_NAME, () => processUpload(services, job.data.upload_id));
  });
}
