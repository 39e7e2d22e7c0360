import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { PAINTS } from '../../theme/garage';
import { CarArtwork } from '../artwork/CarArtwork';
import { Glow } from '../artwork/Gradients';

/** A yellow supercar, in a glow that extends behind its neighbors. */
export function PremiumHero() {
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.hero}>
      <View style={styles.glow}>
        <Glow color={colors.premiumFill} opacity={isDark ? 0.2 : 0.32} />
      </View>
      <CarArtwork bodyStyle="supercar" paint={PAINTS.Yellow} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  glow: {
    position: 'absolute',
    top: -52,
    bottom: -96,
    left: -24,
    right: -24,
    pointerEvents: 'none',
  },
});
