import { convertToCents } from '@aste/domain/costs/cents';
import { getLowestOfferCents } from '@aste/domain/costs/offer';
import type { PropertySummary } from '@aste/domain/property';

const BASE_RATIO = 0.5;
const SNAP_DISTANCE_RATIO = 0.02;

/** The offers that a track spans, in cents. Each half is linear, so that the base is always in the middle. */
export interface OfferScale {
  start: number;
  lowest: number;
  base: number;
  end: number;
  /** A power of ten near a hundredth of the base. */
  step: number;
  endsAtAppraisal: boolean;
}

export function createOfferScale(lot: PropertySummary): OfferScale {
  const base = convertToCents(lot.starting_price_eur);
  const lowest = getLowestOfferCents(lot);
  const appraisal = convertToCents(lot.appraised_value_eur ?? 0);
  // An appraisal just above the base would leave no room to try a contest.
  const endsAtAppraisal = appraisal >= base * 1.2;
  return {
    start: Math.floor(Math.min(lowest, base) * 0.88),
    lowest,
    base,
    end: endsAtAppraisal ? appraisal : Math.ceil(base * 1.5),
    step: Math.max(1, 10 ** Math.floor(Math.log10(base / 100))),
    endsAtAppraisal,
  };
}

export function getOfferRatio({ start, base, end }: OfferScale, cents: number): number {
  const halfSpan = cents < base ? base - start : end - base;
  return Math.min(1, Math.max(0, BASE_RATIO + (BASE_RATIO * (cents - base)) / halfSpan));
}

/** Returns the round offer at `ratio`. The lowest offer, the base and the end attract the thumb. */
export function getOfferAtRatio(scale: OfferScale, ratio: number): number {
  const { start, lowest, base, end, step } = scale;
  const mark = [base, lowest, end].find((cents) => Math.abs(getOfferRatio(scale, cents) - ratio) < SNAP_DISTANCE_RATIO);
  const halfSpan = ratio < BASE_RATIO ? base - start : end - base;
  return mark ?? Math.round((base + (ratio / BASE_RATIO - 1) * halfSpan) / step) * step;
}

/** Returns the next round offer in `direction`, stopping at the lowest offer and at the base. */
export function getAdjacentOffer({ start, lowest, base, step }: OfferScale, cents: number, direction: 1 | -1): number {
  const marks = [lowest, base];
  if (direction === 1) return Math.min((Math.floor(cents / step) + 1) * step, ...marks.filter((mark) => mark > cents));
  if (cents <= start) return cents;
  return Math.max((Math.ceil(cents / step) - 1) * step, ...marks.filter((mark) => mark < cents));
}
