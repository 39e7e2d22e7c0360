import { StyleSheet } from 'react-native';
import { radius, size, useTheme, type ColorName } from '../../theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

const VARIANTS = {
  neutral: { fill: 'surfaceMuted', content: 'text' },
  primary: { fill: 'primary', content: 'onPrimary' },
  floating: { fill: 'surface', content: 'text' },
  overlay: { fill: 'scrim', content: 'onMedia' },
  plain: { fill: null, content: 'textMuted' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface IconButtonProps extends Omit<PressableScaleProps, 'children' | 'onPress'> {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  badgeCount = 0,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const { colors, floatingShadow } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        variant === 'floating' && floatingShadow,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={content} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
});
