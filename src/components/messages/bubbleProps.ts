import type { StyleProp, ViewStyle } from 'react-native';

export interface BubbleProps {
  /** The corners, which depend on the bubble's side and on its position in a run. */
  shapeStyle: StyleProp<ViewStyle>;
  onLongPress(): void;
}
