import { randomBytes } from 'node:crypto';
import { getDevelopmentDatabaseUrl, replaceDatabaseName, runOnServer } from '../../../dev/database-server.ts';

/** Creates a throwaway database, by default as a copy of the migrated template of this test run. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const serverUrl = getDevelopmentDatabaseUrl(process.env);
  const name = `aste_test_${randomBytes(6).toString('hex')}`;
  await runOnServer(serverUrl, `create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runOnServer(serverUrl, `drop database ${name} with (force)`),
  };
}
