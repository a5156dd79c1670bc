import type { FavouriteChange } from '../favourites/lot-state.ts';

export type NewsKind =
  | 'closing_within_2_days'
  | 'closing_within_7_days'
  | 'target_reached'
  | 'cheaper'
  | 'new_round'
  | 'resumed'
  | 'moved'
  | 'suspended'
  | 'withdrawn'
  | 'sold';

/** Returns what a change means to the user, most urgent first. */
export function detectNews({ known_state, state, is_past, target_price_eur }: FavouriteChange): NewsKind[] {
  const known = known_state ?? { ...state, reminder_days: null };
  const hasSaleMoved = state.auction_at_ms !== known.auction_at_ms;
  const hasDeadlineMoved = state.offer_deadline_at_ms !== known.offer_deadline_at_ms;
  // Merging duplicate lots changes the id of a round but not its date. Deleting a round reveals an earlier one.
  const isNewRound = state.auction_id !== known.auction_id && state.auction_at_ms > known.auction_at_ms;
  const hasStatusChanged = state.status !== known.status;

  if (state.status === 'deserted') return [];
  if (state.status !== 'scheduled') return hasStatusChanged || isNewRound ? [state.status] : [];
  if (is_past) return [];

  const isAtTarget = (priceEur: number) => target_price_eur !== null && priceEur <= target_price_eur;
  const news: NewsKind[] = [];
  if (state.reminder_days !== null && (state.reminder_days !== known.reminder_days || hasDeadlineMoved)) {
    news.push(`closing_within_${state.reminder_days}_days`);
  }
  if (isAtTarget(state.starting_price_eur) && !isAtTarget(known.starting_price_eur)) news.push('target_reached');
  if (state.starting_price_eur < known.starting_price_eur) news.push('cheaper');
  if (isNewRound) return [...news, 'new_round'];

  if (hasStatusChanged) news.push('resumed');
  if (hasSaleMoved || hasDeadlineMoved) news.push('moved');
  return news;
}
