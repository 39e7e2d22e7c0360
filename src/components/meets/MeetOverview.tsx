import { useDistanceLabel } from '../../hooks/meets/useDistanceLabel';
import { useNow } from '../../hooks/useNow';
import type { Meet } from '../../services/api/generated/endpoints';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatNumber } from '../../utils/locale';
import { formatMeetCountdown, formatMeetSchedule, getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Column, ListRow, Row, Text } from '../ui';

export function MeetOverview({ meet }: { meet: Meet }) {
  const nowMs = useNow();
  const distanceLabel = useDistanceLabel(meet);
  const { label, icon } = MEET_TYPES[meet.type];

  return (
    <Column gap="sm" paddingHorizontal="lg">
      <Row gap="sm">
        {getMeetStatus(meet, nowMs) === 'live' && (
          <Badge label="Live" tone="success" hasDot isUppercase />
        )}
        <Badge
          label={label}
          icon={icon}
          tone={meet.type === 'coffee' ? 'warning' : 'accent'}
          isUppercase
        />
        {meet.visibility === 'followers' && (
          <Badge label="Followers only" icon="lock-closed" isUppercase />
        )}
      </Row>
      <Text role="heading" variant="heading">
        {meet.title}
      </Text>
      <Column>
        <ListRow
          icon="time-outline"
          title={formatMeetSchedule(meet, nowMs)}
          subtitle={formatMeetCountdown(meet, nowMs)}
        />
        <ListRow
          icon="location-outline"
          title={meet.placeName}
          subtitle={distanceLabel && `${distanceLabel} away`}
        />
        <ListRow
          leading={<Avatar name={meet.host.displayName} imageUrl={meet.host.avatarUrl} />}
          title={`Hosted by ${meet.host.displayName}`}
          subtitle={joinDetails(`@${meet.host.handle}`, `${formatNumber(meet.rsvpCount)} going`)}
        />
      </Column>
    </Column>
  );
}
