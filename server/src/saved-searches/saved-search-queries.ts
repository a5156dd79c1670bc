import { MAX_SAVED_SEARCHES, type SavedSearch } from '@aste/domain/api/saved-searches';
import type { Search } from '@aste/domain/search';
import { sql } from 'kysely';
import { runWithAccountLock } from '../accounts/account-queries.ts';
import type { Database } from '../db/database.ts';
import { NotFoundError, ProblemError } from '../http/problem.ts';
import { buildCriteria } from '../search/criteria.ts';
import type { Services } from '../services.ts';

const PUBLIC_COLUMNS = ['id', 'name', 'filters', 'polygon', 'alerts_on', 'last_alert_at', 'created_at'] as const;

/** The changes of an import that is still open are not visible here, so they count as later. */
export const LATEST_CHANGE_ID = sql<number>`(select coalesce(max(id), 0) from catalogue_change)`;

export function findSavedSearches(db: Database, userId: string): Promise<SavedSearch[]> {
  return db
    .selectFrom('saved_search')
    .select(PUBLIC_COLUMNS)
    .where('user_id', '=', userId)
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .execute();
}

async function assertBelowSearchLimit(trx: Database, userId: string): Promise<void> {
  const searches = await trx.selectFrom('saved_search').select('id').where('user_id', '=', userId).execute();
  if (searches.length >= MAX_SAVED_SEARCHES) {
    throw new ProblemError(409, 'saved_search_limit_reached', `A user has at most ${MAX_SAVED_SEARCHES} searches`);
  }
}

/** Creates or replaces a search. New criteria, or switching alerts on, restart its alerts from now; a new name does not. */
export function upsertSavedSearch(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  { id, name, filters, polygon, alerts_on }: Search & Pick<SavedSearch, 'id' | 'name' | 'alerts_on'>,
): Promise<SavedSearch> {
  const fields = {
    name,
    alerts_on,
    filters: JSON.stringify(filters ?? {}),
    polygon: polygon ? JSON.stringify(polygon) : null,
    criteria: JSON.stringify(buildCriteria({ filters, polygon })),
  };

  return runWithAccountLock(db, userId, async (trx) => {
    const existingSearch = await trx
      .selectFrom('saved_search')
      .select(sql<boolean>`alerts_on and criteria = ${fields.criteria}::jsonb`.as('keepsBaseline'))
      .where('id', '=', id)
      // Waits for an alert run that is matching the old criteria.
      .forUpdate()
      .executeTakeFirst();
    if (!existingSearch) await assertBelowSearchLimit(trx, userId);
    const keepsBaseline = existingSearch?.keepsBaseline && alerts_on;

    const savedSearch = await trx
      .insertInto('saved_search')
      .values({ ...fields, id, user_id: userId, baseline_change_id: LATEST_CHANGE_ID, created_at: now() })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(keepsBaseline ? fields : { ...fields, baseline_change_id: LATEST_CHANGE_ID })
          .where('saved_search.user_id', '=', userId),
      )
      .returning(PUBLIC_COLUMNS)
      .executeTakeFirstOrThrow(() => new NotFoundError('saved search', id));

    if (!keepsBaseline) {
      await trx.deleteFrom('alert_match').where('saved_search_id', '=', id).where('is_pending', '=', true).execute();
    }
    return savedSearch;
  });
}
