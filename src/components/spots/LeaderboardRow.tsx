import { useLeaderboardEntry } from '../../hooks/spots/useLeaderboardEntry';
import type { LeaderboardEntry } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatNumber } from '../../utils/locale';
import { Column, PressableScale, Text } from '../ui';
import { SpotterAvatar } from './SpotterAvatar';

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }) {
  const styles = useStyles();
  const { name, accessibleName, isOwnEntry, openProfile } = useLeaderboardEntry(entry);
  return (
    <PressableScale
      aria-label={accessibleName}
      disabled={!openProfile}
      onPress={openProfile}
      style={[styles.row, isOwnEntry && styles.ownRow]}
    >
      <Text
        variant="figureSmall"
        color={isOwnEntry ? 'accent' : 'textMuted'}
        align="center"
        style={styles.rank}
      >
        {entry.rank}
      </Text>
      <SpotterAvatar user={entry.user} size={40} />
      <Column flex>
        <Text variant="bodyStrong" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" color={isOwnEntry ? 'accent' : 'textMuted'} numberOfLines={1}>
          {entry.user ? `@${entry.user.handle}` : 'Followers only'}
        </Text>
      </Column>
      <Text variant="figureSmall">{formatNumber(entry.points)}</Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.field,
  },
  ownRow: { backgroundColor: colors.accentSurface },
  rank: { minWidth: 28 },
}));
