import { findTowns } from '@aste/domain/places/resolve-place';
import { expect, test } from 'vitest';
import { isInsideItaly } from '../base-map/italy-outline.ts';
import { generateListings, type Listing } from '../catalogue/generate-listings.ts';

const now = new Date('2030-03-11T07:00Z');
const nextWeek = new Date('2030-03-18T07:00Z');
const market = { seed: 7, now, upcomingLotCount: 10_000, pastAuctionCount: 20_000 };
const smallMarket = { ...market, upcomingLotCount: 500, pastAuctionCount: 1000 };

const listings = [...generateListings(market)];
const isUpcoming = (listing: Listing) => listing.status === 'scheduled' && listing.auction_at >= '2030-03-11';
const upcoming = listings.filter(isUpcoming);

const getShare = (predicate: (listing: Listing) => boolean) => upcoming.filter(predicate).length / upcoming.length;
const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
const getCaseId = (listing: Listing) => listing.id.split('-').slice(0, 2).join('-');
const indexById = (rows: Iterable<Listing>) => new Map(Array.from(rows, (row) => [row.id, row]));

test('the market has about the requested size', () => {
  expect(upcoming.length / market.upcomingLotCount).toBeCloseTo(1, 1);
  expect((listings.length - upcoming.length) / market.pastAuctionCount).toBeCloseTo(1, 1);
});

test.each([
  ['residential', 0.53],
  ['commercial', 0.19],
  ['land', 0.12],
  ['industrial', 0.03],
  [null, 0.13],
])('category %s has a share of %f', (category, expected) => {
  expect(Math.abs(getShare((listing) => listing.category === category) - expected)).toBeLessThan(0.015);
});

test.each([
  ['Lombardia', 0.12],
  ['Calabria', 0.075],
  ['Liguria', 0.019],
])('%s has a share of %f', (region, expected) => {
  const share = getShare(({ city, province }) => findTowns({ name: city, province })[0].region === region);

  expect(Math.abs(share - expected)).toBeLessThan(0.015);
});

test('base prices are log-normal with mu 10.9 and sigma 1.2', () => {
  const logPrices = upcoming.map((listing) => Math.log(listing.starting_price_eur));
  const mu = getMean(logPrices);

  expect(Math.abs(mu - 10.9)).toBeLessThan(0.1);
  expect(Math.sqrt(getMean(logPrices.map((value) => (value - mu) ** 2)))).toBeCloseTo(1.2, 1);
});

test('about two lots in five have no coordinates', () => {
  expect(getShare((listing) => listing.lat === null)).toBeCloseTo(0.39, 1);
});

test.each<[string, (listing: Listing) => boolean]>([
  ['no sale time', (listing) => !listing.auction_at.includes(':')],
  ['no deadline', (listing) => listing.offer_deadline_at === null],
  ['no area', (listing) => listing.area_m2 === null],
  ['no appraisal', (listing) => listing.appraised_value_eur === null],
  ['no photo', (listing) => listing.photos.length === 0],
  ['a share for sale', (listing) => listing.right_sold === 'share'],
  ['bare ownership for sale', (listing) => listing.right_sold === 'bare_ownership'],
])('a minority of lots has %s', (_name, predicate) => {
  expect(getShare(predicate)).toBeGreaterThan(0);
  expect(getShare(predicate)).toBeLessThan(0.35);
});

test('every status occurs', () => {
  expect(new Set(listings.map((listing) => listing.status))).toEqual(
    new Set(['scheduled', 'deserted', 'sold', 'withdrawn', 'suspended']),
  );
});

test('no lot is in the sea or abroad', () => {
  expect(listings.filter(({ lng, lat }) => lng !== null && !isInsideItaly([lng, lat!]))).toEqual([]);
});

test('lots of one case share a point', () => {
  const cases = [...Map.groupBy(listings, getCaseId).values()];

  expect(cases.filter((rows) => new Set(rows.map(({ lat, lng }) => `${lat} ${lng}`)).size > 1)).toEqual([]);
});

test('no two cases of a court share a code', () => {
  expect(new Set(listings.map(({ court, case_code }) => court + case_code)).size).toBe(
    new Set(listings.map(getCaseId)).size,
  );
});

test("a court's own town is in its district", () => {
  expect(new Set(listings.filter(({ city }) => city === 'Monza').map(({ court }) => court))).toEqual(
    new Set(['Tribunale di Monza']),
  );
});

test('a later round follows a more expensive round that had no offers', () => {
  const inconsistent = listings.filter((listing, index) => {
    if (listing.id.endsWith('-1')) return false;
    const previous = listings[index - 1];
    return (
      previous.status !== 'deserted' ||
      previous.auction_at >= listing.auction_at ||
      previous.starting_price_eur <= listing.starting_price_eur
    );
  });

  expect(inconsistent).toEqual([]);
});

test('upcoming lots have distinct descriptions', () => {
  expect(new Set(upcoming.map(({ description }) => description)).size).toBe(upcoming.length);
});

test('no text holds template syntax or a missing value', () => {
  expect(listings.filter(({ title, description }) => /[{|}]|undefined|null|NaN/.test(title + description))).toEqual([]);
});

test('the same seed gives the same listings all day', () => {
  expect([...generateListings({ ...smallMarket, now: new Date('2030-03-11T22:59Z') })]).toEqual([
    ...generateListings(smallMarket),
  ]);
});

test('another seed gives other listings', () => {
  expect([...generateListings({ ...smallMarket, seed: 8 })]).not.toEqual([...generateListings(smallMarket)]);
});

test("last week's listings plus the changes since then equal this week's", () => {
  const changes = [...generateListings({ ...smallMarket, now: nextWeek, changedSince: now })];
  const toppedUp = indexById([...generateListings(smallMarket), ...changes]);
  const expected = [...generateListings({ ...smallMarket, now: nextWeek })];

  expect(expected.map(({ id }) => toppedUp.get(id))).toEqual(expected);
  expect(changes.length).toBeLessThan(expected.length / 4);
});

test('nothing changes within a day', () => {
  expect([...generateListings({ ...smallMarket, changedSince: now })]).toEqual([]);
});
