import { memo } from 'react';
import { View } from 'react-native';
import { useServices } from '../../platform/services';
import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { applyOpacity, createThemedStyles, radius } from '../../theme';

const MARKER_SIZE = 44;

export const UserLocationMarker = memo(() => {
  const styles = useStyles();
  const { MapMarker } = useServices().map;
  const fix = useAppSelector(selectFix);
  return (
    fix && (
      <MapMarker
        coordinates={fix}
        label="Your location"
        width={MARKER_SIZE}
        height={MARKER_SIZE}
        anchor="center"
        contentKey="user"
      >
        <View style={styles.halo}>
          <View style={styles.dot} />
        </View>
      </MapMarker>
    )
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  halo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.userLocation, 0.2),
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    backgroundColor: colors.userLocation,
  },
}));
