import { StyleSheet, View } from 'react-native';
import type { MapViewProps } from '../../platform/map';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme';
import type { MapRegion } from '../../utils/geo';

interface StillMapProps extends Pick<MapViewProps, 'padding' | 'children'> {
  region: MapRegion;
  height: number;
}

/** A map that takes no gestures, so it can sit in a scroll view or a button. */
export function StillMap({ region, height, ...mapProps }: StillMapProps) {
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  return (
    <View style={[styles.container, { height }]}>
      <MapView
        key={`${region.lat} ${region.lng}`}
        initialRegion={region}
        isDark={isDark}
        isInteractive={false}
        {...mapProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
