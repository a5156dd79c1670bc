import type { ColumnMapping, ImportColumn } from '@aste/domain/import-fields';
import { listMissingColumns, mapColumns } from './map-columns.ts';

export const HEADER_SEARCH_ROW_COUNT = 50;
const LABEL_PATTERN = /^\p{L}[^;\t|]{0,40}$/u;

export interface TableHeader {
  rowIndex: number;
  columns: ImportColumn[];
  firstRow?: unknown[];
}

export function isBlankCell(cell: unknown): boolean {
  return cell == null || (typeof cell === 'string' && cell.trim() === '');
}

/** Sorts headers by fewest missing required columns, then by most known columns, then by most label-like cells. */
export function compareHeaders(first: TableHeader, second: TableHeader): number {
  const countKnown = ({ columns }: TableHeader): number => columns.filter((column) => column.field).length;
  const countLabels = ({ columns }: TableHeader): number =>
    columns.filter(({ header }) => LABEL_PATTERN.test(header)).length;
  return (
    listMissingColumns(first.columns).length - listMissingColumns(second.columns).length ||
    countKnown(second) - countKnown(first) ||
    countLabels(second) - countLabels(first)
  );
}

/** Returns the row that best serves as the header, which may stand below titles and notes. */
export function findHeader(rows: unknown[][], columnMapping: ColumnMapping): TableHeader {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => ({
    rowIndex,
    firstRow: rows[rowIndex + 1],
    columns: mapColumns(
      cells.map((cell) => (typeof cell === 'string' ? cell : '')),
      columnMapping,
    ),
  }));
  return candidates.sort(compareHeaders)[0] ?? { rowIndex: 0, columns: [] };
}

/** False for the header and what precedes it, for an empty row, and for a header repeated on each printed page. */
export function isDataRow(cells: unknown[], rowIndex: number, header: TableHeader): boolean {
  if (rowIndex <= header.rowIndex || cells.every(isBlankCell)) return false;
  return header.columns.some((column, index) => column.field && String(cells[index]).trim() !== column.header);
}
