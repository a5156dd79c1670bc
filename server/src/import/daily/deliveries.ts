import { readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isSecureUrl } from '../../settings.ts';
import { openDownload } from '../download.ts';
import { getErrorCode, ImportError } from '../import-error.ts';
import { hasListingExtension, MAX_STREAMED_MB, scanFile } from '../read/listing-file.ts';

/** A file modified more recently than this may still be being written. */
export const MIN_FILE_AGE_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;
/** Hidden files, spreadsheet lock files and unfinished transfers. */
const TEMPORARY_FILE_NAME = /^[.~]|\.(tmp|part|partial|filepart|crdownload)$/i;
const EXTENSIONS_BY_CONTENT_TYPE: [RegExp, string][] = [
  [/spreadsheetml/, '.xlsx'],
  [/ndjson|jsonl/, '.jsonl'],
  [/json/, '.json'],
];

export interface Delivery {
  filePath: string;
  /** Differs for each delivery, also under the same file name. */
  fingerprint: string;
  isBeingWritten: boolean;
}

async function listDirectory(directory: string, now: Date): Promise<Delivery[]> {
  const fileNames = (await readdir(directory)).filter((name) => !TEMPORARY_FILE_NAME.test(name)).sort();
  const entries = await Promise.all(
    fileNames.map(async (name) => ({ name, stats: await stat(path.join(directory, name)) })),
  );
  return entries
    .filter(({ stats }) => stats.isFile())
    .sort((first, second) => first.stats.mtimeMs - second.stats.mtimeMs)
    .map(({ name, stats }) => ({
      filePath: path.join(directory, name),
      fingerprint: `${name} ${stats.size} ${Math.floor(stats.mtimeMs)}`,
      isBeingWritten: Math.abs(now.getTime() - stats.mtimeMs) < MIN_FILE_AGE_MS,
    }));
}

async function downloadFile(url: string, downloadDirectory: string): Promise<Delivery> {
  const { contentType, body } = await openDownload(url, {
    maxBytes: MAX_STREAMED_MB * 1e6,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    isUrlAllowed: (target) =>
      target.protocol === 'https:' || (isSecureUrl(target) && target.origin === new URL(url).origin),
    // The operator chose this address, which may be on their own network.
    allowPrivateAddresses: true,
  });
  const urlName = path.posix.basename(new URL(url).pathname);
  const extension = EXTENSIONS_BY_CONTENT_TYPE.find(([pattern]) => pattern.test(contentType))?.[1] ?? '.csv';
  const filePath = path.join(downloadDirectory, hasListingExtension(urlName) ? urlName : `download${extension}`);
  await writeFile(filePath, body);
  return { filePath, fingerprint: (await scanFile(filePath)).contentHash, isBeingWritten: false };
}

/** Returns the files at a source's location, oldest first. An address is downloaded into `downloadDirectory`. */
export async function listDeliveries(location: string, downloadDirectory: string, now: Date): Promise<Delivery[]> {
  try {
    return path.isAbsolute(location)
      ? await listDirectory(location, now)
      : [await downloadFile(location, downloadDirectory)];
  } catch (error) {
    throw new ImportError('location_unreachable', { cause: getErrorCode(error) });
  }
}
