import { z } from 'zod';
import type { CatalogModel } from '../api/generated/endpoints';

interface SpotFormValues {
  year: string;
}

export function getInitialYear({ yearFrom, yearTo }: CatalogModel): string {
  return yearFrom === yearTo ? String(yearFrom) : '';
}

export function createSpotFormSchema(
  { yearFrom, yearTo }: CatalogModel,
  now: Date,
): z.ZodType<{ year: number }, SpotFormValues> {
  // Cars of the next model year go on sale during the current calendar year.
  const maxYear = yearTo ?? now.getUTCFullYear() + 1;
  const message =
    yearFrom === maxYear
      ? `This model was only built in ${yearFrom}.`
      : `Enter a year from ${yearFrom} to ${maxYear}.`;
  return z.object({
    year: z
      .string()
      .transform(Number)
      .pipe(z.int(message).min(yearFrom, message).max(maxYear, message)),
  });
}
