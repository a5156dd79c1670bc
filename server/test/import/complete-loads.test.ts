import { addFavourite, listFavourites } from '@aste/domain/api/favourites';
import { expect, test } from 'vitest';
import { createImportContext, createRow, createRows, formatCsv } from './import-context.ts';

const ALL_ROWS = createRows(10);
const ROWS_WITHOUT_K1 = ALL_ROWS.slice(1);

/** Starts with ten upcoming lots. Each call of `importComplete` loads a different file. */
async function createLoadedContext() {
  const context = await createImportContext();
  let exportNumber = 0;
  function importComplete(rows, options) {
    exportNumber++;
    return context.importRows(
      rows.map((row) => ({ ...row, exportNumber })),
      { isComplete: true, ...options },
    );
  }
  await importComplete(ALL_ROWS);
  return { ...context, importComplete };
}

test('an auction is withdrawn by the second complete load that lacks it', async () => {
  const { importComplete, getLot } = await createLoadedContext();

  const reports = [await importComplete(ROWS_WITHOUT_K1), await importComplete(ROWS_WITHOUT_K1)];

  expect(reports.map((report) => report.withdrawn)).toEqual([0, 1]);
  expect((await getLot()).status).toBe('withdrawn');
});

test('the same complete file loaded twice counts as one absence', async () => {
  const { importRows, getLot } = await createLoadedContext();

  await importRows(ROWS_WITHOUT_K1, { isComplete: true });
  await importRows(ROWS_WITHOUT_K1, { isComplete: true });

  expect((await getLot()).status).toBe('scheduled');
});

test.each([
  ['accepted', {}],
  ['rejected', { starting_price_eur: '-' }],
  ['held', { minimum_offer_eur: 900_000 }],
])('a row that is %s between two absences counts as present', async (_outcome, fields) => {
  const { importComplete, getLot } = await createLoadedContext();

  await importComplete(ROWS_WITHOUT_K1);
  await importComplete([createRow(fields), ...ROWS_WITHOUT_K1]);
  await importComplete(ROWS_WITHOUT_K1);

  expect((await getLot()).status).toBe('scheduled');
});

test('a lot that vanishes and returns is on sale again, and still a favourite', async () => {
  const { importComplete, getLot, addUser } = await createLoadedContext();
  const user = await addUser();
  const { id } = await getLot();
  await user.call(addFavourite, { params: { id } });
  await importComplete(ROWS_WITHOUT_K1);
  await importComplete(ROWS_WITHOUT_K1);

  const report = await importComplete(ALL_ROWS);

  expect(report).toMatchObject({ created: 0, updated: 1, unchanged: 9 });
  expect((await user.call(listFavourites)).items).toMatchObject([{ property: { id, status: 'scheduled' } }]);
});

test.each([
  ['a partial load', false],
  ['a complete load', true],
])('an old file, loaded again as %s, does not put a withdrawn lot back on sale', async (_kind, isComplete) => {
  const { importComplete, importRows, getLot } = await createLoadedContext();
  await importRows(ALL_ROWS);
  await importComplete(ROWS_WITHOUT_K1);
  await importComplete(ROWS_WITHOUT_K1);

  await importRows(ALL_ROWS, { isComplete });

  expect((await getLot()).status).toBe('withdrawn');
});

test('an old file that the source saves again puts a withdrawn lot back on sale', async () => {
  const { importComplete, importRows, getLot } = await createLoadedContext();
  await importRows(ALL_ROWS);
  await importComplete(ROWS_WITHOUT_K1);
  await importComplete(ROWS_WITHOUT_K1);

  await importRows(ALL_ROWS, { modifiedAt: new Date('2027-02-10') });

  expect((await getLot()).status).toBe('scheduled');
});

test('old complete files, loaded again, do not withdraw a lot that has returned', async () => {
  const { importComplete, importRows, getLot } = await createLoadedContext();
  const oldFiles = [ROWS_WITHOUT_K1, ROWS_WITHOUT_K1.toReversed()];
  for (const rows of oldFiles) await importRows(rows, { isComplete: true });
  await importComplete(ALL_ROWS);

  for (const rows of oldFiles) await importRows(rows, { isComplete: true });

  expect((await getLot()).status).toBe('scheduled');
});

test('a past sale is not withdrawn by its absence', async () => {
  const { importComplete, getLot, setTime } = await createLoadedContext();
  setTime('2027-05-01');

  await importComplete(ROWS_WITHOUT_K1);
  await importComplete(ROWS_WITHOUT_K1);

  expect((await getLot()).status).toBe('scheduled');
});

test('old complete files do not withdraw an auction that arrived after them', async () => {
  const { importRows, getLot } = await createImportContext();
  const oldFiles = [ROWS_WITHOUT_K1, ROWS_WITHOUT_K1.toReversed()];

  for (const rows of [...oldFiles, ALL_ROWS, ...oldFiles]) await importRows(rows, { isComplete: true });

  expect((await getLot()).status).toBe('scheduled');
});

test.each([
  ['empty', '', /no rows/],
  ['only a header', formatCsv(ALL_ROWS).split('\n')[0], /no rows/],
  ['cut between rows', formatCsv(ALL_ROWS.slice(0, 7)), /lacks 3 of the 10/],
  ['cut inside a row', formatCsv(ALL_ROWS.slice(0, 9)).slice(0, -22), /seems truncated/],
])('a complete file that is %s is refused, and marks nothing as absent', async (_fault, content, message) => {
  const { importContents, listTable } = await createLoadedContext();
  const before = await listTable('auction');

  await expect(importContents({ 'lots.csv': content }, { isComplete: true })).rejects.toThrow(message);

  expect(await listTable('auction')).toEqual(before);
});

test('staff can confirm a complete load that lacks over a fifth', async () => {
  const { importComplete } = await createLoadedContext();

  await importComplete(ALL_ROWS.slice(0, 5), { isConfirmed: true });
  const report = await importComplete(ALL_ROWS.slice(0, 5), { isConfirmed: true });

  expect(report.withdrawn).toBe(5);
});

test("one source never touches another's rows, even under the same ids", async () => {
  const { importComplete, getLot } = await createLoadedContext();
  const before = [await getLot('K1'), await getLot('K2')];

  await importComplete([createRow({ starting_price_eur: 5000 })], { sourceName: 'other' });
  await importComplete([createRow({ starting_price_eur: 4000 })], { sourceName: 'other' });

  expect([await getLot('K1'), await getLot('K2')]).toEqual(before);
});
