import { z } from 'zod';
import type { LocalMedia } from '../../platform/media';
import type { UnitSystem } from '../../utils/distance';
import { DEVICE_LOCALE, formatNumber } from '../../utils/locale';
import { parseOdometer } from '../../utils/odometer';
import { formatAmount, parsePrice } from '../../utils/price';
import { getCalendarDate } from '../../utils/time';
import type { ModCategory, WishItem } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { GARAGE_ERROR_MESSAGES } from '../errorMessages/garage';
import { createNameRule, longTextRule } from '../formRules';

/** A form holds differences, not the list, so that saving keeps photos that another phone added. */
export interface PhotoChanges {
  addedItems: LocalMedia[];
  removedIds: string[];
}

export const NO_PHOTO_CHANGES: PhotoChanges = { addedItems: [], removedIds: [] };

const partSchema = z.object({
  name: createNameRule('Name the part.'),
  category: z.custom<ModCategory>(),
  price: z.string().trim(),
  currency: z.string(),
  notes: longTextRule.transform(notes => notes || null),
});

export type PartFormValues = z.input<typeof partSchema>;

function readPrice(text: string, currency: string, context: z.RefinementCtx): number {
  const cents = parsePrice(text, { currency, locale: DEVICE_LOCALE });
  if (cents === null || cents > LIMITS.priceCents) {
    const message =
      cents === null
        ? `Enter a price like ${formatAmount({ cents: 125000, currency })}.`
        : 'That price is too high.';
    context.addIssue({ code: 'custom', path: ['price'], message });
    return z.NEVER;
  }
  return cents;
}

function readOdometer(text: string, units: UnitSystem, context: z.RefinementCtx): number {
  const odometerMeters = parseOdometer(text, units);
  if (odometerMeters === null) {
    context.addIssue({
      code: 'custom',
      path: ['odometer'],
      message: `Enter a reading like ${formatNumber(48390)}.`,
    });
    return z.NEVER;
  }
  return odometerMeters;
}

export const modFormSchema = partSchema
  .extend({
    date: z
      .string()
      .refine(date => date <= getCalendarDate(new Date()), GARAGE_ERROR_MESSAGES.date_in_future),
    odometer: z.string().trim(),
    units: z.custom<UnitSystem>(),
    photoChanges: z.custom<PhotoChanges>(),
  })
  .transform(({ price, odometer, units, ...fields }, context) => ({
    ...fields,
    priceCents: readPrice(price, fields.currency, context),
    odometerMeters: odometer === '' ? null : readOdometer(odometer, units, context),
  }));

export const wishItemFormSchema = partSchema
  .extend({ priority: z.custom<WishItem['priority']>() })
  .transform(({ price, ...fields }, context) => ({
    ...fields,
    estPriceCents: price === '' ? null : readPrice(price, fields.currency, context),
  }));

interface StoredPart {
  name: string;
  category: ModCategory;
  currency: string;
  notes: string | null;
}

export function getPartFormValues(
  part: StoredPart | undefined,
  cents: number | null,
  defaultCurrency: string,
): PartFormValues {
  const currency = part?.currency ?? defaultCurrency;
  return {
    name: part?.name ?? '',
    category: part?.category ?? 'other',
    price: cents === null ? '' : formatAmount({ cents, currency }),
    currency,
    notes: part?.notes ?? '',
  };
}
