import { StyleSheet, View } from 'react-native';
import { useServices } from '../../platform/services';
import type { MeetType } from '../../services/api/generated/endpoints';
import { useTheme } from '../../theme';
import { createRegion, STREET_SPAN_DEGREES, type Coordinates } from '../../utils/geo';
import { MeetMarker } from './MeetMarker';

interface MeetPlaceMapProps {
  coordinates: Coordinates;
  type: MeetType;
  height: number;
  /** The height that the status bar covers. */
  topInset?: number;
}

const MARKER_HEIGHT = 40;

/** A still map of a meet's place. */
export function MeetPlaceMap({ coordinates, type, height, topInset = 0 }: MeetPlaceMapProps) {
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  return (
    <View style={[styles.container, { height }]}>
      <MapView
        key={`${coordinates.lat} ${coordinates.lng}`}
        initialRegion={createRegion(coordinates, STREET_SPAN_DEGREES / 2)}
        isDark={isDark}
        isInteractive={false}
        padding={{ top: Math.max(topInset, MARKER_HEIGHT), bottom: 0 }}
      >
        <MeetMarker coordinates={coordinates} type={type} label="Meet location" />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
