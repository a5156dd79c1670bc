import type { Session } from '@aste/domain/api/auth';
import type { Site } from '@aste/domain/api/client-config';
import { API_PREFIX } from '@aste/domain/api/contract';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { TOKEN_LIFETIME_SECONDS } from './sessions.ts';

const COOKIE_NAME = 'aste_refresh_token';

function getCookieOptions(site: Site): CookieSerializeOptions {
  const secure = site.public_url.startsWith('https:');
  return { path: `${API_PREFIX}/auth`, httpOnly: true, sameSite: 'strict', secure };
}

/** Only a browser sends these headers, and a page cannot set them. */
export function isFromOwnOrigin({ headers }: FastifyRequest, site: Site): boolean {
  return headers.origin === site.public_url || headers['sec-fetch-site'] === 'same-origin';
}

export function readRefreshCookie(request: FastifyRequest, site: Site): string | undefined {
  return isFromOwnOrigin(request, site) ? request.cookies[COOKIE_NAME] : undefined;
}

export function clearRefreshCookie(reply: FastifyReply, site: Site): void {
  if (isFromOwnOrigin(reply.request, site)) reply.clearCookie(COOKIE_NAME, getCookieOptions(site));
}

/** Returns the response body for new tokens. For the web app, moves the refresh token into a cookie. */
export function buildSessionResponse(reply: FastifyReply, site: Site, session: Required<Session>): Session {
  reply.header('cache-control', 'no-store');
  if (!isFromOwnOrigin(reply.request, site)) return session;

  const { refresh_token, ...body } = session;
  reply.setCookie(COOKIE_NAME, refresh_token, { ...getCookieOptions(site), maxAge: TOKEN_LIFETIME_SECONDS.refresh });
  return body;
}
