import { act, screen } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildCar, buildGarage, buildMeet, buildUserSummary } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Meet } from '../../services/api/generated/endpoints';
import { garagePulled } from '../../store/garage/garageSlice';
import { MeetDetailScreen } from './MeetDetailScreen';

async function renderMeet(overrides: Partial<Meet> = {}, handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'GET /meets/meet-1': () => buildMeet(overrides),
    'GET /meets/meet-1/check-ins': () => ({ items: [], nextCursor: null }),
    ...handlers,
  });
  runtime.store.dispatch(garagePulled(buildGarage()));
  const result = await renderScreen(MeetDetailScreen, runtime, { meetId: 'meet-1' });
  await screen.findByRole('heading', { name: 'Cars & Coffee' });
  return { runtime, ...result };
}

function getBodies({ http }: TestRuntime, route: string): unknown[] {
  return http.requests.filter(request => request.route === route).map(request => request.data);
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('RSVP', () => {
  it("names the user's car in one tap", async () => {
    const { user, runtime } = await renderMeet();

    await user.press(getButton('RSVP'));

    expect(getBodies(runtime, 'PUT /meets/meet-1/rsvp')).toEqual([{ carId: 'car-1' }]);
  });

  it('shows before the server answers', async () => {
    const { user } = await renderMeet(
      {},
      { 'PUT /meets/meet-1/rsvp': () => new Promise(() => {}) },
    );

    await user.press(getButton('RSVP'));

    expect(getButton('Going')).toBeOnTheScreen();
  });

  it('is rolled back with a message if the server refuses', async () => {
    const { user } = await renderMeet(
      {},
      { 'PUT /meets/meet-1/rsvp': createRefusal(422, 'meet_cancelled') },
    );

    await user.press(getButton('RSVP'));

    expect(await screen.findByText('This meet was cancelled.')).toBeOnTheScreen();
    expect(getButton('RSVP')).toBeOnTheScreen();
  });

  it('can be changed to no car', async () => {
    const { user, runtime } = await renderMeet({ isGoing: true, myCarId: 'car-1' });

    await user.press(getButton('Change car'));
    await user.press(screen.getByText('No car this time'));

    expect(getBodies(runtime, 'PUT /meets/meet-1/car')).toEqual([{ carId: null }]);
  });
});

describe('Check in', () => {
  it('enables itself when the user arrives', async () => {
    const { runtime } = await renderMeet({ lat: 42, lng: -88 });
    expect(getButton('Check in')).toBeDisabled();

    await act(async () => runtime.services.location.setPosition({ lat: 42, lng: -88 }));

    expect(getButton('Check in')).toBeEnabled();
  });

  it('enables itself when the window opens', async () => {
    await renderMeet({ startAt: '2027-01-09T14:30:05.000Z' });
    expect(getButton('Check in')).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(6000));

    expect(getButton('Check in')).toBeEnabled();
  });
});

describe('attendees', () => {
  it.each([
    ['CarDetail', { ...buildCar(), coverPhotoUrl: null, modCount: 3 }, { carId: 'car-1' }],
    ['UserProfile', null, { userId: 'user-3' }],
  ])('opens %s from a card', async (name, car, params) => {
    const attendee = {
      id: 'entry-1',
      at: '2027-01-09T13:55:00Z',
      user: buildUserSummary({ id: 'user-3', handle: 'jo' }),
      car,
    };
    const { user, navigationActions } = await renderMeet(
      {},
      { 'GET /meets/meet-1/check-ins': () => ({ items: [attendee], nextCursor: null }) },
    );

    await user.press(await screen.findByText('@jo · 5 min'));

    expect(navigationActions).toMatchObject([{ payload: { name, params } }]);
  });

  it('refetches twice for ten check-ins within a second', async () => {
    const { runtime } = await renderMeet();
    runtime.http.requests.length = 0;

    for (let index = 0; index < 10; index += 1) {
      await act(async () => runtime.realtime.receiveEvent('meet:checkin', { meetId: 'meet-1' }));
      await act(() => jest.advanceTimersByTimeAsync(100));
    }
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(getBodies(runtime, 'GET /meets/meet-1/check-ins')).toHaveLength(2);
  });
});

it('shares a link that opens the meet', async () => {
  const { user, runtime } = await renderMeet();

  await user.press(getButton('Share'));
  await user.press(screen.getByText('Share link'));

  expect(runtime.services.links.sharedTexts).toEqual([
    expect.stringMatching(/\nhoodpin:\/\/meets\/meet-1$/),
  ]);
});

it('asks the host of a weekly meet what to cancel', async () => {
  const { user, runtime } = await renderMeet({ hostId: 'user-1', repeatsWeekly: true });

  await user.press(getButton('More options'));
  await user.press(screen.getByText('Cancel meet'));
  await user.press(screen.getByText('Cancel the series'));

  expect(getBodies(runtime, 'POST /meets/meet-1/cancel')).toEqual([{ scope: 'series' }]);
});

it('hides the cached meet once access is lost', async () => {
  const { runtime } = await renderMeet();
  runtime.http.handlers['GET /meets/meet-1'] = createRefusal(404, 'meet_not_found');

  await act(async () => runtime.realtime.receiveEvent('meet:updated', { meetId: 'meet-1' }));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
