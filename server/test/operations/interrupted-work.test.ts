import path from 'node:path';
import { searchProperties } from '@aste/domain/api/search';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { saveSource } from '../../src/import/sources.ts';
import { createRows, formatCsv, writeTemporaryFile } from '../import/import-context.ts';
import { waitForBlockedQuery } from '../support/locks.ts';
import { createDeployment, pollValue, saveSearches } from './deployment.ts';

const SEARCH_NAMES = [...'ABCDEFGHIJ'];
const MAILS_IN_FLIGHT = 4;

/** Starts an alert run, and returns when the SMTP server has its first mails but has not yet answered. */
async function startStalledAlertRun() {
  const deployment = await createDeployment();
  const [server] = deployment.servers;
  await saveSearches(await deployment.addUser(), SEARCH_NAMES);
  await deployment.addLot();
  const gate = Promise.withResolvers();
  deployment.smtp.replyGate = gate.promise;
  const jobId = await deployment.queue.send('send-alerts');
  await pollValue(deployment.listAlertNames).toHaveLength(MAILS_IN_FLIGHT);
  return { ...deployment, server, jobId, releaseReplies: gate.resolve };
}

test('after a kill during the alert run every alert arrives, and only those in flight arrive twice', async () => {
  const { server, jobId, releaseReplies, expireHeartbeats, startServer, waitForJob, listAlertNames } =
    await startStalledAlertRun();
  const namesInFlight = listAlertNames();

  await server.kill('SIGKILL');
  releaseReplies();
  await expireHeartbeats();
  await startServer();
  await waitForJob(jobId);

  expect(listAlertNames()).toEqual([...SEARCH_NAMES, ...namesInFlight].sort());
});

test('after a restart during the alert run every alert arrives once', async () => {
  const { server, jobId, releaseReplies, startServer, waitForJob, listAlertNames } = await startStalledAlertRun();

  const exitCode = server.kill('SIGTERM');
  await pollValue(() => server.logMessages).toContain('Shutting down');
  releaseReplies();
  await exitCode;
  expect(listAlertNames()).toHaveLength(MAILS_IN_FLIGHT);
  await startServer();
  await waitForJob(jobId);

  expect(listAlertNames()).toEqual(SEARCH_NAMES);
});

test('a kill during the daily import changes nothing, and the next server loads the file', async () => {
  const { db, queue, servers, startServer, expireHeartbeats, waitForJob } = await createDeployment();
  const listLots = () => db.selectFrom('property').select('id').execute();
  const filePath = await writeTemporaryFile('lots.csv', formatCsv(createRows(3)), new Date('2020-01-01'));
  await saveSource(db, 'portal', { location: path.dirname(filePath) });

  const jobId = await db.transaction().execute(async (trx) => {
    // The import blocks on this table in its last stage.
    await sql`lock table catalogue_change in share mode`.execute(trx);
    const id = await queue.send('import-sources');
    await waitForBlockedQuery(db);
    await servers[0].kill('SIGKILL');
    return id;
  });
  expect(await listLots()).toEqual([]);
  await expireHeartbeats();
  await startServer();
  await waitForJob(jobId);

  expect(await listLots()).toHaveLength(3);
});

test('a server answers the request in progress before it exits, also after a second signal', async () => {
  const { db, servers } = await createDeployment();
  const [server] = servers;

  const { response, exitCode } = await db.transaction().execute(async (trx) => {
    await sql`lock table search_entry`.execute(trx);
    const response = server.send(searchProperties);
    await waitForBlockedQuery(db);
    void server.kill('SIGTERM');
    await pollValue(() => server.logMessages).toContain('Shutting down');
    return { response, exitCode: server.kill('SIGTERM') };
  });

  expect((await response).status).toBe(200);
  expect(await exitCode).toBe(0);
});
