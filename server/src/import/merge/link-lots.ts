import { findLatestRound, isSalePast, type Lot, type MergeClock, type Round } from './lot.ts';
import { getStatedFacts, updateLotFacts } from './merge-facts.ts';
import { areAddressesAlike, areDescriptionsAlike } from './text-similarity.ts';

/** More lots than this under one lot number means that the number is a placeholder. */
const MAX_GROUP_SIZE = 100;

/** Lots can be linked only if they have the same key. A lot that lacks any part of it is never linked. */
function getLinkKey({ facts }: Lot): string | null {
  const parts = [facts.court, facts.case_number, facts.lot_number, facts.town_code, facts.subtype];
  return parts.includes(null) ? null : parts.join('\0');
}

function getLatestDay(lot: Lot): string {
  return findLatestRound(lot.rounds)?.day ?? '';
}

function areRoundsSuccessive(first: Round, second: Round, clock: MergeClock): boolean {
  const earlier = first.day < second.day ? first : second;
  return first.day !== second.day && isSalePast(earlier.facts, earlier.day, clock);
}

/** False for lots that are, or were, on sale at the same time. */
function areLotsSuccessive(first: Lot, second: Lot, clock: MergeClock): boolean {
  return first.rounds.every((round) => second.rounds.every((other) => areRoundsSuccessive(round, other, clock)));
}

function canLink(first: Lot, second: Lot, clock: MergeClock): boolean {
  const [firstYear, secondYear] = [first.facts.case_year, second.facts.case_year];
  if (firstYear !== null && secondYear !== null && firstYear !== secondYear) return false;
  if (!areLotsSuccessive(first, second, clock)) return false;
  return areDescriptionsAlike(first.facts, second.facts) || areAddressesAlike(first.facts, second.facts);
}

function linkGroup(lots: Lot[], clock: MergeClock): Lot[] {
  const linkedLots = lots.filter((lot) => lot.storedFacts !== null);
  const newLots = lots
    .filter((lot) => lot.storedFacts === null)
    .sort((first, second) => getLatestDay(first).localeCompare(getLatestDay(second)));

  for (const lot of newLots) {
    const [target, otherTarget] = linkedLots.filter((candidate) => canLink(lot, candidate, clock));
    // Of two lots on sale together that both fit, at most one is the target's next round.
    const hasRival =
      target &&
      newLots.some((other) => other !== lot && !areLotsSuccessive(lot, other, clock) && canLink(other, target, clock));
    if (!target || otherTarget || hasRival) {
      linkedLots.push(lot);
      continue;
    }
    updateLotFacts(target, getStatedFacts(lot.facts), getLatestDay(lot) > getLatestDay(target));
    target.rounds.push(...lot.rounds);
  }
  return linkedLots;
}

/** Joins each new lot to the one lot of which it is another round, and returns the lots that remain. */
export function linkLots(lots: Lot[], clock: MergeClock): Lot[] {
  return [...Map.groupBy(lots, getLinkKey)].flatMap(([linkKey, group]) =>
    linkKey === null || group.length > MAX_GROUP_SIZE ? group : linkGroup(group, clock),
  );
}
