import { isDeepStrictEqual } from 'node:util';
import { createIssue } from '@aste/domain/import-issues';
import { getRomeDay } from '@aste/domain/rome-time';
import type { ImportContext } from '../import-context.ts';
import type { Listing, LocatedListing } from '../listing.ts';
import { applyListing, createLot } from './apply-listing.ts';
import { combineRepeats } from './combine-repeats.ts';
import { linkLots } from './link-lots.ts';
import { findLatestRound, type Lot, type Round } from './lot.ts';
import { serializeLots, type SerializedLots } from './save-lots.ts';

interface ListingBatch {
  /** In the order of the load. All rows of one id, and of one case, belong in the same batch. */
  rows: LocatedListing[];
  /** The stored lots that the rows can update or join. */
  relatedLots: Lot[];
  listingHashes: Map<string, number>;
  /** Auctions that this load already put back on sale. */
  restoredAuctionIds: Set<string>;
}

function hasChanged({ facts, storedFacts }: Lot | Round): boolean {
  return !isDeepStrictEqual(facts, storedFacts);
}

function listChangedColumns({ facts, storedFacts }: Lot | Round): string[] {
  const storedValues: Record<string, unknown> = { ...storedFacts };
  return Object.entries(facts).flatMap(([column, value]) =>
    isDeepStrictEqual(value, storedValues[column]) ? [] : column,
  );
}

function reportChange(
  { report, onChange }: ImportContext,
  outcome: 'created' | 'updated',
  lot: Lot,
  round: Round,
): void {
  report.counts[outcome]++;
  if (!onChange) return;
  const { title, city } = lot.facts;
  const { auction_at, auction_has_time, starting_price_eur } = round.facts;
  const changedColumns = outcome === 'updated' ? [round, lot].flatMap(listChangedColumns) : [];
  onChange({
    outcome,
    source_key: round.sourceKey,
    title,
    city,
    auction_at,
    auction_has_time,
    starting_price_eur,
    changedColumns,
  });
}

function countAuctions(context: ImportContext, lot: Lot, restoredAuctionIds: Set<string>): void {
  const { report } = context;
  const listedRounds = lot.rounds.filter((round) => round.isListed);
  // A change to the lot itself counts once, for its latest listed round.
  const roundOfLotChange = hasChanged(lot) ? findLatestRound(listedRounds) : undefined;
  for (const round of listedRounds) {
    if (lot.isDeleted) report.counts.skipped++;
    else if (round.storedFacts === null) reportChange(context, 'created', lot, round);
    else if (hasChanged(round) || round === roundOfLotChange || restoredAuctionIds.has(round.id))
      reportChange(context, 'updated', lot, round);
    else report.counts.unchanged++;
  }
}

/** A date that no round has, or had, was blocked by a staff correction, and may be a real postponement. */
function warnIfDateIgnored({ report }: ImportContext, lot: Lot, { source_key: id, sale_day: day }: Listing): void {
  if (lot.rounds.some((round) => round.day === day || round.previousDays.includes(day))) return;
  report.addWarning(createIssue('corrected_date_kept', { id, day }));
}

/** Merges listings into their lots, links new ids to those, and counts the result. The caller saves it. */
export function mergeListings(
  context: ImportContext,
  { rows, relatedLots, listingHashes, restoredAuctionIds }: ListingBatch,
): SerializedLots {
  const { sourceId, now, report } = context;
  const clock = { instant: now.toISOString(), day: getRomeDay(now) };
  const repeatedRows = Map.groupBy(rows, (row) => `${row.fileIndex} ${row.listing.source_key}`);
  const listings = [...repeatedRows.values()].flatMap((repeats) => combineRepeats(repeats, clock, report));

  const lots = [...relatedLots];
  const lotsByKey = new Map(
    lots.flatMap((lot) =>
      lot.rounds.filter((round) => round.sourceId === sourceId).map((round) => [round.sourceKey, lot]),
    ),
  );
  for (const listing of listings) {
    const knownLot = lotsByKey.get(listing.source_key);
    if (knownLot) {
      applyListing(knownLot, listing, sourceId, clock);
      warnIfDateIgnored(context, knownLot, listing);
    } else {
      const lot = createLot(listing, sourceId);
      lotsByKey.set(listing.source_key, lot);
      lots.push(lot);
    }
  }

  const linkedLots = linkLots(lots, clock);
  const changedLots = linkedLots.filter((lot) => hasChanged(lot) || lot.rounds.some(hasChanged));
  for (const lot of changedLots) context.changedPropertyIds.add(lot.id);
  for (const lot of linkedLots) countAuctions(context, lot, restoredAuctionIds);
  return serializeLots(context, { lots: linkedLots, changedLots }, listingHashes);
}
