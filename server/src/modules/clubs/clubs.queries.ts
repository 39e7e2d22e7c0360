import type { Queryable } from '../../db/pool.ts';
import { escapeLikePattern } from '../../db/search.ts';
import { buildNotBlockedSql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type { Club, ClubSearch } from './clubs.schemas.ts';

export type ClubRow = Pick<
  Club,
  'id' | 'name' | 'description' | 'adminId' | 'isPrivate' | 'allowsMemberPosts'
>;

/** The clubs that viewer $1 may see. A block with the admin hides a club from non-members. */
const VISIBLE_CLUBS_SQL = `
  SELECT clubs.id, name, description, admin_id AS "adminId", is_private AS "isPrivate",
         allows_member_posts AS "allowsMemberPosts", member_count AS "memberCount",
         clubs.created_at AS "createdAt",
         CASE WHEN admin_id = $1 THEN 'admin' ELSE coalesce(viewer.status, 'none') END AS membership,
         (NOT is_private OR viewer.status = 'member') IS TRUE AS "canRead",
         (admin_id = $1 OR (allows_member_posts AND viewer.status = 'member')) IS TRUE AS "canPost",
         (SELECT count(*) FROM club_members request
          WHERE admin_id = $1 AND request.club_id = clubs.id AND request.status = 'pending'
            AND ${buildNotBlockedSql('$1', 'request.user_id')}) AS "requestCount",
         (SELECT threads.id FROM threads
          WHERE viewer.status = 'member' AND threads.club_id = clubs.id) AS "threadId"
  FROM clubs
  LEFT JOIN club_members viewer ON viewer.club_id = clubs.id AND viewer.user_id = $1
  WHERE (viewer.status = 'member' OR ${buildNotBlockedSql('$1', 'admin_id')})`;

export async function selectVisibleClub(
  db: Queryable,
  viewerId: string,
  clubId: string,
): Promise<Club | undefined> {
  const { rows } = await db.query<Club>(`${VISIBLE_CLUBS_SQL} AND clubs.id = $2`, [
    viewerId,
    clubId,
  ]);
  return rows[0];
}

/** Returns the clubs whose name or description contains `search`, largest first. */
export async function selectMatchingClubs(
  db: Queryable,
  viewerId: string,
  { search, cursor, limit }: ClubSearch,
): Promise<Page<Club>> {
  const pattern = search ? `%${escapeLikePattern(search)}%` : null;
  const { rows } = await db.query<Club>(
    `${VISIBLE_CLUBS_SQL}
       AND ($2::text IS NULL OR (name || ' ' || description) ILIKE $2)
       AND ($3::integer IS NULL OR (member_count, clubs.id) < ($3, $4::uuid))
     ORDER BY member_count DESC, clubs.id DESC
     LIMIT $5`,
    [viewerId, pattern, cursor?.memberCount, cursor?.id, limit + 1],
  );
  const lastClub = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastClub ? `${lastClub.memberCount}_${lastClub.id}` : null,
  };
}

/** Returns the clubs that the user has joined or asked to join. */
export async function selectOwnClubs(
  db: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<Club>> {
  const { rows } = await db.query<Club>(
    `${VISIBLE_CLUBS_SQL}
       AND viewer.user_id = $1
       AND ($2::timestamptz IS NULL OR (clubs.created_at, clubs.id) > ($2, $3::uuid))
     ORDER BY clubs.created_at, clubs.id
     LIMIT $4`,
    [userId, ...getPageParameters(query)],
  );
  return createPage(rows, query, club => ({ at: club.createdAt, id: club.id }));
}

/** Serializes the transactions that check a club's admin or members before they write. */
export async function lockClub(transaction: Queryable, clubId: string): Promise<void> {
  await transaction.query('SELECT FROM clubs WHERE id = $1 FOR NO KEY UPDATE', [clubId]);
}

function getClubParameters(club: ClubRow): unknown[] {
  return [
    club.id,
    club.name,
    club.description,
    club.adminId,
    club.isPrivate,
    club.allowsMemberPosts,
  ];
}

/** Returns false if a club with this id exists. */
export async function insertClub(db: Queryable, club: ClubRow, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO clubs (id, name, description, admin_id, is_private, allows_member_posts, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO NOTHING`,
    [...getClubParameters(club), now],
  );
  return rowCount === 1;
}

export async function updateClub(db: Queryable, club: ClubRow): Promise<void> {
  await db.query(
    `UPDATE clubs
     SET name = $2, description = $3, admin_id = $4, is_private = $5, allows_member_posts = $6
     WHERE id = $1`,
    getClubParameters(club),
  );
}

export async function deleteClub(db: Queryable, clubId: string): Promise<void> {
  await db.query('DELETE FROM clubs WHERE id = $1', [clubId]);
}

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
