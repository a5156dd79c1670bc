import type { SerializedError } from '@reduxjs/toolkit';
import type { ApiError } from './send-request.ts';

export type QueryError = ApiError | SerializedError;

export function getErrorStatus(error: QueryError | undefined): number | null | undefined {
  return error && 'status' in error ? error.status : undefined;
}

/** Returns the key of the message for `error` in commonTexts. */
export function getErrorTextKey(error: QueryError): 'unreachable' | 'rateLimited' | 'unexpected' {
  const status = getErrorStatus(error);
  if (status === null) return 'unreachable';
  return status === 429 ? 'rateLimited' : 'unexpected';
}
