import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { REFRESH_INTERVAL_MS } from '../../services/obd/pollGauges';
import { useTheme } from '../../theme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SWEEP_RADIANS = (250 * Math.PI) / 180;

/** The point `radius` from the center of a dial, at `fraction` of its sweep. */
export function getDialPoint(
  diameter: number,
  radius: number,
  fraction: number,
): { x: number; y: number } {
  const angle = (fraction - 0.5) * SWEEP_RADIANS;
  return { x: diameter / 2 + radius * Math.sin(angle), y: diameter / 2 - radius * Math.cos(angle) };
}

interface DialProps {
  diameter: number;
  strokeWidth: number;
  /** From 0 to 1. */
  fraction: number;
  color: string;
  /** Centered in the circle. */
  children: ReactNode;
}

export function Dial({ diameter, strokeWidth, fraction, color, children }: DialProps) {
  const { colors } = useTheme();
  const radius = (diameter - strokeWidth) / 2;
  const arcLength = radius * SWEEP_RADIANS;
  const start = getDialPoint(diameter, radius, 0);
  const end = getDialPoint(diameter, radius, 1);
  const height = Math.ceil(end.y + strokeWidth / 2);
  const arc = {
    d: `M ${start.x} ${start.y} A ${radius} ${radius} 0 1 1 ${end.x} ${end.y}`,
    fill: 'none',
    strokeWidth,
    strokeLinecap: 'round',
  } as const;

  const animatedFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: arcLength * (1 - animatedFraction.value),
  }));

  // Each linear move ends as the next value arrives, so the arc never pauses between readings.
  useEffect(() => {
    animatedFraction.value = withTiming(fraction, {
      duration: REFRESH_INTERVAL_MS,
      easing: Easing.linear,
    });
  }, [animatedFraction, fraction]);

  return (
    <View style={{ width: diameter, height }}>
      <Svg width={diameter} height={height}>
        <Path {...arc} stroke={colors.border} />
        <AnimatedPath
          {...arc}
          stroke={color}
          strokeDasharray={[arcLength, 2 * arcLength]}
          animatedProps={animatedProps}
        />
      </Svg>
      <View style={[styles.face, { width: diameter, height: diameter }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
