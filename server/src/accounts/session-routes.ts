import { endOtherSessions, listSessions, MAX_LISTED_SESSIONS } from '@aste/domain/api/sessions';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { confirmPassword } from './confirm-password.ts';
import type { AuthRateLimits } from './rate-limits.ts';
import { SESSION_DETAIL_COLUMNS } from './sessions.ts';

export function registerSessionRoutes(
  api: Api,
  { db, now }: Pick<Services, 'db' | 'now'>,
  limits: AuthRateLimits,
): void {
  api.route({
    ...listSessions,
    async handler({ user }) {
      const activeSessionIds = db
        .selectFrom('session_token')
        .select('session_id')
        .where('expires_at', '>', now().toISOString());
      const items = await db
        .selectFrom('session')
        .select(SESSION_DETAIL_COLUMNS)
        .select((query) => query('id', '=', user.sessionId).$castTo<boolean>().as('is_current'))
        .where('user_id', '=', user.id)
        .where('id', 'in', activeSessionIds)
        .orderBy('is_current', 'desc')
        .orderBy('last_used_at', 'desc')
        .limit(MAX_LISTED_SESSIONS)
        .execute();
      return { items };
    },
  });

  api.route({
    ...endOtherSessions,
    async handler(request, reply) {
      const { user, body } = request;
      await confirmPassword(db, limits, request, body.current_password);

      const deletion = db.deleteFrom('session').where('user_id', '=', user.id).where('id', '!=', user.sessionId);
      await (body.session_id ? deletion.where('id', '=', body.session_id) : deletion).execute();
      request.logSecurityEvent('sessions_ended');
      return reply.code(204).send();
    },
  });
}
