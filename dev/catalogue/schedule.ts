import type { AuctionStatus } from '@aste/domain/property';
import type { Random } from '../random.ts';
import type { Day } from './days.ts';

interface RoundDates {
  publicationDay: Day;
  saleDay: Day;
}

export interface Round extends RoundDates {
  /** The status from `outcomeDay` on. It stays "scheduled" where no outcome is ever published. */
  outcome: AuctionStatus;
  outcomeDay: Day;
}

const MAX_ROUND_COUNT = 5;
const RELISTING_PROBABILITY = 0.5;
const MAX_RELISTING_DELAY_DAYS = 35;

export const MAX_NOTICE_DAYS = 150;
export const MEAN_NOTICE_DAYS = 68;
/** The longest time from a lot's first sale to its last. */
export const MAX_LOT_LIFETIME_DAYS = (MAX_ROUND_COUNT - 1) * (MAX_RELISTING_DELAY_DAYS + MAX_NOTICE_DAYS + 7);

function pickNoticeDays(random: Random): number {
  return Math.min(MAX_NOTICE_DAYS, Math.round(random.nextLogNormal(64, 0.39)));
}

/** Plans the dates of every round that a case may need. Its lots are sold together, so they share them. */
export function planRoundDates(random: Random, firstSaleDay: Day): RoundDates[] {
  let saleDay = firstSaleDay;
  return Array.from({ length: MAX_ROUND_COUNT }, (_, index) => {
    const noticeDays = pickNoticeDays(random);
    // Whole weeks keep the sale on its weekday.
    if (index > 0) saleDay += 7 * Math.ceil((random.nextInteger(7, MAX_RELISTING_DELAY_DAYS) + noticeDays) / 7);
    return { publicationDay: saleDay - noticeDays, saleDay };
  });
}

/** Plans the whole life of one lot: rounds without offers, and then a last one. */
export function planRounds(random: Random, roundDates: RoundDates[]): Round[] {
  let roundCount = 1;
  while (roundCount < roundDates.length && random.nextBoolean(RELISTING_PROBABILITY)) roundCount++;
  const lastOutcome = random.pickWeighted([
    ['sold', 58],
    ['scheduled', 30],
    ['withdrawn', 6],
    ['suspended', 6],
  ]);

  return roundDates.slice(0, roundCount).map(({ publicationDay, saleDay }, index) => {
    const outcome = index === roundCount - 1 ? lastOutcome : 'deserted';
    const isCancelled = outcome === 'withdrawn' || outcome === 'suspended';
    const outcomeDay = isCancelled ? Math.max(publicationDay + 1, saleDay - random.nextInteger(1, 25)) : saleDay + 1;
    return { publicationDay, saleDay, outcome, outcomeDay };
  });
}
