import type { Session } from '@aste/domain/api/auth';
import type { Site } from '@aste/domain/api/client-config';
import { API_PREFIX } from '@aste/domain/api/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Database } from '../db/database.ts';
import { endSession, TOKEN_LIFETIME_SECONDS } from './sessions.ts';
import { defineTokenCookie, type TokenCookie } from './token-cookie.ts';

function getRefreshCookie(site: Site): TokenCookie {
  return defineTokenCookie(site, 'aste_refresh_token', `${API_PREFIX}/auth`);
}

/** Only a browser sends these headers, and a page cannot set them. */
export function isFromOwnOrigin({ headers }: FastifyRequest, site: Site): boolean {
  return headers.origin === site.public_url || headers['sec-fetch-site'] === 'same-origin';
}

export function readRefreshCookie(request: FastifyRequest, site: Site): string | undefined {
  return isFromOwnOrigin(request, site) ? request.cookies[getRefreshCookie(site).name] : undefined;
}

/** A sign-in overwrites the browser's cookie, which would leave the session of the old one open. */
export async function endReplacedSession(db: Database, request: FastifyRequest, site: Site): Promise<void> {
  const refreshToken = readRefreshCookie(request, site);
  if (refreshToken) await endSession(db, refreshToken);
}

export function clearRefreshCookie(reply: FastifyReply, site: Site): void {
  const cookie = getRefreshCookie(site);
  if (isFromOwnOrigin(reply.request, site)) reply.clearCookie(cookie.name, cookie.options);
}

/** Returns the response body for new tokens. For the web app, moves the refresh token into a cookie. */
export function buildSessionResponse(reply: FastifyReply, site: Site, session: Required<Session>): Session {
  reply.header('cache-control', 'no-store');
  if (!isFromOwnOrigin(reply.request, site)) return session;

  const { refresh_token, ...body } = session;
  const cookie = getRefreshCookie(site);
  reply.setCookie(cookie.name, refresh_token, { ...cookie.options, maxAge: TOKEN_LIFETIME_SECONDS.refresh });
  return body;
}
