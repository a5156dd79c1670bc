import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { api, type Services } from '../api/api.ts';
import { openedLotSlice } from '../features/lot/opened-lot-slice.ts';
import { searchSlice } from '../features/search/search-slice.ts';

export function createStore(services: Services): Store {
  return configureStore({
    reducer: combineSlices(api, searchSlice, openedLotSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse every loaded page on each action.
        immutableCheck: { ignoredPaths: [api.reducerPath] },
        serializableCheck: { ignoredPaths: [api.reducerPath] },
      }).concat(api.middleware),
  });
}
