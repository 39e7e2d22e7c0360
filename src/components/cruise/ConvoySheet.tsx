import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet } from 'react-native';
import { useMemberMenu } from '../../hooks/cruise/useMemberMenu';
import type { Convoy, ConvoyMember } from '../../services/cruise/convoy';
import { selectIsSocketConnected, selectLocationPermission } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { MapSheet } from '../map/MapSheet';
import { Badge, Row, Text } from '../ui';
import { CONVOY_ROW_HEIGHT, ConvoyRow } from './ConvoyRow';
import { InviteCard } from './InviteCard';

/** The sheet's handle and title. */
const HEADER_HEIGHT = 52;
/** The height that the gap card, the buttons and a usable map need. */
const RESERVED_HEIGHT = 480;
const MAX_COLLAPSED_ROW_COUNT = 4;

/** Shows whole rows, and half of the next one if the list continues. */
export function getCollapsedSheetHeight(memberCount: number, windowHeight: number): number {
  const fittingRowCount = Math.floor((windowHeight - RESERVED_HEIGHT) / CONVOY_ROW_HEIGHT);
  const maxRowCount = Math.max(1, Math.min(fittingRowCount, MAX_COLLAPSED_ROW_COUNT));
  return HEADER_HEIGHT + CONVOY_ROW_HEIGHT * Math.min(memberCount, maxRowCount + 0.5);
}

function SharingBadge({ me }: Pick<Convoy, 'me'>) {
  const isSocketConnected = useAppSelector(selectIsSocketConnected);
  const permission = useAppSelector(selectLocationPermission);
  if (me?.isPaused) {
    return <Badge label="Paused" tone="warning" icon="pause" isUppercase />;
  }
  return isSocketConnected && permission === 'granted' && !me?.isSignalLost ? (
    <Badge label="Sharing" tone="success" hasDot isUppercase />
  ) : (
    <Badge label="Not sharing" hasDot isUppercase />
  );
}

export function ConvoySheet({
  convoy,
  collapsedHeight,
}: {
  convoy: Convoy;
  collapsedHeight: number;
}) {
  const { cruise, members, me } = convoy;
  const openMemberMenu = useMemberMenu(cruise);
  return (
    <MapSheet collapsedHeight={collapsedHeight} color="surface">
      <Row gap="sm" justify="space-between" style={styles.header}>
        <Text role="heading" variant="section" numberOfLines={1}>
          {cruise.name}
        </Text>
        <SharingBadge me={me} />
      </Row>
      <BottomSheetFlatList<ConvoyMember>
        data={members}
        keyExtractor={(member: ConvoyMember) => member.userId}
        renderItem={({ item, index }: { item: ConvoyMember; index: number }) => (
          <ConvoyRow
            member={item}
            isFirst={index === 0}
            onPress={me?.role === 'lead' && !item.isMe ? () => openMemberMenu(item) : undefined}
          />
        )}
        ListFooterComponent={<InviteCard cruise={cruise} />}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.list}
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg },
  footer: { paddingVertical: spacing.lg },
});
