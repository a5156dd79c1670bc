import { expect, test } from 'vitest';
import { detectNews } from '../../src/alerts/favourite-news.ts';

const STATE = {
  auction_id: 'first',
  status: 'scheduled',
  starting_price_eur: 180_000,
  auction_at_ms: 2000,
  offer_deadline_at_ms: 1000,
  reminder_days: null,
};
const NEXT_ROUND = { auction_id: 'second', auction_at_ms: 9000, offer_deadline_at_ms: 8000 };

test.each([
  [{}, { starting_price_eur: 150_000 }, ['cheaper']],
  [{}, { starting_price_eur: 135_000 }, ['target_reached', 'cheaper']],
  [{ starting_price_eur: 135_000 }, { starting_price_eur: 120_000 }, ['cheaper']],
  [{}, { starting_price_eur: 190_000 }, []],
  [{ status: 'deserted' }, NEXT_ROUND, ['new_round']],
  [NEXT_ROUND, {}, ['moved']],
  [{}, { auction_id: 'duplicate' }, []],
  [{}, { auction_at_ms: 3000 }, ['moved']],
  [{}, { offer_deadline_at_ms: 500 }, ['moved']],
  [{ reminder_days: 7 }, { reminder_days: 7, offer_deadline_at_ms: 500 }, ['closing_within_7_days', 'moved']],
  [{}, { status: 'suspended' }, ['suspended']],
  [{}, { status: 'withdrawn' }, ['withdrawn']],
  [{}, { ...NEXT_ROUND, status: 'sold', starting_price_eur: 100_000 }, ['sold']],
  [{ status: 'sold' }, { status: 'sold', starting_price_eur: 100_000 }, []],
  [{ status: 'suspended' }, {}, ['resumed']],
  [{}, { status: 'deserted' }, []],
  [{ reminder_days: 2 }, {}, []],
])('with a target of 135,000, a change from %o to %o means %j', (before, after, expected) => {
  const change = { known_state: { ...STATE, ...before }, state: { ...STATE, ...after }, target_price_eur: 135_000 };

  expect(detectNews(change)).toEqual(expected);
});
