import { registerAccount } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { enqueueMail } from '../../src/mail/mail-queue.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestContext } from '../support/test-context.ts';

const CREDENTIALS = { email: 'anna@example.test', password: 'tre gatti sul tetto' };

test('a transaction that rolls back queues no mail', async () => {
  const { db, services, addUser } = await createTestContext();
  const job = { kind: 'reset_password', user_id: (await addUser()).id };

  const trx = await db.startTransaction().execute();
  await enqueueMail(services.queue, trx, job);
  await trx.rollback().execute();

  expect(await services.queue.findJobs('send-mail', { data: job })).toEqual([]);
});

test('a queued mail that SMTP rejects is retried with the same Message-ID', async () => {
  const smtp = await startSmtpServer();
  smtp.rejectionCount = 1;
  const { call, url, services } = await createTestContext({ mailer: smtp.mailer, logger: createLogger('silent') });
  await services.queue.updateQueue('send-mail', { retryDelay: 1, retryBackoff: true, retryDelayMax: 1 });

  await call(registerAccount, { body: CREDENTIALS });

  await expect.poll(() => smtp.acceptedMails, { timeout: 60_000 }).toHaveLength(1);
  expect(smtp.acceptedMails[0].messageId).toBe(smtp.rejectedMails[0].messageId);
  expect(smtp.acceptedMails[0].text).toContain(`${url}/verify-email#token=`);
});

test('a queued mail to an unknown recipient is recorded as failed, and not retried', async () => {
  const error = Object.assign(new Error('Recipient rejected'), { response: '550 5.1.1 No such user' });
  const { call, db, services } = await createTestContext({ mailer: { send: () => Promise.reject(error) } });

  await call(registerAccount, { body: CREDENTIALS });

  await expect
    .poll(() => services.queue.findJobs('send-mail'), { timeout: 60_000 })
    .toMatchObject([{ state: 'completed', retryCount: 0 }]);
  expect(await db.selectFrom('mail_failure').select('kind').execute()).toEqual([{ kind: 'verify_email' }]);
});
