import { AppState } from 'react-native';
import { api } from '../services/api/generated/endpoints';
import type { Unsubscribe } from '../utils/listeners';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  socketConnectionChanged,
} from './deviceSlice';
import { requestGaragePull } from './garage/garageSync';
import { startOutboxProcessor } from './outbox/outboxProcessor';
import { refetchActiveQueries } from './refetchActiveQueries';
import type { Runtime } from './runtime';

/** Keeps a member's store current: the socket, the outbox, and refetching after any interruption. */
export function startSync({ store, realtime, services }: Runtime): Unsubscribe {
  function refetchServerData(): void {
    store.dispatch(refetchActiveQueries());
    store.dispatch(requestGaragePull());
  }

  function handleConnectivityChange(isOnline: boolean): void {
    store.dispatch(connectivityChanged(isOnline));
    if (isOnline) {
      realtime.connect();
      refetchServerData();
    } else {
      realtime.disconnect();
    }
  }

  const appStateSubscription = AppState.addEventListener('change', status => {
    const wasForeground = selectIsForeground(store.getState());
    const isForeground = status !== 'background';
    store.dispatch(foregroundChanged(isForeground));
    if (isForeground && !wasForeground) {
      refetchServerData();
    }
  });

  const subscriptions = [
    () => appStateSubscription.remove(),
    store.dispatch(api.endpoints.getMe.initiate(undefined, { forceRefetch: true })).unsubscribe,
    services.connectivity.subscribe(handleConnectivityChange),
    realtime.subscribeToConnection(isConnected => {
      store.dispatch(socketConnectionChanged(isConnected));
      if (isConnected) {
        refetchServerData();
      }
    }),
    startOutboxProcessor(store),
  ];
  handleConnectivityChange(services.connectivity.isOnline());

  return () => {
    realtime.disconnect();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
