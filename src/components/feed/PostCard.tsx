import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { Card, Column, PressableScale, Text } from '../ui';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';
import { LinkedCar, LinkedMeet } from './PostLinks';
import { PostMedia } from './PostMedia';

const PREVIEW_LINE_COUNT = 6;

interface FullPostCardProps {
  post: Post;
  onComment(): void;
  onDeleted?(): void;
}

/** `children` is the post's text. */
function PostLayout({
  post,
  onComment,
  onDeleted,
  children,
}: FullPostCardProps & { children: ReactNode }) {
  const { text, media, car, meet } = post;
  return (
    <Card>
      <PostHeader post={post} onDeleted={onDeleted} />
      {text ? children : null}
      <Column gap="md" style={text === '' && styles.attachmentsWithoutText}>
        <PostMedia media={media} />
        {(car || meet) && (
          <Column gap="sm" paddingHorizontal="md">
            {car && <LinkedCar car={car} />}
            {meet && <LinkedMeet meet={meet} />}
          </Column>
        )}
      </Column>
      <PostActions post={post} onComment={onComment} />
    </Card>
  );
}

/** A post in a list. Its text and its comment button open Post detail. */
export const PostCard = memo(function ListedPostCard({ post }: { post: Post }) {
  const navigation = useNavigation();
  const openDetail = (): void => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <PostLayout post={post} onComment={openDetail}>
      <PressableScale onPress={openDetail} style={styles.text}>
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.text}</Text>
      </PressableScale>
    </PostLayout>
  );
});

/** A post with all of its text. */
export function FullPostCard(props: FullPostCardProps) {
  return (
    <PostLayout {...props}>
      <Text selectable style={styles.text}>
        {props.post.text}
      </Text>
    </PostLayout>
  );
}

const styles = StyleSheet.create({
  text: { padding: spacing.md },
  attachmentsWithoutText: { paddingTop: spacing.md },
});
