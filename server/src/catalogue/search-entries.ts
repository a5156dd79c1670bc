import { SUBTYPE_LABELS } from '@aste/domain/labels';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { deferIndexes } from '../db/defer-indexes.ts';

const ENTRY_COLUMNS = sql`
  property_id, auction_id, auction_at, ends_at, created_at, starting_price_eur, lowest_offer_eur,
  appraisal_ratio, price_per_m2, is_live, is_redacted, stale_at, has_exact_position, lng, lat, location, mercator,
  region_code, province, town_code, category, subtype, occupancy, court, area_m2, is_whole_ownership, words`;

export const MIN_BULK_LOAD_LOT_COUNT = 5000;

async function isCatalogueEmpty(trx: Database): Promise<boolean> {
  const { rows } = await sql`select from search_entry limit 1`.execute(trx);
  return rows.length === 0;
}

/** Rewrites the search_entry rows of the given lots as of `now`. The caller holds the catalogue lock. */
export async function rebuildSearchEntries(trx: Database, propertyIds: readonly string[], now: Date): Promise<void> {
  // A bulk load makes searches wait, which is acceptable only while they have nothing to find.
  const isBulkLoad = propertyIds.length >= MIN_BULK_LOAD_LOT_COUNT && (await isCatalogueEmpty(trx));
  await sql`delete from search_entry where property_id in (select unnest(${propertyIds}::uuid[]))`.execute(trx);
  // Stemming many descriptions is worth a parallel plan, which CREATE TABLE AS can have and INSERT cannot.
  await sql`set local max_parallel_workers_per_gather = 1`.execute(trx);
  await sql`
    create temporary table new_entry (${ENTRY_COLUMNS}) as
    select
      property.id, auction.id, auction_at, ends_at, property.created_at,
      starting_price_eur, coalesce(minimum_offer_eur, starting_price_eur),
      coalesce(starting_price_eur / appraised_value_eur, 'Infinity'), coalesce(starting_price_eur / area_m2, 'Infinity'),
      is_live, is_redacted, case when is_live then archive_at when not is_redacted then redact_at end,
      has_exact_position, lng, lat, ST_Point(lng, lat, 4326)::geography, ST_Transform(ST_Point(lng, lat, 4326), 3857),
      region_code, province, town_code, category, subtype, occupancy, court, area_m2,
      right_sold is not distinct from 'whole',
      strip(to_tsvector('italian', normalize_search_text(concat_ws(' ',
        title, city, case_code, subtype_labels ->> 'it', subtype_labels ->> 'en',
        case when not is_redacted then description end
      )))) || array_to_tsvector(array_remove(array[case_number || '/' || case_year], null))
    from property
    -- The latest auction. A subquery with LIMIT would rule out the parallel plan.
    join auction on auction.property_id = property.id and not auction.is_duplicate and not exists (
      select from auction later
      where later.property_id = auction.property_id and not later.is_duplicate
        and (later.auction_at, later.round_index, later.id) > (auction.auction_at, auction.round_index, auction.id)
    )
    cross join lateral (
      select
        ${JSON.stringify(SUBTYPE_LABELS)}::jsonb -> subtype as subtype_labels,
        case when auction_has_time then auction_at
          else (auction_at at time zone 'Europe/Rome' + interval '1 day') at time zone 'Europe/Rome'
        end as ends_at
    ) sale
    cross join lateral (
      select
        -- The extra day keeps a cursor from before the sale valid.
        ends_at + interval '1 day' as archive_at,
        case when status in ('scheduled', 'suspended') then ends_at else least(ends_at, status_changed_at) end
          + interval '3 months' as redact_at
    ) deadlines
    cross join lateral (
      select status = 'scheduled' and archive_at > ${now} as is_live, redact_at <= ${now} as is_redacted
    ) state
    cross join lateral (select exact_lng is not null and not is_redacted as has_exact_position) accuracy
    cross join lateral (
      select
        case when has_exact_position then exact_lng else town_lng end as lng,
        case when has_exact_position then exact_lat else town_lat end as lat
    ) public_position
    where property.id = any(${propertyIds}) and property.deleted_at is null`.execute(trx);
  const insertEntries = (): Promise<unknown> =>
    sql`insert into search_entry (${ENTRY_COLUMNS}) select * from new_entry`.execute(trx);
  await (isBulkLoad ? deferIndexes(trx, 'search_entry', insertEntries) : insertEntries());
  await sql`drop table new_entry`.execute(trx);
}

/**
 * Marks pages as visible to all, without which an index-only scan also reads the table and takes twice as long.
 * A snapshot older than a change prevents that for its pages, and autovacuum does not return to them.
 */
export async function vacuumSearchEntries(db: Database): Promise<void> {
  // The searches that began before the change end during the first statement.
  await sql`analyze search_entry`.execute(db);
  await sql`vacuum search_entry`.execute(db);
}
