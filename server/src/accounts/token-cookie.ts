import type { Site } from '@aste/domain/api/client-config';
import type { CookieSerializeOptions } from '@fastify/cookie';

export interface TokenCookie {
  name: string;
  options: CookieSerializeOptions;
}

/** Over HTTPS the name gets a prefix, which keeps a plain HTTP response from setting the cookie. */
export function defineTokenCookie(site: Site, name: string, path: string): TokenCookie {
  const secure = site.public_url.startsWith('https:');
  return { name: secure ? `__Secure-${name}` : name, options: { path, httpOnly: true, sameSite: 'strict', secure } };
}
