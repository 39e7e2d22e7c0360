import { act } from '@testing-library/react-native';
import { createTestRuntime } from '../../dev/testing/createTestRuntime';
import { renderScreen } from '../../dev/testing/renderScreen';
import { Stack } from '../navigation/Stack';
import { locationPermissionChanged } from '../store/deviceSlice';
import { usePushMessages } from './usePushMessages';

const EmptyScreen = () => null;

function FollowRequestsStack() {
  usePushMessages();
  return (
    <Stack.Navigator>
      <Stack.Screen name="FollowRequests" component={EmptyScreen} />
    </Stack.Navigator>
  );
}

it.each([
  { path: 'users/user-2', expectedCount: 1 },
  { path: 'follow-requests', expectedCount: 0 },
])('shows $expectedCount notifications for $path while Follow requests is open', async testCase => {
  const runtime = createTestRuntime();
  await renderScreen(FollowRequestsStack, runtime);

  runtime.realtime.receiveEvent('notification:new', {
    kind: 'follows',
    title: 'Maya Reyes',
    body: 'Asked to follow you.',
    path: testCase.path,
  });

  expect(runtime.services.notifier.shownNotifications).toHaveLength(testCase.expectedCount);
});

it('asks for permission only after the location prompt is answered', async () => {
  const runtime = createTestRuntime();
  const requestPermission = jest.spyOn(runtime.services.notifier, 'requestPermission');
  await renderScreen(FollowRequestsStack, runtime);
  expect(requestPermission).not.toHaveBeenCalled();

  await act(async () => runtime.store.dispatch(locationPermissionChanged('denied')));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});
