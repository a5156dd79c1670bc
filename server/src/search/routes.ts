import { getMapPoints, PAGE_SIZE, searchProperties } from '@aste/domain/api/search';
import { sql } from 'kysely';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { buildCriteria } from './criteria.ts';
import { decodeCursor } from './cursor.ts';
import { listResults } from './list-results.ts';
import { findMapPoints } from './map-points.ts';
import { buildMatchCondition, buildUpcomingCondition } from './match-condition.ts';

export function registerSearchRoutes(api: Api, { db, now }: Pick<Services, 'db' | 'now'>): void {
  api.route({
    ...searchProperties,
    handler(request) {
      const body = request.body ?? {};
      const sort = body.sort ?? 'auction_date';
      const showPast = body.filters?.show_past ?? false;
      const cursor = body.cursor == null ? undefined : decodeCursor(body.cursor, sort);
      return listResults(db, {
        matchCondition: buildMatchCondition(buildCriteria(body)),
        showPast,
        sort,
        // A sale that ends between two pages must not come back among the past ones.
        asOf: showPast && cursor ? new Date(cursor.startedAt) : now(),
        cursor,
        offset: ((body.page ?? 1) - 1) * PAGE_SIZE,
      });
    },
  });

  api.route({
    ...getMapPoints,
    handler({ body }) {
      const matchCondition = buildMatchCondition(buildCriteria(body));
      const condition = body.filters?.show_past
        ? matchCondition
        : sql`${matchCondition} and ${buildUpcomingCondition(now())}`;
      return findMapPoints(db, condition, body.bbox);
    },
  });
}
