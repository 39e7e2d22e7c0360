import { useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { createThemedStyles, radius, useTheme, type ColorName } from '../../theme';
import { ADAPTER_ARTWORK_COLORS } from '../../theme/scanner';
import { Glow } from '../artwork/Gradients';
import { Icon, type IconName } from '../ui';

const MAX_DIAMETER = 220;
const WINDOW_HEIGHT_RATIO = 0.25;
const PULSE_MS = 1800;
/** The 16 pins of an OBD2 plug, in two rows. */
const PINS = Array.from({ length: 16 }, (_, index) => ({
  x: 70 + (index % 8) * 8,
  y: index < 8 ? 90 : 103,
}));

export interface AdapterArtworkProps {
  icon: IconName;
  iconColor?: ColorName;
  isPulsing?: boolean;
}

function PulseRing() {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value,
    transform: [{ scale: 0.5 + progress.value / 2 }],
  }));

  useEffect(() => {
    progress.value = withRepeat(
      withTiming(1, { duration: PULSE_MS, easing: Easing.out(Easing.quad) }),
      -1,
    );
  }, [progress]);

  return <Animated.View style={[styles.pulse, pulseStyle]} />;
}

/** An OBD2 adapter seen from its plug, with a badge for the connection's state. */
export function AdapterArtwork({ icon, iconColor = 'accent', isPulsing }: AdapterArtworkProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const diameter = Math.min(MAX_DIAMETER, useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
  const { body, bodyEdge, socket, socketEdge, pin } = ADAPTER_ARTWORK_COLORS;

  return (
    <View aria-hidden style={{ width: diameter, height: diameter }}>
      <Glow color={colors.primary} opacity={isDark ? 0.6 : 0.28} />
      {isPulsing && <PulseRing />}
      <View>
        <Svg width={diameter} height={diameter} viewBox="0 0 200 200" fill="none">
          <Circle cx={100} cy={100} r={99} stroke={colors.accent} strokeOpacity={0.12} />
          <Circle cx={100} cy={100} r={78} stroke={colors.accent} strokeOpacity={0.24} />
          <Rect
            x={45}
            y={67}
            width={110}
            height={66}
            rx={16}
            fill={body}
            stroke={bodyEdge}
            strokeWidth={1.5}
          />
          <Path
            d="M63 81h74a5 5 0 0 1 5 6l-5 27a6 6 0 0 1-6 5H69a6 6 0 0 1-6-5l-5-27a5 5 0 0 1 5-6z"
            fill={socket}
            stroke={socketEdge}
            strokeWidth={2.5}
          />
          {PINS.map(({ x, y }, index) => (
            <Rect key={index} x={x} y={y} width={4} height={7} rx={1.2} fill={pin} />
          ))}
        </Svg>
      </View>
      <View style={styles.badge}>
        <Icon name={icon} size={Math.round(diameter * 0.11)} color={iconColor} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  pulse: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.round,
  },
  badge: {
    ...elevation,
    position: 'absolute',
    left: '67%',
    top: '21%',
    width: '21%',
    height: '21%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
