import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Post } from '../../services/api/generated/endpoints';
import { createThemedStyles, radius, spacing, useTheme } from '../../theme';
import { POST_TILE_FILLS } from '../../theme/feed';
import { selectVariant } from '../../utils/variants';
import { VerticalFade } from '../artwork/Gradients';
import { MediaImage } from '../media/MediaImage';
import { Icon, PressableScale, Text } from '../ui';

/** A post in a grid: its first photo, or else the start of its text. It fills its parent. */
export function PostTile({ post: { id, text, media } }: { post: Post }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [firstItem] = media;

  return (
    <PressableScale
      aria-label={text ? `Post: ${text}` : 'Post'}
      onPress={() => navigation.navigate('PostDetail', { postId: id })}
      style={styles.tile}
    >
      {firstItem?.type === 'image' ? (
        <MediaImage source={firstItem.url} isThumbnail />
      ) : (
        <View style={[styles.textTile, { backgroundColor: selectVariant(POST_TILE_FILLS, id) }]}>
          <VerticalFade color={colors.mediaBackground} opacities={[0, 0.5]} />
          <Icon
            name={firstItem ? 'play-circle' : 'chatbox-ellipses'}
            size={firstItem ? 26 : 16}
            color="onPrimary"
          />
          <Text variant="label" color="onPrimary" numberOfLines={3} allowFontScaling={false}>
            {text || 'Video'}
          </Text>
        </View>
      )}
      {media.length > 1 && (
        <View style={styles.albumMark}>
          <Icon name="copy" size={12} color="onMedia" />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { position: 'absolute', inset: 0, backgroundColor: colors.artworkBackdrop },
  textTile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  albumMark: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 5,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
}));
