import { RATES } from './costs/rates.ts';
import { getCountdown } from './countdown.ts';
import type { Auction, PropertySummary } from './property.ts';
import { addDays, getRomeDay } from './rome-time.ts';

const SUNDAY = 0;
const SATURDAY = 6;

export const PLAN_STEPS = [
  'appraisal',
  'visit',
  'mortgage',
  'signature',
  'deposit',
  'offer',
  'auction',
  'balance',
] as const;
export type PlanStep = (typeof PLAN_STEPS)[number];

/** The steps that a buyer repeats for each round of a lot. */
export const ROUND_STEPS: PlanStep[] = ['deposit', 'offer', 'auction', 'balance'];

const DAYS_BEFORE_DEADLINE = { appraisal: 32, visit: 29, mortgage: 25, signature: 14, deposit: 7 };

export interface DatedStep {
  step: PlanStep;
  /** A Rome calendar day as YYYY-MM-DD. Null if it depends on an offer deadline that is not known. */
  day: string | null;
  origin: 'advice' | 'court' | 'legal_limit';
}

type SaleDates = Pick<Auction, 'auction_at' | 'offer_deadline_at'>;

/** Banks and custodians do not work at weekends. */
function moveBackToWeekday(day: string): string {
  const weekday = new Date(day).getUTCDay();
  return weekday === SATURDAY || weekday === SUNDAY ? moveBackToWeekday(addDays(day, -1)) : day;
}

/** Returns the legal limit for an award made on the day of the sale. The court's order may give less. */
export function getLatestBalanceDay(auctionAt: string): string {
  return addDays(getRomeDay(auctionAt), RATES.maxBalanceDays);
}

function scheduleStep(step: PlanStep, { auction_at, offer_deadline_at }: SaleDates): DatedStep {
  if (step === 'balance') return { step, day: getLatestBalanceDay(auction_at), origin: 'legal_limit' };
  if (step === 'auction') return { step, day: getRomeDay(auction_at), origin: 'court' };

  // The gap between deadline and sale differs by court, so a missing deadline is never derived.
  const deadlineDay = offer_deadline_at && getRomeDay(offer_deadline_at);
  if (step === 'offer') return { step, day: deadlineDay, origin: 'court' };
  const day = deadlineDay && moveBackToWeekday(addDays(deadlineDay, -DAYS_BEFORE_DEADLINE[step]));
  return { step, day, origin: 'advice' };
}

export function buildPlan(sale: SaleDates): DatedStep[] {
  return PLAN_STEPS.map((step) => scheduleStep(step, sale));
}

/** Offers close at the deadline, and no later than the sale, which decides where the deadline or its time is unknown. */
export function isOpenForOffers(lot: PropertySummary, nowMs: number): boolean {
  const isPast = (instant: string | null, hasTime: boolean): boolean =>
    instant !== null && getCountdown(instant, hasTime, nowMs).phase === 'past';
  return (
    lot.status === 'scheduled' &&
    !isPast(lot.offer_deadline_at, lot.offer_deadline_has_time) &&
    !isPast(lot.auction_at, lot.auction_has_time)
  );
}
