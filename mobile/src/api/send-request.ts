import { buildPath, type Contract } from '@aste/domain/api/contract';
import { problemSchema, type Problem } from '@aste/domain/api/problem';
import { createFetch } from 'ofetch';
import type { Device } from '../device/device.ts';

const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  contract: Contract;
  params?: unknown;
  body?: unknown;
}

export interface ApiError {
  /** Null when no response arrived: a network failure or a timeout. */
  status: number | null;
  problem: Problem | null;
}

export const NETWORK_ERROR: ApiError = { status: null, problem: null };
/** The user who started the call is not signed in, or no longer is. */
export const SIGNED_OUT_ERROR: ApiError = { status: 401, problem: null };

export type ApiResult<Data = unknown> = { data: Data; error?: undefined } | { data?: undefined; error: ApiError };

/** Sends one request, with no retry. */
export async function sendRequest(
  { apiUrl, fetch }: Pick<Device, 'apiUrl' | 'fetch'>,
  { contract, params, body }: ApiRequest,
  { signal, accessToken }: { signal?: AbortSignal; accessToken?: string } = {},
): Promise<ApiResult> {
  // ofetch ignores its `timeout` option when it gets a signal, and does not apply it to a stalled body.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', () => controller.abort());
  try {
    const response = await createFetch({ fetch }).raw<unknown>(apiUrl + buildPath(contract, params), {
      method: contract.method,
      headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      body: body as Record<string, unknown> | undefined,
      signal: controller.signal,
      retry: 0,
      ignoreResponseError: true,
    });
    // A captive portal answers 200 with an HTML page.
    const isHtml = response.headers.get('content-type')?.includes('text/html');
    if (response.ok && !isHtml) return { data: response._data ?? null };
    return { error: { status: response.status, problem: problemSchema.safeParse(response._data).data ?? null } };
  } catch {
    return { error: NETWORK_ERROR };
  } finally {
    clearTimeout(timer);
  }
}
