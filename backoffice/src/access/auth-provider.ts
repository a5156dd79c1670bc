import type { RequestOf } from '@aste/domain/api/contract';
import { getProfile, logInStaff, logOutStaff } from '@aste/domain/api/staff/auth';
import type { AuthProvider } from 'react-admin';
import { callApi, hasErrorCode } from '../api/call-api.ts';

export type Credentials = RequestOf<typeof logInStaff>['body'];

/** Rejects only for a missing session, so that a network error signs nobody out. */
function checkError(error: unknown): Promise<void> {
  if (!hasErrorCode(error, 'unauthenticated')) return Promise.resolve();
  // react-admin shows the message as a notification unless it is false.
  return Promise.reject(Object.assign(new Error(), { message: false }));
}

export const authProvider: AuthProvider = {
  login: (body: Credentials) => callApi(logInStaff, { body }),
  logout: () => callApi(logOutStaff, {}),
  checkAuth: () => callApi(getProfile, {}).then(() => undefined, checkError),
  checkError,
};
