import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildUpcomingCondition } from '../search/match-condition.ts';
import type { Services } from '../services.ts';
import { rebuildSearchEntries } from './search-entries.ts';

/** Makes catalogue writers take turns. Call it first in a transaction that changes lots or auctions; readers never wait. */
export async function lockCatalogue(trx: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('catalogue'))`.execute(trx);
}

/** Exposes changes to the given lots to searches and to the alert job. Call it last in the transaction that made them. */
export async function publishCatalogueChanges(
  trx: Database,
  propertyIds: readonly string[],
  { now, shouldAlert }: { now: Date; shouldAlert: boolean },
): Promise<void> {
  await sql`
    insert into catalogue_change (property_id, should_alert, changed_at, previous_entry)
    select changed_id, ${shouldAlert}, ${now}, entry
    from unnest(${propertyIds}::uuid[]) changed_id
    left join search_entry entry on entry.property_id = changed_id and ${buildUpcomingCondition(now)}`.execute(trx);
  await rebuildSearchEntries(trx, propertyIds, now);
}

/** Archives the sales that have ended, and redacts the lots that left the market three months ago. */
export async function refreshStaleSearchEntries({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    const { rows } = await sql<{ property_id: string }>`
      select property_id from search_entry where stale_at <= ${now()}`.execute(trx);
    await rebuildSearchEntries(
      trx,
      rows.map((row) => row.property_id),
      now(),
    );
  });
}
