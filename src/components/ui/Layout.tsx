import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  paddingHorizontal?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  flex?: boolean;
}

function FlexView({
  direction,
  gap,
  padding,
  paddingHorizontal,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: LayoutProps & { direction: 'row' | 'column' }) {
  const layoutStyle: ViewStyle = {
    flexDirection: direction,
    alignItems: align,
    justifyContent: justify,
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    paddingHorizontal: paddingHorizontal && spacing[paddingHorizontal],
    flex: flex ? 1 : undefined,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}

export function Row(props: LayoutProps) {
  return <FlexView direction="row" align="center" {...props} />;
}

export function Column(props: LayoutProps) {
  return <FlexView direction="column" {...props} />;
}
