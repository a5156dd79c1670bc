import path from 'node:path';
import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { MIN_BULK_LOAD_LOT_COUNT } from '../../src/catalogue/search-entries.ts';
import { KEYS_PER_BATCH } from '../../src/import/merge/merge-staged-rows.ts';
import { MAIN_THREAD_ROW_COUNT, prepareBatches } from '../../src/import/prepare-batches.ts';
import { createImportContext, createRow, createRows, PAST_DAY } from './import-context.ts';

/** The rows that follow these are prepared in worker threads. */
const FIRST_ROWS = createRows(MAIN_THREAD_ROW_COUNT);

const LOT = { court: 'Monza', lot_number: 1, address: 'Via Roma 12' };
/** Batches follow the order of case numbers, so these put cases 1 and 9 in consecutive batches. */
const FILLER_ROWS = createRows(KEYS_PER_BATCH).map((row, index) => ({ ...row, case_code: `${5000 + index}/2023` }));

const formatJsonLines = (rows) => rows.map((row) => `${JSON.stringify(row)}\n`).join('');

test('rows prepared in worker threads give the same listings and issues, in the same order', async () => {
  const { importContents } = await createImportContext();
  const variants = [{}, { city: 'Atlantide' }, { rooms: 'molti' }, { description: 'Esecutato Mario Rossi' }];
  const rows = Array.from({ length: 1000 }, (_, index) => createRow({ id: `L${index}`, ...variants[index % 4] }));
  async function previewLastFile(earlierFiles) {
    const listings = [];
    const { rejected, holds, warnings } = await importContents(
      { ...earlierFiles, 'last.jsonl': formatJsonLines(rows) },
      { isDryRun: true, onListing: (listing, { file }) => file === 'last.jsonl' && listings.push(listing) },
    );
    return { listings, rejected, holds, warnings };
  }

  const fromMainThread = await previewLastFile({});
  const fromWorkers = await previewLastFile({ 'first.jsonl': formatJsonLines(FIRST_ROWS) });

  expect(Object.values(fromWorkers).map((list) => list.length)).toEqual([500, 250, 250, 250]);
  expect(fromWorkers).toEqual(fromMainThread);
});

test('a large load makes every lot searchable', async () => {
  const { importRows, call } = await createImportContext();

  await importRows(FIRST_ROWS);

  expect((await call(searchProperties)).total).toBe(FIRST_ROWS.length);
});

test('a worker thread that cannot start fails the load with its error', async () => {
  const batches = Array(50).fill({ rows: [], offset: MAIN_THREAD_ROW_COUNT });

  const results = Array.fromAsync(prepareBatches(batches, path.join(import.meta.dirname, 'missing-worker.ts')));

  await expect(results).rejects.toThrow('missing-worker.ts');
});

test('a fault at the end of a large file refuses the whole load', async () => {
  const { importRows, listTable } = await createImportContext();
  const ambiguousDates = [createRow({ auction_at: '06/15/2028' }), createRow({ auction_at: '06/07/2028' })];

  const load = importRows([...createRows(MAIN_THREAD_ROW_COUNT + 1000), ...ambiguousDates]);

  await expect(load).rejects.toMatchObject({ issue: { code: 'month_first_dates' } });
  expect(await listTable('auction')).toEqual([]);
});

test('a deeply nested value does not fail a large load', async () => {
  const { importContents } = await createImportContext();
  const deepLine = formatJsonLines([createRow({ id: 'deep', title: 'DEEP' })]).replace(
    '"DEEP"',
    '['.repeat(100_000) + ']'.repeat(100_000),
  );

  const report = await importContents({ 'lots.jsonl': formatJsonLines(FIRST_ROWS) + deepLine }, { isDryRun: true });

  expect(report.created).toBe(FIRST_ROWS.length + 1);
});

test('a round joins a lot that the previous batch created', async () => {
  const { importRows, getLot } = await createImportContext();

  await importRows([
    createRow({ ...LOT, id: 'old', case_code: '1/2023', auction_at: '2026-05-12' }),
    createRow({ ...LOT, id: 'old', case_code: '9/2023', auction_at: PAST_DAY }),
    ...FILLER_ROWS,
    createRow({ ...LOT, id: 'new', case_code: '9/2023' }),
  ]);

  expect((await getLot('new')).auctions).toHaveLength(3);
});

test('a batch sees the round that the previous batch added to the same lot', async () => {
  const { importRows, getLot } = await createImportContext();
  const firstRound = createRow({ ...LOT, id: 'A', case_code: '9/2023', auction_at: '2026-05-12' });
  const secondRound = createRow({ ...LOT, id: 'B', case_code: '9/2023', auction_at: PAST_DAY });
  await importRows([firstRound, secondRound]);

  const latestRound = createRow({ ...LOT, id: 'A', case_code: '1/2023', area_m2: 90 });
  await importRows([latestRound, ...FILLER_ROWS, { ...secondRound, area_m2: 70 }]);

  expect(await getLot('B')).toMatchObject({ area_m2: 90, auctions: { length: 3 } });
});

test('a bulk load of an empty catalogue leaves every index as it was', async () => {
  const { importRows, services } = await createImportContext();
  const listIndexes = async () =>
    (await services.pool.query('select pg_get_indexdef(indexrelid), indisvalid from pg_index order by 1')).rows;
  const indexes = await listIndexes();

  await importRows(createRows(MIN_BULK_LOAD_LOT_COUNT));

  expect(await listIndexes()).toEqual(indexes);
});

test('searches are answered during a large load that replaces every lot', async () => {
  const { importRows, call } = await createImportContext();
  await importRows([createRow({ starting_price_eur: 120_000 })]);
  let page;

  await importRows(createRows(MIN_BULK_LOAD_LOT_COUNT), {
    beforeCommit: async () => (page = await call(searchProperties)),
  });

  expect(page.items).toMatchObject([{ starting_price_eur: 120_000 }]);
});
