import { listCourts } from '@aste/domain/api/catalogue';
import type { ResponseOf } from '@aste/domain/api/contract';
import type { PlaceSuggestion } from '@aste/domain/places/search-places';
import { api, buildRequest } from '../../api/api.ts';
import { NETWORK_ERROR } from '../../api/send-request.ts';

export const MAX_SUGGESTIONS = 6;

export const { useCourtsQuery, usePlaceSuggestionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    courts: build.query<ResponseOf<typeof listCourts>, void>({ query: () => buildRequest(listCourts, {}) }),
    placeSuggestions: build.query<PlaceSuggestion[], string>({
      async queryFn(text) {
        // The search is local. In the browser the place list is a separate chunk, and its download can fail.
        const placeSearch = await import('../search/place-chunk.ts').catch(() => null);
        if (!placeSearch) return { error: NETWORK_ERROR };
        return { data: placeSearch.searchPlaces(text, MAX_SUGGESTIONS) };
      },
    }),
  }),
});
