import { useNavigation } from '@react-navigation/native';
import { useClubSearchPagesInfiniteQuery } from '../../services/api/clubLists';
import { useUserSearchPagesInfiniteQuery } from '../../services/api/peopleLists';
import { ClubRow } from '../clubs/ClubRow';
import { FollowButton } from '../profile/FollowButton';
import { UserRow } from '../profile/UserRow';
import { Column, RowGroup, SectionHeading, usePagedItems } from '../ui';

const SUGGESTION_COUNT = 4;

/** Public builders and clubs, for a feed with few posts. */
export function FeedSuggestions() {
  const navigation = useNavigation();
  const builders = usePagedItems(useUserSearchPagesInfiniteQuery({ search: '' })) ?? [];
  const clubs = usePagedItems(useClubSearchPagesInfiniteQuery({ search: '' })) ?? [];
  const publicClubs = clubs.filter(club => !club.isPrivate);

  return (
    <Column gap="md">
      {builders.length > 0 && (
        <Column>
          <SectionHeading
            title="Builders to follow"
            onSeeAll={() => navigation.navigate('PeopleSearch')}
          />
          <RowGroup>
            {builders.slice(0, SUGGESTION_COUNT).map(user => (
              <UserRow key={user.id} user={user} trailing={<FollowButton user={user} />} />
            ))}
          </RowGroup>
        </Column>
      )}
      {publicClubs.length > 0 && (
        <Column>
          <SectionHeading title="Clubs to join" onSeeAll={() => navigation.navigate('Clubs')} />
          <RowGroup>
            {publicClubs.slice(0, SUGGESTION_COUNT).map(club => (
              <ClubRow key={club.id} club={club} />
            ))}
          </RowGroup>
        </Column>
      )}
    </Column>
  );
}
