import currencyCodes from 'currency-codes';
import { z } from 'zod';
import { LIMITS } from '../limits.ts';

/** Trimmed text that PostgreSQL stores unchanged. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => text.isWellFormed() && !text.includes('\0'),
      'must not contain NUL or a lone surrogate',
    );
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const textSchema = createTextSchema(LIMITS.textLength);

/** Lowercased, so that it compares equal to an id read from the database. */
export const idSchema = z.uuid().toLowerCase();

const YEAR_RANGE_MESSAGE = 'year must be between 1800 and 2999';

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1800' && isoText < '3000';
}

export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** Normalized to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE)
  .overwrite(text => new Date(text).toISOString());

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const coordinatesSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema })
  .meta({ id: 'Coordinates' });
export type Coordinates = z.output<typeof coordinatesSchema>;

const CURRENCY_CODES = new Set(currencyCodes.codes());
export const currencySchema = z
  .string()
  .toUpperCase()
  .refine(code => CURRENCY_CODES.has(code), 'must be an ISO 4217 code');
export const priceCentsSchema = z.int().min(0).max(LIMITS.priceCents);

export const searchTextSchema = createTextSchema(LIMITS.nameLength);
