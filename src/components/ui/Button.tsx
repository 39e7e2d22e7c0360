import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, size, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'accentSurface', content: 'accent' },
  neutral: { fill: 'surfaceMuted', content: 'text' },
  danger: { fill: 'dangerSurface', content: 'danger' },
  destructive: { fill: 'dangerFill', content: 'onPrimary' },
  premium: { fill: 'premiumFill', content: 'onBrightFill' },
  link: { fill: null, content: 'accent' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

interface ButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
  /** Takes an equal share of its row. */
  flex?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  flex,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  const contentColor = disabled ? 'textMuted' : content;
  const fillStyle = fill
    ? { backgroundColor: colors[disabled ? 'surfaceMuted' : fill] }
    : styles.link;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, flex && styles.flex, fillStyle, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} color={contentColor} />}
      <Text variant={isCompact ? 'label' : 'button'} color={contentColor} align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: size.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
  },
  flex: { flex: 1, paddingHorizontal: spacing.sm },
  link: { paddingHorizontal: 0, minWidth: size.touchTarget },
});
