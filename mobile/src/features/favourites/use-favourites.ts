import type { Favourite } from '@aste/domain/api/favourites';
import type { PropertySummary } from '@aste/domain/property';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { enqueueFavouriteChange } from '../../offline/favourite-queue.ts';
import { selectFavouriteQueue, selectLists, type OfflineState } from '../../offline/offline-slice.ts';
import { useAccount } from '../../session/use-account.ts';
import { useRequestSignIn } from '../../session/use-intent.ts';
import { useAppDispatch } from '../../store/thunk.ts';

export interface FavouriteRow {
  /** The id of `lot`. */
  id: string;
  lot: PropertySummary;
  /** Absent until the server has the heart. */
  favourite?: Favourite;
}

/** The favourites that the server last listed, with the queued changes applied. Newest first. */
const selectRows = createSelector([selectLists, selectFavouriteQueue], ({ favourites }, queue) => {
  const oldestFirst = [...(favourites?.items ?? [])].reverse();
  const rows = new Map<string, FavouriteRow>(
    oldestFirst.map((favourite) => [
      favourite.property_id,
      { id: favourite.property_id, lot: favourite.property, favourite },
    ]),
  );
  for (const { lot, isFavourite } of queue) {
    if (!isFavourite) rows.delete(lot.id);
    else if (!rows.has(lot.id)) rows.set(lot.id, { id: lot.id, lot });
  }
  return { byId: rows, list: [...rows.values()].reverse() };
});

const useOfflineSelector = useSelector.withTypes<{ offline: OfflineState }>();

export function useFavouriteRows(): FavouriteRow[] {
  return useOfflineSelector((state) => selectRows(state).list);
}

export function useFavourite(propertyId: string): Favourite | undefined {
  return useOfflineSelector((state) => selectRows(state).byId.get(propertyId)?.favourite);
}

export function useIsFavourite(propertyId: string): boolean {
  return useOfflineSelector((state) => selectRows(state).byId.has(propertyId));
}

/** Returns the function that sets a heart. A visitor signs in first. */
export function useSetFavourite(): (lot: PropertySummary, isFavourite: boolean) => void {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const requestSignIn = useRequestSignIn();
  return (lot, isFavourite) => {
    if (account) void dispatch(enqueueFavouriteChange({ lot, isFavourite }));
    else requestSignIn({ type: 'favourite', lot });
  };
}
