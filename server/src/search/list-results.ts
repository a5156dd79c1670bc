import { PAGE_SIZE } from '@aste/domain/api/search';
import type { Database } from '../db/database.ts';
import { countMatches } from './count-matches.ts';
import { encodeCursor } from './cursor.ts';
import { readPageKeys } from './page-keys.ts';
import type { ListQuery } from './read-segment.ts';
import type { SearchCache } from './search-cache.ts';

/** Returns the response of searchProperties as JSON text. */
export async function listResults(db: Database, cache: SearchCache, query: ListQuery): Promise<string> {
  const { criteria, showPast, sort, asOf, cursor, offset } = query;
  const { getResult, getSummaries } = cache.createReader(asOf);

  // Every sort and page of a search shares its count.
  const getTotal = (): Promise<number> => getResult(['count', criteria, showPast], () => countMatches(db, query));
  // startedAt differs between users, and affects the page only through asOf.
  const pageCacheKey = ['page', criteria, showPast, sort, offset, { ...cursor, startedAt: undefined }];
  const { keys, total } = await getResult(pageCacheKey, () => readPageKeys(db, query, getTotal));

  const ids = keys.slice(0, PAGE_SIZE).map(({ id }) => id);
  const summaries = await getSummaries(ids);
  const items = ids.flatMap((id) => summaries.get(id) ?? []);
  const lastKey = keys.length > PAGE_SIZE ? keys[PAGE_SIZE - 1] : undefined;
  const nextCursor = lastKey ? encodeCursor({ ...lastKey, sort, startedAt: asOf.getTime(), total }) : null;
  const totalField = cursor ? '' : `,"total":${total}`;
  return `{"items":[${items.join()}],"next_cursor":${JSON.stringify(nextCursor)}${totalField}}`;
}
