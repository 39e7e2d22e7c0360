import { z } from 'zod';
import {
  coordinatesSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../../http/fields.ts';
import { LIMITS } from '../../limits.ts';
import { mediaUrlSchema } from '../media/media.schemas.ts';

export const meSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    hasPassword: z.boolean(),
    handle: z.string().nullable(),
    displayName: z.string(),
    bio: z.string(),
    avatarUrl: z.string().nullable(),
    homeCity: z.string().nullable(),
    homeLocation: coordinatesSchema.nullable(),
    isPrivate: z.boolean(),
    liveryId: z.string().nullable(),
    premiumUntil: instantSchema.nullable(),
    points: z.int(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Me' });

/** The shape of `user_summaries.summary`. */
export const userSummarySchema = z
  .object({
    id: idSchema,
    handle: z.string(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({ id: 'UserSummary' });

export const handleClaimSchema = z.object({
  handle: z
    .string()
    .trim()
    .toLowerCase()
    .overwrite(text => text.replace(/^@/, ''))
    .min(LIMITS.handleMinLength)
    .max(LIMITS.handleMaxLength)
    .regex(/^[a-z0-9_]+$/),
  isPrivate: z.boolean().optional(),
});

export const profileChangesSchema = z
  .object({
    displayName: nameSchema,
    bio: createTextSchema(LIMITS.bioLength),
    avatarUrl: mediaUrlSchema.nullable(),
    isPrivate: z.boolean(),
    homeCity: nameSchema.nullable(),
    homeLocation: coordinatesSchema.nullable(),
  })
  .partial();

export type Me = z.output<typeof meSchema>;
export type UserSummary = z.output<typeof userSummarySchema>;
export type HandleClaim = z.output<typeof handleClaimSchema>;
export type ProfileChanges = z.output<typeof profileChangesSchema>;
