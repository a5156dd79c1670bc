import { applyRate, convertToCents, convertToEuros } from './costs/cents.ts';
import { RATES } from './costs/rates.ts';
import type { Auction } from './property.ts';

/**
 * Returns the lowest base in euros that the law allows after this round draws no offers. It is a bound, not a forecast.
 * Returns null if the round's number is unknown, or if the round was sold or called off.
 */
export function getLowestNextBase(
  auction: Pick<Auction, 'starting_price_eur' | 'round_number' | 'sale_type' | 'status'>,
): number | null {
  const { round_number, sale_type, status } = auction;
  if (round_number === null || (status !== 'scheduled' && status !== 'deserted')) return null;
  // Open bidding is also how the tax collector sells, under other limits.
  if (sale_type === 'open_bidding') return null;

  const { rate, lateRate, firstLateRound, firstLateInsolvencyRound } = RATES.nextBase;
  const isLateRound = round_number >= (sale_type === 'competitive' ? firstLateInsolvencyRound : firstLateRound);
  return convertToEuros(
    applyRate(convertToCents(auction.starting_price_eur), isLateRound ? lateRate : rate, Math.ceil),
  );
}
