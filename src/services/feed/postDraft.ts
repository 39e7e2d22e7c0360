import { z } from 'zod';
import type { LocalMedia } from '../../platform/media';
import type { Club, Me } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { longTextRule } from '../formRules';

export const postDraftSchema = z
  .object({
    id: z.string(),
    text: longTextRule,
    media: z.array(z.custom<LocalMedia>()),
    clubId: z.string().nullable(),
    carId: z.string().nullable(),
    meetId: z.string().nullable(),
  })
  .refine(({ text, media }) => text !== '' || media.length > 0, {
    path: ['text'],
    message: 'Write something, or add a photo or video.',
  });

export type PostDraft = z.output<typeof postDraftSchema>;

export function getRemainingPhotoCount(media: LocalMedia[]): number {
  return media.some(item => item.type === 'video') ? 0 : LIMITS.photosPerPost - media.length;
}

/** Says who will see a post by `author`, to `club` or else to their followers. */
export function describeAudience(
  author: Pick<Me, 'isPrivate'>,
  club?: Pick<Club, 'isPrivate'>,
): string {
  if (!club) {
    return author.isPrivate
      ? 'Only followers you approved will see this.'
      : 'Anyone can also see it on your profile.';
  }
  if (author.isPrivate) {
    return "Your profile is private, so members who don't follow you won't see this.";
  }
  return club.isPrivate
    ? "Only the club's members will see this."
    : "Anyone can also see it on the club's page.";
}
