import { formatRemainingTime, getCountdown } from '@aste/domain/countdown';
import type { PropertySummary } from '@aste/domain/property';
import { useClock } from '../../clock/use-clock.ts';
import { useTexts } from '../../i18n/texts.ts';
import { lotTexts } from './texts.ts';

type CountdownPhase = 'upcoming' | 'urgent' | 'today' | 'past';

/** Renders the component again only when the phase changes. */
export function useCountdownPhase(eventAt: string, hasTime: boolean): CountdownPhase {
  return useClock((nowMs) => {
    const countdown = getCountdown(eventAt, hasTime, nowMs);
    return countdown.phase === 'upcoming' && countdown.isUrgent ? 'urgent' : countdown.phase;
  });
}

/** Returns "3d 4h" or "hh:mm:ss", or null from `eventAt` on. It can change each second, so use it in a leaf component. */
export function useRemainingTime(eventAt: string): string | null {
  const { language } = useTexts(lotTexts);
  return useClock((nowMs) => {
    const countdown = getCountdown(eventAt, true, nowMs);
    return countdown.phase === 'upcoming' ? formatRemainingTime(countdown.remainingSeconds, language) : null;
  });
}

/** False when no deadline is known. A deadline without a time ends with its day, or when the sale starts. */
export function useAreOffersClosed(lot: PropertySummary): boolean {
  return useClock((nowMs) => {
    if (lot.offer_deadline_at === null) return false;
    const isPast = (eventAt: string, hasTime: boolean) => getCountdown(eventAt, hasTime, nowMs).phase === 'past';
    return isPast(lot.offer_deadline_at, lot.offer_deadline_has_time) || isPast(lot.auction_at, lot.auction_has_time);
  });
}
