import { differenceInDays, format, subDays } from 'date-fns';
import { upsertCar } from '../../src/modules/garage/cars.queries.ts';
import { upsertMods } from '../../src/modules/garage/mods.queries.ts';
import { upsertWishItem } from '../../src/modules/garage/wishItems.queries.ts';
import { CARS_BY_HANDLE, INSTALLED_PARTS, PLANNED_PARTS } from './cars.ts';
import { getSeedCarId, getSeedId, getSeedUserId, type SeedContext } from './seedContext.ts';

const METERS_PER_MILE = 1609.344;
const MILES_PER_DAY = 15;
const DAYS_BETWEEN_INSTALLS = 68;
const NEXT_PART_COUNT = 2;

interface SeedCar {
  id: string;
  year: number;
  /** Variant 0 gets every part. The others get different subsets, at different prices. */
  variant: number;
}

export const getSeedModId = (carId: string, name: string): string =>
  getSeedId(`mod ${carId} ${name}`);

function chooseParts<Part>(parts: Part[], { variant }: SeedCar): Part[] {
  return parts.filter(
    (_part, index) => variant === 0 || (index + variant) % (2 + (variant % 3)) === 0,
  );
}

function varyPrice(cents: number, { variant }: SeedCar): number {
  return cents + Math.round((cents * (variant % 5)) / 10_000) * 500;
}

async function seedMods({ db, now }: SeedContext, car: SeedCar): Promise<void> {
  const mods = chooseParts(INSTALLED_PARTS, car).map(
    ([name, category, cents, notes = null], index) => {
      // Parts go on in pairs, on consecutive days.
      const date = subDays(
        now,
        3 + car.variant + index + Math.floor(index / 2) * DAYS_BETWEEN_INSTALLS,
      );
      const odometerMiles = differenceInDays(date, new Date(car.year, 0)) * MILES_PER_DAY;
      return {
        id: getSeedModId(car.id, name),
        carId: car.id,
        name,
        category,
        priceCents: varyPrice(cents, car),
        currency: 'USD',
        date: format(date, 'yyyy-MM-dd'),
        odometerMeters: index % 2 === 0 ? Math.round(odometerMiles * METERS_PER_MILE) : null,
        notes,
        updatedAt: now.toISOString(),
      };
    },
  );
  await upsertMods(db, mods);
}

async function seedWishItems({ db, now }: SeedContext, car: SeedCar): Promise<void> {
  const parts = chooseParts(PLANNED_PARTS, car);
  for (const [index, [name, category, cents, notes = null]] of parts.entries()) {
    await upsertWishItem(db, {
      id: getSeedId(`wish ${car.id} ${name}`),
      carId: car.id,
      name,
      category,
      estPriceCents: varyPrice(cents, car),
      currency: 'USD',
      notes,
      source: car.variant === 0 && index === 1 ? 'assistant' : 'user',
      priority: index < NEXT_PART_COUNT ? 'next' : 'someday',
      updatedAt: now.toISOString(),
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
      await seedMods(context, { id, year, variant });
      await seedWishItems(context, { id, year, variant });
      variant += 1;
    }
  }
}
