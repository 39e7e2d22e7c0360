import type { LocalMedia } from '../../platform/media';
import { LIMITS } from '../api/generated/limits';
import { MEDIA_ERROR_MESSAGES } from '../errorMessages/media';

/** Returns why the server would refuse `media`, in the user's words, or undefined. */
export function getMediaLimitMessage({
  sizeBytes,
  durationSeconds,
}: LocalMedia): string | undefined {
  if (Math.round(durationSeconds ?? 0) > LIMITS.videoSeconds) {
    return MEDIA_ERROR_MESSAGES.video_too_long;
  }
  return sizeBytes > LIMITS.mediaBytes ? MEDIA_ERROR_MESSAGES.media_too_large : undefined;
}
