import { expect, test } from 'vitest';
import { buildPlan, getLatestBalanceDay, isOpenForOffers } from '../src/plan.ts';

function getDaysByStep(offer_deadline_at) {
  const plan = buildPlan({ auction_at: '2027-03-18T09:30:00Z', offer_deadline_at });
  return Object.fromEntries(plan.map(({ step, day }) => [step, day]));
}

test('an award on 17 June 2027 puts the latest balance date at 15 October', () => {
  expect(getLatestBalanceDay('2027-06-17T08:30:00Z')).toBe('2027-10-15');
});

test('the plan runs back from the offer deadline and on to the balance', () => {
  expect(getDaysByStep('2027-03-16T12:00:00Z')).toEqual({
    appraisal: '2027-02-12',
    visit: '2027-02-15',
    mortgage: '2027-02-19',
    signature: '2027-03-02',
    deposit: '2027-03-09',
    offer: '2027-03-16',
    auction: '2027-03-18',
    balance: '2027-07-16',
  });
});

test('a deadline with no time keeps its Rome day', () => {
  expect(getDaysByStep('2027-03-15T23:00:00Z').offer).toBe('2027-03-16');
});

test('advice that falls on a Sunday moves back to Friday', () => {
  expect(getDaysByStep('2027-03-15T12:00:00Z').visit).toBe('2027-02-12');
});

test('without a stated deadline only the auction and the balance have a date', () => {
  const datedSteps = Object.entries(getDaysByStep(null)).filter(([, day]) => day !== null);

  expect(datedSteps.map(([step]) => step)).toEqual(['auction', 'balance']);
});

test.each([
  [{ offer_deadline_at: null }, true],
  [{ offer_deadline_at: '2027-03-16T12:00:00Z', offer_deadline_has_time: true }, false],
  [{ offer_deadline_at: '2027-03-15T23:00:00Z', offer_deadline_has_time: false }, true],
  [{ offer_deadline_at: null, status: 'suspended' }, false],
])('on the afternoon of 16 March, a later sale with %o is open for offers: %s', (fields, expected) => {
  const lot = { status: 'scheduled', auction_at: '2027-03-18T09:30:00Z', auction_has_time: true, ...fields };

  expect(isOpenForOffers(lot, Date.parse('2027-03-16T15:00:00Z'))).toBe(expected);
});

test('a deadline with no time on the day of the sale closes when the sale starts', () => {
  const lot = {
    status: 'scheduled',
    auction_at: '2027-03-18T09:30:00Z',
    auction_has_time: true,
    offer_deadline_at: '2027-03-17T23:00:00Z',
    offer_deadline_has_time: false,
  };

  expect(isOpenForOffers(lot, Date.parse(lot.auction_at))).toBe(false);
});
