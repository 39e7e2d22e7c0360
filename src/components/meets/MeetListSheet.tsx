import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { MapSheet } from '../map/MapSheet';
import { Text } from '../ui';
import { MeetCard } from './MeetCard';

interface MeetListSheetProps {
  meets: MeetSummary[];
  nowMs: number;
  collapsedHeight: number;
  placeholder: ReactElement;
}

export function MeetListSheet({ meets, nowMs, collapsedHeight, placeholder }: MeetListSheetProps) {
  return (
    <MapSheet collapsedHeight={collapsedHeight}>
      <Text role="heading" variant="section" style={styles.title}>
        In this area
      </Text>
      <BottomSheetFlatList<MeetSummary>
        data={meets}
        keyExtractor={(meet: MeetSummary) => meet.id}
        renderItem={({ item }: { item: MeetSummary }) => <MeetCard meet={item} nowMs={nowMs} />}
        ListEmptyComponent={placeholder}
        contentContainerStyle={styles.list}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
