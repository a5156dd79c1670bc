import { Kysely, PostgresDialect } from 'kysely';
import type { Pool, PoolClient } from 'pg';
import type { Database, Tables } from '../db/database.ts';

/** Runs `action` in a transaction, and also hands it the underlying connection, which COPY needs and Kysely hides. */
export async function runCopyTransaction<Result>(
  pool: Pool,
  { shouldCommit }: { shouldCommit: boolean },
  action: (trx: Database, client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const singleClientPool = {
    options: pool.options,
    connect: () => Promise.resolve(client),
    end: () => Promise.resolve(),
  };
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool: singleClientPool }) });
  // Kysely releases the client when this callback ends.
  return db.connection().execute(async (connection) => {
    const trx = await connection.startTransaction().execute();
    try {
      const result = await action(trx, client);
      await (shouldCommit ? trx.commit() : trx.rollback()).execute();
      return result;
    } catch (error) {
      await trx.rollback().execute();
      throw error;
    }
  });
}
