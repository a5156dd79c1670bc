import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createIssue, type ImportIssue } from '@aste/domain/import-issues';
import { sql } from 'kysely';
import type { Services } from '../../services.ts';
import { describeFailure, ImportError } from '../import-error.ts';
import { countLoadedAuctions, importFiles } from '../import-files.ts';
import { recordRun, type Source } from '../sources.ts';
import { listDeliveries, MIN_FILE_AGE_MS, type Delivery } from './deliveries.ts';
import { sendImportMail } from './import-mail.ts';

type DailyServices = Pick<Services, 'db' | 'pool' | 'now' | 'logger' | 'mailer' | 'site' | 'photos'>;
type ScheduledSource = Source & { location: string };
type Sleep = (durationMs: number) => Promise<unknown>;

async function findNewDeliveries(
  { db, now }: DailyServices,
  source: ScheduledSource,
  downloadDirectory: string,
): Promise<Delivery[]> {
  const takenFiles = await db
    .selectFrom('delivered_file')
    .select('fingerprint')
    .where('source_id', '=', source.id)
    .execute();
  const takenFingerprints = new Set(takenFiles.map((file) => file.fingerprint));
  const deliveries = await listDeliveries(source.location, downloadDirectory, now());
  return deliveries.filter((delivery) => !takenFingerprints.has(delivery.fingerprint));
}

async function markDeliveriesTaken({ db }: DailyServices, source: Source, deliveries: Delivery[]): Promise<void> {
  // An address may go back to content that it served before, so only its latest download counts as taken.
  if (source.location && !path.isAbsolute(source.location)) {
    await db.deleteFrom('delivered_file').where('source_id', '=', source.id).execute();
  }
  await sql`
    insert into delivered_file (source_id, fingerprint)
    select ${source.id}, unnest(${deliveries.map((delivery) => delivery.fingerprint)}::text[])
    on conflict do nothing`.execute(db);
}

/** Loads the deliveries together, and returns the problems to report to staff. */
async function importDeliveries(
  services: DailyServices,
  source: Source,
  deliveries: Delivery[],
  isComplete: boolean,
): Promise<ImportIssue[]> {
  try {
    const filePaths = deliveries.map((delivery) => delivery.filePath);
    const report = await importFiles(services, {
      filePaths,
      sourceName: source.name,
      isComplete,
      photoHosts: services.photos.hosts,
    });
    await markDeliveriesTaken(services, source, deliveries);
    return countLoadedAuctions(report) > 0 ? [] : [createIssue('nothing_loaded'), ...report.rejected.slice(0, 1)];
  } catch (error) {
    if (!(error instanceof ImportError)) {
      // The files are not at fault, so the next run takes them again.
      services.logger.error({ err: error, source: source.name }, 'Import failed');
      return [describeFailure(error)];
    }
    const { file } = error.issue;
    const { refused = [], others = [] } = Object.groupBy(deliveries, ({ filePath }) =>
      file === null || file === path.basename(filePath) ? 'refused' : 'others',
    );
    await markDeliveriesTaken(services, source, refused);
    // One bad file does not block the others, but without it they are not a complete load.
    return [error.issue, ...(others.length > 0 ? await importDeliveries(services, source, others, false) : [])];
  }
}

async function importSource(services: DailyServices, source: ScheduledSource, sleep: Sleep): Promise<ImportIssue[]> {
  const { db, now } = services;
  const run = { sourceId: source.id, fileNames: [], startedAt: now() };
  await using downloads = await mkdtempDisposable(path.join(tmpdir(), 'aste-import-'));
  try {
    let deliveries = await findNewDeliveries(services, source, downloads.path);
    if (deliveries.some((delivery) => delivery.isBeingWritten)) {
      await sleep(MIN_FILE_AGE_MS);
      deliveries = await findNewDeliveries(services, source, downloads.path);
    }
    const finished = deliveries.filter((delivery) => !delivery.isBeingWritten);
    const isComplete = source.is_complete && finished.length === deliveries.length;
    if (finished.length > 0) return await importDeliveries(services, source, finished, isComplete);
    await recordRun(db, { ...run, status: 'no_file', finishedAt: now() });
    return [createIssue('no_new_file')];
  } catch (error) {
    const failure = describeFailure(error);
    await recordRun(db, { ...run, status: 'failed', finishedAt: now(), failure });
    return [failure];
  }
}

/** The daily job: loads each source's new files, and mails staff about every source that failed or delivered none. */
export async function importSources(services: DailyServices, sleep: Sleep = setTimeout): Promise<void> {
  const sources = await services.db
    .selectFrom('source')
    .selectAll()
    .where('location', 'is not', null)
    .where(sql<boolean>`extract(isodow from get_rome_day(${services.now()}))::integer = any(weekdays)`)
    .$narrowType<{ location: string }>()
    .orderBy('name')
    .execute();
  const problems = new Map<string, ImportIssue[]>();
  for (const source of sources) {
    const issues = await importSource(services, source, sleep);
    if (issues.length > 0) problems.set(source.name, issues);
  }
  if (problems.size > 0) await sendImportMail(services, problems);
}
