import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { PAINTS } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';
import { Column, Text } from '../ui';

export function SignInHero() {
  const { colors, isDark } = useTheme();
  return (
    <Column gap="lg">
      <View style={styles.glow}>
        <Glow color={colors.primary} opacity={isDark ? 0.6 : 0.2} />
      </View>
      <Text role="heading" variant="display">
        {'Find the meet.\nBring the build.'}
      </Text>
      <View style={styles.car}>
        <CarArtwork bodyStyle="coupe" paint={isDark ? PAINTS.White : colors.primary} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  glow: {
    position: 'absolute',
    top: -40,
    bottom: -50,
    left: -spacing.xl,
    right: -spacing.xl,
    pointerEvents: 'none',
  },
  car: { marginHorizontal: -spacing.sm },
});
