import path from 'node:path';
import type { ImportReport } from '@aste/domain/import-report';
import { sql } from 'kysely';
import type { PoolClient } from 'pg';
import { lockCatalogue, publishCatalogueChanges } from '../catalogue/publish.ts';
import { vacuumSearchEntries } from '../catalogue/search-entries.ts';
import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import { runCopyTransaction } from './copy-transaction.ts';
import type { ImportContext, ImportProgress, LoadFile } from './import-context.ts';
import { describeFailure } from './import-error.ts';
import type { Listing, RowLocation } from './listing.ts';
import { mergeStagedRows } from './merge/merge-staged-rows.ts';
import { openListingFile, type ListingFile } from './read/listing-file.ts';
import type { ReadContext, ReadOptions, ReplyPage } from './read/source-row.ts';
import { registerFiles } from './register-files.ts';
import { reportRepeatedLoad } from './repeated-load.ts';
import { ReportBuilder, summarizeReport } from './report-builder.ts';
import { recordRun, saveSource } from './sources.ts';
import { stageFiles } from './stage-files.ts';
import { storeRejectedRows } from './staging-table.ts';
import { storeHeldRows } from './store-held-rows.ts';
import { assertAllPages, restorePresentAuctions, withdrawMissingAuctions } from './track-absence.ts';

const LARGE_CHANGE_AUCTION_COUNT = 1000;

/** `encoding` and `columnMapping` override the source's saved ones for this load. */
export interface ImportOptions extends Partial<ReadOptions> {
  /** Oldest first: where files disagree, the later one wins. */
  filePaths: string[];
  sourceName: string;
  shouldAlert?: boolean;
  /** The files list every upcoming auction of the source, so absence counts towards withdrawal. */
  isComplete?: boolean;
  /** Accepts a complete load that lacks many auctions or some pages. */
  isConfirmed?: boolean;
  isDryRun?: boolean;
  /** Hosts whose photos stay hidden until the photo job has stored a copy. */
  photoHosts?: string[];
  onProgress?: (progress: ImportProgress) => void;
  /** Called with each row that is neither rejected nor held. */
  onListing?: (listing: Listing, location: RowLocation) => void;
  onChange?: ImportContext['onChange'];
  onColumns?: ReadContext['onColumns'];
  /** Runs last in the transaction of a load that is not a dry run. */
  beforeCommit?: (trx: Database, runId: number) => Promise<void>;
}

function isLargeChange({ created, updated, withdrawn }: ImportReport): boolean {
  return created + updated + withdrawn >= LARGE_CHANGE_AUCTION_COUNT;
}

async function runStages(
  context: ImportContext,
  client: PoolClient,
  files: LoadFile[],
  options: ImportOptions & ReadOptions,
): Promise<ImportReport> {
  const { isComplete = false, isConfirmed = false } = options;
  const needsRows = isComplete || options.onListing || options.onColumns;
  const repeatedReport = needsRows ? null : await reportRepeatedLoad(context, files);
  if (repeatedReport) return repeatedReport;

  const pages: ReplyPage[] = [];
  const requireWholeFiles = isComplete && !isConfirmed;
  await stageFiles(context, client, files, { ...options, requireWholeFiles, onPage: (page) => pages.push(page) });
  if (requireWholeFiles) assertAllPages(pages);

  if (isComplete) await withdrawMissingAuctions(context, files, isConfirmed);
  const restoredAuctionIds = await restorePresentAuctions(context, files, isComplete);
  await mergeStagedRows(context, files, restoredAuctionIds);
  await storeHeldRows(context);
  if (context.report.rejected.length > 0) await storeRejectedRows(context.trx, context.runId);
  return context.report.build();
}

async function runLoad(
  trx: Database,
  client: PoolClient,
  listingFiles: ListingFile[],
  options: ImportOptions,
  getTime: Services['now'],
): Promise<ImportReport> {
  const { shouldAlert = true, photoHosts = [], onProgress } = options;
  await lockCatalogue(trx);
  await sql`set local work_mem = '64MB'`.execute(trx);
  const now = getTime();
  const source = await saveSource(trx, options.sourceName);
  const fileNames = listingFiles.map((file) => file.name);
  const runId = await recordRun(trx, {
    sourceId: source.id,
    status: 'succeeded',
    fileNames,
    startedAt: now,
    finishedAt: now,
  });
  const context: ImportContext = {
    trx,
    sourceId: source.id,
    runId,
    now,
    photoHosts,
    onProgress,
    onChange: options.onChange,
    report: new ReportBuilder(),
    changedPropertyIds: new Set(),
  };

  const readOptions = {
    encoding: options.encoding ?? source.encoding,
    columnMapping: options.columnMapping ?? source.column_mapping,
  };
  const files = await registerFiles(context, listingFiles, readOptions);
  const report = await runStages(context, client, files, { ...options, ...readOptions });
  if (options.isDryRun) return report;

  await trx
    .updateTable('import_run')
    .set({ report: JSON.stringify(report), summary: JSON.stringify(summarizeReport(report)), finished_at: getTime() })
    .where('id', '=', runId)
    .execute();
  if (countLoadedAuctions(report) > 0)
    await trx.updateTable('source').set({ last_imported_at: now }).where('id', '=', source.id).execute();
  if (context.changedPropertyIds.size > 0) {
    onProgress?.({ stage: 'publishing', rowCount: context.changedPropertyIds.size });
    // Publishing gets its parallel plan only with these statistics. Autovacuum collects the others.
    if (isLargeChange(report))
      await sql`analyze property (id, deleted_at), auction (property_id, is_duplicate)`.execute(trx);
    await publishCatalogueChanges(trx, [...context.changedPropertyIds], { now: getTime(), shouldAlert });
  }
  await options.beforeCommit?.(trx, runId);
  return report;
}

export function countLoadedAuctions({ created, updated, unchanged }: ImportReport): number {
  return created + updated + unchanged;
}

export function isEveryRowRejected(report: ImportReport): boolean {
  return report.rejected.length > 0 && countLoadedAuctions(report) + report.held + report.skipped === 0;
}

/** Loads listing files in one transaction and records the run. Throws an ImportError if the load is refused. */
export async function importFiles(
  { db, pool, now }: Pick<Services, 'db' | 'pool' | 'now'>,
  options: ImportOptions,
): Promise<ImportReport> {
  const startedAt = now();
  let report: ImportReport;
  try {
    const files: ListingFile[] = [];
    for (const filePath of options.filePaths) files.push(await openListingFile(filePath));
    report = await runCopyTransaction(pool, { shouldCommit: !options.isDryRun }, (trx, client) =>
      runLoad(trx, client, files, options, now),
    );
  } catch (error) {
    if (!options.isDryRun) {
      const source = await saveSource(db, options.sourceName);
      const fileNames = options.filePaths.map((filePath) => path.basename(filePath));
      await recordRun(db, {
        sourceId: source.id,
        status: 'failed',
        fileNames,
        startedAt,
        finishedAt: now(),
        failure: describeFailure(error),
      });
    }
    throw error;
  }

  // Autovacuum may take minutes to start.
  if (!options.isDryRun && isLargeChange(report)) await vacuumSearchEntries(db);
  return report;
}
