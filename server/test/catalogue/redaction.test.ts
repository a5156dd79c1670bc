import { getProperty } from '@aste/domain/api/catalogue';
import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { expect, test } from 'vitest';
import { refreshStaleSearchEntries } from '../../src/catalogue/publish.ts';
import { createTestContext } from '../support/test-context.ts';

/** Adds a lot whose sale is on 1 March 2027, then moves the clock to `instant` and runs the hourly refresh. */
async function createContextAt(instant, lotOverrides = {}) {
  const context = await createTestContext();
  const { id } = await context.addLot({
    auction_at: '2027-03-01T10:00:00+01:00',
    description: 'Mansarda con lucernario.',
    photos: ['https://photos.example/1.jpg'],
    documents: [{ kind: 'appraisal', url: 'https://documents.example/1.pdf' }],
    lng: 9.3,
    lat: 45.6,
    ...lotOverrides,
  });
  context.setTime(instant);
  await refreshStaleSearchEntries(context.services);
  return { ...context, params: { id } };
}

test('a lot keeps its details for three months after its sale', async () => {
  const { call, params } = await createContextAt('2027-05-31T12:00:00Z');

  expect(await call(getProperty, { params })).toMatchObject({
    is_redacted: false,
    description: 'Mansarda con lucernario.',
    position: 'exact',
  });
});

test('three months after its sale a lot keeps only its facts and prices', async () => {
  const { call, params } = await createContextAt('2027-06-02T00:00:00Z');

  expect(await call(getProperty, { params })).toMatchObject({
    is_redacted: true,
    description: null,
    photos: [],
    documents: [],
    auctions: [{ documents: [] }],
    position: 'town',
    lng: expect.closeTo(9.27, 2),
    starting_price_eur: 135_000,
  });
});

test('the three months of a withdrawn lot run from its withdrawal', async () => {
  const { call, params } = await createContextAt('2027-05-16T00:00:00Z', { status: 'withdrawn' });

  expect(await call(getProperty, { params })).toMatchObject({ is_redacted: true });
});

test('a redacted description cannot be probed by word search', async () => {
  const { call } = await createContextAt('2027-06-02T00:00:00Z');

  const { total } = await call(searchProperties, { body: { filters: { show_past: true, text: 'lucernario' } } });

  expect(total).toBe(0);
});

test('a redacted position cannot be probed on the map', async () => {
  const { call } = await createContextAt('2027-06-02T00:00:00Z');

  const { total } = await call(getMapPoints, {
    body: { filters: { show_past: true }, bbox: [9.29, 45.59, 9.31, 45.61] },
  });

  expect(total).toBe(0);
});
