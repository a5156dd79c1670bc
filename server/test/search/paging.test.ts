import { searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

/** Sales one minute apart, from 10:00 in Rome on the day of the test clock. */
function buildLots(lotCount) {
  return Array.from({ length: lotCount }, (_, index) => ({
    auction_at: new Date(Date.parse('2027-02-15T10:00:00+01:00') + index * 60_000),
  }));
}

test.each([false, true])(
  'with show_past %s, sales that end between two pages cause no skip or repeat',
  async (showPast) => {
    const { addLots, call, setTime } = await createTestContext();
    const lots = await addLots(buildLots(30));
    const filters = { show_past: showPast };

    const firstPage = await call(searchProperties, { body: { filters } });
    setTime('2027-02-15T10:05:30+01:00');
    const secondPage = await call(searchProperties, { body: { filters, cursor: firstPage.next_cursor } });

    expect([...firstPage.items, ...secondPage.items].map((item) => item.id)).toEqual(lots.map((lot) => lot.id));
  },
);

test('a last page that is exactly full has no next cursor', async () => {
  const { addLots, call } = await createTestContext();
  await addLots(buildLots(20));

  expect(await call(searchProperties)).toMatchObject({ total: 20, next_cursor: null });
});

test('a page read by cursor has no total', async () => {
  const { addLots, call } = await createTestContext();
  await addLots(buildLots(21));
  const { next_cursor: cursor } = await call(searchProperties);

  expect(await call(searchProperties, { body: { cursor } })).not.toHaveProperty('total');
});

test('a cursor is refused under another sort', async () => {
  const { addLots, call, send } = await createTestContext();
  await addLots(buildLots(21));
  const { next_cursor: cursor } = await call(searchProperties);

  const response = await send(searchProperties, { body: { cursor, sort: 'price_asc' } });

  expect(response.body).toMatchObject({ status: 400, errors: [{ field: 'cursor' }] });
});
