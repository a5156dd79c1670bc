import { getAccount } from '@aste/domain/api/account';
import { listFavourites } from '@aste/domain/api/favourites';
import { listSavedSearches } from '@aste/domain/api/saved-searches';
import { api, CANCEL_WHEN_STALE, createQueryFn } from '../api/api.ts';
import { callApi } from '../api/call-api.ts';
import { storeAccount } from '../session/session-thunks.ts';
import { runAfterFavouriteQueue } from './favourite-queue.ts';
import { reloadList } from './list-thunks.ts';

/** These queries take the user's id and refresh the copy on the device. Screens read that copy, and only a status here. */
export const { useAccountSyncQuery, useFavouritesSyncQuery, useSavedSearchesSyncQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    accountSync: build.query<null, string>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['account'],
      queryFn: createQueryFn(() => async (dispatch) => {
        const { data, error } = await dispatch(callApi(getAccount, {}));
        if (error) return { error };
        dispatch(storeAccount(data));
        return { data: null };
      }),
    }),
    favouritesSync: build.query<null, string>({
      ...CANCEL_WHEN_STALE,
      queryFn: createQueryFn(() => runAfterFavouriteQueue(reloadList('favourites', callApi(listFavourites, {})))),
    }),
    savedSearchesSync: build.query<null, string>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['saved_searches'],
      queryFn: createQueryFn(() => reloadList('saved_searches', callApi(listSavedSearches, {}))),
    }),
  }),
});
