import { View } from 'react-native';
import { useServices } from '../../platform/services';
import { applyOpacity, createThemedStyles, radius } from '../../theme';
import { getEnclosingRegion, type Coordinates, type MapRegion } from '../../utils/geo';
import { StillMap } from '../map/StillMap';
import { Card, Column, Icon, Row, Text } from '../ui';

const PIN_SIZE = 32;
const AREA_SIZE = 72;
/** At this span, the area marker covers about the 0.1° to which coordinates are rounded. */
const APPROXIMATE_SPAN_DEGREES = 0.2;

interface SpotMapProps {
  locations: Coordinates[];
  isExact: boolean;
  height: number;
}

function getRegion(locations: Coordinates[], isExact: boolean): MapRegion {
  const region = getEnclosingRegion(locations);
  return isExact
    ? region
    : { ...region, latDelta: Math.max(region.latDelta, APPROXIMATE_SPAN_DEGREES) };
}

export function SpotMap({ locations, isExact, height }: SpotMapProps) {
  const styles = useStyles();
  const { MapMarker } = useServices().map;
  const markerSize = isExact ? PIN_SIZE : AREA_SIZE;
  return (
    <Card>
      <StillMap region={getRegion(locations, isExact)} height={height}>
        {locations.map((coordinates, index) => (
          <MapMarker
            key={index}
            coordinates={coordinates}
            label="Spot location"
            width={markerSize}
            height={markerSize}
            anchor="center"
            contentKey="spot"
          >
            <View style={isExact ? styles.pin : styles.area}>
              {isExact && <Icon name="camera" size={15} color="onPrimary" />}
            </View>
          </MapMarker>
        ))}
      </StillMap>
      <Row gap="sm" padding="md">
        <Icon name="lock-closed" size={14} color="textMuted" />
        <Column flex>
          <Text variant="caption" color="textMuted">
            {isExact ? 'Only you see the exact location.' : 'The location is approximate.'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.onPrimary,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  area: {
    flex: 1,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radius.round,
    backgroundColor: applyOpacity(colors.primary, 0.3),
  },
}));
