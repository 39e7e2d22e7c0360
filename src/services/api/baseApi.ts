import { createAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import { serializeApiError, type ApiError } from './apiError';
import type { HttpClient } from './httpClient';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  /** In milliseconds, for an endpoint that needs more than the default. */
  timeout?: number;
}

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...config },
  { extra, signal },
) => {
  const { http } = extra as { http: HttpClient };
  try {
    return { data: await http.sendRequest({ ...config, data: body, signal }) };
  } catch (error) {
    return { error: serializeApiError(error) };
  }
};

export type ApiCache = CombinedState<Record<never, never>, never, 'api'>;

export const apiCacheRestored = createAction<ApiCache>('api/cacheRestored');

export const baseApi = createApi({
  baseQuery: sendApiRequest,
  endpoints: () => ({}),
  // Cached responses show at once and offline. Every use refetches them.
  keepUnusedDataFor: 24 * 60 * 60,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: action => (apiCacheRestored.match(action) ? action.payload : undefined),
});
