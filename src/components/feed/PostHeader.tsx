import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { usePostMenu } from '../../hooks/feed/usePostMenu';
import { useNow } from '../../hooks/useNow';
import type { Post, PostKind } from '../../services/api/generated/endpoints';
import { size, spacing } from '../../theme';
import { joinDetails } from '../../utils/text';
import { formatAge, MINUTE_MS } from '../../utils/time';
import { Avatar, Column, IconButton, PressableScale, Row, Text } from '../ui';

const KIND_LABELS: Record<PostKind, string | null> = {
  build_update: 'Build update',
  meet_recap: 'Meet recap',
  general: null,
};

export function PostHeader({ post, onDeleted }: { post: Post; onDeleted?(): void }) {
  const navigation = useNavigation();
  const nowMs = useNow(MINUTE_MS);
  const openMenu = usePostMenu(post, onDeleted);
  const { author } = post;
  const context = joinDetails(KIND_LABELS[post.kind], post.clubName);
  const age = formatAge(post.createdAt, nowMs);

  return (
    <Row style={styles.header}>
      <PressableScale
        onPress={() => navigation.navigate('UserProfile', { userId: author.id })}
        style={styles.author}
      >
        <Avatar name={author.displayName} imageUrl={author.avatarUrl} />
        <Column flex>
          <Text variant="bodyStrong" numberOfLines={1}>
            {author.displayName}
          </Text>
          <Row gap="xs">
            {context ? (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {context}
              </Text>
            ) : null}
            <Text variant="caption" color="textMuted" style={styles.age}>
              {context ? `· ${age}` : age}
            </Text>
          </Row>
        </Column>
      </PressableScale>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label="Post options"
        onPress={openMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingLeft: spacing.md, paddingRight: spacing.xs },
  age: { flexShrink: 0 },
  author: {
    flex: 1,
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
