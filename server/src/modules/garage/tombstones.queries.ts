import type { Queryable } from '../../db/pool.ts';
import type { Tombstone } from './garage.schemas.ts';

export async function selectTombstones(
  db: Queryable,
  ownerId: string,
  recordIds: string[],
): Promise<Tombstone[]> {
  const { rows } = await db.query<Tombstone>(
    `SELECT record_id AS id, deleted_at AS "deletedAt"
     FROM garage_tombstones WHERE owner_id = $1 AND record_id = ANY ($2)`,
    [ownerId, recordIds],
  );
  return rows;
}

export async function selectTombstone(
  db: Queryable,
  ownerId: string,
  recordId: string,
): Promise<Tombstone | undefined> {
  return (await selectTombstones(db, ownerId, [recordId]))[0];
}

export async function upsertTombstone(
  db: Queryable,
  ownerId: string,
  tombstone: Tombstone,
): Promise<void> {
  await db.query(
    `INSERT INTO garage_tombstones (owner_id, record_id, deleted_at) VALUES ($1, $2, $3)
     ON CONFLICT (owner_id, record_id) DO UPDATE SET deleted_at = $3`,
    [ownerId, tombstone.id, tombstone.deletedAt],
  );
}
