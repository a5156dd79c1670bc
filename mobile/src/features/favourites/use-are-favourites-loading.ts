import { skipToken } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import { selectLists } from '../../offline/offline-slice.ts';
import { useFavouritesSyncQuery } from '../../offline/sync-api.ts';
import { selectUserId } from '../../session/session-slice.ts';

/** True until the cache or the server has said which lots are favourites of the signed-in user. */
export function useAreFavouritesLoading(): boolean {
  const { isLoading } = useFavouritesSyncQuery(useSelector(selectUserId) ?? skipToken);
  return useSelector(selectLists).favourites?.synced_at === undefined && isLoading;
}
