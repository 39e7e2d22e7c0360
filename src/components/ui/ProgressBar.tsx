import { View } from 'react-native';
import { createThemedStyles, radius, useTheme, type ColorName } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

export function ProgressBar({ label, progress, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.round },
}));
