import { expect, test } from 'vitest';
import { listTaxRegimes } from '../src/costs/tax-regime.ts';
import { calculateLoanTax, calculatePurchaseTaxes } from '../src/costs/taxes.ts';
import { CATEGORIES, SUBTYPES } from '../src/property.ts';

const DEFAULTS = { isLuxury: false, hasVat: false, cadastralIncomeCents: null };
const LOT_KINDS = [...CATEGORIES, null].flatMap((category) =>
  [...SUBTYPES, null].map((subtype) => ({ category, subtype })),
);

function calculateTaxesEur(regime, priceEur, assumptions = {}) {
  return calculatePurchaseTaxes(priceEur * 100, { ...DEFAULTS, regime, ...assumptions }).totalCents / 100;
}

test.each([
  ['first_home', 135_000, {}, 2800],
  ['first_home', 135_000, { cadastralIncomeCents: 600_00 }, 1486],
  ['first_home', 135_000, { cadastralIncomeCents: 400_00 }, 1100],
  ['first_home', 135_000, { cadastralIncomeCents: 0 }, 2800],
  ['first_home', 50_025, {}, 1101],
  ['other_home', 135_000, {}, 12_250],
  ['other_home', 135_000, { cadastralIncomeCents: 600_00 }, 6904],
  ['other_home', 60_000, { cadastralIncomeCents: 600_00 }, 5500],
  ['first_home', 400_000, { cadastralIncomeCents: 2500_00, isLuxury: true }, 28_450],
  ['annex', 8000, {}, 1100],
  ['business', 90_000, {}, 8200],
  ['business', 90_000, { cadastralIncomeCents: 300_00 }, 8200],
  ['farmland', 40_000, {}, 6100],
  ['farmland', 40_000, { hasVat: true }, 6100],
  ['first_home', 135_000, { hasVat: true }, 6000],
  ['first_home', 135_000, { hasVat: true, cadastralIncomeCents: 600_00 }, 6000],
  ['other_home', 135_000, { hasVat: true }, 14_100],
  ['first_home', 400_000, { hasVat: true, isLuxury: true }, 88_600],
  ['business', 90_000, { hasVat: true }, 23_600],
  ['building_plot', 90_000, { hasVat: true }, 20_400],
])('%s at %i with %o pays %i in taxes', (regime, priceEur, assumptions, expected) => {
  expect(calculateTaxesEur(regime, priceEur, assumptions)).toBe(expected);
});

test.each([
  [{ regime: 'first_home' }, 270_00],
  [{ regime: 'first_home', isLuxury: true }, 2160_00],
  [{ regime: 'other_home' }, 2160_00],
])('a loan of 108,000 for %o is taxed %i cents', (assumptions, expected) => {
  expect(calculateLoanTax(108_000_00, { ...DEFAULTS, ...assumptions })).toBe(expected);
});

test.each([
  { category: 'commercial', subtype: 'shop' },
  { category: 'residential', subtype: 'shop' },
  { category: 'residential', subtype: 'land' },
  { category: 'residential', subtype: 'garage' },
  { category: 'land', subtype: null },
  { category: null, subtype: null },
])('%o cannot be a first home', (lot) => {
  expect(listTaxRegimes(lot)).not.toContain('first_home');
});

test('the default regime of every kind of lot is its most expensive', () => {
  for (const lot of LOT_KINDS) {
    const taxes = listTaxRegimes(lot).map((regime) => calculateTaxesEur(regime, 135_000));

    expect(taxes[0], JSON.stringify(lot)).toBe(Math.max(...taxes));
  }
});
