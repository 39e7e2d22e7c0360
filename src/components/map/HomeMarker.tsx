import { View } from 'react-native';
import { useServices } from '../../platform/services';
import { applyOpacity, createThemedStyles, radius } from '../../theme';
import type { Coordinates } from '../../utils/geo';
import { Icon } from '../ui';

const MARKER_SIZE = 88;

/** Drawn as an area, because only the city is stored. */
export function HomeMarker({ coordinates }: { coordinates: Coordinates }) {
  const styles = useStyles();
  const { MapMarker } = useServices().map;
  return (
    <MapMarker
      coordinates={coordinates}
      label="Home city"
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      anchor="center"
      contentKey="home"
    >
      <View style={styles.area}>
        <View style={styles.center}>
          <Icon name="home" size={18} color="onPrimary" />
        </View>
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    padding: 23,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: applyOpacity(colors.primary, 0.22),
  },
  center: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
