import {
  confirmUpload,
  getUpload,
  MAX_UPLOAD_MB,
  previewUpload,
  uploadFile,
  type Upload,
  type UploadSettings,
} from '@aste/domain/api/staff/uploads';
import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { NotFoundError, ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { enqueueUpload } from './upload-queue.ts';

const UPLOAD_COLUMNS = [
  'id',
  'file_name',
  'source_name',
  'status',
  'settings',
  'progress',
  'result',
  'run_id',
] as const;
// A file loaded by hand is often partial, so it withdraws nothing unless staff say that it is complete.
const DEFAULT_SETTINGS: UploadSettings = {
  encoding: 'utf-8',
  column_mapping: {},
  is_complete: false,
  is_confirmed: false,
};

export function registerUploadRoutes(api: Api, { db, queue, now }: Pick<Services, 'db' | 'queue' | 'now'>): void {
  /** Updates an upload whose status is one of `statuses`, and queues its job. */
  async function restartUpload(
    trx: Database,
    id: string,
    statuses: Upload['status'][],
    columns: Updateable<Tables['import_upload']>,
  ): Promise<Upload> {
    const upload = await trx
      .updateTable('import_upload')
      .set({ ...columns, progress: null })
      .where('id', '=', id)
      .where('status', 'in', statuses)
      .returning(UPLOAD_COLUMNS)
      .executeTakeFirstOrThrow(
        () => new ProblemError(409, 'upload_not_ready', `Expected upload ${id} to be ${statuses.join(' or ')}`),
      );
    await enqueueUpload(queue, trx, id);
    return upload;
  }

  api.route({
    ...uploadFile,
    bodyLimit: MAX_UPLOAD_MB * 1e6,
    handler: ({ query, body }) =>
      db.transaction().execute(async (trx) => {
        const savedSettings = await trx
          .selectFrom('source')
          .select(['encoding', 'column_mapping'])
          .where('name', '=', query.source_name)
          .executeTakeFirst();
        const settings = JSON.stringify({ ...DEFAULT_SETTINGS, ...savedSettings });
        const upload = await trx
          .insertInto('import_upload')
          .values({ ...query, content: body, status: 'previewing', settings, created_at: now() })
          .returning(UPLOAD_COLUMNS)
          .executeTakeFirstOrThrow();
        await enqueueUpload(queue, trx, upload.id);
        return upload;
      }),
  });

  api.route({
    ...getUpload,
    handler: ({ params: { id } }) =>
      db
        .selectFrom('import_upload')
        .select(UPLOAD_COLUMNS)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(() => new NotFoundError('upload', id)),
  });

  api.route({
    ...previewUpload,
    handler({ params, body }) {
      const columns = { status: 'previewing', settings: JSON.stringify(body) } as const;
      return db.transaction().execute((trx) => restartUpload(trx, params.id, ['ready', 'refused'], columns));
    },
  });

  api.route({
    ...confirmUpload,
    handler: ({ actor, params, body }) =>
      db.transaction().execute(async (trx) => {
        const upload = await restartUpload(trx, params.id, ['ready'], { ...body, status: 'importing' });
        await recordAudit(trx, actor, 'import_confirmed', upload.source_name, [
          { field: 'file', to: upload.file_name },
        ]);
        return upload;
      }),
  });
}
