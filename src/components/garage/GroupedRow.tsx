import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';

export interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card. A virtualized list cannot wrap several rows in a Card. */
export function GroupedRow({ isFirst, isLast, children }: GroupPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
