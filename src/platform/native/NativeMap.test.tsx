import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { WORLD_REGION } from '../../utils/geo';
import { nativeMap } from './NativeMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const { MapView, MapMarker } = nativeMap;

function renderMarker(onPress?: () => void): void {
  render(
    <MapMarker
      coordinates={WORLD_REGION}
      label="Pin"
      width={40}
      height={40}
      anchor="bottom"
      contentKey="1"
      onPress={onPress}
    >
      {null}
    </MapMarker>,
  );
}

it("corrects Android's negative span across the antimeridian", () => {
  const onRegionChange = jest.fn();
  render(<MapView initialRegion={WORLD_REGION} isDark onRegionChange={onRegionChange} />);

  fireEvent(screen.root, 'regionChangeComplete', {
    latitude: 0,
    longitude: 180,
    latitudeDelta: 10,
    longitudeDelta: -340,
  });

  expect(onRegionChange).toHaveBeenCalledWith({ lat: 0, lng: 180, latDelta: 10, lngDelta: 20 });
});

it('reports a bubbled marker press as a map press', () => {
  const onPress = jest.fn();
  render(<MapView initialRegion={WORLD_REGION} isDark onPress={onPress} />);

  fireEvent.press(screen.root, {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

it.each([
  ['with', true, jest.fn()],
  ['without', false, undefined],
])('for a marker %s onPress, sets stopPropagation to %s', (_case, expectedValue, onPress) => {
  renderMarker(onPress);

  expect(screen.root.props.stopPropagation).toBe(expectedValue);
});

it("tracks a marker's view only until its content is drawn", () => {
  renderMarker();
  const wasTracking = screen.root.props.tracksViewChanges;

  act(() => jest.advanceTimersByTime(500));

  expect([wasTracking, screen.root.props.tracksViewChanges]).toEqual([true, false]);
});
