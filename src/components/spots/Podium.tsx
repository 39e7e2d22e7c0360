import { StyleSheet, View } from 'react-native';
import { useLeaderboardEntry } from '../../hooks/spots/useLeaderboardEntry';
import type { LeaderboardEntry } from '../../services/api/generated/endpoints';
import { radius, spacing, useTheme } from '../../theme';
import { MEDAL_COLORS } from '../../theme/spots';
import { formatNumber } from '../../utils/locale';
import { Glow, VerticalFade } from '../artwork/Gradients';
import { Column, Icon, PressableScale, Row, Text } from '../ui';
import { SpotterAvatar } from './SpotterAvatar';

/** The entries' indexes from left to right. */
const PODIUM_ORDER = [1, 0, 2];
export const PODIUM_SIZE = PODIUM_ORDER.length;

/** By rank, so that tied users stand equally high. */
const STEP_HEIGHTS: Record<number, number> = { 1: 88, 2: 68, 3: 54 };

function PodiumStep({ entry }: { entry: LeaderboardEntry }) {
  const { colors } = useTheme();
  const { name, accessibleName, openProfile } = useLeaderboardEntry(entry);
  const medalColor = MEDAL_COLORS[entry.rank] ?? colors.border;
  const isWinner = entry.rank === 1;
  return (
    <PressableScale aria-label={accessibleName} disabled={!openProfile} onPress={openProfile}>
      <Column align="center">
        {isWinner && <Icon name="trophy" size={22} color="premium" />}
        <View style={[styles.avatarRing, { borderColor: medalColor }]}>
          <SpotterAvatar user={entry.user} size={isWinner ? 68 : 54} />
        </View>
        <Text variant="label" align="center" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="figureSmall" color="accent">
          {formatNumber(entry.points)}
        </Text>
      </Column>
      <View style={[styles.step, { minHeight: STEP_HEIGHTS[entry.rank] }]}>
        <VerticalFade color={medalColor} opacities={[0.45, 0.03]} />
        <View style={[styles.stepEdge, { backgroundColor: medalColor }]} />
        <Text variant="figureLarge" align="center">
          {entry.rank}
        </Text>
      </View>
    </PressableScale>
  );
}

export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const { colors, isDark } = useTheme();
  return (
    <Row gap="sm" align="flex-end" style={styles.podium}>
      <Glow color={colors.primary} opacity={isDark ? 0.45 : 0.16} />
      {PODIUM_ORDER.map(index => (
        <Column key={index} flex>
          {entries[index] && <PodiumStep entry={entries[index]} />}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { paddingVertical: spacing.md },
  avatarRing: {
    marginVertical: spacing.xs,
    padding: 3,
    borderWidth: 2.5,
    borderRadius: radius.round,
  },
  step: { marginTop: spacing.sm, borderRadius: radius.badge, overflow: 'hidden' },
  stepEdge: { height: 4 },
});
