import { listContactRequests, type ContactRequest } from '@aste/domain/api/contact-requests';
import { api, CANCEL_WHEN_STALE, createQueryFn } from '../../api/api.ts';
import { callApi, type ApiThunk } from '../../api/call-api.ts';
import { reloadList, sendListChange, upsertItem } from '../../offline/list-thunks.ts';

/** Query options that bring a new answer to an open screen. */
export const POLL_FOR_REPLIES = { refetchOnFocus: true, pollingInterval: 30_000, skipPollingIfUnfocused: true };

export const { useRequestsSyncQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    requestsSync: build.query<null, string>({
      ...CANCEL_WHEN_STALE,
      queryFn: createQueryFn(() => reloadList('contact_requests', callApi(listContactRequests, {}))),
    }),
  }),
});

/** Sends a request or a reply with `call`, and stores the conversation that it returns. */
export function sendMessage(call: ApiThunk<ContactRequest>): ApiThunk {
  return sendListChange('contact_requests', call, upsertItem);
}
