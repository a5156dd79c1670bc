import { expect, test } from 'vitest';
import { isInsideBounds, ITALY_BOUNDS } from '../src/geometry.ts';
import { findPlaceByCode, findTownByCode, getPlaceBounds, listPlaces, listTowns } from '../src/places/place-list.ts';

test.each([
  ['region', 20],
  ['province', 110],
  ['city', 7894],
])('the %s level has %i places, each with its own code', (level, expected) => {
  const codes = listPlaces()
    .filter((place) => place.level === level)
    .map((place) => place.code);

  expect(codes).toHaveLength(expected);
  expect(new Set(codes).size).toBe(expected);
});

test('every town lies within the bounds of Italy', () => {
  expect(listTowns().filter(({ lng, lat }) => !isInsideBounds([lng, lat], ITALY_BOUNDS))).toEqual([]);
});

test('no name holds a mis-encoded character', () => {
  expect(listPlaces().filter(({ name }) => !/^[\p{L}' .-]+$/u.test(name))).toEqual([]);
});

test('a town carries its province, region and centre', () => {
  expect(findTownByCode('108033')).toMatchObject({
    name: 'Monza',
    province: 'MB',
    region: 'Lombardia',
    region_code: '03',
    lat: expect.closeTo(45.58, 1),
    lng: expect.closeTo(9.27, 1),
  });
});

test.each([
  ['15146', 'Milano', '015146', 'MI'],
  ['1272', 'Torino', '001272', 'TO'],
  ['090047', 'Olbia', '113017', 'OT'],
  ['92009', 'Cagliari', '118006', 'CA'],
  ['111009', 'Carbonia', '119003', 'CI'],
  ['111089', 'Teulada', '119024', 'CI'],
  ['111107', 'Villaspeciosa', '118072', 'CA'],
  ['018082', 'Montalto Pavese', '018094', 'PV'],
  ['024071', 'Castegnero Nanto', '024129', 'VI'],
])('the short or superseded code %s finds %s', (input, name, code, province) => {
  expect(findTownByCode(input)).toMatchObject({ name, code, province });
});

test.each([
  ['region', '3', 'Lombardia'],
  ['province', 'na', 'Napoli'],
  ['province', 'SU', undefined],
  ['province', '03', undefined],
  ['city', '', undefined],
  ['city', 'MI', undefined],
] as const)('the %s with code "%s" is %s', (level, code, expected) => {
  expect(findPlaceByCode(level, code)?.name).toBe(expected);
});

test('the bounds of a province contain all of its towns', () => {
  const bounds = getPlaceBounds(findPlaceByCode('province', 'AG')!);
  const towns = listTowns().filter((town) => town.province === 'AG');

  expect(towns.every(({ lng, lat }) => isInsideBounds([lng, lat], bounds))).toBe(true);
});

test('a city has wider bounds than a village', () => {
  const [romeWest, , romeEast] = getPlaceBounds(findTownByCode('058091')!);
  const [villageWest, , villageEast] = getPlaceBounds(findTownByCode('001001')!);

  expect(romeEast - romeWest).toBeGreaterThan(3 * (villageEast - villageWest));
});
