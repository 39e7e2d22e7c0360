import { z } from 'zod';
import type { BodyStyle } from '../api/generated/endpoints';
import { LIMITS } from '../api/generated/limits';
import { createNameRule, createTextRule } from '../formRules';
import type { PhotoChanges } from './partForms';

const YEAR_MESSAGE = 'Enter a year like 2018.';

export const carFormSchema = z.object({
  year: z
    .string()
    .transform(Number)
    .pipe(
      z.int(YEAR_MESSAGE).min(LIMITS.carMinYear, YEAR_MESSAGE).max(LIMITS.carMaxYear, YEAR_MESSAGE),
    ),
  make: createNameRule('Enter the make.'),
  model: createNameRule('Enter the model.'),
  trim: createTextRule(LIMITS.nameLength).transform(trim => trim || null),
  bodyStyle: z.custom<BodyStyle>(),
  paint: z.string(),
  showsPrices: z.boolean(),
  photoChanges: z.custom<PhotoChanges>(),
});

export type CarFormValues = z.input<typeof carFormSchema>;
