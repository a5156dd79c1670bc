import type { ResponseOf } from '@aste/domain/api/contract';
import { PAGE_SIZE, type searchProperties } from '@aste/domain/api/search';
import type { Database } from '../db/database.ts';
import { countMatches } from './count-matches.ts';
import { encodeCursor } from './cursor.ts';
import { readPageKeys } from './page-keys.ts';
import type { ListQuery } from './read-segment.ts';
import type { SearchCache } from './search-cache.ts';

export async function listResults(
  db: Database,
  cache: SearchCache,
  query: ListQuery,
): Promise<ResponseOf<typeof searchProperties>> {
  const { criteria, showPast, sort, asOf, cursor, offset } = query;
  const { getResult, getSummaries } = cache.createReader(asOf);

  // Every sort and page of a search shares its count.
  const getTotal = (): Promise<number> => getResult(['count', criteria, showPast], () => countMatches(db, query));
  // startedAt differs between users, and affects the page only through asOf.
  const pageCacheKey = ['page', criteria, showPast, sort, offset, { ...cursor, startedAt: undefined }];
  const { keys, total } = await getResult(pageCacheKey, () => readPageKeys(db, query, getTotal));

  const lastKey = keys.length > PAGE_SIZE ? keys[PAGE_SIZE - 1] : undefined;
  return {
    items: await getSummaries(keys.slice(0, PAGE_SIZE).map(({ id }) => id)),
    next_cursor: lastKey ? encodeCursor({ ...lastKey, sort, startedAt: asOf.getTime(), total }) : null,
    total: cursor ? undefined : total,
  };
}
