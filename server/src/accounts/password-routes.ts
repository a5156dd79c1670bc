import { changePassword, requestPasswordReset, resetPassword } from '@aste/domain/api/auth';
import type { Database } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { InvalidRequestError } from '../http/problem.ts';
import { enqueueMail } from '../mail/mail-queue.ts';
import type { Services } from '../services.ts';
import { UnauthenticatedError } from './access-hook.ts';
import { markEmailVerified, readAccount, runWithAccountLock } from './account-queries.ts';
import { verifyLinkToken } from './link-tokens.ts';
import { hashNewPassword, verifyPassword } from './passwords.ts';
import type { AuthRateLimits } from './rate-limits.ts';

/** Stores the password, and invalidates every reset link that is still open. */
async function replacePassword(trx: Database, userId: string, passwordHash: string): Promise<void> {
  await trx.updateTable('account').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('link_token').where('user_id', '=', userId).where('purpose', '=', 'reset_password').execute();
}

/** Throws UnauthenticatedError if the session has ended. */
function readSessionCredentials(db: Database, sessionId: string): Promise<{ email: string; password_hash: string }> {
  return db
    .selectFrom('session')
    .innerJoin('account', 'account.id', 'user_id')
    .select(['email', 'password_hash'])
    .where('session.id', '=', sessionId)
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
    async handler({ body }, reply) {
      const userId = await verifyLinkToken(db, 'reset_password', body.token, now());
      const passwordHash = await hashNewPassword(body.password);

      const account = await runWithAccountLock(db, userId, async (trx) => {
        // A concurrent request may have used the token while the password was being hashed.
        await verifyLinkToken(trx, 'reset_password', body.token, now());
        await replacePassword(trx, userId, passwordHash);
        await trx.deleteFrom('session').where('user_id', '=', userId).execute();
        // The link arrived by mail, which proves ownership of the address.
        await markEmailVerified(trx, userId, now());
        return readAccount(trx, userId);
      });
      await limits.failuresPerEmail.reset(account.email);
      return reply.code(204).send();
    },
  });

  api.route({
    ...changePassword,
    async handler({ user, body }, reply) {
      const { email, password_hash } = await readSessionCredentials(db, user.sessionId);
      await limits.failuresPerEmail.consume(email);
      if (!(await verifyPassword(body.current_password, password_hash))) {
        const message = 'The current password is incorrect';
        throw new InvalidRequestError({ field: 'current_password', code: 'password_incorrect', message });
      }
      await limits.failuresPerEmail.refund(email);
      const passwordHash = await hashNewPassword(body.password);

      await runWithAccountLock(db, user.id, async (trx) => {
        // A reset may have ended this session while the password was being hashed.
        await readSessionCredentials(trx, user.sessionId);
        await replacePassword(trx, user.id, passwordHash);
        await trx.deleteFrom('session').where('user_id', '=', user.id).where('id', '!=', user.sessionId).execute();
      });
      return reply.code(204).send();
    },
  });
}
