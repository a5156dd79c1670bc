import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refreshStaleSearchEntries } from '../../src/catalogue/publish.ts';
import { createTestContext } from '../support/test-context.ts';

test('the hourly refresh vacuums the search table, even when no entry is stale', async () => {
  const { services, db } = await createTestContext();

  await refreshStaleSearchEntries(services);

  const { rows } = await sql`select vacuum_count from pg_stat_user_tables where relname = 'search_entry_live'`.execute(
    db,
  );
  expect(rows).toEqual([{ vacuum_count: 1 }]);
});
