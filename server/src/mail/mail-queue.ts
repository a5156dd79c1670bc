import { fromKysely, type Job, type PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';
import { runJob } from '../schedule-job.ts';
import type { Services } from '../services.ts';
import type { MailContent } from './render-mail.ts';
import { MailDeliveryError, sendMail, type Recipient } from './send-mail.ts';

const QUEUE_NAME = 'send-mail';

/** A payload outlives its job, so it holds only ids. The worker reads the address and composes the mail. */
type MailJob = { request_id?: string } & (
  | { kind: 'verify_email' | 'reset_password' | 'request_reply'; user_id: string }
  | { kind: 'request_waiting' | 'staff_invitation'; staff_id: string }
);

export type ComposeMail = (
  services: Services,
  recipient: Recipient & { id: string },
  job: MailJob,
) => MailContent | Promise<MailContent>;

export async function createMailQueue(queue: PgBoss): Promise<void> {
  await queue.createQueue(QUEUE_NAME, {
    notify: true,
    expireInSeconds: 300,
    // The retries outlast an SMTP outage of one night.
    retryLimit: 22,
    retryDelay: 5,
    retryBackoff: true,
    retryDelayMax: 3600,
  });
}

/** Queues a mail, which is sent if and only if `trx` commits. */
export async function enqueueMail(queue: PgBoss, trx: Database, job: MailJob): Promise<void> {
  await queue.send(QUEUE_NAME, job, { db: fromKysely(trx) });
}

export async function deleteMailJobs(queue: PgBoss, trx: Database, userId: string): Promise<void> {
  const db = fromKysely(trx);
  const jobs = await queue.findJobs(QUEUE_NAME, { data: { user_id: userId }, db });
  const jobIds = jobs.map((job) => job.id);
  if (jobIds.length > 0) await queue.deleteJob(QUEUE_NAME, jobIds, { db });
}

async function recordMailFailure({ db, now }: Services, jobId: string, kind: string): Promise<void> {
  await db
    .insertInto('mail_failure')
    .values({ job_id: jobId, kind, failed_at: now() })
    .onConflict((conflict) => conflict.column('job_id').doUpdateSet({ failed_at: now() }))
    .execute();
}

export async function workMailQueue(
  services: Services,
  composers: Record<MailJob['kind'], ComposeMail>,
): Promise<void> {
  async function sendQueuedMail({ id, data: job, retryCount }: Job<MailJob>): Promise<void> {
    const recipient = await services.db
      .selectFrom('user_id' in job ? 'account' : 'staff_member')
      .select(['id', 'email', 'language'])
      .where('id', '=', 'user_id' in job ? job.user_id : job.staff_id)
      .executeTakeFirst();
    if (!recipient) return;
    try {
      await sendMail(services, { id, recipient, content: await composers[job.kind](services, recipient, job) });
    } catch (error) {
      await recordMailFailure(services, id, job.kind);
      if (!(error instanceof MailDeliveryError && error.isRecipientUnknown)) throw error;
      // A retry cannot succeed, and each one lowers the sender's reputation.
      services.logger.warn({ jobId: id }, error.message);
      return;
    }
    if (retryCount > 0) await services.db.deleteFrom('mail_failure').where('job_id', '=', id).execute();
  }

  const options = { localConcurrency: 2, burstWhenBatchFull: true };
  await services.queue.work<MailJob>(QUEUE_NAME, options, async (jobs) => {
    for (const job of jobs) await runJob(services.logger, QUEUE_NAME, () => sendQueuedMail(job));
  });
}
