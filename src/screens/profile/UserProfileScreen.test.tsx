import { screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal, type RequestHandlers } from '../../../dev/testing/FakeHttpClient';
import { buildProfile } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { api, type Profile } from '../../services/api/generated/endpoints';
import { UserProfileScreen } from './UserProfileScreen';

const params = { userId: 'user-2' };

async function renderProfile(overrides: Partial<Profile>, handlers: RequestHandlers = {}) {
  const runtime = createTestRuntime({
    'GET /users/user-2': () => buildProfile(overrides),
    ...handlers,
  });
  const { user } = await renderScreen(UserProfileScreen, runtime, params);
  await screen.findByText('Maya Reyes');
  return { user, requests: runtime.http.requests };
}

it('shows no cars section on a locked profile', async () => {
  await renderProfile({ isPrivate: true, isLocked: true });

  expect(screen.getByText('This profile is private')).toBeOnTheScreen();
  expect(screen.queryByText('Cars')).toBeNull();
});

it('shows a request before the server answers', async () => {
  const { user } = await renderProfile(
    { isPrivate: true, isLocked: true },
    { 'PUT /users/user-2/follow': () => new Promise(() => {}) },
  );

  await user.press(screen.getByLabelText('Follow Maya Reyes'));

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

it('rolls a failed follow back', async () => {
  const getProfile = jest.fn<Profile, []>(createRefusal(0, 'network_error'));
  const { user } = await renderProfile(
    {},
    {
      'GET /users/user-2': getProfile.mockReturnValueOnce(buildProfile()),
      'PUT /users/user-2/follow': createRefusal(0, 'timeout'),
    },
  );

  await user.press(screen.getByLabelText('Follow Maya Reyes'));

  await screen.findByText(/^That took too long/);
  expect(screen.getByLabelText('Follow Maya Reyes')).toBeOnTheScreen();
});

it('asks before unfollowing a private user', async () => {
  const { user } = await renderProfile({ isPrivate: true, followStatus: 'accepted' });

  await user.press(screen.getByLabelText('Following Maya Reyes'));

  expect(screen.getByText('Unfollow @maya?')).toBeOnTheScreen();
});

it('reports the user with the chosen reason', async () => {
  const { user, requests } = await renderProfile({}, { 'POST /reports': () => null });
  await user.press(screen.getByLabelText('More'));
  await user.press(screen.getByText('Report user'));

  await user.press(screen.getByText('Harassment or hate'));

  await screen.findByText("Thanks. We'll take a look.");
  expect(requests.at(-1)?.data).toEqual({
    subjectType: 'user',
    subjectId: 'user-2',
    reason: 'harassment',
  });
});

it('hides a cached profile once the server refuses it', async () => {
  const runtime = createTestRuntime({ 'GET /users/user-2': createRefusal(404, 'user_not_found') });
  await runtime.store.dispatch(api.util.upsertQueryData('getUser', params, buildProfile()));

  await renderScreen(UserProfileScreen, runtime, params);

  expect(await screen.findByText("This profile isn't available.")).toBeOnTheScreen();
  expect(screen.queryByText('Maya Reyes')).toBeNull();
});
