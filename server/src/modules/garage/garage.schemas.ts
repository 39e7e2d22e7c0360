import { z } from 'zod';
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

export const bodyStyleSchema = z
  .enum(['coupe', 'sedan', 'hatchback', 'wagon', 'roadster', 'supercar', 'suv', 'pickup'])
  .meta({ id: 'BodyStyle' });

export const modCategorySchema = z
  .enum(['engine', 'suspension', 'wheels', 'exterior', 'interior', 'electronics', 'other'])
  .meta({ id: 'ModCategory' });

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
  .object({ id: idSchema, ownerId: idSchema, ...carFields, createdAt: instantSchema })
  .meta({ id: 'Car' });

const partFields = {
  carId: idSchema,
  name: nameSchema,
  category: modCategorySchema,
  currency: currencySchema,
  notes: textSchema.nullable(),
  updatedAt: instantSchema,
};

const modFields = { ...partFields, priceCents: priceCentsSchema, date: dateSchema };

export const modInputSchema = z.object({ ...modFields, notes: modFields.notes.default(null) });
export const modSchema = z.object({ id: idSchema, ...modFields }).meta({ id: 'Mod' });

const wishItemFields = {
  ...partFields,
  estPriceCents: priceCentsSchema.nullable(),
  source: z.enum(['user', 'assistant']),
};

export const wishItemInputSchema = z.object({
  ...wishItemFields,
  notes: wishItemFields.notes.default(null),
  currency: wishItemFields.currency.default('USD'),
  estPriceCents: wishItemFields.estPriceCents.default(null),
  source: wishItemFields.source.default('user'),
});
export const wishItemSchema = z
  .object({ id: idSchema, ...wishItemFields })
  .meta({ id: 'WishItem' });

export const tombstoneSchema = z
  .object({ id: idSchema, deletedAt: instantSchema })
  .meta({ id: 'Tombstone' });
export const deletionQuerySchema = z.object({ deletedAt: instantSchema });

export const garageSchema = z
  .object({
    cars: z.array(carSchema),
    mods: z.array(modSchema),
    wishItems: z.array(wishItemSchema),
  })
  .meta({ id: 'Garage' });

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
export type Tombstone = z.output<typeof tombstoneSchema>;
export type Garage = z.output<typeof garageSchema>;
