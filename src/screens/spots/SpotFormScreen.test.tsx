import { act, screen, userEvent } from '@testing-library/react-native';
import { createTestRuntime, type TestRuntime } from '../../../dev/testing/createTestRuntime';
import { createRefusal } from '../../../dev/testing/FakeHttpClient';
import { buildCatalogModel, buildSpot } from '../../../dev/testing/fixtures';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { fixReceived } from '../../store/deviceSlice';
import { SpotFormScreen } from './SpotFormScreen';

let runtime: TestRuntime;
let createSpot: jest.Mock;
let uploadPhoto: jest.Mock;

beforeEach(() => {
  createSpot = jest.fn(() => buildSpot());
  uploadPhoto = jest.fn(() => ({ url: '/media/f40.jpg' }));
  runtime = createTestRuntime({
    'GET /catalog': () => ({ items: [buildCatalogModel()] }),
    'POST /media': uploadPhoto,
    'POST /spots': createSpot,
  });
  runtime.services.location.setPosition({ lat: 41, lng: -87 });
});

async function fillForm(): Promise<void> {
  const { user } = await renderScreen(SpotFormScreen, runtime, { photoUri: 'file:///spot.jpg' });
  await user.press(await screen.findByText('Ferrari F40'));
  await user.paste(screen.getByLabelText('Year'), '1990');
}

function pressSave(): Promise<void> {
  return userEvent.press(screen.getByRole('button', { name: 'Save spot' }));
}

it('shows the rarity before saving', async () => {
  await fillForm();

  expect(screen.getByText('Legendary')).toBeOnTheScreen();
});

it('sends the coordinates of the photo after the user has moved', async () => {
  await fillForm();
  await act(async () => runtime.services.location.setPosition({ lat: 42, lng: -88 }));

  await pressSave();

  expect(createSpot.mock.calls).toMatchObject([[{ data: { lat: 41, lng: -87 } }]]);
});

it('ignores a stale fix', async () => {
  runtime.store.dispatch(fixReceived({ lat: 10, lng: 10, speed: 0, timestamp: 0 }));
  await fillForm();

  await pressSave();

  expect(createSpot.mock.calls).toMatchObject([[{ data: { lat: 41, lng: -87 } }]]);
});

it('uploads nothing without the location permission', async () => {
  runtime.services.location.permission = 'denied';
  await fillForm();

  await pressSave();

  expect(screen.getByText("This spot can't be saved without your location.")).toBeOnTheScreen();
  expect(uploadPhoto).not.toHaveBeenCalled();
});

it('retries a failed save with the same id and upload', async () => {
  createSpot.mockImplementationOnce(createRefusal(0, 'network_error'));
  await fillForm();

  await pressSave();
  await pressSave();

  const [firstBody, retryBody] = createSpot.mock.calls.map(([request]) => request.data);
  expect(retryBody).toEqual(firstBody);
  expect(uploadPhoto).toHaveBeenCalledTimes(1);
});
