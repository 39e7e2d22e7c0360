import { useState } from 'react';
import { LeaderboardList } from '../../components/spots/LeaderboardList';
import { OwnScore } from '../../components/spots/OwnScore';
import {
  Column,
  ErrorState,
  OfflineBanner,
  RowSkeletons,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
} from '../../components/ui';
import {
  useGetLeaderboardQuery,
  type LeaderboardPeriod,
} from '../../services/api/generated/endpoints';
import { radius } from '../../theme';

const PERIOD_SEGMENTS: { value: LeaderboardPeriod; label: string }[] = [
  { value: 'week', label: 'This week' },
  { value: 'all', label: 'All time' },
];

const skeleton = (
  <Column gap="lg" padding="lg">
    <Skeleton height={260} borderRadius={radius.card} />
    <RowSkeletons count={4} />
  </Column>
);

export function LeaderboardScreen() {
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const { currentData: leaderboard, error, refetch } = useGetLeaderboardQuery({ period });
  const loadingState = error ? <ErrorState error={error} onRetry={refetch} /> : skeleton;

  return (
    <Screen footer={leaderboard && <OwnScore {...leaderboard.ownScore} />}>
      <ScreenHeader title="Leaderboard" />
      <OfflineBanner />
      <Column paddingHorizontal="lg">
        <SegmentedControl segments={PERIOD_SEGMENTS} value={period} onChange={setPeriod} />
      </Column>
      {leaderboard ? (
        <LeaderboardList key={period} leaderboard={leaderboard} onRefresh={refetch} />
      ) : (
        loadingState
      )}
    </Screen>
  );
}
