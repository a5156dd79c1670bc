import { expect, test } from 'vitest';
import { formatRemainingTime, getCountdown, getSaleCountdown } from '../src/countdown.ts';

const SALE_AT = '2027-06-17T10:30:00+02:00';

test.each([
  ['2027-06-16T10:30:00+02:00', { phase: 'upcoming', remainingSeconds: 86_400, isUrgent: false }],
  ['2027-06-16T10:30:01+02:00', { phase: 'upcoming', remainingSeconds: 86_399, isUrgent: true }],
  ['2027-06-17T10:29:59.900+02:00', { phase: 'upcoming', remainingSeconds: 1, isUrgent: true }],
  ['2027-06-17T10:30:00+02:00', { phase: 'past' }],
])('at %s the countdown to a timed sale is %j', (now, expectedCountdown) => {
  expect(getCountdown(SALE_AT, true, Date.parse(now))).toEqual(expectedCountdown);
});

test.each([
  ['2027-10-30T23:59:59+02:00', 'upcoming'],
  ['2027-10-31T00:00:00+02:00', 'today'],
  ['2027-10-31T23:59:59+01:00', 'today'],
  ['2027-11-01T00:00:00+01:00', 'past'],
])('at %s a sale with no time on a 25-hour day is %s', (now, expectedPhase) => {
  expect(getCountdown('2027-10-31T00:00:00+02:00', false, Date.parse(now)).phase).toBe(expectedPhase);
});

test('a withdrawn sale stays withdrawn after its date', () => {
  const auction = { status: 'withdrawn', auction_at: SALE_AT, auction_has_time: true };

  expect(getSaleCountdown(auction, Date.parse('2027-07-01T00:00:00Z'))).toEqual({ phase: 'withdrawn' });
});

test.each([
  [3 * 86_400 + 4 * 3600 + 3599, 'en', '3d 4h'],
  [86_400, 'it', '1g 0h'],
  [86_399, 'it', '23:59:59'],
  [5, 'en', '00:00:05'],
])('%d seconds in %s read %j', (seconds, language, expectedText) => {
  expect(formatRemainingTime(seconds, language)).toBe(expectedText);
});
