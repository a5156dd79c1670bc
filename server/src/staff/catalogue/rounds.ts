import { getRomeDay } from '@aste/domain/rome-time';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { InvalidRequestError, NotFoundError } from '../../http/problem.ts';
import type { StoredLot } from './stored-lot.ts';

type StoredRound = StoredLot['auctions'][number];

export function findRound({ auctions }: StoredLot, roundId: string): StoredRound {
  const round = auctions.find((auction) => auction.id === roundId);
  if (!round) throw new NotFoundError('round', roundId);
  return round;
}

function listAuctionIds({ auctions }: StoredLot, day: string): string[] {
  return auctions.filter((auction) => getRomeDay(auction.auction_at) === day).map((auction) => auction.id);
}

export function assertDayUnused(lot: StoredLot, day: string): void {
  if (listAuctionIds(lot, day).length > 0)
    throw new InvalidRequestError({
      field: 'round.sale_day',
      code: 'day_taken',
      message: `Another round is on ${day}`,
    });
}

/** Updates `round` and other sources' records of it, which a merged lot can have. */
export async function updateRoundRecords(
  trx: Database,
  lot: StoredLot,
  round: StoredRound,
  columns: Updateable<Tables['auction']>,
): Promise<void> {
  await trx
    .updateTable('auction')
    .set(columns)
    .where('id', 'in', listAuctionIds(lot, getRomeDay(round.auction_at)))
    .execute();
}
