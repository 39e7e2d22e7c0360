import { PostList } from '../../components/feed/PostList';
import { EmptyState, OfflineBanner, Screen, ScreenHeader } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { usePostPagesInfiniteQuery } from '../../services/api/postLists';

export function PostsScreen({ route }: RootStackScreenProps<'Posts'>) {
  const query = usePostPagesInfiniteQuery(route.params.source);
  return (
    <Screen>
      <ScreenHeader title={route.params.title} />
      <OfflineBanner />
      <PostList
        query={query}
        emptyState={
          <EmptyState
            bodyStyle="coupe"
            title="No posts yet"
            message="Build updates and recaps will show up here."
          />
        }
      />
    </Screen>
  );
}
