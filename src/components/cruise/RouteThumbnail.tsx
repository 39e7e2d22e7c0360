import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { getEnclosingRegion, wrapLongitude, type Coordinates } from '../../utils/geo';

const THUMBNAIL_SIZE = 76;

function projectRoute(route: Coordinates[]): { cx: number; cy: number }[] {
  const region = getEnclosingRegion(route);
  const longitudeScale = Math.cos((region.lat * Math.PI) / 180);
  const pixelsPerDegree =
    THUMBNAIL_SIZE / Math.max(region.latDelta, region.lngDelta * longitudeScale);
  return route.map(({ lat, lng }) => ({
    cx: THUMBNAIL_SIZE / 2 + wrapLongitude(lng - region.lng) * longitudeScale * pixelsPerDegree,
    cy: THUMBNAIL_SIZE / 2 - (lat - region.lat) * pixelsPerDegree,
  }));
}

/** A route's shape. A native map in each row would make a list slow. */
export function RouteThumbnail({ route }: { route: Coordinates[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const pixels = projectRoute(route);
  const dotProps = { r: 4.5, stroke: colors.surface, strokeWidth: 1.5 };
  return (
    <View style={styles.tile} aria-hidden>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Polyline
          points={pixels.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle {...pixels[pixels.length - 1]} {...dotProps} fill={colors.danger} />
        <Circle {...pixels[0]} {...dotProps} fill={colors.success} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { borderRadius: radius.field, backgroundColor: colors.accentSurface },
}));
