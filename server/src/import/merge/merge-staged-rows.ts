import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { ImportContext, LoadFile } from '../import-context.ts';
import type { Listing, LocatedListing } from '../listing.ts';
import { findRelatedPropertyIds, loadLots, type ListingKey } from './load-lots.ts';
import type { Lot } from './lot.ts';
import { mergeListings } from './merge-listings.ts';
import { saveLots, type SerializedLots } from './save-lots.ts';

/** Merging a batch blocks the event loop, so a larger one would delay the server's requests. */
export const KEYS_PER_BATCH = 400;
/** Keeps a sum of row hashes exact as a JavaScript number. */
const HASH_MODULUS = 2 ** 52;

/** Both members are PostgreSQL array literals. */
interface StagedBatch {
  ordinals: string;
  hashes: string;
}

interface StagedListing extends ListingKey {
  file_index: number;
  sheet: string | null;
  row_number: number;
  listing: string;
  listing_hash: number;
}

/** Creates staged_key: one row for each accepted id, which says whether its rows differ from those last merged. */
async function compareStagedKeys({ trx, sourceId }: ImportContext): Promise<void> {
  await sql`
    create temporary table staged_key on commit drop as
    select staged.*,
      staged.listing_hash is not null and not coalesce(staged.listing_hash = any(stored.hashes), false) as has_changed,
      least(staged.day_count, stored.round_count) as auction_count, stored.is_deleted
    from (
      select source_key, array_agg(ordinal) filter (where listing_hash is not null) as ordinals,
        (sum(listing_hash) % ${sql.lit(HASH_MODULUS)})::bigint as listing_hash,
        count(distinct sale_day) as day_count, coalesce(min(town_code || ' ' || case_number), source_key) as batch_key
      from staged_row where outcome = 'accepted' group by source_key
    ) staged
    left join (
      select source_key, count(*) as round_count, array_agg(listing_hash) as hashes,
        bool_or(property_id in (select id from property where deleted_at is not null)) as is_deleted
      from auction where source_id = ${sql.lit(sourceId)} and source_key in (select source_key from staged_row)
      group by source_key
    ) stored using (source_key)`.execute(trx);
}

async function countUnchangedKeys({ trx, report }: ImportContext, restoredAuctionIds: Set<string>): Promise<void> {
  const { rows } = await sql<{ outcome: 'skipped' | 'unchanged'; auction_count: number; restored_count: number }>`
    select case when is_deleted then 'skipped' else 'unchanged' end as outcome, sum(auction_count) as auction_count,
      count(*) filter (
        where not is_deleted and source_key in (select source_key from auction where id = any(${[...restoredAuctionIds]}))
      ) as restored_count
    from staged_key where not has_changed group by outcome`.execute(trx);
  for (const row of rows) {
    report.counts[row.outcome] += row.auction_count - row.restored_count;
    report.counts.updated += row.restored_count;
  }
}

/** Splits the ids whose rows changed into batches, which bound memory and never split a case. */
async function listBatches(trx: Database): Promise<StagedBatch[]> {
  const { rows } = await sql<StagedBatch>`
    select array_agg(ordinal)::text as ordinals, array_agg(listing_hash)::text as hashes
    from (
      select ordinals, listing_hash, rank() over (order by batch_key collate "C") / ${KEYS_PER_BATCH} as batch_index
      from staged_key where has_changed
    ) changed, unnest(ordinals) ordinal
    group by batch_index order by batch_index`.execute(trx);
  return rows;
}

async function readBatch(trx: Database, { ordinals, hashes }: StagedBatch): Promise<StagedListing[]> {
  const { rows } = await sql<StagedListing>`
    select file_index, sheet, row_number, source_key, town_code, case_number, case_year, listing, batch.listing_hash
    from unnest(${ordinals}::integer[], ${hashes}::bigint[]) batch (ordinal, listing_hash)
    join staged_row using (ordinal) order by ordinal`.execute(trx);
  return rows;
}

function parseListing(row: StagedListing, files: LoadFile[]): LocatedListing {
  return {
    listing: JSON.parse(row.listing) as Listing,
    location: { file: files[row.file_index]?.name ?? '', sheet: row.sheet ?? undefined, row: row.row_number },
    fileIndex: row.file_index,
  };
}

/** True if `rows` can update or join one of `unsavedLots`. `relatedIds` are the lots that the database found for them. */
function isAnyLotRelated(unsavedLots: Lot[], rows: ListingKey[], relatedIds: string[]): boolean {
  const ids = new Set(relatedIds);
  const cases = new Set(rows.map((row) => row.case_number && `${row.town_code} ${row.case_number}`));
  return unsavedLots.some(({ id, facts }) => ids.has(id) || cases.has(`${facts.town_code} ${facts.case_number}`));
}

/** Merges the staged ids whose rows changed. PostgreSQL saves one batch while the next is merged. */
export async function mergeStagedRows(
  context: ImportContext,
  files: LoadFile[],
  restoredAuctionIds: Set<string>,
): Promise<void> {
  const { trx } = context;
  await compareStagedKeys(context);
  await countUnchangedKeys(context, restoredAuctionIds);

  let pendingLots: SerializedLots | undefined;
  async function savePendingLots(): Promise<void> {
    if (pendingLots) await saveLots(context, pendingLots);
    pendingLots = undefined;
  }

  async function mergeBatch(stagedRows: StagedListing[], relatedLots: Lot[]): Promise<SerializedLots> {
    // The pending statement needs turns of the event loop to be written to its socket.
    await setImmediate();
    const rows = stagedRows.map((row) => parseListing(row, files));
    await setImmediate();
    const listingHashes = new Map(stagedRows.map((row) => [row.source_key, row.listing_hash]));
    return mergeListings(context, { rows, relatedLots, listingHashes, restoredAuctionIds });
  }

  let rowCount = 0;
  for (const batch of await listBatches(trx)) {
    const rows = await readBatch(trx, batch);
    let relatedIds = await findRelatedPropertyIds(context, rows);
    if (pendingLots && isAnyLotRelated(pendingLots.lots, rows, relatedIds)) {
      await savePendingLots();
      relatedIds = await findRelatedPropertyIds(context, rows);
    }
    const relatedLots = await loadLots(trx, relatedIds);

    const tasks = [mergeBatch(rows, relatedLots), savePendingLots()] as const;
    // If one fails, the other must end before the transaction is rolled back.
    await Promise.allSettled(tasks);
    [pendingLots] = await Promise.all(tasks);
    rowCount += rows.length;
    context.onProgress?.({ stage: 'merging', rowCount });
  }
  await savePendingLots();
}
