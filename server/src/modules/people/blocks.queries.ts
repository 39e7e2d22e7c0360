import type { Queryable } from '../../db/pool.ts';
import { getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import { createPersonPage, PERSON_COLUMNS_SQL, type PersonRow } from './people.queries.ts';
import type { Person } from './people.schemas.ts';

export interface BlockKey {
  blockerId: string;
  blockedId: string;
}

/** Returns false if no member has the id `blockedId`. */
export async function upsertBlock(db: Queryable, key: BlockKey, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     SELECT $1, id, $3 FROM users WHERE id = $2 AND handle IS NOT NULL
     ON CONFLICT (blocker_id, blocked_id) DO UPDATE SET created_at = $3`,
    [key.blockerId, key.blockedId, now],
  );
  return rowCount === 1;
}

export async function deleteBlock(db: Queryable, key: BlockKey): Promise<void> {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    key.blockerId,
    key.blockedId,
  ]);
}

export async function selectBlockedPeople(
  db: Queryable,
  blockerId: string,
  query: PageQuery,
): Promise<Page<Person>> {
  const { rows } = await db.query<PersonRow>(
    `SELECT ${PERSON_COLUMNS_SQL}, blocks.created_at AS "sortedAt"
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1
       AND ($2::timestamptz IS NULL OR (blocks.created_at, blocked_id) < ($2, $3::uuid))
     ORDER BY blocks.created_at DESC, blocked_id DESC
     LIMIT $4`,
    [blockerId, ...getPageParameters(query)],
  );
  return createPersonPage(rows, query);
}
