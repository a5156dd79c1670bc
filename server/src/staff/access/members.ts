import type { Member } from '@aste/domain/api/staff/members';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../db/database.ts';
import { NotFoundError, ProblemError } from '../../http/problem.ts';
import { recordAudit, type Actor } from '../audit/record-audit.ts';
import { endStaffSessions } from './sessions.ts';

export type MemberRow = Selectable<Tables['staff_member']>;

const STATUS = sql<Member['status']>`
  case when is_disabled then 'disabled' when password_hash is null then 'invited' else 'active' end`;

export function selectMembers(db: Database): SelectQueryBuilder<Tables, 'staff_member', Member> {
  return db
    .selectFrom('staff_member')
    .select(['id', 'email', 'role', 'language', 'last_signed_in_at', STATUS.as('status')])
    .select(sql<number>`cardinality(recovery_code_hashes)`.as('recovery_code_count'));
}

export function readMember(db: Database, id: string): Promise<Member> {
  return selectMembers(db)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError('member', id));
}

/** Adds a member who has no credentials until they accept an invitation, and returns their id. */
export async function addMember(
  trx: Database,
  actor: Actor,
  member: Pick<Member, 'email' | 'role' | 'language'>,
): Promise<string> {
  const { id } = await trx
    .insertInto('staff_member')
    .values({ ...member, created_at: actor.time })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ProblemError(409, 'member_exists', 'A member already has this address'));
  await recordAudit(trx, actor, 'member_invited', id, [{ field: 'role', to: member.role }]);
  return id;
}

/** Revokes the member's password, second factor, invitation and sessions. */
export async function revokeCredentials(trx: Database, actor: Actor, id: string): Promise<void> {
  await trx
    .updateTable('staff_member')
    .set({ password_hash: null, totp_secret: null, last_totp_step: 0, recovery_code_hashes: [], invitation_hash: null })
    .where('id', '=', id)
    .execute();
  await endStaffSessions(trx, id);
  await recordAudit(trx, actor, 'member_reset', id);
}
