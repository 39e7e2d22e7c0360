import { memo } from 'react';
import { View } from 'react-native';
import { useServices } from '../../platform/services';
import { applyOpacity, createThemedStyles, radius, size, useTheme } from '../../theme';
import { ROUTE_COLORS } from '../../theme/cruise';
import type { Coordinates } from '../../utils/geo';
import { Column, Icon, Text } from '../ui';

interface RoutePointProps {
  coordinates: Coordinates;
  index: number;
  isLast: boolean;
  onPress?(): void;
}

const START = { label: 'Start', icon: 'play', fill: 'successFill', color: 'onBrightFill' } as const;
const DESTINATION = {
  label: 'Destination',
  icon: 'flag',
  fill: 'dangerFill',
  color: 'onPrimary',
} as const;

function RoutePoint({ coordinates, index, isLast, onPress }: RoutePointProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapMarker } = useServices().map;
  const endpoint = index === 0 ? START : isLast && DESTINATION;
  const label = endpoint ? endpoint.label : `Waypoint ${index}`;
  return (
    <MapMarker
      coordinates={coordinates}
      label={onPress ? `Remove ${label.toLowerCase()}` : label}
      width={size.touchTarget}
      height={size.touchTarget}
      anchor="center"
      contentKey={label}
      onPress={onPress}
    >
      <Column flex align="center" justify="center">
        <View style={[styles.point, endpoint && { backgroundColor: colors[endpoint.fill] }]}>
          {endpoint ? (
            <Icon name={endpoint.icon} size={13} color={endpoint.color} />
          ) : (
            <Text variant="tiny" color="onPrimary" allowFontScaling={false}>
              {index}
            </Text>
          )}
        </View>
      </Column>
    </MapMarker>
  );
}

interface RouteOverlayProps {
  route: Coordinates[];
  /** Makes the points tappable, and shows the waypoints between the two ends. */
  onPointPress?(index: number): void;
}

/** A route's line and markers, as children of a MapView. */
export const RouteOverlay = memo(function RouteOverlayContent({
  route,
  onPointPress,
}: RouteOverlayProps) {
  const { MapPolyline } = useServices().map;
  const color = useTheme().isDark ? ROUTE_COLORS.dark : ROUTE_COLORS.light;
  return (
    <>
      {route.length > 1 && (
        <MapPolyline points={route} color={applyOpacity(color, 0.25)} width={12} />
      )}
      {route.length > 1 && <MapPolyline points={route} color={color} width={5} />}
      {route.map((coordinates, index) => {
        const isLast = index === route.length - 1;
        return onPointPress || index === 0 || isLast ? (
          <RoutePoint
            key={index}
            coordinates={coordinates}
            index={index}
            isLast={isLast}
            onPress={onPointPress && (() => onPointPress(index))}
          />
        ) : null;
      })}
    </>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  point: {
    minWidth: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));
