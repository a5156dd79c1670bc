import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { deleteAccount } from '@aste/domain/api/account';
import { expect, test } from 'vitest';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { startJobs } from '../../src/jobs.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestContext } from '../support/test-context.ts';
import { createAlertContext, extractLotIds } from './alert-context.ts';

const CLI_PATH = fileURLToPath(new URL('../../src/cli.ts', import.meta.url));

async function createMatchingLot(userOptions) {
  const context = await createAlertContext(userOptions);
  await context.putSearch({ filters: { places: [{ level: 'city', name: 'Monza' }], price_max: 200_000 } });
  const [lot] = await context.addLots([{ city: 'Monza' }, { city: 'Roma' }]);
  return { ...context, lot };
}

test('a matching lot yields one mail and sets last_alert_at', async () => {
  const { user, lot, mailbox, runJob, getLastAlertAt, listAlertLogs } = await createMatchingLot();

  await runJob();

  expect(mailbox.mails.slice(1)).toMatchObject([{ recipient: user.email, subject: "New auctions for 'Monza'" }]);
  expect(await getLastAlertAt()).toBe('2027-02-15T08:00:00.000Z');
  expect(await listAlertLogs()).toEqual([{ result: 'sent', property_ids: [lot.id] }]);
});

test('the alerts command delivers the mail over SMTP', async () => {
  const { user, lot, url, databaseUrl, services, updateLot, getLastAlertAt } = await createMatchingLot();
  const smtp = await startSmtpServer();
  // The command reads the system clock.
  await updateLot(lot.id, { auction_at: '2199-01-10T09:00:00Z' });

  const { stdout } = await promisify(execFile)(process.execPath, [CLI_PATH, 'alerts'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      APP_SECRET: services.appSecret,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Aste <avvisi@example.test>',
    },
  });

  expect(stdout).toBe('Alerts: 1 sent, 0 failed, 0 waiting for a confirmed address\n');
  expect(smtp.acceptedMails).toMatchObject([{ recipients: [user.email], subject: "New auctions for 'Monza'" }]);
  expect(smtp.acceptedMails[0].html).toContain(`href="${url}/property/${lot.id}"`);
  expect(await getLastAlertAt()).not.toBeNull();
});

test('a second run with no new lots sends nothing', async () => {
  const { mailbox, runJob } = await createMatchingLot();
  await runJob();
  const mailCount = mailbox.mails.length;

  await runJob();

  expect(mailbox.mails).toHaveLength(mailCount);
});

test('two servers that run the job at once send one mail', async () => {
  const { lot, mailbox, runJob, databaseUrl } = await createMatchingLot();
  const secondServer = await createTestContext({ sharedDatabaseUrl: databaseUrl });

  await Promise.all([runJob(), runAlerts(secondServer.services)]);

  expect([...mailbox.mails, ...secondServer.mailbox.mails].flatMap(extractLotIds)).toEqual([lot.id]);
});

test('a rejected mail is retried with the same Message-ID', async () => {
  const { runJob, listAlertLogs } = await createMatchingLot();
  const smtp = await startSmtpServer();
  smtp.rejectionCount = 1;

  await runJob({ mailer: smtp.mailer });

  expect(smtp.acceptedMails.map((mail) => mail.messageId)).toEqual([smtp.rejectedMails[0].messageId]);
  expect(await listAlertLogs()).toMatchObject([{ result: 'sent' }]);
});

test('when both attempts fail, the log says so and the next run sends the lots once', async () => {
  const { lot, runJob, getLastAlertAt, listAlertLogs } = await createMatchingLot();
  const smtp = await startSmtpServer();
  smtp.rejectionCount = 2;

  expect(await runJob({ mailer: smtp.mailer })).toMatchObject({ sent: 0, failed: 1 });
  expect(await listAlertLogs()).toEqual([{ result: 'failed', property_ids: [lot.id] }]);
  expect(await getLastAlertAt()).toBeNull();

  await runJob({ mailer: smtp.mailer });
  await runJob({ mailer: smtp.mailer });
  expect(smtp.acceptedMails.map(extractLotIds)).toEqual([[lot.id]]);
});

test('an alert waits until the address is confirmed', async () => {
  const { user, lot, runJob, collectAnnouncedIds } = await createMatchingLot({ isVerified: false });

  expect(await runJob()).toEqual({ sent: 0, failed: 0, awaitingConfirmation: 1 });
  await user.confirmEmail();
  expect(await collectAnnouncedIds()).toEqual([lot.id]);
});

test.each([
  ['was withdrawn', { status: 'withdrawn' }],
  ['no longer matches', { starting_price_eur: 300_000 }],
])('a pending lot that %s is dropped at sending', async (_description, change) => {
  const { user, lot, runJob, updateLot } = await createMatchingLot({ isVerified: false });
  await runJob();
  await updateLot(lot.id, change);
  await user.confirmEmail();

  expect(await runJob()).toEqual({ sent: 0, failed: 0, awaitingConfirmation: 0 });
});

test('a price cut is measured from the price that the mail stated', async () => {
  const { user, lot, runJob, updateLot, collectAnnouncedIds } = await createMatchingLot({ isVerified: false });
  await runJob();
  await updateLot(lot.id, { starting_price_eur: 190_000 });
  await user.confirmEmail();
  await runJob();

  await updateLot(lot.id, { starting_price_eur: 150_000 });

  expect(await collectAnnouncedIds()).toEqual([lot.id]);
});

test('the worker of the scheduled job sends the alerts', async () => {
  const { lot, mailbox, services } = await createMatchingLot();
  await startJobs(services.queue, services);

  await services.queue.send('send-alerts');

  await expect.poll(() => mailbox.mails.flatMap(extractLotIds), { timeout: 60_000 }).toEqual([lot.id]);
});

test('deleting the account during delivery leaves no alert record', async () => {
  const { user, runJob, listAlertLogs } = await createMatchingLot();

  const summary = await runJob({ mailer: { send: () => user.call(deleteAccount) } });

  expect(summary.sent).toBe(1);
  expect(await listAlertLogs()).toEqual([]);
});

test('the job is scheduled for 08:00 in Rome across both clock changes', async () => {
  const { services } = await createTestContext();
  await startJobs(services.queue, services);
  const { cron, timezone } = await services.queue.getSchedule('send-alerts');
  const listRuns = (from) => services.queue.previewSchedule(cron, { tz: timezone, from: new Date(from), count: 2 });

  expect(listRuns('2027-03-27T00:00Z')).toEqual([
    new Date('2027-03-27T08:00+01:00'),
    new Date('2027-03-28T08:00+02:00'),
  ]);
  expect(listRuns('2027-10-30T00:00Z')).toEqual([
    new Date('2027-10-30T08:00+02:00'),
    new Date('2027-10-31T08:00+01:00'),
  ]);
});
