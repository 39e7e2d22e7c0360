import { useNavigation } from '@react-navigation/native';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme';
import { Icon } from '../ui';
import { MediaImage, type MediaImageProps } from './MediaImage';
import { UploadProgress } from './UploadProgress';

interface PhotoProps extends MediaImageProps {
  label?: string;
  /** The photos that the viewer swipes through, including `source`. */
  gallery?: string[];
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A photo that opens the full-screen viewer, and shows its upload progress. `style` gives its size. */
export function Photo({
  source,
  isThumbnail,
  label = 'Photo',
  gallery = [source],
  onLongPress,
  style,
}: PhotoProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() =>
        navigation.navigate('PhotoViewer', { sources: gallery, index: gallery.indexOf(source) })
      }
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.frame, style, pressed && styles.pressed]}
    >
      <Icon name="image-outline" size={24} color="textMuted" />
      <MediaImage source={source} isThumbnail={isThumbnail} />
      <UploadProgress uri={source} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.artworkBackdrop,
  },
  pressed: { opacity: 0.85 },
}));
