import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCommentMenu } from '../../hooks/feed/useCommentMenu';
import { useNow } from '../../hooks/useNow';
import type { Post, PostComment } from '../../services/api/generated/endpoints';
import { spacing } from '../../theme';
import { formatAge, MINUTE_MS } from '../../utils/time';
import { Avatar, Column, IconButton, PressableScale, Row, Text } from '../ui';

export function CommentRow({ post, comment }: { post: Post; comment: PostComment }) {
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const openMenu = useCommentMenu(post, comment);
  const { id: userId, displayName, avatarUrl } = comment.author;

  return (
    <Row align="flex-start" style={styles.row}>
      <PressableScale
        aria-label={`Profile of ${displayName}`}
        onPress={() => navigation.navigate('UserProfile', { userId })}
        style={styles.avatar}
      >
        <Avatar name={displayName} imageUrl={avatarUrl} size={36} />
      </PressableScale>
      <Column flex style={styles.body}>
        <Row gap="sm">
          <Text
            variant="label"
            color={userId === post.authorId ? 'accent' : 'text'}
            numberOfLines={1}
          >
            {displayName}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.age}>
            {formatAge(comment.createdAt, nowMs)}
          </Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={`Options for the comment by ${displayName}`}
        onPress={openMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  avatar: { padding: spacing.xs },
  body: { paddingLeft: spacing.sm, paddingTop: 2 },
  age: { flexShrink: 0 },
});
