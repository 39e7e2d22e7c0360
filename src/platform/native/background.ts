import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import type { BackgroundService } from '../background';
import type { PushMessage } from '../notifications';
import { escapeNotificationText } from './notifier';

async function displayServiceNotification({ title, body, path }: PushMessage): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'cruise',
    name: 'Active cruise',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'cruise-service',
    title: escapeNotificationText(title),
    body: escapeNotificationText(body),
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      category: AndroidCategory.NAVIGATION,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
  });
}

/** Call it from the entry point: notifee needs the service's task before the app renders. */
export function createBackground(): BackgroundService {
  let finishServiceTask: (() => void) | undefined;
  let lastServiceCall = Promise.resolve();
  let keepAwakeCount = 0;

  // The service runs until its task resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );

  /** Keeps the calls in order, or a pending update would restart a service that was just stopped. */
  async function enqueueServiceCall(call: () => Promise<void>): Promise<void> {
    if (Platform.OS === 'android') {
      lastServiceCall = lastServiceCall.then(call, call);
      await lastServiceCall;
    }
  }

  return {
    startInterval(callback, intervalMs) {
      // Takes a wake lock on Android, without which the timer pauses while the screen is off.
      BackgroundTimer.start();
      const intervalId = BackgroundTimer.setInterval(callback, intervalMs);
      return () => {
        BackgroundTimer.clearInterval(intervalId);
        BackgroundTimer.stop();
      };
    },
    showOngoingNotification: content =>
      enqueueServiceCall(() => displayServiceNotification(content)),
    hideOngoingNotification: () =>
      enqueueServiceCall(async () => {
        await notifee.stopForegroundService();
        finishServiceTask?.();
      }),
    keepScreenAwake() {
      keepAwakeCount += 1;
      activateKeepAwake();
      return () => {
        keepAwakeCount -= 1;
        if (keepAwakeCount === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
