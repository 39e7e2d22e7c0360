import { useNavigation } from '@react-navigation/native';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { createThemedStyles, spacing } from '../../theme';
import { formatNumber } from '../../utils/locale';
import { formatMeetTime, getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { MeetDateTile } from '../meets/MeetDateTile';
import { Column, IconCircle, PressableScale, Text } from '../ui';
import type { BubbleProps } from './bubbleProps';

interface MeetBubbleProps extends BubbleProps {
  /** Null if the meet is deleted or hidden from the user. */
  meet: MeetSummary | null;
  nowMs: number;
}

function describeMeet(meet: MeetSummary, nowMs: number): string {
  if (meet.isCancelled) {
    return 'Cancelled';
  }
  switch (getMeetStatus(meet, nowMs)) {
    case 'upcoming':
      return joinDetails(
        formatMeetTime(meet.startAt, meet.timeZone),
        meet.rsvpCount > 0 && `${formatNumber(meet.rsvpCount)} going`,
      );
    case 'live':
      return joinDetails(
        'Live now',
        meet.presentCount > 0 && `${formatNumber(meet.presentCount)} here`,
      );
    case 'ended':
      return 'Ended';
  }
}

export function MeetBubble({ meet, nowMs, shapeStyle, onLongPress }: MeetBubbleProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <PressableScale
      onPress={meet ? () => navigation.navigate('MeetDetail', { meetId: meet.id }) : onLongPress}
      onLongPress={onLongPress}
      style={[styles.bubble, shapeStyle]}
    >
      {meet ? (
        <MeetDateTile meet={meet} nowMs={nowMs} />
      ) : (
        <IconCircle name="eye-off-outline" color="textMuted" />
      )}
      <Column flex>
        <Text variant="bodyStrong" numberOfLines={2}>
          {meet?.title ?? 'Meet not available'}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {meet ? describeMeet(meet, nowMs) : 'It may be private or deleted.'}
        </Text>
      </Column>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bubble: {
    ...elevation,
    width: 280,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    backgroundColor: colors.surface,
  },
}));
