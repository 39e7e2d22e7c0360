import { format, subDays } from 'date-fns';
import { upsertCar } from '../../src/modules/garage/cars.queries.ts';
import { upsertMod } from '../../src/modules/garage/mods.queries.ts';
import { upsertWishItem } from '../../src/modules/garage/wishItems.queries.ts';
import { CARS_BY_HANDLE, INSTALLED_PARTS, PLANNED_PARTS } from './cars.ts';
import { getSeedCarId, getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';

/** Variant 0 gets every part. The others get different subsets. */
async function seedParts({ db, now }: SeedContext, carId: string, variant: number): Promise<void> {
  const isIncluded = (_part: unknown, index: number) =>
    variant === 0 || (index + variant) % (2 + (variant % 3)) === 0;
  const commonFields = { carId, currency: 'USD', updatedAt: now.toISOString() };

  for (const [index, [name, category, priceCents, notes = null]] of INSTALLED_PARTS.filter(
    isIncluded,
  ).entries()) {
    const date = format(
      subDays(now, 3 + variant + index + Math.floor(index / 2) * 68),
      'yyyy-MM-dd',
    );
    await upsertMod(db, {
      ...commonFields,
      id: getSeedId(`mod ${carId} ${name}`),
      name,
      category,
      priceCents,
      date,
      notes,
    });
  }
  for (const [name, category, estPriceCents, notes = null] of PLANNED_PARTS.filter(isIncluded)) {
    await upsertWishItem(db, {
      ...commonFields,
      id: getSeedId(`wish ${carId} ${name}`),
      name,
      category,
      estPriceCents,
      notes,
      source: 'user',
    });
  }
}

export async function seedGarages(context: SeedContext): Promise<void> {
  let variant = 0;
  for (const [handle, cars] of Object.entries(CARS_BY_HANDLE)) {
    for (const [carIndex, [year, make, model, trim, bodyStyle, paint]] of cars.entries()) {
      const id = getSeedCarId(handle, carIndex);
      const createdAt = subDays(context.now, 500 - carIndex * 100).toISOString();
      await upsertCar(context.db, {
        id,
        ownerId: getSeedUserId(handle),
        year,
        make,
        model,
        trim,
        bodyStyle,
        paint,
        showsPrices: variant % 2 === 1,
        createdAt,
        updatedAt: createdAt,
      });
      await seedParts(context, id, variant);
      variant += 1;
    }
  }
}
