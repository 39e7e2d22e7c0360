import type { PermissionStatus } from '../../src/platform/device';
import type { LocalNotification, Notifier } from '../../src/platform/notifications';
import { Listeners } from '../../src/utils/listeners';

export class FakeNotifier implements Notifier {
  permission: PermissionStatus = 'granted';
  shownNotifications: LocalNotification[] = [];
  readonly scheduledNotifications = new Map<string, LocalNotification & { epochMs: number }>();
  readonly changeListeners = new Listeners();
  readonly tapListeners = new Listeners<string>();
  readonly subscribeToTaps = this.tapListeners.subscribe;

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    this.setShownNotifications([...this.shownNotifications, notification]);
  }

  async scheduleNotification(notification: LocalNotification, epochMs: number): Promise<void> {
    this.scheduledNotifications.set(notification.id, { ...notification, epochMs });
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.scheduledNotifications.keys()];
  }

  async cancelNotification(id: string): Promise<void> {
    this.scheduledNotifications.delete(id);
    this.setShownNotifications(
      this.shownNotifications.filter(notification => notification.id !== id),
    );
  }

  async cancelAllNotifications(): Promise<void> {
    this.scheduledNotifications.clear();
    this.setShownNotifications([]);
  }

  private setShownNotifications(notifications: LocalNotification[]): void {
    this.shownNotifications = notifications;
    this.changeListeners.emit();
  }
}
