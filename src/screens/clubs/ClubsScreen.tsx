import { StyleSheet } from 'react-native';
import { ClubRow } from '../../components/clubs/ClubRow';
import { MyClubs } from '../../components/clubs/MyClubs';
import {
  Card,
  Column,
  EmptyState,
  IconButton,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  Text,
} from '../../components/ui';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { RootStackScreenProps } from '../../navigation/types';
import { useClubSearchPagesInfiniteQuery } from '../../services/api/clubLists';
import type { Club } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';

function ClubCard({ club }: { club: Club }) {
  return (
    <Card style={styles.card}>
      <ClubRow club={club} />
      {club.description ? (
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.description}>
          {club.description}
        </Text>
      ) : null}
    </Card>
  );
}

function BrowseHeader() {
  return (
    <>
      <MyClubs />
      <Text role="heading" variant="section" style={styles.heading}>
        Popular clubs
      </Text>
    </>
  );
}

export function ClubsScreen({ navigation }: RootStackScreenProps<'Clubs'>) {
  const { search, searchFieldProps } = useDebouncedSearch();
  const query = useClubSearchPagesInfiniteQuery({ search });
  const openClubForm = (): void => navigation.navigate('ClubForm', {});

  return (
    <Screen>
      <ScreenHeader
        title="Clubs"
        actions={
          <IconButton variant="primary" icon="add" label="New club" onPress={openClubForm} />
        }
      />
      <OfflineBanner />
      <Column paddingHorizontal="lg" style={styles.search}>
        <SearchField label="Search clubs" {...searchFieldProps} />
      </Column>
      <PagedList
        query={query}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={search ? null : BrowseHeader}
        renderItem={({ item }) => <ClubCard club={item} />}
        emptyState={
          <EmptyState
            bodyStyle="wagon"
            title={search ? 'No clubs found' : 'No clubs yet'}
            message={
              search
                ? 'Try a make or a city, or start the club yourself.'
                : 'Bring your crew together with a feed and a group chat.'
            }
            action={{ label: 'Start a club', icon: 'add', onPress: openClubForm }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  heading: { marginBottom: spacing.md },
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 6 },
  description: { marginTop: 2, marginBottom: 6 },
});
