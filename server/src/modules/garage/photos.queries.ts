import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { GaragePhoto } from './garage.schemas.ts';

const PHOTO_COLUMNS = `garage_photos.id, car_id AS "carId", mod_id AS "modId", url, position,
  garage_photos.updated_at AS "updatedAt"`;

export async function selectOwnPhotos(db: Queryable, ownerId: string): Promise<GaragePhoto[]> {
  const { rows } = await db.query<GaragePhoto>(
    `SELECT ${PHOTO_COLUMNS} FROM garage_photos JOIN cars ON cars.id = car_id WHERE owner_id = $1`,
    [ownerId],
  );
  return rows;
}

export async function selectOwnPhoto(
  db: Queryable,
  ownerId: string,
  photoId: string,
): Promise<GaragePhoto | undefined> {
  const { rows } = await db.query<GaragePhoto>(
    `SELECT ${PHOTO_COLUMNS} FROM garage_photos JOIN cars ON cars.id = car_id
     WHERE owner_id = $1 AND garage_photos.id = $2`,
    [ownerId, photoId],
  );
  return rows[0];
}

export async function selectPhotoCount(
  db: Queryable,
  { carId, modId }: Pick<GaragePhoto, 'carId' | 'modId'>,
): Promise<number> {
  const result = await db.query<{ count: number }>(
    'SELECT count(*) FROM garage_photos WHERE car_id = $1 AND mod_id IS NOT DISTINCT FROM $2',
    [carId, modId],
  );
  return getOnlyRow(result).count;
}

/** A stored photo changes only its position. Returns undefined if the id belongs to another car. */
export async function upsertPhoto(
  db: Queryable,
  photo: GaragePhoto,
): Promise<GaragePhoto | undefined> {
  const { rows } = await db.query<GaragePhoto>(
    `INSERT INTO garage_photos (id, car_id, mod_id, url, position, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET position = $5, updated_at = $6
       WHERE garage_photos.car_id = $2
     RETURNING ${PHOTO_COLUMNS}`,
    [photo.id, photo.carId, photo.modId, photo.url, photo.position, photo.updatedAt],
  );
  return rows[0];
}

export async function deletePhoto(db: Queryable, photoId: string): Promise<void> {
  await db.query('DELETE FROM garage_photos WHERE id = $1', [photoId]);
}
