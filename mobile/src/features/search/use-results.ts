import type { PropertySummary } from '@aste/domain/property';
import { useMemo } from 'react';
import type { QueryError } from '../../api/api-error.ts';
import { searchApi, type ResultsQuery } from './search-api.ts';

export interface Results {
  items: PropertySummary[];
  /** Undefined until the first page arrives. */
  total: number | undefined;
  /** The failure of the latest request: the first page, a later page or a refresh. */
  error: QueryError | undefined;
  isNextPageError: boolean;
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadMore: () => void;
  refresh: () => void;
  retry: () => void;
}

export function useResults(resultsQuery: ResultsQuery): Results {
  // A reload keeps only the first page, so a reconnection must not reload a list that the user is reading.
  const isEmpty = !searchApi.endpoints.results.useInfiniteQueryState(resultsQuery).currentData;
  const query = searchApi.useResultsInfiniteQuery(resultsQuery, { refetchOnReconnect: isEmpty });
  const pages = query.currentData?.pages;
  const items = useMemo(() => {
    // A lot whose sort key changes between two requests can be on both pages.
    const lots = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(lots.map((lot) => [lot.id, lot])).values()];
  }, [pages]);

  return {
    items,
    total: pages?.[0]?.total,
    error: query.isError ? query.error : undefined,
    isNextPageError: query.isFetchNextPageError,
    hasNextPage: query.hasNextPage,
    isRefreshing: pages !== undefined && query.isFetching && !query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) void query.fetchNextPage();
    },
    refresh: () => void query.refetch(),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
