import { userInfo } from 'node:os';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addDefaultRole } from '../../src/db/database-url.ts';
import { buildSite, parseSettings, settingsSchema } from '../../src/settings.ts';
import { buildRequiredSettings, startServerProcess } from './server-process.ts';

function parseEnvironment(overrides) {
  return parseSettings(settingsSchema, {
    ...buildRequiredSettings('postgresql://localhost/aste', 'smtp://localhost'),
    ...overrides,
  });
}

test('the server stops with one message that names every missing or weak setting', async () => {
  const settings = {
    ...buildRequiredSettings('', ''),
    PUBLIC_URL: 'http://aste.example',
    APP_SECRET: 'short',
    TRUSTED_PROXIES: 'everyone',
  };

  const { message } = await startServerProcess(settings, onTestFinished).catch((error) => error);

  expect(
    message
      .trim()
      .split('\n')
      .map((line) => line.split(':')[0].trim()),
  ).toEqual(['Missing or invalid settings', 'DATABASE_URL', 'PUBLIC_URL', 'APP_SECRET', 'SMTP_URL', 'TRUSTED_PROXIES']);
});

test("the operator's contact defaults to the sender's address", () => {
  const { operator } = buildSite(parseEnvironment());

  expect(operator).toEqual({ name: 'Aste', email: 'avvisi@example.test' });
});

test.each([
  ['DATABASE_URL', 'postgresql://[broken/aste'],
  ['DATABASE_URL', 'postgresql://db.example.test/aste'],
  ['DATABASE_URL', 'postgresql:///aste?host=db.example.test'],
  ['APP_SECRET', 'secret'],
  ['SMTP_URL', 'mail.aste.example:587'],
  ['MAIL_FROM', 'Aste'],
])('%s=%s is refused', (name, value) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(`${name}: Expected`);
});

test.each([
  'postgresql://db.example.test/aste?sslmode=verify-full',
  'postgresql://db.example.test/aste?sslmode=disable',
  'postgresql://[::1]/aste',
  'postgresql://aste@/aste?host=/var/run/postgresql',
])('DATABASE_URL=%s is accepted', (databaseUrl) => {
  expect(parseEnvironment({ DATABASE_URL: databaseUrl }).DATABASE_URL).toBe(databaseUrl);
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
