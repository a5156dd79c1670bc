import { applyRate, convertToCents, convertToEuros } from './costs/cents.ts';
import { isSealedOfferSale } from './costs/offer.ts';
import { RATES } from './costs/rates.ts';
import type { PropertySummary } from './property.ts';

/**
 * Returns the lowest base in euros that the law allows after this round draws no offers. It is a bound, not a forecast.
 * Returns null if the round's number is unknown, or if the round was sold or called off.
 */
export function getLowestNextBase(
  lot: Pick<PropertySummary, 'starting_price_eur' | 'round_number' | 'sale_type' | 'status' | 'court'>,
): number | null {
  const { round_number, sale_type, status } = lot;
  if (round_number === null || (status !== 'scheduled' && status !== 'deserted')) return null;
  // Any other sale may be the tax collector's, which has other limits.
  if (sale_type !== 'competitive' && !isSealedOfferSale(lot)) return null;

  const { rate, lateRate, firstLateRound, firstLateInsolvencyRound } = RATES.nextBase;
  const isLateRound = round_number >= (sale_type === 'competitive' ? firstLateInsolvencyRound : firstLateRound);
  return convertToEuros(applyRate(convertToCents(lot.starting_price_eur), isLateRound ? lateRate : rate, Math.ceil));
}
