import type { Session } from '@aste/domain/api/auth';
import type { Database } from '../db/database.ts';
import { readAccount } from './account-queries.ts';
import { generateToken, hashToken } from './tokens.ts';
import { parseUserAgent } from './user-agent.ts';

const DAY_SECONDS = 24 * 3600;
export const TOKEN_LIFETIME_SECONDS = { access: 15 * 60, refresh: 90 * DAY_SECONDS };
const SESSION_LIFETIME_SECONDS = 365 * DAY_SECONDS;
/** How long a rotated refresh token stays valid, for a client that lost the response. */
const ROTATION_GRACE_MS = 60_000;

export const SESSION_DETAIL_COLUMNS = ['id', 'client', 'system', 'created_at', 'last_used_at'] as const;

interface SessionRow {
  id: string;
  user_id: string;
  created_at: string;
}

type Rotation =
  { result: 'rotated'; session: Required<Session> } | { result: 'reused'; userId: string } | { result: 'invalid' };

/** No token outlives its session, so the expiry of the tokens also enforces SESSION_LIFETIME_SECONDS. */
async function issueTokens(trx: Database, session: SessionRow, now: Date): Promise<Required<Session>> {
  const sessionAgeSeconds = Math.floor((now.getTime() - Date.parse(session.created_at)) / 1000);
  const getLifetimeSeconds = (kind: 'access' | 'refresh') =>
    Math.min(TOKEN_LIFETIME_SECONDS[kind], SESSION_LIFETIME_SECONDS - sessionAgeSeconds);

  const tokens = { access: generateToken(), refresh: generateToken() };
  const rows = (['access', 'refresh'] as const).map((kind) => ({
    token_hash: hashToken(tokens[kind]),
    session_id: session.id,
    kind,
    expires_at: new Date(now.getTime() + getLifetimeSeconds(kind) * 1000),
  }));
  await trx.insertInto('session_token').values(rows).execute();
  return {
    access_token: tokens.access,
    expires_in: getLifetimeSeconds('access'),
    refresh_token: tokens.refresh,
    account: await readAccount(trx, session.user_id),
  };
}

export async function createSession(
  trx: Database,
  userId: string,
  now: Date,
  userAgent?: string,
): Promise<Required<Session>> {
  const session = await trx
    .insertInto('session')
    .values({ user_id: userId, created_at: now, last_used_at: now, ...parseUserAgent(userAgent) })
    .returning(['id', 'user_id', 'created_at'])
    .executeTakeFirstOrThrow();
  return issueTokens(trx, session, now);
}

/** Exchanges a refresh token for new tokens. */
export function rotateRefreshToken(db: Database, refreshToken: string, now: Date): Promise<Rotation> {
  const tokenHash = hashToken(refreshToken);

  return db.transaction().execute(async (trx): Promise<Rotation> => {
    // Ending a session locks it before its tokens. The same order here prevents a deadlock.
    const session = await trx
      .updateTable('session')
      .from('session_token')
      .set({ last_used_at: now })
      .whereRef('session.id', '=', 'session_id')
      .where('token_hash', '=', tokenHash)
      .where('kind', '=', 'refresh')
      .where('expires_at', '>', now.toISOString())
      .returning(['id', 'user_id', 'created_at'])
      .executeTakeFirst();
    if (!session) return { result: 'invalid' };

    const token = await trx
      .updateTable('session_token')
      .set((query) => ({ rotated_at: query.fn.coalesce('rotated_at', query.val(now)) }))
      .where('token_hash', '=', tokenHash)
      .returning('rotated_at')
      .executeTakeFirst();
    if (token?.rotated_at && now.getTime() - Date.parse(token.rotated_at) <= ROTATION_GRACE_MS) {
      return { result: 'rotated', session: await issueTokens(trx, session, now) };
    }
    // Reuse after the grace period means that two parties may hold the token.
    await trx.deleteFrom('session').where('id', '=', session.id).execute();
    return { result: 'reused', userId: session.user_id };
  });
}

/** Ends the session that an access token or a refresh token belongs to, and returns the id of its user. */
export async function endSession(db: Database, token: string): Promise<string | undefined> {
  const sessionId = db.selectFrom('session_token').select('session_id').where('token_hash', '=', hashToken(token));
  const session = await db.deleteFrom('session').where('id', '=', sessionId).returning('user_id').executeTakeFirst();
  return session?.user_id;
}

export async function endAllSessions(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('session').where('user_id', '=', userId).execute();
}
