import { isIPv6 } from 'node:net';
import { API_PREFIX } from '@aste/domain/api/contract';
import type { onRequestAsyncHookHandler } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { RateLimitError } from './problem.ts';

/** Each of these requests reads the id of every upcoming lot. */
const SITEMAP_REQUESTS_PER_MINUTE = 20;
/** One visit loads dozens of scripts and photos. */
const MIN_FILE_REQUESTS_PER_MINUTE = 12_000;

/** Returns the key under which an address is counted. One IPv6 subscriber can use every address of a /64. */
export function getAddressKey(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.process(address.replace(/%.*/, ''));
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

/** Counts one call against `key`, and throws RateLimitError when the key is over the limit. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? new RateLimitError(rejection.msBeforeNext) : rejection;
  }
}

/** Limits requests per client address. Each server process counts on its own, so a search costs no database write. */
export function createAddressRateLimitHook(callsPerMinute: number): onRequestAsyncHookHandler {
  const createLimiter = (points: number) => new RateLimiterMemory({ points, duration: 60 });
  const callLimiter = createLimiter(callsPerMinute);
  const sitemapLimiter = createLimiter(SITEMAP_REQUESTS_PER_MINUTE);
  const fileLimiter = createLimiter(Math.max(callsPerMinute, MIN_FILE_REQUESTS_PER_MINUTE));

  function selectLimiter(routeUrl = ''): RateLimiterMemory {
    if (routeUrl.startsWith(API_PREFIX) || routeUrl.startsWith('/property/')) return callLimiter;
    return routeUrl.startsWith('/sitemap') ? sitemapLimiter : fileLimiter;
  }
  return (request) => consumeRateLimit(selectLimiter(request.routeOptions.url), getAddressKey(request.ip));
}
