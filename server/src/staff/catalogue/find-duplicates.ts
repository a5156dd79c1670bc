import type { PageQuery } from '@aste/domain/api/staff/common';
import type { DuplicatePair } from '@aste/domain/api/staff/duplicates';
import { sql } from 'kysely';
import { findProperties } from '../../catalogue/find-properties.ts';
import type { Database } from '../../db/database.ts';
import { getOffset } from '../read-page.ts';

/** Groups the lots of a case, unless each has a whole reference that differs from the others'. */
const SAME_CASE_GROUPS = sql`
  select array(
    select id from property
    where town_code = lot_reference.town_code and case_number = lot_reference.case_number and deleted_at is null
  ) as lot_ids
  from (
    select town_code, case_number, count(*) as lot_count, case_year is null or lot_number is null as is_incomplete
    from property where case_number is not null
    group by town_code, case_number, case_year, lot_number
  ) lot_reference
  group by town_code, case_number
  having max(lot_count) > 1 or (count(*) > 1 and bool_or(is_incomplete))`;

/** Groups the lots with one town, price and sale day. Each day is grouped on its own, which fits in memory. */
const SAME_PRICE_GROUPS = sql`
  select lot_ids
  from (select min(auction_at), max(auction_at) from search_entry where is_live) live
  cross join generate_series(get_rome_day(live.min)::timestamp, get_rome_day(live.max), '1 day') day
  cross join lateral (
    select array_agg(property_id) as lot_ids from search_entry
    where auction_at >= day at time zone 'Europe/Rome' and auction_at < (day + '1 day') at time zone 'Europe/Rome'
    group by starting_price_eur, town_code having count(*) > 1
  ) same_price`;

/**
 * Pairs an upcoming lot with another in its town that has the same case, or the same price and sale day. No known
 * part of their references may differ, and no source may list both for one day, which would make them two lots.
 */
const LIKELY_PAIRS = sql<{ ids: string[] }>`
  with similar_lots as materialized (${SAME_CASE_GROUPS} union all ${SAME_PRICE_GROUPS}),
  candidate as materialized (
    select lot_id, other_id from similar_lots, unnest(lot_ids) lot_id, unnest(lot_ids) other_id
    -- With EXISTS, the planner would hash every upcoming lot to test these few.
    where lot_id <> other_id and (select is_live from search_entry where property_id = lot_id)
      -- A source that lists all of them for one day, such as a row of garages, rules out every pair.
      and not exists (
        select from auction where property_id = any(lot_ids) and first_run_id is not null
        group by source_id, get_rome_day(auction_at) having count(distinct property_id) = cardinality(lot_ids)
      )
  )
  select distinct array[least(lot_id, other_id), greatest(lot_id, other_id)] as ids
  from candidate
  where (
      select (lot.court, lot.case_number, lot.case_year, lot.lot_number, lot.category)
        = (other.court, other.case_number, other.case_year, other.lot_number, other.category)
      from property lot, property other where lot.id = lot_id and other.id = other_id
    ) is not false
    and not exists (
      select from auction own join auction others using (source_id)
      where own.property_id = lot_id and others.property_id = other_id
        and get_rome_day(own.auction_at) = get_rome_day(others.auction_at)
        and own.first_run_id is not null and others.first_run_id is not null
    )
    and not exists (
      select from distinct_lot_pair where (first_id, second_id) in ((lot_id, other_id), (other_id, lot_id))
    )
  order by ids`;

export async function findDuplicates(
  db: Database,
  query: PageQuery,
): Promise<{ items: DuplicatePair[]; total: number }> {
  const { rows } = await LIKELY_PAIRS.execute(db);
  const pairs = rows.slice(getOffset(query), getOffset(query) + query.per_page);
  const propertyIds = pairs.flatMap((pair) => pair.ids);
  const sources = await db
    .selectFrom('auction')
    .innerJoin('source', 'source.id', 'source_id')
    .select(['property_id', 'name'])
    .distinct()
    .where('property_id', '=', sql<string>`any(${propertyIds})`)
    .execute();
  const lots = (await findProperties(db, propertyIds))
    .map((lot) => ({
      ...lot,
      source_names: sources.filter((source) => source.property_id === lot.id).map((source) => source.name),
    }))
    .toSorted((first, second) => first.created_at.localeCompare(second.created_at));
  return {
    items: pairs.map(({ ids }) => ({ id: ids.join(), lots: lots.filter((lot) => ids.includes(lot.id)) })),
    total: rows.length,
  };
}
