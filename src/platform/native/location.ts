import { Platform } from 'react-native';
import Geolocation, {
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import { check, PERMISSIONS, request, requestMultiple } from 'react-native-permissions';
import { Listeners } from '../../utils/listeners';
import type { LocationFix, LocationService } from '../location';
import { convertCheckResult, convertRequestResult } from './permissions';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  // With the default of 100 m, a parked car would report nothing.
  distanceFilter: 0,
  interval: 3000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  // Without it, Android reports nothing while Google Location Accuracy is off.
  forceRequestLocation: true,
};

function convertPosition({ coords, timestamp }: GeoPosition): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    speed: Math.max(0, coords.speed ?? 0),
    timestamp,
  };
}

/** All listeners share one native watch, because the library applies only the first watch's options. */
export function createLocation(): LocationService {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
  const listeners = new Listeners<LocationFix>();
  let watchId: number | undefined;
  let isFirstWatch = true;

  function startWatch(): number {
    // Android's location settings dialog backgrounds the app, so closing it restarts the watch.
    // If each watch could show the dialog, declining it would open it again.
    const options = { ...WATCH_OPTIONS, showLocationDialog: isFirstWatch };
    isFirstWatch = false;
    // A watch error needs no handler: consumers detect a missing fix by its timestamp.
    return Geolocation.watchPosition(
      position => listeners.emit(convertPosition(position)),
      undefined,
      options,
    );
  }

  return {
    async getPermission() {
      return convertCheckResult(
        await check(Platform.OS === 'ios' ? LOCATION_WHEN_IN_USE : ACCESS_FINE_LOCATION),
      );
    },
    async requestPermission() {
      if (Platform.OS === 'ios') {
        return convertRequestResult(await request(LOCATION_WHEN_IN_USE));
      }
      // Android 12 ignores a request for the precise location without the approximate one.
      const statuses = await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return convertRequestResult(statuses[ACCESS_FINE_LOCATION]);
    },
    watchPosition(listener) {
      const unsubscribe = listeners.subscribe(listener);
      watchId ??= startWatch();
      return () => {
        unsubscribe();
        if (listeners.count === 0 && watchId !== undefined) {
          Geolocation.clearWatch(watchId);
          watchId = undefined;
        }
      };
    },
  };
}
