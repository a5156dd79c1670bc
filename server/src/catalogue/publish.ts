import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { buildUpcomingCondition } from '../search/match-condition.ts';
import type { Services } from '../services.ts';
import { rebuildSearchEntries, vacuumSearchEntries } from './search-entries.ts';

/** Makes catalogue writers take turns. Call it first in a transaction that changes lots or auctions. */
export async function lockCatalogue(trx: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('catalogue'))`.execute(trx);
}

/** Like lockCatalogue, but returns false instead of waiting. */
export async function tryLockCatalogue(trx: Database): Promise<boolean> {
  const { rows } = await sql`select where pg_try_advisory_xact_lock(hashtext('catalogue'))`.execute(trx);
  return rows.length > 0;
}

/**
 * A merged lot can have one round from several sources. Shows one record of each sale day: a staff correction, else
 * one that its source still lists, else one with news of the sale, else the one already shown.
 */
async function hideDuplicateRounds(trx: Database, propertyIds: readonly string[]): Promise<void> {
  const merges = await trx
    .selectFrom('property')
    .select('merged_into_id')
    .where('merged_into_id', 'is not', null)
    .execute();
  const mergeTargetIds = new Set(merges.map((merge) => merge.merged_into_id));
  const mergedIds = propertyIds.filter((id) => mergeTargetIds.has(id));
  if (mergedIds.length === 0) return;
  await sql`
    update auction set is_duplicate = ranked.rank > 1
    from (
      select id, row_number() over (
        partition by property_id, get_rome_day(auction_at)
        order by corrected_fields = '{}', is_withdrawn_for_absence, status = 'scheduled', is_duplicate, id
      ) as rank
      from auction where property_id = any(${mergedIds})
    ) ranked
    where auction.id = ranked.id`.execute(trx);
}

async function rebuildDerivedRows(trx: Database, propertyIds: readonly string[], now: Date): Promise<void> {
  await rebuildSearchEntries(trx, propertyIds, now);
  await sql`select update_likely_duplicates(${propertyIds})`.execute(trx);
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
  await hideDuplicateRounds(trx, propertyIds);
  await rebuildDerivedRows(trx, propertyIds, now);
}

/** Archives the sales that have ended, redacts the lots that left the market three months ago, and vacuums. */
export async function refreshStaleSearchEntries({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await lockCatalogue(trx);
    const { rows } = await sql<{ property_id: string }>`
      select property_id from search_entry where stale_at <= ${now()}`.execute(trx);
    await rebuildDerivedRows(
      trx,
      rows.map((row) => row.property_id),
      now(),
    );
  });
  await vacuumSearchEntries(db);
}
