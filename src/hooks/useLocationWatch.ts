import { useCallback, useEffect } from 'react';
import type { PermissionStatus } from '../platform/device';
import { useServices } from '../platform/services';
import {
  fixReceived,
  locationPermissionChanged,
  selectLocationPermission,
} from '../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useIsScreenActive } from './useIsScreenActive';

interface LocationWatch {
  permission: PermissionStatus;
  /** Asks for the permission, and opens Settings if it stays refused. */
  enableLocation(): Promise<void>;
}

/**
 * Keeps the store's fix (selectFix) current while the screen is focused and the app is in the
 * foreground. Asks for the permission if the user has not answered yet.
 */
export function useLocationWatch(): LocationWatch {
  const { location, links } = useServices();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectLocationPermission);
  const isActive = useIsScreenActive();

  useEffect(() => {
    let isCurrent = true;
    async function updatePermission(): Promise<void> {
      const status = await location.getPermission();
      if (status !== 'undetermined') {
        dispatch(locationPermissionChanged(status));
      } else if (isCurrent && permission !== 'denied') {
        // Android reports a refusal as undetermined, so the stored answer prevents a second prompt.
        dispatch(locationPermissionChanged(await location.requestPermission()));
      }
    }
    if (isActive) {
      updatePermission();
    }
    return () => {
      isCurrent = false;
    };
  }, [isActive, permission, location, dispatch]);

  useEffect(() => {
    if (isActive && permission === 'granted') {
      return location.watchPosition(fix => dispatch(fixReceived(fix)));
    }
    return undefined;
  }, [isActive, permission, location, dispatch]);

  const enableLocation = useCallback(async () => {
    const status = await location.requestPermission();
    dispatch(locationPermissionChanged(status));
    if (status !== 'granted') {
      await links.openSettings();
    }
  }, [location, links, dispatch]);

  return { permission, enableLocation };
}
