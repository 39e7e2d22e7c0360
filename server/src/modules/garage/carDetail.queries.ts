import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import type { UserSummary } from '../me/me.schemas.ts';
import { CAR_COLUMNS } from './cars.queries.ts';
import type { Car, CarDetail, VisibleMod, VisibleWishItem } from './garage.schemas.ts';

interface Disclosure {
  /** Also covers odometer readings and notes. */
  includesPrices: boolean;
}

export async function selectVisibleCar(
  db: Queryable,
  viewerId: string,
  carId: string,
): Promise<(Car & { owner: UserSummary }) | undefined> {
  const { rows } = await db.query<Car & { owner: UserSummary }>(
    `SELECT ${CAR_COLUMNS},
            (SELECT summary FROM user_summaries WHERE id = cars.owner_id) AS owner
     FROM cars
     WHERE id = $2 AND ${buildVisibilitySql({ viewerId: '$1', ownerId: 'cars.owner_id' })}`,
    [viewerId, carId],
  );
  return rows[0];
}

export async function selectInvestedTotals(
  db: Queryable,
  carId: string,
): Promise<CarDetail['investedTotals']> {
  const { rows } = await db.query<{ cents: number; currency: string }>(
    `SELECT sum(price_cents)::bigint AS cents, currency
     FROM mods WHERE car_id = $1
     GROUP BY currency
     ORDER BY count(*) DESC, currency`,
    [carId],
  );
  return rows;
}

export async function selectVisibleMods(
  db: Queryable,
  carId: string,
  { includesPrices }: Disclosure,
): Promise<VisibleMod[]> {
  const { rows } = await db.query<VisibleMod>(
    `SELECT id, car_id AS "carId", name, category, currency, date,
       coalesce(photos.urls, '{}') AS "photoUrls",
            CASE WHEN $2 THEN price_cents END AS "priceCents",
            CASE WHEN $2 THEN odometer_meters END AS "odometerMeters",
            CASE WHEN $2 THEN notes END AS notes
     FROM mods
     LEFT JOIN (SELECT mod_id, array_agg(url ORDER BY position, id) AS urls
                FROM garage_photos WHERE car_id = $1 GROUP BY mod_id) photos ON mod_id = id
     WHERE car_id = $1
     ORDER BY date DESC, name, id`,
    [carId, includesPrices],
  );
  return rows;
}

export async function selectVisibleWishItems(
  db: Queryable,
  carId: string,
  { includesPrices }: Disclosure,
): Promise<VisibleWishItem[]> {
  const { rows } = await db.query<VisibleWishItem>(
    `SELECT id, car_id AS "carId", name, category, currency, source, priority,
            CASE WHEN $2 THEN est_price_cents END AS "estPriceCents",
            CASE WHEN $2 THEN notes END AS notes
     FROM wish_items WHERE car_id = $1
     ORDER BY name, id`,
    [carId, includesPrices],
  );
  return rows;
}
