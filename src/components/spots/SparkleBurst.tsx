import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

const SPARKLE_PATH = 'M10 0Q11 9 20 10Q11 11 10 20Q9 11 0 10Q9 9 10 0Z';

/** The final offset of each sparkle from the center, and its size. */
const SPARKLES = [
  { x: -128, y: -22, size: 22 },
  { x: -96, y: 18, size: 11 },
  { x: -140, y: 34, size: 8 },
  { x: -98, y: -56, size: 9 },
  { x: 104, y: -40, size: 14 },
  { x: 130, y: 10, size: 24 },
  { x: 142, y: -52, size: 8 },
  { x: 96, y: 30, size: 9 },
];

interface SparkleBurstProps {
  color: string;
  /** From 0, at the center, to 1. */
  progress: SharedValue<number>;
}

function Sparkle({ x, y, size, color, progress }: SparkleBurstProps & (typeof SPARKLES)[number]) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.value },
      { translateY: y * progress.value },
      { rotate: `${interpolate(progress.value, [0, 1], [-180, 0])}deg` },
      { scale: progress.value },
    ],
  }));
  return (
    <Animated.View style={[styles.sparkle, animatedStyle]}>
      <Svg width={size} height={size} viewBox="0 0 20 20">
        <Path d={SPARKLE_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}

/** Sparkles that move outwards from the center of their parent. */
export function SparkleBurst(props: SparkleBurstProps) {
  return (
    <View aria-hidden style={styles.container}>
      {SPARKLES.map(sparkle => (
        <Sparkle key={sparkle.x} {...sparkle} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  sparkle: { position: 'absolute' },
});
