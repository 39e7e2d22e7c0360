import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../media';

export function NativeVideoPlayer({ uri, isPlaying, onEnd, onError }: VideoPlayerProps) {
  return (
    <Video
      source={{ uri }}
      paused={!isPlaying}
      muted={!isPlaying}
      controls={isPlaying}
      resizeMode={isPlaying ? 'contain' : 'cover'}
      ignoreSilentSwitch="ignore"
      style={StyleSheet.absoluteFill}
      onEnd={onEnd}
      onError={onError}
    />
  );
}
