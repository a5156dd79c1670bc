import { logOut, refreshSession, type Session } from '@aste/domain/api/auth';
import { sendRequest, type ApiResult } from '../api/send-request.ts';
import { createLock } from '../device/create-lock.ts';
import type { Device } from '../device/device.ts';

/** The access token lives in memory. The refresh token is in secure storage, or in a cookie that scripts cannot read. */
export interface Tokens {
  getAccessToken: (userId: string) => string | undefined;
  save: (session: Session) => Promise<void>;
  /** Concurrent callers share one request. */
  refresh: () => Promise<ApiResult<Session>>;
  /** Ends the session on the server. */
  revoke: () => Promise<ApiResult>;
  clear: () => Promise<void>;
}

export function createTokens(device: Device): Tokens {
  const runExclusive = createLock(device, 'tokens');
  let current: { userId: string; accessToken: string } | undefined;
  let pendingRefresh: Promise<ApiResult<Session>> | undefined;

  async function storeTokens({ account, access_token, refresh_token }: Session) {
    current = { userId: account.id, accessToken: access_token };
    if (refresh_token) await device.refreshTokenStore?.set(refresh_token);
  }

  async function sendRefreshToken(contract: typeof refreshSession | typeof logOut) {
    return sendRequest(device, { contract, body: { refresh_token: await device.refreshTokenStore?.get() } });
  }

  async function rotateTokens() {
    const result = (await sendRefreshToken(refreshSession)) as ApiResult<Session>;
    if (!result.error) await storeTokens(result.data);
    return result;
  }

  return {
    getAccessToken: (userId) => (current?.userId === userId ? current.accessToken : undefined),
    save: (session) => runExclusive(() => storeTokens(session)),
    refresh: () => (pendingRefresh ??= runExclusive(rotateTokens).finally(() => (pendingRefresh = undefined))),
    revoke: () => runExclusive(() => sendRefreshToken(logOut)),
    clear: () =>
      runExclusive(async () => {
        current = undefined;
        await device.refreshTokenStore?.clear();
      }),
  };
}
