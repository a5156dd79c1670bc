import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateDelegateFee, calculateInstalment, estimateCosts } from '../src/costs/estimate.ts';
import { findHighestOffer, getOfferStepCents } from '../src/costs/highest-offer.ts';
import { classifyOffer, getLowestOfferCents } from '../src/costs/offer.ts';

const TERMS = { starting_price_eur: 135_000, minimum_offer_eur: 101_250, minimum_raise_eur: 1000, sale_type: null };
const FIRST_HOME = {
  regime: 'first_home',
  isLuxury: false,
  hasVat: false,
  cadastralIncomeCents: 600_00,
  maxLoanCents: 108_000_00,
  extraCents: {},
};

test.each([
  [100_000_00, 697_84],
  [100_000_01, 1046_76],
  [500_000_00, 1046_76],
  [500_000_01, 1395_68],
])("at %i cents the delegate's fee is %i", (priceCents, expected) => {
  expect(calculateDelegateFee(priceCents)).toBe(expected);
});

test('a first home at 135,000 with a loan of 108,000 needs 29,818.76 in cash', () => {
  expect(estimateCosts(135_000_00, FIRST_HOME)).toMatchObject({
    totalCents: 137_818_76,
    cashCents: 29_818_76,
    cashByDeadlineCents: 13_516_00,
    cashAfterAwardCents: 16_302_76,
  });
});

test("the user's own costs add to the cash", () => {
  const extraCents = { notary: 2000_00, works: 500_50 };

  expect(estimateCosts(135_000_00, { ...FIRST_HOME, extraCents }).cashCents).toBe(32_319_26);
});

test('a loan never pays the deposit', () => {
  expect(estimateCosts(135_000_00, { ...FIRST_HOME, maxLoanCents: 200_000_00 }).loanCents).toBe(121_500_00);
});

test.each([
  [3.2, 523_45],
  [0, 360_00],
])('108,000 at %d percent over 25 years costs %i cents a month', (annualPercent, expected) => {
  expect(calculateInstalment(108_000_00, annualPercent, 25)).toBe(expected);
});

test('the highest offer is a whole number of raises above the base', () => {
  expect(findHighestOffer(TERMS, 37_000_00, FIRST_HOME)).toMatchObject({
    estimate: { offerCents: 142_000_00 },
    spareCashCents: 181_24,
  });
});

test.each([0, -1])(
  'cash that differs by %i cents from the cost of the minimum offer leaves that much',
  (difference) => {
    expect(findHighestOffer(TERMS, 103_798_76 + difference, { ...FIRST_HOME, maxLoanCents: 0 })).toMatchObject({
      estimate: { offerCents: 101_250_00 },
      spareCashCents: difference,
    });
  },
);

test('the highest offer is valid and affordable, and the next step up is not affordable', async () => {
  const createCents = (max) => fc.integer({ min: 1, max });
  const createEuros = (max) => createCents(max * 100).map((cents) => cents / 100);
  const termsArbitrary = fc.record({
    starting_price_eur: createEuros(600_000),
    minimum_offer_eur: fc.option(createEuros(300_000), { freq: 2 }),
    minimum_raise_eur: fc.option(createEuros(5000)),
    sale_type: fc.constantFrom('sealed_offers', 'open_bidding', 'competitive'),
  });
  const assumptionsArbitrary = fc.record({
    regime: fc.constantFrom('first_home', 'other_home', 'annex', 'business', 'farmland', 'building_plot'),
    isLuxury: fc.boolean(),
    hasVat: fc.boolean(),
    cadastralIncomeCents: fc.option(createCents(5000_00)),
    maxLoanCents: fc.nat(500_000_00),
    extraCents: fc.record({ works: fc.nat(30_000_00) }),
  });

  await fc.assert(
    fc.property(termsArbitrary, createCents(600_000_00), assumptionsArbitrary, (terms, cashCents, assumptions) => {
      const isAffordable = (offerCents) => estimateCosts(offerCents, assumptions).cashCents <= cashCents;
      const { estimate, spareCashCents } = findHighestOffer(terms, cashCents, assumptions);
      const baseCents = Math.round(terms.starting_price_eur * 100);
      const stepCents = getOfferStepCents(terms);
      const nextOfferCents = baseCents + (Math.floor((estimate.offerCents - baseCents) / stepCents) + 1) * stepCents;

      expect(spareCashCents >= 0).toBe(isAffordable(getLowestOfferCents(terms)));
      expect(isAffordable(estimate.offerCents)).toBe(spareCashCents >= 0);
      expect(['void', 'unknown']).not.toContain(classifyOffer(terms, estimate.offerCents));
      expect(isAffordable(nextOfferCents)).toBe(false);
    }),
    { numRuns: 1000 },
  );
});
