import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, searchTextSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { userSummarySchema } from '../me/me.schemas.ts';
import { messageSchema } from './messages.schemas.ts';

export const membersInputSchema = z.object({
  memberIds: z.array(idSchema).min(1).max(LIMITS.groupMemberCount),
});

export const threadInputSchema = membersInputSchema.extend({
  kind: z.enum(['dm', 'group']),
  /** A group's id. Chosen by the client, so that a retry creates no second group. */
  id: idSchema.optional(),
  name: nameSchema.optional(),
});

const threadSummarySchema = z
  .object({
    id: idSchema,
    kind: z.enum(['dm', 'group', 'club']),
    /** The name of the group, of the club, or of the other user. */
    name: z.string(),
    otherUser: userSummarySchema.nullable(),
    clubId: idSchema.nullable(),
    /** In the order of joining, and no more than a group can hold. */
    memberIds: z.array(idSchema),
    memberCount: z.int(),
    isMuted: z.boolean(),
    readSequence: z.int(),
    unreadCount: z.int(),
    lastMessage: messageSchema
      .pick({ id: true, sender: true, text: true, mediaType: true, hasMeet: true, sentAt: true })
      .nullable(),
    activeAt: instantSchema,
  })
  .meta({ id: 'ThreadSummary' });

export const threadSchema = z
  .object({
    ...threadSummarySchema.shape,
    /** The users of `memberIds`. */
    members: z.array(userSummarySchema),
    /** Set for a group, unless a block hides its admin from the viewer. */
    adminId: idSchema.nullable(),
  })
  .meta({ id: 'Thread' });

export const threadPageSchema = createPageSchema('ThreadPage', threadSummarySchema);
export const threadPageQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
});

export type ThreadPageQuery = z.output<typeof threadPageQuerySchema>;
export type ThreadInput = z.output<typeof threadInputSchema>;
export type ThreadSummary = z.output<typeof threadSummarySchema>;
export type Thread = z.output<typeof threadSchema>;
