import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { Mod } from './garage.schemas.ts';

const MOD_COLUMNS = `mods.id, car_id AS "carId", name, category, price_cents AS "priceCents",
  currency, date, notes, mods.updated_at AS "updatedAt"`;

export async function selectOwnMods(db: Queryable, ownerId: string): Promise<Mod[]> {
  const { rows } = await db.query<Mod>(
    `SELECT ${MOD_COLUMNS} FROM mods JOIN cars ON cars.id = car_id WHERE owner_id = $1`,
    [ownerId],
  );
  return rows;
}

export async function selectOwnMod(
  db: Queryable,
  ownerId: string,
  modId: string,
): Promise<Mod | undefined> {
  const { rows } = await db.query<Mod>(
    `SELECT ${MOD_COLUMNS} FROM mods JOIN cars ON cars.id = car_id
     WHERE owner_id = $1 AND mods.id = $2`,
    [ownerId, modId],
  );
  return rows[0];
}

export async function selectModCount(db: Queryable, carId: string): Promise<number> {
  const result = await db.query<{ count: number }>('SELECT count(*) FROM mods WHERE car_id = $1', [
    carId,
  ]);
  return getOnlyRow(result).count;
}

/** Returns undefined if the id belongs to a mod of another car. */
export async function upsertMod(db: Queryable, mod: Mod): Promise<Mod | undefined> {
  const { rows } = await db.query<Mod>(
    `INSERT INTO mods (id, car_id, name, category, price_cents, currency, date, notes, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
       SET name = $3, category = $4, price_cents = $5, currency = $6, date = $7, notes = $8,
           updated_at = $9
       WHERE mods.car_id = $2
     RETURNING ${MOD_COLUMNS}`,
    [
      mod.id,
      mod.carId,
      mod.name,
      mod.category,
      mod.priceCents,
      mod.currency,
      mod.date,
      mod.notes,
      mod.updatedAt,
    ],
  );
  return rows[0];
}

export async function deleteMod(db: Queryable, modId: string): Promise<void> {
  await db.query('DELETE FROM mods WHERE id = $1', [modId]);
}
