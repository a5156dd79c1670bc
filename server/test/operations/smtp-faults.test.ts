import { once } from 'node:events';
import { createServer } from 'node:net';
import { registerAccount } from '@aste/domain/api/auth';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';
import { createAlertContext } from '../alerts/alert-context.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestContext } from '../support/test-context.ts';
import { pollValue, saveSearches } from './deployment.ts';

const ALERT_COUNT = 30;

/** Returns a mailer whose server accepts connections and never answers. */
async function createHangingMailer() {
  const sockets = [];
  const server = createServer((socket) => sockets.push(socket.resume())).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const mailer = createSmtpMailer(`smtp://127.0.0.1:${server.address().port}`, 'avvisi@example.test', 100);
  onTestFinished(() => {
    mailer[Symbol.dispose]();
    server.close();
  });
  return { mailer, sockets };
}

async function createPendingAlerts() {
  const context = await createAlertContext();
  for (const user of [context.user, await context.addUser()])
    await saveSearches(user, Array(ALERT_COUNT / 2).fill('All'));
  await context.addLot();
  return context;
}

test('an alert run does not wait for a hanging SMTP server once per mail', async () => {
  const { runJob } = await createPendingAlerts();
  const { mailer, sockets } = await createHangingMailer();

  expect(await runJob({ mailer })).toMatchObject({ sent: 0, failed: ALERT_COUNT });
  expect(sockets.length).toBeLessThan(ALERT_COUNT);
});

test('the alerts that a hanging SMTP server held up go out with the next run', async () => {
  const { runJob } = await createPendingAlerts();
  await runJob({ mailer: (await createHangingMailer()).mailer });
  const smtp = await startSmtpServer();

  await runJob({ mailer: smtp.mailer });

  expect(smtp.acceptedMails).toHaveLength(ALERT_COUNT);
});

test('a confirmation mail that SMTP refused is retried with the same Message-ID', async () => {
  const smtp = await startSmtpServer();
  smtp.rejectionCount = 1;
  const options = { mailer: smtp.mailer, logger: createLogger('silent') };
  const { db, databaseUrl, call } = await createTestContext(options);
  await call(registerAccount, { body: { email: 'anna@example.test', password: 'tre gatti sul tetto' } });

  const skipRetryDelay = sql`update pgboss.job set start_after = now() where state = 'retry' returning id`;
  await pollValue(async () => (await skipRetryDelay.execute(db)).rows).toHaveLength(1);
  // A new worker polls at once, and a running one only every 30 seconds.
  await createTestContext({ ...options, sharedDatabaseUrl: databaseUrl });

  await pollValue(() => smtp.acceptedMails.map((mail) => mail.messageId)).toEqual([smtp.rejectedMails[0].messageId]);
});
