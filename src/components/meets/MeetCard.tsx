import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDistanceLabel } from '../../hooks/meets/useDistanceLabel';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { radius, size } from '../../theme';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatDate, formatNumber } from '../../utils/locale';
import { formatMeetTime, getMeetStatus } from '../../utils/meetTime';
import { joinDetails } from '../../utils/text';
import { Badge, Card, Column, Icon, Row, Text } from '../ui';

function MeetDateTile({ meet: { type, startAt, timeZone } }: { meet: MeetSummary }) {
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.dateTile, { backgroundColor: MEET_TYPES[type].fill }]}
    >
      <Text variant="overline" color="onPrimary" allowFontScaling={false}>
        {formatDate(startAt, { weekday: 'short', timeZone })}
      </Text>
      <Text variant="figure" color="onPrimary" allowFontScaling={false} style={styles.day}>
        {formatDate(startAt, { day: 'numeric', timeZone })}
      </Text>
    </Column>
  );
}

/** A meet in a list. Opens Meet detail. */
export function MeetCard({ meet, nowMs }: { meet: MeetSummary; nowMs: number }) {
  const navigation = useNavigation();
  const distanceLabel = useDistanceLabel(meet);
  const isLive = getMeetStatus(meet, nowMs) === 'live';
  const details = isLive
    ? joinDetails(`Until ${formatMeetTime(meet.endAt, meet.timeZone)}`, distanceLabel)
    : joinDetails(
        formatMeetTime(meet.startAt, meet.timeZone),
        distanceLabel,
        meet.rsvpCount > 0 && `${formatNumber(meet.rsvpCount)} going`,
      );

  return (
    <Card onPress={() => navigation.navigate('MeetDetail', { meetId: meet.id })}>
      <Row gap="md" padding="md">
        <MeetDateTile meet={meet} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {meet.title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {details}
          </Text>
        </Column>
        {isLive ? (
          <Badge
            tone="success"
            hasDot
            isUppercase
            label={`${formatNumber(meet.presentCount)} here`}
          />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dateTile: { width: size.control, height: size.control, borderRadius: radius.field },
  day: { lineHeight: 26 },
});
