import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../platform/device';
import { useServices } from '../../platform/services';
import { selectIsForeground } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';

/** Asks for the permission if the user has not answered yet, and notices a grant in Settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (permission === 'undetermined') {
      camera.requestPermission().then(setPermission, () => setPermission('denied'));
    }
  }, [camera, permission]);

  useEffect(() => {
    if (isForeground && camera.getPermission() === 'granted') {
      setPermission('granted');
    }
  }, [camera, isForeground]);

  return permission;
}
