import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { ITALY_BOUNDS } from '@aste/domain/geometry';
import { SORTS } from '@aste/domain/search';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FREQUENT_REQUEST_COUNT } from '../../src/search/search-cache.ts';
import { startTestServer } from '../support/test-server.ts';
import { bboxArbitrary, lotArbitrary, NOW, placeArbitrary, searchArbitrary, TOWNS } from './arbitraries.ts';
import { createRecord, matchesSearch, sortRecords } from './reference-search.ts';

const sortArbitrary = fc.constantFrom(...SORTS);
const getIds = (items) => items.map((item) => item.id);

let server;
let records;

beforeAll(async () => {
  server = await startTestServer({ now: () => NOW });
  const lots = await server.addLots(await fc.sample(fc.noBias(lotArbitrary), 900));
  records = lots.map((lot) =>
    createRecord(
      lot,
      TOWNS.find((town) => town.name === lot.city),
      NOW,
    ),
  );
});
afterAll(() => server.stop());

const findExpectedRecords = (search) => records.filter((record) => matchesSearch(record, search));

test('following the cursors lists each matching lot once, in order', async () => {
  await fc.assert(
    fc.asyncProperty(searchArbitrary, sortArbitrary, async (search, sort) => {
      const listedIds = [];
      let cursor = null;
      do {
        const page = await server.call(searchProperties, { body: { ...search, sort, cursor } });
        listedIds.push(...getIds(page.items));
        cursor = page.next_cursor;
      } while (cursor);

      expect(listedIds).toEqual(getIds(sortRecords(findExpectedRecords(search), sort)));
    }),
    { numRuns: 50 },
  );
});

test('a numbered page is that slice of the matching lots, with their total', async () => {
  await fc.assert(
    fc.asyncProperty(searchArbitrary, sortArbitrary, fc.nat(), async (search, sort, pageSeed) => {
      const expectedIds = getIds(sortRecords(findExpectedRecords(search), sort));
      const pageIndex = pageSeed % (Math.ceil(expectedIds.length / 20) + 1);

      const { items, total } = await server.call(searchProperties, { body: { ...search, sort, page: pageIndex + 1 } });

      expect({ ids: getIds(items), total }).toEqual({
        ids: expectedIds.slice(pageIndex * 20, pageIndex * 20 + 20),
        total: expectedIds.length,
      });
    }),
    { numRuns: 300 },
  );
});

test('the total of a price range stays exact once its search is frequent', async () => {
  const lotPrice = fc.constantFrom(...records.map((record) => record.starting_price_eur));
  const bound = fc.option(fc.oneof(lotPrice, fc.integer({ min: 0, max: 2_000_000 })), { freq: 4 });
  const range = fc.tuple(bound, bound).filter(([min, max]) => min === null || max === null || min <= max);
  const ranges = fc.array(range, { minLength: 3 * FREQUENT_REQUEST_COUNT, maxLength: 4 * FREQUENT_REQUEST_COUNT });

  await fc.assert(
    fc.asyncProperty(fc.oneof(searchArbitrary, fc.constant({ filters: {} })), ranges, async (baseSearch, bounds) => {
      for (const [price_min, price_max] of bounds) {
        const search = { ...baseSearch, filters: { ...baseSearch.filters, price_min, price_max } };

        const { total } = await server.call(searchProperties, { body: search });

        expect(total).toBe(findExpectedRecords(search).length);
      }
    }),
    { numRuns: 30 },
  );
});

test('the total of several places, which may overlap, stays exact once its search is frequent', async () => {
  const categorySearch = fc.constantFrom([], ['land']).map((categories) => ({ filters: { categories } }));
  const placeLists = fc.array(fc.array(placeArbitrary, { minLength: 2, maxLength: 5 }), {
    minLength: 2 * FREQUENT_REQUEST_COUNT,
    maxLength: 3 * FREQUENT_REQUEST_COUNT,
  });

  await fc.assert(
    fc.asyncProperty(fc.oneof(searchArbitrary, categorySearch), placeLists, async (baseSearch, lists) => {
      for (const places of lists) {
        const search = { ...baseSearch, filters: { ...baseSearch.filters, places } };

        const { total } = await server.call(searchProperties, { body: search });

        expect(total).toBe(findExpectedRecords(search).length);
      }
    }),
    { numRuns: 50 },
  );
});

test('the map accounts for exactly the matching lots inside its bounds', async () => {
  await fc.assert(
    fc.asyncProperty(searchArbitrary, bboxArbitrary, async (search, bbox) => {
      const expectedIds = getIds(findExpectedRecords({ ...search, bbox }));

      const { points, total, truncated } = await server.call(getMapPoints, { body: { ...search, bbox } });

      expect(total).toBe(expectedIds.length);
      expect(points.reduce((sum, point) => sum + point.count, 0)).toBe(total);
      expect(truncated).toBe(total > 500);
      if (!truncated) expect(getIds(points).sort()).toEqual(expectedIds.sort());
    }),
    { numRuns: 300, examples: [[{ filters: {}, polygon: null }, [6, 35, 19, 48]]] },
  );
});

test.each([
  ['list', searchProperties],
  ['map', getMapPoints],
])('a %s reply has exactly the fields and types of its contract', async (_name, contract) => {
  await fc.assert(
    fc.asyncProperty(fc.boolean(), bboxArbitrary, async (show_past, bbox) => {
      const reply = await server.call(contract, { body: { filters: { show_past }, bbox } });

      expect(contract.schema.response[200].parse(reply)).toEqual(reply);
    }),
    { numRuns: 20, examples: [[true, ITALY_BOUNDS]] },
  );
});
