import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LoadedCollection } from '../../hooks/spots/useCollection';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import {
  filterCollectionItems,
  type CollectionFilter,
  type CollectionItem,
} from '../../services/spots/collection';
import { spacing } from '../../theme';
import { Column, EmptyState } from '../ui';
import { CollectionCard } from './CollectionCard';
import { CollectionFilters } from './CollectionFilters';
import { CollectionSummary } from './CollectionSummary';

const CELL_PADDING = 5;

interface CollectionGridProps {
  collection: LoadedCollection;
  onRefresh(): unknown;
}

export function CollectionGrid({ collection, onRefresh }: CollectionGridProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh(onRefresh);
  const [filter, setFilter] = useState<CollectionFilter>({ status: 'all' });

  function renderItem({ item }: { item: CollectionItem }): ReactElement {
    const params = { ownerId: collection.owner.id, model: item.model };
    return (
      <View style={styles.cell}>
        <CollectionCard item={item} onPress={() => navigation.navigate('CatalogModel', params)} />
      </View>
    );
  }

  return (
    <FlashList
      data={filterCollectionItems(collection.items, filter)}
      numColumns={2}
      keyExtractor={item => item.model.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - CELL_PADDING,
        paddingBottom: insets.bottom + spacing.sm,
      }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <CollectionSummary collection={collection} />
          <CollectionFilters filter={filter} onChange={setFilter} />
        </Column>
      }
      ListEmptyComponent={
        filter.status === 'missing' ? (
          <EmptyState
            icon="trophy-outline"
            title="None missing"
            message="Every one of these models has been spotted."
          />
        ) : (
          <EmptyState
            icon="camera-outline"
            title="None spotted yet"
            message="A model shows up here once it has been photographed."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingVertical: 2 },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
