import { StyleSheet } from 'react-native';
import type { MeetSummary } from '../../services/api/generated/endpoints';
import { radius, size, useTheme } from '../../theme';
import { MEET_TYPES } from '../../theme/meetTypes';
import { formatDate } from '../../utils/locale';
import { getMeetDayOffset, getMeetStatus } from '../../utils/meetTime';
import { Column, Text } from '../ui';

const DAYS_PER_WEEK = 7;

/** Names the weekday within the coming week, and the month otherwise. */
export function MeetDateTile({ meet, nowMs }: { meet: MeetSummary; nowMs: number }) {
  const { colors } = useTheme();
  const { type, startAt, timeZone } = meet;
  const isEnded = getMeetStatus(meet, nowMs) === 'ended';
  const showsWeekday = !isEnded && getMeetDayOffset(meet, nowMs) < DAYS_PER_WEEK;
  const color = isEnded ? 'textMuted' : 'onPrimary';
  const backgroundColor = isEnded ? colors.surfaceMuted : MEET_TYPES[type].fill;
  return (
    <Column align="center" justify="center" style={[styles.tile, { backgroundColor }]}>
      <Text variant="overline" color={color} allowFontScaling={false}>
        {formatDate(
          startAt,
          showsWeekday ? { weekday: 'short', timeZone } : { month: 'short', timeZone },
        )}
      </Text>
      <Text variant="figure" color={color} allowFontScaling={false} style={styles.day}>
        {formatDate(startAt, { day: 'numeric', timeZone })}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: size.control, height: size.control, borderRadius: radius.field },
  day: { lineHeight: 26 },
});
