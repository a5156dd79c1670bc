import { registerAccount, resendVerification, verifyEmail } from '@aste/domain/api/auth';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import { enqueueMail } from '../mail/mail-queue.ts';
import type { Services } from '../services.ts';
import { markEmailVerified, readAccount, runWithAccountLock } from './account-queries.ts';
import { verifyLinkToken } from './link-tokens.ts';
import { hashNewPassword } from './passwords.ts';
import type { AuthRateLimits } from './rate-limits.ts';
import { buildSessionResponse, endReplacedSession } from './refresh-cookie.ts';
import { createSession } from './sessions.ts';

export function registerRegistrationRoutes(
  api: Api,
  { db, queue, now, site }: Pick<Services, 'db' | 'queue' | 'now' | 'site'>,
  limits: AuthRateLimits,
): void {
  api.route({
    ...registerAccount,
    async handler(request, reply) {
      const { body, headers, ip } = request;
      await limits.mailsPerIp.consume(ip);
      const passwordHash = await hashNewPassword(body.password);
      const language = body.language ?? (headers['accept-language']?.startsWith('it') ? 'it' : 'en');

      const session = await db.transaction().execute(async (trx) => {
        const account = await trx
          .insertInto('account')
          .values({ email: body.email, password_hash: passwordHash, language, created_at: now() })
          .onConflict((conflict) => conflict.column('email').doNothing())
          .returning('id')
          .executeTakeFirst();
        if (!account) throw new ProblemError(409, 'email_taken', 'An account with this email already exists');
        await enqueueMail(queue, trx, { kind: 'verify_email', user_id: account.id });
        return createSession(trx, account.id, now(), headers['user-agent']);
      });
      await endReplacedSession(db, request, site);
      request.logSecurityEvent('registered', { userId: session.account.id });
      return reply.code(201).send(buildSessionResponse(reply, site, session));
    },
  });

  api.route({
    ...verifyEmail,
    async handler({ body }, reply) {
      // The token is kept until it expires, so opening the link twice succeeds twice.
      const userId = await verifyLinkToken(db, 'verify_email', body.token, now());
      await markEmailVerified(db, userId, now());
      return reply.code(204).send();
    },
  });

  api.route({
    ...resendVerification,
    async handler({ user }, reply) {
      await limits.verificationMailsPerUser.consume(user.id);
      await runWithAccountLock(db, user.id, async (trx) => {
        const account = await readAccount(trx, user.id);
        if (!account.email_verified_at) await enqueueMail(queue, trx, { kind: 'verify_email', user_id: user.id });
      });
      return reply.code(204).send();
    },
  });
}
