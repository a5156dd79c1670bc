import { sql } from 'kysely';
import { vi } from 'vitest';

/** Waits until a query on the database of `db` is waiting for a lock. */
export async function waitForBlockedQuery(db) {
  const blockedQueries = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await blockedQueries.execute(db)).rows.length > 0, { timeout: 60_000 });
}
