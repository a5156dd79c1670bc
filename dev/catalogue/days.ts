import { getRomeDay } from '@aste/domain/rome-time';

/** A calendar day in Rome, counted from 1 January 1970. */
export type Day = number;

const MS_PER_DAY = 86_400_000;
const EPOCH_WEEKDAY = 4;
const TUESDAY = 2;
const FRIDAY = 5;

export function getDay(instant: Date | string): Day {
  return Date.parse(getRomeDay(instant)) / MS_PER_DAY;
}

/** Returns Rome wall time as the importer reads it: "2027-03-18 10:30", or "2027-03-18" without `time`. */
export function formatDay(day: Day, time: string | null): string {
  const date = new Date(day * MS_PER_DAY).toISOString().slice(0, 10);
  return time ? `${date} ${time}` : date;
}

export function splitDay(day: Day): { year: number; dayOfYear: number } {
  const year = new Date(day * MS_PER_DAY).getUTCFullYear();
  return { year, dayOfYear: day - Date.UTC(year, 0, 0) / MS_PER_DAY };
}

/** Courts sell from Tuesday to Friday. */
export function isSaleDay(day: Day): boolean {
  const weekday = (day + EPOCH_WEEKDAY) % 7;
  return weekday >= TUESDAY && weekday <= FRIDAY;
}
