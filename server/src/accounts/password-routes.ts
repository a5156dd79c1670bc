import { changePassword, requestPasswordReset, resetPassword } from '@aste/domain/api/auth';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { enqueueMail } from '../mail/mail-queue.ts';
import type { Services } from '../services.ts';
import { UnauthenticatedError } from './access-hook.ts';
import { markEmailVerified, readAccount, runWithAccountLock } from './account-queries.ts';
import { confirmPassword } from './confirm-password.ts';
import { verifyLinkToken } from './link-tokens.ts';
import { hashNewPassword } from './passwords.ts';
import type { AuthRateLimits } from './rate-limits.ts';
import { endAllSessions } from './sessions.ts';

/** Stores the password, and invalidates every reset link that is still open. */
async function replacePassword(trx: Database, userId: string, passwordHash: string): Promise<void> {
  await trx.updateTable('account').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('link_token').where('user_id', '=', userId).where('purpose', '=', 'reset_password').execute();
}

async function assertSessionExists(db: Database, sessionId: string): Promise<void> {
  await db
    .selectFrom('session')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new UnauthenticatedError());
}

export function registerPasswordRoutes(
  api: Api,
  { db, queue, now }: Pick<Services, 'db' | 'queue' | 'now'>,
  limits: AuthRateLimits,
): void {
  api.route({
    ...requestPasswordReset,
    async handler({ body, ip }, reply) {
      await limits.mailsPerIp.consume(ip);
      await limits.resetMailsPerEmail.consume(body.email);
      const account = await db.selectFrom('account').select('id').where('email', '=', body.email).executeTakeFirst();
      if (account) await enqueueMail(queue, db, { kind: 'reset_password', user_id: account.id });
      return reply.code(204).send();
    },
  });

  api.route({
    ...resetPassword,
    async handler(request, reply) {
      const { body } = request;
      const userId = await verifyLinkToken(db, 'reset_password', body.token, now());
      const passwordHash = await hashNewPassword(body.password);

      const account = await runWithAccountLock(db, userId, async (trx) => {
        // A concurrent request may have used the token while the password was being hashed.
        await verifyLinkToken(trx, 'reset_password', body.token, now());
        await replacePassword(trx, userId, passwordHash);
        await endAllSessions(trx, userId);
        // The link arrived by mail, which proves ownership of the address.
        await markEmailVerified(trx, userId, now());
        return readAccount(trx, userId);
      });
      await limits.failuresPerEmail.reset(account.email);
      request.logSecurityEvent('password_reset', { userId });
      return reply.code(204).send();
    },
  });

  api.route({
    ...changePassword,
    async handler(request, reply) {
      const { user, body } = request;
      await confirmPassword(db, limits, request, body.current_password);
      const passwordHash = await hashNewPassword(body.password);

      await runWithAccountLock(db, user.id, async (trx) => {
        // A reset may have ended this session while the password was being hashed.
        await assertSessionExists(trx, user.sessionId);
        await replacePassword(trx, user.id, passwordHash);
        await trx.deleteFrom('session').where('user_id', '=', user.id).where('id', '!=', user.sessionId).execute();
      });
      request.logSecurityEvent('password_changed');
      return reply.code(204).send();
    },
  });
}
