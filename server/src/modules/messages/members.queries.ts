import type { Queryable } from '../../db/pool.ts';
import { getOnlyRow } from '../../db/results.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';

export interface Membership {
  threadId: string;
  userId: string;
}

/** Selects the `user_id` of a group's admin, who is its earliest member. */
export function buildAdminIdSql(threadId: string): string {
  return `SELECT user_id FROM thread_members WHERE thread_id = ${threadId} ORDER BY join_order LIMIT 1`;
}

export async function selectAdminId(db: Queryable, threadId: string): Promise<string> {
  return getOnlyRow(await db.query<{ user_id: string }>(buildAdminIdSql('$1'), [threadId])).user_id;
}

/** Adds users in the given order, with the earlier messages read. Returns those who were not members. */
export async function insertMembers(
  db: Queryable,
  threadId: string,
  userIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `INSERT INTO thread_members (thread_id, user_id, read_sequence, joined_at)
     SELECT threads.id, member.id, last_sequence, $3
     FROM threads, unnest($2::uuid[]) WITH ORDINALITY member (id, position)
     WHERE threads.id = $1
     ORDER BY position
     ON CONFLICT (user_id, thread_id) DO NOTHING
     RETURNING user_id AS "userId"`,
    [threadId, userIds, now],
  );
  return rows.map(row => row.userId);
}

export async function deleteMember(db: Queryable, { threadId, userId }: Membership): Promise<void> {
  await db.query('DELETE FROM thread_members WHERE thread_id = $1 AND user_id = $2', [
    threadId,
    userId,
  ]);
}

export async function selectMemberThreadIds(db: Queryable, userId: string): Promise<string[]> {
  const { rows } = await db.query<{ threadId: string }>(
    'SELECT thread_id AS "threadId" FROM thread_members WHERE user_id = $1',
    [userId],
  );
  return rows.map(row => row.threadId);
}

/** Returns those of `userIds` whom the viewer may message, and locks them against deletion. */
export async function selectReachableUserIds(
  transaction: Queryable,
  viewerId: string,
  userIds: string[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    `SELECT id FROM users
     WHERE id = ANY ($2) AND handle IS NOT NULL AND ${buildNotBlockedSql('$1', 'users.id')}
     ORDER BY id FOR KEY SHARE`,
    [viewerId, userIds],
  );
  return rows.map(row => row.id);
}

export async function updateIsMuted(
  db: Queryable,
  { threadId, userId }: Membership,
  isMuted: boolean,
): Promise<void> {
  await db.query('UPDATE thread_members SET is_muted = $3 WHERE thread_id = $1 AND user_id = $2', [
    threadId,
    userId,
    isMuted,
  ]);
}

/** The read sequence never decreases, and never passes the thread's last message. */
export async function updateReadSequence(
  db: Queryable,
  { threadId, userId }: Membership,
  sequence: number,
): Promise<void> {
  await db.query(
    `UPDATE thread_members SET read_sequence = greatest(read_sequence, least($3, last_sequence))
     FROM threads
     WHERE threads.id = $1 AND thread_id = $1 AND user_id = $2`,
    [threadId, userId, sequence],
  );
}
