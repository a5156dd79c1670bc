import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { ImportContext, LoadFile } from './import-context.ts';
import type { ListingFile } from './read/listing-file.ts';
import { createDecoder } from './read/read-text.ts';
import type { ReadOptions } from './read/source-row.ts';

/** Records the files of this load, and finds out which of them an earlier run loaded. */
export async function registerFiles(
  { trx, sourceId, runId }: ImportContext,
  files: ListingFile[],
  options: ReadOptions,
): Promise<LoadFile[]> {
  const loadedFiles = sql`
    unnest(${files.map((file) => file.contentHash)}::text[], ${files.map((file) => file.modifiedAt)}::timestamptz[])
    as loaded (content_hash, modified_at)`;
  // Content that was saved again after another file superseded it is a new delivery: the source reverted a change.
  await sql`
    delete from imported_file known using ${loadedFiles}
    where known.source_id = ${sourceId} and known.content_hash = loaded.content_hash
      and known.modified_at < loaded.modified_at
      and known.run_id < (select max(run_id) from imported_file where source_id = ${sourceId})`.execute(trx);

  const optionsHash = hash(
    'sha256',
    JSON.stringify([createDecoder(options.encoding).encoding, Object.entries(options.columnMapping).sort()]),
  );
  const { rows } = await sql<{ content_hash: string; run_id: number }>`
    insert into imported_file (source_id, content_hash, modified_at, options_hash, run_id)
    select ${sourceId}, content_hash, max(modified_at), ${optionsHash}, ${runId} from ${loadedFiles} group by content_hash
    on conflict (source_id, content_hash) do update set
      options_hash = excluded.options_hash,
      run_id = case when imported_file.options_hash = excluded.options_hash then imported_file.run_id else excluded.run_id end
    returning content_hash, run_id`.execute(trx);
  const earlierRunIds = new Map(
    rows.filter((row) => row.run_id !== runId).map((row) => [row.content_hash, row.run_id]),
  );
  return files.map((file) => ({ ...file, earlierRunId: earlierRunIds.get(file.contentHash) ?? null }));
}
