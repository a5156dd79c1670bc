import { isFromOwnOrigin } from '../../accounts/refresh-cookie.ts';
import type { Api } from '../../http/api.ts';
import { ProblemError } from '../../http/problem.ts';
import type { Services } from '../../services.ts';
import type { Actor } from '../audit/record-audit.ts';
import { readSessionCookie, resumeStaffSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on a route whose contract has `access: 'staff'` or `access: 'admin'`. */
    actor: Actor & { id: string };
  }
}

/** Enforces staff and admin access in the scope, before the request body is read. */
export function registerStaffHook(api: Api, { db, now, site }: Pick<Services, 'db' | 'now' | 'site'>): void {
  api.decorateRequest('actor');
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { access } = request.routeOptions.config;
    if (access !== 'staff' && access !== 'admin') return;

    const token = readSessionCookie(request, site);
    const member = token ? await resumeStaffSession(db, token, now()) : undefined;
    if (!member) throw new ProblemError(401, 'unauthenticated', 'Expected the cookie of a valid staff session');
    request.actor = { id: member.id, time: now() };
    if (request.method !== 'GET' && !isFromOwnOrigin(request, site))
      throw new ProblemError(403, 'forbidden', 'Expected the Origin header of this site');
    if (access === 'admin' && member.role !== 'admin')
      throw new ProblemError(403, 'forbidden', 'Expected the admin role');
  });
}
