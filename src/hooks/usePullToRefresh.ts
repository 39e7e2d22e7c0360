import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';

/** Props for a RefreshControl that spins only for a refresh that the user started. */
export function usePullToRefresh(refetch: (() => unknown) | undefined): RefreshControlProps {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setRefreshing(true);
    await refetch?.();
    setRefreshing(false);
  }

  return {
    refreshing,
    onRefresh: handleRefresh,
    tintColor: colors.accent,
    colors: [colors.primary],
  };
}
