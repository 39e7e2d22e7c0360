import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { PlatformServices } from '../platform/services';
import { api } from '../services/api/generated/endpoints';
import type { HttpClient } from '../services/api/httpClient';
import type { RealtimeClient } from '../services/realtime/realtimeClient';
import { rootReducer, type RootState } from './rootReducer';

export interface ThunkDependencies {
  services: PlatformServices;
  http: HttpClient;
  realtime: RealtimeClient;
}

export function createStore(dependencies: ThunkDependencies, preloadedState?: Partial<RootState>) {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks walk the whole state on every action, which a long mod log makes slow.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, warnAfter: Infinity },
      }).concat(api.middleware),
    // The default waits for an animation frame, which never comes while the app is in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
