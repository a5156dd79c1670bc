import { RateLimitError } from '../http/problem.ts';

const HOUR_MS = 3_600_000;

/** Throws RateLimitError until an hour after `sentAt`, the time of the oldest message that counts towards a limit. */
export function assertHourElapsed(sentAt: string, now: Date): void {
  const retryAfterMs = Date.parse(sentAt) + HOUR_MS - now.getTime();
  if (retryAfterMs > 0) throw new RateLimitError(retryAfterMs);
}
