import { z } from 'zod';
import { idSchema, searchTextSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { userSummarySchema } from '../me/me.schemas.ts';

export const userParamsSchema = z.object({ userId: idSchema });

export const followStatusSchema = z
  .enum(['none', 'pending', 'accepted'])
  .meta({ id: 'FollowStatus' });

/** A user in a list. `followStatus` describes the viewer's follow of this user. */
const personSchema = z
  .object({ ...userSummarySchema.shape, isPrivate: z.boolean(), followStatus: followStatusSchema })
  .meta({ id: 'Person' });

export const personPageSchema = createPageSchema('PersonPage', personSchema);

/** While `isLocked`, the viewer may not see `homeCity`, `meetCount` and `points`, which are null. */
export const profileSchema = z
  .object({
    ...personSchema.shape,
    bio: z.string(),
    isPremium: z.boolean(),
    liveryId: z.string().nullable(),
    /** This user's follow of the viewer. */
    incomingFollowStatus: followStatusSchema,
    followerCount: z.int(),
    followingCount: z.int(),
    isLocked: z.boolean(),
    homeCity: z.string().nullable(),
    meetCount: z.int().nullable(),
    points: z.int().nullable(),
  })
  .meta({ id: 'Profile' });

export const userSearchQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.overwrite(text => text.replace(/^@/, '')).optional(),
});

export type FollowStatus = z.output<typeof followStatusSchema>;
export type Person = z.output<typeof personSchema>;
export type Profile = z.output<typeof profileSchema>;
