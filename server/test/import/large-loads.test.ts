import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { MAIN_THREAD_ROW_COUNT } from '../../src/import/prepare-batches.ts';
import { createImportContext, createRow, createRows, PAST_DAY, SALE_DAY } from './import-context.ts';

/** The rows that follow these are prepared in worker threads. */
const FIRST_ROWS = createRows(MAIN_THREAD_ROW_COUNT);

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

test('a large load shows each lot once, with its latest round', async () => {
  const { importRows, getLot, call } = await createImportContext();

  await importRows([...FIRST_ROWS, createRow({ auction_at: PAST_DAY, starting_price_eur: 130_000 })]);

  expect(await call(searchProperties, { body: { filters: { show_past: true } } })).toMatchObject({
    total: FIRST_ROWS.length,
  });
  expect(await getLot()).toMatchObject({
    auction_at: `${SALE_DAY}T08:00:00.000Z`,
    auctions: [{ starting_price_eur: 130_000 }, { starting_price_eur: 100_000 }],
  });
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
