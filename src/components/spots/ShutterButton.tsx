import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { PressableScale } from '../ui';

export function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress(): void }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <PressableScale aria-label="Take photo" disabled={isBusy} onPress={onPress} style={styles.ring}>
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.round,
    borderColor: colors.onMedia,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onMedia,
  },
}));
