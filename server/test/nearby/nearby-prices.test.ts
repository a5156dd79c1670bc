import { getNearbyPrices } from '@aste/domain/api/nearby-prices';
import { expect, test } from 'vitest';
import { createTestContext } from '../support/test-context.ts';

/** Creates whole-ownership apartments at 1,000, 1,100, 1,200… euros per m². */
function createPeers(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({
    right_sold: 'whole',
    area_m2: 100,
    starting_price_eur: 100_000 + index * 10_000,
    ...fields,
  }));
}

async function getComparison(peers, lotFields = {}) {
  const { addLots, call } = await createTestContext();
  const [lot] = await addLots([{ right_sold: 'whole', area_m2: 100, ...lotFields }, ...peers]);
  return (await call(getNearbyPrices, { params: lot })).comparison;
}

test('ten lots in the town give its median', async () => {
  const comparison = await getComparison([...createPeers(10), ...createPeers(3, { city: 'Desio' })]);

  expect(comparison).toMatchObject({ scope: 'city', lot_count: 10, lot_eur_per_m2: 1350, median_eur_per_m2: 1450 });
});

test('a town with nine lots falls back to its province', async () => {
  const peers = [...createPeers(9), ...createPeers(3, { city: 'Desio' }), ...createPeers(3, { city: 'Milano' })];

  expect(await getComparison(peers)).toMatchObject({ scope: 'province', lot_count: 12 });
});

test('nothing is shown under ten lots', async () => {
  expect(await getComparison(createPeers(9))).toBeNull();
});

test('only recent whole-ownership lots of the same kind count, each once', async () => {
  const comparison = await getComparison([
    ...createPeers(9, { earlier_auctions: [{ status: 'deserted', auction_at: '2026-10-15T08:00:00Z' }] }),
    ...createPeers(1, { status: 'sold', auction_at: '2025-02-16T08:00:00Z' }),
    ...createPeers(1, { status: 'sold', auction_at: '2025-02-14T08:00:00Z' }),
    ...createPeers(1, { right_sold: 'share' }),
    ...createPeers(1, { right_sold: null }),
    ...createPeers(1, { subtype: 'garage' }),
    ...createPeers(1, { area_m2: null }),
  ]);

  expect(comparison.lot_count).toBe(10);
});

test('an outlier among equal prices goes into the last bin without stretching the axis', async () => {
  const peers = [...createPeers(30, { starting_price_eur: 100_000 }), ...createPeers(1, { area_m2: 1 })];

  const comparison = await getComparison(peers);

  expect(comparison.axis_max_eur_per_m2).toBeCloseTo(1100);
  expect(comparison.bin_counts.filter(Boolean)).toEqual([30, 1]);
});

test.each([{ right_sold: 'share' }, { area_m2: null }])('a lot with %o is not compared', async (lotFields) => {
  expect(await getComparison(createPeers(10), lotFields)).toBeNull();
});
