import { getMapPoints } from '@aste/domain/api/search';
import { ITALY_BOUNDS } from '@aste/domain/geometry';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAlertContext } from './alert-context.ts';

const MONZA = { level: 'city', name: 'Monza' };
const TRIANGLE = [
  [8.9, 45.3],
  [9.6, 45.3],
  [9.3, 45.9],
];

const lotArbitrary = fc.record({
  city: fc.constantFrom('Monza', 'Milano', 'Rho', 'Bergamo', 'Roma'),
  category: fc.constantFrom('residential', 'land', null),
  subtype: fc.constantFrom('apartment', 'villa', null),
  occupancy: fc.constantFrom('vacant', null),
  right_sold: fc.constantFrom('whole', 'share'),
  court: fc.constantFrom('Tribunale di Monza', null),
  description: fc.constantFrom('Con giardino', null),
  case_number: fc.constantFrom('412', '7'),
  case_year: fc.constant(2023),
  area_m2: fc.constantFrom(40, 80, 120, null),
  starting_price_eur: fc.constantFrom(80_000, 100_000, 120_000),
  minimum_offer_eur: fc.constantFrom(75_000, null),
  auction_at: fc.constantFrom('2027-03-09T22:30:00Z', '2027-03-09T23:30:00Z', '2027-03-10T23:30:00Z'),
});

const filtersArbitrary = fc
  .subarray(
    [
      { places: [MONZA, { level: 'province', name: 'MB' }, { level: 'region', name: 'Lazio' }] },
      { near: { name: 'Monza', radius_km: 25 } },
      { near: { name: 'Roma', radius_km: 5 }, places: [MONZA] },
      { categories: ['residential', 'land'] },
      { subtypes: ['villa'] },
      { occupancies: ['vacant'] },
      { courts: ['Monza'] },
      { whole_ownership_only: true },
      { price_min: 100_000 },
      { price_max: 100_000, price_basis: 'minimum_offer' },
      { area_min: 80, area_max: 100 },
      { date_from: '2027-03-10', date_to: '2027-03-10' },
      { text: 'giardini' },
      { text: '412/2023' },
      { text: 'con' },
    ],
    { maxLength: 2 },
  )
  .map((filters) => Object.assign({}, ...filters));

const searchArbitrary = fc.record({ filters: filtersArbitrary, polygon: fc.constantFrom(null, null, TRIANGLE) });

test('each search is alerted to exactly the new lots that running it finds', async () => {
  const { call, db, putSearch, addLots, runJob } = await createAlertContext();

  const property = fc.asyncProperty(
    fc.array(searchArbitrary, { minLength: 20, maxLength: 20 }),
    fc.array(lotArbitrary, { minLength: 30, maxLength: 30 }),
    async (searchBodies, lots) => {
      await db.deleteFrom('saved_search').execute();
      await db.deleteFrom('search_entry').execute();
      const searches = await Promise.all(searchBodies.map((body) => putSearch(body)));
      await addLots(lots);
      await runJob();

      const logs = await db.selectFrom('alert_log').selectAll().execute();
      for (const { id, filters, polygon } of searches) {
        const { points } = await call(getMapPoints, { body: { filters, polygon, bbox: ITALY_BOUNDS } });
        const announcedIds = logs.filter((log) => log.saved_search_id === id).flatMap((log) => log.property_ids);
        expect(announcedIds.sort(), JSON.stringify(filters)).toEqual(points.map((point) => point.id).sort());
      }
    },
  );
  await fc.assert(property, { numRuns: 6, endOnFailure: true });
});
