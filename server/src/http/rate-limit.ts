import type { onRequestAsyncHookHandler } from 'fastify';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { RateLimitError } from './problem.ts';

/** Counts one call against `key`, and throws RateLimitError when the key is over the limit. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? new RateLimitError(rejection.msBeforeNext) : rejection;
  }
}

/** Limits calls per client address. Each server process counts on its own, so a search costs no database write. */
export function createAddressRateLimitHook(callsPerMinute: number): onRequestAsyncHookHandler {
  const limiter = new RateLimiterMemory({ points: callsPerMinute, duration: 60 });
  return (request) => consumeRateLimit(limiter, request.ip);
}
