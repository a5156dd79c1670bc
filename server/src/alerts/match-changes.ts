import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { LATEST_CHANGE_ID } from '../saved-searches/saved-search-queries.ts';
import { buildOperandColumns, buildStoredMatchCondition, buildUpcomingCondition } from '../search/match-condition.ts';

/** The resolution of the grid that pairs drawn areas and radii with the lots near them. */
const CELLS_PER_DEGREE = sql.lit(4);
/** A user who edits or deletes a search waits for at most one batch. */
const SEARCH_BATCH_SIZE = 5000;

/**
 * Fills the temporary table claimed_change with the changes up to `lastChangeId` that can be announced: one row per
 * change and area key, with the current search_entry columns of its lot.
 */
async function claimChanges(connection: Database, lastChangeId: number, now: Date): Promise<void> {
  await sql`
    create temporary table claimed_change as
    with change as (
      select
        catalogue_change.id as change_id, should_alert, previous_entry, entry.*,
        lead(previous_entry, 1, entry) over (partition by entry.property_id order by catalogue_change.id) as next_entry
      from catalogue_change
      join search_entry entry on entry.property_id = catalogue_change.property_id and ${buildUpcomingCondition(now)}
      where catalogue_change.id <= ${lastChangeId}
    )
    select
      change.*, area_key,
      (previous_entry).auction_id is distinct from (next_entry).auction_id
        -- A price cut that a later change reverted is not announced.
        or (previous_entry).starting_price_eur > greatest((next_entry).starting_price_eur, starting_price_eur)
        as is_new_or_cheaper
    from change
    cross join unnest(array[
      town_code, province, region_code, floor(lng * ${CELLS_PER_DEGREE}) || ',' || floor(lat * ${CELLS_PER_DEGREE}), '*'
    ]) area_key
    where should_alert and (next_entry).auction_id is not null`.execute(connection);
}

/** Fills the temporary table active_search with one row per search and area key that its matches can have. */
async function loadActiveSearches(trx: Database, searchIds: string[]): Promise<void> {
  await sql`
    create temporary table active_search on commit drop as
    -- The lock keeps a search from being deleted or edited before its matches are stored.
    with search as (
      select id, baseline_change_id, ${buildOperandColumns(sql`criteria`)}
      from saved_search where alerts_on and id = any(${searchIds}) order by id for key share
    )
    select search.*, area_key collate "C" as area_key
    from search
    cross join unnest(case
      when place_codes is not null and near_point is null then place_codes
      when west is not null then array(
        select x || ',' || y
        from generate_series(floor(west * ${CELLS_PER_DEGREE})::int, floor(east * ${CELLS_PER_DEGREE})::int) x,
          generate_series(floor(south * ${CELLS_PER_DEGREE})::int, floor(north * ${CELLS_PER_DEGREE})::int) y
      )
      else array['*']
    end) area_key`.execute(trx);
}

/** A match that an earlier run left pending is mailed with today's round and price, so its record must hold those. */
async function refreshPendingMatches(trx: Database, searchIds: string[]): Promise<void> {
  await sql`
    update alert_match known
    set auction_id = entry.auction_id, starting_price_eur = entry.starting_price_eur
    from search_entry entry
    where saved_search_id = any(${searchIds}) and is_pending and entry.is_live and entry.property_id = known.property_id
      and (known.auction_id, known.starting_price_eur) <> (entry.auction_id, entry.starting_price_eur)`.execute(trx);
}

/** Area keys only select the pairs to test; the match condition decides. */
async function matchSearches(trx: Database, searchIds: string[]): Promise<void> {
  const matchesSearch = buildStoredMatchCondition('search');
  await sql`set local work_mem = '128MB'`.execute(trx);
  await loadActiveSearches(trx, searchIds);
  await refreshPendingMatches(trx, searchIds);
  await sql`analyze active_search (area_key)`.execute(trx);

  await sql`
    insert into alert_match as known (saved_search_id, property_id, auction_id, starting_price_eur)
    select distinct on (search.id, entry.property_id)
      search.id, entry.property_id, entry.auction_id, entry.starting_price_eur
    from active_search search
    join claimed_change entry using (area_key)
    where entry.change_id > search.baseline_change_id
      and ${matchesSearch}
      and (
        is_new_or_cheaper
        or (
          not exists (select from (select (previous_entry).*) entry where ${matchesSearch})
          and exists (select from (select (next_entry).*) entry where ${matchesSearch})
        )
      )
    on conflict (saved_search_id, property_id) do update
    set auction_id = excluded.auction_id, starting_price_eur = excluded.starting_price_eur, is_pending = true
    where known.auction_id <> excluded.auction_id or known.starting_price_eur > excluded.starting_price_eur
  `.execute(trx);
}

/**
 * Turns the catalogue changes since the last run into pending alert_match rows, in one transaction per batch of
 * searches. The changes are deleted last, so the run after an interrupted one matches them again, to the same rows.
 */
export async function matchCatalogueChanges(db: Database, now: Date, batchSize = SEARCH_BATCH_SIZE): Promise<void> {
  const { lastChangeId } = await db.selectNoFrom(LATEST_CHANGE_ID.as('lastChangeId')).executeTakeFirstOrThrow();
  const searches = await db
    .selectFrom('saved_search')
    .select('id')
    .where('alerts_on', '=', true)
    .orderBy('id')
    .execute();
  const searchIds = searches.map((search) => search.id);

  await db.connection().execute(async (connection) => {
    await claimChanges(connection, lastChangeId, now);
    try {
      await sql`analyze claimed_change (area_key)`.execute(connection);
      for (let start = 0; start < searchIds.length; start += batchSize) {
        await connection.transaction().execute((trx) => matchSearches(trx, searchIds.slice(start, start + batchSize)));
      }
    } finally {
      await sql`drop table claimed_change`.execute(connection);
    }
  });
  await sql`delete from catalogue_change where id <= ${lastChangeId}`.execute(db);
}
