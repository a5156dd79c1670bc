import type { Language } from './language.ts';
import type { Auction, AuctionStatus } from './property.ts';
import { getRomeDay } from './rome-time.ts';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
const DAY_UNITS = { it: 'g', en: 'd' };

/** `today` applies only to an event with no stated time, for the whole of its Rome calendar day. */
export type Countdown =
  { phase: 'upcoming'; remainingSeconds: number; isUrgent: boolean } | { phase: 'today' } | { phase: 'past' };

export type SaleCountdown = Countdown | { phase: Exclude<AuctionStatus, 'scheduled'> };

export function getCountdown(eventAt: string, hasTime: boolean, nowMs: number): Countdown {
  const remainingSeconds = Math.ceil((Date.parse(eventAt) - nowMs) / 1000);
  if (remainingSeconds > 0)
    return { phase: 'upcoming', remainingSeconds, isUrgent: remainingSeconds < SECONDS_PER_DAY };
  if (!hasTime && getRomeDay(eventAt) === getRomeDay(nowMs)) return { phase: 'today' };
  return { phase: 'past' };
}

/** A status other than `scheduled` takes precedence over the clock. */
export function getSaleCountdown(
  auction: Pick<Auction, 'status' | 'auction_at' | 'auction_has_time'>,
  nowMs: number,
): SaleCountdown {
  if (auction.status !== 'scheduled') return { phase: auction.status };
  return getCountdown(auction.auction_at, auction.auction_has_time, nowMs);
}

/** Formats a duration as "3d 4h" from 24 hours up, and as "hh:mm:ss" below. */
export function formatRemainingTime(remainingSeconds: number, language: Language): string {
  const days = Math.floor(remainingSeconds / SECONDS_PER_DAY);
  const hours = Math.floor((remainingSeconds % SECONDS_PER_DAY) / SECONDS_PER_HOUR);
  if (days > 0) return `${days}${DAY_UNITS[language]} ${hours}h`;

  const minutes = Math.floor((remainingSeconds % SECONDS_PER_HOUR) / 60);
  return [hours, minutes, remainingSeconds % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
