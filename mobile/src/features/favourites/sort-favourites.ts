import { getSaleCountdown } from '@aste/domain/countdown';
import type { PropertySummary } from '@aste/domain/property';
import type { FavouriteRow } from './use-favourites.ts';

export const FAVOURITE_SORTS = ['deadline', 'added', 'price', 'discount'] as const;
export type FavouriteSort = (typeof FAVOURITE_SORTS)[number];

/** Ascending keys. The sort is stable and the rows arrive newest first, so `added` needs none. */
const SORT_KEYS: Record<FavouriteSort, (lot: PropertySummary) => number> = {
  deadline: (lot) => Date.parse(lot.offer_deadline_at ?? lot.auction_at),
  added: () => 0,
  price: (lot) => lot.starting_price_eur,
  discount: (lot) => (lot.appraised_value_eur ? lot.starting_price_eur / lot.appraised_value_eur : Number.MAX_VALUE),
};

/** Returns `rows` in the order `sort`, with the sales that are upcoming at `nowMs` first. */
export function sortFavourites(rows: FavouriteRow[], sort: FavouriteSort, nowMs: number): FavouriteRow[] {
  return rows
    .map((row) => {
      const { phase } = getSaleCountdown(row.lot, nowMs);
      return { row, group: phase === 'upcoming' || phase === 'today' ? 0 : 1, key: SORT_KEYS[sort](row.lot) };
    })
    .sort((first, second) => first.group - second.group || first.key - second.key)
    .map(({ row }) => row);
}
