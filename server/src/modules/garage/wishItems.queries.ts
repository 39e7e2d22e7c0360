import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { WishItem } from './garage.schemas.ts';

const WISH_ITEM_COLUMNS = `wish_items.id, car_id AS "carId", name, category,
  est_price_cents AS "estPriceCents", currency, source, priority, notes,
  wish_items.updated_at AS "updatedAt"`;

export async function selectOwnWishItems(db: Queryable, ownerId: string): Promise<WishItem[]> {
  const { rows } = await db.query<WishItem>(
    `SELECT ${WISH_ITEM_COLUMNS} FROM wish_items JOIN cars ON cars.id = car_id WHERE owner_id = $1`,
    [ownerId],
  );
  return rows;
}

export async function selectOwnWishItem(
  db: Queryable,
  ownerId: string,
  wishItemId: string,
): Promise<WishItem | undefined> {
  const { rows } = await db.query<WishItem>(
    `SELECT ${WISH_ITEM_COLUMNS} FROM wish_items JOIN cars ON cars.id = car_id
     WHERE owner_id = $1 AND wish_items.id = $2`,
    [ownerId, wishItemId],
  );
  return rows[0];
}

export async function selectWishItemCount(db: Queryable, carId: string): Promise<number> {
  const result = await db.query<{ count: number }>(
    'SELECT count(*) FROM wish_items WHERE car_id = $1',
    [carId],
  );
  return getOnlyRow(result).count;
}

/** Returns undefined if the id belongs to a wishlist item of another car. */
export async function upsertWishItem(db: Queryable, item: WishItem): Promise<WishItem | undefined> {
  const { rows } = await db.query<WishItem>(
    `INSERT INTO wish_items (id, car_id, name, category, est_price_cents, currency, source, notes,
                             updated_at, priority)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE
       SET name = $3, category = $4, est_price_cents = $5, currency = $6, source = $7, notes = $8,
           updated_at = $9, priority = $10
       WHERE wish_items.car_id = $2
     RETURNING ${WISH_ITEM_COLUMNS}`,
    [
      item.id,
      item.carId,
      item.name,
      item.category,
      item.estPriceCents,
      item.currency,
      item.source,
      item.notes,
      item.updatedAt,
      item.priority,
    ],
  );
  return rows[0];
}

export async function deleteWishItem(db: Queryable, wishItemId: string): Promise<void> {
  await db.query('DELETE FROM wish_items WHERE id = $1', [wishItemId]);
}
