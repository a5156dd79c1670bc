import type { Site } from '@aste/domain/api/client-config';
import { API_PREFIX } from '@aste/domain/api/contract';
import type { Member } from '@aste/domain/api/staff/members';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { defineTokenCookie, type TokenCookie } from '../../accounts/token-cookie.ts';
import { generateToken, hashToken } from '../../accounts/tokens.ts';
import type { Database } from '../../db/database.ts';

const IDLE_TIMEOUT_MS = 3_600_000;
const MAX_LIFETIME_MS = 12 * 3_600_000;

function getSessionCookie(site: Site): TokenCookie {
  return defineTokenCookie(site, 'aste_staff_session', `${API_PREFIX}/staff`);
}

export function readSessionCookie(request: FastifyRequest, site: Site): string | undefined {
  return request.cookies[getSessionCookie(site).name];
}

/** Ends the session of the request's cookie, and sets the cookie to `newToken`, or clears it if that is null. */
export async function replaceSessionCookie(
  db: Database,
  reply: FastifyReply,
  site: Site,
  newToken: string | null,
): Promise<void> {
  const oldToken = readSessionCookie(reply.request, site);
  if (oldToken) await db.deleteFrom('staff_session').where('token_hash', '=', hashToken(oldToken)).execute();

  const { name, options } = getSessionCookie(site);
  if (newToken) reply.setCookie(name, newToken, options);
  // A request from another site carries no cookie, and must not clear it.
  else if (oldToken) reply.clearCookie(name, options);
}

/** Returns the token of the new session. */
export async function createStaffSession(trx: Database, memberId: string, now: Date): Promise<string> {
  const token = generateToken();
  await trx
    .insertInto('staff_session')
    .values({ token_hash: hashToken(token), staff_id: memberId, created_at: now, last_used_at: now })
    .execute();
  await trx.updateTable('staff_member').set({ last_signed_in_at: now }).where('id', '=', memberId).execute();
  return token;
}

/** Returns the member of a session that has not expired, and restarts its idle timeout. */
export function resumeStaffSession(
  db: Database,
  token: string,
  now: Date,
): Promise<Pick<Member, 'id' | 'role'> | undefined> {
  return db
    .updateTable('staff_session')
    .from('staff_member')
    .set({ last_used_at: now })
    .whereRef('staff_member.id', '=', 'staff_id')
    .where('token_hash', '=', hashToken(token))
    .where('last_used_at', '>', new Date(now.getTime() - IDLE_TIMEOUT_MS).toISOString())
    .where('staff_session.created_at', '>', new Date(now.getTime() - MAX_LIFETIME_MS).toISOString())
    .returning(['staff_member.id', 'role'])
    .executeTakeFirst();
}

export async function endStaffSessions(trx: Database, memberId: string): Promise<void> {
  await trx.deleteFrom('staff_session').where('staff_id', '=', memberId).execute();
}
