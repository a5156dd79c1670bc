import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { consumeRateLimit, getAddressKey } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import { signValue } from './tokens.ts';

const WINDOW_SECONDS = 15 * 60;

interface RateLimit {
  /** Counts one attempt, and throws RateLimitError when `key` is over the limit. */
  consume: (key: string) => Promise<void>;
  /** Takes back an attempt that succeeded. Counting it first keeps concurrent attempts within the limit. */
  refund: (key: string) => Promise<unknown>;
  reset: (key: string) => Promise<unknown>;
}

export type AuthRateLimits = Record<
  | 'mailsPerIp'
  | 'resetMailsPerEmail'
  | 'verificationMailsPerUser'
  | 'failuresPerIp'
  | 'failuresPerEmail'
  | 'failuresPerSession',
  RateLimit
>;

/** Creates the limits that all server copies share through the database. */
export function createAuthRateLimits(
  { pool, appSecret }: Pick<Services, 'pool' | 'appSecret'>,
  publicRateLimit: number,
): AuthRateLimits {
  function createLimit(name: string, attemptsPerWindow: number, normalizeKey = (key: string) => key): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limit',
      tableCreated: true,
      keyPrefix: name,
      points: attemptsPerWindow,
      duration: WINDOW_SECONDS,
    });
    const hashKey = (key: string) => signValue(appSecret, name, normalizeKey(key));
    return {
      consume: (key) => consumeRateLimit(limiter, hashKey(key)),
      refund: (key) => limiter.reward(hashKey(key)),
      reset: (key) => limiter.delete(hashKey(key)),
    };
  }

  // An operator raises publicRateLimit when many users share an IP address, and these limits follow it.
  const attemptsPerIp = Math.max(20, Math.ceil(publicRateLimit / 40));
  return {
    mailsPerIp: createLimit('mails_per_ip', attemptsPerIp, getAddressKey),
    resetMailsPerEmail: createLimit('reset_mails_per_email', 3),
    verificationMailsPerUser: createLimit('verification_mails_per_user', 3),
    failuresPerIp: createLimit('failures_per_ip', attemptsPerIp, getAddressKey),
    failuresPerEmail: createLimit('failures_per_email', 10),
    failuresPerSession: createLimit('failures_per_session', 10),
  };
}
