import type { Account } from '@aste/domain/api/account';
import { eraseUser, exportUser, findUser } from '@aste/domain/api/staff/users';
import { readAccount } from '../accounts/account-queries.ts';
import { erasePersonalData, exportPersonalData } from '../accounts/personal-data.ts';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { recordAudit } from './audit/record-audit.ts';

export function registerUserRoutes(api: Api, services: Pick<Services, 'db' | 'queue' | 'now'>): void {
  const { db } = services;

  async function readUser(key: { id: string } | { email: string }): Promise<Account> {
    const { id } = await db
      .selectFrom('account')
      .select('id')
      .where((query) => query.and(key))
      .executeTakeFirstOrThrow(() => new ProblemError(404, 'user_not_found', 'No user matches'));
    return readAccount(db, id);
  }

  api.route({ ...findUser, handler: ({ body }) => readUser(body) });

  api.route({
    ...exportUser,
    async handler({ actor, params }) {
      const { id } = await readUser(params);
      await recordAudit(db, actor, 'user_exported', id);
      return exportPersonalData(services, id);
    },
  });

  api.route({
    ...eraseUser,
    async handler({ actor, params }, reply) {
      const { id } = await readUser(params);
      await erasePersonalData(services, id, (trx) => recordAudit(trx, actor, 'user_erased', id));
      return reply.code(204).send();
    },
  });
}
