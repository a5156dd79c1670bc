import type { Contract, RequestOf } from '@aste/domain/api/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Clock } from '../clock/clock.ts';
import type { Device } from '../device/device.ts';
import { sendRequest, type ApiError, type ApiRequest } from './send-request.ts';

/** The `extra` argument of thunks and endpoints. */
export interface Services {
  device: Device;
  clock: Clock;
}

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra, signal }) =>
  sendRequest((extra as Services).device, request, signal);

/** Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({ baseQuery, endpoints: () => ({}) });

/** Endpoint options that drop a result, and abort its request, as soon as no component uses its argument. */
export const CANCEL_WHEN_STALE = { keepUnusedDataFor: 0 };

export function buildRequest<C extends Contract>(contract: C, request: RequestOf<C>): ApiRequest {
  return { contract, ...request };
}
