import { getProperty } from '@aste/domain/api/catalogue';
import type { Property } from '@aste/domain/property';
import { api, createQueryFn } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import { NETWORK_ERROR, type ApiResult } from '../../api/send-request.ts';
import { selectIsOnline } from '../../offline/offline-slice.ts';
import { findSheet, storeSheet } from '../../offline/sheet-cache.ts';
import { selectUserId } from '../../session/session-slice.ts';
import type { AppThunk } from '../../store/thunk.ts';

/** `synced_at` marks a copy from the offline cache. */
type LoadedProperty = Property & { synced_at?: string };

function loadProperty(id: string): AppThunk<Promise<ApiResult<LoadedProperty>>> {
  return async (dispatch, getState, { cache, clock }) => {
    const { data, error } = selectIsOnline(getState())
      ? await dispatch(callApi(getProperty, { params: { id } }))
      : { data: undefined, error: NETWORK_ERROR };
    if (!error) {
      void storeSheet(cache, { ...data, synced_at: new Date(clock.getTime()).toISOString() });
      return { data };
    }
    if (error.problem?.status === 404) {
      void cache.remove('sheet', id);
      return { error };
    }
    const sheet = await findSheet(cache, id, selectUserId(getState()));
    return sheet ? { data: sheet } : { error };
  };
}

export const { usePropertyQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    property: build.query<LoadedProperty, string>({ queryFn: createQueryFn(loadProperty) }),
  }),
});
