import { randomUUID } from 'node:crypto';
import { getProperty, listCourts } from '@aste/domain/api/catalogue';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

test('a property shows its latest auction and lists every round, oldest first', async () => {
  const { addLot, call } = await createTestContext();
  const { id } = await addLot({
    auction_at: '2027-06-17T10:30:00+02:00',
    starting_price_eur: 135_000.5,
    earlier_auctions: [{ auction_at: '2027-01-14T10:30:00+01:00', starting_price_eur: 180_000, status: 'deserted' }],
  });

  expect(await call(getProperty, { params: { id } })).toMatchObject({
    auction_at: '2027-06-17T08:30:00.000Z',
    starting_price_eur: 135_000.5,
    status: 'scheduled',
    auctions: [
      { starting_price_eur: 180_000, status: 'deserted' },
      { starting_price_eur: 135_000.5, status: 'scheduled' },
    ],
  });
});

test('the street address is not public', async () => {
  const { addLot, call } = await createTestContext();
  const { id } = await addLot({ address: 'Via dei Tigli 12' });

  expect(JSON.stringify(await call(getProperty, { params: { id } }))).not.toContain('Tigli');
});

test('a deleted lot is not found', async () => {
  const { addLot, send } = await createTestContext();
  const { id } = await addLot({ deleted_at: '2027-02-01T00:00:00Z' });

  expect((await send(getProperty, { params: { id } })).status).toBe(404);
});

test.each([
  ['an unknown', randomUUID(), { status: 404, code: 'not_found' }],
  ['a malformed', '42', { status: 400, errors: [{ field: 'id' }] }],
])('%s id is refused', async (_kind, id, expectedProblem) => {
  const { send } = await createTestContext();

  expect((await send(getProperty, { params: { id } })).body).toMatchObject(expectedProblem);
});

test('each court with a lot, upcoming or past, is listed once', async () => {
  const { addLots, call } = await createTestContext();
  await addLots([
    { court: 'Tribunale di Roma' },
    { court: 'Tribunale di Roma' },
    { court: 'Tribunale di Monza', status: 'sold' },
    {},
  ]);

  expect(await call(listCourts)).toEqual({ items: ['Tribunale di Monza', 'Tribunale di Roma'] });
});
