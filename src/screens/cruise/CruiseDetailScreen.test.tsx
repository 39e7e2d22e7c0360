import { act, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import {
  buildCruise,
  buildSnapshot,
  LOST_SIGNAL,
  type PositionOverrides,
} from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Cruise } from '../../services/api/generated/endpoints';
import { snapshotReceived } from '../../store/cruise/convoySlice';
import { socketConnectionChanged } from '../../store/deviceSlice';
import { CruiseDetailScreen } from './CruiseDetailScreen';

async function renderCruise(cruise: Cruise, positions: PositionOverrides = {}) {
  const runtime = createTestRuntime({ 'GET /cruises/cruise-1': () => cruise });
  runtime.store.dispatch(socketConnectionChanged(true));
  runtime.store.dispatch(snapshotReceived(buildSnapshot(positions)));
  const { user } = await renderScreen(CruiseDetailScreen, runtime, { cruiseId: cruise.id });
  await screen.findByText('Lake Shore Run');
  return { ...runtime, user };
}

describe('the lobby', () => {
  it('shares the invite link', async () => {
    const { user, services } = await renderCruise(buildCruise({ status: 'forming' }));

    await user.press(screen.getByLabelText('Share link'));

    expect(services.links.sharedTexts).toEqual([
      'Join "Lake Shore Run" on Hoodpin with the code K7M2QX: hoodpin://join/K7M2QX',
    ]);
  });

  it('has no start button for a member who is not the lead', async () => {
    await renderCruise(buildCruise({ status: 'forming' }));

    expect(screen.queryByLabelText('Start cruise')).toBeNull();
  });
});

describe('the live view', () => {
  it('keeps the screen awake', async () => {
    const { services } = await renderCruise(buildCruise());

    expect(services.background.isScreenKeptAwake).toBe(true);
  });

  it('announces a lost signal instead of the gap next to it', async () => {
    await renderCruise(buildCruise(), { jo: { ...LOST_SIGNAL, gapMeters: 5000 } });

    expect(screen.getByText('Jo lost signal.')).toBeOnTheScreen();
  });

  it('labels a car that is off the route', async () => {
    await renderCruise(buildCruise(), { ben: { isOffRoute: true } });

    expect(screen.getByText('Sweep · Off route')).toBeOnTheScreen();
  });

  it('marks every car as lost once this phone has received nothing for over 60 s', async () => {
    await renderCruise(buildCruise());

    await act(() => jest.advanceTimersByTimeAsync(64_000));

    expect(screen.getAllByText(/Signal lost · 1 min$/)).toHaveLength(4);
  });

  it('pauses sharing if the request to leave fails', async () => {
    const { user } = await renderCruise(buildCruise());

    await user.press(screen.getByLabelText('Leave'));
    await user.press(screen.getByLabelText('Leave cruise'));

    expect(await screen.findByLabelText('Resume sharing')).toBeOnTheScreen();
  });
});

it('shows the duration of an ended cruise', async () => {
  await renderCruise(buildCruise({ status: 'ended', endedAt: '2027-01-09T13:45:00.000Z' }));

  expect(screen.getByText('45 min')).toBeOnTheScreen();
});
