import { sql } from 'kysely';
import type { Services } from '../services.ts';

/** Deletes expired tokens, and the sessions that have none left. */
export async function pruneExpiredTokens({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  await db.deleteFrom('link_token').where('expires_at', '<=', now().toISOString()).execute();
  await db.deleteFrom('session_token').where('expires_at', '<=', now().toISOString()).execute();
  await sql`delete from session where not exists (select from session_token where session_id = session.id)`.execute(db);
}
