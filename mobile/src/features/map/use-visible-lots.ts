import type { ResponseOf } from '@aste/domain/api/contract';
import { getMapPoints } from '@aste/domain/api/search';
import type { Search } from '@aste/domain/search';
import { skipToken } from '@reduxjs/toolkit/query/react';
import type { QueryError } from '../../api/api-error.ts';
import { api, buildRequest, CANCEL_WHEN_STALE } from '../../api/api.ts';
import type { Viewport } from './camera.ts';
import { groupLots } from './group-lots.ts';
import type { LotGroup } from './lot-group.ts';

interface VisibleLots {
  groups: LotGroup[];
  total: number;
  isTruncated: boolean;
}

export interface VisibleLotsQuery {
  /** Keeps the previous result during a reload, so that markers do not flicker. */
  lots: VisibleLots | undefined;
  isFetching: boolean;
  error: QueryError | undefined;
  retry: () => void;
}

const { useVisibleLotsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    visibleLots: build.query<VisibleLots, { search: Search; viewport: Viewport }>({
      ...CANCEL_WHEN_STALE,
      query: ({ search, viewport }) => buildRequest(getMapPoints, { body: { ...search, bbox: viewport.bounds } }),
      transformResponse: ({ points, total, truncated }: ResponseOf<typeof getMapPoints>, _meta, { viewport }) => ({
        groups: groupLots(points, viewport.zoom),
        total,
        isTruncated: truncated,
      }),
    }),
  }),
});

export function useVisibleLots(search: Search, viewport: Viewport | undefined): VisibleLotsQuery {
  const query = useVisibleLotsQuery(viewport ? { search, viewport } : skipToken, { refetchOnFocus: true });
  return {
    // After a failure, `data` may belong to another search.
    lots: query.isError ? query.currentData : query.data,
    isFetching: query.isFetching,
    error: query.isError ? query.error : undefined,
    retry: () => void query.refetch(),
  };
}
