import { getRomeDay } from '@aste/domain/rome-time';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createImportContext, createRow, formatCsv, LATER_DAY, PAST_DAY, SALE_DAY } from './import-context.ts';

const CASE_FIELDS = { court: 'Monza', case_code: '50/2024', lot_number: 'LOTTO UNICO', address: 'Via G. Verdi 4' };
const FIRST_ROUND = createRow({ ...CASE_FIELDS, auction_at: PAST_DAY });
const SECOND_ROUND = createRow({ ...CASE_FIELDS, id: 'K2', starting_price_eur: 75_000 });

function listSaleDays(lot) {
  return lot.auctions.map((auction) => getRomeDay(auction.auction_at));
}

describe('under one id', () => {
  test('a changed date moves a sale that is still ahead, and drops its old deadline', async () => {
    const { importRows, getLot } = await createImportContext();
    await importRows([createRow({ offer_deadline_at: '2027-04-19' })]);

    await importRows([createRow({ auction_at: LATER_DAY })]);

    const lot = await getLot();
    expect(listSaleDays(lot)).toEqual([LATER_DAY]);
    expect(lot).toMatchObject({ auction_has_time: false, offer_deadline_at: null });
  });

  test('a changed date is a new round once the old one has passed', async () => {
    const { importRows, getLot, setTime } = await createImportContext();
    await importRows([createRow()]);
    setTime('2027-05-01');

    await importRows([createRow({ auction_at: LATER_DAY })]);

    expect(listSaleDays(await getLot())).toEqual([SALE_DAY, LATER_DAY]);
  });

  test('loading the older file again does not move the sale back', async () => {
    const { importRows, getLot } = await createImportContext();
    await importRows([createRow()]);
    await importRows([createRow({ auction_at: LATER_DAY })]);

    await importRows([createRow()]);

    expect(listSaleDays(await getLot())).toEqual([LATER_DAY]);
  });

  test('a file that is sent again takes back a later change', async () => {
    const { importRows, getLot } = await createImportContext();
    await importRows([createRow({ starting_price_eur: 100_000 })]);
    await importRows([createRow({ starting_price_eur: 10_000 })]);

    await importRows([createRow({ starting_price_eur: 100_000 })], { modifiedAt: new Date('2027-02-15') });

    expect(await getLot()).toMatchObject({ starting_price_eur: 100_000 });
  });

  test('a file that is sent again does not undo a later round', async () => {
    const { importRows, getLot, setTime } = await createImportContext();
    await importRows([createRow()]);
    setTime('2027-05-01');
    await importRows([createRow({ auction_at: LATER_DAY, starting_price_eur: 75_000 })]);

    await importRows([createRow()], { modifiedAt: new Date('2027-05-01') });

    expect(await getLot()).toMatchObject({ starting_price_eur: 75_000, auctions: { length: 2 } });
  });

  test('an older file loaded again beside a new one does not move the sale back', async () => {
    const { importRows, importContents, getLot } = await createImportContext();
    await importRows([createRow()]);
    await importRows([createRow({ auction_at: LATER_DAY })]);

    await importContents({ 'old.csv': formatCsv([createRow()]), 'new.csv': formatCsv([createRow({ id: 'K2' })]) });

    expect(listSaleDays(await getLot())).toEqual([LATER_DAY]);
  });

  test('the day from which a sale was moved never becomes a round', async () => {
    const { importRows, getLot, setTime } = await createImportContext();
    await importRows([createRow()]);
    await importRows([createRow({ auction_at: LATER_DAY })]);
    setTime('2027-05-01');

    await importRows([createRow({ rooms: 2 })]);

    expect(listSaleDays(await getLot())).toEqual([LATER_DAY]);
  });

  test('an outcome is not undone by a row that still says scheduled', async () => {
    const { importRows, getLot } = await createImportContext();
    await importRows([createRow({ status: 'Aggiudicato' })]);

    await importRows([createRow({ status: 'scheduled' })]);

    expect((await getLot()).status).toBe('sold');
  });

  test('a suspended sale resumes when the source says so', async () => {
    const { importRows, getLot } = await createImportContext();
    await importRows([createRow({ status: 'Sospesa' })]);

    await importRows([createRow({ status: 'scheduled' })]);

    expect((await getLot()).status).toBe('scheduled');
  });
});

describe('under a new id', () => {
  test.each([
    ['a fuller address', { address: 'Via Giuseppe Verdi, 4, 20900 Monza MB' }],
    ['no case year', { case_code: '50' }],
  ])('a later round with %s joins its lot', async (_difference, fields) => {
    const { importRows, getLot } = await createImportContext();
    await importRows([FIRST_ROUND]);

    await importRows([{ ...SECOND_ROUND, ...fields }]);

    expect(await getLot('K1')).toMatchObject({ starting_price_eur: 75_000, case_code: 'RGE 50/2024' });
  });

  test('a row that differs in any one linking fact is another lot', async () => {
    const { importRows, getLot } = await createImportContext();
    const differences = {
      court: 'Milano',
      case_code: '50/2023',
      lot_number: '2',
      city: 'Desio',
      subtype: 'garage',
      address: 'Via G. Verdi 6',
      auction_at: PAST_DAY,
    };

    for (const [field, value] of Object.entries(differences)) {
      await importRows([FIRST_ROUND, { ...SECOND_ROUND, [field]: value }], { sourceName: field });
      expect((await getLot('K2', field)).auctions, field).toHaveLength(1);
    }
  });

  test.each([
    ['two live lots both called LOTTO UNICO', [{ ...SECOND_ROUND, id: 'K3', auction_at: LATER_DAY }, SECOND_ROUND]],
    ['a round that fits two lots', [FIRST_ROUND, { ...FIRST_ROUND, id: 'K3' }, SECOND_ROUND]],
    ['two rounds that fit one lot', [FIRST_ROUND, SECOND_ROUND, { ...SECOND_ROUND, id: 'K3' }]],
  ])('nothing is linked for %s', async (_scene, rows) => {
    const { importRows, listTable } = await createImportContext();

    await importRows(rows);

    expect(await listTable('property')).toHaveLength(rows.length);
  });

  test("a round never joins another source's lot", async () => {
    const { importRows, listTable } = await createImportContext();
    await importRows([FIRST_ROUND], { sourceName: 'other' });

    await importRows([SECOND_ROUND]);

    expect(await listTable('property')).toHaveLength(2);
  });
});

test('rounds give one lot with the latest facts, in any order and grouping of files', async () => {
  const { importRows, getLot } = await createImportContext();
  const days = ['2026-02-03', '2026-06-09', PAST_DAY, SALE_DAY];
  let sourceCount = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      fc.integer({ min: 1, max: 4 }),
      fc.boolean(),
      async (order, rowsPerFile, sharesId) => {
        const sourceName = `source ${sourceCount++}`;
        const rows = order.map((index) =>
          createRow({ ...CASE_FIELDS, id: sharesId ? 'K0' : `K${index}`, auction_at: days[index], rooms: index + 1 }),
        );
        while (rows.length > 0) await importRows(rows.splice(0, rowsPerFile), { sourceName });

        const lot = await getLot('K0', sourceName);
        expect(listSaleDays(lot)).toEqual(days);
        expect(lot.rooms).toBe(4);
      },
    ),
    { numRuns: 20 },
  );
});
