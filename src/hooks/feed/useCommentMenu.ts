import { useDialogs, useToast, type MenuItem } from '../../components/ui';
import type { Post, PostComment } from '../../services/api/generated/endpoints';
import { selectMe } from '../../store/account/accountSlice';
import { removeComment } from '../../store/feed/postReactions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useReportMenuItem } from '../useReportMenuItem';

/** Returns a function that opens the comment's menu. */
export function useCommentMenu(post: Post, comment: PostComment): () => void {
  const dispatch = useAppDispatch();
  const isOwnComment = useAppSelector(selectMe).id === comment.author.id;
  const { showMenu, confirmAction } = useDialogs();
  const { showError } = useToast();
  const buildReportItem = useReportMenuItem();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeComment({ postId: post.id, commentId: comment.id }));
    }
  }

  return () => {
    const items: MenuItem[] = isOwnComment ? [] : [buildReportItem('comment', comment.id)];
    if (isOwnComment || post.canDelete) {
      items.push({
        label: 'Delete comment',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => confirmDeletion().catch(showError),
      });
    }
    showMenu(isOwnComment ? 'Your comment' : `Comment by ${comment.author.displayName}`, items);
  };
}
