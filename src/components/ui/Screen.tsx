import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createThemedStyles, spacing } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Docked to the bottom, in an ActionBar. */
  footer?: ReactNode;
  /** Lets a map or a photo extend under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({ children, footer, isFullBleed }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, !isFullBleed && { paddingTop: insets.top }]}>
      <View style={styles.body}>{children}</View>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

export function ActionBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().actionBar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
    </View>
  );
}

/** Scrolling content with the screen margins. */
export function ScrollContent({
  onRefresh,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps & { onRefresh?(): unknown }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  actionBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
