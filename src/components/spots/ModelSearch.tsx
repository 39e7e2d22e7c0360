import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetCatalogQuery, type CatalogModel } from '../../services/api/generated/endpoints';
import { LIMITS } from '../../services/api/generated/limits';
import { searchCatalog } from '../../services/spots/catalogSearch';
import { radius, size, spacing } from '../../theme';
import { Photo } from '../media/Photo';
import {
  Column,
  EmptyState,
  ErrorState,
  KeyboardScreen,
  Row,
  RowSkeletons,
  ScreenHeader,
  SearchField,
} from '../ui';
import { ModelRow } from './ModelRow';

interface ModelSearchProps {
  photoUri: string;
  searchText: string;
  onSearchTextChange(text: string): void;
  onSelect(model: CatalogModel): void;
}

const noMatchState = (
  <EmptyState
    icon="search"
    title="Not in the catalog"
    message="Only catalog models count as rare spots, so this one can't be saved. Check the spelling, or try just the make."
  />
);

export function ModelSearch({
  photoUri,
  searchText,
  onSearchTextChange,
  onSelect,
}: ModelSearchProps) {
  const insets = useSafeAreaInsets();
  const { data: catalog, error, refetch } = useGetCatalogQuery();
  const models = useMemo(
    () => catalog && searchCatalog(catalog.items, searchText),
    [catalog, searchText],
  );
  const loadingState = error ? <ErrorState error={error} onRetry={refetch} /> : <RowSkeletons />;

  return (
    <KeyboardScreen>
      <ScreenHeader title="What did you spot?" />
      <Row gap="sm" style={styles.searchBar}>
        <Photo source={photoUri} label="Your photo" style={styles.photo} />
        <Column flex>
          <SearchField
            label="Make or model"
            autoFocus
            maxLength={LIMITS.nameLength}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        </Column>
      </Row>
      {/* The key returns the list to its top for each search. */}
      <FlashList
        key={searchText}
        data={models}
        keyExtractor={model => model.id}
        renderItem={({ item }) => <ModelRow model={item} onPress={() => onSelect(item)} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
        ListEmptyComponent={models ? noMatchState : loadingState}
      />
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  photo: { width: 72, height: size.control, borderRadius: radius.field },
});
