import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAX_LISTED_ROWS } from '@aste/domain/api/staff/import-runs';
import type { UploadResult, UploadSettings } from '@aste/domain/api/staff/uploads';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { describeFailure, ImportError } from '../../import/import-error.ts';
import { importFiles, type ImportOptions } from '../../import/import-files.ts';
import { getCellText } from '../../import/normalize/cell-text.ts';
import { summarizeReport } from '../../import/report-builder.ts';
import type { Services } from '../../services.ts';
import { listFields } from '../catalogue/corrections.ts';

const PROGRESS_INTERVAL_MS = 500;
const MAX_EXAMPLE_LENGTH = 60;
const MAX_COLUMN_COUNT = 300;

type UploadServices = Pick<Services, 'db' | 'pool' | 'now' | 'logger' | 'photos'>;

/** Returns the import callbacks that fill `result.columns` and `result.changes`. */
function createCollectors(result: UploadResult): Pick<ImportOptions, 'onColumns' | 'onChange'> {
  const changeCounts = { created: 0, updated: 0, withdrawn: 0 };
  return {
    onColumns(columns, firstRow = []) {
      for (const [index, column] of columns.slice(0, MAX_COLUMN_COUNT).entries()) {
        if (column.header === '' || result.columns.some(({ header }) => header === column.header)) continue;
        result.columns.push({ ...column, example: getCellText(firstRow[index]).slice(0, MAX_EXAMPLE_LENGTH) });
      }
    },
    onChange({ changedColumns, ...change }) {
      if (++changeCounts[change.outcome] <= MAX_LISTED_ROWS)
        result.changes.push({ ...change, changed_fields: listFields(changedColumns) });
    },
  };
}

function createProgressWriter({ db, logger }: UploadServices, uploadId: string): ImportOptions['onProgress'] {
  let lastWriteMs = -Infinity;
  return ({ stage, rowCount }) => {
    if (stage !== 'publishing' && performance.now() - lastWriteMs < PROGRESS_INTERVAL_MS) return;
    lastWriteMs = performance.now();
    db.updateTable('import_upload')
      .set({ progress: JSON.stringify({ stage, row_count: rowCount }) })
      .where('id', '=', uploadId)
      .execute()
      .catch((error: unknown) => logger.warn({ err: error }, 'Upload progress was not saved'));
  };
}

/** Saves the settings for the source's next file. A scheduled source keeps the encoding of its daily deliveries. */
async function saveSourceSettings(trx: Database, sourceName: string, settings: UploadSettings): Promise<void> {
  await trx
    .updateTable('source')
    .set({
      column_mapping: sql`column_mapping || ${JSON.stringify(settings.column_mapping)}::jsonb`,
      encoding: sql`case when location is null then ${settings.encoding} else encoding end`,
    })
    .where('name', '=', sourceName)
    .execute();
}

/** Previews or imports an upload, as its status asks. Running it again after a crash is safe. */
export async function processUpload(services: UploadServices, id: string): Promise<void> {
  const { db, logger, photos } = services;
  const upload = await db
    .selectFrom('import_upload')
    .selectAll()
    .where('id', '=', id)
    .where('status', 'in', ['previewing', 'importing'])
    .executeTakeFirst();
  if (!upload?.content) return;

  const { settings } = upload;
  const result: UploadResult = { columns: [], changes: [], summary: null, failure: null };
  try {
    await using directory = await mkdtempDisposable(path.join(tmpdir(), 'aste-upload-'));
    const filePath = path.join(directory.path, upload.file_name);
    await writeFile(filePath, upload.content);
    const report = await importFiles(services, {
      ...createCollectors(result),
      filePaths: [filePath],
      sourceName: upload.source_name,
      encoding: settings.encoding,
      columnMapping: settings.column_mapping,
      isComplete: settings.is_complete,
      isConfirmed: settings.is_confirmed,
      isDryRun: upload.status === 'previewing',
      shouldAlert: upload.should_alert,
      photoHosts: photos.hosts,
      onProgress: createProgressWriter(services, id),
      async beforeCommit(trx, runId) {
        await saveSourceSettings(trx, upload.source_name, settings);
        await trx
          .updateTable('import_upload')
          .set({ status: 'imported', run_id: runId, content: null, result: null })
          .where('id', '=', id)
          .execute();
      },
    });
    result.summary = summarizeReport(report);
  } catch (error) {
    if (!(error instanceof ImportError)) logger.error({ err: error }, 'Upload failed');
    result.failure = describeFailure(error);
  }
  await db
    .updateTable('import_upload')
    .set({ status: result.failure ? 'refused' : 'ready', result: JSON.stringify(result) })
    .where('id', '=', id)
    .where('status', '<>', 'imported')
    .execute();
}
