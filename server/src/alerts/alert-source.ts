import type { MailContent } from '../mail/render-mail.ts';
import type { Recipient } from '../mail/send-mail.ts';
import type { Services } from '../services.ts';

export type AlertServices = Pick<Services, 'db' | 'logger' | 'now' | 'site' | 'mailer' | 'appSecret'> & {
  /** When it aborts, a run records the mails in flight, starts no other, and fails. */
  shutdownSignal?: AbortSignal;
};

export interface PreparedAlert {
  recipient: Recipient;
  content: MailContent;
  /** Called once: when the mail is accepted, or when its retry has failed too. */
  recordResult: (alertId: string, result: 'sent' | 'failed') => Promise<void>;
}

/** Something that has news for one mail: a saved search, or the favourites of a user. */
export interface AlertSource {
  isAddressConfirmed: boolean;
  /** Reads the news again before each attempt. Resolves to undefined if none is left. */
  prepareAlert: () => Promise<PreparedAlert | undefined>;
}
