import { Pressable, View } from 'react-native';
import type { PlatformServices } from '../../src/platform/services';
import { createSafeAreaProvider } from '../fakes/createSafeAreaProvider';

/** Native views for Jest. Each keeps its props, so a test can fire `regionChange` or `change` on it. */
export const testViews = {
  SafeAreaProvider: createSafeAreaProvider(47, 34),
  DatePicker: () => <View testID="date-picker" />,
  VideoPlayer: () => <View testID="video-player" />,
  map: {
    MapView: ({ children }) => <View testID="map">{children}</View>,
    MapPolyline: () => <View testID="map-polyline" />,
    MapMarker: ({ label, onPress, children }) => (
      <Pressable testID="map-marker" role="button" aria-label={label} onPress={onPress}>
        {children}
      </Pressable>
    ),
  },
} satisfies Partial<PlatformServices>;
