import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { NotificationOptionsScreen } from './NotificationOptionsScreen';

const handlers = { 'GET /me/notification-options': () => ({ mutedKinds: ['clubs'] }) };

it('adds a kind to the muted ones', async () => {
  const runtime = createTestRuntime(handlers);
  await renderScreen(NotificationOptionsScreen, runtime);

  await fireEventAsync(await screen.findByLabelText('Followers'), 'valueChange', false);

  const request = runtime.http.requests.find(({ method }) => method === 'PUT');
  expect(request?.data).toEqual({ mutedKinds: ['clubs', 'follows'] });
});

it('explains a denied permission', async () => {
  const runtime = createTestRuntime(handlers);
  runtime.services.notifier.permission = 'denied';

  await renderScreen(NotificationOptionsScreen, runtime);

  expect(await screen.findByText(/^Your phone isn't showing/)).toBeOnTheScreen();
});
