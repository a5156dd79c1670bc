import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { exportAccount } from '@aste/domain/api/account-settings';
import { getProperty } from '@aste/domain/api/catalogue';
import { addFavourite } from '@aste/domain/api/favourites';
import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { expect, onTestFinished, test } from 'vitest';
import { runAlerts } from '../../src/alerts/run-alerts.ts';
import { createAlertContext } from '../alerts/alert-context.ts';
import { createTemporaryDirectory } from '../import/import-context.ts';
import { createTestContext } from '../support/test-context.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { createUserClient } from '../support/users.ts';

const runCommand = promisify(execFile);

/** Runs the commands of docs/operating.md, and returns the URL of the restored database. */
async function backUpAndRestore(databaseUrl) {
  const dumpPath = path.join(await createTemporaryDirectory(), 'aste.dump');
  const target = await createTestDatabase('template0');
  onTestFinished(target.drop);
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  await runCommand('pg_restore', ['--single-transaction', `--dbname=${target.url}`, dumpPath]);
  return target.url;
}

test('a restored backup gives the same answers and sends the same alerts', async () => {
  const original = await createAlertContext();
  await original.putSearch({ filters: { text: 'citta' } });
  const [{ id }] = await original.addLots([{ title: 'Attico in città', lng: 9.27, lat: 45.58 }, { city: 'Roma' }]);
  await original.user.call(addFavourite, { params: { id } });

  async function readAnswers({ url, services }) {
    const { call } = createUserClient(url, original.user.session);
    return {
      search: await call(searchProperties, { body: { filters: { text: 'citta' } } }),
      map: await call(getMapPoints, { body: { bbox: [9, 45, 10, 46] } }),
      lot: await call(getProperty, { params: { id } }),
      account: await call(exportAccount),
      alerts: await runAlerts(services),
    };
  }
  const restored = await createTestContext({ sharedDatabaseUrl: await backUpAndRestore(original.databaseUrl) });

  const expectedAnswers = await readAnswers(original);
  expect(expectedAnswers).toMatchObject({ search: { total: 1 }, alerts: { sent: 1 } });
  expect(await readAnswers(restored)).toEqual(expectedAnswers);
});
