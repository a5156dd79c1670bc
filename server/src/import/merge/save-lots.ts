import { sql, type RawBuilder } from 'kysely';
import { unnestRows } from '../../db/unnest-rows.ts';
import type { ImportContext } from '../import-context.ts';
import { LOT_COLUMN_TYPES, LOT_COLUMNS, SALE_COLUMN_TYPES, SALE_COLUMNS } from './fact-columns.ts';
import type { Lot } from './lot.ts';

const PROPERTY_COLUMN_TYPES = { id: 'uuid', ...LOT_COLUMN_TYPES };
const AUCTION_COLUMN_TYPES = {
  id: 'uuid',
  property_id: 'uuid',
  source_key: 'text',
  round_index: 'integer',
  previous_days: 'text[]',
  listing_hash: 'bigint',
  ...SALE_COLUMN_TYPES,
};

/** The result of a merge, ready to send to the database. */
export interface SerializedLots {
  /** Every lot that the merge saw, changed or not. */
  lots: Lot[];
  propertyRows: RawBuilder<unknown>;
  auctionRows: RawBuilder<unknown>;
  /** The rounds of the listed ids that the load did not list. */
  unlistedAuctionIds: string[];
}

function joinColumns(columns: readonly string[], prefix = ''): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(prefix + column)));
}

/** `listingHashes` has the hash of the rows under each source key. */
export function serializeLots(
  { sourceId }: ImportContext,
  { lots, changedLots }: { lots: Lot[]; changedLots: Lot[] },
  listingHashes: Map<string, number>,
): SerializedLots {
  const properties = changedLots.map((lot) => ({ id: lot.id, ...lot.facts }));
  const auctions = lots.flatMap((lot) =>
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
  const unlistedRounds = lots
    .flatMap((lot) => lot.rounds)
    .filter((round) => !round.isListed && round.sourceId === sourceId && listingHashes.has(round.sourceKey));
  return {
    lots,
    propertyRows: unnestRows(properties, PROPERTY_COLUMN_TYPES),
    auctionRows: unnestRows(auctions, AUCTION_COLUMN_TYPES),
    unlistedAuctionIds: unlistedRounds.map((round) => round.id),
  };
}

/** One statement saves both tables, so PostgreSQL finishes it while the caller's thread is busy. */
export async function saveLots(
  { trx, now, sourceId, runId, photoHosts }: ImportContext,
  { propertyRows, auctionRows, unlistedAuctionIds }: SerializedLots,
): Promise<void> {
  const updatedColumns = [...SALE_COLUMNS, 'previous_days', 'listing_hash'];
  await sql`
    with saved_property as (
      insert into property (id, ${joinColumns(LOT_COLUMNS)}, photos, created_at, updated_at)
      select id, ${joinColumns(LOT_COLUMNS)}, list_public_photos(source_photos, ${photoHosts}), ${now}, ${now}
      from ${propertyRows} merged
      on conflict (id) do update set
        (${joinColumns(LOT_COLUMNS)}) = (${joinColumns(LOT_COLUMNS, 'excluded.')}),
        photos = case when 'photos' = any(property.corrected_fields) then property.photos else excluded.photos end,
        updated_at = excluded.updated_at
    )
    insert into auction (id, property_id, source_key, round_index, ${joinColumns(updatedColumns)}, source_id, first_run_id, status_changed_at)
    select id, property_id, source_key, round_index, ${joinColumns(updatedColumns)}, ${sourceId}, ${runId}, ${now}
    from ${auctionRows} merged
    on conflict (id) do update set
      (${joinColumns(updatedColumns)}) = (${joinColumns(updatedColumns, 'excluded.')}),
      status_changed_at = case when auction.status = excluded.status then auction.status_changed_at else ${now} end`.execute(
    trx,
  );

  // The other rounds of these ids must not match a later file by the hash of rows that are no longer the latest.
  if (unlistedAuctionIds.length > 0)
    await sql`update auction set listing_hash = null where id = any(${unlistedAuctionIds})`.execute(trx);
}
