import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, useTheme } from '../../theme';
import { Column, Row } from './Layout';

const PULSE_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({ height, width = '100%', borderRadius = radius.badge }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true);
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

/** The loading state of a list of rows with a round icon or avatar. */
export function RowSkeletons({ count = 6 }: { count?: number }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="lg">
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md">
          <Skeleton width={44} height={44} borderRadius={radius.round} />
          <Column flex gap="sm">
            <Skeleton width="60%" height={14} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
