import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type { Car, CarSummary } from './garage.schemas.ts';

export const CAR_COLUMNS = `id, owner_id AS "ownerId", year, make, model, trim, body_style AS "bodyStyle",
  paint, shows_prices AS "showsPrices", created_at AS "createdAt", updated_at AS "updatedAt",
  ARRAY(SELECT url FROM garage_photos photo
        WHERE photo.car_id = cars.id AND photo.mod_id IS NULL
        ORDER BY photo.position, photo.id) AS "photoUrls"`;

export async function selectOwnCars(db: Queryable, ownerId: string): Promise<Car[]> {
  const { rows } = await db.query<Car>(
    `SELECT ${CAR_COLUMNS} FROM cars WHERE owner_id = $1 ORDER BY created_at, id`,
    [ownerId],
  );
  return rows;
}

export async function selectOwnCar(
  db: Queryable,
  ownerId: string,
  carId: string,
): Promise<Car | undefined> {
  const { rows } = await db.query<Car>(
    `SELECT ${CAR_COLUMNS} FROM cars WHERE owner_id = $1 AND id = $2`,
    [ownerId, carId],
  );
  return rows[0];
}

/** Returns undefined if the id belongs to another user's car. */
export async function upsertCar(
  db: Queryable,
  car: Omit<Car, 'photoUrls'>,
): Promise<Car | undefined> {
  const { rows } = await db.query<Car>(
    `INSERT INTO cars (id, owner_id, year, make, model, trim, body_style, paint, shows_prices,
                       updated_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE
       SET year = $3, make = $4, model = $5, trim = $6, body_style = $7, paint = $8,
           shows_prices = $9, updated_at = $10
       WHERE cars.owner_id = $2
     RETURNING ${CAR_COLUMNS}`,
    [
      car.id,
      car.ownerId,
      car.year,
      car.make,
      car.model,
      car.trim,
      car.bodyStyle,
      car.paint,
      car.showsPrices,
      car.updatedAt,
      car.createdAt,
    ],
  );
  return rows[0];
}

export async function deleteCar(db: Queryable, carId: string): Promise<void> {
  await db.query('DELETE FROM cars WHERE id = $1', [carId]);
}

export async function selectVisibleCars(
  db: Queryable,
  viewerId: string,
  ownerId: string,
  query: PageQuery,
): Promise<Page<CarSummary>> {
  const { rows } = await db.query<{ id: string; at: string; summary: CarSummary }>(
    `SELECT id, created_at AS at, summary
     FROM car_summaries car
     WHERE owner_id = $2
       AND ${buildVisibilitySql({ viewerId: '$1', ownerId: 'car.owner_id' })}
       AND ($3::timestamptz IS NULL OR (created_at, id) > ($3, $4::uuid))
     ORDER BY created_at, id
     LIMIT $5`,
    [viewerId, ownerId, ...getPageParameters(query)],
  );
  const page = createPage(rows, query, row => row);
  return { ...page, items: page.items.map(row => row.summary) };
}
