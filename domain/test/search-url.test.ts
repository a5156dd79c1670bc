import { parse as parseQueryString } from 'node:querystring';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { listPlaces, listTowns } from '../src/places/place-list.ts';
import { PLACE_LEVELS } from '../src/places/place.ts';
import { CATEGORIES, OCCUPANCIES, SUBTYPES } from '../src/property.ts';
import { filtersSchema, searchSchema, SORTS } from '../src/search.ts';
import { createSearchParams, formatSearchQuery, parseSearchParams } from '../src/search-url.ts';

const formatQuery = (sortedSearch) => formatSearchQuery(createSearchParams(sortedSearch));
const parseQuery = (query, resolvePlace) => parseSearchParams(parseQueryString(query.slice(1)), resolvePlace);

const createList = (values) => fc.uniqueArray(values, { minLength: 1, maxLength: 4 });
const createChoice = (values) => fc.nat(values.length - 1).map((index) => values[index]);
const createAmount = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((cents) => cents / 100);
const compareLevels = (first, second) => PLACE_LEVELS.indexOf(first.level) - PLACE_LEVELS.indexOf(second.level);

const texts = fc
  .oneof(fc.string(), fc.string({ unit: fc.constantFrom('è', '€', '🏠', ' ', '&', '%', '+', '#') }))
  .map((text) => text.trim())
  .filter((text) => text !== '');
const places = fc
  .oneof(...PLACE_LEVELS.map((level) => createChoice(listPlaces().filter((place) => place.level === level))))
  .map(({ level, name, code }) => ({ level, name, code }));
const FILTER_VALUES = {
  places: fc
    .uniqueArray(places, { minLength: 1, selector: ({ code }) => code })
    .map((values) => values.toSorted(compareLevels)),
  near: fc
    .tuple(createChoice(listTowns()), createAmount(1, 200))
    .map(([{ name, code }, radius_km]) => ({ name, code, radius_km })),
  categories: createList(createChoice(CATEGORIES)),
  subtypes: createList(createChoice(SUBTYPES)),
  occupancies: createList(createChoice(OCCUPANCIES)),
  courts: createList(texts),
  price_min: createAmount(0, 1000),
  price_max: createAmount(1000, 9_000_000),
  price_basis: fc.constantFrom('starting_price', 'minimum_offer'),
  area_min: createAmount(0, 100),
  area_max: createAmount(100, 50_000),
  date_from: fc.constant('2027-02-28'),
  date_to: fc.constant('2027-12-31'),
  text: texts,
  whole_ownership_only: fc.constant(true),
  show_past: fc.constant(true),
};
const filters = fc.record(FILTER_VALUES, { requiredKeys: [] });
const triangles = fc.tuple(createAmount(7, 17), createAmount(36, 46)).map(([lng, lat]) => [
  [lng, lat],
  [lng + 1, lat],
  [lng, lat + 1],
]);
const sortedSearches = fc.record({
  search: fc.record({ filters, polygon: fc.option(triangles) }),
  sort: createChoice(SORTS),
});

test('the generated searches use every filter', () => {
  expect(Object.keys(FILTER_VALUES).sort()).toEqual(Object.keys(filtersSchema.shape).sort());
});

test('every search is the same after a round trip through its URL', async () => {
  await fc.assert(
    fc.asyncProperty(sortedSearches, (sortedSearch) => {
      expect(parseQuery(formatQuery(sortedSearch))).toEqual({ ...sortedSearch, hasInvalidValues: false });
    }),
  );
});

test('a URL that is truncated anywhere gives a valid search, and never a different area', async () => {
  await fc.assert(
    fc.asyncProperty(sortedSearches, fc.nat(), (sortedSearch, lengthSeed) => {
      const query = formatQuery(sortedSearch);
      const { search } = parseQuery(query.slice(0, lengthSeed % (query.length + 1)));
      expect(searchSchema.safeParse(search).error).toBeUndefined();
      expect([null, sortedSearch.search.polygon]).toContainEqual(search.polygon);
    }),
  );
});

test.each([
  '',
  '?city=Monza_108033&category=residential&category=land&price_max=250000&sort=price_asc',
  '?polygon=9.2-45.5_9.4-45.5_9.2-45.7_9.2-45.5',
])('the query "%s" is written without escapes or defaults', (query) => {
  expect(formatQuery(parseQuery(query))).toBe(query);
});

test.each([
  'category=castle',
  'price_max=cheap',
  'price_max=',
  'price_max=-1',
  'area_max=10',
  'date_from=2027-02-31',
  'show_past=maybe',
  'near=Monza_108033',
  'text=%00',
  'sort=random',
  'polygon=9-45_10-46_10-45_9-46_9-45',
])('"%s" is dropped and reported, and the rest is kept', (invalidParam) => {
  const parsed = parseQuery(`?category=land&area_min=50&${invalidParam}`);

  expect(formatQuery(parsed)).toBe('?category=land&area_min=50');
  expect(parsed.hasInvalidValues).toBe(true);
});

test('a place that the resolver does not know is dropped and reported', () => {
  const parsed = parseQuery('?city=Monza&city=Atlantis', (place) => (place.name === 'Monza' ? place : undefined));

  expect(formatQuery(parsed)).toBe('?city=Monza');
  expect(parsed.hasInvalidValues).toBe(true);
});

test('a tracking parameter is not reported', () => {
  expect(parseQuery('?category=land&utm_source=mail').hasInvalidValues).toBe(false);
});
