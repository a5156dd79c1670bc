import { readFile } from 'node:fs/promises';
import readXlsxFile, { type Sheet } from 'read-excel-file/node';
import { ImportError } from '../import-error.ts';
import { assertRequiredColumns, listMissingColumns, pickValues } from './map-columns.ts';
import type { ReadContext, SourceRow } from './source-row.ts';
import { compareHeaders, findHeader, isDataRow } from './table.ts';
import { unpackWorkbook } from './unpack-workbook.ts';

const MINUTE_MS = 60_000;

async function readSheets(filePath: string): Promise<Sheet[]> {
  const archive = await readFile(filePath);
  try {
    return await readXlsxFile(unpackWorkbook(archive));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('invalid_workbook');
  }
}

/** A workbook has no time zones: its 10:30 arrives as 10:30 UTC, less a rounding error, and means 10:30 in Rome. */
function formatWallTime(date: Date): string {
  const text = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const isTimeOnly = date.getUTCFullYear() <= 1904;
  return text.slice(isTimeOnly ? 11 : 0, 16);
}

function toPlainCell(cell: unknown): unknown {
  return cell instanceof Date ? formatWallTime(cell) : cell;
}

/** Yields the rows of every sheet that has the required columns. */
export async function* readXlsx(filePath: string, context: ReadContext): AsyncGenerator<SourceRow> {
  const sheets = (await readSheets(filePath))
    .filter(({ data }) => data.length > 0)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.data, context.columnMapping) }));
  const [bestHeader] = sheets.map((sheet) => sheet.header).sort(compareHeaders);
  if (!bestHeader) throw new ImportError('empty_file');
  if (listMissingColumns(bestHeader.columns).length > 0)
    context.onColumns(bestHeader.columns, bestHeader.firstRow?.map(toPlainCell));
  assertRequiredColumns(bestHeader.columns);

  for (const { sheet, data, header } of sheets) {
    const missingColumns = listMissingColumns(header.columns);
    if (missingColumns.length > 0) {
      context.onIgnoredSheet(sheet, missingColumns);
      continue;
    }
    context.onColumns(header.columns, header.firstRow?.map(toPlainCell));
    for (const [rowIndex, cells] of data.entries()) {
      if (!isDataRow(cells, rowIndex, header)) continue;
      yield { row: rowIndex + 1, sheet, values: pickValues(header.columns, cells.map(toPlainCell)) };
    }
  }
}
