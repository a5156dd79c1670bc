import { listDuplicates } from '@aste/domain/api/staff/duplicates';
import { getRomeDay } from '@aste/domain/rome-time';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { refreshStaleSearchEntries } from '../../src/catalogue/publish.ts';
import { createRow, createRows } from '../import/import-context.ts';
import { addLots, updateLot } from '../support/add-lots.ts';
import { createStaffContext } from './staff-context.ts';

const MAX_GROUP_SIZE = 1000;
const REFERENCE_FIELDS = ['court', 'case_number', 'case_year', 'lot_number', 'category'];
const SALE_TIMES = ['2026-11-10T09:00Z', '2027-04-19T22:30Z', '2027-04-20T09:00Z', '2027-04-20T22:30Z'];
const LOT_FIELDS = {
  court: fc.constantFrom('Monza', 'Monza', null, 'Lecco'),
  case_number: fc.constantFrom('1', '1', '2', null),
  case_year: fc.constantFrom(2023, 2023, 2024, null),
  lot_number: fc.constantFrom('1', '1', '2', null),
  category: fc.constantFrom('residential', 'residential', null, 'land'),
  status: fc.constantFrom('scheduled', 'scheduled', 'withdrawn'),
  starting_price_eur: fc.constantFrom(50_000, 50_000.5),
  auction_at: fc.constantFrom(...SALE_TIMES.map((time) => new Date(time))),
};
const lotArbitrary = fc.record({ ...LOT_FIELDS, city: fc.constantFrom('Monza', 'Monza', 'Monza', 'Lecco') });
const changeArbitrary = fc.oneof(
  { arbitrary: fc.record(LOT_FIELDS, { requiredKeys: [] }), weight: 5 },
  { arbitrary: fc.constant({ deleted_at: new Date(0) }), weight: 1 },
);

function isLikelyPair(lot, other, now) {
  const isUpcoming = ({ status, auction_at }) => status === 'scheduled' && auction_at > now;
  const hasSameCase = lot.case_number !== null && lot.case_number === other.case_number;
  const hasSameSale =
    lot.starting_price_eur === other.starting_price_eur && getRomeDay(lot.auction_at) === getRomeDay(other.auction_at);
  return (
    lot.city === other.city &&
    (isUpcoming(lot) || isUpcoming(other)) &&
    (hasSameCase || hasSameSale) &&
    REFERENCE_FIELDS.every((field) => lot[field] === null || other[field] === null || lot[field] === other[field])
  );
}

function listExpectedPairIds(allLots, now) {
  const lots = allLots.filter((lot) => !lot.deleted_at);
  const pairs = lots.flatMap((lot) => lots.filter((other) => lot.id < other.id).map((other) => [lot, other]));
  return pairs
    .filter(([lot, other]) => isLikelyPair(lot, other, now))
    .map(([lot, other]) => `${lot.id},${other.id}`)
    .sort();
}

test('after any changes, the suggestions are those found by comparing every two lots', async () => {
  const { member, services } = await createStaffContext();
  const lotsArbitrary = fc.array(lotArbitrary, { minLength: 4, maxLength: 10 });
  const changesArbitrary = fc.array(fc.tuple(fc.nat(), changeArbitrary), { maxLength: 5 });
  let pairCount = 0;

  await fc.assert(
    fc.asyncProperty(lotsArbitrary, changesArbitrary, async (newLots, changes) => {
      await sql`delete from property; delete from search_entry; delete from likely_duplicate`.execute(services.db);
      const lots = await addLots(services, newLots);
      for (const [index, fields] of changes) {
        const lot = Object.assign(lots[index % lots.length], fields);
        await updateLot(services, lot.id, fields);
      }

      const { items } = await member.call(listDuplicates, { querystring: { per_page: 50 } });

      expect(items.map((pair) => pair.id)).toEqual(listExpectedPairIds(lots, services.now()));
      pairCount += items.length;
    }),
    { numRuns: 50 },
  );

  expect(pairCount).toBeGreaterThan(25);
});

test('a pair is no longer suggested once both sales are past', async () => {
  const { member, importLot, setTime, services, addStaff } = await createStaffContext();
  await importLot(createRow());
  await importLot(createRow(), 'agency');
  expect((await member.call(listDuplicates)).total).toBe(1);
  setTime('2027-04-22T08:00:00Z');

  await refreshStaleSearchEntries(services);

  expect((await (await addStaff()).call(listDuplicates)).total).toBe(0);
});

test.for([
  [MAX_GROUP_SIZE, MAX_GROUP_SIZE - 1],
  [MAX_GROUP_SIZE + 1, 0],
])('%i lots with one town, price and day give %i pairs with the one from another source', async ([count, total]) => {
  const { member, importRows, importLot } = await createStaffContext();
  await importRows(createRows(count - 1));

  await importLot(createRow(), 'agency');

  expect((await member.call(listDuplicates)).total).toBe(total);
});
