import { sql } from 'kysely';
import type { Database } from './database.ts';

/**
 * Drops the indexes of a partitioned table, runs `action`, and creates them again. Building an index is several times
 * faster than filling it row by row. The table is locked, also against readers, until the transaction ends.
 */
export async function deferIndexes(trx: Database, tableName: string, action: () => Promise<unknown>): Promise<void> {
  // The indexes that partitions inherit go and return with their parent's, once its definition loses ONLY.
  const { rows: indexes } = await sql<{ name: string; definition: string }>`
    select indexrelid::regclass::text as name, replace(pg_get_indexdef(indexrelid), ' ON ONLY ', ' ON ') as definition
    from pg_index join pg_partition_tree(${tableName}) on relid = indrelid
    where indexrelid not in (select inhrelid from pg_inherits)
    order by indexrelid`.execute(trx);
  await sql`drop index ${sql.join(indexes.map(({ name }) => sql.raw(name)))}`.execute(trx);
  await action();
  for (const { definition } of indexes) await sql.raw(definition).execute(trx);
}
