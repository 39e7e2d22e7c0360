import { Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import { check, requestMultiple } from 'react-native-permissions';
import { createLocation } from './location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

it.each([
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['granted', 'granted'],
] as const)('maps the checked status %s to %s', async (nativeStatus, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(nativeStatus);

  expect(await createLocation().getPermission()).toBe(expectedStatus);
});

it('requests both accuracies on Android', async () => {
  Platform.OS = 'android';

  await createLocation().requestPermission();

  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

it('starts one watch, without a distance filter, for two listeners', () => {
  const location = createLocation();

  location.watchPosition(jest.fn());
  location.watchPosition(jest.fn());

  expect(
    jest.mocked(Geolocation.watchPosition).mock.calls.map(call => call[2]?.distanceFilter),
  ).toEqual([0]);
});

it('stops the watch only after its last listener', () => {
  const location = createLocation();
  const unsubscribeFunctions = [
    location.watchPosition(jest.fn()),
    location.watchPosition(jest.fn()),
  ];

  const clearCounts = unsubscribeFunctions.map(unsubscribe => {
    unsubscribe();
    return jest.mocked(Geolocation.clearWatch).mock.calls.length;
  });

  expect(clearCounts).toEqual([0, 1]);
});

it("reports iOS's unknown speed of -1 as 0", () => {
  const listener = jest.fn();
  createLocation().watchPosition(listener);
  const [reportPosition] = jest.mocked(Geolocation.watchPosition).mock.calls[0]!;

  reportPosition({ coords: { latitude: 1, longitude: 2, speed: -1 }, timestamp: 3 } as GeoPosition);

  expect(listener).toHaveBeenCalledWith({ lat: 1, lng: 2, speed: 0, timestamp: 3 });
});

it("allows Android's location settings dialog only for the first watch", () => {
  const location = createLocation();

  const unsubscribe = location.watchPosition(jest.fn());
  unsubscribe();
  location.watchPosition(jest.fn());

  expect(
    jest.mocked(Geolocation.watchPosition).mock.calls.map(call => call[2]?.showLocationDialog),
  ).toEqual([true, false]);
});
