import { PostDiscussion } from '../../components/feed/PostDiscussion';
import { PostSkeleton } from '../../components/feed/PostSkeleton';
import { KeyboardScreen, LoadingScreen, OfflineBanner, ScreenHeader } from '../../components/ui';
import type { RootStackScreenProps } from '../../navigation/types';
import { isAccessError } from '../../services/api/apiError';
import { useGetPostQuery } from '../../services/api/generated/endpoints';
import { selectListedPost } from '../../store/feed/postCache';
import { useAppSelector } from '../../store/hooks';

export function PostDetailScreen({ navigation, route }: RootStackScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const { currentData, error, refetch } = useGetPostQuery({ postId });
  const post = useAppSelector(state => currentData ?? selectListedPost(state, postId));

  if (!post || isAccessError(error)) {
    return (
      <LoadingScreen title="Post" error={error} onRetry={refetch} skeleton={<PostSkeleton />} />
    );
  }
  return (
    <KeyboardScreen>
      <ScreenHeader title="Post" />
      <OfflineBanner />
      <PostDiscussion post={post} refetchPost={refetch} onDeleted={navigation.goBack} />
    </KeyboardScreen>
  );
}
