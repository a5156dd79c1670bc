import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { attachFileName, ImportError } from '../import-error.ts';
import { readCsv } from './read-csv.ts';
import { readJson, readJsonLines } from './read-json.ts';
import { readXlsx } from './read-xlsx.ts';
import type { ReadContext, SourceRow } from './source-row.ts';

export const MAX_STREAMED_MB = 500;
const LINE_FEED = 0x0a;

const CSV_FORMAT = { read: readCsv, limitMb: MAX_STREAMED_MB };
const JSON_LINES_FORMAT = { read: readJsonLines, limitMb: MAX_STREAMED_MB };
const FORMATS_BY_EXTENSION = new Map([
  ['.csv', CSV_FORMAT],
  ['.tsv', CSV_FORMAT],
  ['.txt', CSV_FORMAT],
  ['.jsonl', JSON_LINES_FORMAT],
  ['.ndjson', JSON_LINES_FORMAT],
  ['.json', { read: readJson, limitMb: 100 }],
  ['.xlsx', { read: readXlsx, limitMb: 25 }],
]);

export interface ListingFile {
  name: string;
  contentHash: string;
  modifiedAt: Date;
  lineCount: number;
  readRows: (context: ReadContext) => AsyncGenerator<SourceRow>;
}

export function hasListingExtension(fileName: string): boolean {
  return FORMATS_BY_EXTENSION.has(path.extname(fileName).toLowerCase());
}

export async function scanFile(filePath: string): Promise<Pick<ListingFile, 'contentHash' | 'lineCount'>> {
  const hash = createHash('sha256');
  let lineCount = 0;
  for await (const bytes of createReadStream(filePath) as AsyncIterable<Buffer>) {
    hash.update(bytes);
    for (let index = bytes.indexOf(LINE_FEED); index >= 0; index = bytes.indexOf(LINE_FEED, index + 1)) lineCount++;
  }
  return { contentHash: hash.digest('hex'), lineCount };
}

/** Chooses the reader by the file's extension, and refuses a file that is empty or over that format's limit. */
export async function openListingFile(filePath: string): Promise<ListingFile> {
  const name = path.basename(filePath);
  const extension = path.extname(name).toLowerCase();
  try {
    const { size, mtime: modifiedAt } = await stat(filePath);
    const format = FORMATS_BY_EXTENSION.get(extension || '.csv');
    if (!format) throw new ImportError('unsupported_format', { extension });
    if (size === 0) throw new ImportError('empty_file');
    if (size > format.limitMb * 1e6) throw new ImportError('file_too_large', { limit_mb: format.limitMb });
    return { name, modifiedAt, ...(await scanFile(filePath)), readRows: (context) => format.read(filePath, context) };
  } catch (error) {
    throw attachFileName(error, name);
  }
}
