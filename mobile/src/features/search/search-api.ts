import type { RequestOf, ResponseOf } from '@aste/domain/api/contract';
import { searchProperties } from '@aste/domain/api/search';
import { api, buildRequest, CANCEL_WHEN_STALE } from '../../api/api.ts';

type ResultsPage = ResponseOf<typeof searchProperties>;
export type ResultsQuery = Omit<NonNullable<RequestOf<typeof searchProperties>['body']>, 'cursor' | 'page'>;

export const searchApi = api.injectEndpoints({
  endpoints: (build) => ({
    results: build.infiniteQuery<ResultsPage, ResultsQuery, string | null>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['results'],
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.next_cursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => buildRequest(searchProperties, { body: { ...queryArg, cursor: pageParam } }),
    }),
    resultCount: build.query<number, ResultsQuery>({
      ...CANCEL_WHEN_STALE,
      query: (body) => buildRequest(searchProperties, { body }),
      transformResponse: (page: ResultsPage) => page.total ?? 0,
    }),
  }),
});

export const { useResultCountQuery } = searchApi;
