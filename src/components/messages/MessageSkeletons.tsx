import { Column, Skeleton } from '../ui';
import { BUBBLE_RADIUS } from './MessageRow';

const BUBBLES = [
  { align: 'flex-start', width: '62%', height: 60 },
  { align: 'flex-start', width: '40%', height: 40 },
  { align: 'flex-end', width: '55%', height: 40 },
  { align: 'flex-start', width: '66%', height: 100 },
  { align: 'flex-end', width: '70%', height: 60 },
] as const;

export function MessageSkeletons() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="sm">
      {BUBBLES.map(({ align, width, height }) => (
        <Column key={width} align={align}>
          <Skeleton width={width} height={height} borderRadius={BUBBLE_RADIUS} />
        </Column>
      ))}
    </Column>
  );
}
