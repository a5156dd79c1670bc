import { createSqliteStorage } from '../src/native/sqlite-storage.ts';
import { createCache } from '../src/offline/cache.ts';
import { findSheet, storeSheet } from '../src/offline/sheet-cache.ts';

const EARLIER = '2027-02-15T08:00:00.000Z';
const LATER = '2027-02-16T08:00:00.000Z';

function openCache() {
  const db = globalThis.testHost.openDatabase();
  return { db, cache: createCache(createSqliteStorage(db)) };
}

async function viewSheets(cache, ids) {
  for (const id of ids) await storeSheet(cache, { id, synced_at: EARLIER });
}

function createIds(count) {
  return Array.from({ length: count }, (_, index) => `lot-${index}`);
}

function storeFavourite(cache, property) {
  return cache.write('favourites', 'user', { items: [{ property_id: property.id, property }], synced_at: LATER });
}

test('the 201st sheet evicts the least recently viewed', async () => {
  const { db, cache } = openCache();

  await viewSheets(cache, [...createIds(200), 'lot-0', 'new']);

  expect(await findSheet(cache, 'lot-1')).toBeUndefined();
  expect(await findSheet(cache, 'lot-0')).toMatchObject({ id: 'lot-0' });
  expect(db.executeSync("SELECT key FROM cache_entry WHERE key LIKE 'sheet:%'").rows).toHaveLength(200);
});

test('eviction spares a favourite', async () => {
  const { cache } = openCache();
  await storeFavourite(cache, { id: 'favourite' });

  await viewSheets(cache, ['favourite', ...createIds(200)]);

  expect(await findSheet(cache, 'favourite', 'user')).toMatchObject({ id: 'favourite' });
});

test('a favourite that was synced after the last view supplies the sheet', async () => {
  const { cache } = openCache();
  await viewSheets(cache, ['lot']);

  await storeFavourite(cache, { id: 'lot', status: 'withdrawn' });

  expect(await findSheet(cache, 'lot', 'user')).toEqual({ id: 'lot', status: 'withdrawn', synced_at: LATER });
});

test('an entry of another format version reads as missing', async () => {
  const { db, cache } = openCache();
  await viewSheets(cache, ['lot']);

  db.executeSync("UPDATE cache_entry SET value = json_set(value, '$.version', 0)");

  expect(await findSheet(cache, 'lot')).toBeUndefined();
});

test('an entry that the storage refuses stays readable while the app runs', async () => {
  const { db, cache } = openCache();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  db.executeSync('PRAGMA query_only = ON');

  await cache.write('heart_queue', 'user', [{ id: 'change' }]);

  expect(await cache.read('heart_queue', 'user')).toEqual([{ id: 'change' }]);
});
