import { getMapPoints, searchProperties } from '@aste/domain/api/search';
import { ITALY_BOUNDS } from '@aste/domain/geometry';
import { expect, test, vi } from 'vitest';
import { createSearchCache, FREQUENT_REQUEST_COUNT } from '../../src/search/search-cache.ts';
import { createTestContext } from '../support/test-context.ts';

const SALE_TIME = '2027-02-15T10:00:00+01:00';

/** Repeats a request until its answer comes from the cache, and returns that answer. */
async function repeatUntilCached(request) {
  for (let count = 0; count < FREQUENT_REQUEST_COUNT; count++) await request();
  return request();
}

async function fetchTotals({ call }) {
  const list = await call(searchProperties);
  const map = await call(getMapPoints, { body: { bbox: ITALY_BOUNDS } });
  return { list: list.total, map: map.total };
}

/** Starts two servers on one database, and fills the cache of `reader`. The 510 lots make the map use cells. */
async function startServerPair() {
  const writer = await createTestContext();
  const reader = await createTestContext({ sharedDatabaseUrl: writer.databaseUrl });
  const [firstLot] = await writer.addLots([{ auction_at: SALE_TIME }, ...Array(509).fill({})]);
  await repeatUntilCached(() => fetchTotals(reader));
  return { writer, reader, firstLot };
}

async function createCacheContext() {
  const { services } = await createTestContext();
  const cache = createSearchCache(services.pool);
  return { getResult: (key, compute) => cache.createReader(services.now()).getResult([key], compute) };
}

test('a lot withdrawn on one server leaves the results of another at once', async () => {
  const { writer, reader, firstLot } = await startServerPair();

  await writer.updateLot(firstLot.id, { status: 'withdrawn' });

  expect(await fetchTotals(reader)).toEqual({ list: 509, map: 509 });
});

test('an answer cached while an import is open ends when the import commits', async () => {
  const { writer, reader } = await startServerPair();

  await writer.addLots([{}], { beforeCommit: () => fetchTotals(reader) });

  expect(await fetchTotals(reader)).toEqual({ list: 511, map: 511 });
});

test('a change that leaves search_entry alone, such as a new photo, shows at once', async () => {
  const { writer, reader, firstLot } = await startServerPair();

  await writer.db
    .updateTable('property')
    .set({ photos: ['/new.webp'] })
    .where('id', '=', firstLot.id)
    .execute();

  const { items } = await reader.call(searchProperties);
  expect(items[0].photos).toEqual(['/new.webp']);
});

test('a cached answer ends at the millisecond when the next sale does', async () => {
  const { reader } = await startServerPair();

  reader.setTime(Date.parse(SALE_TIME) - 1);
  expect(await fetchTotals(reader)).toEqual({ list: 510, map: 510 });
  reader.setTime(SALE_TIME);
  expect(await fetchTotals(reader)).toEqual({ list: 509, map: 509 });
});

test('the cached count of a price range follows a new price at once', async () => {
  const { writer, reader, firstLot } = await startServerPair();
  let priceMax = 1000;
  const countCheapLots = async () =>
    (await reader.call(searchProperties, { body: { filters: { price_max: priceMax++ } } })).total;
  expect(await repeatUntilCached(countCheapLots)).toBe(0);

  await writer.updateLot(firstLot.id, { starting_price_eur: 900 });

  expect(await countCheapLots()).toBe(1);
});

test('a repeated key is computed once', async () => {
  const { getResult } = await createCacheContext();
  const compute = vi.fn(async () => 0);

  expect(await repeatUntilCached(() => getResult('key', compute))).toBe(0);
  expect(compute).toHaveBeenCalledOnce();
});

test('a failed computation is not cached', async () => {
  const { getResult } = await createCacheContext();
  const compute = vi.fn().mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue(7);

  await expect(getResult('key', compute)).rejects.toThrow('Connection lost');
  expect(await getResult('key', compute)).toBe(7);
});

test('the size limit evicts the least recently used value', async () => {
  const { getResult } = await createCacheContext();
  const computeMegabyte = async () => ['x'.repeat(1_000_000)];
  for (let key = 0; key < 20; key++) await getResult(key, computeMegabyte);

  expect(await getResult(0, async () => ['recomputed'])).toEqual(['recomputed']);
});
