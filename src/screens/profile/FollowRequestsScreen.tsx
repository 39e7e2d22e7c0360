import { StyleSheet } from 'react-native';
import { FollowRequestActions } from '../../components/profile/FollowRequestActions';
import { UserRow } from '../../components/profile/UserRow';
import {
  Card,
  EmptyState,
  OfflineBanner,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useFollowRequestPagesInfiniteQuery } from '../../services/api/peopleLists';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';

export function FollowRequestsScreen() {
  const isPrivate = useAppSelector(state => selectMe(state).isPrivate);
  const query = useFollowRequestPagesInfiniteQuery();

  return (
    <Screen>
      <ScreenHeader title="Follow requests" />
      <OfflineBanner />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <UserRow user={item} />
            <FollowRequestActions key={item.id} user={item} />
          </Card>
        )}
        emptyState={
          <EmptyState
            bodyStyle="sedan"
            title="No requests"
            message={
              isPrivate
                ? 'When someone asks to follow you, you can accept or decline here.'
                : 'Your profile is public, so anyone can follow you without asking.'
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: 6, marginBottom: spacing.md },
});
