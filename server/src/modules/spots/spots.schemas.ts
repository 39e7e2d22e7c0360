import { z } from 'zod';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../../http/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { bodyStyleSchema } from '../garage/garage.schemas.ts';
import { userSummarySchema } from '../me/me.schemas.ts';
import { mediaUrlSchema } from '../media/media.schemas.ts';

const raritySchema = z.enum(['uncommon', 'rare', 'epic', 'legendary']).meta({ id: 'Rarity' });

const catalogModelIdSchema = z
  .string()
  .max(LIMITS.nameLength)
  .regex(/^[a-z0-9-]+$/);

/** `yearTo` is null while the model is in production. */
const catalogModelSchema = z
  .object({
    id: catalogModelIdSchema,
    make: z.string(),
    model: z.string(),
    yearFrom: z.int(),
    yearTo: z.int().nullable(),
    bodyStyle: bodyStyleSchema,
    rarity: raritySchema,
    points: z.int(),
  })
  .meta({ id: 'CatalogModel' });

export const catalogSchema = z
  .object({ items: z.array(catalogModelSchema) })
  .meta({ id: 'Catalog' });

const spotFields = {
  id: idSchema,
  catalogModelId: catalogModelIdSchema,
  year: z.int().min(LIMITS.carMinYear).max(LIMITS.carMaxYear),
  photoUrl: mediaUrlSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
};

export const spotInputSchema = z.object(spotFields);

/** `isNewModel` is true if the spot added its model to the collection. */
export const spotSchema = z
  .object({
    ...spotFields,
    userId: idSchema,
    spottedAt: instantSchema,
    pointsAwarded: z.int(),
    isNewModel: z.boolean(),
  })
  .meta({ id: 'Spot' });

export const spotPageSchema = createPageSchema('SpotPage', spotSchema);
export const spotParamsSchema = z.object({ spotId: idSchema });
export const spotListQuerySchema = pageQuerySchema.extend({
  catalogModelId: catalogModelIdSchema.optional(),
});

/** `photoUrl` is the photo of the model's latest spot. */
const collectedModelSchema = z
  .object({ catalogModelId: catalogModelIdSchema, photoUrl: mediaUrlSchema, spotCount: z.int() })
  .meta({ id: 'CollectedModel' });

export const collectionSchema = z
  .object({
    owner: userSummarySchema,
    points: z.int(),
    weeklyRank: z.int().nullable(),
    models: z.array(collectedModelSchema),
  })
  .meta({ id: 'SpotCollection' });

const leaderboardPeriodSchema = z.enum(['week', 'all']).meta({ id: 'LeaderboardPeriod' });
export const leaderboardQuerySchema = z.object({ period: leaderboardPeriodSchema });

/** `user` is null if the viewer may not see that user. */
const leaderboardEntrySchema = z
  .object({ rank: z.int(), points: z.int(), user: userSummarySchema.nullable() })
  .meta({ id: 'LeaderboardEntry' });

/** `rank` is null without points in the period. */
const scoreSchema = z
  .object({ rank: z.int().nullable(), points: z.int() })
  .meta({ id: 'LeaderboardScore' });

export const leaderboardSchema = z
  .object({
    items: z.array(leaderboardEntrySchema),
    ownScore: scoreSchema,
    endsAt: instantSchema.nullable(),
  })
  .meta({ id: 'Leaderboard' });

export type Rarity = z.output<typeof raritySchema>;
export type CatalogModel = z.output<typeof catalogModelSchema>;
export type Catalog = z.output<typeof catalogSchema>;
export type SpotInput = z.output<typeof spotInputSchema>;
export type Spot = z.output<typeof spotSchema>;
export type SpotListQuery = z.output<typeof spotListQuerySchema>;
export type CollectedModel = z.output<typeof collectedModelSchema>;
export type Collection = z.output<typeof collectionSchema>;
export type LeaderboardPeriod = z.output<typeof leaderboardPeriodSchema>;
export type LeaderboardEntry = z.output<typeof leaderboardEntrySchema>;
export type Score = z.output<typeof scoreSchema>;
export type Leaderboard = z.output<typeof leaderboardSchema>;
