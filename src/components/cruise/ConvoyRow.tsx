import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../hooks/usePreferences';
import { isSplitGap, type ConvoyMember } from '../../services/cruise/convoy';
import { describeMember } from '../../services/cruise/convoyText';
import { size, spacing } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { PressableScale, Row, Text } from '../ui';
import { ConvoyAvatar } from './ConvoyAvatar';

export const CONVOY_ROW_HEIGHT = size.touchTarget;

interface ConvoyRowProps {
  member: ConvoyMember;
  /** The first car has no gap. */
  isFirst: boolean;
  onPress?(): void;
}

function GapFigure({ gapMeters }: { gapMeters: number | null }) {
  const units = useUnits();
  if (gapMeters === null) {
    return (
      <Text variant="figure" color="textMuted">
        —
      </Text>
    );
  }
  return (
    <Text variant="figure" color={isSplitGap(gapMeters) ? 'warning' : 'text'}>
      {formatDistance(gapMeters, units)}
    </Text>
  );
}

export function ConvoyRow({ member, isFirst, onPress }: ConvoyRowProps) {
  const content = (
    <>
      <ConvoyAvatar member={member} />
      <Row flex align="baseline" style={styles.labels}>
        <Text
          variant="bodyStrong"
          color={member.isSignalLost ? 'textMuted' : 'text'}
          numberOfLines={1}
        >
          {member.isMe ? 'You' : member.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeMember(member)}
        </Text>
      </Row>
      {!isFirst && <GapFigure gapMeters={member.gapMeters} />}
    </>
  );
  return onPress ? (
    <PressableScale onPress={() => onPress()} style={styles.row}>
      {content}
    </PressableScale>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONVOY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flexWrap: 'wrap', columnGap: spacing.sm },
});
