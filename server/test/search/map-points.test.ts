import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { ITALY_BOUNDS } from '@aste/domain/geometry';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

/** Lots on a lattice of 40 columns that covers most of Italy. */
function buildLattice(lotCount) {
  return Array.from({ length: lotCount }, (_, index) => ({
    lng: 7 + (index % 40) * 0.28,
    lat: 37 + Math.floor(index / 40) * 0.3,
  }));
}

test('a lot with no coordinates is a point at the centre of its town', async () => {
  const { addLot, call } = await createTestContext();
  const lot = await addLot({ city: 'Monza', starting_price_eur: 46_037.11 });

  const { points } = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });

  expect(points).toEqual([
    {
      id: lot.id,
      lat: expect.closeTo(45.58, 1),
      lng: expect.closeTo(9.27, 1),
      starting_price_eur: 46_037.11,
      count: 1,
      position: 'town',
      bbox: null,
    },
  ]);
});

test('500 matches are returned one by one', async () => {
  const { addLots, call } = await createTestContext();
  await addLots(buildLattice(500));

  const { points, truncated } = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });

  expect({ pointCount: points.length, truncated }).toEqual({ pointCount: 500, truncated: false });
});

test('lots spread over the whole viewport fit in at most 500 cells', async () => {
  const { addLots, call } = await createTestContext();
  await addLots(buildLattice(1280));

  const { points, total, truncated } = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });

  expect({ total, truncated }).toEqual({ total: 1280, truncated: true });
  expect(points.length).toBeLessThanOrEqual(500);
});

test('a lot that is alone in its cell keeps its id', async () => {
  const { addLot, addLots, call } = await createTestContext();
  await addLots(Array(500).fill({ city: 'Milano' }));
  const remoteLot = await addLot({ city: 'Palermo' });

  const { points } = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });

  expect(points.toSorted((a, b) => a.count - b.count)).toMatchObject([
    { id: remoteLot.id, count: 1 },
    { id: null, count: 500 },
  ]);
});

test('the bounds of a cell list its lots, even when all of them are on one spot', async () => {
  const { addLots, call } = await createTestContext();
  await addLots([...Array(520).fill({ city: 'Roma' }), { city: 'Milano' }]);
  const { points } = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });
  const cell = points.find((point) => point.count > 1);

  const { total } = await call(searchProperties, { body: { bbox: cell.bbox } });

  expect(total).toBe(520);
});

test('cells clipped from the cache equal those computed for the viewport', async () => {
  const cached = await createTestContext();
  const searchCache = { createReader: () => ({ getResultIfFrequent: async () => undefined }) };
  const uncached = await createTestContext({ sharedDatabaseUrl: cached.databaseUrl, searchCache });
  // Multiples of 1/16 sum without rounding, and put lots exactly on the edges of cells and viewports.
  const createDegrees = (min, max) => fc.integer({ min: min * 16, max: max * 16 }).map((steps) => steps / 16);
  const lot = fc.record({
    lng: createDegrees(9, 13),
    lat: createDegrees(42, 46),
    starting_price_eur: fc.integer({ min: 1, max: 100 }),
    status: fc.constantFrom('scheduled', 'scheduled', 'scheduled', 'sold'),
  });
  await cached.addLots(await fc.sample(fc.noBias(lot), 2000));
  const bboxArbitrary = fc.tuple(
    createDegrees(8, 10),
    createDegrees(41, 43),
    createDegrees(12, 14),
    createDegrees(45, 47),
  );
  const filtersArbitrary = fc.constantFrom({}, { price_min: 20 }, { show_past: true });

  async function fetchPoints({ call }, body) {
    const { points } = await call(getMapPoints, { body });
    return points.map((point) => JSON.stringify(point)).sort();
  }

  await fc.assert(
    fc.asyncProperty(fc.record({ bbox: bboxArbitrary, filters: filtersArbitrary }), async (body) => {
      expect(await fetchPoints(cached, body)).toEqual(await fetchPoints(uncached, body));
    }),
    { numRuns: 100 },
  );
});
