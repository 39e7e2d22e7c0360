import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { applyOpacity, useTheme, type ColorName } from '../../theme';
import { Column } from './Layout';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A #RRGGBB color from one of the theme's tables. It overrides `color`. */
  tint?: string;
}

export function Icon({ name, size = 20, color = 'text', tint }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}

export function IconCircle({ name, size = 40, color = 'accent', tint }: IconProps) {
  const { colors, isDark } = useTheme();
  const iconColor = tint ?? colors[color];
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: applyOpacity(iconColor, isDark ? 0.16 : 0.11),
  };
  return (
    <Column align="center" justify="center" style={circleStyle}>
      <Icon name={name} size={size / 2} tint={iconColor} />
    </Column>
  );
}
