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
  const contentHashes = [...new Set(files.map((file) => file.contentHash))];
  const optionsHash = hash(
    'sha256',
    JSON.stringify([createDecoder(options.encoding).encoding, Object.entries(options.columnMapping).sort()]),
  );
  const { rows } = await sql<{ content_hash: string; run_id: number }>`
    insert into imported_file (source_id, content_hash, options_hash, run_id)
    select ${sourceId}, unnest(${contentHashes}::text[]), ${optionsHash}, ${runId}
    on conflict (source_id, content_hash) do update set
      options_hash = excluded.options_hash,
      run_id = case when imported_file.options_hash = excluded.options_hash then imported_file.run_id else excluded.run_id end
    returning content_hash, run_id`.execute(trx);
  const earlierRunIds = new Map(
    rows.filter((row) => row.run_id !== runId).map((row) => [row.content_hash, row.run_id]),
  );
  return files.map((file) => ({ ...file, earlierRunId: earlierRunIds.get(file.contentHash) ?? null }));
}
