import { logIn } from '@aste/domain/api/auth';
import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { MIN_REQUEST_COUNT } from '../../src/search/search-cache.ts';
import { createDeployment, saveSearches } from './deployment.ts';

async function startTwoServers() {
  const deployment = await createDeployment();
  return { ...deployment, servers: await Promise.all([deployment.startServer(), deployment.startServer()]) };
}

test('two servers that both take an alert job send one mail', async () => {
  const { servers, queue, addUser, addLot, waitForJob, listAlertNames } = await startTwoServers();
  await saveSearches(await addUser(servers[0]), ['A']);
  await addLot();

  const jobIds = [await queue.send('send-alerts'), await queue.send('send-alerts')];
  await Promise.all(jobIds.map(waitForJob));

  expect(listAlertNames()).toEqual(['A']);
});

test('wrong passwords on one server count towards the limit on the other', async () => {
  const { servers } = await startTwoServers();
  const body = { email: 'anna@example.test', password: 'wrong password' };
  for (let count = 0; count < 10; count++) await servers[0].send(logIn, { body });

  expect((await servers[1].send(logIn, { body })).status).toBe(429);
});

test('both servers show a change at once, although each has cached the search', async () => {
  const { servers, addLot } = await startTwoServers();
  const readTotals = () => Promise.all(servers.map(async (server) => (await server.call(searchProperties)).total));
  for (let count = 0; count <= MIN_REQUEST_COUNT; count++) await readTotals();

  await addLot();

  expect(await readTotals()).toEqual([1, 1]);
});
