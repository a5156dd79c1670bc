import type { Mailer, MailOptions } from '@aste/server/mail/mailer';

interface RecordedMail extends MailOptions {
  recipient: string;
  subject: string;
  html: string;
  sentAt: Date;
}

export interface Mailbox extends Mailer {
  /** Oldest first. */
  readonly mails: readonly RecordedMail[];
}

/** Creates a mailer that keeps every mail in memory and delivers none. */
export function createMailbox(): Mailbox {
  const mails: RecordedMail[] = [];
  return {
    mails,
    send(recipient, subject, html, options) {
      mails.push({ recipient, subject, html, ...options, sentAt: new Date() });
      return Promise.resolve();
    },
  };
}
