import { registerAccount } from '@aste/domain/api/auth';
import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { enqueueMail } from '../../src/mail/mail-queue.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestContext } from '../support/test-context.ts';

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
  const { call, url } = await createTestContext({ mailer: smtp.mailer, logger: createLogger('silent') });

  await call(registerAccount, { body: { email: 'anna@example.test', password: 'tre gatti sul tetto' } });

  await expect.poll(() => smtp.acceptedMails, { timeout: 60_000 }).toHaveLength(1);
  expect(smtp.acceptedMails[0].messageId).toBe(smtp.rejectedMails[0].messageId);
  expect(smtp.acceptedMails[0].text).toContain(`${url}/verify-email#token=`);
});
