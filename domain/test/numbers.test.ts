import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatArea, formatEuro, formatNumber, parseAmount } from '../src/numbers.ts';

test.each([
  ['200000', 200_000],
  ['200.000', 200_000],
  ['200,000', 200_000],
  [' 200 000 ', 200_000],
  ["1'250'000", 1_250_000],
  ['46.037,11', 46_037.11],
  ['46,037.11', 46_037.11],
  ['105000.00', 105_000],
  ['82,5', 82.5],
  ['0', 0],
])('parseAmount reads %j as %d', (text, expectedAmount) => {
  expect(parseAmount(text)).toBe(expectedAmount);
});

test.each(['', 'abc', '-5', '1e5', '1.2.3', '20.00.000', '1.000.50', '1.000,000', '0.500', '1234.567'])(
  'parseAmount refuses %j',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('any amount formatted in either language parses back to the cent', async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 0, max: 1e13 }), fc.constantFrom('it', 'en'), (cents, language) => {
      expect(parseAmount(formatNumber(cents / 100, language))).toBe(cents / 100);
    }),
  );
});

test.each([
  [135_000, 'it', '135.000\u00a0€'],
  [9500, 'it', '9.500\u00a0€'],
  [75_937.5, 'it', '75.937,50\u00a0€'],
  [135_000, 'en', '€135,000'],
  [139.21, 'en', '€139.21'],
])('formatEuro writes %d in %s as %j', (amount, language, expectedText) => {
  expect(formatEuro(amount, language)).toBe(expectedText);
});

test('formatArea groups four digits in Italian', () => {
  expect(formatArea(1242.5, 'it')).toBe('1.242,5\u00a0m²');
});
