import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useServices } from '../../platform/services';
import { createThemedStyles, radius, size, spacing } from '../../theme';
import { Icon, Text, useToast } from '../ui';
import { UploadProgress } from './UploadProgress';

interface InlineVideoProps {
  /** A server media url or a local uri. */
  source: string;
  durationSeconds: number | null;
  onLongPress?(): void;
  style?: StyleProp<ViewStyle>;
}

function formatVideoDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A video's first frame, which plays where it is when tapped. `style` gives its size. */
export function InlineVideo({ source, durationSeconds, onLongPress, style }: InlineVideoProps) {
  const styles = useStyles();
  const { VideoPlayer } = useServices();
  const { showToast } = useToast();
  const uri = useMediaUri(source);
  // A uri instead of a flag, so that a recycled list row does not play its next video.
  const [playingUri, setPlayingUri] = useState<string>();
  const isPlaying = playingUri === uri;
  const stopPlayback = useCallback(() => setPlayingUri(undefined), []);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  function handleError(): void {
    if (isPlaying) {
      stopPlayback();
      showToast("Couldn't play the video. Check your connection.");
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <VideoPlayer
        key={`${uri} ${isPlaying}`}
        uri={uri}
        isPlaying={isPlaying}
        onEnd={stopPlayback}
        onError={handleError}
      />
      {!isPlaying && (
        <Pressable
          role="button"
          aria-label="Play video"
          onPress={() => setPlayingUri(uri)}
          onLongPress={onLongPress}
          style={styles.overlay}
        >
          <View style={styles.playButton}>
            <Icon name="play" size={26} color="onMedia" />
          </View>
          {durationSeconds !== null && (
            <Text variant="tiny" color="onMedia" style={styles.duration}>
              {formatVideoDuration(durationSeconds)}
            </Text>
          )}
        </Pressable>
      )}
      <UploadProgress uri={source} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 3,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
