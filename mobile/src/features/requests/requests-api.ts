import { listContactRequests, type ContactRequest } from '@aste/domain/api/contact-requests';
import { api, CANCEL_WHEN_STALE, createQueryFn } from '../../api/api.ts';
import { callApi } from '../../api/call-api.ts';
import { updateList, upsertItem } from '../../offline/list-thunks.ts';
import type { AppThunk } from '../../store/thunk.ts';

/** Query options that bring a new answer to an open screen. */
export const WATCH_FOR_REPLIES = { refetchOnFocus: true, pollingInterval: 30_000, skipPollingIfUnfocused: true };

export const { useRequestsSyncQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    requestsSync: build.query<null, string>({
      ...CANCEL_WHEN_STALE,
      providesTags: ['contact_requests'],
      queryFn: createQueryFn(() => async (dispatch) => {
        const { data, error } = await dispatch(callApi(listContactRequests, {}));
        if (error) return { error };
        await dispatch(updateList('contact_requests', () => data.items));
        return { data: null };
      }),
    }),
  }),
});

export function storeRequest(request: ContactRequest): AppThunk<void> {
  return (dispatch) => {
    void dispatch(updateList('contact_requests', (items) => upsertItem(items, request)));
    dispatch(api.util.invalidateTags(['contact_requests']));
  };
}
