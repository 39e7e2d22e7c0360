import { FlashList } from '@shopify/flash-list';
import { RefreshControl, StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Leaderboard } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { formatDuration, MINUTE_MS } from '../../utils/time';
import { EmptyState, ScrollContent, Text } from '../ui';
import { LeaderboardRow } from './LeaderboardRow';
import { Podium, PODIUM_SIZE } from './Podium';

interface LeaderboardListProps {
  leaderboard: Leaderboard;
  onRefresh(): unknown;
}

function describePeriod(endsAt: string | null, nowMs: number): string {
  if (endsAt === null) {
    return 'Every point ever earned';
  }
  const remainingMs = Date.parse(endsAt) - nowMs;
  return remainingMs > 0 ? `Resets in ${formatDuration(remainingMs)}` : 'This week has ended';
}

export function LeaderboardList({
  leaderboard: { items: entries, endsAt },
  onRefresh,
}: LeaderboardListProps) {
  const refreshProps = usePullToRefresh(onRefresh);
  const nowMs = useNow(MINUTE_MS);

  if (entries.length === 0) {
    return (
      <ScrollContent onRefresh={onRefresh}>
        <EmptyState
          bodyStyle="supercar"
          title="First place is open"
          message="Nobody has scored yet. Spot a rare car to take the lead."
        />
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={entries.slice(PODIUM_SIZE)}
      renderItem={({ item }) => <LeaderboardRow entry={item} />}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <Text variant="caption" color="textMuted" align="center">
            {describePeriod(endsAt, nowMs)}
          </Text>
          <Podium entries={entries} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
