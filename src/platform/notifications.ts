import type { Unsubscribe } from '../utils/listeners';
import type { PermissionStatus } from './device';

export interface PushMessage {
  title: string;
  body: string;
  /** What a tap opens: a hoodpin:// link without the scheme. */
  path: string;
}

/** A notification replaces an earlier one with the same id. */
export interface LocalNotification extends PushMessage {
  id: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, epochMs: number): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Reports the path of the notification that launched the app, then of each later tap. */
  subscribeToTaps(listener: (path: string) => void): Unsubscribe;
}

export type PushSource = (listener: (message: PushMessage) => void) => Unsubscribe;

export interface PushService {
  /** Starts receiving the signed-in user's messages. `socketSource` delivers them while the app runs. */
  register(socketSource: PushSource): Unsubscribe;
  onMessage: PushSource;
}
