import { useNavigation } from '@react-navigation/native';
import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import { useDeletePostMutation, type Post } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { useReportMenuItem } from '../useReportMenuItem';

/** Returns a function that opens the post's menu. */
export function usePostMenu(post: Post, onDeleted?: () => void): () => void {
  const navigation = useNavigation();
  const isOwnPost = useAppSelector(selectMe).id === post.authorId;
  const { showMenu, confirmAction } = useDialogs();
  const { showToast, showError } = useToast();
  const buildReportItem = useReportMenuItem();
  const [deletePost] = useDeletePostMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this post?',
      message: "Its photos, likes and comments go with it. This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletePost({ postId: post.id }).unwrap();
      showToast('Post deleted.');
      onDeleted?.();
    }
  }

  return () => {
    const { clubId, clubName } = post;
    const items: MenuItem[] = [];
    if (clubId) {
      items.push({
        label: `Open ${clubName}`,
        icon: 'people-outline',
        onPress: () => navigation.navigate('ClubDetail', { clubId }),
      });
    }
    if (!isOwnPost) {
      items.push(buildReportItem('post', post.id));
    }
    if (post.canDelete) {
      items.push({
        label: 'Delete post',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion().catch(showError),
      });
    }
    showMenu(isOwnPost ? 'Your post' : `Post by ${post.author.displayName}`, items);
  };
}
