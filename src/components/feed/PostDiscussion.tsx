import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useServerEvent } from '../../hooks/useServerEvent';
import type { Post, PostComment } from '../../services/api/generated/endpoints';
import { useCommentPagesInfiniteQuery } from '../../services/api/postLists';
import { spacing } from '../../theme';
import { EmptyState, PagedList, Text, useToast } from '../ui';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { FullPostCard } from './PostCard';

interface PostDiscussionProps {
  post: Post;
  refetchPost(): unknown;
  onDeleted(): void;
}

/** A post above its comments and the comment field. */
export function PostDiscussion({ post, refetchPost, onDeleted }: PostDiscussionProps) {
  const { showToast } = useToast();
  const query = useCommentPagesInfiniteQuery({ postId: post.id });
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const isAwaitingOwnCommentRef = useRef(false);
  const refetchAll = (): Promise<unknown> => Promise.all([query.refetch(), refetchPost()]);

  useServerEvent('notification:new', ({ path }) => {
    if (path === `posts/${post.id}`) {
      refetchAll();
    }
  });

  function handleCommentSent(): void {
    if (query.hasNextPage) {
      showToast('Comment posted.');
    } else {
      isAwaitingOwnCommentRef.current = true;
    }
  }

  function revealOwnComment(): void {
    if (isAwaitingOwnCommentRef.current) {
      isAwaitingOwnCommentRef.current = false;
      listRef.current?.scrollToEnd({ animated: true });
    }
  }

  return (
    <>
      <PagedList
        ref={listRef}
        query={{ ...query, refetch: refetchAll }}
        keyboardDismissMode="on-drag"
        onContentSizeChange={revealOwnComment}
        ListHeaderComponent={
          <>
            <FullPostCard
              post={post}
              onComment={() => inputRef.current?.focus()}
              onDeleted={onDeleted}
            />
            <Text role="heading" variant="section" style={styles.heading}>
              Comments
            </Text>
          </>
        }
        renderItem={({ item }) => <CommentRow post={post} comment={item} />}
        emptyState={
          <EmptyState
            icon="chatbubble-outline"
            title="No comments yet"
            message="Ask a question or say what you like about it."
          />
        }
      />
      <CommentComposer postId={post.id} inputRef={inputRef} onSent={handleCommentSent} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl, marginBottom: spacing.md },
});
