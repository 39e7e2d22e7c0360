import { LIMITS } from '../api/generated/limits';

export const MEDIA_ERROR_MESSAGES = {
  cancelled: 'Upload cancelled.',
  image_too_large: `Photos can be up to ${LIMITS.imagePixels / 1_000_000} megapixels.`,
  media_format_unsupported: "That file format isn't supported. Try a JPEG, PNG or MP4.",
  media_not_attachable: 'That upload has expired. Add the file again.',
  media_too_large: `Files can be up to ${LIMITS.mediaBytes / 1024 / 1024} MB.`,
  media_unreadable: "That file is damaged and can't be opened.",
  video_too_long: `Videos can be up to ${LIMITS.videoSeconds} seconds long.`,
};
