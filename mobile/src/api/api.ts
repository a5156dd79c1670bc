import type { Contract, RequestOf } from '@aste/domain/api/contract';
import { createApi, type BaseQueryApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppDispatch } from '../store/thunk.ts';
import { sendAuthorizedRequest, type ApiThunk } from './call-api.ts';
import type { ApiError, ApiRequest, ApiResult } from './send-request.ts';

const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { dispatch, signal }) =>
  (dispatch as AppDispatch)(sendAuthorizedRequest(request, signal));

/** Each feature adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery,
  tagTypes: ['account', 'results', 'saved_searches', 'sessions'],
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Endpoint options that drop a result, and abort its request, as soon as no component uses its argument. */
export const CANCEL_WHEN_STALE = { keepUnusedDataFor: 0 };

/** Adapts a thunk creator to the `queryFn` of an endpoint. */
export function createQueryFn<Argument, Data>(
  createThunk: (argument: Argument) => ApiThunk<Data>,
): (argument: Argument, queryApi: BaseQueryApi) => Promise<ApiResult<Data>> {
  return (argument, { dispatch }) => (dispatch as AppDispatch)(createThunk(argument));
}

export function buildRequest<C extends Contract>(contract: C, request: RequestOf<C>): ApiRequest {
  return { contract, ...request };
}
