import { unzipSync, zipSync } from 'fflate';
import { ImportError } from '../import-error.ts';

const MAX_ENTRY_COUNT = 10_000;
const MAX_UNPACKED_MB = 200;
/** At 8 bytes a cell, this equals MAX_UNPACKED_MB. */
const MAX_CELL_COUNT = 25_000_000;

const XML_ENTRY = /\.(xml|rels)$/;
/** The address of a row or a cell: its column letters, its row number, and the end of the element if that is empty. */
const ADDRESS = /\sr=["']([^\d"']*)([^"']*)["'][^>]*?(?:(\/>|><\/)|>)/g;

function parseColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** read-excel-file fills the whole rectangle up to the last row and the last column that hold a value. */
function countPaddedCells(xml: Uint8Array): number {
  let rowCount = 0;
  let filledRowCount = 0;
  const filledColumns = new Set<string>();
  for (const [, letters, digits, emptyEnd] of new TextDecoder().decode(xml).matchAll(ADDRESS)) {
    const rowNumber = Number(digits) || 0;
    rowCount = Math.max(rowCount, rowNumber);
    if (!letters || emptyEnd) continue;
    filledRowCount = rowCount;
    filledColumns.add(letters);
  }
  const columnCount = [...filledColumns].reduce((count, letters) => Math.max(count, parseColumnNumber(letters)), 0);
  return rowCount + filledRowCount * columnCount;
}

/**
 * Returns the XML entries of a workbook as an uncompressed archive, or throws ImportError if they exceed a limit.
 * read-excel-file has no limits, whereas fflate never unpacks more than the size that an entry declares.
 */
export function unpackWorkbook(archive: Buffer): Buffer {
  let entryCount = 0;
  let byteCount = 0;
  const entries = unzipSync(archive, {
    filter({ name, size, originalSize }) {
      entryCount += 1;
      byteCount += Math.max(size, originalSize);
      if (entryCount > MAX_ENTRY_COUNT) throw new ImportError('invalid_workbook');
      if (byteCount > MAX_UNPACKED_MB * 1e6) throw new ImportError('file_too_large', { limit_mb: MAX_UNPACKED_MB });
      return XML_ENTRY.test(name);
    },
  });

  const cellCount = Object.values(entries).reduce((count, xml) => count + countPaddedCells(xml), 0);
  if (cellCount > MAX_CELL_COUNT) throw new ImportError('file_too_large', { limit_mb: MAX_UNPACKED_MB });
  return Buffer.from(zipSync(entries, { level: 0 }).buffer);
}
