import { radius } from '../../theme';
import { Column, Skeleton } from '../ui';

export function ConversationSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      <Column align="flex-end">
        <Skeleton width="65%" height={42} borderRadius={radius.sheet} />
      </Column>
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="55%" height={14} />
      <Skeleton height={120} borderRadius={radius.card} />
    </Column>
  );
}
