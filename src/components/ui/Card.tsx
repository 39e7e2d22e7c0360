import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius } from '../../theme';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** The accessible name of a pressable card. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps) {
  const cardStyle = [useStyles().card, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    ...elevation,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
