import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  nameSchema,
  searchTextSchema,
  textSchema,
} from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { userSummarySchema } from '../me/me.schemas.ts';

export const clubParamsSchema = z.object({ clubId: idSchema });
export const clubMemberParamsSchema = clubParamsSchema.extend({ userId: idSchema });
export const clubAdminInputSchema = z.object({ userId: idSchema });

export const clubInputSchema = z.object({
  /** Chosen by the client, so that a retry after a lost response creates no second club. */
  id: idSchema.optional(),
  name: nameSchema,
  description: textSchema.optional(),
  isPrivate: z.boolean().optional(),
  allowsMemberPosts: z.boolean().optional(),
});
export const clubChangesSchema = clubInputSchema.omit({ id: true }).partial();

/** `<memberCount>_<id>` of the last club of a page. */
const clubCursorSchema = z
  .string()
  .transform(text => {
    const [memberCount, id] = text.split('_');
    return { memberCount: Number(memberCount), id };
  })
  .pipe(z.object({ memberCount: z.int32(), id: idSchema }));

export const clubSearchSchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
  cursor: clubCursorSchema.optional(),
});

export const clubSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    description: z.string(),
    adminId: idSchema,
    isPrivate: z.boolean(),
    allowsMemberPosts: z.boolean(),
    memberCount: z.int(),
    createdAt: instantSchema,
    /** The viewer's relation to the club. */
    membership: z.enum(['none', 'pending', 'member', 'admin']),
    /** Whether the viewer may list the posts and the members. */
    canRead: z.boolean(),
    canPost: z.boolean(),
    /** 0 unless the viewer is the admin. */
    requestCount: z.int(),
    /** null unless the viewer is a member. */
    threadId: idSchema.nullable(),
  })
  .meta({ id: 'Club' });
export const clubPageSchema = createPageSchema('ClubPage', clubSchema);

/** `createdAt` is the time of a pending request, or the time at which a member joined. */
const clubMemberSchema = z
  .object({ ...userSummarySchema.shape, createdAt: instantSchema })
  .meta({ id: 'ClubMember' });
export const clubMemberPageSchema = createPageSchema('ClubMemberPage', clubMemberSchema);

export type ClubInput = z.output<typeof clubInputSchema>;
export type ClubChanges = z.output<typeof clubChangesSchema>;
export type ClubSearch = z.output<typeof clubSearchSchema>;
export type Club = z.output<typeof clubSchema>;
export type ClubMember = z.output<typeof clubMemberSchema>;
export type ClubMemberKey = z.output<typeof clubMemberParamsSchema>;
export type ClubMemberStatus = 'pending' | 'member';
