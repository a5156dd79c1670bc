import { Readable } from 'node:stream';
import { createIssue } from '@aste/domain/import-issues';
import Papa, { type ParseResult } from 'papaparse';
import { ImportError } from '../import-error.ts';
import { assertRequiredColumns, pickValues } from './map-columns.ts';
import { CHUNK_BYTES, MAX_ROW_BYTES, readText } from './read-text.ts';
import type { ReadContext, SourceRow } from './source-row.ts';
import {
  compareHeaders,
  findHeader,
  HEADER_SEARCH_ROW_COUNT,
  isBlankCell,
  isDataRow,
  type TableHeader,
} from './table.ts';

const DELIMITERS = [';', ',', '\t', '|'];

interface CsvRecord {
  rowIndex: number;
  cells: string[];
  hasQuoteError: boolean;
  /** True for a last record that no line break ends. */
  isUnterminated: boolean;
}

interface CsvHeader extends TableHeader {
  delimiter: string;
  /** The most cells that a row may have, empty ones included. */
  maxCellCount: number;
}

/**
 * An unquoted "85,000" adds a cell, which is an empty one if the last column is. So with commas, empty cells beyond
 * the header are accepted only where every row has them.
 */
function getMaxCellCount(rows: string[][], header: TableHeader, delimiter: string): number {
  if (delimiter !== ',') return Infinity;
  const cellCounts = rows.filter((cells, index) => isDataRow(cells, index, header)).map((cells) => cells.length);
  return Math.min(...cellCounts.filter((count) => count >= header.columns.length));
}

/** The delimiter is the one that yields the best header. Counting separators fails on titles and decimal commas. */
async function findCsvHeader(filePath: string, context: ReadContext): Promise<CsvHeader> {
  for await (const text of readText(filePath, context.encoding)) {
    if (text.trim() === '') break;
    return DELIMITERS.map((delimiter) => {
      const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT });
      const header = findHeader(data, context.columnMapping);
      return { ...header, delimiter, maxCellCount: getMaxCellCount(data, header, delimiter) };
    }).reduce((best, header) => (compareHeaders(header, best) < 0 ? header : best));
  }
  throw new ImportError('empty_file');
}

async function* readRecords(filePath: string, encoding: string, delimiter: string): AsyncGenerator<CsvRecord> {
  const input = Readable.from(readText(filePath, encoding), { highWaterMark: 1 });
  // Papa's own duplex stream discards parse errors, so its chunks are piped by hand.
  const chunks = new Readable({ objectMode: true, highWaterMark: 1, read: () => input.resume() });
  Papa.parse<string[]>(input, {
    delimiter,
    newline: '\n',
    chunk({ data, errors }) {
      if (!chunks.push({ data, errors, isLast: input.readableEnded })) input.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });

  let rowIndex = 0;
  let pendingBytes = 0;
  try {
    for await (const { data, errors, isLast } of chunks as AsyncIterable<ParseResult<string[]> & { isLast: boolean }>) {
      pendingBytes = data.length > 0 ? 0 : pendingBytes + CHUNK_BYTES;
      if (pendingBytes > MAX_ROW_BYTES) throw new ImportError('row_too_long', {}, { row: rowIndex + 1 });
      const errorIndexes = new Set(errors.map((error) => error.row));
      for (const [index, cells] of data.entries()) {
        yield { rowIndex: rowIndex++, cells, hasQuoteError: errorIndexes.has(index), isUnterminated: isLast };
      }
    }
  } finally {
    input.destroy();
  }
}

export async function* readCsv(filePath: string, context: ReadContext): AsyncGenerator<SourceRow> {
  const header = await findCsvHeader(filePath, context);
  context.onColumns(header.columns, header.firstRow);
  assertRequiredColumns(header.columns);
  const columnCount = header.columns.length;
  let omitsTrailingCells = false;

  for await (const { rowIndex, cells, hasQuoteError, isUnterminated } of readRecords(
    filePath,
    context.encoding,
    header.delimiter,
  )) {
    if (!isDataRow(cells, rowIndex, header)) continue;
    const sourceRow: SourceRow = { row: rowIndex + 1, values: pickValues(header.columns, cells) };
    const isTruncated = isUnterminated && cells.length < columnCount && !omitsTrailingCells;
    omitsTrailingCells ||= cells.length < columnCount;

    if (hasQuoteError) {
      const hasConsumedLaterRows = cells.some((cell) => cell.trimEnd().includes('\n'));
      if (hasConsumedLaterRows) throw new ImportError('malformed_quotes', {}, { row: sourceRow.row });
      sourceRow.fault = createIssue('malformed_quotes');
    } else if (isTruncated || cells.length > header.maxCellCount || !cells.slice(columnCount).every(isBlankCell)) {
      sourceRow.fault = createIssue('cell_count_mismatch', { cell_count: cells.length, column_count: columnCount });
    }
    yield sourceRow;
  }
}
