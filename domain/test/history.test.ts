import { expect, test } from 'vitest';
import { getLowestNextBase } from '../src/history.ts';

const AUCTION = { status: 'scheduled', sale_type: 'sealed_offers', round_number: 3, starting_price_eur: 100_000 };

test.each([
  [1, 180_000, 135_000],
  [2, 135_000, 101_250],
  [3, 101_250, 75_937.5],
  [4, 75_937.5, 37_968.75],
])('after round %i at %d the base can fall to %d', (round_number, starting_price_eur, expected) => {
  expect(getLowestNextBase({ ...AUCTION, round_number, starting_price_eur })).toBe(expected);
});

test('an insolvency sale can halve after the third round', () => {
  expect(getLowestNextBase({ ...AUCTION, sale_type: 'competitive' })).toBe(50_000);
});

test('a court sale of unstated type follows the rule of sealed offers', () => {
  expect(getLowestNextBase({ ...AUCTION, sale_type: null, court: 'Tribunale di Monza' })).toBe(75_000);
});

test.each([
  { round_number: null },
  { status: 'sold' },
  { status: 'withdrawn' },
  { sale_type: 'open_bidding' },
  { sale_type: null, court: null },
])('a round with %o has no lowest next base', (fields) => {
  expect(getLowestNextBase({ ...AUCTION, ...fields })).toBeNull();
});
