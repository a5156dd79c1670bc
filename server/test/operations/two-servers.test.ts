import { logIn } from '@aste/domain/api/auth';
import { searchProperties } from '@aste/domain/api/search';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runOnServer, runStatement } from '../../../dev/database-server.ts';
import { FREQUENT_REQUEST_COUNT } from '../../src/search/search-cache.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createDeployment, saveSearches } from './deployment.ts';

const cleanups = new AsyncDisposableStack();
let deployment;
let servers;

/** Creates a database with only PostGIS in it, whose sessions have just the privileges of its owner. */
async function createUnprivilegedDatabase() {
  const { name, url, drop } = await createTestDatabase('template0');
  await runOnServer(url, `create role ${name}; alter database ${name} owner to ${name}`);
  await runStatement(url, `create extension postgis; alter database ${name} set role ${name}`);
  return { name, url, drop: () => drop().then(() => runOnServer(url, `drop role ${name}`)) };
}

// This also shows that two servers can migrate an empty database at once, as an ordinary role.
beforeAll(async () => {
  deployment = await createDeployment({
    database: await createUnprivilegedDatabase(),
    serverSettings: [{ METRICS_PORT: '0' }, {}],
    addCleanup: (cleanup) => cleanups.defer(cleanup),
  });
  servers = deployment.servers;
});
afterAll(() => cleanups.disposeAsync());

test('two servers that both take an alert job send one mail', async () => {
  const { queue, addUser, addLot, waitForJob, listAlertNames } = deployment;
  await saveSearches(await addUser(), ['A']);
  await addLot();

  const jobIds = [await queue.send('send-alerts'), await queue.send('send-alerts')];
  await Promise.all(jobIds.map(waitForJob));

  expect(listAlertNames()).toEqual(['A']);
});

test('concurrent wrong passwords on both servers count towards one limit', async () => {
  const body = { email: 'anna@example.test', password: 'incorrect' };

  const responses = await Promise.all(
    Array.from({ length: 14 }, (_, index) => servers[index % 2].send(logIn, { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('both servers show a change at once, although each has cached the search', async () => {
  const body = { filters: { price_min: 900_000 } };
  const readTotals = () =>
    Promise.all(servers.map(async (server) => (await server.call(searchProperties, { body })).total));
  for (let requestCount = 0; requestCount <= FREQUENT_REQUEST_COUNT; requestCount++) await readTotals();

  await deployment.addLot({ starting_price_eur: 950_000 });

  expect(await readTotals()).toEqual([1, 1]);
});

test('every scheduled job completes', async () => {
  const { queue, waitForJob } = deployment;

  const jobNames = (await queue.getSchedules()).map(({ name }) => name).sort();
  await Promise.all(jobNames.map(async (name) => waitForJob(await queue.send(name))));

  expect(jobNames).toEqual([
    'fetch-photos',
    'import-sources',
    'prune-records',
    'refresh-search-entries',
    'send-alerts',
  ]);
});

test('metrics are served on their own port only', async () => {
  const [{ url, logMessages }] = servers;
  const [metricsUrl] = /http:\/\/127\.0\.0\.1:\d+\/metrics/.exec(logMessages.join(' '));
  await fetch(`${url}/livez`);

  const metrics = await (await fetch(metricsUrl)).text();

  expect(metrics).toContain('_count{method="GET",route="/livez",status="200"} 1');
  expect(metrics).toContain('aste_failed_mails 0');
  expect(await (await fetch(`${url}/metrics`)).text()).not.toContain('aste_failed_mails');
});
