import { getRomeDay } from '@aste/domain/rome-time';
import { createContext, use, useSyncExternalStore } from 'react';
import type { Clock } from './clock.ts';

const HOUR_MS = 3_600_000;

export const ClockContext = createContext<Clock | null>(null);

/** Runs `selector` on each tick, and renders the component again only when its result changes. */
export function useClock<Value extends string | number | boolean | null>(selector: (nowMs: number) => Value): Value {
  const clock = use(ClockContext);
  if (!clock) throw new Error('useClock requires a ClockContext provider');
  return useSyncExternalStore(clock.subscribe, () => selector(clock.getTime()));
}

/** Returns the current Rome calendar day as YYYY-MM-DD. */
export function useToday(): string {
  // The day changes on the hour, so ticks need no date formatting.
  return getRomeDay(useClock((nowMs) => nowMs - (nowMs % HOUR_MS)));
}
