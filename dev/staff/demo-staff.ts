import { hashNewPassword } from '@aste/server/accounts/passwords';
import type { Services } from '@aste/server/services';
import { decryptTotpSecret, encryptTotpSecret } from '@aste/server/staff/access/totp';
import type { FastifyInstance } from 'fastify';
import { Secret, TOTP } from 'otpauth';

export const DEMO_STAFF = { email: 'staff@aste.example', password: 'chiavi-in-ufficio' };
export const DEMO_CODE_PATH = '/dev/staff-code';

const TOTP_PERIOD_MS = 30_000;

/** Creates the demo admin, unless it exists. */
export async function addDemoStaff({ db, now, appSecret }: Pick<Services, 'db' | 'now' | 'appSecret'>): Promise<void> {
  await db
    .insertInto('staff_member')
    .values({
      email: DEMO_STAFF.email,
      role: 'admin',
      language: 'it',
      password_hash: await hashNewPassword(DEMO_STAFF.password),
      totp_secret: encryptTotpSecret(new Secret(), appSecret),
      created_at: now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
}

/** Stands in for the demo admin's authenticator app: shows a code that is not yet spent. */
export function registerDemoCodeRoute(
  app: FastifyInstance,
  { db, now, appSecret }: Pick<Services, 'db' | 'now' | 'appSecret'>,
): void {
  app.get(DEMO_CODE_PATH, async (_request, reply) => {
    const member = await db
      .selectFrom('staff_member')
      .select(['totp_secret', 'last_totp_step'])
      .where('email', '=', DEMO_STAFF.email)
      .executeTakeFirst();
    const secret = member && decryptTotpSecret(member.totp_secret, appSecret);
    if (!secret) return reply.callNotFound();
    const timestamp = Math.max(now().getTime(), (member.last_totp_step + 1) * TOTP_PERIOD_MS);
    return reply.header('refresh', '10').send(TOTP.generate({ secret, timestamp }));
  });
}
