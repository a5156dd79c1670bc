import type { Access } from '@aste/domain/api/contract';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api.ts';
import { ProblemError } from '../http/problem.ts';
import type { Services } from '../services.ts';
import { registerSecurityLog } from './security-log.ts';
import { hashToken } from './tokens.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set only on a route whose contract has `access: 'user'`. */
    user: { id: string; sessionId: string };
  }
}

export class UnauthenticatedError extends ProblemError {
  constructor() {
    super(401, 'unauthenticated', 'Expected a valid access token in the Authorization header');
  }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** Enforces `access: 'user'` for every contract in the scope, before the request body is read, and logs refusals. */
export function registerAccessHook(api: Api, { db, now, appSecret }: Pick<Services, 'db' | 'now' | 'appSecret'>): void {
  function findUser(accessToken: string): Promise<FastifyRequest['user'] | undefined> {
    return db
      .selectFrom('session_token')
      .innerJoin('session', 'session.id', 'session_id')
      .select(['user_id as id', 'session_id as sessionId'])
      .where('token_hash', '=', hashToken(accessToken))
      .where('kind', '=', 'access')
      .where('expires_at', '>', now().toISOString())
      .executeTakeFirst();
  }

  registerSecurityLog(api, appSecret);
  api.decorateRequest('user');
  api.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.access !== 'user') return;

    const accessToken = getBearerToken(request);
    const user = accessToken ? await findUser(accessToken) : undefined;
    if (!user) {
      reply.header('www-authenticate', 'Bearer');
      throw new UnauthenticatedError();
    }
    request.user = user;
    reply.header('cache-control', 'no-store');
  });
}
