import { radius, size } from '../../theme';
import { Card, Column, Row, Skeleton } from '../ui';

export function MeetCardSkeletons({ count }: { count: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md" padding="md">
            <Skeleton width={size.control} height={size.control} borderRadius={radius.field} />
            <Column flex gap="sm">
              <Skeleton width="70%" height={14} />
              <Skeleton width="45%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
