import type { Contract, RequestOf, ResponseOf } from '@aste/domain/api/contract';
import { selectAccount, selectUserId } from '../session/session-slice.ts';
import { expireSession, restoreAccount } from '../session/session-thunks.ts';
import type { AppThunk } from '../store/thunk.ts';
import { sendRequest, SIGNED_OUT_ERROR, type ApiRequest, type ApiResult } from './send-request.ts';

export type ApiThunk<Data = unknown> = AppThunk<Promise<ApiResult<Data>>>;

const UNAUTHENTICATED: ApiResult = { error: SIGNED_OUT_ERROR };

/**
 * Sends `request`, with the access token where its contract needs one. A 401 triggers one refresh and one retry. Only a
 * refused refresh ends the session; a network error never does.
 */
export function sendAuthorizedRequest(request: ApiRequest, signal?: AbortSignal): ApiThunk {
  return async (dispatch, getState, { device, tokens }) => {
    if (request.contract.config?.access !== 'user') return sendRequest(device, request, { signal });
    const account = selectAccount(getState());
    if (!account) return UNAUTHENTICATED;

    const isSameUser = () => selectUserId(getState()) === account.id;
    const sendWithToken = async () => {
      const accessToken = tokens.getAccessToken(account.id);
      const result = accessToken ? await sendRequest(device, request, { signal, accessToken }) : UNAUTHENTICATED;
      // A response that arrives after a sign-out must not reach the cache, or the next user.
      return isSameUser() ? result : UNAUTHENTICATED;
    };

    const result = await sendWithToken();
    if (result.error?.status !== 401 || !isSameUser()) return result;

    const refreshed = await tokens.refresh();
    // Another tab may have changed the user meanwhile.
    dispatch(restoreAccount());
    if (!isSameUser()) return UNAUTHENTICATED;
    if (refreshed.data?.account.id === account.id) return sendWithToken();
    if (refreshed.error && refreshed.error.problem?.code !== 'invalid_refresh_token') return refreshed;
    await dispatch(expireSession(account));
    return UNAUTHENTICATED;
  };
}

/** A typed call whose result no component subscribes to. */
export function callApi<C extends Contract>(contract: C, request: RequestOf<C>): ApiThunk<ResponseOf<C>> {
  return sendAuthorizedRequest({ contract, ...request }) as ApiThunk<ResponseOf<C>>;
}
