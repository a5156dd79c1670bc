import { formatRomeDateTime } from '@aste/domain/rome-time';
import { runAlerts } from '@aste/server/alerts/run-alerts';
import type { Services } from '@aste/server/services';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { Mailbox } from './mailbox.ts';

export const MAILBOX_PATH = '/dev/mailbox';

const templates = new Eta({ views: import.meta.dirname });

/** Serves a page that lists the recorded mail, shows one mail, and can run the alert job. */
export function registerMailboxRoutes(app: FastifyInstance, mailbox: Mailbox, services: Services): void {
  app.get<{ Querystring: { mail?: string } }>(MAILBOX_PATH, ({ query }, reply) => {
    const mails = mailbox.mails.map((mail, index) => ({
      ...mail,
      index,
      time: formatRomeDateTime(mail.sentAt, { language: 'en', style: 'short', hasTime: true }),
    }));
    const page = templates.render('mailbox.html.eta', {
      path: MAILBOX_PATH,
      mails: mails.toReversed(),
      selectedMail: mails.at(Number(query.mail ?? -1)),
    });
    return reply.type('text/html; charset=utf-8').send(page);
  });

  app.post(`${MAILBOX_PATH}/alerts`, () => runAlerts(services));
}
