import { View } from 'react-native';
import { useAttendeeUpdates } from '../../hooks/meets/useAttendeeUpdates';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { useAttendeePreviewQuery, type AttendeeListArg } from '../../services/api/meetLists';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatCarName } from '../../utils/carName';
import { formatNumber } from '../../utils/locale';
import { CarImage } from '../garage/CarImage';
import { Row, Skeleton, Text } from '../ui';

const CAR_COUNT = 4;
const TILE_HEIGHT = 46;
/** Everyone near a meet may have the map open, so it refetches far less often than Meet detail. */
const REFETCH_INTERVAL_MS = 15_000;

/** The latest cars to arrive at a meet, as a row of its card. */
export function PresentCars({ meet }: { meet: MeetSummary }) {
  const styles = useStyles();
  const listArg: AttendeeListArg = { meetId: meet.id, list: 'check-ins' };
  const { data, isLoading } = useAttendeePreviewQuery(listArg);
  useAttendeeUpdates(listArg, REFETCH_INTERVAL_MS);
  const cars = data?.items.flatMap(attendee => attendee.car ?? []).slice(0, CAR_COUNT) ?? [];
  const otherCount = meet.presentCount - cars.length;

  if (isLoading) {
    return (
      <Row style={styles.row}>
        <Skeleton height={TILE_HEIGHT} />
      </Row>
    );
  }
  if (cars.length === 0) {
    return null;
  }
  return (
    <Row gap="xs" style={styles.row}>
      {cars.map(car => (
        <View
          key={car.id}
          accessible
          role="img"
          aria-label={formatCarName(car)}
          style={styles.carTile}
        >
          <CarImage car={car} height={TILE_HEIGHT} />
        </View>
      ))}
      {otherCount > 0 && (
        <View style={styles.countTile}>
          <Text variant="figureSmall" color="textMuted" allowFontScaling={false}>
            +{formatNumber(otherCount)}
          </Text>
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  carTile: { flex: 1, maxWidth: 84, borderRadius: radius.badge, overflow: 'hidden' },
  countTile: {
    minWidth: TILE_HEIGHT,
    height: TILE_HEIGHT,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));
