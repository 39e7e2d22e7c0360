import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDistanceLabel } from '../../hooks/meets/useDistanceLabel';
import { useServices } from '../../platform/services';
import type { Meet } from '../../services/api/generated/endpoints';
import { buildMapsUrl } from '../../services/meets/meetLinks';
import { spacing } from '../../theme';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatNumber } from '../../utils/locale';
import {
  formatMeetCountdown,
  formatMeetSchedule,
  formatWeeklyRepeat,
  getMeetStatus,
} from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Button, Column, IconCircle, ListRow, Row, Text, useToast } from '../ui';

interface MeetOverviewProps {
  meet: Meet;
  nowMs: number;
}

function MeetBadges({ meet, nowMs }: MeetOverviewProps) {
  const status = getMeetStatus(meet, nowMs);
  const { label, icon, tone } = MEET_TYPES[meet.type];
  return (
    <Row gap="sm" style={styles.badges}>
      {status === 'live' && <Badge label="Live" tone="success" hasDot isUppercase />}
      {status === 'ended' && !meet.isCancelled && <Badge label="Ended" isUppercase />}
      {meet.isCancelled && (
        <Badge label="Cancelled" tone="danger" icon="close-circle" isUppercase />
      )}
      <Badge label={label} icon={icon} tone={tone} isUppercase />
      {meet.visibility === 'followers' && (
        <Badge label="Followers only" icon="lock-closed" isUppercase />
      )}
    </Row>
  );
}

function PlaceRow({ meet }: { meet: Meet }) {
  const { links } = useServices();
  const { showToast } = useToast();
  const distanceLabel = useDistanceLabel(meet);

  function openMaps(): void {
    links.openUrl(buildMapsUrl(meet)).catch(() => showToast("There's no maps app on this phone."));
  }

  // Not a ListRow, which would cut off a long name, and with it the gate or level.
  return (
    <Row gap="md" style={styles.placeRow}>
      <IconCircle name="location-outline" />
      <Column flex>
        <Text variant="bodyStrong" selectable>
          {meet.placeName}
        </Text>
        {distanceLabel ? (
          <Text variant="caption" color="textMuted">
            {distanceLabel} away
          </Text>
        ) : null}
      </Column>
      <Button variant="link" isCompact label="Open in Maps" onPress={openMaps} />
    </Row>
  );
}

export function MeetOverview({ meet, nowMs }: MeetOverviewProps) {
  const navigation = useNavigation();
  const { host } = meet;
  const isEnded = getMeetStatus(meet, nowMs) === 'ended';
  const isRepeating = isEnded ? meet.nextMeetId !== null : meet.repeatsWeekly;

  return (
    <Column gap="sm" paddingHorizontal="lg">
      <MeetBadges meet={meet} nowMs={nowMs} />
      <Text role="heading" variant="heading">
        {meet.title}
      </Text>
      <Column>
        <ListRow
          icon="time-outline"
          title={formatMeetSchedule(meet, nowMs)}
          subtitle={joinDetails(
            formatMeetCountdown(meet, nowMs),
            isRepeating && formatWeeklyRepeat(meet.startAt, meet.timeZone),
          )}
        />
        <PlaceRow meet={meet} />
        <ListRow
          leading={<Avatar name={host.displayName} imageUrl={host.avatarUrl} />}
          title={`Hosted by ${host.displayName}`}
          subtitle={joinDetails(
            `@${host.handle}`,
            !isEnded && meet.rsvpCount > 0 && `${formatNumber(meet.rsvpCount)} going`,
          )}
          onPress={() => navigation.navigate('UserProfile', { userId: host.id })}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
  placeRow: { paddingVertical: spacing.xs },
});
