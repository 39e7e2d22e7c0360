import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONES = {
  neutral: { fill: 'surfaceMuted', content: 'textMuted' },
  accent: { fill: 'accentSurface', content: 'accent' },
  success: { fill: 'successSurface', content: 'success' },
  warning: { fill: 'warningSurface', content: 'warning' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  premium: { fill: 'premiumSurface', content: 'premium' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
  isUppercase?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, hasDot, isUppercase }: BadgeProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {hasDot && <Icon name="ellipse" size={7} color={content} />}
      {icon && <Icon name={icon} size={12} color={content} />}
      <Text variant={isUppercase ? 'overline' : 'tiny'} color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** An unread count. Renders nothing at 0. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <Text variant="tiny" color="onPrimary" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.dangerFill,
  },
}));
