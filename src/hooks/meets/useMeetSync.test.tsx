import { act } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMeet } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import { foregroundChanged } from '../../store/deviceSlice';
import { useMeetSync } from './useMeetSync';

const sundayMeet = buildMeet({
  startAt: '2027-01-10T14:00:00.000Z',
  endAt: '2027-01-10T18:00:00.000Z',
});

function MeetSync() {
  useMeetSync();
  return null;
}

function runAndSettle(action: () => unknown = () => {}): Promise<void> {
  return act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function startMeetSync(items: Meet[], mutedKinds: string[] = []): Promise<TestRuntime> {
  const runtime = createTestRuntime({
    'GET /me/meets': () => ({ items, nextCursor: null }),
    'GET /me/notification-options': () => ({ mutedKinds }),
  });
  await renderScreen(MeetSync, runtime);
  await runAndSettle();
  return runtime;
}

function receiveMeetChange({ http, realtime }: TestRuntime, items: Meet[]): Promise<void> {
  http.handlers['GET /me/meets'] = () => ({ items, nextCursor: null });
  return runAndSettle(() =>
    realtime.receiveEvent('notification:new', {
      kind: 'meets',
      title: '',
      body: '',
      path: 'meets/meet-1',
    }),
  );
}

function listReminderTimes({ services }: TestRuntime): string[] {
  return [...services.notifier.scheduledNotifications.values()].map(({ epochMs }) =>
    new Date(epochMs).toISOString(),
  );
}

it('schedules a reminder an hour before the start', async () => {
  expect(listReminderTimes(await startMeetSync([sundayMeet]))).toEqual([
    '2027-01-10T13:00:00.000Z',
  ]);
});

it('schedules none for a meet that starts within the hour', async () => {
  expect(
    listReminderTimes(await startMeetSync([buildMeet({ startAt: '2027-01-09T14:59:00.000Z' })])),
  ).toEqual([]);
});

it('schedules none while meet notifications are muted', async () => {
  expect(listReminderTimes(await startMeetSync([sundayMeet], ['meets']))).toEqual([]);
});

it('moves the reminder with the meet', async () => {
  const runtime = await startMeetSync([sundayMeet]);

  await receiveMeetChange(runtime, [{ ...sundayMeet, startAt: '2027-01-10T16:00:00.000Z' }]);

  expect(listReminderTimes(runtime)).toEqual(['2027-01-10T15:00:00.000Z']);
});

it('removes the reminder of a cancelled meet', async () => {
  const runtime = await startMeetSync([sundayMeet]);

  await receiveMeetChange(runtime, []);

  expect(listReminderTimes(runtime)).toEqual([]);
});

it('restores a lost reminder when the app comes to the foreground', async () => {
  const runtime = await startMeetSync([sundayMeet]);
  await runAndSettle(() => runtime.store.dispatch(foregroundChanged(false)));
  await runtime.services.notifier.cancelAllNotifications();

  await runAndSettle(() => runtime.store.dispatch(foregroundChanged(true)));

  expect(listReminderTimes(runtime)).toEqual(['2027-01-10T13:00:00.000Z']);
});
