import type { ReactNode } from 'react';
import { useProfileCarPagesInfiniteQuery } from '../../services/api/peopleLists';
import { radius } from '../../theme';
import { Banner, Skeleton, usePagedItems } from '../ui';
import { NoCarsCard } from './NoCarsCard';
import { ProfileCars } from './ProfileCars';

export function MemberCars({ userId }: { userId: string }) {
  const query = useProfileCarPagesInfiniteQuery({ userId });
  const cars = usePagedItems(query);

  function renderFallback(): ReactNode {
    if (cars) {
      return <NoCarsCard title="No cars yet" subtitle="Their garage is still empty." />;
    }
    return query.error && !query.isFetching ? (
      <Banner
        tone="neutral"
        icon="cloud-offline-outline"
        message="Couldn't load their cars."
        actions={[{ label: 'Retry', onPress: query.refetch }]}
      />
    ) : (
      <Skeleton height={150} borderRadius={radius.card} />
    );
  }

  return (
    <ProfileCars
      cars={cars ?? []}
      fallback={renderFallback()}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
    />
  );
}
