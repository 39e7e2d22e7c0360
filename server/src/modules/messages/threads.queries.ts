import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import type { Thread } from './threads.schemas.ts';

/** The threads that a viewer may read, each with the viewer's membership. A block hides a direct thread. */
export function buildVisibleThreadsSql(viewerId: string): string {
  return `SELECT threads.*, read_sequence, is_muted, joined_at, other_user_id
    FROM thread_members
    JOIN threads ON threads.id = thread_id,
    LATERAL coalesce(nullif(lower_user_id, ${viewerId}), higher_user_id) other_user_id
    WHERE user_id = ${viewerId}
      AND (kind <> 'dm' OR ${buildNotBlockedSql(viewerId, 'other_user_id')})`;
}

export interface ThreadRow extends Pick<Thread, 'id' | 'kind' | 'memberCount'> {
  /** Null for a direct thread. */
  name: string | null;
}

export async function selectVisibleThreadRow(
  db: Queryable,
  viewerId: string,
  threadId: string,
): Promise<ThreadRow | undefined> {
  const { rows } = await db.query<ThreadRow>(
    `SELECT id, kind, member_count AS "memberCount",
            coalesce(name, (SELECT name FROM clubs WHERE id = thread.club_id)) AS name
     FROM (${buildVisibleThreadsSql('$1')}) thread
     WHERE id = $2`,
    [viewerId, threadId],
  );
  return rows[0];
}

export async function lockThread(transaction: Queryable, threadId: string): Promise<void> {
  await transaction.query('SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [threadId]);
}

/** Returns the id of the pair's thread, whether it is new or not. */
export async function upsertDirectThread(
  db: Queryable,
  userIds: [string, string],
  now: Date,
): Promise<string> {
  // DO NOTHING would return no row for an existing thread.
  const result = await db.query<{ id: string }>(
    `INSERT INTO threads (kind, lower_user_id, higher_user_id, active_at)
     VALUES ('dm', least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), $3)
     ON CONFLICT (lower_user_id, higher_user_id) DO UPDATE SET kind = 'dm'
     RETURNING id`,
    [...userIds, now],
  );
  return getOnlyRow(result).id;
}

/** Returns false if a thread with this id exists. */
export async function insertGroupThread(
  db: Queryable,
  group: { id: string; name: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO threads (id, kind, name, active_at) VALUES ($1, 'group', $2, $3)
     ON CONFLICT (id) DO NOTHING`,
    [group.id, group.name, now],
  );
  return rowCount === 1;
}

export async function insertClubThread(db: Queryable, clubId: string, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO threads (kind, club_id, active_at) VALUES ('club', $1, $2)
     ON CONFLICT (club_id) DO NOTHING`,
    [clubId, now],
  );
}

export async function selectClubThreadId(
  db: Queryable,
  clubId: string,
): Promise<string | undefined> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM threads WHERE club_id = $1', [
    clubId,
  ]);
  return rows[0]?.id;
}

export async function updateThreadName(
  db: Queryable,
  threadId: string,
  name: string,
): Promise<void> {
  await db.query('UPDATE threads SET name = $2 WHERE id = $1', [threadId, name]);
}
