import { getProfile, logInStaff, logOutStaff, renewCredentials, updateProfile } from '@aste/domain/api/staff/auth';
import type { FastifyReply } from 'fastify';
import { hashNewPassword, verifyPassword } from '../../accounts/passwords.ts';
import type { AuthRateLimits } from '../../accounts/rate-limits.ts';
import type { Database } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { readMember } from './members.ts';
import { replaceRecoveryCodes, consumeCode } from './second-factor.ts';
import { createStaffSession, endStaffSessions, replaceSessionCookie } from './sessions.ts';

export function registerStaffSessionRoutes(
  api: Api,
  services: Pick<Services, 'db' | 'now' | 'site' | 'appSecret'>,
  limits: AuthRateLimits,
): void {
  const { db, now, site } = services;

  /** Checks both factors, runs `action` and starts a session. A refusal does not say which factor was wrong. */
  async function authenticateMember<Result>(
    reply: FastifyReply,
    { email, password, code }: { email: string; password: string; code: string },
    action: (trx: Database, memberId: string) => Promise<Result>,
  ): Promise<Result> {
    const { request } = reply;
    const limitKey = `staff:${email}`;
    await limits.failuresPerIp.consume(request.ip);
    await limits.failuresPerEmail.consume(limitKey);
    const stored = await db
      .selectFrom('staff_member')
      .select(['id', 'password_hash'])
      .where('email', '=', email)
      .executeTakeFirst();
    const isPasswordCorrect = await verifyPassword(password, stored?.password_hash ?? undefined);

    const { result, token } = await db.transaction().execute(async (trx) => {
      // The row is read again under a lock, since an admin may have reset it during the verification.
      const member = await trx
        .selectFrom('staff_member')
        .selectAll()
        .where('email', '=', email)
        .forNoKeyUpdate()
        .executeTakeFirst();
      const canSignIn =
        member && isPasswordCorrect && !member.is_disabled && member.password_hash === stored?.password_hash;
      if (!canSignIn || !(await consumeCode(trx, services, member, code))) {
        request.logSecurityEvent('credentials_refused', { staffId: member?.id });
        throw new ProblemError(401, 'invalid_credentials', 'The email, the password or the code is incorrect');
      }
      return { result: await action(trx, member.id), token: await createStaffSession(trx, member.id, now()) };
    });
    await limits.failuresPerIp.refund(request.ip);
    await limits.failuresPerEmail.refund(limitKey);
    await replaceSessionCookie(db, reply, site, token);
    request.logSecurityEvent('signed_in', { staffId: stored?.id });
    return result;
  }

  api.route({
    ...logInStaff,
    handler: ({ body }, reply) =>
      authenticateMember(reply, body, async (trx, id) => {
        await recordAudit(trx, { id, time: now() }, 'signed_in', id);
        return readMember(trx, id);
      }),
  });

  api.route({
    ...logOutStaff,
    async handler(_request, reply) {
      await replaceSessionCookie(db, reply, site, null);
      return reply.code(204).send();
    },
  });

  api.route({ ...getProfile, handler: ({ actor }) => readMember(db, actor.id) });

  api.route({
    ...updateProfile,
    async handler({ actor, body }, reply) {
      await db.updateTable('staff_member').set(body).where('id', '=', actor.id).execute();
      return reply.code(204).send();
    },
  });

  api.route({
    ...renewCredentials,
    async handler({ actor, body }, reply) {
      const { email } = await readMember(db, actor.id);
      const passwordHash = await hashNewPassword(body.password);
      return authenticateMember(reply, { email, password: body.current_password, code: body.code }, async (trx, id) => {
        await trx.updateTable('staff_member').set({ password_hash: passwordHash }).where('id', '=', id).execute();
        await endStaffSessions(trx, id);
        await recordAudit(trx, actor, 'credentials_renewed', id);
        return { recovery_codes: await replaceRecoveryCodes(trx, id) };
      });
    },
  });
}
