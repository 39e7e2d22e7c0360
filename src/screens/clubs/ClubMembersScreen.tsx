import { useState } from 'react';
import { ClubMemberRow, ClubRequestRow } from '../../components/clubs/ClubMemberRows';
import {
  Column,
  EmptyState,
  LoadingScreen,
  OfflineBanner,
  PagedList,
  RowSkeletons,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../components/ui';
import { useClub } from '../../hooks/clubs/useClub';
import type { RootStackScreenProps } from '../../navigation/types';
import {
  useClubMemberPagesInfiniteQuery,
  type ClubMemberListArg,
} from '../../services/api/clubLists';
import { formatNumber } from '../../utils/locale';

export function ClubMembersScreen({ route }: RootStackScreenProps<'ClubMembers'>) {
  const { clubId } = route.params;
  const { club, error, refetch } = useClub(clubId);
  const [selectedList, setSelectedList] = useState<ClubMemberListArg['list']>('requests');
  const hasRequests = club !== undefined && club.requestCount > 0;
  const list = hasRequests ? selectedList : 'members';
  const query = useClubMemberPagesInfiniteQuery({ clubId, list });

  if (!club) {
    return (
      <LoadingScreen title="Members" error={error} onRetry={refetch} skeleton={<RowSkeletons />} />
    );
  }
  const MemberRow = list === 'members' ? ClubMemberRow : ClubRequestRow;
  return (
    <Screen>
      <ScreenHeader title={club.name} />
      <OfflineBanner />
      {hasRequests && (
        <Column paddingHorizontal="lg">
          <SegmentedControl
            segments={[
              { value: 'requests', label: `Requests · ${formatNumber(club.requestCount)}` },
              { value: 'members', label: `Members · ${formatNumber(club.memberCount)}` },
            ]}
            value={list}
            onChange={setSelectedList}
          />
        </Column>
      )}
      <PagedList
        query={query}
        renderItem={({ item }) => <MemberRow club={club} user={item} />}
        emptyState={
          list === 'members' ? (
            <EmptyState
              icon="lock-closed-outline"
              title="Private members"
              message="Join the club to see who's in it."
            />
          ) : (
            <EmptyState
              icon="checkmark-done"
              title="All caught up"
              message="New requests to join will show up here."
            />
          )
        }
      />
    </Screen>
  );
}
