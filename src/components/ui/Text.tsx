import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName, type TextVariant } from '../../theme';

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  const textStyle = { color: colors[color], textAlign: align, flexShrink: 1 };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], textStyle, style]}
      {...textProps}
    />
  );
}
