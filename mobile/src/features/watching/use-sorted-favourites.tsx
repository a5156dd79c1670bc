import { getSaleCountdown } from '@aste/domain/countdown';
import type { PropertySummary } from '@aste/domain/property';
import { useState, type ReactNode } from 'react';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { SortButton } from '../../ui/sort-button.tsx';
import { watchingTexts } from './texts.ts';

const MINUTE_MS = 60_000;

/** Ascending keys. The sort is stable and the rows arrive newest first, so `added` needs none. */
const SORT_KEYS = {
  deadline: (lot) => Date.parse(lot.offer_deadline_at ?? lot.auction_at),
  added: () => 0,
  price: (lot) => lot.starting_price_eur,
  discount: (lot) => (lot.appraised_value_eur ? lot.starting_price_eur / lot.appraised_value_eur : Number.MAX_VALUE),
} satisfies Record<string, (lot: PropertySummary) => number>;
type FavouriteSort = keyof typeof SORT_KEYS;
const FAVOURITE_SORTS = Object.keys(SORT_KEYS) as FavouriteSort[];

/** Returns `rows` in the chosen order, upcoming sales first, and the control that chooses it. */
export function useSortedFavourites<Row extends { lot: PropertySummary }>(
  rows: Row[],
): { sortedRows: Row[]; sortMenu: ReactNode } {
  const { t } = useTexts(watchingTexts);
  const [sort, setSort] = useState<FavouriteSort>('deadline');
  const minuteStartMs = useClock((nowMs) => nowMs - (nowMs % MINUTE_MS));

  const sortedRows = rows
    .map((row) => {
      const { phase } = getSaleCountdown(row.lot, minuteStartMs);
      return { row, group: phase === 'upcoming' || phase === 'today' ? 0 : 1, key: SORT_KEYS[sort](row.lot) };
    })
    .sort((first, second) => first.group - second.group || first.key - second.key)
    .map(({ row }) => row);
  const options = FAVOURITE_SORTS.map((value) => ({ value, label: t(value) }));
  return {
    sortedRows,
    sortMenu: <SortButton title={t('sortTitle')} options={options} value={sort} onChange={setSort} />,
  };
}
