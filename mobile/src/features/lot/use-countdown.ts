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

export function useAreOffersClosed({ offer_deadline_at, offer_deadline_has_time }: PropertySummary): boolean {
  return useClock(
    (nowMs) =>
      offer_deadline_at !== null && getCountdown(offer_deadline_at, offer_deadline_has_time, nowMs).phase === 'past',
  );
}
