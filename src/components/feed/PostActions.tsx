import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services';
import type { Post } from '../../services/api/generated/endpoints';
import { toggleLike } from '../../store/feed/postReactions';
import { useAppDispatch } from '../../store/hooks';
import { size, spacing, type ColorName } from '../../theme';
import { buildAppLink } from '../../utils/appLinks';
import { formatNumber } from '../../utils/locale';
import { formatCount } from '../../utils/text';
import { Icon, IconButton, PressableScale, Row, Text, useToast, type IconName } from '../ui';

interface CountButtonProps {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
  count: number;
  onPress(): void;
}

function CountButton({ label, icon, iconColor = 'textMuted', count, onPress }: CountButtonProps) {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.countButton}>
      <Icon name={icon} size={22} color={iconColor} />
      {count > 0 && <Text color="textMuted">{formatNumber(count)}</Text>}
    </PressableScale>
  );
}

export function PostActions({ post, onComment }: { post: Post; onComment(): void }) {
  const dispatch = useAppDispatch();
  const { haptics, links } = useServices();
  const { showError } = useToast();

  function handleLike(): void {
    haptics.playPattern('selection');
    dispatch(toggleLike(post)).catch(showError);
  }

  function sharePost(): void {
    const link = buildAppLink(`posts/${post.id}`);
    links.shareText(`${post.author.displayName} on Hoodpin: ${link}`).catch(showError);
  }

  return (
    <Row paddingHorizontal="xs">
      <Row flex>
        <CountButton
          label={`${post.isLiked ? 'Unlike' : 'Like'}, ${formatCount(post.likeCount, 'like')}`}
          icon={post.isLiked ? 'heart' : 'heart-outline'}
          iconColor={post.isLiked ? 'danger' : undefined}
          count={post.likeCount}
          onPress={handleLike}
        />
        <CountButton
          label={`Comment, ${formatCount(post.commentCount, 'comment')}`}
          icon="chatbubble-outline"
          count={post.commentCount}
          onPress={onComment}
        />
      </Row>
      <IconButton variant="plain" icon="share-outline" label="Share post" onPress={sharePost} />
    </Row>
  );
}

const styles = StyleSheet.create({
  countButton: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
});
