import type { ReactNode } from 'react';
import { radius } from '../../theme';
import { ErrorState } from './EmptyState';
import { ScreenHeader } from './Header';
import { Column } from './Layout';
import { Screen } from './Screen';
import { RowSkeletons, Skeleton } from './Skeleton';

interface LoadingScreenProps {
  title: string;
  error: unknown;
  onRetry(): void;
  skeleton?: ReactNode;
}

const detailSkeleton = (
  <>
    <Skeleton height={160} borderRadius={radius.card} />
    <Skeleton height={28} width="70%" />
    <RowSkeletons count={3} />
  </>
);

/** Stands in for a pushed screen until its record has loaded, and shows why if it cannot. */
export function LoadingScreen({
  title,
  error,
  onRetry,
  skeleton = detailSkeleton,
}: LoadingScreenProps) {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Column gap="lg" padding="lg">
          {skeleton}
        </Column>
      )}
    </Screen>
  );
}
