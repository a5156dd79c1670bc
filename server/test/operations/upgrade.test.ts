import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exportAccount } from '@aste/domain/api/account-settings';
import { refreshSession } from '@aste/domain/api/auth';
import { searchProperties } from '@aste/domain/api/search';
import { listSessions } from '@aste/domain/api/sessions';
import { expect, onTestFinished, test } from 'vitest';
import { runStatement } from '../../../dev/database-server.ts';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createDatabase, createPool } from '../../src/db/database.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../src/db/migrate.ts';
import { createLogger } from '../../src/logger.ts';
import { findDuplicates } from '../../src/staff/catalogue/find-duplicates.ts';
import { selectInbox } from '../../src/staff/inbox/select-inbox.ts';
import { createTemporaryDirectory } from '../import/import-context.ts';
import { createTestContext } from '../support/test-context.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createUserClient } from '../support/users.ts';

const LAST_MIGRATION_OF_RELEASE_1 = 6;

async function copyMigrations(lastNumber = Infinity) {
  const directory = await createTemporaryDirectory();
  const filter = (source) => source === MIGRATIONS_DIRECTORY || parseInt(path.basename(source)) <= lastNumber;
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true, filter });
  return directory;
}

/** Returns a filled database of release 1. `upgrade` applies every later migration, and then `nextMigration`. */
async function createReleasedDatabase() {
  const { url, drop } = await createTestDatabase('template0');
  const db = createDatabase(createPool(url, createLogger('silent')));
  onTestFinished(() => db.destroy().then(drop));
  await migrateDatabase(db, await copyMigrations(LAST_MIGRATION_OF_RELEASE_1));
  await runStatement(url, await readFile(path.join(import.meta.dirname, 'fixtures/release-1.sql'), 'utf8'));

  async function upgrade(nextMigration) {
    const directory = await copyMigrations();
    await writeFile(path.join(directory, '999-next.sql'), nextMigration);
    return migrateDatabase(db, directory);
  }
  return { url, db, upgrade };
}

test('the data of release 1 is served after an upgrade', async () => {
  const { url, upgrade } = await createReleasedDatabase();

  expect(await upgrade('alter table search_entry add column floor integer')).toContain('999-next');

  const server = await createTestContext({ sharedDatabaseUrl: url });
  expect((await server.call(searchProperties)).items).toMatchObject([{ starting_price_eur: 135_000.5 }]);
  expect(await createUserClient(server.url, { access_token: 'release-1-token' }).call(exportAccount)).toMatchObject({
    favourites: [{ property: { title: 'Trilocale a Monza' } }],
    saved_searches: [{ name: 'Tutte' }],
    contact_requests: [{ replies: [{ message: 'La richiamiamo.' }] }],
  });
  expect(await runAlerts(server.services)).toMatchObject({ sent: 1 });
});

test('a session of release 1 can be refreshed and listed after an upgrade', async () => {
  const { url, db } = await createReleasedDatabase();
  await runStatement(
    url,
    `insert into session_token select sha256('release-1-refresh'), id, 'refresh', '2027-04-05Z' from session`,
  );

  await migrateDatabase(db);

  const server = await createTestContext({ sharedDatabaseUrl: url });
  const session = await server.call(refreshSession, { body: { refresh_token: 'release-1-refresh' } });
  expect((await createUserClient(server.url, session).call(listSessions)).items).toMatchObject([
    { is_current: true, client: null, created_at: '2027-01-05T00:00:00.000Z' },
  ]);
});

test('a request of release 1 is listed by the time of its last reply', async () => {
  const { db } = await createReleasedDatabase();

  await migrateDatabase(db);

  expect(await selectInbox(db).execute()).toMatchObject([
    { status: 'sent', last_message_at: '2027-01-12T00:00:00.000Z' },
  ]);
});

test('the duplicates among the lots of release 1 are suggested right after an upgrade', async () => {
  const { url, db } = await createReleasedDatabase();
  await runStatement(
    url,
    `create temporary table lot_copy as table property;
    create temporary table entry_copy as table search_entry;
    update lot_copy set id = gen_random_uuid();
    update entry_copy set property_id = (select id from lot_copy);
    insert into property table lot_copy;
    insert into search_entry table entry_copy`,
  );

  await migrateDatabase(db);

  expect((await findDuplicates(db, { page: 1, per_page: 10 })).total).toBe(1);
});

test('a migration that fails halfway changes nothing', async () => {
  const { db, upgrade } = await createReleasedDatabase();

  await expect(upgrade('delete from favourite; select 1 / 0')).rejects.toThrow('division by zero');

  expect(await db.selectFrom('favourite').selectAll().execute()).toHaveLength(1);
});
