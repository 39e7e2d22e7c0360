import { z } from 'zod';
import { errorBodySchema } from '../../http/errors.ts';
import {
  createTextSchema,
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  priceCentsSchema,
  textSchema,
} from '../../http/fields.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { LIMITS } from '../../limits.ts';
import { userSummarySchema } from '../me/me.schemas.ts';
import { mediaUrlSchema } from '../media/media.schemas.ts';

export const bodyStyleSchema = z
  .enum(['coupe', 'sedan', 'hatchback', 'wagon', 'roadster', 'supercar', 'suv', 'pickup'])
  .meta({ id: 'BodyStyle' });

export const modCategorySchema = z
  .enum(['engine', 'suspension', 'wheels', 'exterior', 'interior', 'electronics', 'other'])
  .meta({ id: 'ModCategory' });

export const carParamsSchema = z.object({ carId: idSchema });

const carFields = {
  year: z.int().min(LIMITS.carMinYear).max(LIMITS.carMaxYear),
  make: nameSchema,
  model: nameSchema,
  trim: createTextSchema(LIMITS.nameLength).nullable(),
  bodyStyle: bodyStyleSchema,
  paint: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
  showsPrices: z.boolean(),
  updatedAt: instantSchema,
};

export const carInputSchema = z.object({
  ...carFields,
  trim: carFields.trim.default(null),
  bodyStyle: carFields.bodyStyle.default('coupe'),
  paint: carFields.paint.default('#CBD5E1'),
  showsPrices: carFields.showsPrices.default(false),
});

export const carSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    ...carFields,
    /** Derived from the car's GaragePhoto records, cover first. */
    photoUrls: z.array(z.string()),
    createdAt: instantSchema,
  })
  .meta({ id: 'Car' });

const partFields = {
  carId: idSchema,
  name: nameSchema,
  category: modCategorySchema,
  currency: currencySchema,
  notes: textSchema.nullable(),
  updatedAt: instantSchema,
};

const modFields = {
  ...partFields,
  priceCents: priceCentsSchema,
  date: dateSchema,
  odometerMeters: z.int().min(0).nullable(),
};

export const modInputSchema = z.object({
  ...modFields,
  notes: modFields.notes.default(null),
  odometerMeters: modFields.odometerMeters.default(null),
});
export const modSchema = z.object({ id: idSchema, ...modFields }).meta({ id: 'Mod' });

const wishItemFields = {
  ...partFields,
  estPriceCents: priceCentsSchema.nullable(),
  source: z.enum(['user', 'assistant']),
  priority: z.enum(['next', 'someday']),
};

export const wishItemInputSchema = z.object({
  ...wishItemFields,
  notes: wishItemFields.notes.default(null),
  currency: wishItemFields.currency.default('USD'),
  estPriceCents: wishItemFields.estPriceCents.default(null),
  source: wishItemFields.source.default('user'),
  priority: wishItemFields.priority.default('next'),
});
export const wishItemSchema = z
  .object({ id: idSchema, ...wishItemFields })
  .meta({ id: 'WishItem' });

const photoFields = {
  carId: idSchema,
  /** Null for a photo in the car's own gallery. */
  modId: idSchema.nullable(),
  url: mediaUrlSchema,
  /** Photos are sorted by position, then by id. */
  position: z.int32(),
  updatedAt: instantSchema,
};

export const photoInputSchema = z.object({
  ...photoFields,
  modId: photoFields.modId.default(null),
  position: photoFields.position.default(0),
});
export const photoSchema = z.object({ id: idSchema, ...photoFields }).meta({ id: 'GaragePhoto' });

export const tombstoneSchema = z
  .object({ id: idSchema, deletedAt: instantSchema })
  .meta({ id: 'Tombstone' });
export const deletionQuerySchema = z.object({ deletedAt: instantSchema });

export const modBatchSchema = z.object({
  mods: z
    .array(modInputSchema.omit({ carId: true }).extend({ id: idSchema }))
    .refine(mods => new Set(mods.map(mod => mod.id)).size === mods.length, 'ids must be distinct'),
});

/** Each mod of the batch appears in one of the two lists. */
export const modBatchResultSchema = z
  .object({
    versions: z.array(z.union([modSchema, tombstoneSchema])),
    refusals: z.array(z.object({ id: idSchema, status: z.int(), error: errorBodySchema })),
  })
  .meta({ id: 'ModBatchResult' });

export const garageSchema = z
  .object({
    cars: z.array(carSchema),
    mods: z.array(modSchema),
    wishItems: z.array(wishItemSchema),
    photos: z.array(photoSchema),
  })
  .meta({ id: 'Garage' });

const visibleModSchema = modSchema
  .omit({ updatedAt: true })
  .extend({ priceCents: priceCentsSchema.nullable(), photoUrls: z.array(z.string()) })
  .meta({ id: 'VisibleMod' });

const visibleWishItemSchema = wishItemSchema
  .omit({ updatedAt: true })
  .meta({ id: 'VisibleWishItem' });

/** Prices, totals, odometer readings and notes are null where the viewer may not see them. */
export const carDetailSchema = carSchema
  .extend({
    owner: userSummarySchema,
    investedTotals: z.array(z.object({ cents: z.number(), currency: z.string() })).nullable(),
    mods: z.array(visibleModSchema),
    wishItems: z.array(visibleWishItemSchema),
  })
  .meta({ id: 'CarDetail' });

/** The shape of `car_summaries.summary`. */
export const carSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    year: z.int(),
    make: z.string(),
    model: z.string(),
    trim: z.string().nullable(),
    bodyStyle: bodyStyleSchema,
    paint: z.string(),
    coverPhotoUrl: z.string().nullable(),
    modCount: z.int(),
  })
  .meta({ id: 'CarSummary' });
export const carSummaryPageSchema = createPageSchema('CarSummaryPage', carSummarySchema);

export type Car = z.output<typeof carSchema>;
export type CarInput = z.output<typeof carInputSchema>;
export type CarSummary = z.output<typeof carSummarySchema>;
export type Mod = z.output<typeof modSchema>;
export type WishItem = z.output<typeof wishItemSchema>;
export type GaragePhoto = z.output<typeof photoSchema>;
export type ModBatchResult = z.output<typeof modBatchResultSchema>;
export type CarDetail = z.output<typeof carDetailSchema>;
export type VisibleMod = z.output<typeof visibleModSchema>;
export type VisibleWishItem = z.output<typeof visibleWishItemSchema>;
export type Tombstone = z.output<typeof tombstoneSchema>;
export type Garage = z.output<typeof garageSchema>;
