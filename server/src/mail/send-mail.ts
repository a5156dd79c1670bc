import type { Language } from '@aste/domain/language';
import type { Services } from '../services.ts';
import { renderMail, type MailContent } from './render-mail.ts';

export interface Recipient {
  email: string;
  language: Language;
}

interface Mail {
  /** Becomes the Message-ID. Pass the same id for a retry. */
  id: string;
  recipient: Recipient;
  content: MailContent;
}

interface SmtpError {
  code?: string;
  responseCode?: number;
  response?: string;
}

/** RFC 3463 and 7505: no such mailbox or domain. Other 5xx replies, such as a denied relay, can be the operator's fault. */
const UNKNOWN_RECIPIENT_REPLY = /^5\d\d[ -]5\.1\.(1|2|3|6|10)\b/;

/** Keeps only the codes of a mailer's error: an SMTP reply quotes the address, and errors reach logs and job records. */
export class MailDeliveryError extends Error {
  readonly isRecipientUnknown: boolean;

  constructor(mailerError: unknown) {
    const { code = 'unknown', responseCode = 'none', response = '' } = mailerError as SmtpError;
    super(`Mail delivery failed (error code ${code}, SMTP response code ${responseCode})`);
    this.isRecipientUnknown = UNKNOWN_RECIPIENT_REPLY.test(response);
  }
}

/** Renders `content` in the shared layout and makes one delivery attempt. Throws MailDeliveryError if it fails. */
export async function sendMail(
  { mailer, site }: Pick<Services, 'mailer' | 'site'>,
  { id, recipient, content }: Mail,
): Promise<void> {
  const { html, text } = renderMail(content, recipient.language, site);
  const singleLineSubject = content.subject.replace(/[\s\p{Cc}]+/gu, ' ');
  try {
    await mailer.send(recipient.email, singleLineSubject, html, {
      text,
      messageId: `<${id}@${new URL(site.public_url).hostname}>`,
      unsubscribeUrl: content.unsubscribe?.oneClickUrl,
    });
  } catch (error) {
    throw new MailDeliveryError(error);
  }
}
