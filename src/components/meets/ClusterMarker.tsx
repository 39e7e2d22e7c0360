import { View } from 'react-native';
import { useServices } from '../../platform/services';
import { applyOpacity, createThemedStyles, radius, spacing } from '../../theme';
import type { Coordinates } from '../../utils/geo';
import { formatNumber } from '../../utils/locale';
import { Text } from '../ui';
import { formatPresence } from './meetLabels';

interface ClusterMarkerProps {
  coordinates: Coordinates;
  label: string;
  meetCount: number;
  /** Set if any of the meets is live. */
  presentCount?: number;
  onPress(): void;
}

const HALO_SIZE = 54;

export function ClusterMarker({ meetCount, presentCount, ...markerProps }: ClusterMarkerProps) {
  const styles = useStyles();
  const { MapMarker } = useServices().map;
  const isLive = presentCount !== undefined;

  return (
    <MapMarker
      {...markerProps}
      width={isLive ? 84 : HALO_SIZE}
      height={isLive ? 68 : HALO_SIZE}
      anchor="center"
      zIndex={isLive ? 3 : 2}
      contentKey={`${meetCount} ${presentCount}`}
    >
      <View style={styles.marker}>
        <View style={[styles.halo, isLive && styles.liveHalo]}>
          <View style={styles.bubble}>
            <Text variant="bodyStrong" color="onPrimary" allowFontScaling={false}>
              {formatNumber(meetCount)}
            </Text>
          </View>
        </View>
        {isLive && (
          <View style={styles.liveTag}>
            <Text variant="tiny" color="onBrightFill" numberOfLines={1} allowFontScaling={false}>
              {formatPresence(presentCount)}
            </Text>
          </View>
        )}
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    padding: 6,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.primary, 0.3),
  },
  liveHalo: { backgroundColor: applyOpacity(colors.successFill, 0.4) },
  bubble: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
  liveTag: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.successFill,
  },
}));
