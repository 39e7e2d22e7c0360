import { useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { SpendPoint } from '../../utils/spending';
import { useSvgId } from '../artwork/useSvgId';

const DOT_RADIUS = 3.5;
/** The level part of the line before the first step and after the last. */
const END_LENGTH = 10;

interface CumulativeChartProps {
  /** Running totals, oldest first. */
  points: SpendPoint[];
  height: number;
  style?: StyleProp<ViewStyle>;
}

function buildStepPath(points: SpendPoint[], width: number, height: number): string {
  const timesMs = points.map(point => Date.parse(point.date));
  const startMs = Math.min(...timesMs);
  const durationMs = Math.max(...timesMs) - startMs || 1;
  const totalCents = points.at(-1)?.cents ?? 1;
  const baselineY = height - 1;
  const steps = points.map(({ date, cents }) => {
    const x =
      END_LENGTH +
      ((Date.parse(date) - startMs) / durationMs) * (width - 2 * END_LENGTH - DOT_RADIUS);
    const y = baselineY - (cents / totalCents) * (baselineY - DOT_RADIUS);
    return `H${x.toFixed(1)}V${y.toFixed(1)}`;
  });
  return `M0 ${baselineY}${steps.join('')}H${width - DOT_RADIUS}`;
}

/** The invested total over time, as a line that steps up at each purchase. */
export function CumulativeChart({ points, height, style }: CumulativeChartProps) {
  const gradientId = useSvgId();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const path = buildStepPath(points, width, height);

  return (
    <View
      aria-hidden
      style={[{ height }, style]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > height && (
        <Svg width="100%" height={height}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0.04} />
            </LinearGradient>
          </Defs>
          <Path d={`${path}V${height}H0Z`} fill={`url(#${gradientId})`} />
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={width - DOT_RADIUS} cy={DOT_RADIUS} r={DOT_RADIUS} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}
