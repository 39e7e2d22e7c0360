import { act, fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_COORDINATES } from '../../../dev/fakes/FakeLocation';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { buildMe, buildMeet } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import { connectivityChanged, socketConnectionChanged } from '../../store/deviceSlice';
import { mapMeetsLoaded, selectMapMeets } from '../../store/meets/meetsSlice';
import { createRegion } from '../../utils/geo';
import { MapScreen } from './MapScreen';

const { lat, lng } = DEFAULT_COORDINATES;
const PIN_LABEL = /^Pin: Cars & Coffee/;

const mondayMeet = buildMeet({
  id: 'meet-2',
  title: 'Monday Night',
  type: 'night',
  lat: lat + 0.02,
  startAt: '2027-01-12T02:00:00.000Z',
  endAt: '2027-01-12T05:00:00.000Z',
});

function createMapRuntime(items: Meet[], isTruncated = false): TestRuntime {
  return createTestRuntime({ 'GET /meets': () => ({ items, isTruncated }) });
}

function advanceTime(durationMs: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function moveMap(spanDegrees: number): Promise<void> {
  fireEvent(screen.getByTestId('map'), 'regionChange', createRegion({ lat, lng }, spanDegrees));
  await advanceTime(0);
}

/** Renders the map at city zoom around the phone. */
async function renderMap(runtime: TestRuntime) {
  const result = await renderScreen(MapScreen, runtime);
  await moveMap(0.06);
  return result;
}

/** 200 live meets in a grid that fills the view. */
function buildMeetGrid(): Meet[] {
  return Array.from({ length: 200 }, (_, index) =>
    buildMeet({
      id: `meet-${index}`,
      lat: lat - 0.028 + Math.floor(index / 14) * 0.004,
      lng: lng - 0.028 + (index % 14) * 0.004,
    }),
  );
}

describe('pins', () => {
  it('opens Meet detail', async () => {
    const { user, navigationActions } = await renderMap(createMapRuntime([buildMeet()]));

    await user.press(screen.getByLabelText(PIN_LABEL));

    expect(navigationActions).toMatchObject([
      { payload: { name: 'MeetDetail', params: { meetId: 'meet-1' } } },
    ]);
  });

  it("removes a pin by the phone's clock when its meet ends", async () => {
    await renderMap(createMapRuntime([buildMeet({ endAt: '2027-01-09T14:00:05.000Z' })]));
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();

    await advanceTime(10_000);

    expect(screen.queryByLabelText(PIN_LABEL)).toBeNull();
  });

  it.each(['A', 'B', 'C'])('opens meet %s of three at the same coordinates', async id => {
    const meets = ['A', 'B', 'C'].map(name => buildMeet({ id: name, title: `Meet ${name}` }));
    const { user, navigationActions } = await renderMap(createMapRuntime(meets));

    await user.press(screen.getByLabelText('3 meets, 3 live'));
    await user.press(screen.getByText(`Meet ${id}`));

    expect(navigationActions).toMatchObject([{ payload: { params: { meetId: id } } }]);
  });

  it('joins the rooms of live meets only', async () => {
    const runtime = createMapRuntime([buildMeet(), mondayMeet]);
    runtime.store.dispatch(socketConnectionChanged(true));

    await renderMap(runtime);

    expect(runtime.realtime.sendRequest.mock.calls).toEqual([['meet:join', { meetId: 'meet-1' }]]);
  });

  it('shows a count that arrives over the socket', async () => {
    const runtime = createMapRuntime([buildMeet()]);
    await renderMap(runtime);

    await act(async () =>
      runtime.realtime.receiveEvent('meet:presence', {
        meetId: 'meet-1',
        presentCount: 38,
        rsvpCount: 0,
      }),
    );

    expect(screen.getByLabelText(PIN_LABEL)).toHaveTextContent(/38 here/);
  });

  it('mounts at most 60 markers for 200 meets', async () => {
    await renderMap(createMapRuntime(buildMeetGrid()));

    expect(screen.getByText('200 nearby · 200 live now')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-marker').length).toBeLessThanOrEqual(60);
  });

  it('re-renders one marker for a count update among 200 meets', async () => {
    const runtime = createMapRuntime(buildMeetGrid());
    const MapMarker = jest.fn(runtime.services.map.MapMarker);
    runtime.services.map = { ...runtime.services.map, MapMarker };
    await renderMap(runtime);
    MapMarker.mockClear();

    await act(async () =>
      runtime.realtime.receiveEvent('meet:presence', {
        meetId: 'meet-7',
        presentCount: 5,
        rsvpCount: 0,
      }),
    );

    expect(MapMarker).toHaveBeenCalledTimes(1);
  });
});

describe('loading', () => {
  it('keeps the pins while the next viewport loads', async () => {
    const runtime = createMapRuntime([buildMeet()]);
    await renderMap(runtime);
    runtime.http.handlers['GET /meets'] = () => new Promise(() => {});

    await moveMap(0.1);

    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('ignores the late response for an earlier viewport', async () => {
    let resolveEarlierRequest = (_response: object) => {};
    const runtime = createTestRuntime({
      'GET /meets': () => new Promise(resolve => (resolveEarlierRequest = resolve)),
    });
    await renderMap(runtime);
    runtime.http.handlers['GET /meets'] = () => ({ items: [buildMeet()], isTruncated: false });
    await moveMap(0.1);

    await act(async () => resolveEarlierRequest({ items: [], isTruncated: false }));

    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('shows a new meet within a minute', async () => {
    const runtime = createMapRuntime([]);
    await renderMap(runtime);
    runtime.http.handlers['GET /meets'] = () => ({ items: [buildMeet()], isTruncated: false });

    await advanceTime(59_000);

    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('caches only the current viewport', async () => {
    const runtime = createMapRuntime([]);
    await renderMap(runtime);

    await moveMap(0.1);
    await advanceTime(1000);

    expect(Object.keys(runtime.store.getState().api.queries)).toHaveLength(1);
  });

  it('saves the response for offline use', async () => {
    const runtime = createMapRuntime([buildMeet()]);

    await renderMap(runtime);

    expect(selectMapMeets(runtime.store.getState())).toMatchObject([{ id: 'meet-1' }]);
  });

  it('shows the saved meets under the offline banner', async () => {
    const runtime = createTestRuntime();
    runtime.store.dispatch(mapMeetsLoaded([buildMeet()]));
    runtime.store.dispatch(connectivityChanged(false));

    await renderMap(runtime);

    expect(screen.getByText("You're offline. Showing saved meets.")).toBeOnTheScreen();
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('says to zoom in if the result is truncated', async () => {
    await renderMap(createMapRuntime([buildMeet()], true));

    expect(screen.getByText('Zoom in to see every meet')).toBeOnTheScreen();
  });

  it('invites the user to host in an empty area', async () => {
    const { user, navigationActions } = await renderMap(createMapRuntime([]));

    await user.press(screen.getByText('Host the first one'));

    expect(navigationActions).toMatchObject([{ payload: { name: 'MeetForm' } }]);
  });
});

describe('filters', () => {
  it('hides other types', async () => {
    const { user } = await renderMap(createMapRuntime([buildMeet(), mondayMeet]));

    await user.press(screen.getByRole('radio', { name: 'Night' }));

    expect(screen.getByLabelText(/^Pin:/)).toHaveAccessibleName(/Monday Night/);
  });

  it('restores the saved meets when a filter is cleared offline', async () => {
    const runtime = createMapRuntime([buildMeet(), mondayMeet]);
    const { user } = await renderMap(runtime);
    runtime.http.handlers['GET /meets'] = () => ({ items: [mondayMeet], isTruncated: false });
    await user.press(screen.getByRole('radio', { name: 'Night' }));
    delete runtime.http.handlers['GET /meets'];

    await user.press(screen.getByRole('radio', { name: 'All' }));

    expect(await screen.findByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('hides other days', async () => {
    const { user } = await renderMap(createMapRuntime([buildMeet(), mondayMeet]));

    await user.press(screen.getByLabelText('Day: Any day'));
    await user.press(screen.getByText('Weekend'));

    expect(screen.getByLabelText(/^Pin:/)).toHaveAccessibleName(PIN_LABEL);
  });
});

it('opens on the home city with a banner if the permission is refused', async () => {
  const runtime = createTestRuntime(
    {},
    buildMe({ homeCity: 'Denver', homeLocation: { lat: 39.7, lng: -105 } }),
  );
  runtime.services.location.permission = 'denied';

  await renderScreen(MapScreen, runtime);

  expect(await screen.findByText('Location is off. Showing Denver.')).toBeOnTheScreen();
  expect(runtime.http.requests[0]?.params.west).toBeCloseTo(-105.165);
});
