import { QueryStatus, type InfiniteData } from '@reduxjs/toolkit/query';
import { isAccessError } from '../../services/api/apiError';
import type { ApiCache } from '../../services/api/baseApi';
import type { RootState } from '../rootReducer';

const MAX_QUERY_COUNT = 80;
const MAX_QUERY_COUNT_PER_ENDPOINT = 15;
const MAX_PAGE_COUNT = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function truncatePages(data: unknown): unknown {
  return isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
}

/** Returns the bounded part of the cache that is kept for offline reading: the latest responses. */
export function selectPersistedApiCache({ api }: RootState): ApiCache {
  const newestFirst = Object.entries(api.queries).sort(
    ([, a], [, b]) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0),
  );
  const countsByEndpoint = new Map<string | undefined, number>();
  const entries: [string, object][] = [];

  for (const [key, query] of newestFirst) {
    const count = countsByEndpoint.get(query?.endpointName) ?? 0;
    if (
      query?.data !== undefined &&
      !isAccessError(query.error) &&
      count < MAX_QUERY_COUNT_PER_ENDPOINT
    ) {
      countsByEndpoint.set(query.endpointName, count + 1);
      entries.push([
        key,
        {
          ...query,
          status: QueryStatus.fulfilled,
          error: undefined,
          data: truncatePages(query.data),
        },
      ]);
    }
  }

  return {
    ...api,
    queries: Object.fromEntries(entries.slice(0, MAX_QUERY_COUNT)) as ApiCache['queries'],
    mutations: {},
    subscriptions: {},
    provided: { tags: {}, keys: {} },
  };
}
