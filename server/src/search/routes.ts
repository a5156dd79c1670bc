import { getMapPoints, PAGE_SIZE, searchProperties } from '@aste/domain/api/search';
import type { Api } from '../http/api.ts';
import { sendJsonText } from '../http/send-json-text.ts';
import type { Services } from '../services.ts';
import { buildCriteria } from './criteria.ts';
import { decodeCursor } from './cursor.ts';
import { listResults } from './list-results.ts';
import { findMapPoints } from './map-points.ts';
import { createSearchCache, type SearchCache } from './search-cache.ts';

export function registerSearchRoutes(
  api: Api,
  {
    db,
    pool,
    now,
    searchCache = createSearchCache(pool),
  }: Pick<Services, 'db' | 'pool' | 'now'> & { searchCache?: SearchCache },
): void {
  api.route({
    ...searchProperties,
    async handler(request, reply) {
      const body = request.body ?? {};
      const sort = body.sort ?? 'auction_date';
      const showPast = body.filters?.show_past ?? false;
      const cursor = body.cursor == null ? undefined : decodeCursor(body.cursor, sort);
      // A sale that ends between two pages must not come back among the past ones.
      const asOf = showPast && cursor ? new Date(cursor.startedAt) : now();
      const json = await listResults(db, searchCache.createReader(asOf), {
        criteria: buildCriteria(body),
        showPast,
        sort,
        asOf,
        cursor,
        offset: ((body.page ?? 1) - 1) * PAGE_SIZE,
      });
      return sendJsonText(reply, json);
    },
  });

  api.route({
    ...getMapPoints,
    async handler({ body: { bbox, ...search } }, reply) {
      const scope = { criteria: buildCriteria(search), showPast: search.filters?.show_past ?? false, asOf: now() };
      return sendJsonText(reply, await findMapPoints(db, searchCache.createReader(scope.asOf), scope, bbox));
    },
  });
}
