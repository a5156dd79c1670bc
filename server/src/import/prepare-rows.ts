import { setImmediate } from 'node:timers/promises';
import { isMainThread } from 'node:worker_threads';
import type { ImportIssue } from '@aste/domain/import-issues';
import type { LocatedListing } from './listing.ts';
import { normalizeRow } from './normalize/normalize-row.ts';
import type { SourceRow } from './read/source-row.ts';
import { formatStagedRow } from './staging-table.ts';

/** The server's requests share the main thread with an import, and each needs several turns of its event loop. */
const ROWS_PER_EVENT_LOOP_TURN = 4;

/** Consecutive rows of one file. */
export interface RowBatch {
  rows: SourceRow[];
  /** The number of rows that the load has before these. */
  offset: number;
  fileName: string;
  fileIndex: number;
  isRepeatedFile: boolean;
  shouldReturnListings: boolean;
  now: Date;
}

export interface PreparedRows {
  /** The lines to COPY into staged_row. */
  copyText: string;
  rowCount: number;
  skippedCount: number;
  rejected: ImportIssue[];
  holds: ImportIssue[];
  warnings: ImportIssue[];
  listings: LocatedListing[];
}

/** Normalises rows for the staging table. It may run in a worker thread, so it takes and returns only plain data. */
export async function prepareRows(batch: RowBatch): Promise<PreparedRows> {
  const { rows, fileIndex, isRepeatedFile } = batch;
  const prepared: PreparedRows = {
    copyText: '',
    rowCount: rows.length,
    skippedCount: 0,
    rejected: [],
    holds: [],
    warnings: [],
    listings: [],
  };
  for (const [index, sourceRow] of rows.entries()) {
    if (isMainThread && index % ROWS_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    const { row, sheet, values, isSkipped } = sourceRow;
    if (isSkipped) {
      prepared.skippedCount++;
      continue;
    }
    const location = { file: batch.fileName, sheet, row };
    const result = normalizeRow(sourceRow, batch.now);
    const ordinal = batch.offset + index + 1;
    prepared.copyText += formatStagedRow({ ordinal, fileIndex, location, values, result, isRepeatedFile });

    if (result.outcome === 'accepted') {
      for (const warning of result.warnings) prepared.warnings.push({ ...warning, ...location });
      if (batch.shouldReturnListings) prepared.listings.push({ listing: result.listing, location, fileIndex });
    } else {
      const issues = result.outcome === 'held' ? prepared.holds : prepared.rejected;
      issues.push({ ...result.issue, ...location });
    }
  }
  return prepared;
}
