import type { Services } from '../services.ts';
import type { Recipient } from './send-mail.ts';

/** Returns who receives operational mail, such as the report of a failed import. */
export function listStaffRecipients({ site }: Pick<Services, 'site'>): Recipient[] {
  return [{ email: site.operator.email, language: 'it' }];
}
