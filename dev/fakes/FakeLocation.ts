import type { PermissionStatus } from '../../src/platform/device';
import type { LocationFix, LocationService } from '../../src/platform/location';
import type { Coordinates } from '../../src/utils/geo';
import { Listeners, type Unsubscribe } from '../../src/utils/listeners';

const FIX_INTERVAL_MS = 3000;

/** River North, Chicago: about 1.5 km from the seeded live meet. */
export const DEFAULT_COORDINATES: Coordinates = { lat: 41.8895, lng: -87.6335 };

export class FakeLocation implements LocationService {
  permission: PermissionStatus = 'granted';
  private position = { ...DEFAULT_COORDINATES, speed: 0 };
  private readonly listeners = new Listeners<LocationFix>();

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }

  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
    const unsubscribe = this.listeners.subscribe(listener);
    const timer = setInterval(() => listener(this.createFix()), FIX_INTERVAL_MS);
    listener(this.createFix());
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }

  get watchCount(): number {
    return this.listeners.count;
  }

  setPosition({ lat, lng }: Coordinates, speed = 0): void {
    this.position = { lat, lng, speed };
    this.listeners.emit(this.createFix());
  }

  private createFix(): LocationFix {
    return { ...this.position, timestamp: Date.now() };
  }
}
