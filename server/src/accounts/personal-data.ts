import type { exportAccount } from '@aste/domain/api/account-settings';
import type { ResponseOf } from '@aste/domain/api/contract';
import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { findFavourites } from '../favourites/find-favourites.ts';
import { exportWatchData } from '../favourites/watch-settings.ts';
import { deleteMailJobs } from '../mail/mail-queue.ts';
import { findContactRequests } from '../requests/find-contact-requests.ts';
import { findSavedSearches } from '../saved-searches/saved-search-queries.ts';
import type { Services } from '../services.ts';
import { readAccount, runWithAccountLock } from './account-queries.ts';
import { SESSION_DETAIL_COLUMNS } from './sessions.ts';

export async function exportPersonalData(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
): Promise<ResponseOf<typeof exportAccount>> {
  const searchIds = db.selectFrom('saved_search').select('id').where('user_id', '=', userId);
  return {
    exported_at: now().toISOString(),
    account: await readAccount(db, userId),
    sessions: await db.selectFrom('session').select(SESSION_DETAIL_COLUMNS).where('user_id', '=', userId).execute(),
    favourites: await findFavourites(db, userId),
    ...(await exportWatchData(db, userId)),
    saved_searches: await findSavedSearches(db, userId),
    contact_requests: await findContactRequests(db, { user_id: userId }),
    alert_matches: await db.selectFrom('alert_match').selectAll().where('saved_search_id', 'in', searchIds).execute(),
    alert_logs: await db.selectFrom('alert_log').selectAll().where('saved_search_id', 'in', searchIds).execute(),
  };
}

export async function erasePersonalData(
  { db, queue }: Pick<Services, 'db' | 'queue'>,
  userId: string,
  beforeCommit?: (trx: Database) => Promise<void>,
): Promise<void> {
  await runWithAccountLock(db, userId, async (trx) => {
    // The update waits for a staff reply in progress, so the deletion after it sees that reply.
    const requests = await trx
      .updateTable('contact_request')
      .set({ user_id: null, message: null, phone: null })
      .where('user_id', '=', userId)
      .returning('id')
      .execute();
    const requestIds = requests.map((request) => request.id);
    await trx
      .deleteFrom('contact_reply')
      .where('request_id', '=', sql<string>`any(${requestIds})`)
      .execute();
    await deleteMailJobs(queue, trx, userId);
    // An alert run locks searches in this order too, which prevents a deadlock.
    await trx.selectFrom('saved_search').select('id').where('user_id', '=', userId).orderBy('id').forUpdate().execute();
    // Cascades to sessions, tokens, favourites, saved searches and their alert records.
    await trx.deleteFrom('account').where('id', '=', userId).execute();
    await beforeCommit?.(trx);
  });
}
