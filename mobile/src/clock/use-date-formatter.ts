import { formatRomeDateTime } from '@aste/domain/rome-time';
import { commonTexts } from '../i18n/common-texts.ts';
import { useTexts } from '../i18n/texts.ts';
import { useToday } from './use-clock.ts';

/** Returns a function that formats an instant in Rome time, without the year when it is the current one. */
export function useDateFormatter(style: 'short' | 'long' = 'short'): (instant: string, hasTime: boolean) => string {
  const { language } = useTexts(commonTexts);
  const today = useToday();
  return (instant, hasTime) => formatRomeDateTime(instant, { language, style, hasTime, now: today });
}
