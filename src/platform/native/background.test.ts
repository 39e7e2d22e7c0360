import notifee from '@notifee/react-native';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import { createBackground } from './background';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-timer', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setInterval: jest.fn(() => 7),
  clearInterval: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));

const content = { title: 'Cars & Curves', body: 'Gap to Maya: 0.3 mi', path: 'cruises/1' };

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
});

it('shows the notification as a foreground service of type location', async () => {
  await createBackground().showOngoingNotification(content);

  expect(jest.mocked(notifee.displayNotification).mock.lastCall).toMatchObject([
    {
      title: 'Cars &amp; Curves',
      data: { path: 'cruises/1' },
      android: { asForegroundService: true, foregroundServiceTypes: [8] },
    },
  ]);
});

it('shows no ongoing notification on iOS', async () => {
  Platform.OS = 'ios';

  await createBackground().showOngoingNotification(content);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('stops the service only after a pending update', async () => {
  const background = createBackground();

  await Promise.all([
    background.showOngoingNotification(content),
    background.hideOngoingNotification(),
  ]);

  const [displayOrder] = jest.mocked(notifee.displayNotification).mock.invocationCallOrder;
  const [stopOrder] = jest.mocked(notifee.stopForegroundService).mock.invocationCallOrder;
  expect(stopOrder).toBeGreaterThan(displayOrder!);
});

it('stops the service after a failed update', async () => {
  jest.mocked(notifee.displayNotification).mockRejectedValueOnce(new Error('refused'));
  const background = createBackground();

  await Promise.allSettled([
    background.showOngoingNotification(content),
    background.hideOngoingNotification(),
  ]);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('releases the timer and its wake lock when an interval stops', () => {
  const stopInterval = createBackground().startInterval(() => {}, 10_000);

  stopInterval();

  expect(BackgroundTimer.clearInterval).toHaveBeenCalledWith(7);
  expect(BackgroundTimer.stop).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 0],
  [2, 1],
])(
  'with %i of 2 keep-awake requests released, deactivates %i times',
  (releasedCount, expectedCount) => {
    const background = createBackground();
    const releaseFunctions = [background.keepScreenAwake(), background.keepScreenAwake()];

    releaseFunctions.slice(0, releasedCount).forEach(release => release());

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(expectedCount);
  },
);
