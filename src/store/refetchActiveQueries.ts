import { api } from '../services/api/generated/endpoints';
import type { AppThunk } from './store';

interface QueryEndpoint {
  initiate(arg: unknown, options: object): AppThunk<unknown>;
}

/**
 * Refetches each query that has a subscriber. RTK Query's refetchOnReconnect would also delete the
 * other entries, which are what the app shows offline.
 */
export function refetchActiveQueries(): AppThunk {
  return (dispatch, getState) => {
    const { queries, subscriptions } = getState().api;
    const endpoints: Record<string, QueryEndpoint> = api.endpoints;
    for (const [cacheKey, query] of Object.entries(queries)) {
      const endpoint = endpoints[query?.endpointName ?? ''];
      if (endpoint && Object.keys(subscriptions[cacheKey] ?? {}).length > 0) {
        dispatch(endpoint.initiate(query?.originalArgs, { subscribe: false, forceRefetch: true }));
      }
    }
  };
}
