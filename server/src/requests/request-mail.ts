import type { PgBoss } from 'pg-boss';
import type { Database } from '../db/database.ts';
import { buildLinkMail, type LinkMailTexts } from '../mail/link-mail.ts';
import { enqueueMail, type ComposeMail } from '../mail/mail-queue.ts';
import { listActiveStaff } from '../mail/staff-recipients.ts';

const USER_TEXTS: LinkMailTexts = {
  it: {
    subject: 'Uno specialista ti ha risposto',
    body: 'C’è una nuova risposta alla tua richiesta. Aprila in «Le mie richieste», dove puoi anche replicare.',
    action: 'Leggi la risposta',
    footnote: 'Ricevi questo messaggio perché hai scritto ai nostri specialisti da Aste.',
  },
  en: {
    subject: 'A specialist has replied',
    body: 'Your request has a new reply. Open it under “My requests”, where you can also answer.',
    action: 'Read the reply',
    footnote: 'You receive this e-mail because you wrote to our specialists from Aste.',
  },
};

const STAFF_TEXTS: LinkMailTexts = {
  it: { subject: 'Una richiesta attende risposta', body: 'C’è un nuovo messaggio.', action: 'Apri la richiesta' },
  en: { subject: 'A request awaits a reply', body: 'There is a new message.', action: 'Open the request' },
};

// Neither mail quotes a message, which could not be erased from a mailbox when the account is deleted.
export const composeReplyMail: ComposeMail = ({ site }, { language }) =>
  buildLinkMail(USER_TEXTS[language], `${site.public_url}/requests`);

export const composeRequestMail: ComposeMail = ({ site }, { language }, { request_id }) =>
  buildLinkMail(STAFF_TEXTS[language], `${site.public_url}/staff/requests/${request_id}`);

/** Queues a mail to the member who took the request, or to every member if no active one has. */
export async function notifyStaff(queue: PgBoss, trx: Database, requestId: string): Promise<void> {
  const { assignee_id } = await trx
    .selectFrom('contact_request')
    .select('assignee_id')
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow();
  const members = await listActiveStaff(trx);
  const assignee = members.find((member) => member.id === assignee_id);
  for (const member of assignee ? [assignee] : members)
    await enqueueMail(queue, trx, { kind: 'request_waiting', staff_id: member.id, request_id: requestId });
}
