import {
  createOfferScale,
  getAdjacentOffer,
  getOfferAtRatio,
  getOfferRatio,
} from '../src/features/costs/offer-scale.ts';

const SCALE = createOfferScale({
  starting_price_eur: 46_037.11,
  minimum_offer_eur: 34_527.83,
  appraised_value_eur: null,
});

test.each([
  [34_600_00, -1, 34_527_83],
  [34_527_83, -1, 34_500_00],
  [46_000_00, 1, 46_037_11],
  [46_037_11, 1, 46_100_00],
])('from %i cents, a step in direction %i stops at %i', (cents, direction, expected) => {
  expect(getAdjacentOffer(SCALE, cents, direction)).toBe(expected);
});

test.each([34_527_83, 40_000_00, 46_037_11, 60_000_00])('the position of %i cents selects that offer', (cents) => {
  expect(getOfferAtRatio(SCALE, getOfferRatio(SCALE, cents))).toBe(cents);
});
