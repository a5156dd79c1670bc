import { acceptInvitation, openInvitation } from '@aste/domain/api/staff/auth';
import { Secret, TOTP } from 'otpauth';
import { hashNewPassword } from '../../accounts/passwords.ts';
import type { AuthRateLimits } from '../../accounts/rate-limits.ts';
import type { Api } from '../../http/api.ts';
import { InvalidRequestError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import { recordAudit } from '../audit/record-audit.ts';
import { lockInvitedMember } from './invitations.ts';
import { replaceRecoveryCodes, consumeCode } from './second-factor.ts';
import { createStaffSession, replaceSessionCookie } from './sessions.ts';
import { decryptTotpSecret, encryptTotpSecret } from './totp.ts';

export function registerInvitationRoutes(
  api: Api,
  services: Pick<Services, 'db' | 'now' | 'site' | 'appSecret'>,
  limits: AuthRateLimits,
): void {
  const { db, now, site, appSecret } = services;

  api.route({
    ...openInvitation,
    handler: ({ body }) =>
      db.transaction().execute(async (trx) => {
        const { id, email, totp_secret } = await lockInvitedMember(trx, body.token, now());
        // Reloading the page must not invalidate a QR code that was already scanned.
        const secret = decryptTotpSecret(totp_secret, appSecret) ?? new Secret();
        await trx
          .updateTable('staff_member')
          .set({ totp_secret: encryptTotpSecret(secret, appSecret) })
          .where('id', '=', id)
          .execute();
        return {
          email,
          totp_secret: secret.base32,
          totp_uri: new TOTP({ issuer: 'Aste', label: email, secret }).toString(),
        };
      }),
  });

  api.route({
    ...acceptInvitation,
    async handler({ body, ip }, reply) {
      await limits.failuresPerIp.consume(ip);
      const passwordHash = await hashNewPassword(body.password);
      const { token, recoveryCodes } = await db.transaction().execute(async (trx) => {
        const member = await lockInvitedMember(trx, body.token, now());
        if (!(await consumeCode(trx, services, member, body.code)))
          throw new InvalidRequestError({
            field: 'code',
            code: 'wrong_code',
            message: 'Expected the current TOTP code',
          });
        await trx
          .updateTable('staff_member')
          .set({ password_hash: passwordHash, language: body.language, invitation_hash: null })
          .where('id', '=', member.id)
          .execute();
        await recordAudit(trx, { id: member.id, time: now() }, 'member_joined', member.id);
        return {
          token: await createStaffSession(trx, member.id, now()),
          recoveryCodes: await replaceRecoveryCodes(trx, member.id),
        };
      });
      await limits.failuresPerIp.refund(ip);
      await replaceSessionCookie(db, reply, site, token);
      return { recovery_codes: recoveryCodes };
    },
  });
}
