import type { AuditChange } from '@aste/domain/api/staff/audit';
import type { NewLot } from '@aste/domain/api/staff/lot-input';
import type { Selectable } from 'kysely';
import { publishCatalogueChanges } from '../../catalogue/publish.ts';
import type { Database, Tables } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';
import type { ImportContext } from '../../import/import-context.ts';
import type { Listing } from '../../import/listing.ts';
import { findRelatedPropertyIds, loadLots } from '../../import/merge/load-lots.ts';
import { mergeListings } from '../../import/merge/merge-listings.ts';
import { saveLots } from '../../import/merge/save-lots.ts';
import { inferFacts } from '../../import/normalize/infer-facts.ts';
import { ReportBuilder } from '../../import/report-builder.ts';
import type { Services } from '../../services.ts';
import { listChanges } from '../audit/record-audit.ts';
import { addCorrections } from './corrections.ts';
import { toLotColumns, type LotColumns } from './lot-columns.ts';
import { toRoundColumns } from './round-columns.ts';

export type HeldListing = Selectable<Tables['held_listing']>;
type PublishServices = Pick<Services, 'now' | 'photos'>;

/** Marks the auction that the merge wrote. The hash of a file's rows is never negative. */
const MARKER_HASH = -1;

/** The source's photos are left out: the photo job publishes them, as for any imported lot. */
export function getHeldColumns({ listing }: HeldListing): LotColumns {
  return { ...inferFacts(listing.lot), photos: [] };
}

function getNewValues(changes: AuditChange[]): object {
  return Object.fromEntries(changes.map(({ field, to }) => [field, to]));
}

/** Merges `listing` as an import of its source would, and returns the auction that it created or updated. */
async function mergeListing(
  trx: Database,
  { now, photos }: PublishServices,
  sourceId: number,
  listing: Listing,
): Promise<Selectable<Tables['auction']>> {
  const run = await trx
    .selectFrom('import_run')
    .select(({ fn }) => fn.max('id').as('id'))
    .where('source_id', '=', sourceId)
    .executeTakeFirstOrThrow();
  const context: ImportContext = {
    trx,
    sourceId,
    runId: run.id,
    now: now(),
    photoHosts: photos.hosts,
    report: new ReportBuilder(),
    changedPropertyIds: new Set(),
  };
  const relatedIds = await findRelatedPropertyIds(context, [{ source_key: listing.source_key, ...listing.lot }]);
  const lots = mergeListings(context, {
    relatedLots: await loadLots(trx, relatedIds),
    rows: [{ listing, location: { file: '', row: 1 }, fileIndex: 0 }],
    listingHashes: new Map([[listing.source_key, MARKER_HASH]]),
    restoredAuctionIds: new Set(),
  });
  await saveLots(context, lots);
  return trx
    .updateTable('auction')
    .set({ listing_hash: null })
    .where('source_id', '=', sourceId)
    .where('source_key', '=', listing.source_key)
    .where('listing_hash', '=', MARKER_HASH)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Publishes a held row, and records what `input` changes in it as corrections. The caller holds the catalogue lock. */
export async function publishListing(
  trx: Database,
  services: PublishServices,
  row: HeldListing,
  input: NewLot,
): Promise<{ propertyId: string; changes: AuditChange[] }> {
  const lotChanges = listChanges(getHeldColumns(row), toLotColumns(input.lot));
  const roundChanges = listChanges(row.listing.sale, toRoundColumns(input.round));
  const auction = await mergeListing(trx, services, row.source_id, {
    source_key: row.source_key,
    sale_day: input.round.sale_day,
    lot: { ...row.listing.lot, ...getNewValues(lotChanges) },
    sale: { ...row.listing.sale, ...getNewValues(roundChanges) },
  });
  const property = await trx
    .selectFrom('property')
    .select(['id', 'corrected_fields'])
    .where('id', '=', auction.property_id)
    .where('deleted_at', 'is', null)
    .executeTakeFirstOrThrow(() => new ProblemError(409, 'lot_deleted', 'The row belongs to a deleted lot'));

  // A merge ignores cleared values and corrected fields, so the changes are also written directly.
  await trx
    .updateTable('property')
    .set({ ...getNewValues(lotChanges), corrected_fields: addCorrections(property.corrected_fields, lotChanges) })
    .where('id', '=', property.id)
    .execute();
  await trx
    .updateTable('auction')
    .set({
      ...getNewValues(roundChanges),
      corrected_fields: addCorrections(auction.corrected_fields, roundChanges),
      previous_days: input.round.sale_day === row.sale_day ? undefined : [...auction.previous_days, row.sale_day],
    })
    .where('id', '=', auction.id)
    .execute();
  await publishCatalogueChanges(trx, [property.id], { now: services.now(), shouldAlert: true });
  return { propertyId: property.id, changes: [...lotChanges, ...roundChanges] };
}
