import type { Unsubscribe } from '../utils/listeners';
import type { PushMessage } from './notifications';

/** Keeps the app running, and the screen on, during a drive. */
export interface BackgroundService {
  /** Calls `callback` every `intervalMs`, in the background too. One interval may run at a time. */
  startInterval(callback: () => void, intervalMs: number): Unsubscribe;
  /**
   * Starts Android's location foreground service, or updates its notification. The first call must
   * come from the foreground. iOS needs no service: the location watch keeps the app running.
   */
  showOngoingNotification(content: PushMessage): Promise<void>;
  /** Stops the foreground service. */
  hideOngoingNotification(): Promise<void>;
  keepScreenAwake(): Unsubscribe;
}
