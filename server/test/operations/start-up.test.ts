import { userInfo } from 'node:os';
import { registerAccount } from '@aste/domain/api/auth';
import { searchProperties } from '@aste/domain/api/search';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runOnServer, runStatement } from '../../../dev/database-server.ts';
import { addDefaultRole } from '../../src/db/database-url.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { buildRequiredSettings, createDeployment, pollValue, startServerProcess } from './deployment.ts';

/** Returns the URL of a database with only PostGIS in it, whose sessions have just the privileges of its owner. */
async function createUnprivilegedDatabase() {
  const { name, url, drop } = await createTestDatabase('template0');
  await runOnServer(url, `create role ${name}; alter database ${name} owner to ${name}`);
  onTestFinished(async () => {
    await drop();
    await runOnServer(url, `drop role ${name}`);
  });
  await runStatement(url, `create extension postgis; alter database ${name} set role ${name}`);
  return url;
}

test('two servers start at once on an empty database, as an ordinary role and with only the required settings', async () => {
  const smtp = await startSmtpServer();
  const settings = buildRequiredSettings(await createUnprivilegedDatabase(), smtp.url);

  const [first, second] = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);

  await first.call(registerAccount, { body: { email: 'anna@example.test', password: 'tre gatti sul tetto' } });
  await pollValue(() => smtp.acceptedMails).toHaveLength(1);
  expect(await second.call(searchProperties, { body: { filters: { text: 'città' } } })).toMatchObject({ total: 0 });
});

test('one message names every missing or weak setting', async () => {
  const { message } = await startServerProcess({
    ...buildRequiredSettings('', ''),
    PUBLIC_URL: 'http://aste.example',
    APP_SECRET: 'short',
    TRUSTED_PROXIES: 'everyone',
  }).catch((error) => error);

  expect(message.split('\n').map((line) => line.split(':')[0].trim())).toEqual([
    'Missing or invalid settings',
    ...['DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'TRUSTED_PROXIES', ''],
  ]);
});

test("a URL without a user gets the operating system's user when USER is unset", () => {
  const { user } = pg.defaults;
  onTestFinished(() => {
    pg.defaults.user = user;
    vi.unstubAllEnvs();
  });
  // pg reads USER once, when it loads.
  pg.defaults.user = undefined;
  vi.stubEnv('PGUSER', undefined);

  expect(new pg.Client(addDefaultRole('postgresql:///aste?host=/tmp')).user).toBe(userInfo().username);
});

test('metrics are served on their own port only', async () => {
  const server = await (await createDeployment()).startServer({ METRICS_PORT: '0' });
  const [metricsUrl] = /http:\/\/127\.0\.0\.1:\d+\/metrics/.exec(server.logMessages.join(' '));
  await server.call(searchProperties);

  const metrics = await (await fetch(metricsUrl)).text();

  expect(metrics).toContain('_count{method="POST",route="/api/v1/search_properties",status="200"} 1');
  expect(metrics).toContain('aste_failed_mails 0');
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('aste_failed_mails');
});
