import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapMeets } from '../../hooks/meets/useMapMeets';
import type { MeetType } from '../../services/api/generated/endpoints';
import type { MeetDay, MeetFilters } from '../../services/meets/meetFilters';
import { useTheme } from '../../theme';
import { MEET_TYPE_OPTIONS } from '../../theme/meetTypes';
import { getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { VerticalFade } from '../artwork/Gradients';
import { ChipGroup, IconButton, TabHeader, type ChipOption } from '../ui';

export const MAP_HEADER_HEIGHT = 116;

const TYPE_FILTERS: ChipOption<MeetType | undefined>[] = [
  { value: undefined, label: 'All' },
  ...MEET_TYPE_OPTIONS,
];
const COUNT_SUFFIXES: Record<MeetDay, string> = {
  all: 'nearby',
  today: 'today',
  weekend: 'this weekend',
};

interface MapHeaderProps {
  mapMeets: MapMeets;
  filters: MeetFilters;
  nowMs: number;
  onFiltersChange(filters: MeetFilters): void;
  onHost(): void;
}

function describeArea(
  { visibleMeets, isLoading, isTruncated, error }: MapMeets,
  day: MeetDay,
  nowMs: number,
): string {
  if (visibleMeets.length === 0) {
    return isLoading || error ? "What's on around you" : `None ${COUNT_SUFFIXES[day]}`;
  }
  const liveCount = visibleMeets.filter(meet => getMeetStatus(meet, nowMs) === 'live').length;
  return joinDetails(
    `${visibleMeets.length}${isTruncated ? '+' : ''} ${COUNT_SUFFIXES[day]}`,
    liveCount > 0 && `${liveCount} live now`,
  );
}

export function MapHeader({ mapMeets, filters, nowMs, onFiltersChange, onHost }: MapHeaderProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <VerticalFade color={colors.background} opacities={[1, 0.97, 0.85, 0]} />
      <TabHeader
        title="Meets"
        subtitle={describeArea(mapMeets, filters.day, nowMs)}
        actions={
          <>
            <IconButton
              variant="floating"
              icon="calendar-outline"
              label="My meets"
              onPress={() => navigation.navigate('MyMeets')}
            />
            <IconButton variant="primary" icon="add" label="Host a meet" onPress={onHost} />
          </>
        }
      />
      <ChipGroup
        label="Meet type"
        isScrollable
        options={TYPE_FILTERS}
        value={filters.type}
        onChange={type => onFiltersChange({ ...filters, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { pointerEvents: 'box-none' } });
