import { PAGE_SIZE } from '@aste/domain/api/search';
import type { Database } from '../db/database.ts';
import { encodeCursor } from './cursor.ts';
import { readPageKeys, type CountedKeys } from './page-keys.ts';
import type { ListQuery } from './read-segment.ts';
import type { CacheReader } from './search-cache.ts';

/** Numbered pages are read ten at a time, since skipping the earlier rows costs far more than reading them. */
const NUMBERED_BLOCK_SIZE = 10 * PAGE_SIZE;

type PageQuery = Omit<ListQuery, 'limit'>;

/** Returns the keys from the query's position on. They are more than PAGE_SIZE if another page follows. */
async function getPageKeys(db: Database, cache: CacheReader, query: PageQuery): Promise<CountedKeys> {
  const { criteria, showPast, sort, cursor } = query;
  const limit = query.offset === 0 ? PAGE_SIZE : NUMBERED_BLOCK_SIZE;
  const offset = query.offset - (query.offset % limit);

  // startedAt differs between users, and affects the page only through asOf.
  const cacheKey = ['keys', criteria, showPast, sort, offset, limit, { ...cursor, startedAt: undefined }];
  const { keys, total } = await cache.getResult(cacheKey, () => readPageKeys(db, cache, { ...query, offset, limit }));
  return { keys: keys.slice(query.offset - offset), total };
}

/** Returns the response of searchProperties as JSON text. */
export async function listResults(db: Database, cache: CacheReader, query: PageQuery): Promise<string> {
  const { sort, asOf, cursor } = query;
  const { keys, total } = await getPageKeys(db, cache, query);
  const ids = keys.slice(0, PAGE_SIZE).map(({ id }) => id);
  const summaries = await cache.getSummaries(ids);

  const items = ids.flatMap((id) => summaries.get(id) ?? []);
  const lastKey = keys.length > PAGE_SIZE ? keys[PAGE_SIZE - 1] : undefined;
  const nextCursor = lastKey ? encodeCursor({ ...lastKey, sort, startedAt: asOf.getTime(), total }) : null;
  const totalField = cursor ? '' : `,"total":${total}`;
  return `{"items":[${items.join()}],"next_cursor":${JSON.stringify(nextCursor)}${totalField}}`;
}
