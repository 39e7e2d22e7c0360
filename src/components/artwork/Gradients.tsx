import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useSvgId } from './useSvgId';

interface GlowProps {
  color: string;
  opacity?: number;
}

/** A radial glow that fills its parent. */
export function Glow({ color, opacity = 1 }: GlowProps) {
  const id = useSvgId();
  return (
    <View style={[styles.layer, StyleSheet.absoluteFill]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={id}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.4} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

interface VerticalFadeProps {
  color: string;
  /** Evenly spaced from top to bottom. */
  opacities: number[];
  style?: StyleProp<ViewStyle>;
}

/** An absolutely positioned gradient that keeps text legible over a photo or a map. */
export function VerticalFade({
  color,
  opacities,
  style = StyleSheet.absoluteFill,
}: VerticalFadeProps) {
  const id = useSvgId();
  return (
    <View style={[styles.layer, style]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
