import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import type { Mod } from './garage.schemas.ts';

const MOD_COLUMNS = `mods.id, car_id AS "carId", name, category, price_cents AS "priceCents",
  currency, date, odometer_meters AS "odometerMeters", notes, mods.updated_at AS "updatedAt"`;

export async function selectOwnMods(db: Queryable, ownerId: string): Promise<Mod[]> {
  const { rows } = await db.query<Mod>(
    `SELECT ${MOD_COLUMNS} FROM mods JOIN cars ON cars.id = car_id WHERE owner_id = $1`,
    [ownerId],
  );
  return rows;
}

export async function selectOwnModsById(
  db: Queryable,
  ownerId: string,
  modIds: string[],
): Promise<Mod[]> {
  const { rows } = await db.query<Mod>(
    `SELECT ${MOD_COLUMNS} FROM mods JOIN cars ON cars.id = car_id
     WHERE owner_id = $1 AND mods.id = ANY ($2)`,
    [ownerId, modIds],
  );
  return rows;
}

export async function selectOwnMod(
  db: Queryable,
  ownerId: string,
  modId: string,
): Promise<Mod | undefined> {
  return (await selectOwnModsById(db, ownerId, [modId]))[0];
}

export async function selectModCount(db: Queryable, carId: string): Promise<number> {
  const result = await db.query<{ count: number }>('SELECT count(*) FROM mods WHERE car_id = $1', [
    carId,
  ]);
  return getOnlyRow(result).count;
}

/** The result omits each id that belongs to a mod of another car. */
export async function upsertMods(db: Queryable, mods: Mod[]): Promise<Mod[]> {
  const { rows } = await db.query<Mod>(
    `INSERT INTO mods (id, car_id, name, category, price_cents, currency, date, odometer_meters,
                       notes, updated_at)
     SELECT * FROM json_to_recordset($1) AS incoming (
       id uuid, "carId" uuid, name text, category text, "priceCents" bigint, currency text,
       date date, "odometerMeters" bigint, notes text, "updatedAt" timestamptz)
     ON CONFLICT (id) DO UPDATE
       SET name = excluded.name, category = excluded.category, price_cents = excluded.price_cents,
           currency = excluded.currency, date = excluded.date, notes = excluded.notes,
           odometer_meters = excluded.odometer_meters, updated_at = excluded.updated_at
       WHERE mods.car_id = excluded.car_id
     RETURNING ${MOD_COLUMNS}`,
    [JSON.stringify(mods)],
  );
  return rows;
}

export async function deleteMod(db: Queryable, modId: string): Promise<void> {
  await db.query('DELETE FROM mods WHERE id = $1', [modId]);
}
