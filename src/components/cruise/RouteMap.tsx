import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import { useTheme } from '../../theme';
import { getEnclosingRegion, type Coordinates } from '../../utils/geo';
import { RouteOverlay } from './RouteOverlay';

/** A still map of a whole route. */
export function RouteMap({ route, height }: { route: Coordinates[]; height: number }) {
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  const region = getEnclosingRegion(route);
  return (
    <View style={[styles.container, { height }]}>
      <MapView
        key={JSON.stringify(region)}
        initialRegion={region}
        isDark={isDark}
        isInteractive={false}
      >
        <RouteOverlay route={route} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
