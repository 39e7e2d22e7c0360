import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme, type ColorName } from '../../theme';

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** A tap toggles the sheet, for users who cannot drag. */
function SheetHandle() {
  const styles = useStyles();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label="Expand or collapse the list"
      hitSlop={spacing.md}
      onPress={() => (animatedIndex.get() > 0.5 ? collapse() : expand())}
      style={styles.handle}
    >
      <View style={styles.indicator} />
    </Pressable>
  );
}

interface MapSheetProps {
  collapsedHeight: number;
  color?: ColorName;
  children: ReactNode;
}

/** A draggable sheet over a map. A list inside it must be a BottomSheetFlatList. */
export function MapSheet({ collapsedHeight, color = 'background', children }: MapSheetProps) {
  const { colors } = useTheme();
  return (
    <BottomSheet
      snapPoints={[collapsedHeight, '78%']}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={{ backgroundColor: colors[color] }}
      handleComponent={SheetHandle}
    >
      {children}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  background: {
    ...elevation,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', padding: 10 },
  indicator: { width: 36, height: 4, borderRadius: radius.round, backgroundColor: colors.border },
}));
