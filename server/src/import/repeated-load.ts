import { isDeepStrictEqual } from 'node:util';
import { createIssue } from '@aste/domain/import-issues';
import type { ImportReport } from '@aste/domain/import-report';
import { sql } from 'kysely';
import type { ImportContext, LoadFile } from './import-context.ts';

/**
 * Returns the report of a load that repeats one earlier run exactly, without reading its files again. Returns null if
 * a lot was deleted since, which may change the counts.
 */
export async function reportRepeatedLoad({ trx }: ImportContext, files: LoadFile[]): Promise<ImportReport | null> {
  const runId = files[0]?.earlierRunId;
  if (runId == null || files.some((file) => file.earlierRunId !== runId)) return null;
  const { rows } = await sql<{ file_names: string[]; report: ImportReport | null }>`
    select file_names, report from import_run
    where id = ${runId}
      and not exists (select from property where deleted_at >= import_run.started_at)`.execute(trx);
  const [run] = rows;
  if (
    !run?.report ||
    !isDeepStrictEqual(
      run.file_names,
      files.map((file) => file.name),
    )
  )
    return null;

  const { created, updated, unchanged, warnings } = run.report;
  return {
    ...run.report,
    created: 0,
    updated: 0,
    withdrawn: 0,
    unchanged: created + updated + unchanged,
    warnings: [...files.map((file) => createIssue('already_imported', {}, { file: file.name })), ...warnings],
  };
}
