import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importFiles } from '@aste/server/import/import-files';
import type { Services } from '@aste/server/services';
import { generateListings, type CatalogueOptions } from './generate-listings.ts';
import { writeListingsCsv } from './write-listings-csv.ts';

const SOURCE_NAME = 'demo';

type Market = Omit<CatalogueOptions, 'now' | 'changedSince'>;

const DEMO_MARKET: Market = { seed: 1, upcomingLotCount: 20_000, pastAuctionCount: 30_000 };

/**
 * Imports the demo catalogue, or what has changed in it since its last import. Returns false, and changes nothing,
 * if the database holds only other sources' lots: invented lots must never appear among real ones unasked.
 */
export async function loadDemoCatalogue(
  services: Pick<Services, 'db' | 'pool' | 'now'>,
  market = DEMO_MARKET,
): Promise<boolean> {
  const sources = await services.db
    .selectFrom('source')
    .select(['name', 'last_imported_at'])
    .where((builder) =>
      builder.exists(builder.selectFrom('auction').select('auction.id').whereRef('source_id', '=', 'source.id')),
    )
    .execute();
  const demoSource = sources.find(({ name }) => name === SOURCE_NAME);
  if (!demoSource && sources.length > 0) return false;

  // The import records this instant, so a run that crosses midnight does not mark the new day as loaded.
  const now = services.now();
  const changedSince = demoSource?.last_imported_at ? new Date(demoSource.last_imported_at) : undefined;
  await using directory = await mkdtempDisposable(path.join(tmpdir(), 'aste-demo-'));
  const filePath = path.join(directory.path, 'demo.csv');
  const rowCount = await writeListingsCsv(filePath, generateListings({ ...market, now, changedSince }));
  if (rowCount === 0) return true;

  const { rejected, held } = await importFiles(
    { ...services, now: () => now },
    { filePaths: [filePath], sourceName: SOURCE_NAME, shouldAlert: demoSource !== undefined },
  );
  if (rejected.length > 0 || held > 0) {
    throw new Error(
      `The importer rejected ${rejected.length} demo rows and held ${held}: ${JSON.stringify(rejected.slice(0, 3))}`,
    );
  }
  return true;
}
