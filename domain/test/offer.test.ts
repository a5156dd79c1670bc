import { expect, test } from 'vitest';
import { calculateBalance, calculateDeposit, classifyOffer, getMinimumOffer } from '../src/costs/offer.ts';

const TERMS = { starting_price_eur: 135_000, minimum_offer_eur: null, sale_type: 'sealed_offers', court: null };

test.each([
  [101_249_99, 'void'],
  [101_250_00, 'refusable'],
  [134_999_99, 'refusable'],
  [135_000_00, 'binding'],
])('on a base of 135,000 an offer of %i cents is %s', (offerCents, expected) => {
  expect(classifyOffer(TERMS, offerCents)).toBe(expected);
});

test.each([
  [101_250_00, 10_125_00],
  [135_000_00, 13_500_00],
  [34_527_84, 3452_79],
])('an offer of %i cents needs a deposit of %i', (offerCents, expected) => {
  expect(calculateDeposit(offerCents)).toBe(expected);
});

test('the balance deducts the deposit of the written offer from the winning price', () => {
  expect(calculateBalance(101_250_00, 128_000_00)).toBe(117_875_00);
});

test('an estimated minimum offer rounds up', () => {
  expect(getMinimumOffer({ ...TERMS, starting_price_eur: 46_037.11 })).toEqual({ cents: 34_527_84, isEstimate: true });
});

test("the notice's minimum offer overrides the estimate", () => {
  const terms = { ...TERMS, starting_price_eur: 46_037.11, minimum_offer_eur: 34_527.83 };

  expect(getMinimumOffer(terms)).toEqual({ cents: 34_527_83, isEstimate: false });
  expect(classifyOffer(terms, 34_527_83)).toBe('refusable');
});

test('a court sale of unstated type follows the rules of sealed offers', () => {
  expect(getMinimumOffer({ ...TERMS, sale_type: null, court: 'Tribunale di Monza' }).cents).toBe(101_250_00);
});

test.each([
  { sale_type: 'open_bidding', court: 'Tribunale di Monza' },
  { sale_type: 'competitive', court: 'Tribunale di Monza' },
  { sale_type: null, court: null },
  { sale_type: null, court: 'Tribunale di Agenzia Entrate Riscossione' },
])('%o gets no estimated minimum and no promise of acceptance', (fields) => {
  const terms = { ...TERMS, ...fields };

  expect(getMinimumOffer(terms)).toBeNull();
  expect(classifyOffer(terms, 120_000_00)).toBe('unknown');
  expect(classifyOffer(terms, 135_000_00)).toBe('admissible');
});
