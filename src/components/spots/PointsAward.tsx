import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import { useServices } from '../../platform/services';
import type { Rarity } from '../../services/api/generated/endpoints';
import { useTheme } from '../../theme';
import { Column, Text } from '../ui';
import { SparkleBurst } from './SparkleBurst';

/** Lets the screen's fade-in finish first. */
const START_DELAY_MS = 150;
const SPRING = { duration: 600, dampingRatio: 0.55 };

export function PointsAward({ points, rarity }: { points: number; rarity: Rarity }) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.value }] }));
  const hasPoints = points > 0;

  useEffect(() => {
    haptics.playPattern(hasPoints ? 'success' : 'warning');
    progress.value = withDelay(START_DELAY_MS, withSpring(1, SPRING));
  }, [haptics, hasPoints, progress]);

  return (
    <Column accessible role="img" aria-label={`${points} points`}>
      {hasPoints && <SparkleBurst color={colors[rarity]} progress={progress} />}
      <Animated.View style={scaleStyle}>
        <Text
          variant="figureLarge"
          color={hasPoints ? rarity : 'textMuted'}
          align="center"
          allowFontScaling={false}
          style={styles.points}
        >
          {hasPoints ? `+${points}` : '0'}
        </Text>
        <Text variant="overline" align="center">
          Points
        </Text>
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({ points: { fontSize: 88, lineHeight: 100 } });
