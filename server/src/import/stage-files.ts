import { pipeline } from 'node:stream/promises';
import type { ImportColumn } from '@aste/domain/import-fields';
import { createIssue } from '@aste/domain/import-issues';
import { sql } from 'kysely';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { ImportContext, LoadFile } from './import-context.ts';
import { attachFileName, ImportError } from './import-error.ts';
import type { Listing, RowLocation } from './listing.ts';
import { NotationCheck } from './normalize/notation-check.ts';
import { prepareBatches } from './prepare-batches.ts';
import type { RowBatch } from './prepare-rows.ts';
import type { ReadContext, ReadOptions, ReplyPage, SourceRow } from './read/source-row.ts';
import { ReportBuilder } from './report-builder.ts';
import { createStagingTable } from './staging-table.ts';

const MAX_ROW_COUNT = 1_000_000;
const ROWS_PER_BATCH = 100;

interface StageOptions extends ReadOptions {
  requireWholeFiles: boolean;
  onPage: (page: ReplyPage) => void;
  onColumns?: ReadContext['onColumns'];
  onListing?: (listing: Listing, location: RowLocation) => void;
}

/** Yields the rows of one file, and reports how its columns were understood. */
async function* readFileRows(file: LoadFile, options: StageOptions, report: ReportBuilder): AsyncGenerator<SourceRow> {
  let columns: ImportColumn[] = [];
  const notationCheck = new NotationCheck();
  let lastRow: SourceRow | undefined;
  const rows = file.readRows({
    ...options,
    onColumns: (sheetColumns, firstRow) => {
      options.onColumns?.(sheetColumns, firstRow);
      columns = columns.concat(sheetColumns.filter((column) => column.header !== ''));
    },
    onIgnoredSheet: (sheet, missingColumns) =>
      report.addWarning(
        createIssue('sheet_ignored', { fields: missingColumns.join(', ') }, { file: file.name, sheet }),
      ),
  });
  try {
    for await (const row of rows) {
      notationCheck.addRow(row);
      lastRow = row;
      yield row;
    }
    notationCheck.assertUnambiguous();
    if (options.requireWholeFiles && lastRow?.fault) throw new ImportError('truncated_file', {}, { row: lastRow.row });
  } catch (error) {
    throw attachFileName(error, file.name);
  }

  report.files.push({ name: file.name, columns });
  const ignoredHeaders = new Set(columns.filter((column) => !column.field).map((column) => column.header));
  if (ignoredHeaders.size > 0)
    report.addWarning(createIssue('unknown_columns', { headers: [...ignoredHeaders].join(', ') }, { file: file.name }));
  if (file.earlierRunId !== null) report.addWarning(createIssue('already_imported', {}, { file: file.name }));
}

/** Refuses an oversized file before any row is normalised. Its lines may be blank or inside cells, so rows are counted. */
async function assertRowLimit(file: LoadFile, options: StageOptions): Promise<void> {
  if (file.lineCount <= MAX_ROW_COUNT) return;
  let rowCount = 0;
  for await (const { row } of readFileRows(file, options, new ReportBuilder())) {
    if (++rowCount > MAX_ROW_COUNT)
      throw new ImportError('too_many_rows', { limit: MAX_ROW_COUNT }, { file: file.name, row });
  }
}

async function* readBatches(
  context: ImportContext,
  files: LoadFile[],
  options: StageOptions,
): AsyncGenerator<RowBatch> {
  let rowCount = 0;
  for (const [fileIndex, file] of files.entries()) {
    const createBatch = (): RowBatch => ({
      rows: [],
      offset: rowCount,
      fileName: file.name,
      fileIndex,
      isRepeatedFile: file.earlierRunId !== null,
      shouldReturnListings: options.onListing !== undefined,
      now: context.now,
    });
    let batch = createBatch();
    for await (const row of readFileRows(file, options, context.report)) {
      if (++rowCount > MAX_ROW_COUNT)
        throw new ImportError('too_many_rows', { limit: MAX_ROW_COUNT }, { file: file.name });
      batch.rows.push(row);
      if (batch.rows.length === ROWS_PER_BATCH) {
        yield batch;
        batch = createBatch();
      }
    }
    if (batch.rows.length > 0) yield batch;
  }
  if (rowCount === 0) throw new ImportError('empty_file', {}, { file: files[0]?.name ?? null });
}

async function* generateCopyText(
  context: ImportContext,
  files: LoadFile[],
  options: StageOptions,
): AsyncGenerator<string> {
  const { report } = context;
  let rowCount = 0;
  for await (const prepared of prepareBatches(readBatches(context, files, options))) {
    report.counts.skipped += prepared.skippedCount;
    report.rejected.push(...prepared.rejected);
    report.holds.push(...prepared.holds);
    for (const warning of prepared.warnings) report.addWarning(warning);
    for (const { listing, location } of prepared.listings) options.onListing?.(listing, location);
    rowCount += prepared.rowCount;
    context.onProgress?.({ stage: 'reading', rowCount });
    yield prepared.copyText;
  }
}

/** Reads and normalises the files into the temporary table staged_row. `client` is the connection of `context.trx`. */
export async function stageFiles(
  context: ImportContext,
  client: PoolClient,
  files: LoadFile[],
  options: StageOptions,
): Promise<void> {
  for (const file of files) await assertRowLimit(file, options);
  await createStagingTable(context.trx);
  await pipeline(generateCopyText(context, files, options), client.query(copyFrom('copy staged_row from stdin')));
  await sql`analyze staged_row (ordinal, outcome, source_key, listing_hash)`.execute(context.trx);
}
