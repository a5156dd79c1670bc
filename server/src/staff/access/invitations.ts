import { InvalidTokenError } from '../../accounts/link-tokens.ts';
import { generateToken, hashToken } from '../../accounts/tokens.ts';
import type { Database } from '../../db/database.ts';
import { buildLinkMail, type LinkMailTexts } from '../../mail/link-mail.ts';
import type { ComposeMail } from '../../mail/mail-queue.ts';
import type { MemberRow } from './members.ts';

export const INVITATION_HOURS = 48;

const TEXTS: LinkMailTexts = {
  it: {
    subject: 'Il tuo accesso al back office di Aste',
    body: `Scegli una password e collega un’app di autenticazione. Il link vale ${INVITATION_HOURS} ore.`,
    action: 'Attiva l’accesso',
  },
  en: {
    subject: 'Your access to the Aste back office',
    body: `Choose a password and connect an authenticator app. The link is valid for ${INVITATION_HOURS} hours.`,
    action: 'Set up access',
  },
};

/** Returns the link of a new invitation, which replaces any earlier one. */
export async function createInvitationLink(
  db: Database,
  memberId: string,
  publicUrl: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + INVITATION_HOURS * 3_600_000);
  await db
    .updateTable('staff_member')
    .set({ invitation_hash: hashToken(token), invitation_expires_at: expiresAt, totp_secret: null })
    .where('id', '=', memberId)
    // A mail job that is retried late must not reopen an enrolled account.
    .where('password_hash', 'is', null)
    .execute();
  return `${publicUrl}/staff/invitation#token=${token}`;
}

export function lockInvitedMember(trx: Database, token: string, now: Date): Promise<MemberRow> {
  return trx
    .selectFrom('staff_member')
    .selectAll()
    .where('invitation_hash', '=', hashToken(token))
    .where('invitation_expires_at', '>', now.toISOString())
    .where('is_disabled', '=', false)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new InvalidTokenError());
}

export const composeInvitationMail: ComposeMail = async ({ db, site, now }, member) =>
  buildLinkMail(TEXTS[member.language], await createInvitationLink(db, member.id, site.public_url, now()));
