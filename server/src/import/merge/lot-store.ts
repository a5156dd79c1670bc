import { sql, type RawBuilder } from 'kysely';
import type { ImportContext } from '../import-context.ts';
import type { Listing } from '../listing.ts';
import type { Lot, Round } from './lot.ts';

const LOT_COLUMNS = [
  'title',
  'description',
  'category',
  'subtype',
  'town_code',
  'city',
  'province',
  'region',
  'region_code',
  'town_lat',
  'town_lng',
  'exact_lat',
  'exact_lng',
  'address',
  'area_m2',
  'rooms',
  'occupancy',
  'right_sold',
  'appraised_value_eur',
  'court',
  'case_code',
  'case_number',
  'case_year',
  'lot_number',
  'source_photos',
  'inferred_fields',
] as const satisfies (keyof Lot['facts'])[];

const SALE_COLUMNS = [
  'status',
  'auction_at',
  'auction_has_time',
  'offer_deadline_at',
  'offer_deadline_has_time',
  'starting_price_eur',
  'minimum_offer_eur',
  'minimum_raise_eur',
  'sale_price_eur',
  'sale_type',
  'sale_mode',
  'round_number',
  'official_url',
  'documents',
] as const satisfies (keyof Round['facts'])[];

function joinColumns(columns: readonly string[], prefix = ''): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(prefix + column)));
}

/** Returns the ids of this source's lots that have one of the listings' ids, or share a town and case with one. */
async function findRelatedPropertyIds({ trx, sourceId }: ImportContext, listings: Listing[]): Promise<string[]> {
  const keys = listings.map(({ source_key, lot }) => ({
    source_key,
    town_code: lot.town_code,
    case_number: lot.case_number,
    case_year: lot.case_year,
  }));
  // Lateral look-ups use the indexes even while a first load makes the table statistics wrong.
  const { rows } = await sql<{ id: string }>`
    with listed as (
      select * from json_to_recordset(${JSON.stringify(keys)})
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

/** Loads the lots that the listings can update or join. */
export async function loadRelatedLots(context: ImportContext, listings: Listing[]): Promise<Lot[]> {
  const propertyIds = await findRelatedPropertyIds(context, listings);
  if (propertyIds.length === 0) return [];
  const properties = await context.trx
    .selectFrom('property')
    .select(['id', 'deleted_at', 'corrected_fields', ...LOT_COLUMNS])
    .where('id', '=', sql<string>`any(${propertyIds})`)
    .execute();
  const auctions = await context.trx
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

export async function saveProperties({ trx, now, photoHosts }: ImportContext, lots: Lot[]): Promise<void> {
  const records = lots.map((lot) => ({ id: lot.id, ...lot.facts }));
  await sql`
    insert into property (id, ${joinColumns(LOT_COLUMNS)}, photos, created_at, updated_at)
    select id, ${joinColumns(LOT_COLUMNS)}, list_public_photos(source_photos, ${photoHosts}), ${now}, ${now}
    from json_populate_recordset(null::property, ${JSON.stringify(records)})
    on conflict (id) do update set
      (${joinColumns(LOT_COLUMNS)}) = (${joinColumns(LOT_COLUMNS, 'excluded.')}),
      photos = case when 'photos' = any(property.corrected_fields) then property.photos else excluded.photos end,
      updated_at = excluded.updated_at`.execute(trx);
}

/** Saves the rounds that the load listed. `listingHashes` has the hash of the rows under each source key. */
export async function saveListedRounds(
  { trx, now, sourceId, runId }: ImportContext,
  lots: Lot[],
  listingHashes: Map<string, number>,
): Promise<void> {
  const records = lots.flatMap((lot) =>
    lot.rounds
      .filter((round) => round.isListed)
      .map((round) => ({
        id: round.id,
        property_id: lot.id,
        source_key: round.sourceKey,
        round_index: round.roundIndex,
        previous_days: round.previousDays,
        listing_hash: listingHashes.get(round.sourceKey),
        ...round.facts,
      })),
  );
  const updatedColumns = [...SALE_COLUMNS, 'previous_days', 'listing_hash'];
  await sql`
    insert into auction (id, property_id, source_key, round_index, ${joinColumns(updatedColumns)}, source_id, first_run_id, status_changed_at)
    select id, property_id, source_key, round_index, ${joinColumns(updatedColumns)}, ${sourceId}, ${runId}, ${now}
    from json_populate_recordset(null::auction, ${JSON.stringify(records)})
    on conflict (id) do update set
      (${joinColumns(updatedColumns)}) = (${joinColumns(updatedColumns, 'excluded.')}),
      status_changed_at = case when auction.status = excluded.status then auction.status_changed_at else ${now} end`.execute(
    trx,
  );

  // The other rounds of these ids must not match a later file by the hash of rows that are no longer the latest.
  const unlistedIds = lots
    .flatMap((lot) => lot.rounds)
    .filter((round) => !round.isListed && round.sourceId === sourceId && listingHashes.has(round.sourceKey))
    .map((round) => round.id);
  if (unlistedIds.length > 0)
    await sql`update auction set listing_hash = null where id = any(${unlistedIds})`.execute(trx);
}
