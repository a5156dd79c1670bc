import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import { searchProperties } from '@aste/domain/api/search';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { runOnServer } from '../../../dev/database-server.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { MAX_WAITING_QUERIES } from '../../src/http/overload-hook.ts';
import { createLogger } from '../../src/logger.ts';
import { addLots } from '../support/add-lots.ts';
import { createTestContext } from '../support/test-context.ts';
import { createDeployment, pollValue } from './deployment.ts';

const logger = createLogger('silent');

function terminateConnections({ url, name }) {
  return runOnServer(url, `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
}

test('connections cut under load give 503s and lose no acknowledged write', async () => {
  const { database, db, startServer, addUser } = await createDeployment();
  const lots = await addLots({ db, now: () => new Date() }, Array(200).fill({}));
  const user = await addUser(await startServer());
  const remainingLots = lots.entries();
  const statuses = new Set();
  const acknowledgedIds = [];

  async function runClient() {
    for (const [index, { id }] of remainingLots) {
      if (index % 30 === 15) await terminateConnections(database);
      const [write, read] = await Promise.all([
        user.send(addFavourite, { params: { id } }),
        user.send(searchProperties),
      ]);
      statuses.add(write.status).add(read.status);
      if (write.status < 300) acknowledgedIds.push(id);
    }
  }
  await Promise.all(Array.from({ length: 8 }, runClient));

  expect([...statuses].filter((status) => status >= 300)).toEqual([503]);
  await pollValue(async () => (await user.call(listFavourites)).items.map(({ property }) => property.id)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
});

test('the mail worker resumes after its connections were cut', async () => {
  const { database, smtp, startServer, addUser } = await createDeployment();
  const server = await startServer();

  await terminateConnections(database);
  await addUser(server);

  expect(smtp.acceptedMails).toHaveLength(1);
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
