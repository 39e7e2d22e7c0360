import type { PlatformServices } from '../platform/services';
import { apiCacheRestored } from '../services/api/baseApi';
import { createHttpClient } from '../services/api/httpClient';
import { createRealtimeClient } from '../services/realtime/realtimeClient';
import type { SessionManager } from '../services/session/SessionManager';
import { serverTimeReceived, sessionStarted } from './account/accountSlice';
import { connectivityChanged } from './deviceSlice';
import { loadPersistedState, startPersistence } from './persistence/persistence';
import { UserStorage } from './persistence/UserStorage';
import { createStore, type AppStore, type ThunkDependencies } from './store';

/** The store and the connections of one sign-in. Nothing in it outlives a change of user. */
export interface Runtime extends ThunkDependencies {
  /** Undefined while signed out. */
  userId?: string;
  store: AppStore;
  sessions: SessionManager;
  /** Saves the remaining changes, then stops saving. */
  stopPersistence(): Promise<void>;
}

export async function createRuntime(
  services: PlatformServices,
  sessions: SessionManager,
): Promise<Runtime> {
  const user = sessions.getSession()?.user;
  const storage = user && new UserStorage(services.storage, user.id);
  const persisted = storage && (await loadPersistedState(storage));

  const http = createHttpClient({
    apiUrl: services.apiUrl,
    connectivity: services.connectivity,
    sessions,
    onServerTime: serverTimeMs =>
      store.dispatch(serverTimeReceived({ offsetMs: serverTimeMs - Date.now() })),
  });
  const dependencies = { services, http, realtime: createRealtimeClient(services.apiUrl, http) };
  const store: AppStore = createStore(dependencies, persisted?.slices);

  store.dispatch(connectivityChanged(services.connectivity.isOnline()));
  if (user) {
    store.dispatch(sessionStarted(user));
  }
  if (persisted?.apiCache) {
    store.dispatch(apiCacheRestored(persisted.apiCache));
  }

  const stopPersistence = storage
    ? startPersistence(store, storage, services.crashReporter)
    : async () => {};
  return { ...dependencies, userId: user?.id, store, sessions, stopPersistence };
}
