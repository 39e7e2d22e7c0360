import { Image, StyleSheet } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';

export interface MediaImageProps {
  /** A server media url or a local uri. */
  source: string;
  /** Loads the 640-pixel version, which is enough for half the screen's width. */
  isThumbnail?: boolean;
}

/** An image that covers its parent. Use Photo where a tap should open it. */
export function MediaImage({ source, isThumbnail }: MediaImageProps) {
  const uri = useMediaUri(source, isThumbnail);
  // The key keeps a recycled list row from showing its previous image.
  return (
    <Image
      key={uri}
      source={{ uri }}
      resizeMode="cover"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
