import { ImportError } from '../import-error.ts';
import type { SourceRow } from '../read/source-row.ts';
import { getCellText } from './cell-text.ts';

type Notation = 'dayFirst' | 'monthFirst' | 'eitherOrder' | 'threeDecimals' | 'thousandsOrDecimals' | 'unambiguous';

function classifyDate(cell: unknown): Notation {
  const [, first, second] = /^(\d{1,2})[-/.](\d{1,2})[-/.]\d/.exec(getCellText(cell)) ?? [];
  if (first === undefined) return 'unambiguous';
  if (Number(first) > 12) return 'dayFirst';
  return Number(second) > 12 ? 'monthFirst' : 'eitherOrder';
}

function classifyAmount(cell: unknown): Notation {
  const integer = typeof cell === 'string' ? /^(\d+)[.,]\d{3}$/.exec(cell.trim())?.[1] : undefined;
  if (integer === undefined) return 'unambiguous';
  return integer.length > 3 ? 'threeDecimals' : 'thousandsOrDecimals';
}

/**
 * Finds files in which some rows show that others are being misread: beside 06/15/2028, 06/07/2028 is not 6 July,
 * and beside 135000.000, 500.000 is not half a million.
 */
export class NotationCheck {
  readonly #rowsByNotation = new Map<Notation, number>();

  addRow({ row, values }: SourceRow): void {
    this.#rowsByNotation.set(classifyDate(values.auction_at), row).set(classifyAmount(values.starting_price_eur), row);
  }

  assertUnambiguous(): void {
    const rows = this.#rowsByNotation;
    if (rows.has('monthFirst') && rows.has('eitherOrder') && !rows.has('dayFirst')) {
      throw new ImportError('month_first_dates', {}, { row: rows.get('monthFirst'), field: 'auction_at' });
    }
    if (rows.has('threeDecimals') && rows.has('thousandsOrDecimals')) {
      const location = { row: rows.get('thousandsOrDecimals'), field: 'starting_price_eur' } as const;
      throw new ImportError('three_decimal_prices', { other_row: rows.get('threeDecimals') ?? 0 }, location);
    }
  }
}
