import { logIn, logOut, refreshSession } from '@aste/domain/api/auth';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { getBearerToken } from './access-hook.ts';
import { verifyPassword } from './passwords.ts';
import type { AuthRateLimits } from './rate-limits.ts';
import { buildSessionResponse, clearRefreshCookie, endReplacedSession, readRefreshCookie } from './refresh-cookie.ts';
import { createSession, endSession, rotateRefreshToken } from './sessions.ts';

function createCredentialsError(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'The email or the password is incorrect');
}

export function registerSignInRoutes(
  api: Api,
  { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>,
  limits: AuthRateLimits,
): void {
  api.route({
    ...logIn,
    async handler(request, reply) {
      const { body, headers, ip } = request;
      await limits.failuresPerIp.consume(ip);
      await limits.failuresPerEmail.consume(body.email);

      const account = await db
        .selectFrom('account')
        .select(['id', 'password_hash'])
        .where('email', '=', body.email)
        .executeTakeFirst();
      const isCorrect = await verifyPassword(body.password, account?.password_hash);
      if (!account || !isCorrect) {
        request.logSecurityEvent('credentials_refused', { userId: account?.id });
        throw createCredentialsError();
      }

      const session = await db.transaction().execute(async (trx) => {
        // A password reset that commits during verification must not leave this session behind.
        await trx
          .selectFrom('account')
          .select('id')
          .where('id', '=', account.id)
          .where('password_hash', '=', account.password_hash)
          .forShare()
          .executeTakeFirstOrThrow(() => createCredentialsError());
        return createSession(trx, account.id, now(), headers['user-agent']);
      });
      await endReplacedSession(db, request, site);
      await limits.failuresPerIp.refund(ip);
      await limits.failuresPerEmail.refund(body.email);
      request.logSecurityEvent('signed_in', { userId: account.id });
      return buildSessionResponse(reply, site, session);
    },
  });

  api.route({
    ...refreshSession,
    async handler(request, reply) {
      const refreshToken = request.body?.refresh_token ?? readRefreshCookie(request, site);
      const rotation = refreshToken ? await rotateRefreshToken(db, refreshToken, now()) : undefined;
      if (rotation?.result === 'rotated') return buildSessionResponse(reply, site, rotation.session);
      if (rotation?.result === 'reused') request.logSecurityEvent('refresh_token_reused', { userId: rotation.userId });
      throw new ProblemError(401, 'invalid_refresh_token', 'The refresh token is missing or not valid');
    },
  });

  api.route({
    ...logOut,
    async handler(request, reply) {
      const token = request.body?.refresh_token ?? readRefreshCookie(request, site) ?? getBearerToken(request);
      const userId = token ? await endSession(db, token) : undefined;
      if (userId) request.logSecurityEvent('signed_out', { userId });
      clearRefreshCookie(reply, site);
      return reply.code(204).send();
    },
  });
}
