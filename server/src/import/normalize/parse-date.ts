import { ROME_TIME_ZONE } from '@aste/domain/rome-time';
import { Temporal } from 'temporal-polyfill';
import { memoize } from '../memoize.ts';
import { removeFootnoteMark } from './cell-text.ts';

export interface RomeDate {
  /** YYYY-MM-DD. */
  day: string;
  /** ISO 8601 in UTC. The start of the Rome day when `hasTime` is false. */
  instant: string;
  hasTime: boolean;
}

const MONTH_NAMES = [
  'gennaio january',
  'febbraio february',
  'marzo march',
  'aprile april',
  'maggio may',
  'giugno june',
  'luglio july',
  'agosto august',
  'settembre september',
  'ottobre october',
  'novembre november',
  'dicembre december',
].map((names) => names.split(' '));

const LEADING_WORDS =
  /^'?(entro )?(il )?((lun|mar(?!z|ch|\.? \d{1,2},? \d{4})|mer|gio|ven|sab|dom|mon|tue|wed|thu|fri|sat|sun)[a-zì']*\.?,? )?/;
/** A closing full stop, "e seguenti" or a weekday. */
const TRAILING_WORDS = /( e (seguenti|segg?|ss)| \((lun|mar|mer|gio|ven|sab|dom)[a-zì']*\))?\.?$/;
const TIME_BEFORE_DATE = /^(?:(?:alle|le) )?(ore [\d:.,]+) del (?:giorno )?(.+)/;
/** Outside ISO 8601, "10:30-12:00" is a period rather than a time with an offset. */
const END_TIME = /(?<=^(?!\d{4}).* \d\d?[:.]\d\d(?::\d\d)?) ?[-–] ?\d{1,2}[:.]\d\d$/;
const DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)/,
  /^(?<day>\d{1,2}) ?[-/. ] ?(?<month>\d{1,2}) ?[-/. ] ?(?<year>\d{4}|\d{2}(?![:.]\d))(?!\d)/,
  /^(?<day>\d{1,2})(?:[°º]|st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,9})[-/., ]*(?<year>\d{4}|\d{2}(?![:.]\d))(?!\d)/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?,? (?<year>\d{4})(?!\d)/,
  /^(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})(?!\d)/,
];
const TIME_PATTERN =
  /^[-–,t( ]*(?:(?:alle|dalle|entro le|at) )?(?:(?:ore|h)[.:]? ?)?(?<hour>\d{1,2})(?:[:.,h](?<minute>\d{2})(?:[:.](?<second>\d{2})(?<fraction>\.\d+)?)?)? ?(?<meridiem>[ap]\.?m\.?)? ?(?:(?<offset>z|utc|gmt|\+\d{2}(?::?\d{2})?|(?<=:\d\d:[\d.]+)-\d{2}:?\d{2})|ces?t|(?:- |alle (?:ore )?)\d{1,2}[:.]\d{2})?\)?$/;
const SERIAL_DATE = /^[3-6]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = Temporal.PlainDateTime.from('1899-12-30');
const MINUTES_PER_DAY = 1440;

function parseMonth(text: string): number {
  return Number(text) || MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(text))) + 1;
}

function simplifyDateText(text: string): string {
  return removeFootnoteMark(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(LEADING_WORDS, '')
    .replace(TRAILING_WORDS, '')
    .replace(TIME_BEFORE_DATE, '$2 $1')
    .replace(END_TIME, '');
}

/** Throws a RangeError for a day or time that does not exist. */
function parseDateTime(text: string): { wallTime: Temporal.PlainDateTime; offset?: string } | null {
  if (SERIAL_DATE.test(text)) {
    return { wallTime: SERIAL_EPOCH.add({ minutes: Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY) }) };
  }
  const dateMatch = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const time = dateMatch && TIME_PATTERN.exec(text.slice(dateMatch[0].length) || '0')?.groups;
  if (!time) return null;
  const { year = '', month = '', day } = dateMatch.groups ?? {};
  const hour = time.meridiem ? (Number(time.hour) % 12) + (time.meridiem.startsWith('p') ? 12 : 0) : Number(time.hour);
  const fields = {
    year: Number(year.padStart(4, '20')),
    month: parseMonth(month),
    day: Number(day),
    hour,
    minute: Number(time.minute ?? 0),
    second: Number(time.second ?? 0),
    millisecond: Number((time.fraction ?? '.').slice(1, 4).padEnd(3, '0')),
  };
  return {
    wallTime: Temporal.PlainDateTime.from(fields, { overflow: 'reject' }),
    offset: time.offset?.replace(/^[a-z]+$/, 'UTC'),
  };
}

/** Parses a date in figures or words, day first, with an optional time. A time with no offset is Rome's. */
export const parseDate = memoize((text): RomeDate | null => {
  try {
    const parsed = parseDateTime(simplifyDateText(text));
    if (!parsed) return null;
    // No sale starts at midnight: it is how programs write a day with no time, in whatever zone they run.
    const timeZone = parsed.wallTime.toPlainTime().equals('00:00') ? ROME_TIME_ZONE : (parsed.offset ?? ROME_TIME_ZONE);
    const romeTime = parsed.wallTime.toZonedDateTime(timeZone).withTimeZone(ROME_TIME_ZONE);
    return {
      day: romeTime.toPlainDate().toString(),
      instant: new Date(romeTime.epochMilliseconds).toISOString(),
      hasTime: romeTime.hour + romeTime.minute + romeTime.second > 0,
    };
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
});

/** Returns `date` at the time in `timeText`, or null if that is not a time. */
export function addTime(date: RomeDate, timeText: string): RomeDate | null {
  if (!/^0[.,]\d+$/.test(timeText)) return parseDate(`${date.day} ${timeText}`);
  // An unformatted spreadsheet time is a fraction of a day.
  const minutes = Math.round(Number(timeText.replace(',', '.')) * MINUTES_PER_DAY);
  return parseDate(`${date.day} ${SERIAL_EPOCH.add({ minutes }).toPlainTime().toString()}`);
}
