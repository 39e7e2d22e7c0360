import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { isAccessError } from '../../services/api/apiError';
import type { Page } from '../../services/api/pagination';
import { spacing, useTheme } from '../../theme';
import { Button } from './Button';
import { ErrorState } from './EmptyState';
import { Column } from './Layout';
import { RowSkeletons } from './Skeleton';

/** The result of an infinite query hook that was built with definePagedQuery. */
export interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

/** Returns the loaded items, or undefined before the first page and after access was lost. */
export function usePagedItems<Item>({ currentData, error }: PagedQuery<Item>): Item[] | undefined {
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);
  return isAccessError(error) ? undefined : items;
}

interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

/** A virtualized list with paging, pull to refresh, and its loading, empty and error states. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  skeleton = <RowSkeletons />,
  ...listProps
}: PagedListProps<Item>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const items = usePagedItems(query);
  const refreshProps = usePullToRefresh(query.refetch);
  const hasFailed = Boolean(query.error) && !query.isFetching;
  const loadingState = hasFailed ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      refreshControl={<RefreshControl {...refreshProps} />}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      ListEmptyComponent={items ? emptyState : loadingState}
      ListFooterComponent={
        items && query.hasNextPage ? (
          <Column padding="lg">
            {query.isFetching ? (
              <ActivityIndicator aria-label="Loading more" color={colors.accent} />
            ) : (
              <Button variant="link" isCompact label="Load more" onPress={query.fetchNextPage} />
            )}
          </Column>
        ) : null
      }
      {...listProps}
    />
  );
}
