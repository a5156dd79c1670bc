import type { Database } from '../db/database.ts';
import type { Services } from '../services.ts';
import type { Recipient } from './send-mail.ts';

/** Returns the members who can sign in. */
export function listActiveStaff(db: Database): Promise<(Recipient & { id: string })[]> {
  return db
    .selectFrom('staff_member')
    .select(['id', 'email', 'language'])
    .where('password_hash', 'is not', null)
    .where('is_disabled', '=', false)
    .execute();
}

/** Returns who receives operational mail, such as the report of a failed import: the staff, or else the operator. */
export async function listStaffRecipients({ db, site }: Pick<Services, 'db' | 'site'>): Promise<Recipient[]> {
  const members = await listActiveStaff(db);
  return members.length > 0 ? members : [{ email: site.operator.email, language: 'it' }];
}
