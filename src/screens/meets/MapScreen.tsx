import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UserLocationMarker } from '../../components/map/UserLocationMarker';
import { LiveMeetRooms } from '../../components/meets/LiveMeetRooms';
import { MapBanners } from '../../components/meets/MapBanners';
import { MAP_HEADER_HEIGHT, MapHeader } from '../../components/meets/MapHeader';
import { MeetListSheet } from '../../components/meets/MeetListSheet';
import { MeetPins } from '../../components/meets/MeetPins';
import { IconButton, Screen } from '../../components/ui';
import { useMapCenter } from '../../hooks/meets/useMapCenter';
import { useMapMeets } from '../../hooks/meets/useMapMeets';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNow } from '../../hooks/useNow';
import type { MapHandle } from '../../platform/map';
import { useServices } from '../../platform/services';
import { getZoom } from '../../services/meets/meetClusters';
import { NO_FILTERS } from '../../services/meets/meetFilters';
import { spacing, useTheme } from '../../theme';
import type { MapRegion } from '../../utils/geo';
import { getMeetStatus } from '../../utils/meetTime';

const SHEET_HEIGHT_RATIO = 0.29;

export function MapScreen() {
  const navigation = useNavigation();
  const { MapView } = useServices().map;
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetHeight = Math.round(height * SHEET_HEIGHT_RATIO);
  const nowMs = useNow();

  const mapRef = useRef<MapHandle>(null);
  const { permission, enableLocation } = useLocationWatch();
  const { initialRegion, recenterMap } = useMapCenter(mapRef);
  const [region, setRegion] = useState(initialRegion);
  const [filters, setFilters] = useState(NO_FILTERS);
  const mapMeets = useMapMeets(region, filters, nowMs);
  const showRegion = useCallback((target: MapRegion) => mapRef.current?.showRegion(target), []);
  const controlProps = {
    mapMeets,
    filters,
    nowMs,
    onFiltersChange: setFilters,
    onHost: () => navigation.navigate('MeetForm', { region }),
  };

  return (
    <Screen isFullBleed>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        isDark={isDark}
        padding={{ top: insets.top + MAP_HEADER_HEIGHT, bottom: sheetHeight }}
        onRegionChange={setRegion}
      >
        <UserLocationMarker />
        <MeetPins
          meets={mapMeets.loadedMeets}
          zoom={getZoom(region, width)}
          nowMs={nowMs}
          onZoomIn={showRegion}
        />
      </MapView>
      <LiveMeetRooms
        meets={mapMeets.visibleMeets.filter(meet => getMeetStatus(meet, nowMs) === 'live')}
      />
      <MapHeader {...controlProps} />
      <MapBanners
        mapMeets={mapMeets}
        isLocationDenied={permission === 'denied'}
        onEnableLocation={enableLocation}
      />
      <IconButton
        variant="floating"
        icon="locate"
        label="Center on me"
        onPress={recenterMap}
        style={[styles.recenterButton, { bottom: sheetHeight + spacing.md }]}
      />
      <MeetListSheet {...controlProps} mapCenter={region} collapsedHeight={sheetHeight} />
    </Screen>
  );
}

const styles = StyleSheet.create({ recenterButton: { position: 'absolute', right: spacing.lg } });
