import { formatIssue, type ImportIssue } from '@aste/domain/import-issues';
import type { ImportReport } from '@aste/domain/import-report';
import type { Command } from 'commander';
import { z } from 'zod';
import { migrateDatabase } from '../db/migrate.ts';
import type { ImportProgress } from '../import/import-context.ts';
import { getErrorCode, ImportError } from '../import/import-error.ts';
import { importFiles, isEveryRowRejected } from '../import/import-files.ts';
import { previewListing, type ListingPreview } from '../import/preview-listing.ts';
import { photoSettingsShape } from '../photos/photo-settings.ts';
import { parseSettings } from '../settings.ts';
import { parseSourceName, resolveUserPath } from './arguments.ts';
import { runWithDatabase, type CommandServices } from './run-with-database.ts';

const PROGRESS_INTERVAL_MS = 2000;
const MAX_PRINTED_ISSUES = 20;
const UNDEFINED_TABLE = '42P01';

interface ImportFlags {
  source: string;
  dryRun?: boolean;
  json?: boolean;
  complete?: boolean;
  confirm?: boolean;
  alerts: boolean;
  encoding?: string;
}

function createProgressPrinter(): (progress: ImportProgress) => void {
  let printed = { stage: '', time: 0 };
  return ({ stage, rowCount }) => {
    if (stage === printed.stage && performance.now() - printed.time < PROGRESS_INTERVAL_MS) return;
    printed = { stage, time: performance.now() };
    console.error(`${stage}: ${rowCount} ${stage === 'publishing' ? 'lots' : 'rows'}`);
  };
}

function printIssues(heading: string, issues: ImportIssue[]): void {
  if (issues.length === 0) return;
  console.log(`${heading}:`);
  for (const issue of issues.slice(0, MAX_PRINTED_ISSUES)) console.log(`  ${formatIssue(issue)}`);
  if (issues.length > MAX_PRINTED_ISSUES)
    console.log(`  and ${issues.length - MAX_PRINTED_ISSUES} more; --json lists them`);
}

export function formatCounts(report: ImportReport): string {
  const names = ['created', 'updated', 'unchanged', 'withdrawn', 'skipped', 'held'] as const;
  return [...names.map((name) => `${report[name]} ${name}`), `${report.rejected.length} rejected`].join(', ');
}

function printSummary(report: ImportReport, isDryRun = false): void {
  for (const { name, columns } of isDryRun ? report.files : []) {
    const meanings = columns.filter(({ field }) => field).map(({ header, field }) => `${header}=${field}`);
    if (meanings.length > 0) console.log(`Columns of ${name}: ${meanings.join(', ')}`);
  }
  printIssues('Warnings', report.warnings);
  printIssues('Held for staff', report.holds);
  printIssues('Rejected', report.rejected);
  console.log(`${isDryRun ? 'Dry run, nothing saved' : 'Auctions'}: ${formatCounts(report)}`);
}

/** Writes the listings one at a time, since together they can exceed the maximum length of a string. */
function printDryRunJson(report: ImportReport, listings: ListingPreview[]): void {
  process.stdout.write(`${JSON.stringify(report).slice(0, -1)},"listings":[`);
  listings.forEach((listing, index) => process.stdout.write((index > 0 ? ',' : '') + JSON.stringify(listing)));
  console.log(']}');
}

async function runImport(services: CommandServices, filePaths: string[], flags: ImportFlags): Promise<void> {
  const { PHOTO_HOSTS } = parseSettings(z.object(photoSettingsShape), process.env);
  const listings: ListingPreview[] = [];
  if (!flags.dryRun) await migrateDatabase(services.db);
  try {
    const report = await importFiles(services, {
      filePaths: filePaths.map(resolveUserPath),
      sourceName: flags.source,
      encoding: flags.encoding,
      shouldAlert: flags.alerts,
      isComplete: flags.complete,
      isConfirmed: flags.confirm,
      isDryRun: flags.dryRun,
      photoHosts: PHOTO_HOSTS,
      onProgress: createProgressPrinter(),
      onListing:
        flags.dryRun && flags.json
          ? (listing, location) => listings.push(previewListing(listing, location))
          : undefined,
    });
    if (!flags.json) printSummary(report, flags.dryRun);
    else if (flags.dryRun) printDryRunJson(report, listings);
    else console.log(JSON.stringify(report));
    if (isEveryRowRejected(report)) process.exitCode = 1;
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) {
      throw new Error(
        'The database has no tables yet, and a dry run creates none. Run "npm run cli -- migrate" first',
        { cause: error },
      );
    }
    if (flags.json && error instanceof ImportError) console.log(JSON.stringify({ error: error.issue }));
    throw error;
  }
}

export function registerImportCommand(program: Command): void {
  program
    .command('import')
    .description('load listing files (CSV, TSV, XLSX, JSON, JSON Lines, PVP replies) in one transaction')
    .argument('<file...>', 'files to load, oldest first')
    .requiredOption('--source <name>', 'who supplied the files; ids are unique within a source', parseSourceName)
    .option('--dry-run', 'report what would change, and change nothing')
    .option('--json', 'print the report as JSON')
    .option('--complete', "the files list all of the source's upcoming auctions")
    .option('--confirm', 'accept a --complete load that lacks many auctions or some pages')
    .option('--no-alerts', 'do not announce these changes to saved searches')
    .option('--encoding <name>', "text encoding, such as windows-1252 (default: the source's, else utf-8)")
    .action((filePaths: string[], flags: ImportFlags) =>
      runWithDatabase((services) => runImport(services, filePaths, flags)),
    );
}
