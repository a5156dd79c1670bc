import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionSlice } from '../session/session-slice.ts';
import type { FavouriteChange, Lists } from './cache.ts';

/** The connection state, and a copy in memory of the cache entries of the signed-in user. */
export interface OfflineState {
  isOnline: boolean;
  userId?: string;
  lists: Partial<Lists>;
  /** At most one change for each lot, oldest first. */
  favouriteQueue: FavouriteChange[];
  /** The latest heart that the server refused. */
  refusal?: { code: string };
}

const initialState: OfflineState = { isOnline: true, lists: {}, favouriteQueue: [] };

export const offlineSlice = createSlice({
  name: 'offline',
  initialState,
  reducers: {
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    setLists(state, { payload }: PayloadAction<Partial<Lists>>) {
      Object.assign(state.lists, payload);
    },
    setFavouriteQueue(state, { payload }: PayloadAction<FavouriteChange[]>) {
      state.favouriteQueue = payload;
    },
    setRefusal(state, { payload }: PayloadAction<string>) {
      state.refusal = { code: payload };
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionSlice.actions.setAccount, (state, { payload }) =>
      payload?.id === state.userId ? state : { ...initialState, isOnline: state.isOnline, userId: payload?.id },
    ),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectLists: (state) => state.lists,
    selectFavouriteQueue: (state) => state.favouriteQueue,
    selectRefusal: (state) => state.refusal,
  },
});

export const { selectIsOnline, selectLists, selectFavouriteQueue, selectRefusal } = offlineSlice.selectors;
