import { View } from 'react-native';
import { useServices } from '../../platform/services';
import type { MeetType } from '../../services/api/generated/endpoints';
import { applyOpacity, createThemedStyles, radius, spacing } from '../../theme';
import { MEET_TYPES } from '../../theme/meetTypes';
import type { Coordinates } from '../../utils/geo';
import { Icon, Text } from '../ui';
import { formatPresence } from './meetLabels';

interface MeetMarkerProps {
  coordinates: Coordinates;
  type: MeetType;
  label: string;
  /** Set for a live meet. */
  presentCount?: number;
  onPress?(): void;
}

export function MeetMarker({ type, presentCount, ...markerProps }: MeetMarkerProps) {
  const styles = useStyles();
  const { MapMarker } = useServices().map;
  const { icon, fill } = MEET_TYPES[type];
  const isLive = presentCount !== undefined;

  return (
    <MapMarker
      {...markerProps}
      width={isLive ? 132 : 44}
      height={isLive ? 54 : 48}
      anchor="bottom"
      zIndex={isLive ? 3 : 1}
      contentKey={`${type} ${presentCount}`}
    >
      <View style={styles.marker}>
        <View style={isLive && styles.liveHalo}>
          <View>
            <View style={[styles.tip, styles.tipOutline]} />
            <View style={[styles.bubble, isLive && styles.liveBubble, { backgroundColor: fill }]}>
              <Icon name={icon} size={17} color="onPrimary" />
              {isLive && (
                <Text variant="label" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
                  {formatPresence(presentCount)}
                </Text>
              )}
            </View>
            <View style={[styles.tip, styles.tipFill, { backgroundColor: fill }]} />
          </View>
        </View>
      </View>
    </MapMarker>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  marker: { alignItems: 'center' },
  bubble: {
    ...floatingShadow,
    minWidth: 40,
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  liveBubble: { paddingHorizontal: 10 },
  liveHalo: {
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.successFill, 0.4),
  },
  tip: { position: 'absolute', alignSelf: 'center', transform: [{ rotate: '45deg' }] },
  tipOutline: {
    bottom: -5,
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.onPrimary,
  },
  tipFill: { bottom: -3, width: 10, height: 10, borderRadius: 1 },
}));
