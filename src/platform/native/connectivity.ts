import NetInfo from '@react-native-community/netinfo';
import { Listeners } from '../../utils/listeners';
import type { ConnectivityService } from '../device';

export function createConnectivity(): ConnectivityService {
  const listeners = new Listeners<boolean>();
  let isOnline = true;

  // The reachability probe would contact a third-party host. Failed requests cover that case.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.emit(isOnline);
    }
  });

  return { isOnline: () => isOnline, subscribe: listeners.subscribe };
}
