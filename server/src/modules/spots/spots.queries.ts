import type { Queryable } from '../../db/pool.ts';
import { createPage, getPageParameters, type Page } from '../../http/pagination.ts';
import type { CollectedModel, Spot, SpotListQuery } from './spots.schemas.ts';

const SPOTS_SQL = `
  SELECT id, user_id AS "userId", catalog_model_id AS "catalogModelId", year,
         photo_url AS "photoUrl", lat, lng, spotted_at AS "spottedAt",
         points_awarded AS "pointsAwarded", is_new_model AS "isNewModel"
  FROM spots`;

export async function selectOwnSpot(
  db: Queryable,
  userId: string,
  spotId: string,
): Promise<Spot | undefined> {
  const { rows } = await db.query<Spot>(`${SPOTS_SQL} WHERE user_id = $1 AND id = $2`, [
    userId,
    spotId,
  ]);
  return rows[0];
}

/** Returns the user's spots after `cutoff`, oldest first. */
export async function selectSpotsAfter(
  db: Queryable,
  userId: string,
  cutoff: Date,
): Promise<Spot[]> {
  const { rows } = await db.query<Spot>(
    `${SPOTS_SQL} WHERE user_id = $1 AND spotted_at > $2 ORDER BY spotted_at`,
    [userId, cutoff],
  );
  return rows;
}

/** Returns exact coordinates. Callers check the owner's visibility. */
export async function selectSpots(
  db: Queryable,
  ownerId: string,
  query: SpotListQuery,
): Promise<Page<Spot>> {
  const { rows } = await db.query<Spot>(
    `${SPOTS_SQL}
     WHERE user_id = $1 AND ($2::text IS NULL OR catalog_model_id = $2)
       AND ($3::timestamptz IS NULL OR (spotted_at, id) < ($3, $4::uuid))
     ORDER BY spotted_at DESC, id DESC
     LIMIT $5`,
    [ownerId, query.catalogModelId, ...getPageParameters(query)],
  );
  return createPage(rows, query, spot => ({ at: spot.spottedAt, id: spot.id }));
}

/** Returns one row per spotted model, the most recently spotted first. */
export async function selectCollectedModels(
  db: Queryable,
  ownerId: string,
): Promise<CollectedModel[]> {
  const { rows } = await db.query<CollectedModel>(
    `SELECT catalog_model_id AS "catalogModelId", count(*) AS "spotCount",
            (array_agg(photo_url ORDER BY spotted_at DESC, id DESC))[1] AS "photoUrl"
     FROM spots WHERE user_id = $1
     GROUP BY catalog_model_id
     ORDER BY max(spotted_at) DESC, catalog_model_id`,
    [ownerId],
  );
  return rows;
}

/** Returns false if a spot with this id exists. */
export async function insertSpot(db: Queryable, spot: Spot): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO spots (id, user_id, catalog_model_id, year, photo_url, lat, lng, spotted_at,
                        points_awarded, is_new_model)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO NOTHING`,
    [
      spot.id,
      spot.userId,
      spot.catalogModelId,
      spot.year,
      spot.photoUrl,
      spot.lat,
      spot.lng,
      spot.spottedAt,
      spot.pointsAwarded,
      spot.isNewModel,
    ],
  );
  return rowCount === 1;
}

export async function hasSpottedModel(
  db: Queryable,
  userId: string,
  modelId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM spots WHERE user_id = $1 AND catalog_model_id = $2 LIMIT 1',
    [userId, modelId],
  );
  return rowCount === 1;
}

/** Returns false if the user has no such spot. */
export async function deleteSpot(db: Queryable, userId: string, spotId: string): Promise<boolean> {
  const { rowCount } = await db.query('DELETE FROM spots WHERE user_id = $1 AND id = $2', [
    userId,
    spotId,
  ]);
  return rowCount === 1;
}
