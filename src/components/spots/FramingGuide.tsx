import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing, useTheme } from '../../theme';

const CORNERS_PATH =
  'M2 34V16Q2 2 16 2H34 M286 2H304Q318 2 318 16V34 M318 146V164Q318 178 304 178H286 M34 178H16Q2 178 2 164V146';

/** Marks the center of the photo, which is the part that the collection's cards show. */
export function FramingGuide() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 320 180">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.onMedia}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, padding: spacing.lg, pointerEvents: 'none' },
});
