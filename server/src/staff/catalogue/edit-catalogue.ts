import { setTimeout as sleep } from 'node:timers/promises';
import { tryLockCatalogue } from '../../catalogue/publish.ts';
import type { Database } from '../../db/database.ts';
import { ProblemError } from '../../http/problem.ts';

/** Below the 60 seconds after which a reverse proxy usually gives up. */
const LOCK_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/**
 * Runs `edit` in a transaction that holds the catalogue lock. Throws a 409 if the lock stays taken for `timeoutMs`.
 * An import holds it for long, so this polls: a blocked transaction would keep a connection from searches.
 */
export async function editCatalogue<Result>(
  db: Database,
  edit: (trx: Database) => Promise<Result>,
  timeoutMs = LOCK_TIMEOUT_MS,
): Promise<Result> {
  const timeout = AbortSignal.timeout(timeoutMs);
  while (!timeout.aborted) {
    const attempt = await db
      .transaction()
      .execute(async (trx) => ((await tryLockCatalogue(trx)) ? { result: await edit(trx) } : undefined));
    if (attempt) return attempt.result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new ProblemError(409, 'catalogue_busy', 'An import holds the catalogue lock, so nothing was saved');
}
