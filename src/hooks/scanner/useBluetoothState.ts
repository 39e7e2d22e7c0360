import { useEffect, useRef, useState } from 'react';
import type { BluetoothState } from '../../platform/bluetooth';
import type { PermissionStatus } from '../../platform/device';
import { useServices } from '../../platform/services';
import { selectIsForeground } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';

/**
 * Asks for the permission once, and checks it again when the user returns from Settings. Returns
 * null until the state is known.
 */
export function useBluetoothState(): BluetoothState | null {
  const { bluetooth } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const hasRequested = useRef(false);
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [state, setState] = useState<BluetoothState | null>(null);

  useEffect(() => {
    if (isForeground) {
      const status = hasRequested.current
        ? bluetooth.getPermission()
        : bluetooth.requestPermission();
      hasRequested.current = true;
      status.then(setPermission, () => setPermission('denied'));
    }
  }, [bluetooth, isForeground]);

  useEffect(
    () => (permission === 'granted' ? bluetooth.watchState(setState) : undefined),
    [bluetooth, permission],
  );

  return permission === null || permission === 'granted' ? state : 'unauthorized';
}
