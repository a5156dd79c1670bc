import type { Session } from '@aste/domain/api/auth';
import type { Database } from '../db/database.ts';
import { readAccount } from './account-queries.ts';
import { generateToken, hashToken } from './tokens.ts';

export const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * 24 * 3600 };
/** How long a rotated refresh token stays valid, for a client that lost the response. */
const ROTATION_GRACE_MS = 60_000;

async function issueTokens(trx: Database, userId: string, sessionId: string, now: Date): Promise<Required<Session>> {
  const tokens = { access: generateToken(), refresh: generateToken() };
  const rows = (['access', 'refresh'] as const).map((kind) => ({
    token_hash: hashToken(tokens[kind]),
    session_id: sessionId,
    kind,
    expires_at: new Date(now.getTime() + TOKEN_LIFETIME_SECONDS[kind] * 1000),
  }));
  await trx.insertInto('session_token').values(rows).execute();
  return {
    access_token: tokens.access,
    expires_in: TOKEN_LIFETIME_SECONDS.access,
    refresh_token: tokens.refresh,
    account: await readAccount(trx, userId),
  };
}

export async function createSession(trx: Database, userId: string, now: Date): Promise<Required<Session>> {
  const session = await trx
    .insertInto('session')
    .values({ user_id: userId, created_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(trx, userId, session.id, now);
}

/** Exchanges a refresh token for new tokens, or returns undefined if it is not valid. */
export function rotateRefreshToken(
  db: Database,
  refreshToken: string,
  now: Date,
): Promise<Required<Session> | undefined> {
  const tokenHash = hashToken(refreshToken);

  return db.transaction().execute(async (trx) => {
    const session = await trx
      .selectFrom('session_token')
      .innerJoin('session', 'session.id', 'session_id')
      .select(['session.id', 'user_id'])
      .where('token_hash', '=', tokenHash)
      .where('kind', '=', 'refresh')
      .where('expires_at', '>', now.toISOString())
      // Ending a session locks it before its tokens. The same order here prevents a deadlock.
      .forUpdate('session')
      .executeTakeFirst();
    if (!session) return undefined;

    const token = await trx
      .updateTable('session_token')
      .set((query) => ({ rotated_at: query.fn.coalesce('rotated_at', query.val(now)) }))
      .where('token_hash', '=', tokenHash)
      .returning('rotated_at')
      .executeTakeFirst();
    if (token?.rotated_at && now.getTime() - Date.parse(token.rotated_at) <= ROTATION_GRACE_MS) {
      return issueTokens(trx, session.user_id, session.id, now);
    }
    // Reuse after the grace period means that two parties may hold the token.
    await trx.deleteFrom('session').where('id', '=', session.id).execute();
    return undefined;
  });
}

/** Ends the session that an access token or a refresh token belongs to. */
export async function endSession(db: Database, token: string): Promise<void> {
  const sessionId = db.selectFrom('session_token').select('session_id').where('token_hash', '=', hashToken(token));
  await db.deleteFrom('session').where('id', '=', sessionId).execute();
}
