import { Card, Column, RowSkeletons, Skeleton } from '../ui';

export function PostSkeleton() {
  return (
    <Card>
      <Column gap="md" padding="md">
        <RowSkeletons count={1} />
        <Skeleton height={14} width="85%" />
      </Column>
      <Skeleton height={200} borderRadius={0} />
      <Column padding="md">
        <Skeleton height={18} width={110} />
      </Column>
    </Card>
  );
}
