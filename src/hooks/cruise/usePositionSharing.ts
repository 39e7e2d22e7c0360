import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services';
import { selectIsSharingPaused } from '../../store/cruise/cruiseSlice';
import { sendPosition, updateOngoingNotification } from '../../store/cruise/positionSharing';
import {
  fixReceived,
  locationPermissionChanged,
  selectIsForeground,
  selectLocationPermission,
} from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useUnits } from '../usePreferences';

const FOREGROUND_INTERVAL_MS = 3000;
const BACKGROUND_INTERVAL_MS = 10_000;

/** Both platforms let sharing continue in the background, but start it only in the foreground. */
function useIsSharing(isCruiseActive: boolean): boolean {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const isPaused = useAppSelector(selectIsSharingPaused);
  const permission = useAppSelector(selectLocationPermission);
  const isAllowed = isCruiseActive && !isPaused && permission === 'granted';
  const [hasStarted, setHasStarted] = useState(false);

  // After a restart, no screen may have read the permission yet.
  useEffect(() => {
    async function readPermission(): Promise<void> {
      if ((await location.getPermission()) === 'granted') {
        dispatch(locationPermissionChanged('granted'));
      }
    }
    if (isCruiseActive && isForeground) {
      readPermission();
    }
  }, [isCruiseActive, isForeground, location, dispatch]);

  useEffect(() => {
    setHasStarted(hadStarted => isAllowed && (hadStarted || isForeground));
  }, [isAllowed, isForeground]);

  return isAllowed && hasStarted;
}

/** Sends this phone's position to the active cruise, unless the user has paused sharing. */
export function usePositionSharing(cruiseId: string | undefined): void {
  const { location, background, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const isSharing = useIsSharing(cruiseId !== undefined);
  const intervalMs = useAppSelector(selectIsForeground)
    ? FOREGROUND_INTERVAL_MS
    : BACKGROUND_INTERVAL_MS;

  useEffect(() => {
    if (!isSharing) {
      return undefined;
    }
    const stopWatch = location.watchPosition(fix => dispatch(fixReceived(fix)));
    return () => {
      stopWatch();
      background.hideOngoingNotification().catch(crashReporter.reportError);
    };
  }, [isSharing, location, background, crashReporter, dispatch]);

  useEffect(() => {
    if (!isSharing || !cruiseId) {
      return undefined;
    }
    const sharePosition = (): void => {
      dispatch(sendPosition(cruiseId));
      dispatch(updateOngoingNotification(units));
    };
    sharePosition();
    return background.startInterval(sharePosition, intervalMs);
  }, [isSharing, cruiseId, intervalMs, units, background, dispatch]);
}
