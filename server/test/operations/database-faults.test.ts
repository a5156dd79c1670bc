import { registerAccount } from '@aste/domain/api/auth';
import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import { searchProperties } from '@aste/domain/api/search';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { runOnServer } from '../../../dev/database-server.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { MAX_WAITING_QUERIES } from '../../src/http/overload-hook.ts';
import { createLogger } from '../../src/logger.ts';
import { addLots } from '../support/add-lots.ts';
import { waitForBlockedQuery } from '../support/locks.ts';
import { createTestContext } from '../support/test-context.ts';
import { createDeployment, pollValue } from './deployment.ts';

const logger = createLogger('silent');

/** With `timeoutMs`, also waits for each connection to end. */
function terminateConnections({ url, name }, timeoutMs = 0) {
  return runOnServer(
    url,
    `select pg_terminate_backend(pid, ${timeoutMs}) from pg_stat_activity where datname = '${name}'`,
  );
}

test('connections cut under load give no error but 503, and lose no acknowledged write', async () => {
  const { database, db, addUser } = await createDeployment();
  const lots = await addLots({ db, now: () => new Date() }, Array(100).fill({}));
  const user = await addUser();
  const remainingLots = lots.entries();
  const statuses = new Set();
  const acknowledgedIds = [];

  async function runClient() {
    for (const [index, { id }] of remainingLots) {
      if (index % 20 === 10) await terminateConnections(database);
      const [write, read] = await Promise.all([
        user.send(addFavourite, { params: { id } }),
        user.send(searchProperties),
      ]);
      statuses.add(write.status).add(read.status);
      if (write.status < 300) acknowledgedIds.push(id);
    }
  }
  await Promise.all(Array.from({ length: 8 }, runClient));

  expect([...statuses].filter((status) => status >= 300 && status !== 503)).toEqual([]);
  expect(acknowledgedIds).not.toEqual([]);
  await pollValue(async () => (await user.call(listFavourites)).items.map(({ property }) => property.id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

test('the mail worker resumes after its connections were cut', async () => {
  const { database, smtp, servers } = await createDeployment();
  const body = { email: 'anna@example.test', password: 'tre gatti sul tetto' };

  await terminateConnections(database, 30_000);
  await pollValue(async () => (await servers[0].send(registerAccount, { body })).status).not.toBe(503);

  await pollValue(() => smtp.acceptedMails).toHaveLength(1);
});

test('a connection that is cut during a query gives a 503', async () => {
  const { db, send } = await createTestContext({ logger });

  const response = await db.transaction().execute(async (trx) => {
    await sql`lock table search_entry`.execute(trx);
    const pendingResponse = send(searchProperties);
    await waitForBlockedQuery(db);
    await sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
      db,
    );
    return pendingResponse;
  });

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('a statement over the timeout gives a 503', async () => {
  const { db, databaseUrl } = await createTestContext();
  const pool = createPool(databaseUrl, logger, 100);
  const server = await createTestContext({ sharedDatabaseUrl: databaseUrl, pool, db: createDatabase(pool), logger });

  const response = await db.transaction().execute(async (trx) => {
    await sql`lock table search_entry`.execute(trx);
    return server.send(searchProperties);
  });

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('a call is refused with a 503 and Retry-After while too many queries wait for a connection', async () => {
  const { services, send } = await createTestContext({ logger });
  const { pool } = services;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const waitingQueries = Promise.allSettled(Array.from({ length: MAX_WAITING_QUERIES }, () => pool.query('select')));
  onTestFinished(async () => {
    for (const client of clients) client.release();
    await waitingQueries;
  });

  const response = await send(searchProperties);

  expect(response.body).toMatchObject({ status: 503, code: 'overloaded' });
  expect(response.headers.get('retry-after')).toBe('5');
});
