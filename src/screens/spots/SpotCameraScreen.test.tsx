import { act, screen } from '@testing-library/react-native';
import { useFakeViewfinder } from '../../../dev/fakes/FakeCamera';
import { createTestRuntime } from '../../../dev/testing/createTestRuntime';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { ViewfinderProps } from '../../platform/camera';
import { foregroundChanged } from '../../store/deviceSlice';
import { SpotCameraScreen } from './SpotCameraScreen';

function FailingViewfinder(props: ViewfinderProps): null {
  useFakeViewfinder(props, () => Promise.reject(new Error('capture failed')));
  return null;
}

it('opens the form with the captured photo', async () => {
  const { user, navigationActions } = await renderScreen(SpotCameraScreen, createTestRuntime());

  await user.press(await screen.findByRole('button', { name: 'Take photo' }));

  expect(navigationActions).toMatchObject([
    { payload: { name: 'SpotForm', params: { photoUri: 'file:///spot.jpg' } } },
  ]);
});

it('reports a failed capture', async () => {
  const runtime = createTestRuntime();
  runtime.services.camera.Viewfinder = FailingViewfinder;
  runtime.services.crashReporter = { reportError: jest.fn() };
  const { user } = await renderScreen(SpotCameraScreen, runtime);

  await user.press(await screen.findByRole('button', { name: 'Take photo' }));

  expect(await screen.findByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
});

it('starts the camera once a refused permission is granted in Settings', async () => {
  const runtime = createTestRuntime();
  runtime.services.camera.permission = 'denied';
  await renderScreen(SpotCameraScreen, runtime);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

  await act(async () => runtime.store.dispatch(foregroundChanged(false)));
  runtime.services.camera.permission = 'granted';
  await act(async () => runtime.store.dispatch(foregroundChanged(true)));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});
