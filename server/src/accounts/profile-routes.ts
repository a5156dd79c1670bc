import { deleteAccount, getAccount } from '@aste/domain/api/account';
import { exportAccount, updateAccount } from '@aste/domain/api/account-settings';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { readAccount } from './account-queries.ts';
import { erasePersonalData, exportPersonalData } from './personal-data.ts';
import { clearRefreshCookie } from './refresh-cookie.ts';

export function registerProfileRoutes(api: Api, services: Pick<Services, 'db' | 'queue' | 'now' | 'site'>): void {
  const { db, site } = services;

  api.route({ ...getAccount, handler: ({ user }) => readAccount(db, user.id) });

  api.route({
    ...updateAccount,
    async handler({ user, body }) {
      if (Object.keys(body).length > 0) await db.updateTable('account').set(body).where('id', '=', user.id).execute();
      return readAccount(db, user.id);
    },
  });

  api.route({
    ...exportAccount,
    handler(request) {
      request.logSecurityEvent('data_exported');
      return exportPersonalData(services, request.user.id);
    },
  });

  api.route({
    ...deleteAccount,
    async handler(request, reply) {
      await erasePersonalData(services, request.user.id);
      request.logSecurityEvent('account_deleted');
      clearRefreshCookie(reply, site);
      return reply.code(204).send();
    },
  });
}
