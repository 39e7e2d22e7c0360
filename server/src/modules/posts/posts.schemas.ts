import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { carSummarySchema } from '../garage/garage.schemas.ts';
import { userSummarySchema } from '../me/me.schemas.ts';
import { mediaSchema } from '../media/media.schemas.ts';
import { meetSummarySchema } from '../meets/meets.schemas.ts';

const postKindSchema = z.enum(['build_update', 'meet_recap', 'general']).meta({ id: 'PostKind' });

export const postParamsSchema = z.object({ postId: idSchema });
export const commentParamsSchema = postParamsSchema.extend({ commentId: idSchema });

const attachmentsSchema = z
  .array(mediaSchema.pick({ url: true, type: true }))
  .max(LIMITS.photosPerPost)
  .refine(
    items => items.length === 1 || items.every(item => item.type === 'image'),
    'a video must be the only item',
  )
  .refine(
    items => new Set(items.map(item => item.url)).size === items.length,
    'must not repeat a url',
  );

export const postInputSchema = z
  .object({
    /** Chosen by the client, so that a retry after a lost response creates no second post. */
    id: idSchema.optional(),
    /** Derived from `meetId` and `carId` if omitted. */
    kind: postKindSchema.optional(),
    text: textSchema.default(''),
    media: attachmentsSchema.default([]),
    clubId: idSchema.nullish(),
    carId: idSchema.nullish(),
    meetId: idSchema.nullish(),
  })
  .refine(({ text, media }) => text !== '' || media.length > 0, {
    path: ['text'],
    message: 'must not be empty in a post without media',
  });

/** A linked car or meet that the viewer may not see is null, and so is its id. */
export const postSchema = z
  .object({
    id: idSchema,
    kind: postKindSchema,
    text: z.string(),
    media: z.array(mediaSchema),
    authorId: idSchema,
    author: userSummarySchema,
    clubId: idSchema.nullable(),
    clubName: z.string().nullable(),
    carId: idSchema.nullable(),
    car: carSummarySchema.nullable(),
    meetId: idSchema.nullable(),
    meet: meetSummarySchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean(),
    /** True for the author and the club's admin, who may also delete any of its comments. */
    canDelete: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Post' });
export const postPageSchema = createPageSchema('PostPage', postSchema);

export const commentInputSchema = z.object({ id: idSchema.optional(), text: textSchema.min(1) });

export const commentSchema = z
  .object({ id: idSchema, author: userSummarySchema, text: z.string(), createdAt: instantSchema })
  .meta({ id: 'PostComment' });
export const commentPageSchema = createPageSchema('PostCommentPage', commentSchema);

export type PostKind = z.output<typeof postKindSchema>;
export type PostInput = z.output<typeof postInputSchema>;
export type Post = z.output<typeof postSchema>;
export type CommentKey = z.output<typeof commentParamsSchema>;
export type CommentInput = z.output<typeof commentInputSchema>;
export type PostComment = z.output<typeof commentSchema>;
