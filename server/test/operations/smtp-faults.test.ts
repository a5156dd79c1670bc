import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.ts';
import { createAlertContext } from '../alerts/alert-context.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { saveSearches } from './deployment.ts';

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

async function createPendingAlerts(alertCount) {
  const context = await createAlertContext();
  for (const user of [context.user, await context.addUser()])
    await saveSearches(user, Array(alertCount / 2).fill('All'));
  await context.addLot();
  return context;
}

test('an alert run does not wait for a hanging SMTP server once per mail', async () => {
  const { runJob } = await createPendingAlerts(ALERT_COUNT);
  const { mailer, sockets } = await createHangingMailer();

  expect(await runJob({ mailer })).toMatchObject({ sent: 0, failed: ALERT_COUNT });
  expect(sockets.length).toBeLessThan(ALERT_COUNT);
});

test('the alerts that a hanging SMTP server held up go out with the next run', async () => {
  const { runJob } = await createPendingAlerts(2);
  await runJob({ mailer: (await createHangingMailer()).mailer });
  const smtp = await startSmtpServer();

  await runJob({ mailer: smtp.mailer });

  expect(smtp.acceptedMails).toHaveLength(2);
});
