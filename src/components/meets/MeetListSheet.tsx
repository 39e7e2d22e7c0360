import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MapMeets } from '../../hooks/meets/useMapMeets';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import {
  hasActiveFilter,
  NO_FILTERS,
  sortMeets,
  type MeetDay,
  type MeetFilters,
  type MeetOrder,
} from '../../services/meets/meetFilters';
import { selectFix } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import type { Coordinates } from '../../utils/geo';
import { MapSheet } from '../map/MapSheet';
import { Column, Row, Text } from '../ui';
import { AreaPlaceholder } from './AreaPlaceholder';
import { MeetCard } from './MeetCard';
import { MenuSelect, type MenuOption } from './MenuSelect';
import { PresentCars } from './PresentCars';

const DAY_OPTIONS: MenuOption<MeetDay>[] = [
  { value: 'all', label: 'Any day', icon: 'calendar-outline' },
  { value: 'today', label: 'Today', icon: 'today-outline' },
  {
    value: 'weekend',
    label: 'Weekend',
    description: 'This Friday evening to Sunday',
    icon: 'sunny-outline',
  },
];
const ORDER_OPTIONS: MenuOption<MeetOrder>[] = [
  { value: 'time', label: 'Soonest', icon: 'time-outline' },
  { value: 'distance', label: 'Nearest', icon: 'navigate-outline' },
];
/** Each row of cars costs a request, so only the first cards have one. */
const CARDS_WITH_CARS_COUNT = 3;

interface MeetListSheetProps {
  mapMeets: MapMeets;
  /** Distances are measured from here while the phone has no fix. */
  mapCenter: Coordinates;
  filters: MeetFilters;
  nowMs: number;
  collapsedHeight: number;
  onFiltersChange(filters: MeetFilters): void;
  onHost(): void;
}

export function MeetListSheet({
  mapMeets,
  mapCenter,
  filters,
  nowMs,
  collapsedHeight,
  onFiltersChange,
  onHost,
}: MeetListSheetProps) {
  const [order, setOrder] = useState<MeetOrder>('time');
  const origin =
    useAppSelector(state => (order === 'distance' ? selectFix(state) : null)) ?? mapCenter;
  const { visibleMeets } = mapMeets;
  const meets = useMemo(
    () => sortMeets(visibleMeets, order, origin),
    [visibleMeets, order, origin],
  );

  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <Row gap="lg" paddingHorizontal="lg" style={styles.header}>
        <Column flex>
          <Text role="heading" variant="section" numberOfLines={1}>
            In this area
          </Text>
        </Column>
        <MenuSelect
          title="Day"
          options={DAY_OPTIONS}
          value={filters.day}
          onChange={day => onFiltersChange({ ...filters, day })}
        />
        <MenuSelect title="Sort by" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
      </Row>
      <BottomSheetFlatList<MeetSummary>
        data={meets}
        keyExtractor={(meet: MeetSummary) => meet.id}
        renderItem={({ item, index }: { item: MeetSummary; index: number }) => (
          <MeetCard meet={item} nowMs={nowMs}>
            {index < CARDS_WITH_CARS_COUNT && item.presentCount > 0 && <PresentCars meet={item} />}
          </MeetCard>
        )}
        ListEmptyComponent={
          <AreaPlaceholder
            mapMeets={mapMeets}
            isFiltered={hasActiveFilter(filters)}
            onClearFilters={() => onFiltersChange(NO_FILTERS)}
            onHost={onHost}
          />
        }
        contentContainerStyle={styles.list}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 0 },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: 2 },
});
