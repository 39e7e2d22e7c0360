import type { Queryable } from '../../db/pool.ts';
import { buildVisibilitySql } from '../../db/visibility.ts';
import { createPage, getPageParameters, type Page, type PageQuery } from '../../http/pagination.ts';
import type { ClubMember, ClubMemberKey, ClubMemberStatus } from './clubs.schemas.ts';

export interface ClubMemberQuery extends PageQuery {
  clubId: string;
  status: ClubMemberStatus;
}

/** True if the viewer is an approved member of the club. Both arguments are SQL expressions. */
export function buildIsClubMemberSql(viewerId: string, clubId: string): string {
  return `${clubId} IN (
    SELECT club_id FROM club_members WHERE user_id = ${viewerId} AND status = 'member')`;
}

/** Members see each other. Anyone else sees a private member only as their follower. */
export async function selectClubMembers(
  db: Queryable,
  viewerId: string,
  query: ClubMemberQuery,
): Promise<Page<ClubMember>> {
  const isVisibleSql = buildVisibilitySql({
    viewerId: '$1',
    ownerId: 'member.user_id',
    isPublic: `(${buildIsClubMemberSql('$1', '$2')}
      OR (SELECT NOT is_private FROM users WHERE id = member.user_id))`,
  });
  const { rows } = await db.query<ClubMember>(
    `SELECT users.id, handle, display_name AS "displayName", avatar_url AS "avatarUrl",
            member.created_at AS "createdAt"
     FROM club_members member JOIN users ON users.id = member.user_id
     WHERE member.club_id = $2 AND member.status = $3 AND ${isVisibleSql}
       AND ($4::timestamptz IS NULL OR (member.created_at, member.user_id) > ($4, $5::uuid))
     ORDER BY member.created_at, member.user_id
     LIMIT $6`,
    [viewerId, query.clubId, query.status, ...getPageParameters(query)],
  );
  return createPage(rows, query, member => ({ at: member.createdAt, id: member.id }));
}

export async function selectClubMemberStatus(
  db: Queryable,
  { clubId, userId }: ClubMemberKey,
): Promise<ClubMemberStatus | undefined> {
  const { rows } = await db.query<{ status: ClubMemberStatus }>(
    'SELECT status FROM club_members WHERE club_id = $1 AND user_id = $2',
    [clubId, userId],
  );
  return rows[0]?.status;
}

export async function upsertClubMember(
  db: Queryable,
  { clubId, userId }: ClubMemberKey,
  status: ClubMemberStatus,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO club_members (club_id, user_id, status, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (club_id, user_id) DO UPDATE SET status = $3, created_at = $4`,
    [clubId, userId, status, now],
  );
}

export async function deleteClubMember(
  db: Queryable,
  { clubId, userId }: ClubMemberKey,
): Promise<void> {
  await db.query('DELETE FROM club_members WHERE club_id = $1 AND user_id = $2', [clubId, userId]);
}

/** Each user's memberships and requests in the clubs that the other one administers. */
export async function selectMembershipsBetween(
  db: Queryable,
  userIds: [string, string],
): Promise<(ClubMemberKey & { adminId: string })[]> {
  const { rows } = await db.query(
    `SELECT club_id AS "clubId", user_id AS "userId", admin_id AS "adminId"
     FROM club_members JOIN clubs ON clubs.id = club_id
     WHERE user_id = ANY ($1) AND admin_id = ANY ($1) AND user_id <> admin_id`,
    [userIds],
  );
  return rows;
}
