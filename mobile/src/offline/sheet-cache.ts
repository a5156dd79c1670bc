import type { Property } from '@aste/domain/property';
import type { Cache } from './cache.ts';

const MAX_CACHED_SHEETS = 200;

export type CachedSheet = Property & { synced_at: string };

/** Stores `sheet` as the most recently viewed, and evicts the oldest. Favourites have their own entry, so they stay. */
export async function storeSheet(cache: Cache, sheet: CachedSheet): Promise<void> {
  let evictedIds: string[] = [];
  await cache.update('sheet_index', 'all', (ids = []) => {
    const nextIds = [sheet.id, ...ids.filter((id) => id !== sheet.id)];
    evictedIds = nextIds.splice(MAX_CACHED_SHEETS);
    return nextIds;
  });
  await Promise.all([cache.write('sheet', sheet.id, sheet), ...evictedIds.map((id) => cache.remove('sheet', id))]);
}

/** Returns a function that reads the sheet of a property: the newer of its viewed copy and the user's favourite. */
async function createSheetReader(cache: Cache, userId: string | undefined) {
  const favourites = userId ? await cache.read('favourites', userId) : undefined;
  return async (id: string): Promise<CachedSheet | undefined> => {
    const sheet = await cache.read('sheet', id);
    const favourite = favourites?.items.find(({ property_id }) => property_id === id);
    if (!favourites?.synced_at || !favourite || (sheet && sheet.synced_at > favourites.synced_at)) return sheet;
    return { ...favourite.property, synced_at: favourites.synced_at };
  };
}

export async function findSheet(cache: Cache, id: string, userId?: string): Promise<CachedSheet | undefined> {
  const readSheet = await createSheetReader(cache, userId);
  return readSheet(id);
}

/** Returns the viewed sheets, most recent first. */
export async function listSheets(cache: Cache, userId?: string): Promise<CachedSheet[]> {
  const ids = (await cache.read('sheet_index', 'all')) ?? [];
  const sheets = await Promise.all(ids.map(await createSheetReader(cache, userId)));
  return sheets.filter((sheet) => sheet !== undefined);
}
