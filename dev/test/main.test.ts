import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { createTestDatabase } from '@aste/server/test/support/test-database';
import { beforeAll, expect, test } from 'vitest';
import { DEMO_USER } from '../demo-user.ts';
import { DEMO_CODE_PATH, DEMO_STAFF } from '../staff/demo-staff.ts';

const START_TIMEOUT_MS = 600_000;

let appUrl: string;

async function readAppUrl(output) {
  for await (const line of createInterface(output)) {
    const url = /App +(http\S+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('dev/main.ts ended without printing the address of the app');
}

async function postJson(path: string, body: object) {
  const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
  return (await fetch(`${appUrl}/api/v1${path}`, request)).json();
}

beforeAll(async () => {
  const database = await createTestDatabase();
  const child = spawn(process.execPath, [`${import.meta.dirname}/../main.ts`], {
    env: { ...process.env, NODE_ENV: 'development', DATABASE_URL: database.url, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: START_TIMEOUT_MS,
  });
  const exited = once(child, 'exit');
  appUrl = await readAppUrl(child.stdout).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return async () => {
    child.kill();
    await exited;
    await database.drop();
  };
}, START_TIMEOUT_MS);

test("a deep link gets the app's page and script", async () => {
  const page = await (await fetch(`${appUrl}/property/1`)).text();

  const script = await fetch(appUrl + /<script src="([^"]+\.bundle[^"]*)"/.exec(page)![1]);

  expect(await script.text()).toContain('/search_properties');
});

test('the API on the same origin serves about 20,000 upcoming lots', async () => {
  const { total } = await postJson('/search_properties', {});

  expect(Math.abs(total - 20_000)).toBeLessThan(3000);
});

test('the catalogue is marked as demo data', async () => {
  expect(await (await fetch(`${appUrl}/api/v1/client_config`)).json()).toMatchObject({ is_demo: true });
});

test('the demo user can sign in', async () => {
  expect(await postJson('/auth/login', DEMO_USER)).toHaveProperty('access_token');
});

test('the demo admin signs in with the code from the development page', async () => {
  const code = await (await fetch(appUrl + DEMO_CODE_PATH)).text();

  expect(await postJson('/staff/auth/login', { ...DEMO_STAFF, code })).toMatchObject({ role: 'admin' });
});

test('the back office is served on the same origin', async () => {
  expect(await (await fetch(`${appUrl}/staff/lots`)).text()).toContain('/staff/src/main.tsx');
});
