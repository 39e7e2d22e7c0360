import type { Coordinates } from '../utils/geo';
import type { Unsubscribe } from '../utils/listeners';
import type { PermissionStatus } from './device';

export interface LocationFix extends Coordinates {
  /** Meters per second; 0 if unknown. */
  speed: number;
  /** When the position was measured, in epoch milliseconds on the phone's clock. */
  timestamp: number;
}

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports fixes, from a stationary phone too, until unsubscribed. Requires the permission. */
  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe;
}
