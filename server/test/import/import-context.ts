import { mkdtemp, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getProperty } from '@aste/domain/api/catalogue';
import Papa from 'papaparse';
import { onTestFinished } from 'vitest';
import { importFiles } from '../../src/import/import-files.ts';
import { createTestContext } from '../support/test-context.ts';

// The test clock stands at 15 February 2027.
export const PAST_DAY = '2026-11-10';
export const SALE_DAY = '2027-04-20';
export const LATER_DAY = '2027-09-14';

export function createRow(fields = {}) {
  return {
    id: 'K1',
    city: 'Monza',
    subtype: 'apartment',
    starting_price_eur: 100_000,
    auction_at: `${SALE_DAY} 10:00`,
    ...fields,
  };
}

export function createRows(count) {
  return Array.from({ length: count }, (_, index) => createRow({ id: `K${index + 1}` }));
}

export function formatCsv(rows) {
  return `${Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))], newline: '\n' })}\n`;
}

export async function createTemporaryDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'aste-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** With the default `modifiedAt`, equal content stands for the same file. */
export async function writeTemporaryFile(fileName, content, modifiedAt = new Date('2027-02-01')) {
  const filePath = path.join(await createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  await utimes(filePath, modifiedAt, modifiedAt);
  return filePath;
}

/** Starts a test server, with functions that import files and read lots back through the API. */
export async function createImportContext(overrides = {}) {
  const context = await createTestContext(overrides);

  async function importContents(contentsByName, { modifiedAt, ...options } = {}) {
    const filePaths = await Promise.all(
      Object.entries(contentsByName).map(([name, content]) => writeTemporaryFile(name, content, modifiedAt)),
    );
    return importFiles(context.services, { filePaths, sourceName: 'portal', ...options });
  }

  async function getLot(sourceKey = 'K1', sourceName = 'portal') {
    const { property_id: id } = await context.db
      .selectFrom('auction')
      .innerJoin('source', 'source.id', 'source_id')
      .select('property_id')
      .where('source_key', '=', String(sourceKey))
      .where('name', '=', sourceName)
      .executeTakeFirstOrThrow();
    return context.call(getProperty, { params: { id } });
  }

  return {
    ...context,
    importContents,
    importRows: (rows, options) => importContents({ 'lots.csv': formatCsv(rows) }, options),
    getLot,
    listTable: (table) => context.db.selectFrom(table).selectAll().execute(),
  };
}
