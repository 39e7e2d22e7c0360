import { StyleSheet } from 'react-native';
import { FollowButton } from '../../components/profile/FollowButton';
import { UserRow } from '../../components/profile/UserRow';
import {
  Column,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
  usePagedItems,
} from '../../components/ui';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useUserSearchPagesInfiniteQuery } from '../../services/api/peopleLists';
import { spacing } from '../../theme';

export function PeopleSearchScreen() {
  const { search, searchFieldProps } = useDebouncedSearch();
  const query = useUserSearchPagesInfiniteQuery({ search });
  const resultCount = usePagedItems(query)?.length ?? 0;

  return (
    <Screen>
      <ScreenHeader title="Find people" />
      <OfflineBanner />
      <Column paddingHorizontal="lg">
        <SearchField label="Search by name or handle" {...searchFieldProps} />
      </Column>
      <PagedList
        query={query}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          search === '' && resultCount > 0 ? (
            <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
              Builders to follow
            </Text>
          ) : null
        }
        renderItem={({ item }) => <UserRow user={item} trailing={<FollowButton user={item} />} />}
        emptyState={
          <EmptyState
            icon="search"
            title={search ? 'Nobody found' : 'Find your people'}
            message={
              search
                ? 'Check the spelling, or try their handle.'
                : 'Search for friends and builders.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginBottom: spacing.xs } });
