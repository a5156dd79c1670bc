import type { ResponseOf } from '@aste/domain/api/contract';
import { PAGE_SIZE, type searchProperties } from '@aste/domain/api/search';
import type { PropertySummary } from '@aste/domain/property';
import { findPropertySummaries } from '../catalogue/public-property.ts';
import type { Services } from '../services.ts';
import { countMatches } from './count-matches.ts';
import { encodeCursor } from './cursor.ts';
import { readPageKeys } from './page-keys.ts';
import type { ListQuery, PageKey } from './read-segment.ts';
import type { CacheReader, CacheValue, SearchCache } from './search-cache.ts';

type ListServices = Pick<Services, 'db' | 'pool'>;

interface Page {
  items: PropertySummary[];
  total: number;
  /** Undefined on the last page. */
  lastKey: PageKey | undefined;
}

async function getOrCompute<Value extends CacheValue>(
  reader: CacheReader,
  cacheKey: unknown[],
  compute: () => Promise<Value>,
): Promise<Value> {
  return (await reader.getIfFrequent(cacheKey, compute)) ?? compute();
}

async function readPage({ db, pool }: ListServices, reader: CacheReader, query: ListQuery): Promise<Page> {
  // Every sort and page of a search shares its count.
  const { keys, total } = await readPageKeys(db, query, () =>
    getOrCompute(reader, ['count', query.criteria, query.showPast], () => countMatches(db, query)),
  );
  const propertyIds = keys.slice(0, PAGE_SIZE).map(({ id }) => id);
  return {
    items: await findPropertySummaries(pool, propertyIds),
    total,
    lastKey: keys.length > PAGE_SIZE ? keys[PAGE_SIZE - 1] : undefined,
  };
}

export async function listResults(
  services: ListServices,
  cache: SearchCache,
  query: ListQuery,
): Promise<ResponseOf<typeof searchProperties>> {
  const { asOf, cursor, ...search } = query;
  const reader = cache.createReader(asOf);
  // startedAt differs between users, and affects the page only through asOf.
  const cacheKey = ['page', search, { ...cursor, startedAt: undefined }];
  const { items, total, lastKey } = await getOrCompute(reader, cacheKey, () => readPage(services, reader, query));
  return {
    items,
    next_cursor: lastKey ? encodeCursor({ ...lastKey, sort: query.sort, startedAt: asOf.getTime(), total }) : null,
    total: cursor ? undefined : total,
  };
}
