import type { Database } from '../db/database.ts';
import { countMatches } from './count-matches.ts';
import { getPlaceColumn } from './match-condition.ts';
import { countFromPriceHistogram } from './price-histogram.ts';
import { readSegment, type ListQuery, type PageKey } from './read-segment.ts';
import type { CacheReader } from './search-cache.ts';
import { countFromTownCounts } from './town-counts.ts';

/** Up to this many matches, sorting them all is cheaper than scanning the sort key's index for a page of them. */
const MAX_SORTED_MATCH_COUNT = 500;

/** `keys` has more items than the query's limit if another page follows. */
export interface CountedKeys {
  keys: PageKey[];
  total: number;
}

/** Counting the matches of words, an area or provinces reads the same rows as sorting them, so one query does both. */
function canCountWhileSorting({ criteria, showPast, offset }: ListQuery): boolean {
  if (showPast || offset > 0) return false;
  const hasOnlyProvinces = criteria.place_codes?.every((code) => getPlaceColumn(code) === 'province');
  return hasOnlyProvinces || criteria.words !== undefined || criteria.west !== undefined;
}

export async function readPageKeys(db: Database, cache: CacheReader, query: ListQuery): Promise<CountedKeys> {
  let total =
    query.cursor?.total ??
    (await countFromPriceHistogram(db, cache, query)) ??
    (await countFromTownCounts(db, cache, query));
  if (total === undefined && canCountWhileSorting(query)) {
    const { keys, matchCount = 0 } = await readSegment(db, query, 'upcoming', { shouldSortAll: true });
    return { keys, total: matchCount };
  }

  // Every sort and page of a search shares its count.
  total ??= await cache.getResult(['count', query.criteria, query.showPast], () => countMatches(db, query));
  if (query.offset >= total) return { keys: [], total };
  // The planner overestimates filters that rarely hold together, and would scan a whole index for their few matches.
  const plan = { shouldSortAll: total <= MAX_SORTED_MATCH_COUNT };

  const keys = query.cursor?.segment === 'past' ? [] : (await readSegment(db, query, 'upcoming', plan)).keys;
  if (!query.showPast || keys.length > query.limit) return { keys, total };

  const skipsAllUpcoming = query.offset > 0 && keys.length === 0;
  const offset = skipsAllUpcoming
    ? Math.max(0, query.offset - (await countMatches(db, { ...query, showPast: false })))
    : 0;
  const past = await readSegment(db, { ...query, offset }, 'past', plan);
  return { keys: [...keys, ...past.keys], total };
}
