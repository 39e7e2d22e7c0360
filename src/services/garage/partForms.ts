import { z } from 'zod';
import { DEVICE_LOCALE } from '../../utils/locale';
import { formatAmount, parsePrice } from '../../utils/price';
import { getCalendarDate } from '../../utils/time';
import type { ModCategory } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { GARAGE_ERROR_MESSAGES } from '../errorMessages/garage';
import { createNameRule, longTextRule } from '../formRules';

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

export const modFormSchema = partSchema
  .extend({
    date: z
      .string()
      .refine(date => date <= getCalendarDate(new Date()), GARAGE_ERROR_MESSAGES.date_in_future),
  })
  .transform(({ price, ...fields }, context) => ({
    ...fields,
    priceCents: readPrice(price, fields.currency, context),
  }));

export const wishItemFormSchema = partSchema.transform(({ price, ...fields }, context) => ({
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
    category: part?.category ?? 'engine',
    price: cents === null ? '' : formatAmount({ cents, currency }),
    currency,
    notes: part?.notes ?? '',
  };
}
