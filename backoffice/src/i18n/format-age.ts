import type { Language } from '@aste/domain/language';

/** Formats the time since `instant`, such as "3 ore fa". */
export function formatAge(instant: string, language: Language): string {
  const format = new Intl.RelativeTimeFormat(language);
  const minutes = Math.max(1, Math.floor((Date.now() - Date.parse(instant)) / 60_000));
  if (minutes < 60) return format.format(-minutes, 'minute');
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? format.format(-hours, 'hour') : format.format(-Math.floor(hours / 24), 'day');
}
