import { useEffect } from 'react';
import { isAccessError } from '../../services/api/apiError';
import { ConvoyMonitor } from '../../services/cruise/ConvoyMonitor';
import { snapshotCleared, snapshotReceived } from '../../store/cruise/convoySlice';
import { membershipEnded } from '../../store/cruise/cruiseSlice';
import { selectConvoy } from '../../store/cruise/selectConvoy';
import { selectIsSocketConnected } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { useRuntime } from '../useRuntime';

const JOIN_RETRY_MS = 3000;

/** Receives the active cruise's positions, again after each reconnect, and raises its alerts. */
export function useConvoyRoom(cruiseId: string | undefined): void {
  const { store, realtime, services } = useRuntime();
  const isSocketConnected = useAppSelector(selectIsSocketConnected);

  useEffect(() => {
    if (!cruiseId) {
      return undefined;
    }
    const monitor = new ConvoyMonitor();
    const unsubscribe = realtime.subscribeToEvent('cruise:members', snapshot => {
      store.dispatch(snapshotReceived(snapshot));
      const convoy = selectConvoy(store.getState(), Date.now());
      for (const alert of convoy ? monitor.collectNewAlerts(convoy) : []) {
        services.haptics.playPattern('warning');
        services.notifier
          .showNotification({ ...alert, path: `cruises/${cruiseId}` })
          .catch(services.crashReporter.reportError);
      }
    });
    return () => {
      unsubscribe();
      store.dispatch(snapshotCleared());
    };
  }, [cruiseId, store, realtime, services]);

  useEffect(() => {
    if (!cruiseId || !isSocketConnected) {
      return undefined;
    }
    const joinRoom = async (): Promise<void> => {
      try {
        store.dispatch(snapshotReceived(await realtime.sendRequest('cruise:join', { cruiseId })));
        clearInterval(retryTimer);
      } catch (error) {
        if (isAccessError(error)) {
          store.dispatch(membershipEnded({ cruiseId }));
        }
      }
    };
    const retryTimer = setInterval(joinRoom, JOIN_RETRY_MS);
    joinRoom();
    return () => clearInterval(retryTimer);
  }, [cruiseId, isSocketConnected, store, realtime]);
}
