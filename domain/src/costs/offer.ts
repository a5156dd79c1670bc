import { COURT_SEATS } from '../court.ts';
import type { PropertySummary } from '../property.ts';
import { applyRate, convertToCents } from './cents.ts';
import { RATES } from './rates.ts';

export type OfferTerms = Pick<
  PropertySummary,
  'starting_price_eur' | 'minimum_offer_eur' | 'minimum_raise_eur' | 'sale_type' | 'court'
>;

/**
 * `binding`: a lone offer must be accepted. `admissible`: the offer reaches the base of a sale whose notice sets the
 * rules of acceptance. `unknown`: the offer is below the base, and the minimum is not known.
 */
export type OfferVerdict = 'void' | 'unknown' | 'refusable' | 'admissible' | 'binding';

/** A court sells by sealed offers unless it says otherwise. Any other seller may be the tax collector. */
export function isSealedOfferSale({ sale_type, court }: Pick<OfferTerms, 'sale_type' | 'court'>): boolean {
  if (sale_type !== null) return sale_type === 'sealed_offers';
  return COURT_SEATS.some((seat) => court === `Tribunale di ${seat}`);
}

/** Returns the notice's minimum offer, else the legal one as an estimate, or null where the law gives none. */
export function getMinimumOffer(terms: OfferTerms): { cents: number; isEstimate: boolean } | null {
  if (terms.minimum_offer_eur !== null) return { cents: convertToCents(terms.minimum_offer_eur), isEstimate: false };
  if (!isSealedOfferSale(terms)) return null;
  const cents = applyRate(convertToCents(terms.starting_price_eur), RATES.minimumOfferRate, Math.ceil);
  return { cents, isEstimate: true };
}

/** Returns the lowest offer that is known not to be void. */
export function getLowestOfferCents(terms: OfferTerms): number {
  return getMinimumOffer(terms)?.cents ?? convertToCents(terms.starting_price_eur);
}

export function classifyOffer(terms: OfferTerms, offerCents: number): OfferVerdict {
  const minimumOffer = getMinimumOffer(terms);
  if (minimumOffer && offerCents < minimumOffer.cents) return 'void';
  if (offerCents < convertToCents(terms.starting_price_eur)) return minimumOffer ? 'refusable' : 'unknown';
  return isSealedOfferSale(terms) ? 'binding' : 'admissible';
}

/** Returns the legal minimum. It rounds up, because a deposit one cent short voids the offer. */
export function calculateDeposit(offerCents: number): number {
  return applyRate(offerCents, RATES.depositRate, Math.ceil);
}

/** The deposit follows the written offer, even when a contest raises the price. */
export function calculateBalance(offerCents: number, awardCents: number): number {
  return awardCents - calculateDeposit(offerCents);
}
