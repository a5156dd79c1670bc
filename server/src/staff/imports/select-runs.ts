import type { ImportRun } from '@aste/domain/api/staff/import-runs';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';

/** Selects the import runs, newest first. */
export function selectRuns(db: Database): SelectQueryBuilder<Tables, 'import_run' | 'source', ImportRun> {
  return db
    .selectFrom('import_run')
    .innerJoin('source', 'source.id', 'source_id')
    .select([
      'import_run.id',
      'source.name as source_name',
      'status',
      'file_names',
      'finished_at',
      'summary',
      'failure',
    ])
    .select(sql<boolean>`exists (select from rejected_row where run_id = import_run.id)`.as('has_rejected_rows'))
    .orderBy('import_run.id', 'desc');
}
