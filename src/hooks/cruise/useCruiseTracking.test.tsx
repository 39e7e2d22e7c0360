import { act } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildCruise, buildSnapshot } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Cruise } from '../../services/api/generated/endpoints';
import { sharingChanged } from '../../store/cruise/cruiseSlice';
import {
  connectivityChanged,
  fixReceived,
  foregroundChanged,
  locationPermissionChanged,
  socketConnectionChanged,
} from '../../store/deviceSlice';
import { useCruiseTracking } from './useCruiseTracking';

function Tracking() {
  useCruiseTracking();
  return null;
}

async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createCruiseRuntime(cruise: Cruise = buildCruise()): TestRuntime {
  const runtime = createTestRuntime({ 'GET /me/cruise': () => ({ cruise }) });
  runtime.realtime.sendRequest.mockResolvedValue(buildSnapshot());
  runtime.store.dispatch(socketConnectionChanged(true));
  return runtime;
}

async function startTracking(runtime = createCruiseRuntime()): Promise<TestRuntime> {
  await renderScreen(Tracking, runtime);
  await advanceTime(0);
  return runtime;
}

async function countPositionsIn30Seconds({ realtime }: TestRuntime): Promise<number> {
  realtime.sendEvent.mockClear();
  await advanceTime(30_000);
  return realtime.sendEvent.mock.calls.length;
}

describe('positions', () => {
  it('are sent every 3 s in the foreground', async () => {
    expect(await countPositionsIn30Seconds(await startTracking())).toBe(10);
  });

  it('are sent every 10 s in the background', async () => {
    const runtime = await startTracking();

    await act(async () => runtime.store.dispatch(foregroundChanged(false)));

    expect(await countPositionsIn30Seconds(runtime)).toBe(3);
  });

  it.each([
    ['continue from a parked car', 0, 10],
    ['stop from a moving car', 25, 0],
  ])('%s that gets no new fix', async (_title, speed, expectedCount) => {
    const runtime = createCruiseRuntime();
    runtime.services.location.watchPosition = () => () => {};
    runtime.store.dispatch(fixReceived({ lat: 41.8, lng: -87.6, speed, timestamp: Date.now() }));
    await startTracking(runtime);

    await advanceTime(60_000);

    expect(await countPositionsIn30Seconds(runtime)).toBe(expectedCount);
  });

  it('are not sent while the cruise is forming', async () => {
    const runtime = await startTracking(createCruiseRuntime(buildCruise({ status: 'forming' })));

    expect(await countPositionsIn30Seconds(runtime)).toBe(0);
  });

  it('are not sent after a pause that the server has not confirmed', async () => {
    const runtime = await startTracking();

    await act(async () => runtime.store.dispatch(sharingChanged({ isPaused: true })));

    expect(await countPositionsIn30Seconds(runtime)).toBe(0);
  });
});

describe('the location watch', () => {
  it.each([
    ['cruise:status', { cruiseId: 'cruise-1', status: 'ended' }],
    ['cruise:removed', { cruiseId: 'cruise-1' }],
  ] as const)('stops on %s %j although the refetch fails', async (eventName, payload) => {
    const { http, realtime, services } = await startTracking();
    delete http.handlers['GET /me/cruise'];

    await act(async () => realtime.receiveEvent(eventName, payload));

    expect(services.location.watchCount).toBe(0);
  });

  it("stops at the cruise's time limit without an event", async () => {
    const cruise = buildCruise({ expiresAt: '2027-01-09T14:01:00.000Z' });
    const { services } = await startTracking(createCruiseRuntime(cruise));

    await advanceTime(60_000);

    expect(services.location.watchCount).toBe(0);
  });
});

describe('the ongoing notification', () => {
  it('shows the gap', async () => {
    const { services } = await startTracking();

    await advanceTime(3000);

    expect(services.background.ongoingNotification).toEqual({
      title: 'Lake Shore Run',
      body: 'Gap to Maya: 0.3 mi',
      path: 'cruises/cruise-1',
    });
  });

  it('is hidden while sharing is paused', async () => {
    const { store, services } = await startTracking();

    await act(async () => store.dispatch(sharingChanged({ isPaused: true })));

    expect(services.background.ongoingNotification).toBeNull();
  });

  it('is not started from the background, which Android refuses', async () => {
    const runtime = createCruiseRuntime();
    runtime.store.dispatch(locationPermissionChanged('granted'));
    runtime.store.dispatch(foregroundChanged(false));

    await startTracking(runtime);

    expect(runtime.services.background.ongoingNotification).toBeNull();
  });
});

it('sends a pause that was made offline once the phone is online', async () => {
  const { store, http } = await startTracking();
  await act(async () => store.dispatch(connectivityChanged(false)));
  await act(async () => store.dispatch(sharingChanged({ isPaused: true })));

  await act(async () => store.dispatch(connectivityChanged(true)));

  expect(http.requests.filter(request => request.method === 'PUT')).toMatchObject([
    { url: '/cruises/cruise-1/sharing', data: { isPaused: true } },
  ]);
});

it('joins the room again after a reconnect', async () => {
  const { store, realtime } = await startTracking();
  await act(async () => store.dispatch(socketConnectionChanged(false)));
  realtime.sendRequest.mockClear();

  await act(async () => store.dispatch(socketConnectionChanged(true)));

  expect(realtime.sendRequest.mock.calls).toEqual([['cruise:join', { cruiseId: 'cruise-1' }]]);
});

it('notifies of a split while no cruise screen is open', async () => {
  const { realtime, services } = await startTracking();

  await act(async () =>
    realtime.receiveEvent('cruise:members', buildSnapshot({ ben: { gapMeters: 2100 } })),
  );

  expect(services.notifier.shownNotifications).toMatchObject([
    { title: 'Convoy split', body: 'A gap opened ahead of Ben. Regroup when safe.' },
  ]);
});
