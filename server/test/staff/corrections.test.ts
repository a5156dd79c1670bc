import { releaseCorrection } from '@aste/domain/api/staff/lots';
import { recordOutcome } from '@aste/domain/api/staff/rounds';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { toRoundColumns, toRoundInput } from '../../src/staff/catalogue/round-columns.ts';
import { createRow, LATER_DAY } from '../import/import-context.ts';
import { createStaffContext } from './staff-context.ts';

test('a correction survives an import that updates the other fields', async () => {
  const { importLot, editLot, editRound, getLot } = await createStaffContext();
  const id = await importLot(createRow({ area_m2: 80, occupancy: 'vacant' }));
  await editLot(id, { area_m2: 95, occupancy: null });
  await editRound(id, { starting_price_eur: 110_000 });

  await importLot(createRow({ area_m2: 81, occupancy: 'vacant', rooms: 4 }));

  expect(await getLot()).toMatchObject({ area_m2: 95, occupancy: null, starting_price_eur: 110_000, rooms: 4 });
});

test('a released field follows the next file, even if its row is unchanged', async () => {
  const { importLot, importRows, editLot, editRound, sendWrite, getLot } = await createStaffContext();
  const row = createRow({ area_m2: 80, rooms: 3 });
  const id = await importLot(row);
  await editLot(id, { area_m2: 95, rooms: 4 });
  await editRound(id, { starting_price_eur: 110_000 });

  await sendWrite(releaseCorrection, id, () => ({ field: 'area_m2' }));
  await sendWrite(releaseCorrection, id, ({ rounds }) => ({ field: 'starting_price_eur', round_id: rounds[0].id }));
  await importRows([row, createRow({ id: 'K2' })]);

  expect(await getLot()).toMatchObject({ area_m2: 80, starting_price_eur: 100_000, rooms: 4 });
});

test('saving an imported lot unchanged corrects nothing', async () => {
  const { importLot, editLot, editRound } = await createStaffContext();
  const id = await importLot(
    createRow({
      court: 'MONZA',
      case_code: 'Fall. 7/19',
      lot_number: 'Lotto unico',
      lat: 45.584,
      lng: 9.274,
      offer_deadline_at: '2027-04-19',
    }),
  );

  await editLot(id, {});

  expect((await editRound(id, {})).body).toMatchObject({ corrections: [], rounds: [{ corrections: [] }] });
});

test('a corrected date stays the only round while the source keeps its old one', async () => {
  const { importLot, editRound, getLot } = await createStaffContext();
  await editRound(await importLot(createRow()), { sale_day: LATER_DAY });

  await importLot(createRow({ rooms: 4 }));

  expect((await getLot()).auctions).toMatchObject([{ auction_at: `${LATER_DAY}T08:00:00.000Z` }]);
});

test('an import warns only when the source moves a corrected date to a new day', async () => {
  const { importLot, importRows, editRound } = await createStaffContext();
  await editRound(await importLot(createRow()), { sale_day: '2027-04-21' });

  expect((await importRows([createRow({ rooms: 4 })])).warnings).toEqual([]);
  expect((await importRows([createRow({ auction_at: LATER_DAY })])).warnings).toMatchObject([
    { code: 'corrected_date_kept' },
  ]);
});

test("a corrected town does not get the source's position in the old town", async () => {
  const { importLot, editLot, getLot } = await createStaffContext();
  await editLot(await importLot(createRow()), { town_code: '058091' });

  await importLot(createRow({ lat: 45.584, lng: 9.274 }));

  expect(await getLot()).toMatchObject({ city: 'Roma', province: 'RM', position: 'town' });
});

test('a recorded sale survives an import that still lists the auction', async () => {
  const { importLot, sendWrite, getLot } = await createStaffContext();
  const outcome = { status: 'sold', sale_price_eur: 128_000.5 };
  await sendWrite(recordOutcome, await importLot(createRow()), () => ({ outcome }));

  await importLot(createRow({ status: 'scheduled', rooms: 4 }));

  expect(await getLot()).toMatchObject(outcome);
});

test('a Rome day and time read back as they were typed', async () => {
  const days = fc
    .date({ min: new Date('1990-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));

  await fc.assert(
    fc.asyncProperty(days, fc.constantFrom(null, '00:00', '10:30', '23:59'), async (day, time) => {
      const round = { sale_day: day, sale_time: time, deadline_day: day, deadline_time: time };
      expect(toRoundInput(toRoundColumns(round))).toMatchObject(round);
    }),
  );
});
