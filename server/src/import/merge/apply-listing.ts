import { randomUUID } from 'node:crypto';
import type { Listing } from '../listing.ts';
import { inferFacts } from '../normalize/infer-facts.ts';
import { findLatestRound, hasOutcome, isSalePast, type Lot, type MergeClock, type Round } from './lot.ts';
import { keepCorrections, mergeSaleFacts, updateLotFacts } from './merge-facts.ts';

function createRound({ source_key, sale_day, sale }: Listing, sourceId: number, roundIndex: number): Round {
  return {
    id: randomUUID(),
    sourceId,
    sourceKey: source_key,
    roundIndex,
    day: sale_day,
    previousDays: [],
    correctedFields: [],
    facts: { ...sale, status: sale.status ?? 'scheduled' },
    storedFacts: null,
    isListed: true,
  };
}

export function createLot(listing: Listing, sourceId: number): Lot {
  const rounds = [createRound(listing, sourceId, 0)];
  return {
    id: randomUUID(),
    isDeleted: false,
    correctedFields: [],
    facts: inferFacts(listing.lot),
    storedFacts: null,
    rounds,
  };
}

function updateRound(round: Round, { sale, sale_day: saleDay }: Listing, clock: MergeClock): void {
  let current = round.facts;
  if (saleDay !== round.day && !round.correctedFields.includes('auction_at')) {
    // The time, the deadline and any suspension belonged to the old date.
    current = {
      ...current,
      status: 'scheduled',
      auction_has_time: false,
      offer_deadline_at: null,
      offer_deadline_has_time: false,
    };
    round.previousDays = [...round.previousDays.filter((day) => day !== saleDay), round.day];
    round.day = saleDay;
  }
  const isStaleStatus = sale.status === 'scheduled' && (hasOutcome(current) || isSalePast(sale, saleDay, clock));
  const status = isStaleStatus ? current.status : (sale.status ?? current.status);
  round.facts = keepCorrections({ ...mergeSaleFacts(current, sale), status }, round.facts, round.correctedFields);
  round.isListed = true;
}

/** Applies a listing to the lot that has its id: it updates a round, moves the sale, or adds a round. */
export function applyListing(lot: Lot, listing: Listing, sourceId: number, clock: MergeClock): void {
  const { sale, sale_day: saleDay } = listing;
  const ownRounds = lot.rounds.filter((round) => round.sourceId === sourceId && round.sourceKey === listing.source_key);
  const isPast = isSalePast(sale, saleDay, clock);
  let round = ownRounds.find(({ day }) => day === saleDay);

  const movedRound = ownRounds.find(({ previousDays }) => previousDays.includes(saleDay));
  if (!round && movedRound && isPast && !hasOutcome(sale)) {
    // The row predates the move, so no sale took place on its day.
    movedRound.isListed = true;
    updateLotFacts(lot, listing.lot, false);
    return;
  }

  // A sale that is still ahead moves, though never into the past: such a row describes an earlier round.
  const latestRound = findLatestRound(ownRounds);
  if (!round && latestRound && !isSalePast(latestRound.facts, latestRound.day, clock)) {
    const isRescheduledByStaff = latestRound.correctedFields.includes('auction_at');
    if (!isPast || saleDay > latestRound.day || isRescheduledByStaff) round = latestRound;
  }

  if (round) {
    updateRound(round, listing, clock);
  } else {
    round = createRound(listing, sourceId, Math.max(...ownRounds.map(({ roundIndex }) => roundIndex)) + 1);
    lot.rounds.push(round);
  }
  updateLotFacts(lot, listing.lot, findLatestRound(lot.rounds) === round);
}
