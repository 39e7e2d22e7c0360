import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { VerticalFade } from '../../components/artwork/Gradients';
import { UserLocationMarker } from '../../components/map/UserLocationMarker';
import { MeetListSheet } from '../../components/meets/MeetListSheet';
import { MeetMarker } from '../../components/meets/MeetMarker';
import {
  Banner,
  ChipGroup,
  EmptyState,
  ErrorState,
  IconButton,
  OfflineBanner,
  RowSkeletons,
  Screen,
  TabHeader,
  type ChipOption,
} from '../../components/ui';
import { useMapCenter } from '../../hooks/meets/useMapCenter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useLocationWatch } from '../../hooks/useLocationWatch';
import { useNow } from '../../hooks/useNow';
import type { MapHandle } from '../../platform/map';
import { useServices } from '../../platform/services';
import { useListMeetsQuery, type MeetType } from '../../services/api/generated/endpoints';
import { spacing, useTheme } from '../../theme';
import { MEET_TYPE_OPTIONS } from '../../theme/meetTypes';
import { getViewport } from '../../utils/geo';
import { getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';

const TYPE_FILTERS: ChipOption<MeetType | undefined>[] = [
  { value: undefined, label: 'All' },
  ...MEET_TYPE_OPTIONS,
];
const HEADER_HEIGHT = 116;
const SHEET_HEIGHT_RATIO = 0.28;

export function MapScreen() {
  const navigation = useNavigation();
  const { MapView } = useServices().map;
  const { isDark, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetHeight = Math.round(useWindowDimensions().height * SHEET_HEIGHT_RATIO);
  const nowMs = useNow();

  const mapRef = useRef<MapHandle>(null);
  const { permission, enableLocation } = useLocationWatch();
  const { initialRegion, recenterMap } = useMapCenter(mapRef);
  const [region, setRegion] = useState(initialRegion);
  const [type, setType] = useState<MeetType>();

  const { data, error, refetch } = useListMeetsQuery({
    ...getViewport(useDebouncedValue(region)),
    type,
  });
  const meets = data?.items.filter(meet => getMeetStatus(meet, nowMs) !== 'ended') ?? [];
  const liveMeets = meets.filter(meet => getMeetStatus(meet, nowMs) === 'live');
  const loadingState = error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <RowSkeletons count={3} />
  );

  return (
    <Screen isFullBleed>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
        isDark={isDark}
        padding={{ top: insets.top + HEADER_HEIGHT, bottom: sheetHeight }}
        onRegionChange={setRegion}
      >
        <UserLocationMarker />
        {meets.map(meet => (
          <MeetMarker
            key={meet.id}
            coordinates={meet}
            type={meet.type}
            label={`Pin: ${meet.title}`}
            presentCount={liveMeets.includes(meet) ? meet.presentCount : undefined}
            onPress={() => navigation.navigate('MeetDetail', { meetId: meet.id })}
          />
        ))}
      </MapView>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <VerticalFade color={colors.background} opacities={[1, 0.95, 0.8, 0]} />
        <TabHeader
          title="Meets"
          subtitle={joinDetails(
            `${meets.length} nearby`,
            liveMeets.length > 0 && `${liveMeets.length} live now`,
          )}
          actions={
            <IconButton
              variant="primary"
              icon="add"
              label="Host a meet"
              onPress={() => navigation.navigate('MeetForm', { region })}
            />
          }
        />
        <ChipGroup
          label="Meet type"
          isScrollable
          options={TYPE_FILTERS}
          value={type}
          onChange={setType}
        />
        <OfflineBanner />
        {permission === 'denied' && (
          <Banner
            icon="location-outline"
            message="Location is off, so the map can't center on you."
            actions={[{ label: 'Turn on', onPress: enableLocation }]}
            style={styles.banner}
          />
        )}
      </View>
      <IconButton
        variant="floating"
        icon="locate"
        label="Center on me"
        onPress={recenterMap}
        style={[styles.recenterButton, { bottom: sheetHeight + spacing.md }]}
      />
      <MeetListSheet
        meets={meets}
        nowMs={nowMs}
        collapsedHeight={sheetHeight}
        placeholder={
          data ? (
            <EmptyState
              title="No meets here yet"
              message="Move the map, or tap + to host the first one."
            />
          ) : (
            loadingState
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  banner: { marginHorizontal: spacing.lg },
  recenterButton: { position: 'absolute', right: spacing.lg },
});
