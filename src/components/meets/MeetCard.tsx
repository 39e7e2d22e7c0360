import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useDistanceLabel } from '../../hooks/meets/useDistanceLabel';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { formatNumber } from '../../utils/locale';
import { formatMeetTime, getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { Badge, Card, Column, Icon, Row, Text } from '../ui';
import { MeetDateTile } from './MeetDateTile';
import { formatPresence } from './meetLabels';

interface MeetCardProps {
  meet: MeetSummary;
  nowMs: number;
}

function formatDetails({ meet, nowMs }: MeetCardProps, distanceLabel: string | undefined): string {
  switch (getMeetStatus(meet, nowMs)) {
    case 'upcoming':
      return joinDetails(
        formatMeetTime(meet.startAt, meet.timeZone),
        distanceLabel,
        meet.rsvpCount > 0 && `${formatNumber(meet.rsvpCount)} going`,
      );
    case 'live':
      return joinDetails(`Until ${formatMeetTime(meet.endAt, meet.timeZone)}`, distanceLabel);
    case 'ended':
      return meet.isCancelled ? meet.placeName : joinDetails('Ended', meet.placeName);
  }
}

function StatusAccessory({ meet, nowMs }: MeetCardProps) {
  if (meet.isCancelled) {
    return <Badge tone="danger" label="Cancelled" />;
  }
  return getMeetStatus(meet, nowMs) === 'live' ? (
    <Badge tone="success" hasDot isUppercase label={formatPresence(meet.presentCount)} />
  ) : (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  );
}

/** A meet in a list. Opens Meet detail. `children` appear below the summary. */
export const MeetCard = memo(({ children, ...props }: MeetCardProps & { children?: ReactNode }) => {
  const { meet } = props;
  const navigation = useNavigation();
  const distanceLabel = useDistanceLabel(meet);
  return (
    <Card onPress={() => navigation.navigate('MeetDetail', { meetId: meet.id })}>
      <Row gap="md" padding="md">
        <MeetDateTile {...props} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={2}>
            {meet.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatDetails(props, distanceLabel)}
          </Text>
        </Column>
        <StatusAccessory {...props} />
      </Row>
      {children}
    </Card>
  );
});
