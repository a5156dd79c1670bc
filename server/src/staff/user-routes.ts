import { eraseUser, exportUser, findUser, signOutUser } from '@aste/domain/api/staff/users';
import { readAccount } from '../accounts/account-queries.ts';
import { erasePersonalData, exportPersonalData } from '../accounts/personal-data.ts';
import { endAllSessions } from '../accounts/sessions.ts';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { recordAudit } from './audit/record-audit.ts';

export function registerUserRoutes(api: Api, services: Pick<Services, 'db' | 'queue' | 'now'>): void {
  const { db } = services;

  async function readUserId(key: { id: string } | { email: string }): Promise<string> {
    const { id } = await db
      .selectFrom('account')
      .select('id')
      .where((query) => query.and(key))
      .executeTakeFirstOrThrow(() => new ProblemError(404, 'user_not_found', 'No user matches'));
    return id;
  }

  api.route({ ...findUser, handler: async ({ body }) => readAccount(db, await readUserId(body)) });

  api.route({
    ...exportUser,
    async handler({ actor, params }) {
      const id = await readUserId(params);
      await recordAudit(db, actor, 'user_exported', id);
      return exportPersonalData(services, id);
    },
  });

  api.route({
    ...signOutUser,
    async handler({ actor, params }, reply) {
      const id = await readUserId(params);
      await db.transaction().execute(async (trx) => {
        await endAllSessions(trx, id);
        await recordAudit(trx, actor, 'user_signed_out', id);
      });
      return reply.code(204).send();
    },
  });

  api.route({
    ...eraseUser,
    async handler({ actor, params }, reply) {
      const id = await readUserId(params);
      await erasePersonalData(services, id, (trx) => recordAudit(trx, actor, 'user_erased', id));
      return reply.code(204).send();
    },
  });
}
