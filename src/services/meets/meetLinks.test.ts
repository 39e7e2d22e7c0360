import { Platform } from 'react-native';
import { buildMeet } from '../../../dev/testing/fixtures';
import { buildMapsUrl } from './meetLinks';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 'https://maps.apple.com/?ll=41.880000,-87.620000&q=A%26W%20%28rear%29'],
  ['android', 'geo:41.880000,-87.620000?q=41.880000,-87.620000(A%26W%20%28rear%29)'],
] as const)(
  'passes the coordinates and an escaped label to the maps app on %s',
  (os, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', os);

    expect(buildMapsUrl(buildMeet({ lat: 41.88, lng: -87.62, placeName: 'A&W (rear)' }))).toBe(
      expectedUrl,
    );
  },
);
