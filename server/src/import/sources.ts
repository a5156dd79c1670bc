import path from 'node:path';
import type { ImportIssue } from '@aste/domain/import-issues';
import type { Selectable, Updateable } from 'kysely';
import type { Database, Tables } from '../db/database.ts';

export type Source = Selectable<Tables['source']>;

type SourceChanges = Pick<Updateable<Tables['source']>, 'location' | 'encoding' | 'column_mapping' | 'is_complete'>;

/** Creates the source if it is new, applies `changes`, and returns it. */
export function saveSource(db: Database, name: string, changes: SourceChanges = {}): Promise<Source> {
  return db
    .insertInto('source')
    .values({ name, ...changes })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name, ...changes }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Leaves out the password and query of an address, which may hold a key. */
export function formatLocation(location: string): string {
  const url = path.isAbsolute(location) ? null : new URL(location);
  return url ? url.origin + url.pathname : location;
}

interface RunRecord {
  sourceId: number;
  status: Tables['import_run']['status'];
  fileNames: string[];
  startedAt: Date;
  finishedAt: Date;
  failure?: ImportIssue;
}

/** Returns the id of the new run. */
export async function recordRun(db: Database, run: RunRecord): Promise<number> {
  const { id } = await db
    .insertInto('import_run')
    .values({
      source_id: run.sourceId,
      status: run.status,
      file_names: run.fileNames,
      started_at: run.startedAt,
      finished_at: run.finishedAt,
      failure: run.failure && JSON.stringify(run.failure),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
