import { createDatabase, createPool } from '../../src/db/database.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { openJobQueue } from '../../src/jobs.ts';
import { createLogger } from '../../src/logger.ts';
import { loadEnvironmentFile } from '../../src/run-entry-point.ts';
import { createTestDatabase } from './test-database.ts';

/** Creates the migrated template that each test database copies, and returns the function that drops it. */
export default async function createTemplateDatabase() {
  loadEnvironmentFile();
  const template = await createTestDatabase('template0');
  const db = createDatabase(createPool(template.url, createLogger('silent')));
  try {
    await migrateDatabase(db);
    // Opening the queue installs its schema.
    const queue = await openJobQueue(template.url, createLogger('silent'));
    await queue.stop();
  } catch (error) {
    await template.drop();
    throw error;
  } finally {
    await db.destroy();
  }
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
