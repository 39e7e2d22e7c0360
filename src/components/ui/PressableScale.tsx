import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface PressableScaleProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows that it is pressed. */
export function PressableScale({ style, ...pressableProps }: PressableScaleProps) {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.97 }], opacity: 0.85 },
  dimmed: { opacity: 0.7 },
});
