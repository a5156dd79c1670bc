import type { Auction } from '@aste/domain/property';
import type { Random } from '../random.ts';
import { formatDay, type Day } from './days.ts';
import { DOCUMENT_KINDS, getDocumentPath } from './document-routes.ts';
import type { Round } from './schedule.ts';

export type AuctionColumns = Omit<Auction, 'id' | 'auction_has_time' | 'offer_deadline_has_time'>;

/** What the court's order fixes for every lot and round of a case. */
interface SaleRules extends Pick<Auction, 'sale_type' | 'sale_mode' | 'documents'> {
  saleTime: string | null;
  hasDeadline: boolean;
  deadlineDaysBefore: number;
  deadlineTime: string | null;
  /** The first base price as a fraction of the appraisal, or null where prices are round figures. */
  unroundedFactor: number | null;
  /** Each base price as a fraction of the previous one. */
  relistingFactor: number;
  minimumOfferFactor: number | null;
  hasRoundNumbers: boolean;
}

const SALE_TIMES = [
  '09:00',
  '09:30',
  '10:00',
  '10:00',
  '10:30',
  '11:00',
  '11:30',
  '12:00',
  '15:00',
  '15:00',
  '15:30',
  '16:00',
];
const DOCUMENTS = DOCUMENT_KINDS.map((kind) => ({ kind, url: getDocumentPath(kind) }));
/** An invented lot has no page of its own on the Ministry's portal. */
const PORTAL_URL = 'https://pvp.giustizia.it/pvp/';
const MINIMUM_RAISES = [10_000, 5000, 3000, 2000, 1000, 500, 250, 100];

export function pickSaleRules(random: Random): SaleRules {
  return {
    sale_type: random.pickWeighted([
      ['sealed_offers', 86],
      ['competitive', 10],
      ['open_bidding', 1],
      [null, 3],
    ]),
    sale_mode: random.pickWeighted([
      ['timed_online', 38],
      ['mixed', 32],
      ['live_online', 14],
      ['in_person', 12],
      [null, 4],
    ]),
    // Sales with no time sort first in their day, so more of them would fill the list's first screen.
    saleTime: random.nextBoolean(0.997) ? random.pickItem(SALE_TIMES) : null,
    hasDeadline: random.nextBoolean(0.9),
    deadlineDaysBefore: random.nextBoolean(0.9) ? 1 : 7,
    deadlineTime: random.pickWeighted([
      ['12:00', 60],
      ['13:00', 35],
      [null, 5],
    ]),
    unroundedFactor: random.nextBoolean(0.29) ? random.nextFloat(0.85, 1) : null,
    relistingFactor: random.pickItem([0.75, 0.75, 0.8]),
    minimumOfferFactor: random.pickWeighted([
      [0.75, 95],
      [1, 2],
      [null, 3],
    ]),
    hasRoundNumbers: random.nextBoolean(0.8),
    documents: DOCUMENTS.slice(0, random.pickItem([0, 1, 2, 3, 3, 3, 3, 3])),
  };
}

function roundToCents(amount: number): number {
  return Math.round(amount * 100) / 100;
}

function roundToFigure(amount: number): number {
  return Math.ceil(Number(amount.toPrecision(4)));
}

interface AuctionOptions {
  rules: SaleRules;
  round: Round;
  roundIndex: number;
  appraisal: number;
  /** The winning bid as a multiple of the base price. */
  bidFactor: number;
  today: Day;
}

/** Returns the terms of one round as they are known on `today`. */
export function createAuction({
  rules,
  round,
  roundIndex,
  appraisal,
  bidFactor,
  today,
}: AuctionOptions): AuctionColumns {
  const reducedPrice = appraisal * rules.relistingFactor ** roundIndex;
  const price = rules.unroundedFactor
    ? roundToCents(reducedPrice * rules.unroundedFactor)
    : roundToFigure(reducedPrice);
  const status = round.outcomeDay <= today ? round.outcome : 'scheduled';
  return {
    status,
    auction_at: formatDay(round.saleDay, rules.saleTime),
    offer_deadline_at: rules.hasDeadline
      ? formatDay(round.saleDay - rules.deadlineDaysBefore, rules.deadlineTime)
      : null,
    starting_price_eur: price,
    minimum_offer_eur: rules.minimumOfferFactor && roundToCents(price * rules.minimumOfferFactor),
    minimum_raise_eur: MINIMUM_RAISES.find((raise) => raise <= price / 30) ?? null,
    sale_price_eur:
      status === 'sold' ? roundToFigure(price * Math.max(bidFactor, (rules.minimumOfferFactor ?? 1) + 0.01)) : null,
    sale_type: rules.sale_type,
    sale_mode: rules.sale_mode,
    round_number: rules.hasRoundNumbers ? roundIndex + 1 : null,
    documents: rules.documents,
    official_url: PORTAL_URL,
  };
}
