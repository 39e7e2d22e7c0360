import type { ConnectivityService } from '../../src/platform/device';
import { Listeners } from '../../src/utils/listeners';

export class FakeConnectivity implements ConnectivityService {
  private hasConnection = true;
  private readonly listeners = new Listeners<boolean>();
  readonly subscribe = this.listeners.subscribe;

  isOnline(): boolean {
    return this.hasConnection;
  }

  setOnline(isOnline: boolean): void {
    this.hasConnection = isOnline;
    this.listeners.emit(isOnline);
  }
}
