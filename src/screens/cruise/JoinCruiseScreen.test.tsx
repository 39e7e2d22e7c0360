import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildCruise, buildUserSummary } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { JoinCruiseScreen } from './JoinCruiseScreen';

async function openInviteLink(handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'POST /cruises/preview': () => ({ ...buildCruise(), lead: buildUserSummary(), memberCount: 3 }),
    'POST /cruises/join': () => buildCruise(),
    ...handlers,
  });
  return {
    ...runtime,
    ...(await renderScreen(JoinCruiseScreen, runtime, { inviteCode: 'K7M2QX' })),
  };
}

it('does not join from a link before the user consents', async () => {
  const { http } = await openInviteLink();
  await screen.findByText(/sees your live position/);

  expect(http.requests.map(request => request.route)).toEqual(['POST /cruises/preview']);
});

it('opens the cruise after the user consents', async () => {
  const { user, navigationActions } = await openInviteLink();

  await user.press(await screen.findByLabelText('Join and share position'));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'CruiseDetail', params: { cruiseId: 'cruise-1' } } },
  ]);
});

it('explains an expired link', async () => {
  await openInviteLink({ 'POST /cruises/preview': createRefusal(404, 'invite_not_found') });

  expect(await screen.findByText('No cruise has that code. It may have ended.')).toBeOnTheScreen();
});

it('explains that the cruise is full', async () => {
  const { user } = await openInviteLink({
    'POST /cruises/join': createRefusal(422, 'cruise_full'),
  });

  await user.press(await screen.findByLabelText('Join and share position'));

  expect(
    await screen.findByText('This cruise is full. It takes up to 100 cars.'),
  ).toBeOnTheScreen();
});
