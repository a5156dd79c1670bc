import type { Database } from '../db/database.ts';
import { ProblemError } from '../http/problem.ts';
import type { LinkPurpose } from './tables.ts';
import { generateToken, hashToken } from './tokens.ts';

const HOUR_MS = 3_600_000;
/** account-mail.ts states these lifetimes to the user. */
const LIFETIME_MS: Record<LinkPurpose, number> = { verify_email: 7 * 24 * HOUR_MS, reset_password: HOUR_MS };

export class InvalidTokenError extends ProblemError {
  constructor() {
    super(400, 'invalid_token', 'The token is unknown, expired or already used');
  }
}

export async function createLinkToken(db: Database, purpose: LinkPurpose, userId: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + LIFETIME_MS[purpose]);
  await db
    .insertInto('link_token')
    .values({ token_hash: hashToken(token), user_id: userId, purpose, expires_at: expiresAt })
    .execute();
  return token;
}

/** Returns the id of the user that `token` was mailed to. Throws InvalidTokenError if it is not valid for `purpose`. */
export async function verifyLinkToken(db: Database, purpose: LinkPurpose, token: string, now: Date): Promise<string> {
  const { user_id } = await db
    .selectFrom('link_token')
    .select('user_id')
    .where('token_hash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expires_at', '>', now.toISOString())
    .executeTakeFirstOrThrow(() => new InvalidTokenError());
  return user_id;
}
