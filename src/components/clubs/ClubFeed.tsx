import { StyleSheet } from 'react-native';
import type { Club } from '../../services/api/generated/endpoints';
import { usePostPagesInfiniteQuery } from '../../services/api/postLists';
import { spacing } from '../../theme';
import { PostList } from '../feed/PostList';
import { EmptyState, ScrollContent, Text } from '../ui';
import { ClubOverview } from './ClubOverview';

interface ClubFeedProps {
  club: Club;
  refetchClub(): unknown;
}

export function ClubFeed({ club, refetchClub }: ClubFeedProps) {
  const query = usePostPagesInfiniteQuery({ collection: 'clubs', id: club.id });
  return (
    <PostList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), refetchClub()]) }}
      ListHeaderComponent={
        <>
          <ClubOverview club={club} />
          <Text role="heading" variant="section" style={styles.heading}>
            Posts
          </Text>
        </>
      }
      emptyState={
        <EmptyState
          icon="images-outline"
          title="No posts yet"
          message={
            club.canPost
              ? 'Get things rolling with a photo or a plan.'
              : "The club's updates will show up here."
          }
        />
      }
    />
  );
}

/** What a non-member sees of a private club. */
export function LockedClubFeed({ club, refetchClub }: ClubFeedProps) {
  const isPending = club.membership === 'pending';
  return (
    <ScrollContent onRefresh={refetchClub}>
      <ClubOverview club={club} />
      <EmptyState
        icon={isPending ? 'time-outline' : 'lock-closed-outline'}
        title={isPending ? 'Request sent' : 'Members only'}
        message={
          isPending
            ? "We'll tell you when the admin lets you in."
            : "Ask to join to see the club's posts, members and chat."
        }
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xl, marginBottom: spacing.md } });
