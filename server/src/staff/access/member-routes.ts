import { inviteMember, listMembers, resetMember, updateMember, type Member } from '@aste/domain/api/staff/members';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Api } from '../../http/api.ts';
import { ProblemError } from '../../http/problem.ts';
import { enqueueMail } from '../../mail/mail-queue.ts';
import type { Services } from '../../services.ts';
import { listChanges, recordAudit } from '../audit/record-audit.ts';
import { readPage } from '../read-page.ts';
import { addMember, readMember, revokeCredentials, selectMembers } from './members.ts';
import { endStaffSessions } from './sessions.ts';

export function registerMemberRoutes(api: Api, { db, queue }: Pick<Services, 'db' | 'queue'>): void {
  /** Changes are serialised, and only an active admin changes someone else, so one active admin always remains. */
  function changeOtherMember(
    adminId: string,
    memberId: string,
    change: (trx: Database, member: Member) => Promise<void>,
  ): Promise<Member> {
    return db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext('staff_member'))`.execute(trx);
      const admin = await readMember(trx, adminId);
      const member = await readMember(trx, memberId);
      if (admin.role !== 'admin' || admin.status !== 'active' || admin.id === member.id)
        throw new ProblemError(403, 'forbidden', 'Only another active admin can change a member');
      await change(trx, member);
      return readMember(trx, memberId);
    });
  }

  api.route({ ...listMembers, handler: ({ query }) => readPage(selectMembers(db).orderBy('email'), query) });

  api.route({
    ...inviteMember,
    handler: ({ actor, body }) =>
      db.transaction().execute(async (trx) => {
        const id = await addMember(trx, actor, body);
        await enqueueMail(queue, trx, { kind: 'staff_invitation', staff_id: id });
        return readMember(trx, id);
      }),
  });

  api.route({
    ...updateMember,
    handler: ({ actor, params, body }) =>
      changeOtherMember(actor.id, params.id, async (trx, { id, role, status }) => {
        const changes = listChanges({ role, is_disabled: status === 'disabled' }, body);
        if (changes.length === 0) return;
        await trx.updateTable('staff_member').set(body).where('id', '=', id).execute();
        await endStaffSessions(trx, id);
        await recordAudit(trx, actor, 'member_updated', id, changes);
      }),
  });

  api.route({
    ...resetMember,
    handler: ({ actor, params }) =>
      changeOtherMember(actor.id, params.id, async (trx, { id }) => {
        await revokeCredentials(trx, actor, id);
        await enqueueMail(queue, trx, { kind: 'staff_invitation', staff_id: id });
      }),
  });
}
