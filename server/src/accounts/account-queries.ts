import type { Account } from '@aste/domain/api/account';
import type { Database } from '../db/database.ts';
import { UnauthenticatedError } from './access-hook.ts';

function findAccount(db: Database, userId: string): Promise<Account | undefined> {
  return db
    .selectFrom('account')
    .select(['id', 'email', 'email_verified_at', 'phone', 'language', 'created_at'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** Reads the account of a signed-in user. Throws UnauthenticatedError if a concurrent request deleted it. */
export async function readAccount(db: Database, userId: string): Promise<Account> {
  const account = await findAccount(db, userId);
  if (!account) throw new UnauthenticatedError();
  return account;
}

export async function markEmailVerified(db: Database, userId: string, now: Date): Promise<void> {
  await db
    .updateTable('account')
    .set({ email_verified_at: now })
    .where('id', '=', userId)
    .where('email_verified_at', 'is', null)
    .execute();
}

/**
 * Runs `action` in a transaction that first locks the account row. One user's writes are thereby serialised, so
 * per-user limits hold under concurrent calls and nothing is written for an account that is being deleted.
 */
export function runWithAccountLock<Result>(
  db: Database,
  userId: string,
  action: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await trx
      .selectFrom('account')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new UnauthenticatedError());
    return action(trx);
  });
}
