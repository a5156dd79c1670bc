import { writeFile } from 'node:fs/promises';
import Papa from 'papaparse';
import type { Listing } from './generate-listings.ts';

const BATCH_SIZE = 1000;

function toCsvRow(listing: Listing): Record<string, unknown> {
  return {
    ...listing,
    photos: listing.photos.join(' | '),
    documents: listing.documents.map(({ kind, url }) => `${kind}: ${url}`).join(' | '),
  };
}

/** Streams `listings` to a CSV file that the importer reads, and returns the number of rows. */
export async function writeListingsCsv(filePath: string, listings: Iterable<Listing>): Promise<number> {
  let rowCount = 0;

  function formatBatch(batch: Listing[]): string {
    const text = Papa.unparse(batch.map(toCsvRow), { header: rowCount === 0, newline: '\n' });
    rowCount += batch.length;
    return `${text}\n`;
  }

  function* generateChunks(): Generator<string> {
    const batch: Listing[] = [];
    for (const listing of listings) {
      batch.push(listing);
      if (batch.length === BATCH_SIZE) yield formatBatch(batch.splice(0));
    }
    if (batch.length > 0) yield formatBatch(batch);
  }

  await writeFile(filePath, generateChunks());
  return rowCount;
}
