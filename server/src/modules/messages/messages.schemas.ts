import { z } from 'zod';
import { idSchema, instantSchema, textSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { userSummarySchema } from '../me/me.schemas.ts';
import { mediaSchema, mediaUrlSchema } from '../media/media.schemas.ts';
import { meetSummarySchema } from '../meets/meets.schemas.ts';

export const threadParamsSchema = z.object({ threadId: idSchema });
export const messageParamsSchema = threadParamsSchema.extend({ messageId: idSchema });

export const messageInputSchema = z
  .object({
    /** Chosen by the client, so that a retry after a lost acknowledgement stores no second message. */
    id: idSchema,
    threadId: idSchema,
    text: textSchema.optional(),
    mediaUrl: mediaUrlSchema.optional(),
    meetId: idSchema.optional(),
  })
  .refine(({ text, mediaUrl, meetId }) => text || mediaUrl || meetId, {
    path: ['text'],
    message: 'must not be empty without mediaUrl or meetId',
  });

export const messageSchema = z
  .object({
    id: idSchema,
    threadId: idSchema,
    /** The position in the thread. `sentAt` does not order messages: two can have the same. */
    sequence: z.int(),
    senderId: idSchema,
    sender: userSummarySchema,
    text: z.string().nullable(),
    mediaUrl: mediaUrlSchema.nullable(),
    mediaType: mediaSchema.shape.type.nullable(),
    media: mediaSchema.nullable(),
    hasMeet: z.boolean(),
    /** Null despite `hasMeet` if the meet is deleted or hidden from the viewer. */
    meet: meetSummarySchema.nullable(),
    sentAt: instantSchema,
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema('MessagePage', messageSchema);

export const messagePageQuerySchema = pageQuerySchema.extend({
  /** A sequence. The page holds the messages before it. */
  cursor: z.coerce.number().int().min(1).optional(),
});

export const messageServerEventSchemas = {
  'message:new': messageSchema,
  'message:deleted': messageParamsSchema,
  'thread:updated': threadParamsSchema,
  'thread:removed': threadParamsSchema,
  'thread:read': threadParamsSchema,
};

export type MessageParams = z.output<typeof messageParamsSchema>;
export type MessageInput = z.output<typeof messageInputSchema>;
export type Message = z.output<typeof messageSchema>;
export type MessagePageQuery = z.output<typeof messagePageQuerySchema>;
