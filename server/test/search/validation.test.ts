import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server.ts';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test.each([
  ['filters.price_min', { filters: { price_min: 200_000, price_max: 100_000 } }],
  ['filters.price_max', { filters: { price_max: '100000' } }],
  ['filters.price_max', { filters: { price_max: 1e300 } }],
  ['filters.area_min', { filters: { area_min: -1 } }],
  ['filters.area_min', { filters: { area_min: 90, area_max: 80 } }],
  ['filters.date_from', { filters: { date_from: '2027-03-02', date_to: '2027-03-01' } }],
  ['filters.date_to', { filters: { date_to: '2027-02-31' } }],
  ['filters.date_to', { filters: { date_to: '0000-01-01' } }],
  ['filters.categories.1', { filters: { categories: ['land', 'castle'] } }],
  ['filters.places.0', { filters: { places: [{ level: 'city', name: 'Atlantide' }] } }],
  ['filters.places.0', { filters: { places: [{ level: 'city', name: 'Monza', code: '999999' }] } }],
  ['filters.near.radius_km', { filters: { near: { name: 'Monza', radius_km: 0 } } }],
  ['filters.text', { filters: { text: 'villa\u0000' } }],
  ['filters.max_price', { filters: { max_price: 100_000 } }],
  [
    'polygon',
    {
      polygon: [
        [9, 45],
        [10, 45],
      ],
    },
  ],
  [
    'polygon',
    {
      polygon: [
        [45, 9],
        [45, 10],
        [46, 10],
      ],
    },
  ],
  ['polygon.0', { polygon: [null, [10, 45], [10, 46]] }],
  ['sort', { sort: 'random' }],
  ['page', { page: 0 }],
  ['page', { page: 2, cursor: 'abc' }],
  ['cursor', { cursor: 'not a cursor' }],
  ['body', []],
])('a search is refused naming %s for %j', async (field, body) => {
  const response = await server.send(searchProperties, { body });

  expect(response.body).toMatchObject({ status: 400, code: 'invalid_request', errors: [{ field }] });
});

test.each([[undefined], [[10, 45, 9, 46]], [[9, 45, 10]], [[9, 45, 10, 91]]])(
  'the map refuses the bbox %j',
  async (bbox) => {
    const response = await server.send(getMapPoints, { body: { bbox } });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: expect.stringMatching(/^bbox/) }] });
  },
);

test('a town name that two provinces share is refused, naming both', async () => {
  const filters = { places: [{ level: 'city', name: 'Castro' }] };

  const response = await server.send(searchProperties, { body: { filters } });

  expect(response.body.detail).toContain('Castro (BG)');
  expect(response.body.detail).toContain('Castro (LE)');
});

test('a shape whose edges cross is refused with the redraw message', async () => {
  const response = await server.send(searchProperties, {
    body: {
      polygon: [
        [9, 45],
        [10, 46],
        [10, 45],
        [9, 46],
      ],
    },
  });

  expect(response.body.errors).toEqual([
    { field: 'polygon', code: 'polygon_edges_cross', message: 'Shape edges cross; redraw' },
  ]);
});
