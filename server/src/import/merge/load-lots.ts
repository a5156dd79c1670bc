import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ImportContext } from '../import-context.ts';
import type { Listing, LotFacts } from '../listing.ts';
import { LOT_COLUMNS, SALE_COLUMNS } from './fact-columns.ts';
import type { Lot } from './lot.ts';

export type ListingKey = Pick<Listing, 'source_key'> & Pick<LotFacts, 'town_code' | 'case_number' | 'case_year'>;

/** Returns the ids of this source's lots that have one of the listings' ids, or share a town and case with one. */
export async function findRelatedPropertyIds(
  { trx, sourceId }: ImportContext,
  listings: ListingKey[],
): Promise<string[]> {
  const keys = JSON.stringify(listings, ['source_key', 'town_code', 'case_number', 'case_year']);
  // Lateral look-ups use the indexes even while a first load makes the table statistics wrong.
  const { rows } = await sql<{ id: string }>`
    with listed as (
      select * from json_to_recordset(${keys})
        listed (source_key text, town_code text, case_number text, case_year integer)
    )
    select related.id from listed cross join lateral (
      select property_id as id from auction where source_id = ${sourceId} and source_key = listed.source_key offset 0
    ) related
    union
    select related.id from (select distinct town_code, case_number, case_year from listed) court_case cross join lateral (
      select id from property
      where town_code = court_case.town_code and case_number = court_case.case_number
        and (case_year = court_case.case_year) is not false
        and ${sourceId} = any(array(select source_id from auction where property_id = property.id))
      offset 0
    ) related`.execute(trx);
  return rows.map((row) => row.id);
}

export async function loadLots(trx: Database, propertyIds: string[]): Promise<Lot[]> {
  if (propertyIds.length === 0) return [];
  const properties = await trx
    .selectFrom('property')
    .select(['id', 'deleted_at', 'corrected_fields', ...LOT_COLUMNS])
    .where('id', '=', sql<string>`any(${propertyIds})`)
    .execute();
  const auctions = await trx
    .selectFrom('auction')
    .select([
      'id',
      'property_id',
      'source_id',
      'source_key',
      'round_index',
      'previous_days',
      'corrected_fields',
      ...SALE_COLUMNS,
    ])
    .select(sql<string>`to_char(auction_at at time zone 'Europe/Rome', 'YYYY-MM-DD')`.as('day'))
    .where('property_id', '=', sql<string>`any(${propertyIds})`)
    .execute();

  const lotsById = new Map<string, Lot>();
  for (const { id, deleted_at, corrected_fields, ...facts } of properties) {
    lotsById.set(id, {
      id,
      isDeleted: deleted_at !== null,
      correctedFields: corrected_fields,
      facts,
      storedFacts: facts,
      rounds: [],
    });
  }
  for (const {
    id,
    property_id,
    source_id,
    source_key,
    round_index,
    day,
    previous_days,
    corrected_fields,
    ...facts
  } of auctions) {
    lotsById.get(property_id)?.rounds.push({
      id,
      sourceId: source_id,
      sourceKey: source_key,
      roundIndex: round_index,
      day,
      previousDays: previous_days,
      correctedFields: corrected_fields,
      facts,
      storedFacts: facts,
      isListed: false,
    });
  }
  return [...lotsById.values()];
}
