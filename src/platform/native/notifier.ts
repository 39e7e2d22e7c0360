import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { Listeners } from '../../utils/listeners';
import type { LocalNotification, Notifier } from '../notifications';
import { convertCheckResult, convertRequestResult } from './permissions';

async function buildNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel({
    id: 'activity',
    name: 'Activity',
    importance: AndroidImportance.HIGH,
  });
  return {
    id,
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: { path },
    android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

/** notifee renders text as HTML on Android, and users write part of it. */
export function escapeNotificationText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Call it from the entry point: notifee needs its background handler before the app renders. */
export function createNotifier(): Notifier {
  const tapListeners = new Listeners<string>();
  let undeliveredPath: string | undefined;

  function deliverTap(path: unknown): void {
    if (typeof path === 'string') {
      undeliveredPath = tapListeners.count === 0 ? path : undefined;
      tapListeners.emit(path);
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification?.data?.path);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission: async () => convertCheckResult((await checkNotifications()).status),
    requestPermission: async () =>
      convertRequestResult((await requestNotifications(['alert', 'sound'])).status),
    async showNotification(notification) {
      await notifee.displayNotification(await buildNotification(notification));
    },
    async scheduleNotification(notification, timestamp) {
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp,
      });
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    subscribeToTaps(listener) {
      const unsubscribe = tapListeners.subscribe(listener);
      deliverTap(undeliveredPath);
      // On Android, notifee drops a foreground event that precedes the JavaScript runtime.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(launch => deliverTap(launch?.notification.data?.path));
      }
      return unsubscribe;
    },
  };
}
