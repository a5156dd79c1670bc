import { expect, test } from 'vitest';
import { formatRomeDateTime, getRomeDay } from '../src/rome-time.ts';

test.each([
  ['2027-01-17T22:59:59Z', '2027-01-17'],
  ['2027-01-17T23:00:00Z', '2027-01-18'],
  ['2027-06-16T22:00:00Z', '2027-06-17'],
])('%s falls on the Rome day %s', (instant, expectedDay) => {
  expect(getRomeDay(instant)).toBe(expectedDay);
});

test.each([
  [{ language: 'it', style: 'short', hasTime: true, now: '2027-01-08T00:00:00Z' }, '17 giu, 10:30'],
  [{ language: 'it', style: 'short', hasTime: true, now: '2026-12-08T00:00:00Z' }, '17 giu 2027, 10:30'],
  [{ language: 'it', style: 'long', hasTime: false }, 'giovedì 17 giugno 2027'],
  [{ language: 'en', style: 'short', hasTime: true }, '17 Jun 2027, 10:30'],
])('the options %j give %j', (options, expectedText) => {
  expect(formatRomeDateTime('2027-06-17T08:30:00Z', options)).toBe(expectedText);
});
