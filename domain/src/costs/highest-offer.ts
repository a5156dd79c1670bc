import { convertToCents } from './cents.ts';
import { estimateCosts, type CostAssumptions, type CostEstimate } from './estimate.ts';
import { getLowestOfferCents, type OfferTerms } from './offer.ts';

const DEFAULT_STEP_EUR = 100;

export interface HighestOffer {
  /** The costs of the highest affordable offer, or of the lowest valid one if the lot is out of reach. */
  estimate: CostEstimate;
  /** The cash that remains. It is negative if the lot is out of reach. */
  spareCashCents: number;
}

/** Returns the distance between two offers: the notice's minimum raise, or a round amount if it states none. */
export function getOfferStepCents(terms: OfferTerms): number {
  return convertToCents(terms.minimum_raise_eur ?? DEFAULT_STEP_EUR);
}

/** Considers the lowest valid offer, and every higher one that is a whole number of steps from the base. */
export function findHighestOffer(terms: OfferTerms, cashCents: number, assumptions: CostAssumptions): HighestOffer {
  const baseCents = convertToCents(terms.starting_price_eur);
  const lowestCents = getLowestOfferCents(terms);
  const stepCents = getOfferStepCents(terms);
  function estimateStep(stepIndex: number): CostEstimate {
    return estimateCosts(Math.max(lowestCents, baseCents + stepIndex * stepCents), assumptions);
  }

  // The cash needed never falls as the offer rises, so a binary search applies.
  let lowIndex = Math.floor((lowestCents - baseCents) / stepCents);
  let highIndex = Math.ceil((cashCents + assumptions.maxLoanCents - baseCents) / stepCents);
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (estimateStep(middleIndex).cashCents <= cashCents) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }

  const estimate = estimateStep(lowIndex);
  return { estimate, spareCashCents: cashCents - estimate.cashCents };
}
