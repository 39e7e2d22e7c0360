import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    createTriggerNotification: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
  },
}));

const notification = { id: '1', title: 'Cars & Coffee', body: '<b>Moved</b>', path: 'meets/1' };

it('keeps markup as text on Android', async () => {
  Platform.OS = 'android';

  await createNotifier().showNotification(notification);

  expect(notifee.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Cars &amp; Coffee', body: '&lt;b>Moved&lt;/b>' }),
  );
});

it('schedules with a timestamp trigger', async () => {
  await createNotifier().scheduleNotification(notification, 5000);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: '1' }),
    { type: 0, timestamp: 5000 },
  );
});

it('delivers a tap that launched the app, once', async () => {
  const notifier = createNotifier();
  const listener = jest.fn();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: 'meets/1' } } },
  });

  notifier.subscribeToTaps(listener)();
  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['meets/1']]);
});

it('delivers the initial notification on Android', async () => {
  Platform.OS = 'android';
  jest.mocked(notifee.getInitialNotification).mockResolvedValueOnce({
    notification: { data: { path: 'meets/1' } },
    pressAction: { id: 'default' },
  });

  const path = await new Promise(resolve => createNotifier().subscribeToTaps(resolve));

  expect(path).toBe('meets/1');
});
