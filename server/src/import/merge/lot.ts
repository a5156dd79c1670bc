import type { AuctionStatus } from '@aste/domain/property';
import type { SaleFacts } from '../listing.ts';
import type { CompleteLotFacts } from '../normalize/infer-facts.ts';

/** An auction in memory while a batch is merged. */
export interface Round {
  id: string;
  sourceId: number;
  sourceKey: string;
  roundIndex: number;
  day: string;
  previousDays: string[];
  correctedFields: string[];
  facts: SaleFacts & { status: AuctionStatus };
  /** The facts in the database, or null for a new auction. */
  storedFacts: Round['facts'] | null;
  /** True once a row of this load has described it. */
  isListed: boolean;
}

/** A property in memory while a batch is merged, with all of its auctions. */
export interface Lot {
  id: string;
  isDeleted: boolean;
  correctedFields: string[];
  facts: CompleteLotFacts;
  /** The facts in the database, or null for a new property. */
  storedFacts: CompleteLotFacts | null;
  rounds: Round[];
}

export interface MergeClock {
  /** ISO 8601 in UTC. */
  instant: string;
  /** The Rome day of `instant`. */
  day: string;
}

export function hasOutcome({ status }: SaleFacts): boolean {
  return status === 'sold' || status === 'deserted';
}

/** A sale with no time is past only after its day. */
export function isSalePast(sale: SaleFacts, saleDay: string, clock: MergeClock): boolean {
  return hasOutcome(sale) || (sale.auction_has_time ? sale.auction_at <= clock.instant : saleDay < clock.day);
}

export function findLatestRound(rounds: Round[]): Round | undefined {
  return rounds.reduce<Round | undefined>(
    (latest, round) => (latest && latest.day > round.day ? latest : round),
    undefined,
  );
}
