import type { FastifyRequest } from 'fastify';
import type { Database } from '../db/database.ts';
import { InvalidRequestError } from '../http/problem.ts';
import { UnauthenticatedError } from './access-hook.ts';
import { verifyPassword } from './passwords.ts';
import type { AuthRateLimits } from './rate-limits.ts';

/** Throws InvalidRequestError unless `password` is that of the signed-in user. */
export async function confirmPassword(
  db: Database,
  limits: AuthRateLimits,
  request: FastifyRequest,
  password: string,
): Promise<void> {
  // Counted by session, so that a stranger's failed sign-ins cannot keep the owner from securing the account.
  await limits.failuresPerSession.consume(request.user.sessionId);
  const { password_hash } = await db
    .selectFrom('account')
    .select('password_hash')
    .where('id', '=', request.user.id)
    .executeTakeFirstOrThrow(() => new UnauthenticatedError());
  if (!(await verifyPassword(password, password_hash))) {
    request.logSecurityEvent('credentials_refused');
    const message = 'The current password is incorrect';
    throw new InvalidRequestError({ field: 'current_password', code: 'password_incorrect', message });
  }
  await limits.failuresPerSession.refund(request.user.sessionId);
}
