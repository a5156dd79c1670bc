import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import type { ImportColumn } from '@aste/domain/import-fields';
import { createIssue } from '@aste/domain/import-issues';
import { sql } from 'kysely';
import type { PoolClient } from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { ImportContext, LoadFile } from './import-context.ts';
import { attachFileName, ImportError } from './import-error.ts';
import type { Listing, RowLocation } from './listing.ts';
import { normalizeRow, type NormalizedRow } from './normalize/normalize-row.ts';
import { NotationCheck } from './normalize/notation-check.ts';
import type { ReadContext, ReadOptions, ReplyPage, SourceRow } from './read/source-row.ts';
import { ReportBuilder } from './report-builder.ts';
import { createStagingTable, formatStagedRow } from './staging-table.ts';

const MAX_ROW_COUNT = 1_000_000;
const ROWS_PER_WRITE = 200;
/** The server's requests share the event loop with an import, and each needs several turns of it. */
const ROWS_PER_EVENT_LOOP_TURN = 4;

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

function reportRow(result: NormalizedRow, location: RowLocation, report: ReportBuilder): void {
  if (result.outcome === 'rejected') report.rejected.push({ ...result.issue, ...location });
  else if (result.outcome === 'held') report.holds.push({ ...result.issue, ...location });
  else for (const warning of result.warnings) report.addWarning({ ...warning, ...location });
}

async function* generateCopyText(
  context: ImportContext,
  files: LoadFile[],
  options: StageOptions,
): AsyncGenerator<string> {
  let rowCount = 0;
  let text = '';
  for (const [fileIndex, file] of files.entries()) {
    for await (const sourceRow of readFileRows(file, options, context.report)) {
      if (++rowCount > MAX_ROW_COUNT)
        throw new ImportError('too_many_rows', { limit: MAX_ROW_COUNT }, { file: file.name });
      if (sourceRow.isSkipped) {
        context.report.counts.skipped++;
        continue;
      }
      const { row, sheet } = sourceRow;
      const location = { file: file.name, sheet, row };
      const result = normalizeRow(sourceRow, context.now);
      reportRow(result, location, context.report);
      if (result.outcome === 'accepted') options.onListing?.(result.listing, location);

      text += formatStagedRow({
        ordinal: rowCount,
        fileIndex,
        location,
        values: sourceRow.values,
        result,
        isRepeatedFile: file.earlierRunId !== null,
      });
      if (rowCount % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
      if (rowCount % ROWS_PER_WRITE === 0) {
        context.onProgress?.({ stage: 'reading', rowCount });
        yield text;
        text = '';
      }
    }
  }
  if (rowCount === 0) throw new ImportError('empty_file', {}, { file: files[0]?.name ?? null });
  context.onProgress?.({ stage: 'reading', rowCount });
  yield text;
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
