import { selectIsPulling } from '../../store/garage/garageSync';
import { useAppSelector } from '../../store/hooks';
import { Card, Column, EmptyState, ErrorState, Skeleton } from '../ui';

function CarCardSkeleton() {
  return (
    <Card>
      <Skeleton height={176} borderRadius={0} />
      <Column gap="md" padding="lg">
        <Skeleton height={18} width="55%" />
        <Skeleton height={8} />
        <Skeleton height={12} width="40%" />
      </Column>
    </Card>
  );
}

/** What the garage shows without cars: that it is empty, loading, or could not be loaded. */
export function GaragePlaceholder({ onAddCar, onRetry }: { onAddCar(): void; onRetry(): void }) {
  const hasLoaded = useAppSelector(state => state.garage.hasLoaded);
  const pullError = useAppSelector(state => state.garage.pullError);
  const isPulling = useAppSelector(selectIsPulling);
  const addAction = { label: 'Add car', icon: 'add', onPress: onAddCar } as const;

  if (hasLoaded) {
    return (
      <EmptyState
        bodyStyle="hatchback"
        title="Add your first car"
        message="Log every mod, see what the build has cost, and plan the next part."
        action={addAction}
      />
    );
  }
  if (isPulling) {
    return (
      <Column accessible role="progressbar" aria-label="Loading" gap="lg">
        <CarCardSkeleton />
        <CarCardSkeleton />
      </Column>
    );
  }
  return pullError ? (
    <ErrorState error={pullError} onRetry={onRetry} />
  ) : (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not on this phone yet"
      message="Your garage loads once you're online. You can add a car in the meantime."
      action={addAction}
    />
  );
}
