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

/** Returns the newer of the viewed sheet and the user's favourite, for the property `id`. */
export async function findSheet(
  cache: Cache,
  id: string,
  userId: string | undefined,
): Promise<CachedSheet | undefined> {
  const sheet = await cache.read('sheet', id);
  const favourites = userId ? await cache.read('favourites', userId) : undefined;
  const favourite = favourites?.items.find(({ property_id }) => property_id === id);
  if (!favourites || !favourite || (sheet && sheet.synced_at > favourites.synced_at)) return sheet;
  return { ...favourite.property, synced_at: favourites.synced_at };
}
