import type { ThreadMessage } from '../../store/messages/messageSelectors';
import { InlineVideo } from '../media/InlineVideo';
import { Photo } from '../media/Photo';
import type { BubbleProps } from './bubbleProps';

const LANDSCAPE_WIDTH = 240;
const PORTRAIT_WIDTH = 204;
/** Taller and wider pictures are cropped. The viewer shows them whole. */
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

interface MediaBubbleProps extends BubbleProps {
  media: NonNullable<ThreadMessage['media']>;
  senderName: string;
  /** Every loaded photo of the thread. */
  gallery: string[];
}

export function MediaBubble({
  media,
  senderName,
  gallery,
  shapeStyle,
  onLongPress,
}: MediaBubbleProps) {
  // The size is known before the file loads, so that loading moves nothing.
  const aspectRatio = Math.min(
    Math.max(media.width / media.height || 1, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  const width = aspectRatio < 1 ? PORTRAIT_WIDTH : LANDSCAPE_WIDTH;
  const style = [
    shapeStyle,
    { width, height: Math.round(width / aspectRatio), maxWidth: '100%' } as const,
  ];

  return media.type === 'video' ? (
    <InlineVideo
      source={media.uri}
      durationSeconds={media.durationSeconds}
      onLongPress={onLongPress}
      style={style}
    />
  ) : (
    <Photo
      source={media.uri}
      isThumbnail
      label={`Photo from ${senderName}`}
      gallery={gallery}
      onLongPress={onLongPress}
      style={style}
    />
  );
}
