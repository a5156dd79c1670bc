import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { api } from '../api/api.ts';
import { costFormSlice } from '../features/costs/cost-form-slice.ts';
import { openedLotSlice } from '../features/lot/opened-lot-slice.ts';
import { searchSlice } from '../features/search/search-slice.ts';
import { offlineSlice } from '../offline/offline-slice.ts';
import { sessionSlice } from '../session/session-slice.ts';
import { restoreAccount } from '../session/session-thunks.ts';
import type { Services } from './thunk.ts';

export function createStore(services: Services): Store {
  const store = configureStore({
    reducer: combineSlices(api, searchSlice, openedLotSlice, costFormSlice, sessionSlice, offlineSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every loaded page on each action.
        immutableCheck: { ignoredPaths: [api.reducerPath, offlineSlice.reducerPath] },
        serializableCheck: { ignoredPaths: [api.reducerPath, offlineSlice.reducerPath] },
      }).concat(api.middleware),
  });
  store.dispatch(restoreAccount());
  return store;
}
