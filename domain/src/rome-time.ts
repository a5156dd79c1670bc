import type { Language } from './language.ts';

export const ROME_TIME_ZONE = 'Europe/Rome';
const DAY_MS = 86_400_000;

// Only format() is used: Hermes on iOS has no reliable formatToParts().
function createFormats(options: Intl.DateTimeFormatOptions): Record<Language, Intl.DateTimeFormat> {
  return {
    it: new Intl.DateTimeFormat('it-IT', { ...options, timeZone: ROME_TIME_ZONE }),
    en: new Intl.DateTimeFormat('en-GB', { ...options, timeZone: ROME_TIME_ZONE }),
  };
}

const timeFormats = createFormats({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
const numericDateFormats = createFormats({ day: '2-digit', month: '2-digit', year: 'numeric' });

const SHORT_DATE = { day: 'numeric', month: 'short' } as const;
const LONG_DATE = { weekday: 'long', day: 'numeric', month: 'long' } as const;
const dateFormats = {
  short: { withoutYear: createFormats(SHORT_DATE), withYear: createFormats({ ...SHORT_DATE, year: 'numeric' }) },
  long: { withoutYear: createFormats(LONG_DATE), withYear: createFormats({ ...LONG_DATE, year: 'numeric' }) },
};

/** An ISO 8601 timestamp, milliseconds since the epoch, or a Date. */
type Instant = string | number | Date;

/** Returns the Rome calendar day of `instant` as YYYY-MM-DD. */
export function getRomeDay(instant: Instant): string {
  return numericDateFormats.en.format(new Date(instant)).split('/').reverse().join('-');
}

export function addDays(day: string, dayCount: number): string {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(firstDay: string, secondDay: string): number {
  return (Date.parse(secondDay) - Date.parse(firstDay)) / DAY_MS;
}

export function formatRomeTime(instant: Instant, language: Language): string {
  return timeFormats[language].format(new Date(instant));
}

interface DateTimeOptions {
  language: Language;
  style: 'short' | 'long';
  hasTime: boolean;
  /** When given, the year is omitted if it is the year of this instant. */
  now?: Instant;
}

/** Formats `instant` in Rome time, for example "18 mar, 10:30" or "giovedì 18 marzo 2027". */
export function formatRomeDateTime(instant: Instant, { language, style, hasTime, now }: DateTimeOptions): string {
  const date = new Date(instant);
  const isCurrentYear = now !== undefined && getRomeDay(now).slice(0, 4) === getRomeDay(date).slice(0, 4);
  const dateText = dateFormats[style][isCurrentYear ? 'withoutYear' : 'withYear'][language].format(date);
  return hasTime ? `${dateText}, ${formatRomeTime(date, language)}` : dateText;
}
