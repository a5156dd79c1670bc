import type { Account } from '@aste/domain/api/account';
import type { Session } from '@aste/domain/api/auth';
import type { ApiError } from '../api/send-request.ts';
import type { AppThunk } from '../store/thunk.ts';
import { selectAccount, sessionSlice } from './session-slice.ts';

const ACCOUNT_PREFERENCE_KEY = 'account';

/** Adopts the account that the last run, or another tab, left on the device. It needs no network. */
export function restoreAccount(): AppThunk<void> {
  return (dispatch, getState, { device }) => {
    const json = device.preferences.getItem(ACCOUNT_PREFERENCE_KEY);
    if (json === null || json === JSON.stringify(selectAccount(getState()))) return;
    dispatch(sessionSlice.actions.setAccount(JSON.parse(json) as Account | null));
  };
}

export function storeAccount(account: Account | null): AppThunk<void> {
  return (dispatch, _getState, { device }) => {
    dispatch(sessionSlice.actions.setAccount(account));
    device.preferences.setItem(ACCOUNT_PREFERENCE_KEY, JSON.stringify(account));
    device.tabs?.notify();
  };
}

export function startSession(session: Session): AppThunk {
  return async (dispatch, _getState, { tokens }) => {
    await tokens.save(session);
    dispatch(storeAccount(session.account));
  };
}

/** Removes the account, its tokens and the whole cache from the device. */
export function clearSession(): AppThunk {
  return async (dispatch, _getState, { cache, device, tokens }) => {
    dispatch(storeAccount(null));
    await Promise.all([cache.clear(), tokens.clear()]);
    device.deleteTemporaryFiles?.();
  };
}

/** It needs the server: scripts cannot delete the browser's cookie, which would otherwise stay valid. */
export function signOut(): AppThunk<Promise<ApiError | undefined>> {
  return async (dispatch, _getState, { tokens }) => {
    const { error } = await tokens.revoke();
    if (!error) await dispatch(clearSession());
    return error;
  };
}

/** Clears a session that the server refuses. Only the unsent hearts stay, for the next sign-in of the same user. */
export function expireSession({ id, email }: Account): AppThunk {
  return async (dispatch, _getState, { cache }) => {
    dispatch(sessionSlice.actions.setExpiredEmail(email));
    // Cache operations run in call order, so this reads the queue before it is cleared.
    const [queue] = await Promise.all([cache.read('heart_queue', id), dispatch(clearSession())]);
    if (queue?.length) await cache.write('heart_queue', id, queue);
  };
}
