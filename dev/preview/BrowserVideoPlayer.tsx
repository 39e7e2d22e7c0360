import type { VideoPlayerProps } from '../../src/platform/media';
import { FILL_STYLE } from './map/overlays';

export function BrowserVideoPlayer({ uri, isPlaying, onEnd, onError }: VideoPlayerProps) {
  const style = { ...FILL_STYLE, objectFit: isPlaying ? 'contain' : 'cover' } as const;
  return (
    <video
      src={uri}
      autoPlay={isPlaying}
      controls={isPlaying}
      playsInline
      preload="metadata"
      style={style}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
