import type { Queryable } from '../../db/pool.ts';

/**
 * Passes each club that `userId` administers to its earliest other member, and deletes a club that
 * has none. Call it before deleting the user, whose clubs the cascade would otherwise delete.
 */
export async function transferAdminRoles(transaction: Queryable, userId: string): Promise<void> {
  await transaction.query(
    `UPDATE clubs SET admin_id = coalesce(
       (SELECT user_id FROM club_members
        WHERE club_id = clubs.id AND status = 'member' AND user_id <> $1
        ORDER BY created_at, user_id
        LIMIT 1 FOR KEY SHARE),
       admin_id)
     WHERE admin_id = $1`,
    [userId],
  );
  await transaction.query('DELETE FROM clubs WHERE admin_id = $1', [userId]);
}
