import { searchProperties } from '@aste/domain/api/search';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

/** Loads `lotsByName` for the enclosing describe block, and returns a function that lists the names a search finds. */
function useCatalogue(lotsByName) {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ now: () => new Date('2027-02-15T08:00:00Z') });
    await server.addLots(Object.entries(lotsByName).map(([name, lot]) => ({ ...lot, lot_number: name })));
  });
  afterAll(() => server.stop());

  return async function findNames(filters, polygon) {
    const { items } = await server.call(searchProperties, { body: { filters, polygon } });
    return items.map((item) => item.lot_number).sort();
  };
}

describe('location', () => {
  const findNames = useCatalogue({
    milan: { city: 'Milano' },
    rho: { city: 'Rho', category: 'commercial' },
    monza: { city: 'Monza' },
    rome: { city: 'Roma' },
    castroLecce: { city: 'Castro', province: 'LE' },
    castroBergamo: { city: 'Castro', province: 'BG' },
  });

  test('a province can be named by its code', async () => {
    expect(await findNames({ places: [{ level: 'province', name: 'MI' }] })).toEqual(['milan', 'rho']);
  });

  test('a town excludes the rest of the province of the same name', async () => {
    expect(await findNames({ places: [{ level: 'city', name: 'milano' }] })).toEqual(['milan']);
  });

  test('places combine with OR', async () => {
    const places = [
      { level: 'region', name: 'Lazio' },
      { level: 'city', name: 'Monza' },
    ];
    expect(await findNames({ places })).toEqual(['monza', 'rome']);
  });

  test('a place and a category combine with AND', async () => {
    expect(await findNames({ places: [{ level: 'province', name: 'MI' }], categories: ['commercial'] })).toEqual([
      'rho',
    ]);
  });

  test('a code selects one of two towns that share a name', async () => {
    expect(await findNames({ places: [{ level: 'city', name: 'Castro', code: '075096' }] })).toEqual(['castroLecce']);
  });

  test('a radius crosses province borders', async () => {
    expect(await findNames({ near: { name: 'Monza', radius_km: 16 } })).toEqual(['milan', 'monza']);
  });

  test('a radius and a place combine with OR', async () => {
    const filters = { near: { name: 'Monza', radius_km: 5 }, places: [{ level: 'city', name: 'Roma' }] };
    expect(await findNames(filters)).toEqual(['monza', 'rome']);
  });
});

describe('drawn area', () => {
  const findNames = useCatalogue({
    insideTriangle: { lng: 9.22, lat: 45.52 },
    insideBoundingBox: { lng: 9.38, lat: 45.68 },
    justSouthOfEdge: { lng: 12, lat: 43.999 },
    justNorthOfEdge: { lng: 12, lat: 44.001 },
  });

  test('a triangle excludes a lot that is only inside its bounding box', async () => {
    expect(
      await findNames({}, [
        [9.2, 45.5],
        [9.4, 45.5],
        [9.2, 45.7],
      ]),
    ).toEqual(['insideTriangle']);
  });

  test('a long edge follows the straight line on the screen, not the great circle', async () => {
    expect(
      await findNames({}, [
        [10, 43],
        [14, 43],
        [14, 44],
        [10, 44],
      ]),
    ).toEqual(['justSouthOfEdge']);
  });
});

describe('price and area', () => {
  const findNames = useCatalogue({
    withCents: { starting_price_eur: 46_037.11, minimum_offer_eur: 34_527.83, area_m2: 82.5 },
    withMinimum: { starting_price_eur: 120_000, minimum_offer_eur: 90_000, area_m2: 120 },
    withoutMinimum: { starting_price_eur: 110_000 },
  });

  test('price limits include their value, to the cent', async () => {
    expect(await findNames({ price_min: 46_037.11, price_max: 46_037.11 })).toEqual(['withCents']);
  });

  test('a maximum price of zero matches nothing', async () => {
    expect(await findNames({ price_max: 0 })).toEqual([]);
  });

  test('price limits can apply to the minimum offer', async () => {
    expect(await findNames({ price_max: 100_000, price_basis: 'minimum_offer' })).toEqual(['withCents', 'withMinimum']);
  });

  test('a lot with no stated minimum offer is compared by its starting price', async () => {
    expect(await findNames({ price_min: 100_000, price_basis: 'minimum_offer' })).toEqual(['withoutMinimum']);
  });

  test('an area limit excludes lots of unknown area', async () => {
    expect(await findNames({ area_max: 82.5 })).toEqual(['withCents']);
  });

  test('null values and empty lists do not filter', async () => {
    expect(await findNames({ places: [], categories: [], price_max: null, text: ' ' }, null)).toHaveLength(3);
  });
});

describe('dates and status', () => {
  const findNames = useCatalogue({
    juneFirstMinute: { auction_at: '2027-06-17T00:00:00+02:00' },
    juneLastMinute: { auction_at: '2027-06-17T23:59:00+02:00' },
    juneNextDay: { auction_at: '2027-06-18T00:00:00+02:00' },
    startingNow: { auction_at: '2027-02-15T09:00:00+01:00' },
    todayWithoutTime: { auction_at: '2027-02-15T00:00:00+01:00', auction_has_time: false },
    yesterdayWithoutTime: { auction_at: '2027-02-14T00:00:00+01:00', auction_has_time: false },
    withdrawn: { auction_at: '2027-03-01T10:00:00+01:00', status: 'withdrawn' },
  });

  test('a date range covers whole Rome days', async () => {
    const names = await findNames({ date_from: '2027-06-17', date_to: '2027-06-17' });
    expect(names).toEqual(['juneFirstMinute', 'juneLastMinute']);
  });

  test('by default only scheduled sales that are not past are listed', async () => {
    expect(await findNames({ date_to: '2027-03-31' })).toEqual(['todayWithoutTime']);
  });

  test('show_past adds past sales and every status', async () => {
    const names = await findNames({ date_to: '2027-03-31', show_past: true });
    expect(names).toEqual(['startingNow', 'todayWithoutTime', 'withdrawn', 'yesterdayWithoutTime']);
  });
});

describe('attributes', () => {
  const findNames = useCatalogue({
    villa: { subtype: 'villa', court: 'Tribunale di Forlì', occupancy: 'vacant', right_sold: 'whole' },
    garage: { subtype: 'garage', court: 'Tribunale di Monza', occupancy: 'occupied', right_sold: 'share' },
    unknown: { subtype: null },
  });

  test.each([
    [{ subtypes: ['garage'] }, ['garage']],
    [{ courts: ['Tribunale di Monza'] }, ['garage']],
    [{ courts: ['forli'] }, ['villa']],
    [{ occupancies: ['vacant', 'being_vacated'] }, ['villa']],
    [{ whole_ownership_only: true }, ['villa']],
    [{ whole_ownership_only: false }, ['garage', 'unknown', 'villa']],
  ])('%j finds %j', async (filters, expectedNames) => {
    expect(await findNames(filters)).toEqual(expectedNames);
  });
});

describe('free text', () => {
  const findNames = useCatalogue({
    terrace: {
      description: 'Unità con terrazzo e garage/autorimessa.',
      case_code: 'RGE 412/2023',
      case_number: '412',
      case_year: 2023,
    },
    cellar: {
      description: 'Cantine all’interno del cortile.Pozzo comune.',
      case_code: 'RGE 412/2021',
      case_number: '412',
      case_year: 2021,
    },
    shop: { title: 'Locale su strada', subtype: 'shop', city: 'Forlì', description: 'Foglio 412, costruito nel 2023.' },
  });

  test.each([
    ['a plural finds the singular', 'terrazzi', ['terrace']],
    ['a missing accent is ignored', 'UNITA', ['terrace']],
    ['the town is searched', "forli'", ['shop']],
    ['the subtype is searched', 'negozi', ['shop']],
    ['a word after a slash is found', 'autorimessa', ['terrace']],
    ['a word after a typographic apostrophe is found', 'interno', ['cellar']],
    ['a word after a full stop with no space is found', 'pozzo', ['cellar']],
    ['every word must occur', 'terrazzo cantina', []],
    ['stop words alone do not filter', 'di con', ['cellar', 'shop', 'terrace']],
    ['query operators are plain text', "terrazzo | !cantina:* ')", []],
    ['a case number finds only that case', '412/2023', ['terrace']],
    ['a case number may have a register and a short year', 'R.G.E. n. 412 / 23', ['terrace']],
    ['a case number combines with words', '412/2023 cantina', []],
  ])('%s', async (_name, text, expectedNames) => {
    expect(await findNames({ text })).toEqual(expectedNames);
  });
});
